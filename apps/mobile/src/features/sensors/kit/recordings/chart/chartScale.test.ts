import fc from 'fast-check';
import { linearScale, logarithmicScale, spanAround, timeTicks } from './chartScale';

test('each scale holds its values under a few distinct labels, for flat and zero data too', () => {
  const value = fc.oneof(fc.constant(0), fc.double({ min: -20, max: 2e5, noNaN: true }));
  fc.assert(
    fc.property(value, value, (a, b) => {
      const [low, high] = [Math.min(a, b), Math.max(a, b)];
      for (const { height, ticks } of [linearScale(low, high), logarithmicScale(low, high)]) {
        expect(height(low)).toBeGreaterThanOrEqual(-1e-9);
        expect(height(high)).toBeLessThanOrEqual(1 + 1e-9);
        expect(new Set(ticks.map(({ label }) => label)).size).toBe(ticks.length);
        expect(ticks.length).toBeLessThanOrEqual(8);
      }
    }),
    { seed: 4, numRuns: 300 },
  );
});

test('time is marked by the stopwatch, or by the clock for a long dated recording', () => {
  const labels = (recording, from, to) =>
    timeTicks(recording, { from, to }, 4).map(({ label }) => label);
  expect(labels({ start: null, durationS: 90 }, 59.9, 60.25)).toEqual([
    '0:59.9',
    '1:00.0',
    '1:00.1',
    '1:00.2',
  ]);
  const start = { epochMs: Date.UTC(2026, 5, 1, 8, 20), written: true };
  expect(labels({ start, durationS: 9e4 }, 0, 14_400)).toEqual([
    '09:00',
    '10:00',
    '11:00',
    '12:00',
  ]);
});

test('zooming never leaves the recording', () => {
  const whole = { from: 0, to: 10 };
  expect(spanAround(whole, 9.5, 4)).toEqual({ from: 6, to: 10 });
  expect(spanAround(whole, 2, 50)).toEqual(whole);
});
