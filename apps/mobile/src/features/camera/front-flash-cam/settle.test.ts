import { frameOf } from '@/testing/scenes';
import { exposureSettled } from './settle';

async function secondsWaited(level) {
  let n = 0;
  await exposureSettled({
    grabPixels: async () => ({ ...frameOf(() => level(n / 30), 2, 2), time: 70 + n++ / 30 }),
  });
  return n / 30;
}

test('it waits for the backlight, then for a steady picture, but not for ever', async () => {
  expect(await secondsWaited(() => 20)).toBeCloseTo(0.75, 1);
  expect(await secondsWaited((t) => 250 - 100 * Math.min(t, 1.2))).toBeCloseTo(1.55, 1);
  expect(await secondsWaited((t) => 120 + 50 * Math.sin(20 * t))).toBeCloseTo(2.55, 1);
});
