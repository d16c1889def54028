import { ObservableValue } from '@toolkit/link/observable';
import { UserError } from '@/core/errors';
import { files } from '@/device/files';
import type { PdfFile } from '@/device/pdfReader/types';
import type { Setup } from './content';

export type Pdf = NonNullable<Setup['pdf']>;

/** Of a PDF or picture to mark up. A PDF is held in memory whole as it is exported. */
export const LARGEST_FILE_BYTES = 50e6;

/** By file name. They are never stored or sent, and the PDF stays locked on disk. */
export const pdfPasswords = new ObservableValue<Record<string, string>>({});

export function needsPassword(pdf: Pdf | null, passwords = pdfPasswords.get()): boolean {
  return pdf !== null && pdf.locked && passwords[pdf.file] === undefined;
}

export async function pdfFileOf(folder: string, { file }: Pick<Pdf, 'file'>): Promise<PdfFile> {
  const path = `${folder}/${file}`;
  const size = await files.size(path);
  if (size === null) throw new UserError('The PDF has not arrived. Draw together again to get it.');
  return { path, size, password: pdfPasswords.get()[file] };
}
