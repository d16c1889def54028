import { files } from '@/device/files';
import { hasLoggedFiles } from '@/device/received/writeAheadLog';
import { report } from '@/device/report';
import { onDropped } from '@/device/sources/dropped';
import { KEPT_FOLDER } from '@/device/sources/types';
import { loadLink } from '@/runtime/connection/loadLink';
import { linkSecretNames } from '@/runtime/connection/state';

const loadWork = (): Promise<typeof import('./launchWork')> => import('./launchWork');

/** Resolves once the last launch's received files are all there. */
export async function whenRecovered(): Promise<void> {
  if (await hasLoggedFiles().catch(report)) await (await loadWork()).recoverReceivedFiles();
}

export async function atLaunch(): Promise<void> {
  onDropped((dropped) => void loadWork().then(({ takeDropped }) => takeDropped(dropped), report));
  // Only a session to take up, or a remembered device to listen for, needs the link this early.
  if (linkSecretNames.get().some((name) => name !== 'identity')) await loadLink();
  if ((await files.list(KEPT_FOLDER)).length > 0) await (await loadWork()).discardSentCopies();
  await whenRecovered();
}
