import { store } from '@/core/store';
import type { Handed } from '@/device/sources/types';
import {
  addToOutbox,
  shownTransferScreensAtom,
  TRANSFER_TOOL,
} from '@/runtime/connection/transfers/state';
import { openTool } from '@/runtime/navigation';
import { attempt } from '@/ui/notices';

export { discardSentCopies } from '@/runtime/connection/transfers/journal';
export { recoverReceivedFiles } from '@/runtime/connection/transfers/recovery';

/** File transfer's own screen sends what is dropped on it. */
export function takeDropped(dropped: Promise<Handed>): void {
  if (store.get(shownTransferScreensAtom) > 0) return;
  openTool(TRANSFER_TOOL);
  attempt(() => dropped.then(addToOutbox));
}
