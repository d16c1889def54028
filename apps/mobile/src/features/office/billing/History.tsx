import type { ReactElement } from 'react';
import { formatMoment } from '@/core/dates';
import { counted } from '@/core/numbers/format';
import { useRecords } from '@/records/useRecords';
import { openTool } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { List } from '@/ui/layout/List';
import { Row } from '@/ui/layout/Row';
import { EmptyState } from '@/ui/display/states';
import { bills } from './billing.records';
import { formatMoney } from './money';

export function History({ onCreate }: { onCreate: () => void }): ReactElement {
  return (
    <List
      {...useRecords(bills)}
      empty={
        <EmptyState
          icon="receipt-outline"
          title="No bills yet"
          message="Every bill that you save, print or share is kept here."
        >
          <Button kind="primary" icon="add" label="Create bill" onPress={onCreate} />
        </EmptyState>
      }
      row={(bill) => (
        <Row
          title={`Bill ${bill.number}`}
          subtitle={`${formatMoment(bill.createdAt)} · ${counted(bill.lines.length, 'line')}`}
          value={formatMoney(bill.total, bill.currency)}
          onPress={() => openTool('billing', { view: 'bill', item: bill.id })}
        />
      )}
    />
  );
}
