import type { Unit } from '@/core/units';
import type { Option } from '@/ui/dialogs';

export function unitOptions(units: Unit[]): Option<Unit>[] {
  return units.map((unit) => ({ value: unit, label: unit.name, detail: unit.symbol }));
}
