import type { Journal, JournalPage } from '@toolkit/link';
import { files } from '@/device/files';
import { report } from '@/device/report';
import { sources } from '@/device/sources';
import { KEPT_FOLDER } from '@/device/sources/types';
import { gatheredSaves } from './gatheredSaves';
import { unfinishedTransfers } from './journal.records';

async function neededReferences(): Promise<string[]> {
  const unfinished = (await unfinishedTransfers.all()).flatMap((page) => page.files);
  return unfinished.flatMap(({ reference }) => reference ?? []);
}

async function save(pages: JournalPage[]): Promise<void> {
  const isEmpty = (page: JournalPage): boolean => page.files.length === 0;
  const hasNewPages = pages.some(({ id }) => !unfinishedTransfers.peek(id));
  await unfinishedTransfers.removeAll(pages.filter(isEmpty).map(({ id }) => id));
  await unfinishedTransfers.putAll(pages.filter((page) => !isEmpty(page)));
  if (hasNewPages || pages.some(isEmpty)) await sources.keepAccessTo(await neededReferences());
}

export async function openJournal(): Promise<Journal> {
  const { referenceTo, reopen } = sources;
  const pages = await unfinishedTransfers.all();
  return { pages, write: gatheredSaves(save, report).add, referenceTo, reopen };
}

/** Deletes the copies that earlier launches kept for transfers that are over. */
export async function discardSentCopies(): Promise<void> {
  const copies = (await files.list(KEPT_FOLDER)).map(({ name }) => `${KEPT_FOLDER}/${name}`);
  if (copies.length === 0) return;
  const needed = new Set(await neededReferences());
  for (const path of copies)
    if (!needed.has(path) && !sources.isKeptNow(path)) await files.remove(path);
}
