import { frameOf, randomFrom, room } from '@/testing/scenes';
import { hasMoved } from './motion';

const random = randomFrom(3);
const seen = (scene, noise = 3) => frameOf((x, y) => scene(x, y) + noise * random.normal());
const withThing =
  (left, size, scene = room) =>
  (x, y) =>
    x >= left && x < left + size && y >= 12 && y < 12 + size ? 250 : scene(x, y);
const window = (x, y) => room(x, y) * (x < 20 ? 3 : 1);

test.each([
  ['sensor noise', room, room, 3],
  ['the heavy noise of a dark room', (x, y) => room(x, y) / 3, (x, y) => room(x, y) / 3, 14],
  ['a brighter exposure', room, (x, y) => room(x, y) * 1.6, 3],
  ['a darker exposure', room, (x, y) => room(x, y) * 0.5, 3],
  ['another tone curve', room, (x, y) => 255 * (room(x, y) / 255) ** 0.6, 3],
  ['detail coming out of a burnt window', window, (x, y) => window(x, y) * 0.5, 3],
])('%s is not motion, even at full sensitivity', (_title, before, after, noise) => {
  for (let round = 0; round < 20; round++) {
    expect(hasMoved(seen(before, noise), seen(after, noise), 1)).toBe(false);
  }
});

test('a brighter exposure is not motion where it burns out one colour only', () => {
  const painted = (gain) =>
    frameOf((x, y) => (x < 20 ? [250, 60 * gain, 40 * gain] : 0.7 * gain * room(x, y)));
  expect(hasMoved(painted(1), painted(1.6), 1)).toBe(false);
});

test.each([
  ['a dark coat', () => 30],
  ['a patterned one', (x, y) => room(x + 90, y, 5)],
])('%s that suddenly fills most of the picture is motion', (_title, coat) => {
  const wall = (_x, y) => 130 + y;
  const hidden = (x, y) => (x < 44 ? coat(x, y) : wall(x, y));
  expect(hasMoved(seen(wall), seen(hidden), 0.3)).toBe(true);
});

test('a large thing always counts, and a small one only at high sensitivity', () => {
  const moved = (size, sensitivity, gain = 1) =>
    hasMoved(
      seen(room),
      seen((x, y) => withThing(20, size)(x, y) * gain),
      sensitivity,
    );
  expect([moved(24, 0), moved(6, 0), moved(6, 1), moved(12, 0.6, 0.7)]).toEqual([
    true,
    false,
    true,
    true,
  ]);
});
