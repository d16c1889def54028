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
  /** Shown after the limits in a message. */
  unit?: string;
}

type Mark = '.' | ',';

const NOT_A_NUMBER = 'Enter a number, such as 12.5';
const SPACING = /[\s'’]/g;
const GROUPED = /^[1-9]\d{0,2}(?:(?:_\d{3})+|(?:_\d{2})+_\d{3})$/;
const ZERO_DIGITS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

const refuse = (message: string): ParsedNumber => ({ ok: false, message });

function westernDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  const zero = ZERO_DIGITS.find((start) => code >= start && code <= start + 9);
  return zero === undefined ? digit : String(code - zero);
}

function checked(decimal: string, rules: NumberRules): ParsedNumber {
  const { min, max, above, integer, places, unit } = rules;
  const value = Number(decimal);
  const suffix = unit ? ` ${unit}` : '';
  if (!Number.isFinite(value)) return refuse('That number is too large');
  if (integer && !Number.isInteger(value)) return refuse('Enter a whole number');
  if (places !== undefined && Number(value.toFixed(places)) !== value) {
    return refuse(`Use at most ${places} decimal places`);
  }
  if (above !== undefined && value <= above) return refuse(`Enter more than ${above}${suffix}`);
  if (value < (min ?? -Infinity) || value > (max ?? Infinity)) {
    if (min === undefined) return refuse(`Enter at most ${String(max)}${suffix}`);
    if (max === undefined) return refuse(`Enter at least ${min}${suffix}`);
    return refuse(`Enter ${min} to ${max}${suffix}`);
  }
  return { ok: true, value, decimal };
}

/**
 * Reads a number as people type it: a decimal comma or point, spaces, and grouping. A lone mark
 * before three digits could be either, so it counts as decimal only where the locale says so.
 */
export function parseNumber(text: string, localeMark: Mark, rules: NumberRules = {}): ParsedNumber {
  const plain = text
    .trim()
    .replace(/[−–]/, '-')
    .replace('٫', '.')
    .replace(/٬/g, ' ')
    .replace(/[^ -~]/g, westernDigit);
  if (plain === '') return refuse('Enter a number');
  const [, sign = '', body = '', exponent = ''] =
    /^(?:\+|(-))?\s*([\d.,\s'’]+?)(e[+-]?\d{1,3})?$/i.exec(plain) ?? [];
  if (!/\d/.test(body)) return refuse(NOT_A_NUMBER);

  const marks: string[] = body.match(/[.,]/g) ?? [];
  const last = marks.at(-1);
  const mark = last !== undefined && marks.indexOf(last) === marks.length - 1 ? last : undefined;
  const [whole = '', fraction = ''] = mark ? body.split(mark) : [body];
  const groups = whole.replace(SPACING, '_').replace(/[.,]/g, '_');
  if (groups.includes('_') && !GROUPED.test(groups)) return refuse(NOT_A_NUMBER);
  if (/[.,]/.test(fraction)) return refuse(NOT_A_NUMBER);

  const couldBeGrouping = /^[1-9]\d{0,2}$/.test(whole) && /^\d{3}$/.test(fraction);
  if (couldBeGrouping && mark !== localeMark) {
    return refuse(
      `Type ${whole}${fraction} or ${whole}${localeMark}${fraction}: this could be either`,
    );
  }

  const digits = fraction.replace(SPACING, '');
  return checked(
    `${sign}${groups.replace(/_/g, '') || '0'}${digits ? `.${digits}` : ''}${exponent}`,
    rules,
  );
}
