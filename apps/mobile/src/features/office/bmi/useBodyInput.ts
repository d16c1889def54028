import { mass } from '@/core/units';
import { useNumberInput, type NumberInput } from '@/ui/fields/NumberField';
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
  /** Fills the other system's fields from these. What is empty or refused here is emptied there. */
  carryOver: () => void;
}

const HALF_TENTH_INCH_CM = 0.13;
const HALF_TENTH_POUND_KG = 0.023;

/** What differs only by rounding stays as typed, or 180 cm would come back as 180.1. */
function carryInto(input: NumberInput, value: number | null, rounding: number): void {
  if (!value) input.reset();
  else if (Math.abs(value - (input.value ?? 0)) > rounding) input.reset(Number(value.toFixed(1)));
}

/** Height and weight, typed in either system. */
export function useBodyInput(imperial: boolean): BodyInput {
  const cm = useNumberInput({ ...HEIGHT_CM, unit: 'cm' });
  const kg = useNumberInput({ ...WEIGHT_KG, unit: 'kg' });
  // Whole feet only, since people type 5.11 for 5 ft 11 in.
  const feet = useNumberInput({ min: 0, integer: true, unit: 'ft' });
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
        carryInto(cm, heightCm, HALF_TENTH_INCH_CM);
        carryInto(kg, weightKg, HALF_TENTH_POUND_KG);
        return;
      }
      const height = heightCm ? toFeetAndInches(heightCm) : undefined;
      feet.reset(height?.feet);
      inches.reset(height?.inches);
      pounds.reset(weightKg ? toPounds(weightKg) : undefined);
    },
  };
}
