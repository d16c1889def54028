import fc from 'fast-check';
import { localNumber } from './localNumbers';
import { isUnfinished, parseNumber } from './parseNumber';

let deviceLocale = 'en-US';
jest
  .spyOn(Intl, 'NumberFormat')
  .mockReturnValue({ format: (value) => value.toLocaleString(deviceLocale) } as any);
afterEach(() => (deviceLocale = 'en-US'));

test.each([
  ['12.5', '.', '12.5'],
  ['12,5', '.', '12.5'],
  [' 1 234,5 ', ',', '1234.5'],
  ['1,234.50', ',', '1234.50'],
  ['1.234,50', '.', '1234.50'],
  ['1,234,567', '.', '1234567'],
  ['12,34,567.8', '.', '1234567.8'],
  ['1’000', '.', '1000'],
  ['1.234', '.', '1.234'],
  ['1,234', ',', '1.234'],
  ['0,125', '.', '0.125'],
  ['−.5', '.', '-0.5'],
  ['5.', '.', '5'],
  ['١٢٫٥', '.', '12.5'],
  ['1e3', '.', '1e3'],
  ['１２．５', '.', '12.5'],
  ['12。5', '.', '12.5'],
  ['١٢،٥', '.', '12.5'],
  ['๑๒.๕', '.', '12.5'],
  ['10,-', ',', '10'],
  ['1,299/-', '.', '1299'],
  ['3.141 592 6', '.', '3.1415926'],
] as const)('reads %j where the mark is %j', (text, mark, decimal) => {
  expect(parseNumber(text, mark)).toEqual({ ok: true, value: Number(decimal), decimal });
});

test.each([
  ...['', 'abc', '1.2.3', '1 2', '1,23.4', '--1', '.', '0x10', 'Infinity', '9e999'],
  ...['1.5 2', '1,234.567.890', "5'10", '1 1/2', '1½', '10²', '1:30', '5-6', '5 lb'],
])('refuses %j', (text) => expect(parseNumber(text, '.', { unit: 'kg' }).ok).toBe(false));

test.each([
  ['18%', '%', 18],
  ['180 cm', 'cm', 180],
  ['₹1,29,999', '₹', 129_999],
  ['10,50\u00a0€', '€', 10.5],
])('reads %j in a field of %s', (text, unit, value) => {
  expect(parseNumber(text, '.', { unit })).toMatchObject({ value });
});

test.each([
  ['en-US', '.', '1,500', { value: 1500 }],
  ['en-IN', '.', '-25,000', { value: -25_000 }],
  ['de-CH', '.', '1,500', { message: expect.stringContaining('1500 or 1.500') }],
  ['de-DE', ',', '1.459', { message: expect.stringContaining('1459 or 1,459') }],
] as const)('a lone mark before three digits, in %s', (locale, mark, text, result) => {
  deviceLocale = locale;
  expect(parseNumber(text, mark)).toMatchObject(result);
});

test('says which range is allowed', () => {
  expect(parseNumber('400', '.', { min: 50, max: 250, unit: 'cm' })).toEqual({
    ok: false,
    message: 'Enter 50 to 250 cm',
  });
  expect(parseNumber('0', '.', { above: 0 })).toEqual({ ok: false, message: 'Enter more than 0' });
  expect(parseNumber('1.5', '.', { integer: true }).ok).toBe(false);
  expect(parseNumber('1', ',', { min: 22.1 })).toMatchObject({ message: 'Enter at least 22,1' });
  const withinTwoPlaces = (text) => parseNumber(text, '.', { places: 2 }).ok;
  expect(['1.100', '1.2345e2'].every(withinTwoPlaces)).toBe(true);
  expect(['1.005', '0.1000000000000000001', '1e-400'].some(withinTwoPlaces)).toBe(false);
});

test('tells a number on its way from one that is wrong', () => {
  const height = (text) => isUnfinished(text, '.', { min: 50, max: 250 });
  expect(['1', '18', '25', '7'].filter(height)).toHaveLength(4);
  expect(['4', '26', '400', '1.8', 'x'].filter(height)).toEqual([]);
  expect(['-', '.', '1 5', '1,234,'].every((text) => isUnfinished(text, '.', {}))).toBe(true);
});

test('reads back amounts as their locale prints them, and as the app shows them', () => {
  const locales = 'en-US en-IN en-ZA de-DE de-CH fr-FR es-ES pt-BR sv-SE ru-RU tr-TR id-ID ja-JP';
  const ownScripts = 'he-IL ar-EG fa-IR ur-IN bn-BD mr-IN ne-NP my-MM';
  const anyLocale = fc.constantFrom(...`${locales} ${ownScripts}`.split(' '));
  fc.assert(
    fc.property(fc.integer(), anyLocale, (cents, locale) => {
      deviceLocale = locale;
      const value = cents / 100;
      const mark = (0.5).toLocaleString(locale).includes(',') ? ',' : '.';
      const printed = value.toLocaleString(locale, { minimumFractionDigits: 2 });
      expect(parseNumber(printed, mark)).toMatchObject({ value });
      expect(parseNumber(localNumber(value.toFixed(2), mark), mark)).toMatchObject({ value });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['en-IN', '.', '-1234567.50', '-12,34,567.50'],
  ['de-DE', ',', '1234.5678', '1.234,5678'],
  ['en-US', ',', '1234.5', '1234,5'],
  ['en-US', '.', '12345678901234567891', '12345678901234567891'],
] as const)('in %s with the mark %j, %s is shown as %s', (locale, mark, decimal, shown) => {
  deviceLocale = locale;
  expect(localNumber(decimal, mark)).toBe(shown);
});
