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
import type { SavePlace } from '@/device/savePlace/types';
import { secrets } from '@/device/secrets';
import { totalSize } from '@/records/storedFiles';
import { writeFile, type FileWriter } from '@/runtime/writeFile';
import { sizeOfRecords, stepsOf, type Contents } from './contents';
import { toEntries, withPlainCopies } from './toEntries';

/** Holds one backup, until the next or a launch: the app that it is shared with may read it late. */
const SCRATCH = 'tmp/backup';
const WRITING_SHARE = 0.6;

export interface BackupOptions {
  /** Without one, the backup is a plain tar. */
  password?: string;
  /** Without one, the backup is a temporary file, to be shared. */
  place?: SavePlace;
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

/** Gives the backup only once it has been read back. A failure leaves no file. */
export async function backUp(
  contents: Contents,
  { password, place }: BackupOptions,
  job: Job = {},
): Promise<LocalFile> {
  const ending = password === undefined ? 'tar' : 'ptbackup';
  const name = `Toolkit ${fileStamp(contents.createdAt)}.${ending}`;
  const entries = toEntries(contents);
  const readable = contents.tools.flatMap(({ kinds }) =>
    kinds.flatMap(({ rules, records }) => (rules.readable ? records : [])),
  );
  const size = totalSize(entries) + sizeOfRecords(readable);
  await files.remove(SCRATCH);
  const writer: FileWriter = {
    name,
    path: `${SCRATCH}/${name}`,
    size: size + (entries.length + readable.length) * 2 * TAR_BLOCK,
    write: (append) =>
      writeBackup(secrets, withPlainCopies(entries, contents), {
        password,
        append,
        step: stepsOf(job, size, 0, WRITING_SHARE),
      }),
    check: (file) => readBack(file, password, job),
  };
  return writeFile(writer, place, job);
}
