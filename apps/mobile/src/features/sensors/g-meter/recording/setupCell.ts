import * as v from 'valibot';
import { findColumn, firstCell, type Table } from '@/core/tables/table';
import type { Recording } from '../../kit/recordings/store/recording.records';
import { MOUNT_NUMBERS } from './circumstances';

// One cell of an exported CSV carries the notes, as "range=16 mounts=0/0/0/1/0/1/0/1".

type Notes = Recording['notes'];

export const SETUP_HEADING = 'Setup';

const numbers = v.pipe(
  v.string(),
  v.transform((text) => text.split('/').map(Number)),
  v.array(v.pipe(v.number(), v.finite())),
);
/** All but a mount's time are parts of unit vectors, or near 1 g. */
const areMounts = (list: number[]): boolean =>
  list.length % MOUNT_NUMBERS === 0 &&
  list.every((value, at) => at % MOUNT_NUMBERS === 0 || Math.abs(value) < 1.5);

const SetupSchema = v.partial(
  v.object({
    range: v.pipe(v.string(), v.transform(Number), v.minValue(1), v.finite()),
    gravity: v.literal('removed'),
    mounts: v.pipe(numbers, v.check(areMounts)),
    line: v.pipe(numbers, v.minLength(2), v.maxLength(3)),
  }),
);

export function setupCell(notes: Notes): string {
  return Object.keys(SetupSchema.entries)
    .filter((name) => name in notes)
    .map((name) => `${name}=${[notes[name]].flat().join('/')}`)
    .join(' ');
}

/** None for any other table, or a cell that has been spoilt. */
export function notesInTable(table: Table): Notes {
  const column = findColumn(table, /^setup$/);
  const parts = (column ? firstCell(column) : '').split(' ').map((part) => part.split('='));
  const parsed = v.safeParse(SetupSchema, Object.fromEntries(parts));
  return parsed.success ? parsed.output : {};
}
