import Big from 'big.js';
import type { NumberRules } from '@/core/numbers/parseNumber';
import { shownNumber } from '../kit/shownNumber';
import type { Bill, BillLine } from './billing.records';

export const PRICE: NumberRules = { min: 0, max: 999_999_999, places: 4 };
export const TAX_RATE: NumberRules = { min: 0, max: 100, places: 4, unit: '%' };
export const QUANTITY = { min: 1, max: 999_999, integer: true } satisfies NumberRules;

export type Totals = Pick<Bill, 'subtotal' | 'tax' | 'total'>;

/** What the number parser gives, in the one form that is stored. */
export const storedDecimal = (decimal: string): string => Big(decimal).abs().toFixed();

export const lineAmount = ({ qty, unitPrice }: BillLine): Big => Big(unitPrice).times(qty);

const lineTax = (line: BillLine): Big => lineAmount(line).times(line.taxRatePct).times('0.01');

/** Lines are summed exactly and rounded once. The total adds the rounded two, so a bill adds up. */
export function totalsOf(lines: readonly BillLine[]): Totals {
  const sum = (part: (line: BillLine) => Big): Big =>
    lines.reduce((total, line) => total.plus(part(line)), Big(0)).round(2, Big.roundHalfUp);
  const [subtotal, tax] = [sum(lineAmount), sum(lineTax)];
  return {
    subtotal: subtotal.toFixed(2),
    tax: tax.toFixed(2),
    total: subtotal.plus(tax).toFixed(2),
  };
}

/** Two places, or as many more as it has. A sign such as ₹ touches the digits; a code does not. */
export function formatMoney(amount: Big | string, currency = ''): string {
  const exact = Big(amount);
  const digits = shownNumber(exact.round(2).eq(exact) ? exact.toFixed(2) : exact.toFixed());
  return currency === '' || /[$¢-¥฿₠-⃀]$/.test(currency)
    ? currency + digits
    : `${currency}\u00a0${digits}`;
}

export const formatRate = (taxRatePct: string): string => `${shownNumber(taxRatePct)}%`;

export function labelledTotals(
  totals: Totals,
  currency: string,
): { label: string; value: string; strong?: boolean }[] {
  return [
    { label: 'Subtotal', value: formatMoney(totals.subtotal, currency) },
    { label: 'Tax', value: formatMoney(totals.tax, currency) },
    { label: 'Total', value: formatMoney(totals.total, currency), strong: true },
  ];
}
