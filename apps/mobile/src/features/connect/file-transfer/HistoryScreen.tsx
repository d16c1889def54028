import type { ReactElement } from 'react';
import { formatMoment } from '@/core/dates';
import { counted, formatBytes } from '@/core/numbers/format';
import { files } from '@/device/files';
import { privatePathOf } from '@/device/received/privateTarget';
import { transferHistory, type PastTransfer } from '@/runtime/connection/transfers.records';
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

async function forget(
  title: string,
  entries: readonly PastTransfer[],
  staying: readonly PastTransfer[] = [],
): Promise<void> {
  // A file that was sent twice is stored once, and stays until its last entry goes.
  const locations = new Set(entries.map(({ location }) => location));
  for (const { location } of staying) locations.delete(location);
  const onlyHere = [...locations].flatMap(
    (location) => (location && privatePathOf(location)) ?? [],
  );
  const message =
    onlyHere.length > 0
      ? `This deletes ${counted(onlyHere.length, 'received file')} that only this app holds. Save what you want to keep first.`
      : 'The files themselves stay where they are.';
  if (!(await askToConfirm({ title, message, confirm: 'Remove', danger: true }))) return;
  for (const path of onlyHere) await files.remove(path);
  await transferHistory.remove(...entries.map(({ id }) => id));
}

function showEntry(entry: PastTransfer, all: readonly PastTransfer[]): Promise<void> {
  return showFileMenu(entry, {
    label: 'Remove from history',
    icon: 'trash-outline',
    danger: true,
    run: () =>
      forget(
        'Remove from history?',
        [entry],
        all.filter(({ id }) => id !== entry.id),
      ),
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
            onPress={() => forget('Clear the history?', history.records)}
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
            onPress={() => showEntry(entry, history.records)}
          />
        )}
      />
    </ToolScreen>
  );
}
