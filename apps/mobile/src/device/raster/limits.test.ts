import fc from 'fast-check';
import { gifDelays, MAX_PIXELS, MAX_SIDE, pixelsFor } from './limits';

test('a picture within the limits gets the scale that was asked for', () => {
  expect(pixelsFor({ width: 300, height: 200 }, 4)).toEqual({
    width: 1200,
    height: 800,
    capped: false,
  });
});

test('no picture passes the limits', () => {
  const side = fc.integer({ min: 1, max: 200_000 });
  fc.assert(
    fc.property(side, side, fc.integer({ min: 1, max: 4 }), (width, height, scale) => {
      const pixels = pixelsFor({ width, height }, scale);
      expect(pixels.width * pixels.height).toBeLessThanOrEqual(MAX_PIXELS);
      expect(Math.max(pixels.width, pixels.height)).toBeLessThanOrEqual(MAX_SIDE);
    }),
    { seed: 1 },
  );
});

test('a second of frames lasts a second at every rate', () => {
  for (let fps = 1; fps <= 24; fps++) {
    const delays = gifDelays(Array(fps).fill(1000 / fps));
    expect(delays.reduce((sum, delay) => sum + delay)).toBe(1000);
    expect(delays.every((delay) => delay % 10 === 0 && delay >= 40)).toBe(true);
  }
});
