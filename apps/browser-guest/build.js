// Makes the page one gzipped HTML file, as `dist/page.js`, for the app and the command to bundle.
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { gzipSync } = require('node:zlib');
const { buildSync } = require('esbuild');
const { require: requireTypeScript } = require('tsx/cjs/api');

const OUTPUT = join(__dirname, 'dist/page.js');

const bundled = (entry) =>
  buildSync({
    entryPoints: [join(__dirname, 'src', entry)],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome100', 'firefox100', 'safari15.4'],
  }).outputFiles[0].text;

function colorsOf(palette) {
  const variables = Object.entries(palette).map(([name, color]) => `--${name}:${color}`);
  return `:root{${variables.join(';')}}`;
}

const hashSource = (text) => `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

function pageModule() {
  const { light, dark } = requireTypeScript('../mobile/src/ui/theme/palette', __filename).palettes;
  const style = `${colorsOf(light)}@media(prefers-color-scheme:dark){${colorsOf(dark)}}${bundled('page.css')}`;
  const script = bundled('main.tsx');
  const html = `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1,viewport-fit=cover">
<title>Phone Toolkit</title><link rel="icon" href="data:,"><style>${style}</style>
<body><noscript>This page needs JavaScript.</noscript><script>${script}</script>`;
  const policy = [
    "default-src 'none'",
    `script-src ${hashSource(script)}`,
    `style-src ${hashSource(style)}`,
    'img-src blob: data:',
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
  const base64 = gzipSync(html, { level: 9 }).toString('base64');
  return `module.exports = ${JSON.stringify({ policy, base64 })};\n`;
}

/** Builds may run side by side, so the file is replaced whole, and only if it has changed. */
module.exports = function buildGuestPage() {
  const code = pageModule();
  if (existsSync(OUTPUT) && readFileSync(OUTPUT, 'utf8') === code) return;
  mkdirSync(join(__dirname, 'dist'), { recursive: true });
  writeFileSync(`${OUTPUT}.${process.pid}`, code);
  renameSync(`${OUTPUT}.${process.pid}`, OUTPUT);
};
