import type { ReactElement } from 'react';
import { Row, type RowProps } from '@/ui/Row';
import type { BillLine } from './billing.records';
import { formatMoney, formatRate, lineAmount } from './money';

interface Props extends Pick<RowProps, 'trailing'> {
  line: BillLine;
}

export function LineRow({ line, trailing }: Props): ReactElement {
  const sum = `${line.qty} × ${formatMoney(line.unitPrice)} = ${formatMoney(lineAmount(line))}`;
  return (
    <Row
      title={line.name}
      subtitle={`${sum}\nTax ${formatRate(line.taxRatePct)}`}
      trailing={trailing}
    />
  );
}
