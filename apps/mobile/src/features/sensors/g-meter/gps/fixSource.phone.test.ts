import { watchPositionAsync } from 'expo-location';
import { Platform } from 'react-native';
import { trackFixes } from './fixSource';

jest.mock('expo-location', () => ({
  Accuracy: {},
  hasServicesEnabledAsync: async () => true,
  watchPositionAsync: jest.fn(async () => ({ remove() {} })),
}));

test('fixes keep the receiver’s spacing however late they come, and an unknown course is none', () => {
  const fixes = [];
  const stop = trackFixes.subscribe((fix) => fixes.push(fix));
  const [, send] = (watchPositionAsync as jest.Mock).mock.lastCall;
  const [start, clock] = [Date.now(), jest.spyOn(performance, 'now')];
  const unknown = Platform.OS === 'android' ? 0 : -1;
  for (const [second, lateMs] of [100, 450, 180].entries()) {
    clock.mockReturnValue(second * 1000 + lateMs);
    const coords = {
      latitude: 1,
      longitude: 2,
      accuracy: 4,
      speed: 9,
      heading: second ? 90 : unknown,
    };
    send({ coords, timestamp: start + second * 1000 });
  }
  stop();
  clock.mockRestore();
  expect(fixes).toMatchObject(
    [NaN, 90, 90].map((bearing, second) => ({ t: expect.closeTo(second + 0.1), bearing })),
  );
});
