import fc from 'fast-check';
import { parseNumber } from './parseNumber';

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
] as const)('reads %j where the mark is %j', (text, mark, decimal) => {
  expect(parseNumber(text, mark)).toEqual({ ok: true, value: Number(decimal), decimal });
});

test.each(['', 'abc', '1.2.3', '1 2', '1,23.4', '--1', '.', '0x10', 'Infinity', '9e999'])(
  'refuses %j',
  (text) => expect(parseNumber(text, '.').ok).toBe(false),
);

test('names both readings of an ambiguous mark', () => {
  expect(parseNumber('1,234', '.')).toMatchObject({
    message: expect.stringMatching(/1234 or 1\.234/),
  });
});

test('says which range is allowed', () => {
  expect(parseNumber('400', '.', { min: 50, max: 250, unit: 'cm' })).toEqual({
    ok: false,
    message: 'Enter 50 to 250 cm',
  });
  expect(parseNumber('0', '.', { above: 0 })).toEqual({ ok: false, message: 'Enter more than 0' });
  expect(parseNumber('1.5', '.', { integer: true }).ok).toBe(false);
  expect(parseNumber('1.005', '.', { places: 2 }).ok).toBe(false);
  expect(parseNumber('1.100', '.', { places: 2 }).ok).toBe(true);
});

test('reads back amounts as their locale prints them', () => {
  const locales = fc.constantFrom(['en-US', '.'], ['de-DE', ','], ['fr-FR', ','], ['en-IN', '.']);
  fc.assert(
    fc.property(fc.integer(), locales, (cents, [locale, mark]) => {
      const text = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
      expect(parseNumber(text, mark as '.' | ',')).toMatchObject({ value: cents / 100 });
    }),
    { seed: 1 },
  );
});
