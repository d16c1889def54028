import * as v from 'valibot';
import { files } from '@/device/files';
import { newId } from '@/device/ids';
import { report } from '@/device/report';
import { deletedItems } from '@/records/deleted/deleted.records';
import { deleteItem, describeDeletion } from '@/records/deleted/recentlyDeleted';
import { definePreference, type Preference } from '@/records/preferences';
import { confirmDeleteForGood, deleteWithUndo, recordsOf } from '@/runtime/deleteWithUndo';
import { ObservableValue } from '@toolkit/link/observable';
import { filesIn, marksOn, wholeEdit, type Content, type Edit, type Page } from './content';
import { drawings, folderOf, journalOf, type Drawing, type DrawingKind } from './drawings.records';
import { freshJournal, journalEntry, readJournal, type JournalReading } from './journal';
import { KINDS } from './kinds';
import { copyName, distinctName } from './names';
import { OpenDrawing } from './OpenDrawing';
import { Replica } from './Replica';

const lastOpened = (kind: DrawingKind): Preference<string> =>
  definePreference(`create.${kind}.open`, v.string(), '');

/** The signature in use is always the newest. */
const LAST_OPENED: Partial<Record<DrawingKind, Preference<string>>> = {
  scribble: lastOpened('scribble'),
  paint: lastOpened('paint'),
  animation: lastOpened('animation'),
};

/** What each tool shows. It outlives the screen, and so does its undo history. */
export const currentDrawing: Record<DrawingKind, ObservableValue<OpenDrawing | null>> = {
  scribble: new ObservableValue<OpenDrawing | null>(null),
  paint: new ObservableValue<OpenDrawing | null>(null),
  animation: new ObservableValue<OpenDrawing | null>(null),
  signature: new ObservableValue<OpenDrawing | null>(null),
};

/** A journal is rewritten when it opens with more spent marks than live ones, and this many. */
const SPENT_ALLOWED = 200;

const titleOf = (kind: DrawingKind): string =>
  KINDS[kind].noun.replace(/^./, (letter) => letter.toUpperCase());

async function read({ id }: Drawing): Promise<JournalReading> {
  const exists = (await files.size(journalOf(id))) !== null;
  return readJournal(exists ? await files.readText(journalOf(id)) : '');
}

/** Drops what only a past session's undo could have wanted. */
async function tidy(open: OpenDrawing, { changes }: JournalReading): Promise<void> {
  const { id, sharedId } = open.record();
  const { replica } = open.sketch;
  const whole = wholeEdit(replica.content);
  const live = whole.add?.length ?? 0;
  const spent = changes.reduce((sum, { add = [] }) => sum + add.length, -live);
  if (spent > Math.max(SPENT_ALLOWED, live)) {
    // Other devices' copies can merge with this one only while it knows what was erased, and when.
    const text = sharedId ? replica.history().map(journalEntry).join('') : freshJournal(whole);
    await files.write(journalOf(id), text);
  }
  const used = filesIn(whole);
  for (const { name } of await files.list(open.folder)) {
    const unused = name.startsWith('photo-') && !used.includes(name);
    if (unused) await files.remove(`${open.folder}/${name}`);
  }
}

function openNow({ id, kind }: Drawing): OpenDrawing | undefined {
  const open = currentDrawing[kind].get();
  return open?.record().id === id ? open : undefined;
}

export async function contentOf(drawing: Drawing): Promise<Content> {
  const content = openNow(drawing)?.sketch.content.get();
  return content ?? new Replica(KINDS[drawing.kind].setup, (await read(drawing)).changes).content;
}

/** Refuses while the open drawing has changes that cannot be saved, since they would be lost. */
async function leave(kind: DrawingKind): Promise<void> {
  const open = currentDrawing[kind].get();
  await open?.save();
  const failure = open?.failure.get();
  if (failure) throw failure;
}

function show(open: OpenDrawing): OpenDrawing {
  const { id, kind } = open.record();
  currentDrawing[kind].set(open);
  LAST_OPENED[kind]?.set(id).catch(report);
  return open;
}

export async function openDrawing(drawing: Drawing): Promise<OpenDrawing> {
  const already = openNow(drawing);
  if (already) return already;
  await leave(drawing.kind);
  const reading = await read(drawing);
  const open = new OpenDrawing(drawing, reading);
  if (reading.damaged === 0) await tidy(open, reading).catch(report);
  return show(open);
}

export async function listOf(kind: DrawingKind): Promise<Drawing[]> {
  return (await drawings.all()).filter((drawing) => drawing.kind === kind && !drawing.deleted);
}

