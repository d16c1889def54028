import fc from 'fast-check';
import { PathQueue } from './pathQueue';

test('work on another file does not wait', async () => {
  const queue = new PathQueue();
  void queue.run(['a'], () => new Promise(() => {}));
  expect(await queue.run(['b'], async () => 'done')).toBe('done');
});

test('work starts only when all earlier work on its files is over, failed or not', () => {
  const anyPaths = fc.option(fc.subarray(['a', 'b', 'c'], { minLength: 1 }), { nil: undefined });
  const anyJobs = fc.array(fc.record({ paths: anyPaths, fails: fc.boolean() }));
  const clash = (a, b) => !a || !b || a.some((path) => b.includes(path));
  return fc.assert(
    fc.asyncProperty(anyJobs, fc.scheduler(), async (jobs, scheduler) => {
      const queue = new PathQueue();
      const over = new Set();
      const results = jobs.map(({ paths, fails }, index) =>
        queue.run(paths, async () => {
          const unfinished = jobs.slice(0, index).filter((job) => !over.has(job));
          await scheduler.schedule(Promise.resolve());
          over.add(jobs[index]);
          if (unfinished.some((job) => clash(job.paths, paths))) return 'early';
          if (fails) throw new Error('failed');
          return 'done';
        }),
      );
      const all = Promise.all(results.map((result) => result.catch((error) => error.message)));
      expect(await scheduler.waitFor(all)).toEqual(
        jobs.map(({ fails }) => (fails ? 'failed' : 'done')),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});
