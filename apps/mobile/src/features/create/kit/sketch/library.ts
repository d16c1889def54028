import * as v from 'valibot';
import { files } from '@/device/files';
import { newId } from '@/device/ids';
import { report } from '@/device/report';
import { definePreference, type Preference } from '@/records/preferences';
import { deleteWithUndo } from '@/runtime/deleteWithUndo';
import { ObservableValue } from '@toolkit/link/observable';
import { drawings, folderOf, journalOf, type Drawing, type DrawingKind } from './drawings.records';
import { readJournal, wholeJournal, type JournalReading } from './journal';
import { KINDS } from './kinds';
import { OpenDrawing } from './OpenDrawing';
import type { Content } from './Sketch';

const lastOpened = (kind: DrawingKind): Preference<string> =>
  definePreference(`create.${kind}.open`, v.string(), '');

const LAST_OPENED = {
  scribble: lastOpened('scribble'),
  paint: lastOpened('paint'),
  animation: lastOpened('animation'),
};

/** What each tool shows. It outlives the screen, and so does its undo history. */
export const currentDrawing: Record<DrawingKind, ObservableValue<OpenDrawing | null>> = {
  scribble: new ObservableValue<OpenDrawing | null>(null),
  paint: new ObservableValue<OpenDrawing | null>(null),
  animation: new ObservableValue<OpenDrawing | null>(null),
};

/** A journal is rewritten when it opens with more spent marks than live ones, and this many. */
const SPENT_ALLOWED = 200;

async function read({ id, kind }: Drawing): Promise<JournalReading> {
  const exists = (await files.size(journalOf(id))) !== null;
  return readJournal(exists ? await files.readText(journalOf(id)) : '', KINDS[kind].setup);
}

/** Drops what only a past session's undo could have wanted. */
async function tidy({ id }: Drawing, { content, spent }: JournalReading): Promise<void> {
  if (spent > Math.max(SPENT_ALLOWED, content.marks.length)) {
    await files.write(journalOf(id), wholeJournal(content));
  }
  for (const { name } of await files.list(folderOf(id))) {
    const unused = name.startsWith('photo-') && name !== content.setup.photo?.file;
    if (unused) await files.remove(`${folderOf(id)}/${name}`);
  }
}

function openNow({ id, kind }: Drawing): OpenDrawing | undefined {
  const open = currentDrawing[kind].get();
  return open?.record().id === id ? open : undefined;
}

export async function contentOf(drawing: Drawing): Promise<Content> {
  return openNow(drawing)?.sketch.content.get() ?? (await read(drawing)).content;
}

/** Refuses while the open drawing has changes that cannot be saved, since they would be lost. */
async function leave(kind: DrawingKind): Promise<void> {
  const open = currentDrawing[kind].get();
  await open?.save();
  const failure = open?.failure.get();
  if (failure) throw failure;
}

function show(open: OpenDrawing): void {
  const { id, kind } = open.record();
  currentDrawing[kind].set(open);
  LAST_OPENED[kind].set(id).catch(report);
}

export async function openDrawing(drawing: Drawing): Promise<void> {
  if (openNow(drawing)) return;
  await leave(drawing.kind);
  const reading = await read(drawing);
  if (reading.damaged === 0) await tidy(drawing, reading).catch(report);
  show(new OpenDrawing(drawing, reading.content, reading.damaged));
}

export async function listOf(kind: DrawingKind): Promise<Drawing[]> {
  return (await drawings.all()).filter((drawing) => drawing.kind === kind && !drawing.deleted);
}

async function freshRecord(kind: DrawingKind, name?: string): Promise<Drawing> {
  const taken = new Set((await listOf(kind)).map((drawing) => drawing.name));
  const stem = KINDS[kind].noun.replace(/^./, (letter) => letter.toUpperCase());
  let number = taken.size + 1;
  while (taken.has(`${stem} ${number}`)) number++;
  const now = Date.now();
  return { id: newId(), kind, name: name ?? `${stem} ${number}`, createdAt: now, updatedAt: now };
}

export async function startDrawing(kind: DrawingKind): Promise<void> {
  await leave(kind);
  show(new OpenDrawing(await freshRecord(kind), { marks: [], setup: KINDS[kind].setup }));
}

/** Puts the drawing that was open last in the editor, or blank paper. */
export async function resume(kind: DrawingKind): Promise<void> {
  if (currentDrawing[kind].get()) return;
  const last = (await listOf(kind)).find(({ id }) => id === LAST_OPENED[kind].get());
  await (last ? openDrawing(last) : startDrawing(kind));
}

export async function duplicateDrawing(drawing: Drawing): Promise<void> {
  const content = await contentOf(drawing);
  const copy = await freshRecord(drawing.kind, `${drawing.name} copy`);
  const photo = content.setup.photo?.file;
  if (photo) {
    const source = await files.open(`${folderOf(drawing.id)}/${photo}`);
    await files.copyIn(source, `${folderOf(copy.id)}/${photo}`);
  }
  await files.write(journalOf(copy.id), wholeJournal(content));
  await drawings.put({ ...drawing, ...copy });
}

export async function deleteDrawing(drawing: Drawing): Promise<void> {
  const open = openNow(drawing);
  await open?.save();
  await deleteWithUndo(drawings, drawing, 'Drawing');
  if (open) currentDrawing[drawing.kind].set(null);
}
