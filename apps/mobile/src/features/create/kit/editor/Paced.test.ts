import { Paced } from './Paced';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Sends a numbered sample after each gap, and gives the numbers announced by the time of the last. */
async function announced(gapsMs: number[], jitterMs?: number) {
  const paced = new Paced(-1, jitterMs);
  const heard: number[] = [];
  paced.subscribe(() => heard.push(paced.get()));
  for (const [sample, gap] of gapsMs.entries()) {
    await jest.advanceTimersByTimeAsync(gap);
    paced.follow(() => sample);
    await jest.advanceTimersByTimeAsync(0);
  }
  return heard;
}

test('samples that a network has bunched are not held back, where jitter is allowed for', async () => {
  expect(await announced([0, 48, 1, 1])).toEqual([0, 1]);
  expect(await announced([0, 48, 1, 1], 50)).toEqual([0, 1, 2, 3]);
});

test('allowing for jitter leaves the rate near 60 Hz', async () => {
  expect((await announced(Array(250).fill(4), 50)).length).toBeLessThanOrEqual(66);
});
