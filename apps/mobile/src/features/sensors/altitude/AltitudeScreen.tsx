import type { ReactElement } from 'react';
import { derivedSource } from '@/core/signal/source';
import { length } from '@/core/units';
import { positions } from '@/device/location';
import { seaLevelAt } from '@/device/location/seaLevel';
import { FIX_LASTS_S } from '@/device/location/types';
import { LiveGauge } from '../kit/dials/Gauge';
import { FixAccuracy } from '../kit/FixAccuracy';
import { SensorScreen } from '../kit/SensorScreen';
import type { UnitTable } from '../kit/shownUnit';

const UNITS: UnitTable = [
  { ...length.m, digits: 0 },
  { ...length.ft, digits: 0, imperial: true },
];

// With no position, since another phone may read these.
const altitudes = derivedSource(positions, () => (fix) => ({
  t: fix.t,
  altitudeAccuracy: fix.altitudeAccuracy,
  value: (fix.altitude ?? NaN) - seaLevelAt(fix.latitude, fix.longitude),
}));

export default function AltitudeScreen(): ReactElement {
  return (
    <SensorScreen
      source={altitudes}
      units={UNITS}
      windowS={60}
      staleAfterS={FIX_LASTS_S}
      leastSpan={20}
      waiting="Waiting for a height from satellites"
      calibration={{
        by: 'offset',
        largest: 200,
        message: 'Enter the true height of this place, from a map or a sign.',
        min: -500,
        max: 9000,
      }}
      status={({ sample, unit }) =>
        sample && <FixAccuracy of="Above sea level," metres={sample.altitudeAccuracy} unit={unit} />
      }
      dial={(live) => <LiveGauge live={live} high={600} />}
    />
  );
}
