import { closeSync, constants, openSync, read, readSync, write, writeSync } from 'node:fs';
import { promisify } from 'node:util';

// Below this, a trip to the thread pool costs more than the system call.
const THREADED_BYTES = 128 * 1024;

const readInThread = promisify(read);
const writeInThread = promisify(write);

/** Shorter than asked for only at the end of the file. */
export async function readAt(path: string, offset: number, length: number): Promise<Uint8Array> {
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
