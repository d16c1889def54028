import { oneAtATime } from '@/core/async';
import { counted } from '@/core/numbers/format';
import { receivedFiles } from '@/device/received';
import { privatePathOf } from '@/device/received/privateTarget';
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

async function moveToFolder(entries: readonly PastTransfer[]): Promise<void> {
  const isUsable = (): boolean => receivedFiles.canUseFolder(receivingFolder.get()?.uri ?? '');
  if (!(receivingFolder.get() && isUsable()) && !(await chooseReceivingFolder())) return;
  const target = receivingTarget();
  for (const entry of entries) {
    const names = entry.fileName.split('/');
    const path = privatePathOf(entry.location ?? '');
    const destination = { folders: names.slice(0, -1), name: names.at(-1) ?? '', modifiedAt: null };
    const location = await (path ? target.place(path, destination) : target.makeFolder?.(names));
    if (location) await transferHistory.put({ ...entry, location });
  }
  notify(`${counted(entries.length, 'file')} saved`);
}

const inTurn = oneAtATime();

/** Each entry is read afresh, since an earlier run may have moved its file. */
export const saveAll = (entries: readonly PastTransfer[]): Promise<void> =>
  inTurn(async () => {
    const unsaved = entries.flatMap(({ id }) => transferHistory.peek(id) ?? []).filter(isUnsaved);
    if (unsaved.length > 0) await (receivedFiles.downloadAll ?? moveToFolder)(unsaved);
  });
