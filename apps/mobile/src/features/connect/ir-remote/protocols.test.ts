import { BRANDS, REMOTE_KEYS, signalFor } from './brands';

const total = (pattern) => pattern.reduce((sum, part) => sum + part, 0);
const everyOther = (pattern, first) =>
  pattern.filter((_, at) => at >= first && (at - first) % 2 === 0);
/** As a receiver prints it: in the order sent, with the longer of two lengths for a 1. */
const hexOf = (lengths) =>
  BigInt(`0b${lengths.map((length) => Number(length > 900)).join('')}`).toString(16);
const distinct = (lengths) => [...new Set<number>(lengths)].sort((a, b) => a - b);

test.each([
  ['LG', 38_000, [9000, 4500], 562, [562, 1687], '20df10ef'],
  ['Toshiba', 38_000, [9000, 4500], 562, [562, 1687], '2fd48b7'],
  ['Hisense', 38_000, [9000, 4500], 562, [562, 1687], 'fdb04f'],
  ['Samsung', 38_000, [4500, 4500], 560, [560, 1690], 'e0e040bf'],
  ['Panasonic', 37_000, [3456, 1728], 432, [432, 1296], '40040100bcbd'],
])('%s power has the published timings and code', (brand, carrier, leader, mark, spaces, code) => {
  const { carrierHz, pattern } = signalFor(brand, 'Power', false);
  expect(carrierHz).toBe(carrier);
  expect(pattern.slice(0, 2)).toEqual(leader);
  expect(distinct(everyOther(pattern, 2))).toEqual([mark]);
  expect(distinct(everyOther(pattern, 3))).toEqual(spaces);
  expect(hexOf(everyOther(pattern, 3))).toBe(code);
});

test('Sony power is A90, three times at 45 ms', () => {
  const { carrierHz, pattern } = signalFor('Sony', 'Power', false);
  const frame = pattern.slice(0, 25);
  expect([carrierHz, frame[0], ...distinct(frame.slice(1))]).toEqual([40_000, 2400, 600, 1200]);
  expect(hexOf(everyOther(frame, 2))).toBe('a90');
  expect(total(pattern.slice(0, 26))).toBe(45_000);
  expect(pattern.slice(52)).toEqual(frame);
});

test('Sharp power is 41A2, then its inverse after 40 ms', () => {
  const { pattern } = signalFor('Sharp', 'Power', false);
  const spaces = everyOther(pattern, 1);
  expect(distinct(everyOther(pattern, 0))).toEqual([320]);
  expect(distinct(spaces)).toEqual([680, 1680, 40_000]);
  expect([hexOf(spaces.slice(0, 15)), hexOf(spaces.slice(16))]).toEqual(['41a2', '425d']);
});

test('Philips power is RC6 mode 0, with a toggle of double length', () => {
  const units = (toggle) =>
    signalFor('Philips', 'Power', toggle)
      .pattern.map((part) => part / 444)
      .join('');
  // In units of 444 µs: leader, start and mode bits, toggle, then twelve zeros and 1100.
  const rest = `${'11'.repeat(11)}2112111`;
  expect(units(false)).toBe(`621211111221${rest}`);
  expect(units(true)).toBe(`6212111133${rest}`);
  expect(total(signalFor('Philips', 'Power', false).pattern)).toBe(23_088);
});

test.each(BRANDS)('every %s key has a signal of its own that Android accepts', (brand) => {
  const patterns = REMOTE_KEYS.map((key) => signalFor(brand, key, false).pattern);
  expect(new Set(patterns.map(String)).size).toBe(16);
  for (const pattern of patterns) {
    expect(pattern.length % 2).toBe(1);
    expect(pattern.every((part) => Number.isInteger(part) && part > 0)).toBe(true);
    expect(total(pattern)).toBeLessThan(2_000_000);
  }
});
