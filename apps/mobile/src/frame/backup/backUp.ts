import type { ByteSource } from '@toolkit/backup/chunks';
import { FormatError } from '@toolkit/backup/errors';
import { TAR_BLOCK } from '@toolkit/backup/layout';
import { readBackup } from '@toolkit/backup/readBackup';
import { writeBackup } from '@toolkit/backup/writeBackup';
import { checkpoint, type Job } from '@/core/async';
import { fileStamp } from '@/core/dates';
import { UserError } from '@/core/errors';
import { files } from '@/device/files';
import type { LocalFile } from '@/device/files/types';
import type { Draft, OutsideFolder } from '@/device/outsideFolder/types';
import { secrets } from '@/device/secrets';
import { needRoom, totalSize } from '@/records/storedFiles';
import { stepsOf, type Contents } from './contents';
import { plainCopies, toEntries } from './toEntries';

/** Holds one backup, until the next or a launch: the app that it is shared with may read it late. */
const SCRATCH = 'tmp/backup';
const WRITING_SHARE = 0.6;

export interface BackupOptions {
  /** Without one, the backup is a plain tar. */
  password?: string;
  /** Without one, the backup is a temporary file, to be shared. */
  folder?: OutsideFolder;
}

async function readBack(file: ByteSource, password: string | undefined, job: Job): Promise<void> {
  try {
    const { check } = await readBackup(secrets, file, password);
    await check((done) => checkpoint(job, WRITING_SHARE + done * (1 - WRITING_SHARE)));
  } catch (error) {
    if (!(error instanceof FormatError)) throw error;
    throw new UserError('The backup did not read back as it was written. Try again.');
  }
}

/** A temporary file, which is then copied to the folder if there is one. */
async function draftInApp(name: string, bytes: number, folder?: OutsideFolder): Promise<Draft> {
  needRoom(bytes, await files.roomToExport());
  const path = `${SCRATCH}/${name}`;
  let saved: Awaited<ReturnType<OutsideFolder['save']>> | undefined;
  return {
    append: (piece) => files.append(path, piece),
    // In a browser, the store reads on another thread, and an opened file does not.
    read: folder ? undefined : (offset, length) => files.read(path, offset, length),
    async finish() {
      const written = await files.open(path);
      if (!folder) return written;
      saved = await folder.save(written);
      await files.remove(SCRATCH);
      return saved.file;
    },
    async discard() {
      await files.remove(SCRATCH);
      saved?.remove();
    },
  };
}

/** Gives the backup only once it has been read back. A failure leaves no file. */
export async function backUp(
  contents: Contents,
  { password, folder }: BackupOptions,
  job: Job = {},
): Promise<LocalFile> {
  const ending = password === undefined ? 'tar' : 'ptbackup';
  const name = `Toolkit ${fileStamp(contents.createdAt)}.${ending}`;
  const entries = toEntries(contents).concat(await plainCopies(contents, job));
  const size = totalSize(entries);
  await files.remove(SCRATCH);
  const draft =
    folder?.create(name) ?? (await draftInApp(name, size + entries.length * 2 * TAR_BLOCK, folder));
  try {
    await writeBackup(secrets, entries, {
      password,
      append: draft.append,
      step: stepsOf(job, size, 0, WRITING_SHARE),
    });
    const file = await draft.finish();
    await readBack({ size: file.size, read: draft.read ?? file.read }, password, job);
    return file;
  } catch (error) {
    await draft.discard();
    throw error;
  }
}
