// Bundles the command into one file with no dependencies. An argument names another folder for it.
const { join } = require('node:path');
const buildGuestPage = require('@toolkit/browser-guest/build');
const { shimFor } = require('@toolkit/link/shims');
const { build } = require('esbuild');
const { writeCodeCache } = require('./bin/codeCache');

const outfile = join(process.argv[2] ?? join(__dirname, 'dist'), 'phone-toolkit.js');

const socketIoShims = {
  name: 'socket.io shims',
  setup(bundler) {
    bundler.onResolve({ filter: /./ }, ({ importer, path }) => {
      const shim = shimFor(importer, path);
      return shim ? { path: shim } : undefined;
    });
  },
};

buildGuestPage();
build({
  entryPoints: [join(__dirname, 'src/main.ts')],
  outfile,
  bundle: true,
  platform: 'node',
  target: 'node20',
  minify: true,
  external: ['bufferutil', 'utf-8-validate'],
  plugins: [socketIoShims],
}).then(
  () => writeCodeCache(outfile),
  () => (process.exitCode = 1),
);
