import type { Transfer, Transfers } from '@toolkit/link';
import { sentenceFor } from '@toolkit/link/errors';
import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatBytes } from '@/core/numbers/format';
import { useRecord } from '@/records/useRecords';
import { useSession } from '@/runtime/connection/state';
import { entryFor } from '@/runtime/connection/transfers/history';
import { transferHistory } from '@/runtime/connection/transfers.records';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { Icon } from '@/ui/display/Icon';
import { ProgressBar } from '@/ui/display/ProgressBar';
import { Row } from '@/ui/layout/Row';
import { TARGET } from '@/ui/theme';
import { paceOf } from '../pace';
import { pickAgain } from '../sending/picking';
import { showFileMenu } from './fileMenu';
import { useThumbnail } from './useThumbnail';
import { withVerdict } from './withVerdict';

function failureOf({ error, direction, peerName }: Transfer): ReactElement {
  if (error !== 'pick-again') return withVerdict('Failed', 'danger', sentenceFor(error ?? 'other'));
  const detail =
    direction === 'outgoing' ? sentenceFor(error) : `Waiting for ${peerName} to pick it again.`;
  return withVerdict('Paused', 'caution', detail);
}

function progressOf(transfer: Transfer, party: string): string {
  const { state, bytes, sent, direction, peerName, isPeerAway } = transfer;
  const size = formatBytes(bytes);
  const share = `${formatBytes(sent)} of ${size}`;
  if (isPeerAway) return `Reconnecting · ${sent > 0 ? share : size}`;
  if (state === 'sending') return [share, ...paceOf(transfer).slice(1)].join(' · ');
  if (state === 'queued') return `Queued · ${size}${party}`;
  return direction === 'incoming'
    ? `Offered · ${size}`
    : `Waiting for ${peerName} to accept · ${size}`;
}

function statusOf(transfer: Transfer, withOnlyPeer: boolean): ReactNode {
  const { state, bytes, direction, peerName, isFolder } = transfer;
  const [towards, moved] = direction === 'incoming' ? ['from', 'received'] : ['to', 'sent'];
  const party = withOnlyPeer ? '' : ` ${towards} ${peerName}`;
  if (state === 'failed') return failureOf(transfer);
  if (state !== 'done') return progressOf(transfer, party);
  return withVerdict(
    'Verified',
    'good',
    (isFolder ? 'empty folder' : formatBytes(bytes)) + (party || ` ${moved}`),
  );
}

interface Props {
  transfers: Transfers;
  transfer: Transfer;
}

function Action({ transfers, transfer }: Props): ReactElement | null {
  const { id, fileName, state, error, canRetry } = transfer;
  if (state === 'done') {
    return (
      <View style={{ width: TARGET, alignItems: 'center' }}>
        <Icon name="checkmark-circle" tone="good" size={24} />
      </View>
    );
  }
  if (state !== 'failed') {
    return (
      <IconButton
        look="bare"
        icon="close"
        label={`Cancel ${fileName}`}
        onPress={() => transfers.cancel([id])}
      />
    );
  }
  if (error === 'pick-again' && transfer.direction === 'outgoing') {
    return (
      <Button
        small
        label="Pick"
        aria-label={`Pick ${fileName} again`}
        onPress={() => pickAgain(transfer)}
      />
    );
  }
  if (!canRetry) return null;
  return (
    <Button
      small
      label="Retry"
      aria-label={`Retry ${fileName}`}
      onPress={() => transfers.retry([id])}
    />
  );
}

function FileRow({ transfers, transfer }: Props): ReactElement {
  const { id, fileName, state, sent, bytes, source, isFolder } = transfer;
  const { peers } = useSession();
  // The history knows where the file is now, if it has been moved since.
  const entry = useRecord(transferHistory, id);
  const thumbnail = useThumbnail({ ...transfer, ...entry });
  const withOnlyPeer = peers.length === 1 && peers[0]?.id === transfer.peerId;
  const hasMenu = state === 'done' && !isFolder;
  return (
    <Row
      {...thumbnail}
      title={fileName}
      subtitle={statusOf(transfer, withOnlyPeer)}
      trailing={<Action transfers={transfers} transfer={transfer} />}
      onPress={hasMenu ? () => showFileMenu(entry ?? entryFor(transfer), source) : undefined}
    >
      {state === 'sending' && (
        <ProgressBar label={fileName} fraction={bytes > 0 ? sent / bytes : 0} />
      )}
    </Row>
  );
}

export function TransferRow({
  transfers,
  id,
}: {
  transfers: Transfers;
  id: string;
}): ReactElement | null {
  const transfer = useSyncExternalStore(
    (listener) => transfers.watch(id, listener),
    () => transfers.get(id),
  );
  return transfer ? <FileRow transfers={transfers} transfer={transfer} /> : null;
}
