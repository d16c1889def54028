import { hexToBytes } from '@noble/hashes/utils.js';
import { currentStamp } from '../../fileSource';
import type { Cipher, FileSource, FileStamp } from '../../ports';
import { CHECKSUM_BYTES, CHUNK_BYTES, type FileMeta, type Payload } from '../../wire/messages';
import { checksumOfChunks, chunkCount, readChecksums } from '../chunks';
import type { Run } from './chunkSender';

export interface Outgoing {
  readonly id: string;
  readonly transferId: number;
  /** The files that were sent together, and so are asked about together. */
  readonly batch: string;
  readonly path: string;
  readonly source: FileSource;
  readonly purpose: string | null;
  /** It was picked before the app restarted. */
  readonly isRestored: boolean;
  stamp: FileStamp;
  offerId: number;
  run?: Run;
  /** Known once it has all been read. */
  checksum?: string;
  isCancelledHere?: boolean;
}

export const metaOf = ({ transferId, path, stamp, source }: Outgoing): FileMeta => ({
  transferId,
  path,
  bytes: stamp.size,
  modifiedAt: stamp.modifiedAt && Math.floor(stamp.modifiedAt),
  mode: source.mode,
  isFolder: source.isFolder,
});

async function checksumOfStart(cipher: Cipher, run: Run, chunks: number): Promise<string | null> {
  const { source, stamp } = run;
  const isWhole = chunks >= chunkCount(stamp.size);
  await run.atStart;
  if (run.checksums.length < chunks) {
    const start = { size: Math.min(stamp.size, chunks * CHUNK_BYTES), read: source.read };
    run.checksums = (await readChecksums(cipher, start, () => !run.isOver)) ?? run.checksums;
  }
  if (run.checksums.length < chunks) return null;
  if (isWhole && (await currentStamp(source))?.size !== stamp.size) return null;
  const checksum = await checksumOfChunks(cipher, run.checksums.slice(0, chunks));
  if (isWhole) run.onRead(checksum);
  return checksum;
}

/** The checksums that a receiver asked for, end to end. Zeros stand for one that cannot be given. */
export async function answerQuery(
  cipher: Cipher,
  { starts }: Payload<'file-query'>,
  runOf: (transferId: number) => Run | undefined,
): Promise<Uint8Array> {
  const answer = new Uint8Array(starts.length * CHECKSUM_BYTES);
  for (const [index, [transferId, chunks]] of starts.entries()) {
    const run = runOf(transferId);
    const checksum = run && (await checksumOfStart(cipher, run, chunks).catch(() => null));
    if (checksum) answer.set(hexToBytes(checksum), index * CHECKSUM_BYTES);
  }
  return answer;
}
