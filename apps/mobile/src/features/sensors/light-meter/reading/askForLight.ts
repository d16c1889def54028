import type { NumberRules } from '@/core/numbers/parseNumber';
import { decimalMark } from '@/device/locale';
import { askForNumber } from '@/ui/dialogs/askForNumber';
import { formatIn, type ShownUnit } from '../../kit/shownUnit';
import { MOST_TYPED_LUX } from './lux';

/** For a level typed in this unit. */
export const lightRules = (unit: ShownUnit): NumberRules => ({
  min: 0,
  max: Math.round(unit.fromBase(MOST_TYPED_LUX)),
  unit: unit.symbol,
});

/** Asks in the user's unit, and gives lux. Undefined when the user closes the sheet. */
export async function askForLight(
  title: string,
  unit: ShownUnit,
  lux: number,
): Promise<number | undefined> {
  const initial = String(Number(formatIn(unit, lux))).replace('.', decimalMark());
  const answer = await askForNumber(
    { title, label: `Level in ${unit.symbol}`, initial },
    lightRules(unit),
  );
  return answer === undefined ? undefined : unit.toBase(answer);
}
