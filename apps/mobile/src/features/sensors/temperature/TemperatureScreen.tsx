import type { ReactElement } from 'react';
import { temperature } from '@/core/units';
import { sensors } from '@/device/sensors';
import { LiveGauge } from '../kit/dials/Gauge';
import { SensorScreen } from '../kit/SensorScreen';
import type { UnitTable } from '../kit/shownUnit';

const UNITS: UnitTable = [
  { ...temperature.celsius, digits: 1 },
  { ...temperature.fahrenheit, digits: 1, imperial: true },
];

export default function TemperatureScreen(): ReactElement {
  return (
    <SensorScreen
      source={sensors.thermometer}
      units={UNITS}
      leastSpan={2}
      calibration={{ by: 'offset', largest: 15, min: -40, max: 85 }}
      dial={(live) => <LiveGauge live={live} low={-10} high={40} />}
    />
  );
}
