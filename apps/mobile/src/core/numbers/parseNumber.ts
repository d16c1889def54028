import { grouped, type Mark } from './localNumbers';

export type ParsedNumber =
  /** `decimal` is the exact value with a point and no grouping, for decimal arithmetic. */
  { ok: true; value: number; decimal: string } | { ok: false; message: string };

export interface NumberRules {
  min?: number;
  max?: number;
  /** The value must be greater than this. */
  above?: number;
  integer?: boolean;
  /** The most decimal places allowed. */
  places?: number;
  /** Shown after the limits in a message. It may be typed too, before or after the number. */
  unit?: string;
}

/** The zero of each script whose digits a phone's keypad can give. */
const ZERO_DIGITS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0, 0xff10,
];
const LOOKALIKES = Object.entries({ '-': '−–－', '+': '＋', '.': '٫．。', ',': '،，', "'": '’٬' });
/** These come with a number that is copied from right-to-left text. */
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
/** As in a price of "10,-" or "10/-". */
const NO_CENTS = /(\d)[.,/]-$/;
const PARTS = /^(?:\+|(-))? ?([\d.,' ]+)(e[+-]?\d{1,3})?$/i;
/** In threes, or as lakhs and crores, with one kind of separator. */
const GROUPED = /^[1-9]\d{0,2}(?:(\D)\d{3}(?:\1\d{3})*|(\D)(?:\d{2}\2)+\d{3})$/;
const FRACTION = /^(?:\d*|(?:\d{3}[ '])+\d{1,3})$/;

const refuse = (message: string): ParsedNumber => ({ ok: false, message });

function western(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZERO_DIGITS.find((start) => code >= start && code <= start + 9);
  if (zero !== undefined) return String(code - zero);
  return LOOKALIKES.find(([, others]) => others.includes(character))?.[0] ?? character;
}

function withoutUnit(text: string, unit: string): string {
  if (text.endsWith(unit)) return text.slice(0, text.length - unit.length);
  return text.startsWith(unit) ? text.slice(unit.length) : text;
}

/** Counted on the text, since a float drops the last digits of a long fraction. */
function decimalPlaces(decimal: string): number {
  const [digits = '', exponent = 0] = decimal.split(/e/i);
  return (digits.split('.')[1]?.replace(/0+$/, '').length ?? 0) - Number(exponent);
}

function checked(decimal: string, mark: Mark, rules: NumberRules): ParsedNumber {
  const { min = -Infinity, max = Infinity, above, integer, places, unit } = rules;
  const value = Number(decimal);
  const shown = (limit: number): string => String(limit).replace('.', mark);
  const suffix = unit ? ` ${unit}` : '';
  if (!Number.isFinite(value)) return refuse('That number is too large');
  if (integer && !Number.isInteger(value)) return refuse('Enter a whole number');
  if (places !== undefined && decimalPlaces(decimal) > places) {
    return refuse(`Use at most ${places} decimal places`);
  }
  if (above !== undefined && value <= above) {
    return refuse(`Enter more than ${shown(above)}${suffix}`);
  }
  if (value < min || value > max) {
    if (min === -Infinity) return refuse(`Enter at most ${shown(max)}${suffix}`);
    if (max === Infinity) return refuse(`Enter at least ${shown(min)}${suffix}`);
    return refuse(`Enter ${shown(min)} to ${shown(max)}${suffix}`);
  }
  return { ok: true, value, decimal };
}

/**
 * Reads a number as people type it: a decimal comma or point, spaces, and grouping. A lone mark
 * before three digits is read as the locale writes it. Only a point is never taken for grouping,
 * since many keypads offer no other decimal mark.
 */
export function parseNumber(text: string, localeMark: Mark, rules: NumberRules = {}): ParsedNumber {
  const plain = withoutUnit(text.replace(DIRECTION_MARKS, '').trim(), rules.unit ?? '')
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/[^ -~]/g, western)
    .replace(NO_CENTS, '$1');
  if (plain === '') return refuse('Enter a number');
  const [, sign = '', body = '', exponent = ''] = PARTS.exec(plain) ?? [];

  const marks: string[] = body.match(/[.,]/g) ?? [];
  const last = marks.at(-1);
  const mark = last !== undefined && marks.indexOf(last) === marks.length - 1 ? last : undefined;
  const [whole = '', fraction = ''] = mark ? body.split(mark) : [body];
  if (!/\d/.test(body) || (/\D/.test(whole) && !GROUPED.test(whole)) || !FRACTION.test(fraction)) {
    return refuse(`Enter a number, such as ${rules.integer ? '12' : `12${localeMark}5`}`);
  }

  if (mark !== localeMark && /^[1-9]\d{0,2}[.,]\d{3}$/.test(body)) {
    return mark === ',' && grouped('1000000', localeMark).includes(mark)
      ? checked(sign + whole + fraction + exponent, localeMark, rules)
      : refuse(
          `Type ${whole}${fraction} or ${whole}${localeMark}${fraction}: this could be either`,
        );
  }

  const [units, decimals] = [whole.replace(/\D/g, ''), fraction.replace(/\D/g, '')];
  return checked(
    `${sign}${units || '0'}${decimals && `.${decimals}`}${exponent}`,
    localeMark,
    rules,
  );
}

/** Whether more digits could make a refused text right, as "18" on its way to 180. */
export function isUnfinished(text: string, localeMark: Mark, rules: NumberRules): boolean {
  return ['0', '9', '00', '000'].some((more) => parseNumber(text + more, localeMark, rules).ok);
}
