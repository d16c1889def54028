import { mimeTypeOf } from '@/device/files/names';
import { drawPdfPage } from '@/device/pdfReader';
import { pixelsFor } from '@/device/raster/limits';
import type { Box } from '../ink/geometry';
import {
  groundsAmong,
  marksOn,
  picturesAmong,
  redactionsAmong,
  type Content,
  type Page,
} from '../sketch/content';
import { folderOf } from '../sketch/drawings.records';
import { pageBox, placeOf } from '../sketch/layout';
import { paperOf } from '../sketch/paper';
import { pdfFileOf } from '../sketch/pdfFile';
import { redactedPage } from './redaction';
import { inkScene, onPaper, pointsOf, type Picture, type Scene } from './scene';

interface SceneOptions {
  /** The page or frame. */
  on?: number;
  /** Leaves out the paper's colour and ruling, and nothing else. */
  transparent?: boolean;
  /** The pixels to a point of a PDF's page. Without it, the scene holds only what lies on that page. */
  pdfScale?: number;
}

/** The PDF's page that a page shows, if it shows one, with its redactions painted in. */
export async function pdfPictures(
  id: string,
  content: Content,
  page: Page,
  scale: number,
): Promise<Picture[]> {
  const { pdf } = content.setup;
  if (!pdf || page.source === undefined) return [];
  const box = pageBox(page);
  const bytes = await drawPdfPage({
    file: await pdfFileOf(folderOf(id), pdf),
    page: page.source,
    area: pointsOf(box),
    pixels: pixelsFor(pointsOf(box), scale),
    blackOut: redactionsAmong(marksOn(content, page.id)).map(pointsOf),
  });
  return [{ bytes, type: 'image/jpeg', box }];
}

/** One page of a drawing, with its pictures read in and nothing left under its redactions. */
export async function sceneOf(
  id: string,
  content: Content,
  frame: Box,
  { on = 0, transparent, pdfScale }: SceneOptions = {},
): Promise<Scene> {
  const { marks, photo, read } = await redactedPage(folderOf(id), content, on);
  const page = placeOf(content.pages, on)?.page;
  const pictures = page && pdfScale ? await pdfPictures(id, content, page, pdfScale) : [];
  for (const { file, box } of [photo ?? [], picturesAmong(marks)].flat()) {
    pictures.push({ bytes: await read(file), type: mimeTypeOf(file), box });
  }
  const paper = paperOf(content.setup, page);
  const scene = { ...inkScene(frame, marks, paper, groundsAmong(photo, marks)), pictures };
  return transparent || page?.source !== undefined ? scene : onPaper(scene, paper);
}
