import { length, mass } from '@/core/units';
import { shownNumber } from '../kit/shownNumber';

export const HEIGHT_CM = { min: 50, max: 250 };
export const WEIGHT_KG = { min: 10, max: 300 };

const tenths = (value: number, round = Math.round): number => round(value * 10) / 10;

export const toPounds = (kg: number): number => tenths(mass.lb.fromBase(kg));

/** Rounded inwards, so that whatever is allowed in pounds is allowed in kilograms too. */
export const WEIGHT_LB = {
  min: tenths(mass.lb.fromBase(WEIGHT_KG.min), Math.ceil),
  max: tenths(mass.lb.fromBase(WEIGHT_KG.max), Math.floor),
};

export const imperialHeightRange = (): string =>
  `1 ft ${shownNumber(7.7)} in to 8 ft ${shownNumber(2.4)} in`;

/** Null outside the allowed range. */
export function fromFeetAndInches(feet: number, inches: number): number | null {
  const cm = length.cm.fromBase(length.ft.toBase(feet) + length.in.toBase(inches));
  return cm >= HEIGHT_CM.min && cm <= HEIGHT_CM.max ? cm : null;
}

export function toFeetAndInches(cm: number): { feet: number; inches: number } {
  const inches = tenths(length.in.fromBase(length.cm.toBase(cm)));
  return { feet: Math.floor(inches / 12), inches: tenths(inches % 12) };
}

export function describeBody(heightCm: number, weightKg: number, imperial: boolean): string {
  if (!imperial) return `${shownNumber(tenths(heightCm))} cm, ${shownNumber(tenths(weightKg))} kg`;
  const { feet, inches } = toFeetAndInches(heightCm);
  return `${feet} ft ${shownNumber(inches)} in, ${shownNumber(toPounds(weightKg))} lb`;
}

export function bodyMassIndex(heightCm: number, weightKg: number): number {
  return weightKg / (heightCm / 100) ** 2;
}

/** Half up, as on paper: 200 cm and 99.8 kg make 24.95, which a float holds as a little less. */
const rounded = (bmi: number): number => tenths(bmi + 1e-9);

export const formatBmi = (bmi: number): string => shownNumber(rounded(bmi).toFixed(1));

/** The World Health Organization's adult ranges, judged on the value as shown. */
export function bmiRange(bmi: number): string {
  const shown = rounded(bmi);
  if (shown < 18.5) return 'Underweight';
  if (shown < 25) return 'Healthy weight';
  return shown < 30 ? 'Overweight' : 'Obese';
}
