import { acceptTap, guardedPlace } from './doubleTap';

jest.useFakeTimers();
let start = 0;

test.each([
  ['the same place, 150 ms later', {}, { atMs: 150 }, false],
  ['a finger that strays a little', {}, { x: 112, y: 91, atMs: 200 }, false],
  ['the next control along', {}, { x: 144, atMs: 150 }, true],
  ['a deliberate second tap', {}, { atMs: 400 }, true],
  ['a stepper', { repeating: 'More' }, { repeating: 'More', atMs: 100 }, true],
  ['a stepper that has become Remove', { repeating: 'Fewer' }, { atMs: 100 }, false],
  ['a keypad that has just opened', {}, { repeating: 'Power', atMs: 100 }, false],
])('%s', (_name, first, second, accepted) => {
  start += 10_000;
  expect(acceptTap({ x: 100, y: 100, atMs: start, ...first })).toBe(true);
  expect(acceptTap({ x: 100, y: 100, ...second, atMs: start + second.atMs })).toBe(accepted);
});

test('the place is covered only for the time of a double tap', () => {
  acceptTap({ x: 5, y: 6, atMs: 0 });
  expect(guardedPlace.get()).toMatchObject({ x: 5, y: 6 });
  jest.advanceTimersByTime(350);
  expect(guardedPlace.get()).toBeNull();
});
