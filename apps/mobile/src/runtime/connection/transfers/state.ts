import { atom } from 'jotai';
import { store } from '@/core/store';
import type { Handed } from '@/device/sources/types';
import type { PastTransfer } from '../transfers.records';

export const TRANSFER_TOOL = 'file-transfer';

export interface ListedText extends Pick<PastTransfer, 'id' | 'direction' | 'peerName'> {
  peerId: string;
  text: string;
  state: 'sending' | 'done' | 'failed';
}

/** What users sent each other since launch: the newest batch first, each in its own order. */
export const listedTransfersAtom = atom<readonly ({ id: string } | ListedText)[]>([]);

/** A count, since a second screen may show before the first has heard that it is covered. */
export const shownTransferScreensAtom = atom(0);

export const EMPTY_OUTBOX: Handed = { files: [], texts: [] };

/** What has been chosen, and waits for a device to go to. */
export const outboxAtom = atom(EMPTY_OUTBOX);

export function addToOutbox({ files, texts }: Handed): void {
  if (files.length + texts.length === 0) return;
  store.set(outboxAtom, (before) => ({
    files: [...before.files, ...files],
    texts: [...before.texts, ...texts],
  }));
}
