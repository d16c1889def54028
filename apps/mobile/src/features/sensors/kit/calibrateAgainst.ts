import { UserError } from '@/core/errors';
import { askToConfirm } from '@/ui/dialogs';
import { askForNumber } from '@/ui/dialogs/askForNumber';
import { formatIn, type ShownUnit } from './shownUnit';
import type { Correction } from './useCalibration';

export interface ReferenceCalibration {
  /** `offset` and `factor` ask for the true value. `zero` takes the present reading as 0. */
  by: 'offset' | 'factor' | 'zero';
  /** The most that a working sensor is out by: an offset in base units, or a factor either way. */
  largest: number;
  /** For a factor: the reading must be above this, in base units, or its noise would be scaled up. */
  leastReading?: number;
  /** Tells the user what to compare with, or how to place the phone. */
  message?: string;
  /** The true values that are believed, in base units. */
  min?: number;
  max?: number;
}

/** Asks what the reading should be. Undefined if the user backs out. */
export async function calibrateAgainst(
  { by, largest, leastReading = 0, message, min, max }: ReferenceCalibration,
  unit: ShownUnit,
  rawNow: () => number | undefined,
): Promise<Correction | undefined> {
  const shown = (base: number): string => `${formatIn(unit, base)} ${unit.symbol}`;

  function reading(): number {
    const raw = rawNow();
    if (raw === undefined) throw new UserError('Wait for a reading, then calibrate.');
    if (by === 'factor' && raw <= leastReading) {
      throw new UserError(`Calibrate while the reading is above ${shown(leastReading)}.`);
    }
    return raw;
  }
  const first = reading();

  function problemWith(truth: number, raw: number): string | undefined {
    const change = by === 'factor' ? Math.max(truth / raw, raw / truth) : Math.abs(truth - raw);
    if (change <= largest) return undefined;
    return `The sensor reads ${shown(raw)}, too far from ${shown(truth)} to calibrate.`;
  }

  async function askForTruth(): Promise<number | undefined> {
    if (by === 'zero') {
      const agreed = await askToConfirm({ title: 'Calibrate', message, confirm: 'Set to zero' });
      return agreed ? 0 : undefined;
    }
    const limit = (base?: number): number | undefined =>
      base === undefined ? undefined : Number(formatIn(unit, base));
    const rules = { min: limit(min), max: limit(max), above: by === 'factor' ? 0 : undefined };
    const answer = await askForNumber(
      {
        title: 'Calibrate',
        message: message ?? 'Enter what a meter that you trust reads here and now.',
        label: `True value in ${unit.symbol}`,
      },
      { ...rules, unit: unit.symbol },
      (typed) => problemWith(unit.toBase(typed), rawNow() ?? first),
    );
    return answer === undefined ? undefined : unit.toBase(answer);
  }

  const truth = await askForTruth();
  if (truth === undefined) return undefined;
  const raw = reading();
  const problem = problemWith(truth, raw);
  if (problem) throw new UserError(problem);
  return by === 'factor' ? { factor: truth / raw } : { offset: truth - raw };
}
