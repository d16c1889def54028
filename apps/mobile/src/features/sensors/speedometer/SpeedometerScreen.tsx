import type { ReactElement } from 'react';
import { derivedSource } from '@/core/signal/source';
import { speed } from '@/core/units';
import { positions } from '@/device/location';
import { FIX_LASTS_S } from '@/device/location/types';
import { Text } from '@/ui/display/Text';
import { LiveGauge } from '../kit/dials/Gauge';
import { FixAccuracy } from '../kit/FixAccuracy';
import { SensorScreen } from '../kit/SensorScreen';
import { formatIn, type UnitTable } from '../kit/shownUnit';

const UNITS: UnitTable = [
  // Whole numbers on the road, and tenths at a walk.
  { ...speed.kmh, digits: (kmh) => (kmh < 9.95 ? 1 : 0) },
  { ...speed.mph, digits: 1, imperial: true },
  { ...speed.knots, digits: 1 },
];

// With no position, since another phone may read these.
const speeds = derivedSource(positions, () => (fix) => ({
  t: fix.t,
  accuracy: fix.accuracy,
  value: fix.speed ?? NaN,
}));

export default function SpeedometerScreen(): ReactElement {
  return (
    <SensorScreen
      source={speeds}
      units={UNITS}
      windowS={60}
      staleAfterS={FIX_LASTS_S}
      leastSpan={3}
      restsAtZero
      waiting="Waiting for a speed from satellites"
      calibration={{
        by: 'factor',
        largest: 1.25,
        leastReading: speed.kmh.toBase(10),
        message: 'As a passenger, enter the true, steady speed.',
      }}
      status={({ sample, unit }) =>
        sample && (
          <>
            <Text variant="strong" tone="soft" center tabular>
              {UNITS.filter((other) => other !== unit)
                .map((other) => `${formatIn(other, sample.value)} ${other.symbol}`)
                .join(' · ')}
            </Text>
            <FixAccuracy of="Position" metres={sample.accuracy} />
          </>
        )
      }
      dial={(live) => <LiveGauge live={live} high={speed.kmh.toBase(120)} />}
    />
  );
}
