import type { ReactElement } from 'react';
import { formatMoment } from '@/core/dates';
import { counted, formatBytes } from '@/core/numbers/format';
import { privatePathOf } from '@/device/received/privateTarget';
import { transferHistory, type PastTransfer } from '@/runtime/connection/transfers.records';
import { deleteWithUndo, recordsOf } from '@/runtime/deleteWithUndo';
import { useRecords } from '@/records/useRecords';
import { ToolScreen } from '@/widgets/ToolScreen';
import { goBack } from '@/ui/controls/BackButton';
import { Button } from '@/ui/controls/Button';
import { askToConfirm } from '@/ui/dialogs';
import { IconButton } from '@/ui/controls/IconButton';
import { List } from '@/ui/layout/List';
import { Row } from '@/ui/layout/Row';
import { EmptyState } from '@/ui/display/states';
import { fileIcon } from './fileIcon';
import { showFileMenu } from './fileMenu';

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
}

function showEntry(entry: PastTransfer): Promise<void> {
  const onlyHere = entry.location !== null && privatePathOf(entry.location) !== null;
  return showFileMenu(entry, {
    label: onlyHere ? 'Delete' : 'Remove from history',
    icon: 'trash-outline',
    danger: true,
    run: () => deleteWithUndo(transferHistory, entry, onlyHere ? 'File' : 'Entry'),
  });
}

export default function HistoryScreen(): ReactElement {
  const history = useRecords(transferHistory);
  return (
    <ToolScreen
      title="History"
      scroll={false}
      actions={
        history.records.length > 0 && (
          <IconButton
            icon="trash-outline"
            label="Clear history"
            onPress={() => clear(history.records)}
          />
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
        row={(entry) => (
          <Row
            icon={fileIcon(entry.fileName)}
            title={entry.fileName}
            subtitle={`${formatBytes(entry.bytes)} ${entry.direction === 'incoming' ? 'from' : 'to'} ${entry.peerName} · ${formatMoment(entry.at)}`}
            onPress={() => showEntry(entry)}
          />
        )}
      />
    </ToolScreen>
  );
}
