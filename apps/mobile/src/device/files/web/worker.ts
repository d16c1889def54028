import { releaseAll } from './handles';
import { operations, type Reply, type Request } from './operations';

/** Another tab cannot use a file that is open here, so handles last only through a run of requests. */
const RELEASE_MS = 200;

let queue = Promise.resolve();
let release: ReturnType<typeof setTimeout> | undefined;

function releaseSoon(): void {
  release ??= setTimeout(() => {
    release = undefined;
    queue = queue.then(releaseAll);
  }, RELEASE_MS);
}

// One request at a time, so that replies come in order and no two handles fight over a file.
self.onmessage = ({ data: { name, args } }: MessageEvent<Request>) => {
  queue = queue.then(async () => {
    try {
      const value = await (operations[name] as (...args: unknown[]) => Promise<unknown>)(...args);
      const transfer = value instanceof Uint8Array ? [value.buffer] : [];
      self.postMessage({ value } satisfies Reply, { transfer });
    } catch (thrown) {
      const { name, message } = thrown as Error;
      self.postMessage({ error: { name, message } } satisfies Reply);
    }
    releaseSoon();
  });
};
