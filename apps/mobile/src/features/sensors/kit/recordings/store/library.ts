import { concatBytes } from '@noble/hashes/utils.js';
import type { Job } from '@/core/async';
import type { Answers } from '@/core/tables/questions';
import type { SeriesFacts } from '@/core/tables/series';
import { openTable, type RowSink, type Table } from '@/core/tables/table';
import { files } from '@/device/files';
import type { LocalFile } from '@/device/files/types';
import { newId } from '@/device/ids';
import { WITH_FIXES } from './fixRows';
import { recordings, type Recording, type RecordingFormat } from './recording.records';
import {
  bytesOf,
  countRows,
  filesOf,
  fixesId,
  readRowsAt,
  rowsPath,
  summariesOf,
  type Rows,
} from './rows';

/** A tool's rules for a table: which columns, in what units. It gives rows in the stored units. */
export type TableImporter = (
  table: Table,
  sink: RowSink,
) => Promise<SeriesFacts & { notes?: Recording['notes']; fixRows?: Rows }>;

type Contents = Pick<Recording, 'name' | 'state' | 'start' | 'durationS' | 'notes'> & {
  fixRows?: Rows;
};

const WRITE_BYTES = 2 ** 18;

/** Stores the rows that `fill` gives its sink. Nothing is kept unless it succeeds. */
export async function createRecording(
  { tool, channels, holds }: RecordingFormat,
  fill: (sink: RowSink) => Promise<Contents>,
): Promise<Recording> {
  const id = newId();
  const draft = `tmp/${id}`;
  let writing = Promise.resolve();
  let unwritten: Uint8Array[] = [];
  let unwrittenBytes = 0;

  async function write(): Promise<void> {
    await writing;
    // These rows are written while the next are read. A failure shows when it is next awaited.
    writing = files.append(draft, concatBytes(...unwritten));
    writing.catch(() => undefined);
    [unwritten, unwrittenBytes] = [[], 0];
  }

  try {
    const { fixRows, ...contents } = await fill((rows) => {
      unwritten.push(bytesOf(rows));
      unwrittenBytes += rows.byteLength;
      return unwrittenBytes < WRITE_BYTES ? undefined : write();
    });
    await write();
    await writing;
    const recording: Recording = { id, tool, channels, holds, createdAt: Date.now(), ...contents };
    // Notes copied from another recording may tell of fixes that this one lacks.
    recording.notes = { ...recording.notes };
    delete recording.notes.fixes;
    if (fixRows?.length) {
      Object.assign(recording.notes, WITH_FIXES);
      await files.write(rowsPath(fixesId(id)), bytesOf(fixRows));
    }
    await files.move(draft, rowsPath(id));
    await recordings.put(recording);
    return recording;
  } catch (error) {
    await Promise.allSettled([writing]);
    await Promise.all([draft, ...filesOf(id)].map((path) => files.remove(path)));
    throw error;
  }
}

export function importRecording(
  format: RecordingFormat & { zipped?: readonly RegExp[] },
  importer: TableImporter,
  source: LocalFile,
  job?: Job,
  answers?: Answers,
): Promise<Recording> {
  return createRecording(format, async (sink) => {
    const table = await openTable(source, { zipped: format.zipped, answers, job });
    const { start, durationS, notes = {}, fixRows } = await importer(table, sink);
    const name = source.name.replace(/\.\w{1,4}$/, '');
    return { name, state: 'imported', start, durationS, notes, fixRows };
  });
}

/** For good. What the user deletes goes to Recently deleted instead. */
export async function deleteRecording({ id }: Recording): Promise<void> {
  await recordings.remove(id);
  await Promise.all([...filesOf(id), ...summariesOf(id)].map((path) => files.remove(path)));
}

/** Closes the recordings that a crash or a full disk left growing, where their files end. */
export async function recoverRecordings(isRunning: (id: string) => boolean): Promise<void> {
  for (const recording of await recordings.all()) {
    if (recording.state !== 'growing' || isRunning(recording.id)) continue;
    const count = (await files.size(rowsPath(recording.id))) && (await countRows(recording));
    if (!count) await deleteRecording(recording);
    else {
      const [durationS = 0] = await readRowsAt(recording, count - 1, 1);
      await recordings.putEvenIfFull({ ...recording, durationS, state: 'recovered' });
    }
  }
}
