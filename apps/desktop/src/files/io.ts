import { closeSync, constants, fsync, openSync, read, readSync, write, writeSync } from 'node:fs';
import type { PathLike } from 'node:fs';
import { promisify } from 'node:util';

// Below this, a trip to the thread pool costs more than the system call.
const THREADED_BYTES = 128 * 1024;

// Flushes made side by side share the file system's commits.
const FLUSHES_AT_ONCE = 32;

/** Each flush holds one of Node's threads, which are four unless this comes before their first use. */
export function addThreadsForFlushing(): void {
  process.env.UV_THREADPOOL_SIZE ??= String(FLUSHES_AT_ONCE + 4);
}

const flushInThread = promisify(fsync);
const readInThread = promisify(read);
const writeInThread = promisify(write);

/** Shorter than asked for only at the end of the file. */
export async function readAt(path: PathLike, offset: number, length: number): Promise<Uint8Array> {
  const bytes = Buffer.allocUnsafe(length);
  const file = openSync(path, 'r');
  try {
    let filled = 0;
    while (filled < length) {
      const rest = [file, bytes, filled, length - filled, offset + filled] as const;
      const count =
        length < THREADED_BYTES ? readSync(...rest) : (await readInThread(...rest)).bytesRead;
      if (count === 0) break;
      filled += count;
    }
    return bytes.subarray(0, filled);
  } finally {
    closeSync(file);
  }
}

/** Creates the file if need be. A nearly full disk writes short, and fails on the next turn. */
export async function writeAt(path: string, offset: number, bytes: Uint8Array): Promise<void> {
  const file = openSync(path, constants.O_WRONLY | constants.O_CREAT);
  try {
    for (let done = 0; done < bytes.length;) {
      const rest = [file, bytes, done, bytes.length - done, offset + done] as const;
      done +=
        bytes.length < THREADED_BYTES
          ? writeSync(...rest)
          : (await writeInThread(...rest)).bytesWritten;
    }
  } finally {
    closeSync(file);
  }
}

export const codeOf = (error: unknown): string =>
  typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';

/** Windows flushes only what is open for writing, and a folder opens only for reading. */
async function flush(path: string, flags: 'r' | 'r+'): Promise<void> {
  const file = openSync(path, flags);
  await flushInThread(file).finally(() => closeSync(file));
}

async function forEachAtOnce(
  paths: string[],
  work: (path: string) => Promise<void>,
): Promise<void> {
  const left = paths.values();
  const worker = async (): Promise<void> => {
    for (const path of left) await work(path);
  };
  await Promise.all(Array.from({ length: Math.min(paths.length, FLUSHES_AT_ONCE) }, worker));
}

export const flushFiles = (paths: string[]): Promise<void> =>
  forEachAtOnce(paths, (path) => flush(path, 'r+'));

/** Windows and some network drives cannot flush a folder, and do not need to. */
export const flushFolders = (paths: string[]): Promise<void> =>
  forEachAtOnce(paths, (path) =>
    flush(path, 'r').catch((error: unknown) => {
      if (!/^(EPERM|EACCES|EISDIR|EINVAL|ENOTSUP)$/.test(codeOf(error))) throw error;
    }),
  );
