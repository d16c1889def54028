import type { Link, LinkError, PeerStatus } from '@toolkit/link';
import { store } from '@/core/store';
import { toBytes } from '@/device/files/names';
import { haptic } from '@/device/haptics';
import { newId } from '@/device/ids';
import { report } from '@/device/report';
import { notifyError } from '@/ui/notices';
import { notifyElsewhere } from './arrivals';
import { addToHistory } from './history';
import { unsentTexts, type UnsentText } from './journal.records';
import { listedTransfersAtom, type ListedText } from './state';

function list(row: ListedText): void {
  store.set(listedTransfersAtom, (listed) =>
    listed.some(({ id }) => id === row.id)
      ? listed.map((other) => (other.id === row.id ? row : other))
      : [row, ...listed],
  );
}

function keep(row: Omit<ListedText, 'state'>): void {
  const { id, direction, peerName, text } = row;
  list({ ...row, state: 'done' });
  addToHistory({
    ...{ id, direction, peerName, text, at: Date.now() },
    fileName: 'Text',
    bytes: toBytes(text).length,
    checksum: '',
    location: null,
  });
}

/** Takes texts off the list, and gives up those among them that were not sent. */
export function dropTexts(ids: string[]): void {
  store.set(listedTransfersAtom, (listed) => listed.filter(({ id }) => !ids.includes(id)));
  unsentTexts.removeAll(ids).catch(report);
}

function fail(unsent: UnsentText): void {
  list({ ...unsent, direction: 'outgoing', state: 'failed' });
  unsentTexts.put({ ...unsent, hasFailed: true }).catch(report);
}

function deliver({ texts }: Link, unsent: UnsentText): void {
  const { id, peerId, text } = unsent;
  const row = { ...unsent, direction: 'outgoing' } as const;
  list({ ...row, state: 'sending' });
  texts.send(peerId, text, id).then(
    () => {
      keep(row);
      unsentTexts.remove(id).catch(report);
    },
    (error: LinkError) => {
      if (error.code === 'cancelled') return dropTexts([id]);
      fail(unsent);
      notifyError(error);
    },
  );
}

export function sendText(link: Link, peer: PeerStatus, text: string): void {
  const id = newId().replaceAll('-', '').toLowerCase();
  const unsent = { id, peerId: peer.id, peerName: peer.name, text, at: Date.now() };
  unsentTexts.put(unsent).catch(report);
  deliver(link, unsent);
}

/** One whose session has ended since is listed as failed, and goes to nobody unasked. */
export async function resumeTexts(link: Link): Promise<void> {
  for (const unsent of await unsentTexts.all()) {
    if (link.peer(unsent.peerId) && !unsent.hasFailed) deliver(link, unsent);
    else fail(unsent);
  }
}

export function receiveTexts({ texts }: Link): void {
  texts.onReceived((received) => {
    keep({ ...received, direction: 'incoming' });
    haptic('succeed');
    notifyElsewhere(`${received.peerName} sent you a text`);
  });
}
