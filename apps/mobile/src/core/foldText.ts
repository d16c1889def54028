/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ŧ: 't',
  ŋ: 'n',
  ə: 'e',
  ς: 'σ',
  '’': "'",
};
const FOLDED = new RegExp(`[\\u0300-\\u036f]|[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Text as every search compares it: with no letter case and no accents. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDED, (letter) => PLAIN_LETTERS[letter] ?? '');
