import { operations, type Reply, type Request } from './operations';

let queue = Promise.resolve();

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
  });
};
