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
