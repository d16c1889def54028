import type { ReactElement } from 'react';
import { length, type Unit } from '@/core/units';
import { usePreferenceValue } from '@/records/preferences';
import { unitSystem } from '@/runtime/settings';
import { Hint } from '@/ui/display/states';

interface Props {
  /** Such as "Position". */
  of: string;
  metres: number | null;
  /** By Settings unless given. */
  unit?: Unit;
}

export function FixAccuracy({ of, metres, unit }: Props): ReactElement {
  const imperial = usePreferenceValue(unitSystem) === 'imperial';
  const { fromBase, symbol } = unit ?? (imperial ? length.ft : length.m);
  return (
    <Hint icon="locate">
      {metres === null
        ? 'Accuracy unknown'
        : `${of} within ${Math.ceil(fromBase(metres))} ${symbol}`}
    </Hint>
  );
}
