import type { FileSource } from '@toolkit/link';
import { safeFileName } from '@toolkit/link/fileNames';
import type { Job } from '@/core/async';
import { isDiskFull, StorageFull } from '@/core/errors';
import { formatBytes } from '@/core/numbers/format';
import { files } from '@/device/files';
import { extensionOf, toBytes } from '@/device/files/names';
import type { LocalFile } from '@/device/files/types';
import { newId } from '@/device/ids';
import { report } from '@/device/report';
import type { Draft, SavePlace } from '@/device/savePlace/types';
import { needRoom } from '@/records/storedFiles';

export type Append = (piece: Uint8Array | string) => Promise<void>;

/** A file to be made a piece at a time, in flat memory, wherever there is room. */
export interface FileWriter {
  name: string;
  /** If it is known beforehand, even roughly. */
  size?: number;
  /** Where under `tmp/` a copy in the app goes, for a caller that removes it. */
  path?: string;
  /** It may be run again. It may resolve to new first bytes, for a header that holds the length. */
  write: (append: Append, job: Job) => Promise<Uint8Array | void>;
  /** Reads the finished file back, and throws if it will not do. */
  check?: (file: Pick<FileSource, 'size' | 'read'>, job: Job) => Promise<void>;
}

export class NoRoomForFile extends StorageFull {
  constructor(
    readonly fileName: string,
    readonly size: number,
  ) {
    super(`“${fileName}” needs ${formatBytes(size)} of free space.`);
  }
}

async function draftInApp({
  name,
  size,
  path = `tmp/${newId()}${extensionOf(name)}`,
}: FileWriter): Promise<Draft> {
  const room = await (size === undefined ? files.freeBytes() : files.makeRoom(size));
  if (size !== undefined && size > room) throw new NoRoomForFile(name, size);
  let written = 0;
  return {
    async append(bytes) {
      // A phone that cannot even make the file does not say that it is full.
      needRoom((written += bytes.length), room);
      await files.append(path, bytes);
    },
    rewriteStart: (bytes) => files.writeAt(path, 0, bytes),
    // In a browser, the store reads on another thread, and an opened file does not.
    read: (offset, length) => files.read(path, offset, length),
    finish: () => files.open(path, name),
    discard: () => files.remove(path),
  };
}

async function fill(draft: Draft, writer: FileWriter, job: Job): Promise<LocalFile> {
  let { size } = writer;
  let counted = 0;
  let discarding: Promise<void> | undefined;
  const discard = (): Promise<void> => (discarding ??= draft.discard().catch(report));

  const append: Append = async (piece) => {
    const bytes = toBytes(piece);
    counted += bytes.length;
    if (discarding) return;
    await draft.append(bytes).catch((error: unknown) => {
      if (!isDiskFull(error) || size !== undefined) throw error;
      // The rest is only counted, so that the user can be told how much room it needs.
      return discard();
    });
  };

  try {
    const start = await writer.write(append, job);
    size = counted;
    if (!discarding) {
      if (start) await draft.rewriteStart(start);
      const file = await draft.finish();
      await writer.check?.({ size: file.size, read: draft.read ?? file.read }, job);
      return file;
    }
  } catch (error) {
    await discard();
    if (!isDiskFull(error) || size === undefined) throw error;
  }
  throw new NoRoomForFile(writer.name, size);
}

/** Writes straight to `place`, or without one to a temporary file. A failure leaves no file. */
export async function writeFile(
  wanted: FileWriter,
  place?: SavePlace,
  job: Job = {},
): Promise<LocalFile> {
  const writer = { ...wanted, name: safeFileName(wanted.name) };
  try {
    return await fill(await (place?.create(writer.name) ?? draftInApp(writer)), writer, job);
  } catch (error) {
    if (place || writer.size !== undefined || !(error instanceof NoRoomForFile)) throw error;
    // Now that its size is known, the room that is held back may prove enough.
    return writeFile({ ...writer, size: error.size }, place, job);
  }
}
