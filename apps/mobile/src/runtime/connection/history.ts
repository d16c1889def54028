import type { Link } from '@toolkit/link';
import { store } from '@/core/store';
import { transferHistory, type PastTransfer } from './transfers.records';
import { attempt } from '@/ui/notices';
import { listedTransfersAtom } from './state';

/** Saves at once, and gathers what finishes during a save into the next, so that small files stay cheap. */
export function keepHistory({ transfers }: Link): void {
  const waiting: PastTransfer[] = [];
  let saving = false;

  async function save(): Promise<void> {
    saving = true;
    try {
      while (waiting.length > 0) await transferHistory.put(...waiting.splice(0, 1000));
    } finally {
      saving = false;
    }
  }

  transfers.onSettled(
    ({ id, direction, peerName, fileName, bytes, checksum, location, purpose }) => {
      if (checksum === null || purpose !== null) return;
      waiting.push({
        id,
        direction,
        peerName,
        fileName,
        bytes,
        checksum,
        location,
        at: Date.now(),
      });
      if (!saving) attempt(save);
    },
  );
}

export function keepTransferList({ transfers }: Link): void {
  transfers.ids.subscribe(() => {
    const unlisted = new Set(transfers.ids.get());
    const kept = store.get(listedTransfersAtom).filter(({ id }) => unlisted.delete(id));
    const added = [...unlisted].filter((id) => transfers.get(id)?.purpose === null);
    store.set(listedTransfersAtom, [...added.map((id) => ({ id })), ...kept]);
  });
}
