import type { Transfer, Transfers } from '@toolkit/link';
import { sentenceFor } from '@toolkit/link/errors';
import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatBytes } from '@/core/numbers/format';
import { useSession } from '@/runtime/connection/state';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { Icon } from '@/ui/display/Icon';
import { ProgressBar } from '@/ui/display/ProgressBar';
import { Row } from '@/ui/layout/Row';
import { Text } from '@/ui/display/Text';
import { TARGET } from '@/ui/theme';
import { fileIcon } from './fileIcon';
import { showFileMenu } from './fileMenu';
import { paceOf } from './pace';

function statusOf(transfer: Transfer, withOnlyPeer: boolean): ReactNode {
  const { state, bytes, sent, error, direction, peerName } = transfer;
  const size = formatBytes(bytes);
  const [towards, moved] = direction === 'incoming' ? ['from', 'received'] : ['to', 'sent'];
  const party = withOnlyPeer ? '' : ` ${towards} ${peerName}`;
  switch (state) {
    case 'offered':
      return direction === 'incoming'
        ? `Offered · ${size}`
        : `Waiting for ${peerName} to accept · ${size}`;
    case 'queued':
      return `Queued · ${size}${party}`;
    case 'sending':
      return [`${formatBytes(sent)} of ${size}`, ...paceOf(transfer).slice(1)].join(' · ');
    case 'done':
      return (
        <>
          <Text variant="helper" tone="good">
            Verified
          </Text>{' '}
          · {size}
          {party || ` ${moved}`}
        </>
      );
    case 'failed':
      return (
        <>
          <Text variant="helper" tone="danger">
            Failed
          </Text>
          {error && ` · ${sentenceFor(error)}`}
        </>
      );
  }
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
  const { peers } = useSession();
  if (!transfer) return null;
  const withOnlyPeer = peers.length === 1 && peers[0]?.id === transfer.peerId;
  const { fileName, state, checksum, location, sent, bytes } = transfer;
  const row = {
    icon: fileIcon(fileName),
    title: fileName,
    subtitle: statusOf(transfer, withOnlyPeer),
  };

  if (checksum !== null) {
    const mark = (
      <View style={{ width: TARGET, alignItems: 'center' }}>
        <Icon name="checkmark-circle" tone="good" size={24} />
      </View>
    );
    return (
      <Row
        {...row}
        trailing={mark}
        onPress={() => showFileMenu({ fileName, checksum, location })}
      />
    );
  }
  if (state === 'failed') {
    return (
      <Row
        {...row}
        trailing={
          transfer.canRetry && (
            <Button
              small
              label="Retry"
              aria-label={`Retry ${fileName}`}
              onPress={() => transfers.retry([id])}
            />
          )
        }
      />
    );
  }
  return (
    <Row
      {...row}
      trailing={
        <IconButton
          look="bare"
          icon="close"
          label={`Cancel ${fileName}`}
          onPress={() => transfers.cancel([id])}
        />
      }
    >
      {state === 'sending' && (
        <ProgressBar label={fileName} fraction={bytes > 0 ? sent / bytes : 0} />
      )}
    </Row>
  );
}
