import { buildIfChanged } from './buildIfChanged';
import { APP, run } from './run';

// The command serves the guest page, which takes a few of the app's modules.
const SHARED_INPUTS = ['apps/mobile', 'apps/browser-guest', 'packages', 'patches'];

export const buildCommand = (): void =>
  buildIfChanged('apps/desktop/dist/phone-toolkit.js', ['apps/desktop', ...SHARED_INPUTS], () =>
    run('node', ['apps/desktop/build.js']),
  );

export const buildWeb = (): void =>
  buildIfChanged('apps/mobile/dist/index.html', SHARED_INPUTS, () =>
    run('npx', ['expo', 'export', '--platform', 'web'], APP),
  );
