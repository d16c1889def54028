// `metro/treeShaking.js` leaves the library's hundred other symbologies out of the app.
export {
  azteccode,
  code128,
  code39,
  datamatrix,
  drawingSVG,
  ean13,
  ean8,
  pdf417,
  qrcode,
  upca,
} from 'bwip-js/generic';
