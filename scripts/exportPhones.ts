import { APP, run } from './lib/run';

const platforms = process.argv.length > 2 ? process.argv.slice(2) : ['android', 'ios'];
// Hermes' compiler ships for x86-64 only on Linux.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

run(
  'npx',
  [
    'expo',
    'export',
    '--output-dir',
    '.cache/phones',
    ...platforms.flatMap((name) => ['--platform', name]),
    ...bytecode,
  ],
  APP,
);
