import * as v from 'valibot';
import { defineRecords } from '@/records/recordSet';

const PageSchema = v.object({
  /** Names its files: see `pagePath`. */
  id: v.string(),
  /** Of the stored JPEG, in pixels. */
  width: v.number(),
  height: v.number(),
  /** Quarter turns clockwise, from 0 to 3. The JPEG itself is never encoded again. */
  turns: v.number(),
});

const ScanSchema = v.object({
  id: v.string(),
  name: v.string(),
  pages: v.array(PageSchema),
  updatedAt: v.number(),
});

export type ScanPage = v.InferOutput<typeof PageSchema>;
export type Scan = v.InferOutput<typeof ScanSchema>;

export const scans = defineRecords<Scan>({
  kind: 'scan',
  version: 1,
  schema: ScanSchema,
  order: (a, b) => b.updatedAt - a.updatedAt,
  files: ({ id }) => [scanFolder(id)],
});

export const scanFolder = (scanId: string): string => `scans/${scanId}`;

export function pagePath(scanId: string, pageId: string, size: 'full' | 'small' = 'full'): string {
  return `${scanFolder(scanId)}/${pageId}${size === 'small' ? '.small' : ''}.jpg`;
}
