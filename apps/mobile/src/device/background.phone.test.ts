import { NativeModules } from 'react-native';
import { keepRunning } from './background';

test('one service runs for any number of holds, and is never stopped before it has started', async () => {
  jest.useFakeTimers();
  const { start, stop } = NativeModules.RNBackgroundActions;
  const [first, second] = [keepRunning(), keepRunning()];
  await jest.advanceTimersByTimeAsync(10);
  expect(start.mock.calls).toEqual([
    [expect.objectContaining({ foregroundServiceType: ['connectedDevice'] })],
  ]);
  first();
  second();
  await jest.advanceTimersByTimeAsync(1000);
  expect(stop).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1500);
  expect(stop).toHaveBeenCalledTimes(1);
});
