import * as v from 'valibot';
import { store } from '@/core/store';
import { report } from '@/device/report';
import { definePreference } from '@/records/preferences';
import { loadLink } from '@/runtime/connection/loadLink';
import { unsentTexts } from '@/runtime/connection/transfers/journal.records';
import { addToOutbox, outboxAtom } from '@/runtime/connection/transfers/state';

const outboxTexts = definePreference('outboxTexts', v.array(v.string()), []);
let isRestored = false;

/**
 * For when File transfer opens, and not the launch: the outbox goes to the next device that
 * connects, so the user must have seen what is in it.
 */
export function restoreTexts(): void {
  if (isRestored) return;
  isRestored = true;
  addToOutbox({ files: [], texts: outboxTexts.get() });
  store.sub(outboxAtom, () => void outboxTexts.set(store.get(outboxAtom).texts).catch(report));
  // The link lists those that failed, and with no session it is not loaded yet.
  unsentTexts
    .isAnyStored()
    .then((isAny) => (isAny ? loadLink() : null))
    .catch(report);
}
