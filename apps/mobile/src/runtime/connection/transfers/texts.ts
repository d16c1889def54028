import type { Link, PeerStatus } from '@toolkit/link';
import { store } from '@/core/store';
import { toBytes } from '@/device/files/names';
import { haptic } from '@/device/haptics';
import { newId } from '@/device/ids';
import { notifyElsewhere } from './arrivals';
import { addToHistory } from './history';
import { listedTransfersAtom, type ListedText } from './state';

function list(row: ListedText): void {
  store.set(listedTransfersAtom, (listed) =>
    listed.some(({ id }) => id === row.id)
      ? listed.map((other) => (other.id === row.id ? row : other))
      : [row, ...listed],
  );
}

function keep(message: Omit<ListedText, 'state'>): void {
  const bytes = toBytes(message.text).length;
  list({ ...message, state: 'done' });
  addToHistory({
    ...message,
    fileName: 'Text',
    bytes,
    checksum: '',
    location: null,
    at: Date.now(),
  });
}

export async function sendText({ texts }: Link, peer: PeerStatus, text: string): Promise<void> {
  const message = { id: newId(), direction: 'outgoing', peerName: peer.name, text } as const;
  list({ ...message, state: 'sending' });
  await texts.send(peer.id, text).catch((error: unknown) => {
    list({ ...message, state: 'failed' });
    throw error;
  });
  keep(message);
}

export function receiveTexts({ texts }: Link): void {
  texts.onReceived(({ id, peerName, text }) => {
    keep({ id, direction: 'incoming', peerName, text });
    haptic('succeed');
    notifyElsewhere(`${peerName} sent you a text`);
  });
}
