import { sexagesimal } from './coordinates';

test('seconds that round up carry into minutes and degrees', () => {
  expect(sexagesimal(-33.856784, 'NS')).toBe('33° 51′ 24.4″ S');
  expect(sexagesimal(9.999999, 'EW')).toBe('10° 0′ 0.0″ E');
});
