import { oneAtATime } from '@/core/async';
import { fileStamp } from '@/core/dates';
import { files } from '@/device/files';
import type { LocalFile } from '@/device/files/types';
import { newId } from '@/device/ids';
import { images } from '@/device/images';
import { deletePartWithUndo } from '@/runtime/deleteWithUndo';
import { pagePath, scans, type Scan, type ScanPage } from './scans.records';

/** About 200 dots an inch on A4. */
const FULL = { side: 2400, quality: 0.85 };
const SMALL = { side: 240, quality: 0.8 };

const inTurn = oneAtATime();

/** Edits take turns, each on the last one's result. A scan is first stored by its first edit. */
function edit(id: string, change: (scan: Scan) => Partial<Scan>): Promise<void> {
  return inTurn(async () => {
    const updatedAt = Date.now();
    const name = `Scan ${fileStamp(updatedAt).slice(0, -3)}`;
    const scan = (await scans.get(id)) ?? { id, name, pages: [], updatedAt };
    await scans.put({ ...scan, ...change(scan), updatedAt });
  });
}

function editPages(id: string, change: (pages: ScanPage[]) => ScanPage[]): Promise<void> {
  return edit(id, ({ pages }) => ({ pages: change(pages) }));
}

export async function addPage(scanId: string, photo: LocalFile): Promise<void> {
  const id = newId();
  const { bytes, width, height } = await images.uprightJpeg(photo, FULL);
  await files.write(pagePath(scanId, id), bytes);
  const small = await images.uprightJpeg(await files.open(pagePath(scanId, id)), SMALL);
  await files.write(pagePath(scanId, id, 'small'), small.bytes);
  await editPages(scanId, (pages) => [...pages, { id, width, height, turns: 0 }]);
}

export function rotatePage(scanId: string, pageId: string): Promise<void> {
  return editPages(scanId, (pages) =>
    pages.map((page) => (page.id === pageId ? { ...page, turns: (page.turns + 1) % 4 } : page)),
  );
}

export function movePage(scanId: string, pageId: string, by: number): Promise<void> {
  return editPages(scanId, (pages) => {
    const from = pages.findIndex(({ id }) => id === pageId);
    if (from < 0) return pages;
    const moved = [...pages];
    moved.splice(Math.max(0, from + by), 0, ...moved.splice(from, 1));
    return moved;
  });
}

export function deletePage({ id, name, pages }: Scan, pageId: string): Promise<void> {
  return inTurn(() =>
    deletePartWithUndo(scans, id, {
      list: 'pages',
      id: pageId,
      noun: 'Page',
      name: `Page ${pages.findIndex((page) => page.id === pageId) + 1} of ${name}`,
      paths: [pagePath(id, pageId), pagePath(id, pageId, 'small')],
    }),
  );
}

export function renameScan(id: string, name: string): Promise<void> {
  return edit(id, () => ({ name }));
}
