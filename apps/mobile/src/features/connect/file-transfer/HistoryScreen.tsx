import type { ReactElement } from 'react';
import { formatMoment } from '@/core/dates';
import { counted, formatBytes } from '@/core/numbers/format';
import { privatePathOf } from '@/device/received/privateTarget';
import { unlistDeleted } from '@/runtime/connection/transfers/history';
import { transferHistory, type PastTransfer } from '@/runtime/connection/transfers.records';
import { deleteWithUndo, recordsOf } from '@/runtime/deleteWithUndo';
import { useRecords } from '@/records/useRecords';
import { ToolScreen } from '@/widgets/ToolScreen';
import { goBack } from '@/ui/controls/BackButton';
import { Button } from '@/ui/controls/Button';
import { askToConfirm, type MenuItem } from '@/ui/dialogs';
import { IconButton } from '@/ui/controls/IconButton';
import { List } from '@/ui/layout/List';
import { Row } from '@/ui/layout/Row';
import { EmptyState } from '@/ui/display/states';
import { showFileMenu } from './rows/fileMenu';
import { previewOf, TextRow } from './rows/TextRow';
import { useThumbnail } from './rows/useThumbnail';
import { isUnsaved, saveAll } from './saveAll';

async function clear([first, ...rest]: readonly PastTransfer[]): Promise<void> {
  const agreed = await askToConfirm({
    title: 'Clear the history?',
    message:
      'Received files that only this app holds go to Recently deleted with it. Others stay where they are.',
    confirm: 'Clear',
    danger: true,
  });
  if (!first || !agreed) return;
  await deleteWithUndo(transferHistory, first, 'History', {
    name: counted(rest.length + 1, 'transfer'),
    also: [recordsOf(transferHistory, rest)],
  });
  unlistDeleted();
}

function deletion(entry: PastTransfer): MenuItem {
  const { text, location } = entry;
  const noun = text !== undefined ? 'Text' : privatePathOf(location ?? '') ? 'File' : 'Entry';
  const name = text === undefined ? undefined : previewOf(text);
  return {
    label: noun === 'Entry' ? 'Remove from history' : 'Delete',
    icon: 'trash-outline',
    danger: true,
    run: () => deleteWithUndo(transferHistory, entry, noun, { name }).then(unlistDeleted),
  };
}

function EntryRow({ entry }: { entry: PastTransfer }): ReactElement {
  const { text, isFolder, bytes, direction, peerName, at } = entry;
  const thumbnail = useThumbnail(entry);
  const what = text !== undefined ? 'Text' : isFolder ? 'Empty folder' : formatBytes(bytes);
  const subtitle = `${what} ${direction === 'incoming' ? 'from' : 'to'} ${peerName} · ${formatMoment(at)}`;
  if (text !== undefined) return <TextRow text={text} subtitle={subtitle} more={deletion(entry)} />;
  return (
    <Row
      {...thumbnail}
      title={entry.fileName}
      subtitle={subtitle}
      onPress={() => showFileMenu(entry, null, deletion(entry))}
    />
  );
}

export default function HistoryScreen(): ReactElement {
  const history = useRecords(transferHistory);
  return (
    <ToolScreen
      title="History"
      scroll={false}
      actions={
        history.records.length > 0 && (
          <>
            {history.records.some(isUnsaved) && (
              <IconButton
                icon="download-outline"
                label="Save all"
                onPress={() => saveAll(history.records)}
              />
            )}
            <IconButton
              icon="trash-outline"
              label="Clear history"
              onPress={() => clear(history.records)}
            />
          </>
        )
      }
    >
      <List
        {...history}
        empty={
          <EmptyState
            icon="time-outline"
            title="No transfers yet"
            message="Files that you send or receive are listed here."
          >
            <Button kind="primary" label="Send a file" onPress={goBack} />
          </EmptyState>
        }
        row={(entry) => <EntryRow entry={entry} />}
      />
    </ToolScreen>
  );
}
