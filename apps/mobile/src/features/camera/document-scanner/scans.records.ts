import * as v from 'valibot';
import { defineRecords } from '@/records/recordSet';
import { PointSchema } from '../kit/text/words';

const CropSchema = v.object({
  /** Names the files made from the photo, which a new crop never overwrites. */
  id: v.string(),
  /** Clockwise from the top left, as shares of the photo's width and height. */
  corners: v.tuple([PointSchema, PointSchema, PointSchema, PointSchema]),
  look: v.picklist(['color', 'blackAndWhite']),
  /** Of the straightened JPEG, in pixels. */
  width: v.number(),
  height: v.number(),
});

const PageSchema = v.object({
  /** Names its files: see `pagePath`. */
  id: v.string(),
  /** Of the photo, in pixels. */
  width: v.number(),
  height: v.number(),
  /** Quarter turns clockwise, from 0 to 3. The JPEG itself is never encoded again. */
  turns: v.number(),
  /** Without one, the page is the photo itself. */
  crop: v.optional(CropSchema),
});

const ScanSchema = v.object({
  id: v.string(),
  name: v.string(),
  pages: v.array(PageSchema),
  updatedAt: v.number(),
});

export type Look = v.InferOutput<typeof CropSchema>['look'];
export type ScanPage = v.InferOutput<typeof PageSchema>;
export type Scan = v.InferOutput<typeof ScanSchema>;

export const scans = defineRecords<Scan>({
  kind: 'scan',
  version: 2,
  migrations: { 1: (uncropped) => uncropped },
  schema: ScanSchema,
  order: (a, b) => b.updatedAt - a.updatedAt,
  files: ({ id }) => [scanFolder(id)],
});

export const scanFolder = (scanId: string): string => `scans/${scanId}`;

const ENDINGS = { page: 'jpg', thumbnail: 'small.jpg', words: 'words.json' };

export function pagePath(
  scanId: string,
  { id, crop }: ScanPage,
  file: 'photo' | keyof typeof ENDINGS,
): string {
  const stem = `${scanFolder(scanId)}/${id}`;
  if (file === 'photo') return `${stem}.jpg`;
  return crop ? `${stem}.${crop.id}.${ENDINGS[file]}` : `${stem}.${ENDINGS[file]}`;
}

export function pagePaths(scanId: string, page: ScanPage): string[] {
  const kinds = ['photo', 'page', 'thumbnail', 'words'] as const;
  return [...new Set(kinds.map((file) => pagePath(scanId, page, file)))];
}

export const lookOf = (page?: ScanPage): Look => page?.crop?.look ?? 'color';
