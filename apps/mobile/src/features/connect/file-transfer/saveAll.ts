import { numberedFileName, safeFileName } from '@toolkit/link/fileNames';
import { oneAtATime } from '@/core/async';
import { counted } from '@/core/numbers/format';
import { receivedFiles } from '@/device/received';
import { privatePathOf } from '@/device/received/privateTarget';
import type { Location, SaveTarget } from '@/device/received/types';
import { chooseReceivingFolder, receivingTarget } from '@/runtime/connection/transfers/receiving';
import {
  receivingFolder,
  transferHistory,
  type PastTransfer,
} from '@/runtime/connection/transfers.records';
import { notify } from '@/ui/notices';

/** Received, and held by this app alone: in a browser, or on Android before a folder is chosen. */
export const isUnsaved = ({ direction, location, isFolder }: PastTransfer): boolean =>
  direction === 'incoming' && (location === null ? !!isFolder : privatePathOf(location) !== null);

/** iOS has its folder in the Files app, and nothing to choose. */
async function obtainFolder(): Promise<boolean> {
  const folder = receivingFolder.get();
  if (!receivedFiles.chooseFolder || (folder && receivedFiles.canUseFolder(folder.uri)))
    return true;
  return chooseReceivingFolder();
}

async function placeUnderFreeName(
  target: SaveTarget,
  path: string,
  names: string[],
): Promise<Location> {
  const [folders, wanted] = [names.slice(0, -1), names.at(-1) ?? ''];
  for (let number = 0; ; number++) {
    const name = numberedFileName(wanted, number);
    const location = await target.place(path, { folders, name, modifiedAt: null });
    if (location) return location;
  }
}

async function moveToFolder(entries: readonly PastTransfer[]): Promise<void> {
  if (!(await obtainFolder())) return;
  const target = receivingTarget();
  // An entry that was restored shares its file with the one for the same file sent again.
  const moved = new Map<string, Location>();
  for (const entry of entries) {
    const names = entry.fileName.split('/').map((name) => safeFileName(name));
    const path = !entry.isFolder && privatePathOf(entry.location ?? '');
    if (path && !moved.has(path)) moved.set(path, await placeUnderFreeName(target, path, names));
    const location = path ? moved.get(path) : await target.makeFolder?.(names);
    if (location) await transferHistory.put({ ...entry, location });
  }
  await target.flush?.();
  notify(`${counted(entries.length, 'file')} saved`);
}

const inTurn = oneAtATime();

/** Each entry is read afresh, since an earlier run may have moved its file. */
export const saveAll = (entries: readonly PastTransfer[]): Promise<void> =>
  inTurn(async () => {
    const unsaved = entries.flatMap(({ id }) => transferHistory.peek(id) ?? []).filter(isUnsaved);
    if (unsaved.length > 0) await (receivedFiles.downloadAll ?? moveToFolder)(unsaved);
  });
