// bwip-js's generic build is an ES module only. Node's has the same encoders, though not by name.
const { drawingSVG, render, symbolList } = require('bwip-js/node');

exports.drawingSVG = drawingSVG;
for (const { bcid } of symbolList) {
  exports[bcid] = (options, drawing) => render({ ...options, bcid }, drawing);
}
