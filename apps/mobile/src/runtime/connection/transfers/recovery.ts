import { privatePathOf } from '@/device/received/privateTarget';
import { hasLoggedFiles, replayLog } from '@/device/received/writeAheadLog';
import { report } from '@/device/report';
import { deletedItems } from '@/records/deleted/deleted.records';
import { transferHistory } from '../transfers.records';

let recovering: Promise<void> | undefined;

async function recover(): Promise<void> {
  if (!(await hasLoggedFiles())) return;
  const wanted = new Set([
    ...(await transferHistory.all()).map(({ location }) => privatePathOf(location ?? '')),
    ...(await deletedItems.all()).flatMap(({ paths }) => paths),
  ]);
  await replayLog((path) => wanted.has(path));
}

/** Once a launch, brings back the received files that a power cut took, unless they were deleted for good. */
export const recoverReceivedFiles = (): Promise<void> => (recovering ??= recover().catch(report));
