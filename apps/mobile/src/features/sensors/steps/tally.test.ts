import { isUncounted, stepsSince, totalsFor } from './tally';

const at = (day, hour) => new Date(2027, 0, day, hour).getTime();
const reading = (day, hour, count, boot = 1, bootedAt = at(1, 0)) => ({
  boot,
  bootedAt,
  at: at(day, hour),
  count,
});

test('distance and calories follow stride and weight', () => {
  const { distanceM, kcal } = totalsFor('2027-01-05', 10_000, { strideM: 0.8, weightKg: 87.5 });
  expect([distanceM, kcal]).toEqual([8000, 500]);
});

test.each([
  ['a first total of unknown age', undefined, reading(5, 9, 7000), { '05': 0 }],
  ['a first total begun today', undefined, reading(5, 9, 700, 1, at(5, 7)), { '05': 700 }],
  ['steps within a day', reading(5, 9, 700), reading(5, 12, 950), { '05': 250 }],
  ['a gap over midnight', reading(5, 21, 0), reading(6, 1, 400), { '05': 300, '06': 100 }],
  ['a gap of days', reading(5, 12, 0), reading(7, 12, 1001), { '05': 250, '06': 501, '07': 250 }],
  ['a restart', reading(5, 9, 700), reading(6, 9, 900, 2, at(6, 7)), { '06': 900 }],
  ['a counter that reset by itself', reading(5, 9, 700), reading(5, 10, 30), { '05': 30 }],
  ['a clock set back', reading(6, 9, 700), reading(5, 9, 750), { '05': 50 }],
])('%s', (_name, last, now, days) => {
  const counted = stepsSince(last, now).map(([id, steps]) => [id.slice(-2), steps]);
  expect(Object.fromEntries(counted)).toEqual(days);
});

test('only notes that are later than the last count are uncounted', () => {
  const notes = [
    reading(5, 8, 600, 2),
    reading(5, 9, 700, 2),
    reading(9, 9, 650, 2),
    reading(9, 9, 9000, 1),
    reading(5, 10, 700, 2),
    reading(4, 9, 5, 3),
  ];
  const uncounted = notes.map((note) => isUncounted(note, reading(5, 9, 700, 2)));
  expect(uncounted).toEqual([false, false, false, false, true, true]);
});
