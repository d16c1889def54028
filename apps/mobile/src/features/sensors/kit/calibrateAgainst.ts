import { UserError } from '@/core/errors';
import { askToConfirm } from '@/ui/dialogs';
import { askForNumber } from './askForNumber';
import { formatIn, type ShownUnit } from './shownUnit';
import type { Correction } from './useCalibration';

export interface ReferenceCalibration {
  /** `offset` and `factor` ask for the true value. `zero` takes the present reading as 0. */
  by: 'offset' | 'factor' | 'zero';
  /** Tells the user what to compare with, or how to place the phone. */
  message?: string;
  /** The true values that are believed, in base units. */
  min?: number;
  max?: number;
}

/** Asks what the reading should be. Undefined if the user backs out. */
export async function calibrateAgainst(
  { by, message, min, max }: ReferenceCalibration,
  unit: ShownUnit,
  rawNow: () => number | undefined,
): Promise<Correction | undefined> {
  function reading(): number {
    const raw = rawNow();
    if (raw === undefined) throw new UserError('Wait for a reading, then calibrate.');
    if (by === 'factor' && raw <= 0) throw new UserError('Calibrate while the reading is above 0.');
    return raw;
  }
  reading();

  if (by === 'zero') {
    const agreed = await askToConfirm({ title: 'Calibrate', message, confirm: 'Set to zero' });
    return agreed ? { offset: -reading() } : undefined;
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
  );
  if (answer === undefined) return undefined;
  const truth = unit.toBase(answer);
  return by === 'factor' ? { factor: truth / reading() } : { offset: truth - reading() };
}
