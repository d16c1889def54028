import type { FinishedFile, Link, Transfer } from '@toolkit/link';
import { store } from '@/core/store';
import { receivedFiles } from '@/device/received';
import { report } from '@/device/report';
import { notifyError } from '@/ui/notices';
import { linkAtom } from '../state';
import { transferHistory, type PastTransfer } from '../transfers.records';
import { gatheredSaves } from './gatheredSaves';
import { listedTransfersAtom } from './state';

// Up to one chunk, the link's own checksum is the file's SHA-256.
const CHUNK_BYTES = 2 ** 20;

/** Of the entries saved since launch. */
const savedIds = new Set<string>();

/** Ids of entries by location, and of the gallery's by name. Some may have been deleted since. */
const idAt = new Map<string, string>();
const galleryIdsByName = new Map<string, string[]>();
let indexing: Promise<void> | undefined;

function index({ id, location, fileName }: PastTransfer): void {
  if (location) idAt.set(location, id);
  if (location?.startsWith('gallery:'))
    galleryIdsByName.set(fileName, [...(galleryIdsByName.get(fileName) ?? []), id]);
}

const indexed = (): Promise<void> =>
  (indexing ??= transferHistory.all().then((entries) => entries.forEach(index), report));

export async function findInGallery(
  names: readonly string[],
  size: number,
): Promise<FinishedFile[]> {
  await indexed();
  const found: FinishedFile[] = [];
  for (const id of galleryIdsByName.get(names.join('/')) ?? []) {
    const entry = transferHistory.peek(id);
    if (!entry?.location || entry.bytes !== size) continue;
    const file = await receivedFiles.sourceIfAllowed(entry.location, entry.fileName);
    if (file?.size === size) found.push({ ...file, location: entry.location });
  }
  return found;
}

/** A file that arrives again has one entry, or deleting either would take the other's file. */
async function save(entries: PastTransfer[]): Promise<void> {
  await indexed();
  const replaced: string[] = [];
  await transferHistory.putAll(entries);
  for (const entry of entries) {
    const earlier = idAt.get(entry.location ?? '');
    if (earlier && earlier !== entry.id) replaced.push(earlier);
    index(entry);
    savedIds.add(entry.id);
  }
  if (replaced.length > 0) await transferHistory.removeAll(replaced);
}

export const { add: addToHistory, whenSaved: whenHistorySaved } = gatheredSaves(save, notifyError);

export function entryFor(transfer: Transfer): PastTransfer {
  const { id, direction, peerName, fileName, bytes, checksum, location, isFolder } = transfer;
  return {
    ...{ id, direction, peerName, fileName, bytes, at: Date.now() },
    checksum: checksum ?? '',
    sha256: bytes <= CHUNK_BYTES && checksum ? checksum : undefined,
    location: location || null,
    isFolder: isFolder || undefined,
  };
}

export function keepHistory({ transfers }: Link): void {
  transfers.onSettled((transfer) => {
    if (transfer.state === 'done' && transfer.purpose === null) addToHistory(entryFor(transfer));
  });
}

/** Takes the rows of deleted entries out of File transfer's list. */
export function unlistDeleted(): void {
  const deleted = new Set([...savedIds].filter((id) => !transferHistory.peek(id)));
  for (const id of deleted) savedIds.delete(id);
  store.set(listedTransfersAtom, (listed) => listed.filter(({ id }) => !deleted.has(id)));
  store.get(linkAtom)?.transfers.forget([...deleted]);
}

export function keepTransferList({ transfers }: Link): void {
  transfers.ids.subscribe(() => {
    const unlisted = new Set(transfers.ids.get());
    const kept = store
      .get(listedTransfersAtom)
      .filter((row) => 'text' in row || unlisted.delete(row.id));
    const added = [...unlisted].filter((id) => transfers.get(id)?.purpose === null);
    store.set(listedTransfersAtom, [...added.map((id) => ({ id })), ...kept]);
  });
}
