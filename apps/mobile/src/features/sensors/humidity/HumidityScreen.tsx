import type { ReactElement } from 'react';
import { scaledUnit } from '@/core/units';
import { sensors } from '@/device/sensors';
import { LiveGauge } from '../kit/dials/Gauge';
import { SensorScreen } from '../kit/SensorScreen';
import type { UnitTable } from '../kit/shownUnit';

const UNITS: UnitTable = [
  { ...scaledUnit('%', 'Percent', 1), digits: 0 },
  { ...scaledUnit('of 1', 'Fraction of saturation', 100), digits: 2 },
];

export default function HumidityScreen(): ReactElement {
  return (
    <SensorScreen
      source={sensors.hygrometer}
      units={UNITS}
      bounds={[0, 100]}
      leastSpan={5}
      calibration={{ by: 'offset', largest: 25, min: 0, max: 100 }}
      dial={(live) => <LiveGauge live={live} high={100} />}
    />
  );
}
