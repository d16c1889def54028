import type { FileErrorCode } from '../errors';
import type { Cipher, Clock } from '../ports';
import type { PairedPeer } from '../session/pairedPeer';
import type { JournalKeeper } from './journalKeeper';
import type { TransferList } from './transferList';
import type { Transfer } from './types';

export const MAX_WAITING_FILES = 100_000;
// JSON may take six bytes for a character, and a message must fit one frame.
export const PAGE_CHARACTERS = 100_000;
const IDS_PER_MESSAGE = 20_000;

export interface TransferContext {
  peer: PairedPeer;
  cipher: Cipher;
  clock: Clock;
  list: TransferList;
  journal: JournalKeeper;
  whenRecorded?: () => Promise<void>;
}

/** What a user can do to files, at the end that sends them or the end that receives them. */
export interface TransferActions {
  cancel(ids: readonly string[]): void;
  retry(ids: readonly string[]): void;
  forget(id: string, keepsPart: boolean): void;
}

/** A user said no to it. */
export const isChoice = (cause: FileErrorCode | null): boolean =>
  cause === 'cancelled' || cause === 'declined';

export const isWorthRetrying = ({ canRetry, purpose, error }: Transfer): boolean =>
  canRetry && purpose === null && !isChoice(error);

export function addTo<K, T>(groups: Map<K, T[]>, key: K, item: T): void {
  if (!groups.get(key)?.push(item)) groups.set(key, [item]);
}

export function groupBy<T, K>(items: Iterable<T>, keyOf: (item: T) => K): Map<K, [T, ...T[]]> {
  const groups = new Map<K, [T, ...T[]]>();
  for (const item of items) addTo(groups, keyOf(item), item);
  return groups;
}

/** The values under the keys that the map has. */
export const lookUp = <K, V>(map: ReadonlyMap<K, V>, keys: readonly K[]): V[] =>
  keys.flatMap((key) => map.get(key) ?? []);

/** Each page ends with the item that takes its weight to the limit. */
export function inPagesOf<T>(
  items: readonly T[],
  limit: number,
  weigh: (item: T) => number,
): T[][] {
  const pages: T[][] = [];
  let weight = limit;
  for (const item of items) {
    if (weight >= limit) {
      pages.push([]);
      weight = 0;
    }
    pages.at(-1)?.push(item);
    weight += weigh(item);
  }
  return pages;
}

export function idPages(files: readonly { transferId: number }[]): number[][] {
  const ids = files.map(({ transferId }) => transferId);
  return inPagesOf(ids, IDS_PER_MESSAGE, () => 1);
}

/** The offer is named so that the failure of an old attempt cannot end a newer one. */
export function tellFailure(
  peer: PairedPeer,
  by: 'sender' | 'receiver',
  files: readonly { transferId: number; offerId: number }[],
  cause: FileErrorCode,
): void {
  for (const [offerId, group] of groupBy(files, (file) => file.offerId)) {
    for (const transferIds of idPages(group)) {
      peer.post('file-failed', { by, offerId, transferIds, cause });
    }
  }
}
