import { greyLevels } from '@/core/images/pixels';
import { statsOf } from '@/core/signal/stats';
import { frameOf, randomFrom, room } from '@/testing/scenes';
import { FRAMES, Stack } from './stack';

const [WIDTH, HEIGHT] = [256, 192];
// A flat band across a dark room, to measure noise on.
const dark = (x, y) => (y >= 80 && y < 120 ? 25 : room(x + 99, y + 99, 16) / 4);

function stacked(noise, shake) {
  const random = randomFrom(4);
  const shots = Array.from({ length: FRAMES }, (_, n) => {
    const [dx, dy] = [0, 0].map(() => (n ? Math.round(shake * random.normal()) : 0));
    return frameOf((x, y) => dark(x + dx, y + dy) + noise * random.normal(), WIDTH, HEIGHT);
  });
  const stack = new Stack(shots[0]);
  shots.slice(1).forEach((shot) => stack.add(shot));
  return { plain: greyLevels(shots[0]), night: greyLevels({ data: stack.brightened() }) };
}

test('a shaky stack is over twice as bright as one frame, with less noise and no blur', () => {
  const { plain, night } = stacked(5, 3);
  const band = (levels) => statsOf(levels.subarray(84 * WIDTH, 116 * WIDTH));
  expect(band(night).mean).toBeGreaterThan(2 * band(plain).mean);
  expect(band(night).spread).toBeLessThan(0.8 * band(plain).spread);
  const sharp = stacked(0, 0).night;
  expect(statsOf(Array.from(night, (level, at) => level - sharp[at])).rms).toBeLessThan(4);
});

test('black stays black, and white stays white', () => {
  for (const level of [0, 255]) {
    const stack = new Stack(frameOf(() => level));
    expect([...stack.brightened().slice(0, 4)]).toEqual([level, level, level, 255]);
  }
});
