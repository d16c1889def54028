import { formatBytes, formatClock, formatFixed, formatSpan } from './format';

test('a reading just under zero has no minus sign', () => {
  expect([formatFixed(-0.004, 2), formatFixed(-0.006, 2)]).toEqual(['0.00', '-0.01']);
});

test('sizes roll over to the next unit when they round up', () => {
  expect([0, 999, 4_200_000, 999_700, 812e6].map(formatBytes)).toEqual([
    '0 B',
    '999 B',
    '4.2 MB',
    '1.0 MB',
    '812 MB',
  ]);
});

test('times', () => {
  expect([187, 3787].map(formatClock)).toEqual(['3:07', '1:03:07']);
  expect([24, 59.7, 7800, 273_600].map(formatSpan)).toEqual([
    '24 s',
    '1 min',
    '2 h 10 min',
    '3 d 4 h',
  ]);
});
