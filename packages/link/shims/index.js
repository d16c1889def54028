// What a bundler puts in place of the Node modules that Socket.IO's server asks for. The link uses
// no HTTP, polling or clustering, so most are never called. The app needs this to run at all, and
// the command to start quickly.
const shim = (name) => require.resolve(`./${name}.js`);

const SOCKET_IO =
  /[\\/]node_modules[\\/](socket\.io(-adapter|-parser|-client)?|engine\.io(-client)?)[\\/]/;

const UNUSED = [
  ...['http', 'fs', 'zlib', 'stream', 'path', 'crypto', 'querystring'],
  ...['accepts', 'cookie', 'cors', 'ws', 'xmlhttprequest-ssl'],
  ...['./parser-v3/index', './userver', './cluster-adapter'],
];

const replacements = new Map([
  ...UNUSED.map((request) => [request, shim('unused')]),
  ['./contrib/base64id', shim('base64id')],
  ['debug', shim('debug')],
  ['timers', shim('timers')],
]);

/** The file to bundle when `importer` asks for `request`, or undefined to resolve it as usual. */
exports.shimFor = (importer, request) =>
  SOCKET_IO.test(importer) ? replacements.get(request) : undefined;
