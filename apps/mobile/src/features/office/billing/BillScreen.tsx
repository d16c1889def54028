import type { ReactElement } from 'react';
import { formatMoment } from '@/core/dates';
import { useRecord } from '@/records/useRecords';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { ToolScreen } from '@/widgets/ToolScreen';
import { List } from '@/ui/layout/List';
import { EmptyState } from '@/ui/display/states';
import { Text } from '@/ui/display/Text';
import { BillActions } from './BillActions';
import { bills } from './billing.records';
import { LineRow } from './LineRow';

const MISSING = <EmptyState icon="receipt-outline" title="There is no such bill" />;

export default function BillScreen({ item = '' }: ToolScreenProps): ReactElement {
  const bill = useRecord(bills, item);
  if (!bill) return <ToolScreen>{bill === null && MISSING}</ToolScreen>;
  return (
    <ToolScreen
      title={`Bill ${bill.number}`}
      scroll={false}
      footer={<BillActions totals={bill} currency={bill.currency} obtainBill={async () => bill} />}
    >
      <List
        records={bill.lines.map((line) => ({ ...line, id: line.productId }))}
        header={
          <Text tone="soft" center>
            {[bill.seller, formatMoment(bill.createdAt)].filter(Boolean).join('\n')}
          </Text>
        }
        empty={MISSING}
        row={(line) => <LineRow line={line} />}
      />
    </ToolScreen>
  );
}
