import type { Cipher } from '@toolkit/link';
import type * as v from 'valibot';
import {
  CHUNK_BYTES,
  chunkCount,
  fromChunks,
  inOrder,
  readChunk,
  readWhole,
  release,
  sliceOf,
  type ByteSource,
} from './chunks';
import { decrypted, isEncrypted } from './encryption';
import { FormatError } from './errors';
import {
  footerOf,
  FooterSchema,
  FORMAT,
  IndexSchema,
  LARGEST_INDEX,
  MANIFEST,
  TAR_BLOCK,
  type Entry,
} from './layout';
import type { Cryptography } from './sealing';
import { decodeText, parseJson } from './text';

/** A tar ends with two blocks of zeros. */
const TAR_END = '\0'.repeat(2 * TAR_BLOCK);
/** Of ZIP and gzip, as text. A mail or cloud service may hand a backup back inside one. */
const COMPRESSED_STARTS = ['PK\x03\x04', '\x1f\ufffd\x08'];

type Index = v.InferOutput<typeof IndexSchema>;

export interface BackupFile {
  /** In the file's order. Reading a damaged part of one throws. */
  entries: Entry[];
  /** Reads the whole file, but for what only the `unwanted` entries use, and throws at any damage. */
  check: (
    onProgress: (fraction: number) => Promise<void> | void,
    unwanted?: ReadonlySet<string>,
  ) => Promise<void>;
}

async function checkFormat(tar: ByteSource): Promise<void> {
  const start = decodeText(await tar.read(0, Math.min(tar.size, 2 * TAR_BLOCK)));
  if (COMPRESSED_STARTS.some((each) => start.startsWith(each))) throw new FormatError('compressed');
  if (!start.startsWith(`${MANIFEST}\0`)) throw new FormatError('foreign');
  if (Number(/"format":\s*(\d+)/.exec(start)?.[1]) > FORMAT) throw new FormatError('later');
}

async function readIndex(cipher: Cipher, tar: ByteSource): Promise<Index & { end: number }> {
  const footerAt = Math.max(0, tar.size - TAR_END.length - TAR_BLOCK);
  const last = await tar.read(footerAt, tar.size - footerAt);
  const footer = parseJson(FooterSchema, last.subarray(0, TAR_BLOCK));
  const { end } = footer;
  if (end > footerAt || decodeText(last) !== decodeText(footerOf(footer)) + TAR_END) {
    throw new FormatError('damaged');
  }
  const tail = await readWhole(sliceOf(tar, end, footerAt - end), LARGEST_INDEX);
  if ((await cipher.sha256(tail)) !== footer.sha256) throw new FormatError('damaged');
  // Before the index come the last entry's padding and the index's own header.
  const index = parseJson(IndexSchema, tail.subarray((tail.length % TAR_BLOCK) + TAR_BLOCK));
  // Entries that overlapped could unpack to more than the file holds.
  let reached = 0;
  for (const [, offset, size] of index.entries) {
    if (offset < reached || offset + size > end) throw new FormatError('damaged');
    reached = offset + size;
  }
  return { ...index, end };
}

function checkOf(tar: ByteSource, entries: Index['entries']): BackupFile['check'] {
  return (onProgress, unwanted) => {
    const wanted = new Set(Array.from({ length: chunkCount(tar.size) }, (_, index) => index));
    for (const [, offset, size] of entries.filter(([name]) => unwanted?.has(name))) {
      const last = Math.floor((offset + size) / CHUNK_BYTES);
      for (let index = chunkCount(offset); index < last; index++) wanted.delete(index);
    }
    const indices = [...wanted];
    return inOrder(
      indices.length,
      (done) => readChunk(tar, indices[done]!).then(release),
      (_, done) => onProgress(done / indices.length),
    );
  };
}

/** Reads only the index, so it is quick at any size. */
export async function readBackup(
  cryptography: Cryptography,
  file: ByteSource,
  password = '',
): Promise<BackupFile> {
  const { cipher } = cryptography;
  const encrypted = await isEncrypted(file);
  const tar = encrypted ? await decrypted(cryptography, file, password) : file;
  await checkFormat(tar);
  const { entries, chunks, end } = await readIndex(cipher, tar);

  const indexed = sliceOf(tar, 0, end);
  // Decrypting has already checked each chunk.
  const checked = encrypted
    ? indexed
    : fromChunks(end, async (index) => {
        const chunk = await readChunk(indexed, index);
        if ((await cipher.sha256(chunk)) !== chunks[index]) throw new FormatError('damaged');
        return chunk;
      });

  return {
    entries: entries.map(([name, offset, size]) => ({
      name,
      ...sliceOf(checked, offset, size),
      untilChunk: CHUNK_BYTES - (offset % CHUNK_BYTES),
    })),
    // Only an entry that fills a chunk can spare one. The rest of the index need not be held.
    check: checkOf(
      checked,
      entries.filter(([, , size]) => size >= CHUNK_BYTES),
    ),
  };
}
