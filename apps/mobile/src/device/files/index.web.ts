import { lastPart, toBytes } from './names';
import type { FileStore } from './types';
import { blobSource } from './web/blobSource';
import type { Operations, Reply, Request } from './web/operations';
import { withOverflow } from './web/overflow';

const COPY_STEP = 4 * 2 ** 20;
const waiting = new Map<number, (reply: Reply) => void>();
let requestCount = 0;
let worker: Worker | undefined;
/** Used again for the next write, as the collector falls far behind in a fast run of them. */
let spare: Uint8Array | undefined;

function settle(reply: Reply): void {
  if (reply.spent && reply.spent.length <= COPY_STEP) spare = reply.spent;
  waiting.get(reply.id)?.(reply);
  waiting.delete(reply.id);
}

function startWorker(): Worker {
  const started = new Worker(new URL('./web/worker', window.location.href));
  started.onmessage = ({ data }: MessageEvent<Reply>) => settle(data);
  started.onerror = () => {
    worker = undefined;
    const error = { name: 'Error', message: 'Storage could not be opened. Reload the page.' };
    for (const id of waiting.keys()) settle({ id, error });
  };
  return started;
}

function call<Name extends keyof Operations>(
  name: Name,
  ...args: Parameters<Operations[Name]>
): ReturnType<Operations[Name]> {
  return new Promise<unknown>((resolve, reject) => {
    const id = requestCount++;
    const transfer = args.flatMap((arg) => (arg instanceof Uint8Array ? arg.buffer : []));
    (worker ??= startWorker()).postMessage({ id, name, args } satisfies Request, transfer);
    waiting.set(id, (reply) =>
      'error' in reply ? reject(Object.assign(new Error(), reply.error)) : resolve(reply.value),
    );
  }) as ReturnType<Operations[Name]>;
}

/** A copy to hand over whole. Posting the caller's bytes would copy the buffer behind them twice. */
function own(content: Uint8Array | string): Uint8Array {
  const bytes = toBytes(content);
  const copy = spare?.length === bytes.length ? spare : new Uint8Array(bytes.length);
  spare = undefined;
  copy.set(bytes);
  return copy;
}

export const files: FileStore = withOverflow({
  write: (path, content) => call('write', path, own(content)),
  writeAt: (path, offset, bytes) => call('writeAt', path, offset, own(bytes)),
  append: (path, content) => call('writeAt', path, 'end', own(content)),
  read: (path, offset = 0, length = Infinity) => call('read', path, offset, length),
  size: (path) => call('size', path),
  async open(path, name = lastPart(path)) {
    const file = await call('file', path);
    if (!file) throw new Error('The file is missing.');
    return blobSource(file, name);
  },
  async copyIn(source, path) {
    const draft = `tmp/draft-${crypto.randomUUID()}`;
    try {
      for (let offset = 0; offset === 0 || offset < source.size; offset += COPY_STEP) {
        await files.writeAt(draft, offset, await source.read(offset, COPY_STEP));
      }
      await files.move(draft, path);
    } catch (error) {
      await files.remove(draft);
      throw error;
    }
  },
  move: (from, to) => call('move', from, to),
  // Of the bytes only: a page has no way to flush a file's name.
  flush: (...paths) => call('flush', paths),
  remove: (path) => call('remove', path),
  list: (folder) => call('list', folder),
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  usedBytes: async () => (await navigator.storage.estimate()).usage ?? 0,
});
