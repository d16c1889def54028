import { mass } from '@/core/units';
import { useNumberInput, type NumberInput } from '@/ui/NumberField';
import {
  fromFeetAndInches,
  HEIGHT_CM,
  imperialHeightRange,
  toFeetAndInches,
  toPounds,
  WEIGHT_KG,
  WEIGHT_LB,
} from './bmi';

interface BodyInput extends Record<'cm' | 'kg' | 'feet' | 'inches' | 'pounds', NumberInput> {
  heightCm: number | null;
  weightKg: number | null;
  /** Shows what is missing. */
  check: () => void;
  /** Fills the other system's fields from these. */
  carryOver: () => void;
}

/** Height and weight, typed in either system. */
export function useBodyInput(imperial: boolean): BodyInput {
  const cm = useNumberInput({ ...HEIGHT_CM, unit: 'cm' });
  const kg = useNumberInput({ ...WEIGHT_KG, unit: 'kg' });
  const feet = useNumberInput({ min: 0, unit: 'ft' });
  const inches = useNumberInput({ min: 0, unit: 'in' });
  const pounds = useNumberInput({ ...WEIGHT_LB, unit: 'lb' });

  const given = (feet.value ?? inches.value) !== null && !feet.error && !inches.error;
  const imperialCm = given ? fromFeetAndInches(feet.value ?? 0, inches.value ?? 0) : null;
  const heightCm = imperial ? imperialCm : cm.value;
  const weightKg = imperial ? pounds.value && mass.lb.toBase(pounds.value) : kg.value;

  return {
    cm,
    kg,
    feet: given && !imperialCm ? { ...feet, error: `Enter ${imperialHeightRange()}` } : feet,
    inches,
    pounds,
    heightCm,
    weightKg,
    check() {
      for (const input of imperial ? [pounds] : [cm, kg]) input.check();
      if (imperial && inches.value === null) feet.check();
    },
    carryOver() {
      if (imperial) {
        if (heightCm) cm.reset(Number(heightCm.toFixed(1)));
        if (weightKg) kg.reset(Number(weightKg.toFixed(1)));
        return;
      }
      if (heightCm) {
        const height = toFeetAndInches(heightCm);
        feet.reset(height.feet);
        inches.reset(height.inches);
      }
      if (weightKg) pounds.reset(toPounds(weightKg));
    },
  };
}
