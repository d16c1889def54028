import Big from 'big.js';
import type { NumberRules } from '@/core/numbers/parseNumber';
import { shownNumber } from '../kit/shownNumber';
import type { BillLine } from './billing.records';

export const PRICE: NumberRules = { min: 0, max: 999_999_999, places: 4 };
export const TAX_RATE: NumberRules = { min: 0, max: 100, places: 4, unit: '%' };
export const QUANTITY = { min: 0, max: 999_999, places: 3 } satisfies NumberRules;
export const PAYMENT: NumberRules = { min: 0, places: 2 };

/** What the number parser gives, in the one form that is stored. */
export const storedDecimal = (decimal: string): string => Big(decimal).abs().toFixed();

/** Two places, or as many more as it has. A sign such as ₹ touches the digits; a code does not. */
export function formatMoney(amount: Big | string, currency = ''): string {
  const exact = Big(amount);
  const digits = shownNumber(exact.round(2).eq(exact) ? exact.toFixed(2) : exact.toFixed());
  return currency === '' || /[$¢-¥฿₠-⃀]$/.test(currency)
    ? currency + digits
    : `${currency}\u00a0${digits}`;
}

export const formatRate = (percent: string): string => `${shownNumber(percent)}%`;

export const formatTax = ({
  taxRatePct,
  includesTax,
}: Pick<BillLine, 'taxRatePct' | 'includesTax'>): string =>
  formatRate(taxRatePct) + (includesTax ? '\u00a0incl.' : '');

export const formatQuantity = ({ qty, unit }: Pick<BillLine, 'qty' | 'unit'>): string =>
  shownNumber(qty) + (unit ? `\u00a0${unit}` : '');
