import * as base64 from 'base64-js';
import { UserError } from '@/core/errors';
import { perform } from './dom/perform';
import { pack, unpack } from './packing';
import { jobQueue } from './queue';

const jobs = {
  async double(bytes, { progress }) {
    progress(0.5);
    return { bytes: bytes.map((byte) => byte * 2) };
  },
  refuse: () => Promise.reject(new UserError('Not this one.')),
  hang: () => new Promise(() => {}),
};

function setUp() {
  const pages = [];
  const across = (value) => unpack(pack(value, base64), base64);
  const run = jobQueue((link) => {
    const page = { open: true, link };
    pages.push(page);
    void (async () => {
      for (;;)
        await perform(jobs, across(await link.take()), null, (jobEvent) =>
          link.tell(across(jobEvent)),
        );
    })();
    return () => (page.open = false);
  });
  return { run, pages, open: () => pages.map((page) => page.open) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('one page does the jobs in turn, and goes when idle', async () => {
  const { run, open } = setUp();
  const onProgress = jest.fn();
  const refused = run('refuse', null).catch((error) => error);
  expect(await run('double', Uint8Array.of(1, 2), { onProgress })).toEqual({
    bytes: Uint8Array.of(2, 4),
  });
  expect(await refused).toBeInstanceOf(UserError);
  expect(onProgress).toHaveBeenCalledWith(0.5);
  expect(open()).toEqual([true]);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(open()).toEqual([false]);
});

test.each([
  ['goes silent', /too long/, () => jest.advanceTimersByTime(1000)],
  ['is cancelled', /Cancelled/, (stopper) => stopper.abort()],
  ['is reloaded by the system', /memory/, (_stopper, { link }) => void link.take()],
])('a job fails if its page %s', async (_title, message, cause) => {
  const { run, pages } = setUp();
  const stopper = new AbortController();
  const hung = run('hang', null, { timeoutMs: 1000, signal: stopper.signal }).catch(String);
  await jest.advanceTimersByTimeAsync(1);
  cause(stopper, pages[0]);
  expect(await hung).toMatch(message);
});

test('the job behind a stuck one gets a fresh page', async () => {
  const { run, open } = setUp();
  run('hang', null, { timeoutMs: 1000 }).catch(() => {});
  const next = run('double', Uint8Array.of(3));
  await jest.advanceTimersByTimeAsync(1001);
  expect(await next).toEqual({ bytes: Uint8Array.of(6) });
  expect(open()).toEqual([false, true]);
});
