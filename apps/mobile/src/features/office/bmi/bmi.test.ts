import { mass } from '@/core/units';
import {
  bmiRange,
  bodyMassIndex,
  describeBody,
  formatBmi,
  fromFeetAndInches,
  WEIGHT_LB,
} from './bmi';

test('metric and imperial give the same index', () => {
  expect(bodyMassIndex(180, 81)).toBeCloseTo(25, 10);
  expect(bodyMassIndex(fromFeetAndInches(5, 9), mass.lb.toBase(160)).toFixed(1)).toBe('23.6');
});

test('the imperial limits lie just inside the metric ones', () => {
  expect(WEIGHT_LB).toEqual({ min: 22.1, max: 661.3 });
  expect([fromFeetAndInches(1, 7.6), fromFeetAndInches(8, 2.5)]).toEqual([null, null]);
  expect(fromFeetAndInches(1, 7.7)).toBeCloseTo(50.04);
  expect(fromFeetAndInches(8, 2.4)).toBeCloseTo(249.94);
});

test('a height just under six feet is not 5 ft 12 in', () => {
  expect(describeBody(182.85, 81, true)).toBe('6 ft 0 in, 178.6 lb');
});

test('an exact half rounds up', () => {
  const bmi = bodyMassIndex(200, 99.8);
  expect([formatBmi(bmi), bmiRange(bmi)]).toEqual(['25.0', 'Overweight']);
});

test('the range agrees with the figure shown', () => {
  expect([18.44, 18.46, 24.96, 30].map(bmiRange)).toEqual([
    'Underweight',
    'Healthy weight',
    'Overweight',
    'Obese',
  ]);
});
