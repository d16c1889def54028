import { Cancelled } from '@/core/async';
import { UserError } from '@/core/errors';
import { formatBytes } from '@/core/numbers/format';
import { files } from '@/device/files';
import type { LocalFile } from '@/device/files/types';
import { newId } from '@/device/ids';
import type { Edit } from '../../kit/sketch/content';
import { addDrawing, openDrawing } from '../../kit/sketch/library';
import { stemOf } from '../../kit/sketch/names';
import { LARGEST_FILE_BYTES } from '../../kit/sketch/pdfFile';
import { writeCopy } from '../export/cleanCopy';
import { unpackDrawing } from '../export/drawingFile';
import { pagesOfPdf } from '../pages/pageEdits';
import { readPdf } from './password';
import { storePhoto } from './photo';

/** Readers accept a PDF's header anywhere in its first kilobyte. */
const HEADER_BYTES = 1024;

async function storePdf(source: LocalFile, folder: string): Promise<Edit> {
  const file = `document-${newId()}.pdf`;
  await files.copyIn(source, `${folder}/${file}`);
  const read = await readPdf(folder, file);
  if (!read) throw new Cancelled();
  const pages = pagesOfPdf(read.sizes);
  return {
    pages,
    setup: { paper: 'white', pdf: { file, pageCount: pages.length, locked: read.locked } },
  };
}

/** By what the file holds, since a share sheet or a download may have renamed it. */
async function store(source: LocalFile, folder: string): Promise<Edit> {
  const header = String.fromCharCode(
    ...(await source.read(0, Math.min(source.size, HEADER_BYTES))),
  );
  if (header.startsWith('PK')) return writeCopy(await unpackDrawing(source), folder);
  if (source.size > LARGEST_FILE_BYTES) {
    throw new UserError(
      `“${source.name}” is ${formatBytes(source.size)}. The limit is ${formatBytes(LARGEST_FILE_BYTES)}.`,
    );
  }
  if (header.includes('%PDF-')) return storePdf(source, folder);
  const photo = await storePhoto(source, folder, { x: 0, y: 0 }).catch((error: unknown) => {
    const isOther = error instanceof UserError && !source.mimeType.startsWith('image/');
    throw isOther ? new UserError(`“${source.name}” is not a PDF, a picture or a drawing.`) : error;
  });
  return { setup: { paper: 'plain', photo } };
}

/** Makes a new drawing of a PDF, a picture or a drawing file, and takes it in hand. False if the user gave up. */
export async function openFile(source: LocalFile): Promise<boolean> {
  const name = stemOf(source.name.replace(/\.\w{1,8}$/, ''));
  try {
    await openDrawing(
      await addDrawing({ kind: 'scribble', name }, (folder) => store(source, folder)),
    );
    return true;
  } catch (error) {
    if (error instanceof Cancelled) return false;
    throw error;
  }
}
