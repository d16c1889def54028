import { concatBytes } from '@noble/hashes/utils.js';
import type { Job } from '@/core/async';
import type { Answers } from '@/core/tables/questions';
import type { SeriesFacts } from '@/core/tables/series';
import { openTable, type RowSink, type Table } from '@/core/tables/table';
import { files } from '@/device/files';
import type { LocalFile } from '@/device/files/types';
import { newId } from '@/device/ids';
import { recordings, type Recording, type RecordingFormat } from './recording.records';
import { bytesOf, countRows, readRowsAt, rowsPath, summariesPath } from './rows';

/** A tool's rules for a table: which columns, in what units. It gives rows in the stored units. */
export type TableImporter = (
  table: Table,
  sink: RowSink,
) => Promise<SeriesFacts & { notes?: Recording['notes'] }>;

const WRITE_BYTES = 2 ** 18;

/** Nothing is kept unless the whole file is read. */
export async function importRecording(
  { tool, channels, holds, zipped }: RecordingFormat & { zipped?: readonly RegExp[] },
  importer: TableImporter,
  source: LocalFile,
  job?: Job,
  answers?: Answers,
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
    const facts = await importer(await openTable(source, { zipped, answers, job }), (rows) => {
      unwritten.push(bytesOf(rows));
      unwrittenBytes += rows.byteLength;
      return unwrittenBytes < WRITE_BYTES ? undefined : write();
    });
    await write();
    await writing;
    const recording: Recording = {
      id,
      tool,
      channels,
      holds,
      name: source.name.replace(/\.\w{1,4}$/, ''),
      createdAt: Date.now(),
      start: facts.start,
      durationS: facts.durationS,
      state: 'imported',
      notes: facts.notes ?? {},
    };
    await files.move(draft, rowsPath(id));
    await recordings.put(recording);
    return recording;
  } catch (error) {
    await Promise.allSettled([writing]);
    await Promise.all([files.remove(draft), files.remove(rowsPath(id))]);
    throw error;
  }
}

/** For good. What the user deletes goes to Recently deleted instead. */
export async function deleteRecording({ id }: Recording): Promise<void> {
  await recordings.remove(id);
  await Promise.all([files.remove(rowsPath(id)), files.remove(summariesPath(id))]);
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
