// bwip-js's generic build is an ES module only. Node's has the same encoders, though not by name.
const bwip = require('bwip-js/node');

Object.assign(exports, bwip);
for (const { bcid } of bwip.symbolList) {
  exports[bcid] = (options, drawing) => bwip.render({ ...options, bcid }, drawing);
}
