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
import type { OutsideFolder } from '@/device/outsideFolder/types';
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

/** Gives the backup only once it has been read back. A failure leaves no file. */
export async function backUp(
  contents: Contents,
  { password, folder }: BackupOptions,
  job: Job = {},
): Promise<LocalFile> {
  const ending = password === undefined ? 'tar' : 'ptbackup';
  const path = `${SCRATCH}/Toolkit ${fileStamp(contents.createdAt)}.${ending}`;
  const entries = toEntries(contents).concat(await plainCopies(contents, job));
  await files.remove(SCRATCH);
  needRoom(totalSize(entries) + entries.length * 2 * TAR_BLOCK, await files.roomToExport());
  let saved: Awaited<ReturnType<OutsideFolder['save']>> | undefined;
  try {
    await writeBackup(secrets, entries, {
      password,
      append: (bytes) => files.append(path, bytes),
      step: stepsOf(job, totalSize(entries), 0, WRITING_SHARE),
    });
    const written = await files.open(path);
    saved = await folder?.save(written);
    // In a browser, the store reads on another thread, and an opened file does not.
    const read: ByteSource['read'] = (offset, length) => files.read(path, offset, length);
    await readBack(saved?.file ?? { size: written.size, read }, password, job);
    if (saved) await files.remove(SCRATCH);
    return saved?.file ?? written;
  } catch (error) {
    await files.remove(SCRATCH);
    saved?.remove();
    throw error;
  }
}
