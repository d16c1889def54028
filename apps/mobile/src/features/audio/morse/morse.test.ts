import fc from 'fast-check';
import { CODES, encode, parse, timeline, toMorse, toText } from './morse';

const read = (morse) => toText(parse(morse).message);
const sentences = fc
  .array(fc.string({ unit: fc.constantFrom(...CODES.keys()), minLength: 1 }), { minLength: 1 })
  .map((words) => words.join(' '));

test('any text that has a code survives a round trip', () => {
  expect(new Set(CODES.values()).size).toBe(55);
  fc.assert(
    fc.property(sentences, (text) => read(toMorse(encode(text.toLowerCase()))) === text),
    { seed: 1 },
  );
});

test('it also survives a keyboard that joins hyphens and dots, and print’s raised dots', () => {
  fc.assert(
    fc.property(sentences, (text) => {
      const morse = toMorse(encode(text));
      expect(read(morse.replace(/--/g, '—').replace(/\.\.\./g, '…'))).toBe(text);
      expect(read(morse.replace(/\./g, '•').replace(/-/g, '–'))).toBe(text);
      if (morse.includes('.'))
        expect(read(morse.replace(/\./g, '·').replace(/-/g, '—'))).toBe(text);
    }),
    { seed: 2 },
  );
});

test.each([
  ['Hello, World', '.... . .-.. .-.. --- --..-- / .-- --- .-. .-.. -..'],
  ['  a\n#😀 ', '.- / ? ?'],
  ['it’s e\u0301', '.. - .----. ... / ..-..'],
  ['', ''],
])('%j is sent as %j', (text, morse) => expect(toMorse(encode(text))).toBe(morse));

test.each([
  ['... ——— ...', 'SOS'],
  ['.- -...   -.-.|-..\r\n.', 'AB C D E'],
  ['.- ......... x ?', 'A???'],
])('%j is read as %j', (morse, text) => expect(read(morse)).toBe(text));

test('PARIS at 20 words a minute repeats every 3 s, and what has no code takes no time', () => {
  const marks = timeline(encode('# PAR#IS # PARIS'), 20);
  expect(marks).toHaveLength(28);
  expect(marks[0]).toEqual({ on: 0, off: 0.06 });
  expect(marks[14].on).toBeCloseTo(3, 9);
});
