import type { ReactElement } from 'react';
import { derivedSource } from '@/core/signal/source';
import { magnitude } from '@/core/signal/vector';
import { Hint } from '@/ui/display/states';
import { LiveGauge } from '../kit/dials/Gauge';
import { ambientField, FIELD_UNITS } from '../kit/magnetic/field';
import { MagneticScreen } from '../kit/magnetic/MagneticScreen';

const strengths = derivedSource(ambientField, () => (field) => ({
  t: field.t,
  value: magnitude(field),
}));

export default function EmfDetectorScreen(): ReactElement {
  return (
    <MagneticScreen
      source={strengths}
      units={FIELD_UNITS}
      leastSpan={10}
      status={<Hint>Sees only static and slow magnetic fields</Hint>}
      dial={(live) => <LiveGauge live={live} high={140} />}
    />
  );
}
