import { roundScale } from './geometry';

test.each([
  [0, 120.00000000000001, [0, 20, 40, 60, 80, 100, 120]],
  [14, 104, [0, 20, 40, 60, 80, 100, 120]],
  [-10, 40, [-10, 0, 10, 20, 30, 40]],
  [0.9277, 1.046, [0.92, 0.94, 0.96, 0.98, 1, 1.02, 1.04, 1.06]],
])('a scale from %f to %f is of round numbers', (low, high, marks) => {
  expect(roundScale(low, high)).toEqual(marks);
});
