import { isDiskFull } from '@/core/errors';
import type { DeletedItem } from '@/records/deleted/deleted.records';
import {
  deleteItem,
  describeDeletion,
  restoreDeleted,
  type RecordGroup,
} from '@/records/deleted/recentlyDeleted';
import { nameOf } from '@/records/recordNames';
import type { AnyRecordSet, RecordSet } from '@/records/recordSet';
import { askToConfirm } from '@/ui/dialogs';
import { offerUndo } from '@/ui/notices';

const LONGEST_NAME = 120;

interface Options {
  /** For Recently deleted. By default, the record's `name`, `title`, `label` or the like. */
  name?: string;
  /** Records that go and come back with it, made with `recordsOf`. */
  also?: RecordGroup[];
  /** Runs after the deletion, and after Undo. */
  afterwards?: () => Promise<unknown>;
}

export function recordsOf<T extends { id: string }>(
  set: RecordSet<T>,
  records: readonly T[],
): RecordGroup {
  return { set: set as unknown as AnyRecordSet, records };
}

/** A second tap on an item that is still being deleted does nothing. */
const underway = new Set<string>();

async function deleteOnce(
  key: string,
  groups: RecordGroup[],
  describe: () => Promise<DeletedItem>,
  afterwards?: Options['afterwards'],
): Promise<void> {
  if (underway.has(key)) return;
  underway.add(key);
  try {
    const sets = groups.map(({ set }) => set);
    const item = await describe();
    await deleteItem(item, sets).then(
      () => offerUndo(`${item.noun} deleted`, () => restoreDeleted(item, sets).then(afterwards)),
      (error: unknown) =>
        confirmDeleteForGood(error, item.name).then(() =>
          deleteItem(item, sets, { forGood: true }),
        ),
    );
    await afterwards?.();
  } finally {
    underway.delete(key);
  }
}

/** Throws `error` again, unless it is a full disk and the user agrees. */
export async function confirmDeleteForGood(
  error: unknown,
  name: string,
  signal?: AbortSignal,
): Promise<void> {
  const agreed =
    isDiskFull(error) &&
    (await askToConfirm({
      title: `Delete “${name}” for good?`,
      message: 'Storage is full, so it cannot be kept in Recently deleted.',
      confirm: 'Delete for good',
      danger: true,
      signal,
    }));
  if (!agreed) throw error;
}

/** Moves a record, with the `files` that its kind declares, to Recently deleted, and offers Undo. */
export async function deleteWithUndo<T extends { id: string }>(
  set: RecordSet<T>,
  { id }: T,
  noun: string,
  { name, also = [], afterwards }: Options = {},
): Promise<void> {
  const record = await set.get(id);
  if (!record) return;
  const groups = [recordsOf(set, [record]), ...also];
  const about = { name: (name ?? nameOf(record) ?? noun).slice(0, LONGEST_NAME), noun };
  await deleteOnce(id, groups, () => describeDeletion(about, groups), afterwards);
}

interface DeletedPart<T> extends Pick<DeletedItem, 'name' | 'noun'> {
  /** The record's field that lists the parts, and the id of one of them. */
  list: keyof T & string;
  id: string;
  /** The files that only this part uses. */
  paths?: string[];
}

/** The same for one element of a list inside a record, such as a page of a scan. */
export async function deletePartWithUndo<T extends { id: string }>(
  set: RecordSet<T>,
  recordId: string,
  { list, id, paths = [], ...about }: DeletedPart<T>,
): Promise<void> {
  const record = await set.get(recordId);
  if (!record || !(record[list] as { id: string }[]).some((part) => part.id === id)) return;
  const groups = [recordsOf(set, [record])];
  await deleteOnce(id, groups, () =>
    describeDeletion({ ...about, part: { list, id }, paths }, groups),
  );
}
