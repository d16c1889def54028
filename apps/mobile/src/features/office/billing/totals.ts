import Big from 'big.js';
import type { Bill, BillLine, Discount } from './billing.records';
import { formatMoney, formatRate } from './money';

export type Totals = Pick<
  Bill,
  'subtotal' | 'discount' | 'discountPct' | 'tax' | 'includedTax' | 'total'
>;

const toCents = (amount: Big): Big => amount.round(2, Big.roundHalfUp);

export const sumOf = <T>(items: readonly T[], part: (item: T) => Big | string): Big =>
  items.reduce((total, item) => total.plus(part(item)), Big(0));

/** A weighed line is rounded by itself, as a shop's scale prices it. */
export function lineAmount({ qty, unitPrice }: BillLine): Big {
  const amount = Big(unitPrice).times(qty);
  return Number.isInteger(qty) ? amount : toCents(amount);
}

function lineTax(line: BillLine): Big {
  const base = line.includesTax ? Big(line.taxRatePct).plus(100) : 100;
  return lineAmount(line).times(line.taxRatePct).div(base);
}

function amountOff(subtotal: Big, discount: Discount | null): Big {
  if (!discount) return Big(0);
  const off = discount.isPercent ? subtotal.times(discount.value).div(100) : Big(discount.value);
  return off.gt(subtotal) ? subtotal : toCents(off);
}

/**
 * Lines are summed exactly and rounded once. The total adds the rounded figures, so a bill adds up.
 * A discount lowers every line's tax by the same share.
 */
export function totalsOf(lines: readonly BillLine[], discount: Discount | null = null): Totals {
  const subtotal = toCents(sumOf(lines, lineAmount));
  const off = amountOff(subtotal, discount);

  function taxOf(included: boolean): Big {
    const full = sumOf(
      lines.filter(({ includesTax = false }) => includesTax === included),
      lineTax,
    );
    const due = off.eq(0) ? full : full.times(subtotal.minus(off)).div(subtotal);
    // Thirds that add up to half a cent fall just short of it after division.
    return toCents(due.round(15));
  }

  const [added, included] = [taxOf(false), taxOf(true)];
  return {
    subtotal: subtotal.toFixed(2),
    ...(off.gt(0) && { discount: off.toFixed(2) }),
    ...(off.gt(0) && discount?.isPercent && { discountPct: discount.value }),
    tax: added.plus(included).toFixed(2),
    ...(included.gt(0) && { includedTax: included.toFixed(2) }),
    total: subtotal.minus(off).plus(added).toFixed(2),
  };
}

/** The rows down to Total add up. Tax that the prices already held comes after it. */
export function labelledTotals(
  { subtotal, discount, discountPct, tax, includedTax, total }: Totals,
  currency: string,
): { label: string; value: string; strong?: boolean }[] {
  const money = (amount: Big | string): string => formatMoney(amount, currency);
  const added = Big(tax).minus(includedTax ?? 0);
  const discountLabel = discountPct ? `Discount ${formatRate(discountPct)}` : 'Discount';
  return [
    { label: 'Subtotal', value: money(subtotal) },
    ...(discount ? [{ label: discountLabel, value: `−${money(discount)}` }] : []),
    ...(includedTax && added.eq(0) ? [] : [{ label: 'Tax', value: money(added) }]),
    { label: 'Total', value: money(total), strong: true },
    ...(includedTax ? [{ label: 'Tax in the prices', value: money(includedTax) }] : []),
  ];
}
