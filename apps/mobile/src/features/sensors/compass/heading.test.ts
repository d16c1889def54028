import fc from 'fast-check';
import { posed } from '@/testing/physics';
import { shorterTurn } from '../kit/angles';
import { compassPoint, DisturbanceWatch, headingOf, pointerOf } from './heading';

test('with north on its left, the phone points east', () => {
  expect(headingOf({ x: 0, y: 0, z: 1 }, { x: -20, y: 0, z: -43 })).toBeCloseTo(90);
});

const within = (min, max) => fc.integer({ min, max });
const errorAt = (truth, ...pose) => {
  const { up, field } = posed(truth, ...pose);
  return shorterTurn(truth, headingOf(up, field));
};

test.each([
  ['flat', within(-45, 45), within(-45, 45), within(0, 0)],
  ['raised until it faces down', within(-60, 180), within(0, 0), within(0, 0)],
  ['upright and leaning, on any edge', within(70, 110), within(0, 0), within(-180, 180)],
])('%s, it keeps the way that the user faces', (_name, pitch, roll, lean) => {
  const holds = fc.property(within(0, 359), pitch, roll, lean, (truth, ...pose) => {
    expect(errorAt(truth, ...pose)).toBeCloseTo(0);
  });
  fc.assert(holds, { seed: 1 });
});

// Either set of angles reaches every pose. The first gives the top's bearing, and the second the back's.
test.each([
  [{ top: 0, bottom: 180 }, within(-90, 90), within(-180, 180), within(0, 0)],
  [{ back: 0 }, within(0, 180), within(0, 0), within(-180, 180)],
])('at any pose, it is the bearing of the side that it names: %j', (turns, ...angles) => {
  const sides = fc.constantFrom('top', 'back', 'bottom');
  const holds = fc.property(sides, within(0, 359), ...angles, (before, truth, ...pose) => {
    const { up, field } = posed(truth, ...pose);
    const pointer = pointerOf(up, before);
    fc.pre(pointer in turns);
    expect(Math.abs(shorterTurn(truth, headingOf(up, field, pointer)))).toBeCloseTo(turns[pointer]);
  });
  fc.assert(holds, { seed: 1, numRuns: 1000 });
});

test('a hand that shakes between flat and upright does not swap the sides', () => {
  let pointer;
  const seen = [59, 64, 66, 61, 64, 59].map(
    (pitch) => (pointer = pointerOf(posed(0, pitch, 0, 90).up, pointer)),
  );
  expect(seen).toEqual(['top', 'top', 'back', 'back', 'back', 'top']);
});

test('there is no heading in free fall', () => {
  expect(headingOf({ x: 0, y: 0, z: 0 }, posed(0).field)).toBeNaN();
});

test('north spans the seam, and is crossed by the short way', () => {
  expect([338, 359.9, 22, 23, 270].map(compassPoint)).toEqual(['N', 'N', 'N', 'NE', 'W']);
  expect([shorterTurn(359, 1), shorterTurn(721, 359)]).toEqual([2, -2]);
});

test('a field that is not the Earth’s, or that changes, is disturbed', () => {
  const watch = new DisturbanceWatch();
  const seen = [48, 49, 62, 48, 200, 10, 48].map((field, t) => watch.isDisturbed(t / 10, field));
  expect(seen).toEqual([false, false, true, false, true, true, false]);
});
