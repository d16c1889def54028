import { store } from '@/core/store';
import { sources } from '@/device/sources';
import type { Handed } from '@/device/sources/types';
import { loadLink } from '@/runtime/connection/loadLink';
import { linkSecretNames } from '@/runtime/connection/state';
import { discardSentCopies } from '@/runtime/connection/transfers/journal';
import {
  addToOutbox,
  isTransferScreenShownAtom,
  TRANSFER_TOOL,
} from '@/runtime/connection/transfers/state';
import { openTool } from '@/runtime/navigation';
import { attempt } from '@/ui/notices';

/** File transfer's own screen sends what is dropped on it. */
async function takeDroppedElsewhere(dropped: Promise<Handed>): Promise<void> {
  if (store.get(isTransferScreenShownAtom)) return;
  addToOutbox(await dropped);
  openTool(TRANSFER_TOOL);
}

export async function atLaunch(): Promise<void> {
  sources.onDropped((dropped) => attempt(() => takeDroppedElsewhere(dropped)));
  // Only a session to take up, or a remembered device to listen for, needs the link this early.
  const knowsADevice = linkSecretNames.get().some((name) => name !== 'identity');
  await Promise.all([discardSentCopies(), knowsADevice && loadLink()]);
}
