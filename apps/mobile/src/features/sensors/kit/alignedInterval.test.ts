import { alignedInterval } from './alignedInterval';

test('tasks keep their pace, and a slower one always shares a turn with a faster', () => {
  jest.useFakeTimers();
  const [fast, slow]: number[][] = [[], []];
  const stopFast = alignedInterval(5, () => fast.push(performance.now()));
  jest.advanceTimersByTime(70);
  const stopSlow = alignedInterval(2.5, () => slow.push(performance.now()));
  jest.advanceTimersByTime(3930);
  expect([fast.length, slow.length]).toEqual([20, 10]);
  expect(fast).toEqual(expect.arrayContaining(slow));
  stopFast();
  stopSlow();
  expect(jest.getTimerCount()).toBe(0);
});

test('a late task keeps its pace between the turns of the others', () => {
  jest.useFakeTimers();
  const times: number[] = [];
  const stop = alignedInterval(2.5, () => times.push(performance.now() % 400), 100);
  jest.advanceTimersByTime(1200);
  stop();
  expect(times).toEqual([100, 100, 100]);
});
