import { useState, type ReactElement } from 'react';
import { useRecord, useRecords } from '@/records/useRecords';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { openTool } from '@/runtime/navigation';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { askForText, showMenu } from '@/ui/dialogs';
import { IconButton } from '@/ui/controls/IconButton';
import { Across } from '@/ui/layout';
import { List } from '@/ui/layout/List';
import { attempt } from '@/ui/notices';
import { EmptyState } from '@/ui/display/states';
import { TextField } from '@/ui/fields/TextField';
import { useNow } from '@/ui/hooks/useNow';
import { useLeaveGuard } from '@/ui/hooks/useLeaveGuard';
import { AlertStatus } from './AlertStatus';
import { addItem, deleteList, saveList } from './changes';
import { ItemRow } from './ItemRow';
import { isWaiting, reminderItems, reminderLists, type ReminderList } from './reminders.records';

async function rename(list: ReminderList): Promise<void> {
  const name = await askForText({ title: 'Rename list', label: 'Name', initial: list.name });
  if (name) await saveList({ ...list, name });
}

function Items({ list }: { list: ReminderList }): ReactElement {
  const stored = useRecords(reminderItems);
  const items = stored.records.filter(({ listId }) => listId === list.id);
  const now = useNow(60_000);
  const [typed, setTyped] = useState('');
  const text = typed.trim();
  const leave = useLeaveGuard(text !== '');

  function addTyped(): Promise<string> {
    setTyped('');
    return addItem(list.id, text).catch((error: unknown) => {
      setTyped(typed);
      throw error;
    });
  }

  async function create(): Promise<void> {
    const answer = text || (await askForText({ title: 'New item', label: 'Item', confirm: 'Add' }));
    if (answer) await (text ? addTyped() : addItem(list.id, answer));
  }

  const menu = (): Promise<void> =>
    showMenu(list.name, [
      { label: 'Rename', icon: 'pencil-outline', run: () => rename(list) },
      {
        label: 'Delete list',
        icon: 'trash-outline',
        danger: true,
        run: () => {
          leave();
          return deleteList(list);
        },
      },
    ]);

  return (
    <ToolScreen
      title={list.name}
      scroll={false}
      actions={<IconButton icon="ellipsis-horizontal" label="List options" onPress={menu} />}
      footer={
        <Across>
          <TextField
            grow
            hideLabel
            label="New item"
            placeholder="New item"
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => text && attempt(addTyped)}
            submitBehavior="submit"
            blurOnSubmit={false}
          />
          <IconButton
            icon="alarm-outline"
            label="Add with a due time"
            disabled={!text}
            onPress={async () => openTool('reminders', { view: 'timed', item: await addTyped() })}
          />
          <IconButton
            look="filled"
            icon="add"
            label="Add item"
            disabled={!text}
            onPress={addTyped}
          />
        </Across>
      }
    >
      <AlertStatus waiting={items.some(isWaiting)} />
      <List
        status={stored.status}
        records={items}
        followsAdditions
        empty={
          <EmptyState icon="checkbox-outline" title="Nothing on this list">
            <Button icon="add" label="Create item" onPress={create} />
          </EmptyState>
        }
        row={(item) => <ItemRow item={item} now={now} />}
      />
    </ToolScreen>
  );
}

export default function ItemsScreen({ item = '' }: ToolScreenProps): ReactElement {
  const list = useRecord(reminderLists, item);
  if (list) return <Items list={list} />;
  return (
    <ToolScreen>
      {list === null && <EmptyState icon="list-outline" title="This list was deleted" />}
    </ToolScreen>
  );
}
