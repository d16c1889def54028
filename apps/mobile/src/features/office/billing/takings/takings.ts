import { fileStamp } from '@/core/dates';
import { csvFile } from '@/core/tables/writeCsv';
import type { Bill } from '../billing.records';
import { sumOf } from '../totals';

export type DayBill = Bill & { isVoid: boolean };

export interface Takings {
  currency: string;
  bills: number;
  discount: string;
  tax: string;
  total: string;
}

/** Oldest first. The day is the local one. */
export function billsOfDay(
  all: readonly Bill[],
  voids: readonly { id: string }[],
  day: Date,
): DayBill[] {
  const midnight = (later: number): number =>
    new Date(day.getFullYear(), day.getMonth(), day.getDate() + later).getTime();
  const [from, to] = [midnight(0), midnight(1)];
  const voided = new Set(voids.map(({ id }) => id));
  return all
    .filter(({ createdAt }) => createdAt >= from && createdAt < to)
    .map((bill) => ({ ...bill, isVoid: voided.has(bill.id) }))
    .sort((a, b) => a.number - b.number);
}

/** One for each currency, since they cannot be added; with no bills, one of nothing in `usual`. */
export function takingsOf(bills: readonly DayBill[], usual: string): Takings[] {
  const standing = bills.filter(({ isVoid }) => !isVoid);
  const currencies =
    standing.length > 0 ? new Set(standing.map(({ currency }) => currency)) : [usual];
  return [...currencies].map((currency) => {
    const own = standing.filter((bill) => bill.currency === currency);
    const sum = (part: 'discount' | 'tax' | 'total'): string =>
      sumOf(own, (bill) => bill[part] ?? '0').toFixed(2);
    return {
      currency,
      bills: own.length,
      discount: sum('discount'),
      tax: sum('tax'),
      total: sum('total'),
    };
  });
}

const AMOUNTS = ['subtotal', 'discount', 'tax', 'includedTax', 'total'] as const;

/** A void bill keeps its row and has no amounts, so that a column's sum is the day's. */
export function takingsCsv(bills: readonly DayBill[]): string {
  return csvFile([
    [
      'Bill',
      'Time',
      'Void',
      'Currency',
      'Subtotal',
      'Discount',
      'Tax',
      'Of which in the prices',
      'Total',
    ],
    ...bills.map((bill) => [
      bill.number,
      fileStamp(bill.createdAt).replace(/\./g, ':'),
      bill.isVoid ? 'yes' : 'no',
      bill.currency,
      ...AMOUNTS.map((part) => (bill.isVoid ? '' : (bill[part] ?? '0.00'))),
    ]),
  ]);
}
