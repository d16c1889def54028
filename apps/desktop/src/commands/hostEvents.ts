import {
  sentenceFor,
  type Link,
  type PeerStatus,
  type Session,
  type Transfer,
} from '@toolkit/link';

/** What `host` reports: a line of JSON each with `--json`, and otherwise a sentence. */
export type HostEvent =
  | { event: 'advertising'; code: string; address: string; port: number }
  | { event: 'pairing-paused' }
  | { event: 'joined' | 'lost' | 'left'; peerName: string }
  | { event: 'received'; peerName: string; path: string; bytes: number; checksum: string }
  | { event: 'failed'; peerName: string; fileName: string; cause: string; message: string };

const FORGET_AFTER_MS = 5000;

const isIn = (peer?: PeerStatus): boolean => peer !== undefined && peer.state !== 'closed';

function* changesBetween(before: Session, now: Session): Generator<HostEvent> {
  const shown = ({ invitation, pairingPaused }: Session): string =>
    JSON.stringify(pairingPaused ? null : invitation);
  if (shown(now) !== shown(before)) {
    if (now.pairingPaused) yield { event: 'pairing-paused' };
    else if (now.invitation) {
      const { code, addresses, port } = now.invitation;
      yield { event: 'advertising', code, address: addresses[0] ?? '', port };
    }
  }
  for (const peer of now.peers) {
    const wasIn = isIn(before.peers.find(({ id }) => id === peer.id));
    if (wasIn !== isIn(peer)) yield { event: wasIn ? 'lost' : 'joined', peerName: peer.name };
  }
  for (const { id, name } of before.peers) {
    if (!now.peers.some((peer) => peer.id === id)) yield { event: 'left', peerName: name };
  }
}

function outcomeOf({ peerName, fileName, bytes, error, location, checksum }: Transfer): HostEvent {
  return error
    ? { event: 'failed', peerName, fileName, cause: error, message: sentenceFor(error) }
    : { event: 'received', peerName, path: location ?? '', bytes, checksum: checksum ?? '' };
}

export function watchHost(link: Link, report: (event: HostEvent) => void): void {
  let before = link.session.get();
  link.session.subscribe(() => {
    const now = link.session.get();
    for (const event of changesBetween(before, now)) report(event);
    before = now;
  });
  const received: string[] = [];
  link.transfers.onSettled((transfer) => {
    report(outcomeOf(transfer));
    // A host may run for weeks. Failed files stay, since their sender may retry them.
    if (transfer.state === 'done' && received.push(transfer.id) === 1) {
      setTimeout(() => link.transfers.forget(received.splice(0)), FORGET_AFTER_MS);
    }
  });
}
