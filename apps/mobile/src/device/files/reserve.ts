import { File, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import { sleep } from '@/core/async';
import { nativeFile, privateRoot, uriUnder, writeRange } from './native';

// The share sheet takes a file, and a full disk has no room for one. So the app holds some room back.
const PATH = 'reserve/room';
const RESERVE_BYTES = 24 * 2 ** 20;
const STEP_BYTES = 2 * 2 ** 20;

const reserve = (): File => new File(uriUnder(privateRoot(), PATH));

export function reservedBytes(): number {
  const file = reserve();
  return file.exists ? file.size : 0;
}

/** The first counts what Android keeps for the system, and the second what iOS has yet to purge. */
const freeNow = async (): Promise<number> =>
  Math.min(Paths.availableDiskSpace, await getFreeDiskStorageAsync());

export async function makeRoom(bytes: number): Promise<number> {
  const [free, reserved] = [await getFreeDiskStorageAsync(), reservedBytes()];
  const helps = reserved > 0 && bytes <= free + reserved && (await freeNow()) < bytes + STEP_BYTES;
  if (!helps) return free;
  if (reserve().exists) reserve().delete();
  return free + reserved;
}

export async function fillReserve(): Promise<void> {
  while (reservedBytes() < RESERVE_BYTES && (await freeNow()) > 2 * RESERVE_BYTES) {
    // In steps, and after the launch, since a write holds up the screen.
    await sleep(1000);
    writeRange(nativeFile(PATH), 'end', new Uint8Array(STEP_BYTES));
  }
}
