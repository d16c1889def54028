import { Paths } from 'expo-file-system';
import { sleep } from '@/core/async';
import { nativeFile, writeRange } from './native';

// An export must be a file, and a full disk has no room for one. So the app holds some room back.
const PATH = 'reserve/room';
const RESERVE_BYTES = 24 * 2 ** 20;
const STEP_BYTES = 2 * 2 ** 20;

export function reservedBytes(): number {
  const file = nativeFile(PATH);
  return file.exists ? file.size : 0;
}

/** Gives up the reserve if a temporary file would not fit otherwise, or might not. */
export function makeRoom(path: string, bytes = RESERVE_BYTES): void {
  const isShort = path.startsWith('tmp/') && Paths.availableDiskSpace < bytes + STEP_BYTES;
  if (isShort && reservedBytes() > 0) nativeFile(PATH).delete();
}

export async function fillReserve(): Promise<void> {
  while (reservedBytes() < RESERVE_BYTES && Paths.availableDiskSpace > 2 * RESERVE_BYTES) {
    // In steps, and after the launch, since a write holds up the screen.
    await sleep(1000);
    writeRange(nativeFile(PATH), 'end', new Uint8Array(STEP_BYTES));
  }
}
