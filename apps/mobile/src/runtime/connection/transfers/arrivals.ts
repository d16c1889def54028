import type { Link } from '@toolkit/link';
import { counted } from '@/core/numbers/format';
import { store } from '@/core/store';
import { notify } from '@/ui/notices';
import { openTool } from '../../navigation';
import { receivingFolder } from '../transfers.records';
import { shownTransferScreensAtom, TRANSFER_TOOL } from './state';

const PLACES: Record<string, string | undefined> = {
  gallery: 'your photos',
  documents: 'Files',
  store: 'File transfer’s history',
};

const placeOf = (location: string): string =>
  PLACES[location.split(':', 1).join()] ?? receivingFolder.get()?.name ?? 'your folder';

/** File transfer's own screen shows it all, so there it says nothing. */
export function notifyElsewhere(message: string): void {
  if (store.get(shownTransferScreensAtom) > 0) return;
  notify(message, { label: 'View', run: () => openTool(TRANSFER_TOOL) });
}

/** Once a batch is over, says where its files went, or how many failed. */
export function announceArrivals({ transfers }: Link): void {
  const places = new Set<string>();
  let counts = { incoming: 0, outgoing: 0, failed: 0 };
  transfers.onSettled(({ purpose, error, direction, location }) => {
    const wasOwnChoice = direction === 'incoming' && error === 'declined';
    if (purpose !== null || wasOwnChoice) return;
    counts[error ? 'failed' : direction]++;
    if (location) places.add(placeOf(location));
  });
  transfers.summary.subscribe(() => {
    const { incoming, outgoing, failed } = counts;
    if (transfers.summary.get().active > 0 || incoming + outgoing + failed === 0) return;
    const outcomes = [
      incoming > 0 && `${counted(incoming, 'file')} saved in ${[...places].join(' and ')}`,
      outgoing > 0 && `${counted(outgoing, 'file')} sent`,
      failed > 0 && `${counted(failed, 'file')} did not arrive`,
    ];
    notifyElsewhere(outcomes.filter(Boolean).join(' · '));
    counts = { incoming: 0, outgoing: 0, failed: 0 };
    places.clear();
  });
}
