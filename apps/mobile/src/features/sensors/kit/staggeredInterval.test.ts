import { staggeredInterval } from './staggeredInterval';

test('tasks keep their pace, never share a frame, and leave no timer', () => {
  jest.useFakeTimers();
  const runs = [];
  const stops = [30, 10, 5].map((hz) =>
    staggeredInterval(hz, () => runs.push({ hz, at: performance.now() })),
  );
  jest.advanceTimersByTime(2060);
  expect(
    [30, 10, 5].map((hz) => Math.round(runs.filter((run) => run.hz === hz).length / 10)),
  ).toEqual([6, 2, 1]);
  expect(runs.every(({ at }, index) => index === 0 || at - runs[index - 1].at >= 16)).toBe(true);
  stops.forEach((stop) => stop());
  expect(jest.getTimerCount()).toBe(0);
});
