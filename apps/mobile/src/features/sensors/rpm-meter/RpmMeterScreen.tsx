import { useState, type ReactElement, type ReactNode } from 'react';
import * as v from 'valibot';
import { derivedSource } from '@/core/signal/source';
import { scaledUnit } from '@/core/units';
import { sensors } from '@/device/sensors';
import { definePreference } from '@/records/preferences';
import { useCapabilities } from '@/runtime/capabilities';
import { usePreference } from '@/runtime/usePreference';
import { Segments } from '@/ui/controls/Segments';
import { Hint } from '@/ui/display/states';
import { LiveGauge } from '../kit/dials/Gauge';
import { PortraitOnly } from '../kit/PortraitOnly';
import { useOtherPhone } from '../kit/remote/useMeterSource';
import { SensorScreen } from '../kit/SensorScreen';
import type { UnitTable } from '../kit/shownUnit';
import {
  gyroTachometer,
  magnetTachometer,
  RPM_PER_RADIAN_S,
  SLOWEST_PULSED_RPM,
  type RpmSample,
} from './rotation';

const UNITS: UnitTable = [
  { ...scaledUnit('rpm', 'Revolutions a minute', 1), digits: (rpm) => (rpm < 99.95 ? 1 : 0) },
  { ...scaledUnit('Hz', 'Revolutions a second', 60), digits: 2 },
  { ...scaledUnit('rad/s', 'Radians a second', RPM_PER_RADIAN_S), digits: 2 },
];

const METHODS = {
  gyroscope: {
    label: 'Gyroscope',
    source: derivedSource(sensors.gyroscope, () =>
      gyroTachometer(sensors.gyroscope.range?.() ?? null),
    ),
    lowest: 0,
    waiting: 'Waiting for a turn within the range',
    placing: 'Phone on the turning part',
  },
  magnetometer: {
    label: 'Magnet',
    // The system would keep recalibrating against the magnet.
    source: derivedSource(sensors.rawMagnetometer, magnetTachometer),
    lowest: SLOWEST_PULSED_RPM,
    waiting: 'Waiting for steady pulses',
    placing: 'One magnet, passing the phone',
  },
};

const BEYOND = {
  tooBrief: 'Pulses too brief: fix the magnet nearer the axle',
  tooFast: 'Too fast for this phone’s sensor',
  lostCount: 'Lost count: stop the magnet for 10 s',
};

type Method = keyof typeof METHODS;

const NAMES = Object.keys(METHODS) as Method[];
const rpmMethod = definePreference('rpmMethod', v.picklist(NAMES), 'gyroscope');

function Tachometer({ method, header }: { method: Method; header: ReactNode }): ReactElement {
  const { source, lowest, waiting, placing } = METHODS[method];
  const isOwn = useOtherPhone() === undefined;
  const [highest, setHighest] = useState<number>();
  const [beyond, setBeyond] = useState<RpmSample['beyond']>();
  return (
    <SensorScreen
      source={source}
      sensor={`rpm-meter.${method}`}
      units={UNITS}
      leastSpan={2}
      restsAtZero
      waiting={beyond ? BEYOND[beyond] : waiting}
      calibration={{
        by: 'factor',
        largest: 1.1,
        leastReading: 10,
        message: 'While it turns steadily, enter its true speed.',
      }}
      onSample={(sample) => {
        setHighest(Math.round(sample.highest / 10) * 10);
        setBeyond(sample.beyond);
      }}
      // The method is the choice of the phone that measures.
      header={isOwn && header}
      status={
        isOwn && <Hint>{highest ? `${placing} · ${lowest} to ${highest} rpm` : placing}</Hint>
      }
      dial={(live) => <LiveGauge live={live} high={60} />}
    />
  );
}

export default function RpmMeterScreen(): ReactElement {
  const has = useCapabilities();
  const [chosen, choose] = usePreference(rpmMethod);
  const offered = NAMES.filter((name) => has[name]);
  const method = has[chosen] ? chosen : (offered[0] ?? chosen);
  const options = offered.map((name) => ({ value: name, label: METHODS[name].label }));
  return (
    <>
      <PortraitOnly />
      <Tachometer
        key={method}
        method={method}
        header={
          options.length > 1 && (
            <Segments label="Measure by" options={options} value={method} onChange={choose} />
          )
        }
      />
    </>
  );
}
