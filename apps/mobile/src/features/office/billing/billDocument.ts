import { formatMoment } from '@/core/dates';
import type { TextDocument } from '@/device/pdf/types';
import type { Bill } from './billing.records';
import { formatMoney, formatRate, labelledTotals, lineAmount } from './money';

export function billDocument(bill: Bill): TextDocument {
  return {
    title: `Bill ${bill.number}`,
    lines: [formatMoment(bill.createdAt), ...(bill.seller ? ['', bill.seller] : [])],
    table: {
      columns: [
        { heading: 'Item', width: 3.2 },
        { heading: 'Qty', align: 'right' },
        { heading: 'Price', width: 1.6, align: 'right' },
        { heading: 'Tax', align: 'right' },
        { heading: 'Amount', width: 1.9, align: 'right' },
      ],
      rows: bill.lines.map((line) => [
        line.name,
        String(line.qty),
        formatMoney(line.unitPrice),
        formatRate(line.taxRatePct),
        formatMoney(lineAmount(line)),
      ]),
    },
    totals: labelledTotals(bill, bill.currency),
  };
}
