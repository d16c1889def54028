import type { ReactElement } from 'react';
import type { RecordSet } from '@/records/recordSet';
import { useRecord } from '@/records/useRecords';
import { deleteWithUndo } from '@/runtime/deleteWithUndo';
import { backToTool } from '@/runtime/navigation';
import { IconButton } from '@/ui/controls/IconButton';
import { askForText, showMenu, type MenuItem } from '@/ui/dialogs';
import { EmptyState, Loading } from '@/ui/display/states';
import { ToolScreen } from '@/widgets/ToolScreen';
import { changeRecord } from './changeRecord';

interface Props<T extends { id: string }> {
  set: RecordSet<T>;
  noun: 'Survey' | 'Roll';
}

/** The screen of one survey or roll, once it has loaded. */
export function RecordScreen<T extends { id: string }>({
  set,
  noun,
  id = '',
  children,
}: Props<T> & { id?: string; children: (record: T) => ReactElement }): ReactElement {
  const record = useRecord(set, id);
  if (record) return children(record);
  return (
    <ToolScreen title={noun}>
      {record === null ? (
        <EmptyState
          icon="trash-outline"
          title={`This ${noun.toLowerCase()} is gone`}
          message="It was deleted."
        />
      ) : (
        <Loading />
      )}
    </ToolScreen>
  );
}

/** For the end of that screen's bar: its own items, then Rename and Delete. */
export function RecordMenu<T extends { id: string; name: string }>({
  set,
  noun,
  record,
  items = [],
}: Props<T> & { record: T; items?: (MenuItem | false)[] }): ReactElement {
  async function rename(): Promise<void> {
    const name = await askForText({ title: 'Rename', label: 'Name', initial: record.name });
    if (name) await changeRecord(set, record.id, (stored) => ({ ...stored, name }));
  }
  async function remove(): Promise<void> {
    await deleteWithUndo(set, record, noun);
    backToTool('light-meter', { view: `${noun.toLowerCase()}s` });
  }
  const show = (): Promise<void> =>
    showMenu(record.name, [
      ...items,
      { label: 'Rename', icon: 'pencil-outline', run: rename },
      { label: `Delete ${noun.toLowerCase()}`, icon: 'trash-outline', danger: true, run: remove },
    ]);
  return <IconButton icon="ellipsis-horizontal" label="More" onPress={show} />;
}
