import { judge } from '../../lib/targets';

/** NaN, for a run without a time, counts as the worst. */
export const ninetyFifth = (errors: number[]): number =>
  Float64Array.from(errors).sort()[Math.ceil(0.95 * errors.length) - 1] ?? NaN;

export function judgeInside(name: string, inside: boolean[]): void {
  const share = inside.filter(Boolean).length / inside.length;
  judge(
    `${name} inside the stated uncertainty`,
    `${Math.round(100 * share)}%`,
    '90% at least',
    share >= 0.9,
  );
}
