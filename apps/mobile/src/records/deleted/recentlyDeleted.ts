import { oneAtATime } from '@/core/async';
import { UserError } from '@/core/errors';
import { files } from '@/device/files';
import { newId } from '@/device/ids';
import type { AnyRecordSet } from '../recordSet';
import { bytesAt } from '../storedFiles';
import { decodeRecord, encodeRecord } from '../versionedRecord';
import { deletedItems, type DeletedItem } from './deleted.records';

type Stored = { id: string };
type Part = NonNullable<DeletedItem['part']>;

/** Records of one kind. */
export interface RecordGroup {
  set: AnyRecordSet;
  records: readonly Stored[];
}

/** So that two taps, or Undo and Delete now, cannot work on one item at once. */
const inTurn = oneAtATime();

const partsOf = (record: Stored, { list }: Part): Stored[] =>
  (record as unknown as Record<string, Stored[] | undefined>)[list] ?? [];

const pathsOf = ({ set, records }: RecordGroup): string[] =>
  records.flatMap((record) => set.format.files?.(record) ?? []);

/** The item's records, as this release reads them, by kind. */
function groupsOf({ records }: DeletedItem, sets: readonly AnyRecordSet[]): RecordGroup[] {
  return [...new Set(records.map(({ kind }) => kind))].map((kind) => {
    const set = sets.find(({ format }) => format.kind === kind);
    if (!set) throw new UserError('A later release of Toolkit deleted this. Update the app first.');
    const texts = records.filter((record) => record.kind === kind);
    return { set, records: texts.map(({ text }) => decodeRecord(set.format, text)) };
  });
}

/** The other deleted items that hold the same record: the whole of a part, or a whole's parts. */
async function relativesOf({ id, records: [own] }: DeletedItem): Promise<DeletedItem[]> {
  return (await deletedItems.all()).filter(
    ({ id: other, records: [first] }) =>
      other !== id && first?.kind === own?.kind && first?.id === own?.id,
  );
}

export async function describeDeletion(
  { paths, ...item }: Pick<DeletedItem, 'name' | 'noun' | 'part'> & { paths?: string[] },
  groups: RecordGroup[],
): Promise<DeletedItem> {
  const records = groups.flatMap(({ set: { format }, records: ofKind }) =>
    ofKind.map((record) => ({
      kind: format.kind,
      id: record.id,
      text: encodeRecord(format, record),
    })),
  );
  const held = [...new Set(paths ?? groups.flatMap(pathsOf))];
  let bytes = records.reduce((sum, { text }) => sum + text.length, 0);
  for (const path of held) bytes += await bytesAt(path);
  return { ...item, id: newId(), deletedAt: Date.now(), bytes, records, paths: held };
}

async function removeFromTool(item: DeletedItem, sets: readonly AnyRecordSet[]): Promise<void> {
  const { part } = item;
  // The item itself goes last, so that a kill leaves nothing that belongs to a missing one.
  for (const { set, records } of groupsOf(item, sets).reverse()) {
    const whole = part && (await set.get(records[0]?.id ?? ''));
    if (!part) await set.removeAll(records.map(({ id }) => id));
    else if (whole) {
      const others = partsOf(whole, part).filter(({ id }) => id !== part.id);
      await set.put({ ...whole, [part.list]: others });
    }
  }
}

/** Paths that the tool uses again: after a kill half-way, or when the same file came twice. */
async function pathsInUse(item: DeletedItem, sets: readonly AnyRecordSet[]): Promise<Set<string>> {
  const { part, records, paths } = item;
  if (paths.length === 0) return new Set();
  const kinds = new Set(records.map(({ kind }) => kind));
  const used: string[][] = [];
  for (const set of sets.filter(({ format }) => kinds.has(format.kind))) {
    const whole = await set.get(records[0]?.id ?? '');
    if (!part) used.push(pathsOf({ set, records: await set.all() }));
    else if (whole && partsOf(whole, part).some(({ id }) => id === part.id)) used.push(paths);
  }
  return new Set(used.flat());
}

/** The files and folders that only deleted items still hold. */
export async function deletedPaths(sets: readonly AnyRecordSet[]): Promise<Set<string>> {
  const found = new Set<string>();
  for (const item of await deletedItems.all()) {
    const used = await pathsInUse(item, sets);
    for (const path of item.paths) if (!used.has(path)) found.add(path);
  }
  return found;
}

async function erase(item: DeletedItem, sets: readonly AnyRecordSet[]): Promise<void> {
  const used = await pathsInUse(item, sets);
  // A file that came again and was deleted again has its own 30 days.
  for (const other of await deletedItems.all())
    if (other.id !== item.id) for (const path of other.paths) used.add(path);
  for (const path of item.paths) if (!used.has(path)) await files.remove(path);
  const [own] = item.records;
  const isGone = !(await sets.find(({ format }) => format.kind === own?.kind)?.get(own?.id ?? ''));
  if (!item.part && isGone) {
    for (const other of await relativesOf(item)) if (other.part) await erase(other, sets);
  }
  await deletedItems.remove(item.id);
}

async function putPartBack({ set, records: [then] }: RecordGroup, part: Part): Promise<void> {
  const now = then && (await set.get(then.id));
  if (!now) throw new UserError('What this was a part of has been deleted for good.');
  const parts = [...partsOf(now, part)];
  if (parts.some(({ id }) => id === part.id)) return;
  const place = partsOf(then, part).findIndex(({ id }) => id === part.id);
  parts.splice(place, 0, ...partsOf(then, part).slice(place, place + 1));
  await set.put({ ...now, [part.list]: parts });
}

async function putBack(item: DeletedItem, sets: readonly AnyRecordSet[]): Promise<void> {
  const whole = item.part && (await relativesOf(item)).find(({ part }) => !part);
  if (whole) await putBack(whole, sets);
  for (const { set, records } of groupsOf(item, sets)) {
    await set.load();
    if (item.part) await putPartBack({ set, records }, item.part);
    else await set.putAll(records.filter(({ id }) => !set.peek(id)));
  }
  await deletedItems.remove(item.id);
}

async function deleteWithNoRoom(item: DeletedItem, sets: readonly AnyRecordSet[]): Promise<void> {
  if (item.part) {
    // What remains must be stored again, so room comes first.
    for (const path of item.paths) await files.remove(path);
    if (item.paths.length === 0) await files.makeRoom(item.bytes);
  }
  await removeFromTool(item, sets);
  await erase(item, sets);
}

/** Takes an item out of its tool. With `forGood`, which needs no free space, nothing is kept. */
export function deleteItem(
  item: DeletedItem,
  sets: readonly AnyRecordSet[],
  { forGood = false } = {},
): Promise<void> {
  return inTurn(async () => {
    if (forGood) return deleteWithNoRoom(item, sets);
    await deletedItems.put(item);
    await removeFromTool(item, sets);
  });
}

/** `sets` must hold each kind of record in the item. A part brings back its deleted whole. */
export function restoreDeleted(item: DeletedItem, sets: readonly AnyRecordSet[]): Promise<void> {
  return inTurn(async () => {
    if (await deletedItems.get(item.id)) await putBack(item, sets);
    else throw new UserError('It is no longer in Recently deleted.');
  });
}

export function eraseDeleted(
  items: readonly DeletedItem[],
  sets: readonly AnyRecordSet[],
): Promise<void> {
  return inTurn(async () => {
    for (const item of items) if (await deletedItems.get(item.id)) await erase(item, sets);
  });
}
