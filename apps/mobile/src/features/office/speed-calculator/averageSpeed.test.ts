import { speed } from '@/core/units';
import { averageSpeed, formatSpeed } from './averageSpeed';

test('is distance over time', () => {
  expect(formatSpeed(averageSpeed(150_000, 5400), speed.kmh)).toBe('100');
  expect(formatSpeed(averageSpeed(100, 9.58), speed.mph)).toBe('23.35');
  expect(formatSpeed(averageSpeed(1, 3600), speed.kmh)).toBe('0.001');
  expect(averageSpeed(0, 10)).toBe(0);
});

test.each([0, -1, 1e-320])('has no answer for %d seconds', (seconds) => {
  expect(averageSpeed(100, seconds)).toBeNull();
});
