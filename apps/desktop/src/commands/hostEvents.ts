import { createHash } from 'node:crypto';
import { createReadStream, openSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { sentenceFor, type Link, type Session, type Transfer } from '@toolkit/link';

/** What `host` reports: a line of JSON each with `--json`, and otherwise a sentence. */
export type HostEvent =
  | { event: 'advertising'; code: string; address: string; port: number }
  | { event: 'browser-invited'; url: string; code: string }
  | { event: 'pairing-paused' | 'browser-paused' | 'browser-ended' }
  | { event: 'joined' | 'lost' | 'left' | 'remembered' | 'visitor'; peerName: string }
  | { event: 'text'; peerName: string; text: string }
  | { event: 'received'; peerName: string; path: string; bytes: number; checksum: string }
  | { event: 'sent'; peerName: string; fileName: string; bytes: number }
  | { event: 'failed'; peerName: string; fileName: string; cause: string; message: string };

const FORGET_AFTER_MS = 1000;
const MIB = 2 ** 20;

function* invitationChanges(before: Session, now: Session): Generator<HostEvent> {
  const shown = ({ invitation, pairingPaused }: Session): string =>
    JSON.stringify(pairingPaused ? null : invitation);
  if (shown(now) !== shown(before)) {
    if (now.pairingPaused) yield { event: 'pairing-paused' };
    else if (now.invitation) {
      const { code, addresses, port } = now.invitation;
      yield { event: 'advertising', code, address: addresses[0] ?? '', port };
    }
  }
}

/** It keeps `joined` up to date. A guest of the last run has not joined until it is back. */
function* guestChanges(before: Session, now: Session, joined: Set<string>): Generator<HostEvent> {
  for (const { id, name: peerName, state } of now.peers) {
    if (state === 'closed' && joined.delete(id)) yield { event: 'lost', peerName };
    if (state !== 'connected' || joined.has(id)) continue;
    joined.add(id);
    yield { event: 'joined', peerName };
  }
  for (const { id, name: peerName } of before.peers) {
    if (now.peers.some((peer) => peer.id === id)) continue;
    joined.delete(id);
    yield { event: 'left', peerName };
  }
}

/** It opens the file at once, so moving the file meanwhile does no harm. */
async function sha256Of(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream('', { fd: openSync(path, 'r'), highWaterMark: MIB }), hash);
  return hash.digest('hex');
}

function outcomeOf(transfer: Transfer): HostEvent {
  const { peerName, fileName, bytes, error, location, checksum } = transfer;
  if (error)
    return { event: 'failed', peerName, fileName, cause: error, message: sentenceFor(error) };
  if (transfer.direction === 'outgoing') return { event: 'sent', peerName, fileName, bytes };
  return { event: 'received', peerName, path: location ?? '', bytes, checksum: checksum ?? '' };
}

/** A host may run for weeks. It accepts everything, so a retried file needs no earlier row. */
function forgetSettled({ transfers }: Link): void {
  const settled: string[] = [];
  transfers.onSettled(({ id, direction, canRetry }) => {
    // A visitor may yet ask again for a file that it cancelled or had no room for.
    if (direction === 'outgoing' && canRetry) return;
    if (settled.push(id) > 1) return;
    setTimeout(() => transfers.forget(settled.splice(0), { keepParts: true }), FORGET_AFTER_MS);
  });
}

/** Returns a way to wait for the events whose checksums are still being worked out. */
export function watchHost(
  link: Link,
  report: (event: HostEvent) => void,
  { withChecksums }: { withChecksums: boolean },
): () => Promise<unknown> {
  const joined = new Set<string>();
  let before = link.session.get();
  let hashing: Promise<unknown> = Promise.resolve();
  link.session.subscribe(() => {
    const now = link.session.get();
    const events = [...invitationChanges(before, now), ...guestChanges(before, now, joined)];
    before = now;
    // A guest's files are reported before its leaving.
    void hashing.then(() => events.forEach(report));
  });
  link.texts.onReceived(({ peerName, text }) => report({ event: 'text', peerName, text }));
  link.transfers.onSettled((transfer) => {
    const { location, bytes, isFolder, error } = transfer;
    if (isFolder && !error) return;
    // Past one chunk, the link's own checksum is not the one that `sha256sum` gives.
    if (!withChecksums || !location || bytes <= MIB) return report(outcomeOf(transfer));
    const hashed = sha256Of(location).catch(() => null);
    hashing = hashing.then(async () => report(outcomeOf({ ...transfer, checksum: await hashed })));
  });
  forgetSettled(link);
  return () => hashing;
}
