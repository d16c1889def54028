import { grouped, type Mark } from './localNumbers';
import { DIRECTION_MARKS, westernDigits } from './westernDigits';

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

/** As in a price of "10,-" or "10/-". */
const NO_CENTS = /(\d)[.,/]-$/;
const PARTS = /^(?:\+|(-))? ?([\d.,' ]+)(e[+-]?\d{1,3})?$/i;
/** In threes, or as lakhs and crores, with one kind of separator. */
const GROUPED = /^[1-9]\d{0,2}(?:(\D)\d{3}(?:\1\d{3})*|(\D)(?:\d{2}\2)+\d{3})$/;
const FRACTION = /^(?:\d*|(?:\d{3}[ '])+\d{1,3})$/;

const refuse = (message: string): ParsedNumber => ({ ok: false, message });

const exampleFor = ({ integer }: NumberRules, mark: Mark): string =>
  integer ? '12' : `12${mark}5`;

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

/** The digits before and after the decimal mark, which is the last mark if it stands only once. */
function splitAtMark(body: string): { whole: string; fraction: string; mark?: string } | null {
  const marks: string[] = body.match(/[.,]/g) ?? [];
  const last = marks.at(-1);
  const mark = last !== undefined && marks.indexOf(last) === marks.length - 1 ? last : undefined;
  const [whole = '', fraction = ''] = mark ? body.split(mark) : [body];
  const isWellGrouped = (!/\D/.test(whole) || GROUPED.test(whole)) && FRACTION.test(fraction);
  if (!/\d/.test(body) || !isWellGrouped) return null;
  return { whole: whole.replace(/\D/g, ''), fraction: fraction.replace(/\D/g, ''), mark };
}

function plainText(text: string, unit = ''): string {
  const bare = withoutUnit(text.replace(DIRECTION_MARKS, '').trim(), unit);
  return westernDigits(bare.trim().replace(/\s+/g, ' ')).replace(NO_CENTS, '$1');
}

/**
 * Reads a number as people type it: a decimal comma or point, spaces, and grouping. A lone mark
 * before three digits is read as the locale writes it. Only a point is never taken for grouping,
 * since many keypads offer no other decimal mark.
 */
export function parseNumber(text: string, localeMark: Mark, rules: NumberRules = {}): ParsedNumber {
  const plain = plainText(text, rules.unit);
  if (plain === '') return refuse('Enter a number');
  const [, sign = '', body = '', exponent = ''] = PARTS.exec(plain) ?? [];
  const parts = splitAtMark(body);
  if (!parts) return refuse(`Enter a number, such as ${exampleFor(rules, localeMark)}`);
  const { whole, fraction, mark } = parts;

  if (mark !== localeMark && /^[1-9]\d{0,2}[.,]\d{3}$/.test(body)) {
    return mark === ',' && grouped('1000000', localeMark).includes(mark)
      ? checked(sign + whole + fraction + exponent, localeMark, rules)
      : refuse(
          `Type ${whole}${fraction} or ${whole}${localeMark}${fraction}: this could be either`,
        );
  }
  return checked(
    `${sign}${whole || '0'}${fraction && `.${fraction}`}${exponent}`,
    localeMark,
    rules,
  );
}

/** Whether more digits could make a refused text right, as "18" on its way to 180. */
export function isUnfinished(text: string, localeMark: Mark, rules: NumberRules): boolean {
  return ['0', '9', '00', '000'].some((more) => parseNumber(text + more, localeMark, rules).ok);
}
