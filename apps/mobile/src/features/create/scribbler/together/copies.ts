import { newId } from '@/device/ids';
import { report } from '@/device/report';
import { hasRedactions, hidesSomething } from '../../kit/sketch/content';
import {
  addDrawing,
  contentOf,
  keepDeleted,
  listOf,
  openDrawing,
  startDrawing,
} from '../../kit/sketch/library';
import { stemOf } from '../../kit/sketch/names';
import type { OpenDrawing } from '../../kit/sketch/OpenDrawing';
import { cleanCopyOf, writeCopy } from '../export/cleanCopy';
import type { Copies, Offer } from './SharedDrawing';

/** The drawing, ready to share. One that hides something gives way to a copy without it. */
export async function drawingToShare(open: OpenDrawing): Promise<OpenDrawing> {
  const [record, content] = [open.record(), open.sketch.content.get()];
  if (hidesSomething(content)) {
    const clean = await cleanCopyOf(record, content);
    // Its boxes cover nothing now, and would keep the copies from ever merging again.
    clean.edit.add = clean.edit.add?.filter(({ block }) => block?.kind !== 'redaction');
    const named = { ...record, name: `${stemOf(record.name)} shared` };
    open = await openDrawing(await addDrawing(named, (folder) => writeCopy(clean, folder)));
  }
  open.note({ sharedId: open.record().sharedId ?? newId() });
  open.saveNoted();
  return open;
}

/** The copy kept from an earlier meeting, or a new one. One that has been redacted since stays apart. */
async function openCopy({ sharedId, name }: Offer): Promise<OpenDrawing> {
  for (const kept of await listOf('scribble')) {
    if (kept.sharedId === sharedId && !hasRedactions(await contentOf(kept)))
      return openDrawing(kept);
  }
  const open = await startDrawing('scribble', undefined, stemOf(name));
  open.note({ sharedId });
  return open;
}

export const copies: Copies = {
  open: openCopy,
  keep: (drawing, name) => keepDeleted(drawing, `before ${name} erased`).catch(report),
};
