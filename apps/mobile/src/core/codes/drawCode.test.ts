import { drawCode } from './drawCode';

test.each([
  ['EAN-13', '12345', /12 digits, or 13/],
  ['EAN-13', '5901234123450', /should be 7/],
  ['EAN-8', '9638507a', /7 digits, or 8/],
  ['UPC-A', '036000291453', /should be 2/],
  ['Code 39', 'Abc', /capitals.*not “b”/],
  ['Code 128', 'a😀', /not “😀”/],
  ['Code 128', 'a'.repeat(81), /at most 80/],
  ['Code 128', 'a\nb', /only one line/],
  ['QR', 'é'.repeat(1600), /too long/],
  ['Data Matrix', 'é'.repeat(1600), /too long/],
  ['Aztec', 'x'.repeat(1e6), /too long/],
  ['PDF417', 'é'.repeat(1600), /too long/],
])('%s refuses what it cannot hold, with the reason (%#)', async (type, text, reason) => {
  await expect(drawCode(text, type)).rejects.toThrow(reason);
});

test.each([
  ['EAN-13', '978-0-306-40615-7', '9780306406157'],
  ['UPC-A', '0 36000 29145 2\n', '036000291452'],
  ['Code 128', 'Box 7\r\n', 'Box 7'],
])('%s takes %j as it is printed or pasted', async (type, typed, clean) => {
  expect(await drawCode(typed, type)).toEqual(await drawCode(clean, type));
});

test('a QR code holds all 2,953 bytes that its standard allows', async () => {
  expect((await drawCode('x'.repeat(2953), 'QR')).width).toBeGreaterThan(4 * 177);
  await expect(drawCode('x'.repeat(2954), 'QR')).rejects.toThrow(/too long/);
});
