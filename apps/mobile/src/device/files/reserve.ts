import { Directory, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import { sleep } from '@/core/async';
import { nativeFile, privateRoot, uriUnder, writeRange } from './native';

// The share sheet takes a file, and a full disk has no room for one. So the app holds some room back.
// It is in pieces, since other apps soon take whatever is given up and not used.
const FOLDER = 'reserve';
const PIECE_BYTES = 2 * 2 ** 20;
const RESERVE_BYTES = 12 * PIECE_BYTES;

function pieces(): ReturnType<Directory['list']> {
  const folder = new Directory(uriUnder(privateRoot(), FOLDER));
  return folder.exists ? folder.list() : [];
}

export const reservedBytes = (): number => pieces().reduce((sum, { size }) => sum + (size ?? 0), 0);

/** `free` counts what iOS has yet to purge, and the other figure what Android keeps for itself. */
const freeNow = (free: number): number => Math.min(free, Paths.availableDiskSpace);

export async function makeRoom(bytes: number): Promise<number> {
  const free = await getFreeDiskStorageAsync();
  const lacking = bytes + PIECE_BYTES / 2 - freeNow(free);
  if (lacking <= 0 || bytes > free + reservedBytes()) return free;
  let freed = 0;
  for (const piece of pieces()) {
    if (freed >= lacking) break;
    freed += piece.size ?? 0;
    piece.delete();
  }
  return free + freed;
}

export async function fillReserve(): Promise<void> {
  while (
    reservedBytes() < RESERVE_BYTES &&
    freeNow(await getFreeDiskStorageAsync()) > 2 * RESERVE_BYTES
  ) {
    // In steps, and after the launch, since a write holds up the screen.
    await sleep(1000);
    writeRange(nativeFile(`${FOLDER}/${Date.now()}`), 'end', new Uint8Array(PIECE_BYTES));
  }
}
