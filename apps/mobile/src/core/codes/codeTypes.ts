export interface CodeType {
  /** bwip-js's name for it. */
  encoder: Exclude<keyof typeof import('./encoders.treeShaken'), 'drawingSVG'>;
  /** Whether it is a row of bars, with its text printed beneath. */
  bars: boolean;
  /** Whether it holds digits alone, which people type in groups. */
  numeric?: boolean;
  /** Why the text cannot be held, if that shows without encoding it. */
  refuse: (text: string) => string | undefined;
}

/** Longer bar codes are too wide for a screen or a scanner. */
const MOST_BAR_CHARACTERS = 80;
/** What the largest QR code holds; nothing here holds more. */
const MOST_BITS = 23_648;
const BITS = { digit: 10 / 3, capital: 5.5, other: 8 };

export const TOO_LONG = 'This text is too long for this type. Shorten it.';

/** On a phone the encoder takes seconds to find that a text is too long. */
function anyText(text: string): string | undefined {
  const nonDigits = text.replace(/\d+/g, '');
  const others = nonDigits.replace(/[A-Z $%*+./:-]+/g, '').length;
  const leastBits =
    (text.length - nonDigits.length) * BITS.digit +
    (nonDigits.length - others) * BITS.capital +
    others * BITS.other;
  return leastBits > MOST_BITS ? TOO_LONG : undefined;
}

function only(outside: RegExp, allowed: string): CodeType['refuse'] {
  return (text) => {
    const stray = outside.exec(text)?.[0];
    if (stray === '\n') return 'This type holds only one line.';
    if (stray) return `This type holds only ${allowed}, not “${stray}”.`;
    return text.length > MOST_BAR_CHARACTERS
      ? `This type holds at most ${MOST_BAR_CHARACTERS} characters.`
      : undefined;
  };
}

function checkDigit(digits: string): number {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, place) => total + Number(digit) * (place % 2 ? 1 : 3), 0);
  return (10 - (sum % 10)) % 10;
}

function productNumber(length: number): CodeType['refuse'] {
  return (text) => {
    if (!/^\d+$/.test(text) || text.length < length - 1 || text.length > length)
      return `This type takes ${length - 1} digits, or ${length} with the check digit.`;
    const check = checkDigit(text.slice(0, length - 1));
    return text.length === length && Number(text.at(-1)) !== check
      ? `The last digit is a check digit, and should be ${check}.`
      : undefined;
  };
}

export const CODE_TYPES = {
  QR: { encoder: 'qrcode', bars: false, refuse: anyText },
  'Data Matrix': { encoder: 'datamatrix', bars: false, refuse: anyText },
  Aztec: { encoder: 'azteccode', bars: false, refuse: anyText },
  PDF417: { encoder: 'pdf417', bars: false, refuse: anyText },
  'Code 128': {
    encoder: 'code128',
    bars: true,
    refuse: only(/[^ -~]/u, 'plain Latin letters, digits and punctuation'),
  },
  'Code 39': {
    encoder: 'code39',
    bars: true,
    refuse: only(/[^A-Z\d .$/+%-]/u, 'capitals, digits, spaces and - . $ / + %'),
  },
  'EAN-13': { encoder: 'ean13', bars: true, numeric: true, refuse: productNumber(13) },
  'EAN-8': { encoder: 'ean8', bars: true, numeric: true, refuse: productNumber(8) },
  'UPC-A': { encoder: 'upca', bars: true, numeric: true, refuse: productNumber(12) },
} satisfies Record<string, CodeType>;

export type CodeTypeName = keyof typeof CODE_TYPES;
