const fs = require('node:fs');
const path = require('node:path');
const { zipSync } = require('fflate');

const MANIFEST = require.resolve('pdfjs-dist/package.json');
const LIBRARY = path.dirname(MANIFEST);
const OUTPUT = path.join(__dirname, '../assets/generated');

const filesIn = (folder) =>
  fs.readdirSync(path.join(LIBRARY, folder)).map((name) => `${folder}/${name}`);

/**
 * PDF.js loads its worker, fonts and character maps as files that are served beside it. A phone has
 * no server, so they ship in the app as three zips.
 */
function packPdfReader() {
  const { version } = require(MANIFEST);
  const stamp = path.join(OUTPUT, 'pdf-version.txt');
  if (fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === version) return;
  const archives = {
    engine: ['legacy/build/pdf.min.mjs', 'legacy/build/pdf.worker.min.mjs'],
    fonts: filesIn('standard_fonts'),
    cmaps: filesIn('cmaps'),
  };
  fs.mkdirSync(OUTPUT, { recursive: true });
  for (const [name, files] of Object.entries(archives)) {
    const entries = files.map((file) => [
      path.basename(file),
      fs.readFileSync(path.join(LIBRARY, file)),
    ]);
    // A fixed date gives the same bytes in every build.
    const zip = zipSync(Object.fromEntries(entries), { mtime: new Date(2000, 0) });
    fs.writeFileSync(path.join(OUTPUT, `pdf-${name}.zip`), zip);
  }
  fs.writeFileSync(stamp, version);
}

module.exports = { packPdfReader };
