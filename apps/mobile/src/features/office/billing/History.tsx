import type { ReactElement } from 'react';
import { formatMoment } from '@/core/dates';
import { counted } from '@/core/numbers/format';
import { useRecord, useRecords } from '@/records/useRecords';
import { openTool } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { EmptyState } from '@/ui/display/states';
import { useNow } from '@/ui/hooks/useNow';
import { Section } from '@/ui/layout';
import { List } from '@/ui/layout/List';
import { Row } from '@/ui/layout/Row';
import { bills, billVoids, type Bill } from './billing.records';
import { formatMoney } from './money';
import { useTakings } from './takings/useTakings';

function TodaysTakings(): ReactElement {
  const { takings } = useTakings(new Date(useNow(60_000)));
  return (
    <Section>
      <Row
        icon="cash-outline"
        title="Today’s takings"
        value={takings.map(({ total, currency }) => formatMoney(total, currency)).join(' + ')}
        onPress={() => openTool('billing', { view: 'takings' })}
      />
    </Section>
  );
}

function BillRow({ bill }: { bill: Bill }): ReactElement {
  const voided = useRecord(billVoids, bill.id);
  return (
    <Row
      title={`Bill ${bill.number}`}
      tone={voided ? 'faint' : undefined}
      subtitle={`${formatMoment(bill.createdAt)} · ${counted(bill.lines.length, 'line')}`}
      value={voided ? 'Void' : formatMoney(bill.total, bill.currency)}
      onPress={() => openTool('billing', { view: 'bill', item: bill.id })}
    />
  );
}

export function History({ onCreate }: { onCreate: () => void }): ReactElement {
  const stored = useRecords(bills);
  return (
    <List
      {...stored}
      header={stored.records.length > 0 && <TodaysTakings />}
      empty={
        <EmptyState
          icon="receipt-outline"
          title="No bills yet"
          message="Every bill that you save, print or share is kept here."
        >
          <Button kind="primary" icon="add" label="Create bill" onPress={onCreate} />
        </EmptyState>
      }
      row={(bill) => <BillRow bill={bill} />}
    />
  );
}
