import { posed } from '@/testing/physics';
import { levelOf, percentOf, zeroedAt } from './level';

const standing = (degrees) => {
  const radians = (degrees * Math.PI) / 180;
  return { x: Math.sin(radians), y: Math.cos(radians), z: 0.01 };
};

test('flat, it gives the whole tilt and its two parts', () => {
  expect(levelOf(posed(0, 10).up)).toMatchObject({ pose: 'flat', y: expect.closeTo(10) });
  const both = levelOf({ x: 0.03, y: -0.04, z: 1 });
  expect([percentOf(both['x']), percentOf(both['y']), percentOf(both.value)]).toEqual(
    [3, -4, 5].map((percent) => expect.closeTo(percent)),
  );
});

test.each([0, 1, -1, 2])('on edge %i, it gives the lean from that edge', (quarter) => {
  const level = levelOf(standing(quarter * 90 - 3));
  expect(level).toMatchObject({
    pose: 'upright',
    lean: expect.closeTo(-3),
    value: expect.closeTo(3),
  });
  expect(level['quarter'] + 0).toBe(quarter);
});

test.each([44, 46, 60, 74, -60, 120])('lying on a slope of %i°, it gives the slope', (pitch) => {
  const slope = Math.min(Math.abs(pitch), 180 - pitch);
  expect(levelOf(posed(0, pitch).up).value).toBeCloseTo(slope);
  expect(levelOf(posed(0, pitch, 0, 70).up).value).toBeCloseTo(slope);
});

test.each([76, 88, 95])('against a wall at %i°, it gives the lean of the wall', (pitch) => {
  expect(levelOf(posed(0, pitch).up)).toMatchObject({
    recline: expect.closeTo(90 - pitch),
    value: expect.closeTo(Math.abs(90 - pitch)),
  });
});

test('each pose keeps its own zero, and a slope is refused as one', () => {
  const bump = { x: 0.01, y: 0.02, z: 1 };
  const flat = zeroedAt(levelOf(bump));
  const both = zeroedAt(levelOf(standing(90.6), flat), flat);
  expect(levelOf(bump, both).value).toBeCloseTo(0);
  expect(levelOf(standing(92.6), both).value).toBeCloseTo(2);
  expect(() => zeroedAt(levelOf(posed(0, 12).up))).toThrow('too far from level');
  expect(levelOf({ x: 0, y: 0, z: 0.01 })).toBeNull();
});