/** Its name is no other's, even one that may come back from Recently deleted. */
async function freshRecord(kind: DrawingKind, wanted?: string): Promise<Drawing> {
  const others = await listOf(kind);
  const taken = new Set([...others, ...(await deletedItems.all())].map(({ name }) => name));
  let number = others.length + 1;
  while (taken.has(`${titleOf(kind)} ${number}`)) number++;
  const name = distinctName(wanted || `${titleOf(kind)} ${number}`, taken);
  const now = Date.now();
  return { id: newId(), kind, name, createdAt: now, updatedAt: now };
}

/** Opens new paper, which is kept once it is edited. `initial` gives its colour or first page. */
export async function startDrawing(
  kind: DrawingKind,
  initial?: Edit,
  name?: string,
): Promise<OpenDrawing> {
  await leave(kind);
  const changes = initial ? [{ ...initial, stamp: 0 }] : [];
  return show(new OpenDrawing(await freshRecord(kind, name), { changes }));
}

/** Puts the drawing that was open last in the editor, or new paper. */
export async function resume(kind: DrawingKind, initial?: Edit): Promise<OpenDrawing> {
  const lastId = LAST_OPENED[kind]?.get();
  const last = (await listOf(kind)).find(({ id }) => id === (lastId ?? id));
  return currentDrawing[kind].get() ?? (last ? openDrawing(last) : startDrawing(kind, initial));
}

/** Writes the files that a new drawing refers to into its folder, and gives its content. */
export type Filler = (folder: string) => Promise<Edit>;

async function writeFiles({ id }: Drawing, fill: Filler): Promise<void> {
  try {
    await files.write(journalOf(id), freshJournal(await fill(folderOf(id))));
  } catch (error) {
    await files.remove(folderOf(id));
    throw error;
  }
}

/** Adds a drawing to the gallery. If that fails, nothing of it is left. */
export async function addDrawing(
  { kind, name, camera, symmetry }: Pick<Drawing, 'kind' | 'name' | 'camera' | 'symmetry'>,
  fill: Filler,
): Promise<Drawing> {
  const record = { ...(await freshRecord(kind, name)), camera, symmetry };
  await writeFiles(record, fill);
  await drawings.put(record);
  return record;
}

/** A file may be missing, if whoever added it to a shared drawing left before it arrived. */
async function copyFiles(edit: Edit, from: string, to: string): Promise<Edit> {
  for (const file of filesIn(edit)) {
    const path = `${from}/${file}`;
    if ((await files.size(path)) !== null)
      await files.copyIn(await files.open(path), `${to}/${file}`);
  }
  return edit;
}

export async function duplicateDrawing(drawing: Drawing): Promise<Drawing> {
  const whole = wholeEdit(await contentOf(drawing));
  const copy = { ...drawing, name: copyName(drawing.name) };
  return addDrawing(copy, (folder) => copyFiles(whole, folderOf(drawing.id), folder));
}

/** Puts a copy of a drawing, or of one page, in Recently deleted, since undo lasts only while it is open. */
export async function keepDeleted(open: OpenDrawing, ending: string, page?: Page): Promise<void> {
  const [{ kind, name, camera }, content] = [open.record(), open.sketch.content.get()];
  const whole = wholeEdit(content);
  const kept = page
    ? { ...whole, pages: [{ ...page, removed: false }], add: marksOn(content, page.id) }
    : whole;
  const copy = {
    ...(await freshRecord(kind, `${name}, ${ending}`)),
    camera: page ? undefined : camera,
  };
  await writeFiles(copy, (folder) => copyFiles(kept, open.folder, folder));
  const group = recordsOf(drawings, [copy]);
  const item = await describeDeletion({ name: copy.name, noun: titleOf(copy.kind) }, [group]);
  await deleteItem(item, [group.set]);
}

/** With storage full, it asks whether to go on with no copy, and rejects if not. */
export function keepBeforeDeleting(open: OpenDrawing, ending: string, page?: Page): Promise<void> {
  return keepDeleted(open, ending, page).catch((error: unknown) =>
    confirmDeleteForGood(error, `${open.record().name}, ${ending}`),
  );
}

/** If it was in hand, Undo puts it back there, unless another drawing has been taken up since. */
export async function deleteDrawing(drawing: Drawing): Promise<void> {
  const open = openNow(drawing);
  const current = currentDrawing[drawing.kind];
  await open?.save();
  await deleteWithUndo(drawings, drawing, titleOf(drawing.kind), {
    async afterwards() {
      if (!open) return;
      if (!drawings.peek(drawing.id)) {
        open.dropUnsaved();
        current.set(null);
      } else if (current.get()?.isNew() ?? true) show(open);
    },
  });
}
