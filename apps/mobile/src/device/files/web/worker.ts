import { releaseAll } from './handles';
import { PathQueue } from './pathQueue';
import { operations, type Operations, type Reply, type Request } from './operations';

/** Another tab cannot use a file that is open here, so handles last only through a run of requests. */
const RELEASE_MS = 200;
/** How many leading arguments are the only files that an operation touches. The rest run alone. */
const PATH_COUNTS: Partial<Record<keyof Operations, number>> = {
  writeAt: 1,
  read: 1,
  size: 1,
  move: 2,
};

const queue = new PathQueue();
let release: ReturnType<typeof setTimeout> | undefined;

function releaseSoon(): void {
  release ??= setTimeout(() => {
    release = undefined;
    releaseAll();
  }, RELEASE_MS);
}

async function answer({ id, name, args }: Request): Promise<void> {
  try {
    const value = await (operations[name] as (...args: unknown[]) => Promise<unknown>)(...args);
    const spent = args.find((arg) => arg instanceof Uint8Array);
    const transfer = [value, spent].flatMap((each) =>
      each instanceof Uint8Array ? each.buffer : [],
    );
    self.postMessage({ id, value, spent } satisfies Reply, { transfer });
  } catch (thrown) {
    const { name, message } = thrown as Error;
    self.postMessage({ id, error: { name, message } } satisfies Reply);
  }
  releaseSoon();
}

self.onmessage = ({ data: request }: MessageEvent<Request>) => {
  const count = PATH_COUNTS[request.name];
  const paths = count ? request.args.slice(0, count).map(String) : undefined;
  void queue.run(paths, () => answer(request));
};
