import type { ReactElement } from 'react';
import { useRecords } from '@/records/useRecords';
import { openTool } from '@/runtime/navigation';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { List } from '@/ui/layout/List';
import { Row } from '@/ui/layout/Row';
import { EmptyState } from '@/ui/display/states';
import { useNow } from '@/ui/hooks/useNow';
import { countdowns } from './countdowns.records';
import { daysCounted, describeDays, describeSpan } from './days';

const edit = (item?: string): void => openTool('days-counter', { view: 'edit', item });

export default function CountdownsScreen(): ReactElement {
  const stored = useRecords(countdowns);
  const now = useNow(60_000);
  const create = (
    <Button kind="primary" icon="add" label="Create countdown" onPress={() => edit()} />
  );
  return (
    <ToolScreen scroll={false} footer={stored.records.length > 0 && create}>
      <List
        {...stored}
        empty={
          <EmptyState
            icon="calendar-outline"
            title="No countdowns yet"
            message="Count the days until a date, since one, or between two."
          >
            {create}
          </EmptyState>
        }
        row={(countdown) => {
          const { value, unit } = describeDays(daysCounted(countdown, now));
          return (
            <Row
              title={countdown.label || 'Countdown'}
              subtitle={describeSpan(countdown, now)}
              value={`${value} ${unit}`}
              onPress={() => edit(countdown.id)}
            />
          );
        }}
      />
    </ToolScreen>
  );
}
