import type { ReactElement } from 'react';
import { Row, type RowProps } from '@/ui/layout/Row';
import type { BillLine } from './billing.records';
import { formatMoney, formatQuantity, formatTax } from './money';
import { lineAmount } from './totals';

interface Props extends Pick<RowProps, 'trailing'> {
  line: BillLine;
}

export function LineRow({ line, trailing }: Props): ReactElement {
  const each = `${formatQuantity(line)} × ${formatMoney(line.unitPrice)}`;
  const amount = formatMoney(lineAmount(line));
  const tax = `Tax\u00a0${formatTax(line)}`;
  return trailing ? (
    <Row
      wholeTitle
      title={line.name}
      subtitle={`${each} = ${amount}\n${tax}`}
      trailing={trailing}
    />
  ) : (
    <Row wholeTitle title={line.name} subtitle={`${each} · ${tax}`} value={amount} />
  );
}
