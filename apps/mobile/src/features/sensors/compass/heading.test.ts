import fc from 'fast-check';
import { posed } from '@/testing/physics';
import { shorterTurn } from '../kit/angles';
import { compassPoint, DisturbanceWatch, headingOf } from './heading';

test('with north on its left, the phone points east', () => {
  expect(headingOf({ x: 0, y: 0, z: 1 }, { x: -20, y: 0, z: -43 })).toBeCloseTo(90);
});

test('tilt does not move the heading', () => {
  const tilt = fc.integer({ min: -60, max: 60 });
  const holds = fc.property(fc.integer({ min: 0, max: 359 }), tilt, tilt, (truth, pitch, roll) => {
    const { up, field } = posed(truth, pitch, roll);
    expect(shorterTurn(truth, headingOf(up, field))).toBeCloseTo(0);
  });
  fc.assert(holds, { seed: 1 });
});

test.each([70, 75, 90, 100])('raised to %i°, it keeps the way that the user faces', (pitch) => {
  const { up, field } = posed(200, pitch);
  expect(headingOf(up, field)).toBeCloseTo(200);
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
