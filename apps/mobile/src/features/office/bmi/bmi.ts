export const HEIGHT_CM = { min: 50, max: 250 };
export const WEIGHT_KG = { min: 10, max: 300 };

export function bodyMassIndex(heightCm: number, weightKg: number): number {
  return weightKg / (heightCm / 100) ** 2;
}

/** The World Health Organization's adult ranges, judged on the value as shown. */
export function bmiRange(bmi: number): string {
  const shown = Number(bmi.toFixed(1));
  if (shown < 18.5) return 'Underweight';
  if (shown < 25) return 'Healthy weight';
  return shown < 30 ? 'Overweight' : 'Obese';
}
