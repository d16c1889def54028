import { outlineOf, placeOf, reachOf, taperThrough } from './circleGeometry';
import { GripTracker } from './grip';

const SCALE = { middle: 0, radius: 90, reach: 0.9 };

test('straight braking and one corner enclose a triangle, with braking up', () => {
  const used = new GripTracker();
  used.add(0, { ahead: -0.8, right: 0 });
  used.add(0, { ahead: -0.1, right: 0.1 });
  used.add(0, { ahead: 0, right: 0.6 });
  expect(reachOf(used.grip.envelope)).toBeCloseTo(0.9);
  expect(outlineOf(used.grip.envelope, SCALE)).toBe('M0,0L60,0L0,-80Z');
});

test('a trail widens towards the present, and one at a standstill is a point', () => {
  const trail = [0, 0.5].map((right) => placeOf({ ahead: 0, right }, SCALE));
  expect(taperThrough(trail, 8)).toBe('M0,0L50,-2L50,2L0,0Z');
  expect(taperThrough([trail[1], trail[1]], 8)).toBe('M50,0L50,0L50,0L50,0Z');
});
