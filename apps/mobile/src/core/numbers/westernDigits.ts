/** The zero of each script whose digits a phone's keypad can give. */
const ZERO_DIGITS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0, 0xff10,
];
const LOOKALIKES = Object.entries({ '-': '−–－', '+': '＋', '.': '٫．。', ',': '،，', "'": '’٬' });
/** These come with a number that is copied from right-to-left text. */
export const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

function western(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZERO_DIGITS.find((start) => code >= start && code <= start + 9);
  if (zero !== undefined) return String(code - zero);
  return LOOKALIKES.find(([, others]) => others.includes(character))?.[0] ?? character;
}

/** Typed text with every script's digits, signs and marks in ASCII. */
export const westernDigits = (text: string): string =>
  text.replace(DIRECTION_MARKS, '').replace(/[^ -~]/g, western);
