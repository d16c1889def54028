import type { ReactElement } from 'react';
import { derivedSource, type ScalarSample, type VectorSample } from '@/core/signal/source';
import { scaledUnit } from '@/core/units';
import { sensors } from '@/device/sensors';
import { Hint } from '@/ui/display/states';
import { Gauge } from '../kit/dials/Gauge';
import { RecentSamples } from '../kit/recentSamples';
import { SensorScreen } from '../kit/SensorScreen';
import { NO_VALUE, type UnitTable } from '../kit/shownUnit';
import {
  FAINTEST_MM_S,
  EVERY_S,
  LOWEST_HZ,
  vibrationOf,
  WINDOW_S,
  type Vibration,
} from './vibration';

const UNITS: UnitTable = [
  { ...scaledUnit('mm/s', 'Millimetres a second', 1), digits: 1 },
  { ...scaledUnit('in/s', 'Inches a second', 25.4), digits: 3, imperial: true },
];

/** Bounds the work where a sensor runs at 400 Hz or more. */
const MOST_SAMPLES = 1000;

const vibrations = derivedSource(sensors.accelerometer, () => {
  const recent = new RecentSamples<VectorSample>(WINDOW_S, EVERY_S);
  return (sample): (ScalarSample & Vibration) | null => {
    const samples = recent.add(sample);
    const found = samples && vibrationOf(samples.slice(-MOST_SAMPLES));
    if (!found) return null;
    const faint = found.velocityMmS < FAINTEST_MM_S;
    return {
      t: sample.t,
      ...found,
      ...(faint ? { value: 0, hz: null } : { value: found.velocityMmS }),
    };
  };
});

export default function VibrometerScreen(): ReactElement {
  return (
    <SensorScreen
      source={vibrations}
      units={UNITS}
      windowS={30}
      leastSpan={1}
      restsAtZero
      calibration={{
        by: 'factor',
        largest: 3,
        leastReading: 1,
        message: 'On a steady vibration, enter its true RMS velocity.',
      }}
      status={({ sample }) =>
        sample && (
          <Hint>
            {sample.hz === null ? 'Too faint to measure' : 'RMS velocity'}
            {` · sees ${LOWEST_HZ} to ${Math.round(sample.highestHz)} Hz`}
          </Hint>
        )
      }
      dial={({ sample }) => (
        <Gauge
          value={sample?.hz ?? null}
          low={0}
          // Rounded, so that the scale holds still as the rate wavers.
          high={Math.max(10, Math.round((sample?.highestHz ?? 100) / 10) * 10)}
          caption={`${sample?.hz?.toFixed(1) ?? NO_VALUE} Hz`}
        />
      )}
    />
  );
}
