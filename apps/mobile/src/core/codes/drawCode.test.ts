import { drawCode } from './drawCode';

test.each([
  ['EAN-13', '12345', /12 digits, or 13/],
  ['EAN-13', '5901234123450', /should be 7/],
  ['EAN-8', '9638507a', /7 digits, or 8/],
  ['UPC-A', '036000291453', /should be 2/],
  ['Code 39', 'Abc', /capitals.*not “b”/],
  ['Code 128', 'a😀', /not “😀”/],
  ['Code 128', 'a'.repeat(81), /at most 80/],
  ['QR', 'é'.repeat(1600), /too long/],
  ['Data Matrix', 'é'.repeat(1600), /too long/],
  ['Aztec', 'x'.repeat(1e6), /too long/],
  ['PDF417', 'é'.repeat(1600), /too long/],
])('%s refuses what it cannot hold, with the reason (%#)', async (type, text, reason) => {
  await expect(drawCode(text, type)).rejects.toThrow(reason);
});
