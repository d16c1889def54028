import type { ReactElement } from 'react';
import { useRecords } from '@/records/useRecords';
import { openTool } from '@/runtime/navigation';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { askForText } from '@/ui/dialogs';
import { List } from '@/ui/layout/List';
import { Row } from '@/ui/layout/Row';
import { EmptyState } from '@/ui/display/states';
import { useNow } from '@/ui/hooks/useNow';
import { AlertStatus } from './AlertStatus';
import { createList } from './changes';
import { isWaiting, reminderItems, reminderLists, type ReminderItem } from './reminders.records';
import { isOverdue } from './repeat';

const openList = (item: string): void => openTool('reminders', { view: 'list', item });

async function askAndCreate(): Promise<void> {
  const name = await askForText({ title: 'New list', label: 'Name', confirm: 'Create' });
  if (name) openList(await createList(name));
}

function summary(items: ReminderItem[], now: number): string {
  if (items.length === 0) return 'Empty';
  const open = items.filter(({ done }) => !done).length;
  const overdue = items.filter((item) => isOverdue(item, now)).length;
  return open === 0 ? 'All done' : `${open} to do${overdue ? ` · ${overdue} overdue` : ''}`;
}

export default function ListsScreen(): ReactElement {
  const lists = useRecords(reminderLists);
  const { records: items, damaged } = useRecords(reminderItems);
  const now = useNow(60_000);
  const create = <Button kind="primary" icon="add" label="Create list" onPress={askAndCreate} />;
  return (
    <ToolScreen scroll={false} footer={lists.records.length > 0 && create}>
      <AlertStatus waiting={items.some(isWaiting)} />
      <List
        {...lists}
        damaged={lists.damaged + damaged}
        empty={
          <EmptyState
            icon="alarm-outline"
            title="No lists yet"
            message="Make a checklist, and give any item a due time."
          >
            {create}
          </EmptyState>
        }
        row={({ id, name }) => (
          <Row
            icon="list-outline"
            title={name}
            subtitle={summary(
              items.filter(({ listId }) => listId === id),
              now,
            )}
            onPress={() => openList(id)}
          />
        )}
      />
    </ToolScreen>
  );
}
