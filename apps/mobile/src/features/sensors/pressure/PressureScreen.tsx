import type { ReactElement } from 'react';
import { pressure } from '@/core/units';
import { sensors } from '@/device/sensors';
import { LiveGauge } from '../kit/dials/Gauge';
import { SensorScreen } from '../kit/SensorScreen';
import type { UnitTable } from '../kit/shownUnit';

const UNITS: UnitTable = [
  { ...pressure.hPa, digits: 1 },
  { ...pressure.atm, digits: 4 },
];

export default function PressureScreen(): ReactElement {
  return (
    <SensorScreen
      source={sensors.barometer}
      units={UNITS}
      windowS={60}
      // An iPhone reports only every second or few.
      staleAfterS={15}
      leastSpan={1}
      calibration={{ by: 'offset', largest: 20, min: 300, max: 1100 }}
      dial={(live) => <LiveGauge live={live} low={940} high={1060} />}
    />
  );
}
