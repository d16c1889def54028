import type { ReactElement } from 'react';
import { Row, type RowProps } from '@/ui/layout/Row';
import type { BillLine } from './billing.records';
import { formatMoney, formatRate, lineAmount } from './money';

interface Props extends Pick<RowProps, 'trailing'> {
  line: BillLine;
}

export function LineRow({ line, trailing }: Props): ReactElement {
  const each = `${line.qty} × ${formatMoney(line.unitPrice)}`;
  const amount = formatMoney(lineAmount(line));
  const tax = `Tax\u00a0${formatRate(line.taxRatePct)}`;
  return trailing ? (
    <Row title={line.name} subtitle={`${each} = ${amount}\n${tax}`} trailing={trailing} />
  ) : (
    <Row title={line.name} subtitle={`${each} · ${tax}`} value={amount} />
  );
}
