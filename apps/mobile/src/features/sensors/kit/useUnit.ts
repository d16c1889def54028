import * as v from 'valibot';
import { haptic } from '@/device/haptics';
import { definePreference, usePreferenceValue } from '@/records/preferences';
import { unitSystem } from '@/runtime/settings';
import { useTool } from '@/widgets/ToolScreen';
import { usePreference } from '@/runtime/usePreference';
import type { ShownUnit, UnitTable } from './shownUnit';

/** The symbol of the unit that the user chose, for each tool. */
const chosenUnits = definePreference('sensorUnits', v.record(v.string(), v.string()), {});

/** This tool's unit, and what moves on to the next one where there is a choice. */
export function useUnit(units: UnitTable): [ShownUnit, (() => void) | undefined] {
  const { id } = useTool();
  const [chosen, setChosen] = usePreference(chosenUnits);
  const imperial = usePreferenceValue(unitSystem) === 'imperial';
  const unit =
    units.find(({ symbol }) => symbol === chosen[id]) ??
    units.find((each) => imperial && each.imperial) ??
    units[0];

  function next(): void {
    haptic('choose');
    setChosen({ ...chosen, [id]: (units[units.indexOf(unit) + 1] ?? units[0]).symbol });
  }
  return [unit, units.length > 1 ? next : undefined];
}
