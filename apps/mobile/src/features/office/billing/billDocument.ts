import { formatMoment } from '@/core/dates';
import type { Paper, TextDocument } from '@/device/pdf/types';
import type { Bill, BillLine } from './billing.records';
import { formatMoney, formatQuantity, formatTax } from './money';
import { labelledTotals, lineAmount } from './totals';

function sheetTable(lines: BillLine[]): TextDocument['table'] {
  return {
    columns: [
      { heading: 'Item', width: 3.2 },
      { heading: 'Qty', align: 'right' },
      { heading: 'Price', width: 1.6, align: 'right' },
      { heading: 'Tax', align: 'right' },
      { heading: 'Amount', width: 1.9, align: 'right' },
    ],
    rows: lines.map((line) => [
      line.name,
      formatQuantity(line),
      formatMoney(line.unitPrice),
      formatTax(line),
      formatMoney(lineAmount(line)),
    ]),
  };
}

function receiptTable(lines: BillLine[]): TextDocument['table'] {
  return {
    columns: [
      { heading: 'Item', width: 2 },
      { heading: 'Amount', align: 'right' },
    ],
    rows: lines.map((line) => [
      `${line.name}\n${formatQuantity(line)} × ${formatMoney(line.unitPrice)}, tax ${formatTax(line)}`,
      formatMoney(lineAmount(line)),
    ]),
  };
}

export function billDocument(bill: Bill, paper: Paper, isVoid: boolean): TextDocument {
  return {
    paper,
    title: `Bill ${bill.number}${isVoid ? ': VOID' : ''}`,
    lines: [formatMoment(bill.createdAt), ...(bill.seller ? ['', bill.seller] : [])],
    table: paper === 'A4' ? sheetTable(bill.lines) : receiptTable(bill.lines),
    totals: labelledTotals(bill, bill.currency),
  };
}
