import path from 'node:path';
import { buildIfChanged } from './lib/buildIfChanged';
import { APP, run } from './lib/run';

buildIfChanged('web', path.join(APP, 'dist/index.html'), () =>
  run('npx', ['expo', 'export', '--platform', 'web'], APP),
);
