import fc from 'fast-check';
import { add, direction, magnitude, scale, subtract } from '@/core/signal/vector';
import { corrected, correctedAtRest, storedAxes, UNCORRECTED } from './correction';
import { FACES, fitSixFaces, PoseCollector } from './sixFaces';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const vector = (min, max) =>
  fc.record({ x: between(min, max), y: between(min, max), z: between(min, max) });

/** Each pose is held for 1.6 s by a trembling hand, then turned away from. */
function collected(poses, { bias, gain } = UNCORRECTED) {
  const collector = new PoseCollector();
  let t = 0;
  for (const pose of poses) {
    for (let n = 0; n < 200; n++, t += 0.01) {
      const shake = n < 160 ? 0.008 * Math.sin(t * 50.3) : 0.4 * Math.sin(n);
      const read = (axis) => (pose[axis] + shake) / gain[axis] + bias[axis];
      collector.add({ t, x: read('x'), y: read('y'), z: read('z') });
    }
  }
  return collector.means;
}

test('six leaning, hand-held poses give back the bias and gain of each axis', () => {
  const leans = fc.array(vector(-0.25, 0.25), { minLength: 6, maxLength: 6 });
  fc.assert(
    fc.property(vector(-0.06, 0.06), vector(0.96, 1.04), leans, (bias, gain, lean) => {
      const poses = FACES.map(({ up }, index) => direction(add(up, lean[index])));
      const fit = fitSixFaces(collected(poses, { bias, gain }));
      expect(magnitude(subtract(fit.bias, bias))).toBeLessThan(0.001);
      expect(magnitude(subtract(fit.gain, gain))).toBeLessThan(0.001);
    }),
    { seed: 3, numRuns: 40 },
  );
});

test('further poses show axes that are not square', () => {
  const slanted = [
    [1, 1, 0],
    [-1, 1, 0],
    [0, 1, 1],
    [1, 0, 1],
  ].map(([x, y, z]) => direction({ x, y, z }));
  const skewed = [...FACES.map(({ up }) => up), ...slanted].map((pose) => ({
    ...pose,
    x: pose.x + 0.02 * pose.y,
  }));
  expect(fitSixFaces(collected(skewed)).skew.z).toBeCloseTo(-0.01, 3);
});

test('missing faces are named', () => {
  const poses = FACES.map(({ up }) => up).filter(({ x, z }) => z !== -1 && x !== -1);
  expect(() => fitSixFaces(collected(poses))).toThrow('Still missing: screen down, left edge up.');
});

test('poses taken under different loads are refused', () => {
  const poses = FACES.map(({ up }) => up);
  expect(() => fitSixFaces(collected([...poses, scale(poses[0], 1.1)]))).toThrow('do not agree');
});

test('calibrating at rest makes that pose read 1 g and keeps the gain', () => {
  const before = { bias: { x: 0.01, y: 0, z: 0 }, gain: { x: 1.02, y: 1, z: 0.99 } };
  const pose = { x: 0.6, y: 0.1, z: 0.87 };
  const after = correctedAtRest(pose, before);
  expect(magnitude(corrected(pose, after))).toBeCloseTo(1, 9);
  expect(after.gain).toEqual(before.gain);
  expect(() => correctedAtRest({ x: 0, y: 0, z: 1.4 }, before)).toThrow(
    '1.39 g, so it is not at rest',
  );
});

test('a recording keeps an axis at the limit as it came', () => {
  const correction = { bias: { x: 0.5, y: 0.5, z: 0.5 }, gain: UNCORRECTED.gain };
  expect(storedAxes({ x: -4, y: 2, z: 1 }, correction, 4)).toEqual([-4, 1.5, 0.5]);
  expect(storedAxes({ x: 8, y: 2, z: 11 }, correction, null)).toEqual([8, 1.5, 10.5]);
});

test('a calibration carries no stored axis past the sensor’s limit', () => {
  const strong = { bias: { x: 0, y: 0, z: 0 }, gain: { x: 1.25, y: 1.25, z: 1.25 } };
  expect(storedAxes({ x: 7.9, y: -7.9, z: 4 }, strong, 8)).toEqual([7.9, -7.9, 5]);
});
