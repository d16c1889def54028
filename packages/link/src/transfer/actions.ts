import type { FileErrorCode } from '../errors';
import type { Cipher, Clock } from '../ports';
import type { PairedPeer } from '../session/pairedPeer';
import type { TransferList } from './transferList';

export const MAX_WAITING_FILES = 100_000;
const IDS_PER_MESSAGE = 20_000;

export interface TransferContext {
  peer: PairedPeer;
  cipher: Cipher;
  clock: Clock;
  list: TransferList;
}

/** What a user can do to files, at the end that sends them or the end that receives them. */
export interface TransferActions {
  cancel(ids: readonly string[]): void;
  canRetry(id: string): boolean;
  retry(ids: readonly string[]): void;
  forget(id: string): void;
}

export function groupBy<T, K>(items: Iterable<T>, keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

/** The values under the keys that the map has. */
export const lookUp = <K, V>(map: ReadonlyMap<K, V>, keys: readonly K[]): V[] =>
  keys.flatMap((key) => map.get(key) ?? []);

export function* inPages(files: readonly { transferId: number }[]): Generator<number[]> {
  for (let from = 0; from < files.length; from += IDS_PER_MESSAGE) {
    yield files.slice(from, from + IDS_PER_MESSAGE).map(({ transferId }) => transferId);
  }
}

/** The offer is named so that the failure of an old attempt cannot end a newer one. */
export function tellFailure(
  peer: PairedPeer,
  by: 'sender' | 'receiver',
  files: readonly { transferId: number; offerId: number }[],
  cause: FileErrorCode,
): void {
  for (const [offerId, group] of groupBy(files, (file) => file.offerId)) {
    for (const transferIds of inPages(group)) {
      peer.post('file-failed', { by, offerId, transferIds, cause });
    }
  }
}
