import fc from 'fast-check';
import { splitText } from './splitText';

test('pieces end at a sentence, else at a comma, else at a space', () => {
  expect(splitText('One two three. Four five, six seven eight nine ten', 18)).toEqual([
    'One two three.',
    'Four five,',
    'six seven eight',
    'nine ten',
  ]);
  expect(splitText('今日は晴れです。明日は雨です。', 10)).toEqual([
    '今日は晴れです。',
    '明日は雨です。',
  ]);
});

test('no piece is too long or ends in half a character, and nothing but space is lost', () => {
  const unit = fc.constantFrom('a', ' ', '.', '\n', '😀', '語');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 200, size: 'max' }), (text) => {
      const pieces = splitText(text, 15);
      expect(pieces.filter((piece) => piece.length > 15 || !piece.isWellFormed())).toEqual([]);
      expect(pieces.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
    { seed: 1 },
  );
});
