// Metro keeps the whole of any library that is imported. A `*.treeShaken.ts` file re-exports part
// of one, and goes through esbuild first, which keeps only that part.
exports.isTreeShaken = (file) => file.endsWith('.treeShaken.ts');

exports.treeShaken = (file) => {
  const options = { entryPoints: [file], bundle: true, format: 'esm', write: false };
  return Buffer.from(require('esbuild').buildSync(options).outputFiles[0].contents);
};
