import type { Job } from '@/core/async';
import { files } from '@/device/files';
import { newId } from '@/device/ids';
import { frameIds } from '../../kit/editor/EditorState';
import { redactedPage } from '../../kit/export/redaction';
import type { Mark } from '../../kit/ink/mark';
import { filesIn, hidesSomething, type Content, type Edit } from '../../kit/sketch/content';
import { folderOf, type Drawing } from '../../kit/sketch/drawings.records';
import { pdfFileOf, pdfPasswords } from '../../kit/sketch/pdfFile';
import { pdfOf } from './pdf';

/** A drawing that can still be edited, and the files that it refers to. */
export interface CleanCopy {
  edit: Edit;
  files: Map<string, Uint8Array>;
}

/** The drawing without anything that it hides. */
export async function cleanCopyOf(
  drawing: Drawing,
  content: Content,
  job?: Job,
): Promise<CleanCopy> {
  const folder = folderOf(drawing.id);
  const copied = new Map<string, Uint8Array>();
  const setup = { ...content.setup };
  const marks: (readonly Mark[])[] = [];
  for (const frame of frameIds(content)) {
    const { marks: add, photo, read } = await redactedPage(folder, content, frame);
    for (const file of filesIn({ add, setup: { photo } })) copied.set(file, await read(file));
    marks.push(add);
    setup.photo = photo;
  }
  let { pages } = content;
  if (setup.pdf && hidesSomething(content)) {
    const file = `document-${newId()}.pdf`;
    const password = pdfPasswords.get()[setup.pdf.file];
    if (password !== undefined) pdfPasswords.update({ [file]: password });
    copied.set(file, await pdfOf(drawing, content, { withoutMarks: true, job }));
    let pageCount = 0;
    pages = pages.map((page) =>
      page.source === undefined ? page : { ...page, source: pageCount++ },
    );
    setup.pdf = { ...setup.pdf, file, pageCount };
  } else if (setup.pdf)
    copied.set(setup.pdf.file, await files.read((await pdfFileOf(folder, setup.pdf)).path));
  return { edit: { add: marks.flat(), pages, setup }, files: copied };
}

export async function writeCopy(copy: CleanCopy, folder: string): Promise<Edit> {
  for (const [name, bytes] of copy.files) await files.write(`${folder}/${name}`, bytes);
  return copy.edit;
}
