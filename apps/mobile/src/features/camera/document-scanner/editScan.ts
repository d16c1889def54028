import { checkpoint, oneAtATime, type Job } from '@/core/async';
import { fileStamp } from '@/core/dates';
import { files } from '@/device/files';
import type { LocalFile } from '@/device/files/types';
import { newId } from '@/device/ids';
import { images } from '@/device/images';
import type { Jpeg } from '@/device/images/types';
import { report } from '@/device/report';
import { deletePartWithUndo } from '@/runtime/deleteWithUndo';
import { runJob } from './page';
import { WHOLE_PHOTO, type Corners } from './pixels/corners';
import {
  lookOf,
  pagePath,
  pagePaths,
  scans,
  type Look,
  type Scan,
  type ScanPage,
} from './scans.records';
import { PHOTO, THUMBNAIL } from './sizes';

const inTurn = oneAtATime();

/** Edits take turns, each on the last one's result. A scan is first stored by its first edit. */
function edit(id: string, change: (scan: Scan) => Partial<Scan>): Promise<void> {
  return inTurn(async () => {
    const updatedAt = Date.now();
    const name = `Scan ${fileStamp(updatedAt)}`;
    const scan = (await scans.get(id)) ?? { id, name, pages: [], updatedAt };
    await scans.put({ ...scan, ...change(scan), updatedAt });
  });
}

function editPages(id: string, change: (pages: ScanPage[]) => ScanPage[]): Promise<void> {
  return edit(id, ({ pages }) => ({ pages: change(pages) }));
}

async function photoOf(scanId: string, page: ScanPage): Promise<Jpeg> {
  const { width, height } = page;
  return { bytes: await files.read(pagePath(scanId, page, 'photo')), width, height };
}

export async function findCorners(scanId: string, page: ScanPage): Promise<Corners | null> {
  return runJob('findCorners', await photoOf(scanId, page));
}

/** The page with a new crop, whose files are stored. Corners that are not given are looked for. */
async function cropped(
  scanId: string,
  page: ScanPage,
  look: Look,
  corners?: Corners,
): Promise<ScanPage> {
  const made = await runJob('crop', { photo: await photoOf(scanId, page), corners, look });
  const { bytes, width, height } = made.page;
  const next = { ...page, crop: { id: newId(), corners: made.corners, look, width, height } };
  await files.write(pagePath(scanId, next, 'page'), bytes);
  await files.write(pagePath(scanId, next, 'thumbnail'), made.thumbnail);
  return next;
}

/** It takes the look of the page before it. A photo that cannot be cropped is kept as it is. */
export async function addPage(scanId: string, photo: LocalFile): Promise<void> {
  const { bytes, width, height } = await images.uprightJpeg(photo, PHOTO);
  const whole: ScanPage = { id: newId(), width, height, turns: 0 };
  await files.write(pagePath(scanId, whole, 'photo'), bytes);
  const look = lookOf((await scans.get(scanId))?.pages.at(-1));
  const page = await cropped(scanId, whole, look).catch(async (error: unknown) => {
    report(error);
    const thumbnail = await images.uprightJpeg(photo, THUMBNAIL);
    await files.write(pagePath(scanId, whole, 'thumbnail'), thumbnail.bytes);
    return whole;
  });
  await editPages(scanId, (pages) => [...pages, page]);
}

/** Makes a page again from its photo. Its old files go only once the record names the new ones. */
export function changeCrop(
  scanId: string,
  pageId: string,
  change: { corners?: Corners; look?: Look },
): Promise<void> {
  return inTurn(async () => {
    const before = (await scans.get(scanId))?.pages.find(({ id }) => id === pageId);
    if (!before) return;
    const { corners = before.crop?.corners ?? WHOLE_PHOTO, look = lookOf(before) } = change;
    const after = await cropped(scanId, before, look, corners);
    const scan = await scans.get(scanId);
    if (!scan) return;
    const pages = scan.pages.map((page) => (page.id === pageId ? after : page));
    await scans.put({ ...scan, pages, updatedAt: Date.now() });
    const kept = pagePaths(scanId, after);
    for (const path of pagePaths(scanId, before))
      if (!kept.includes(path)) await files.remove(path);
  });
}

export async function changeLook({ id, pages }: Scan, look: Look, job: Job): Promise<void> {
  const others = pages.filter((page) => lookOf(page) !== look);
  for (const [done, page] of others.entries()) {
    await checkpoint(job, done / others.length);
    await changeCrop(id, page.id, { look });
  }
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

export function deletePage(scanId: string, pageId: string): Promise<void> {
  return inTurn(async () => {
    const scan = await scans.get(scanId);
    const page = scan?.pages.find(({ id }) => id === pageId);
    if (!scan || !page) return;
    await deletePartWithUndo(scans, scanId, {
      list: 'pages',
      id: pageId,
      noun: 'Page',
      name: `Page ${scan.pages.indexOf(page) + 1} of ${scan.name}`,
      paths: pagePaths(scanId, page),
    });
  });
}

/** The scan, once the edits that are under way have ended. */
export const afterEdits = (id: string): Promise<Scan | undefined> => inTurn(() => scans.get(id));

export function renameScan(id: string, name: string): Promise<void> {
  return edit(id, () => ({ name }));
}
