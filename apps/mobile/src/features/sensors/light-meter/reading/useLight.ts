import { useState } from 'react';
import { useObserved } from '@/ui/hooks/useObserved';
import { useAlert, type MeterAlert } from '../../kit/alert/useAlert';
import type { MeterView } from '../../kit/meter';
import type { ShownUnit } from '../../kit/shownUnit';
import { useRunningMeter, type RunningMeter } from '../../kit/useMeter';
import { calibrated } from '../calibration/calibration';
import { lightAlert } from '../preferences';
import type { LightReading, LightSample } from './lux';
import type { LightSource } from './useLightSource';

export interface RunningLight extends RunningMeter<LightSample> {
  source: LightSource['id'];
  /** What to say until there is a reading. */
  waiting: string;
  /** The lowest value at which the source was saturated since the statistics began. */
  ceilingLux: number;
  alert: MeterAlert;
}

export interface LiveLight extends RunningLight, MeterView<LightSample> {
  reading: LightReading | null;
}

const WINDOW_S = 60;
const NOISE_SHARE = 0.05;

/** The calibrated meter, with its alert. Its caller is not drawn again for each reading. */
export function useLight(
  { id: source, samples, profile, phone }: LightSource,
  unit: ShownUnit,
): RunningLight {
  const restartOn = `${phone} ${profile?.id} ${profile?.darkLux}`;
  const [ceiling, setCeiling] = useState<{ restartOn?: string; lux: number }>({ lux: Infinity });
  const ceilingLux = ceiling.restartOn === restartOn ? ceiling.lux : Infinity;

  const meter = useRunningMeter(samples, {
    windowS: WINDOW_S,
    restartOn,
    adjust: (sample) => ({ ...sample, value: calibrated(profile, sample.raw) }),
    onSample({ value, saturated }) {
      if (saturated && value < ceilingLux) setCeiling({ restartOn, lux: value });
    },
  });

  const alert = useAlert(samples, {
    preference: lightAlert,
    unit,
    restartOn,
    scale: { read: ({ raw }) => calibrated(profile, raw), noise: (lux) => lux * NOISE_SHARE },
  });

  return {
    ...meter,
    source,
    waiting: `Waiting for the ${source === 'sensor' ? 'sensor' : 'camera'}`,
    ceilingLux,
    alert,
    resetStats() {
      meter.resetStats();
      const now = meter.rawNow();
      setCeiling({ restartOn, lux: now?.saturated ? calibrated(profile, now.raw) : Infinity });
    },
  };
}

export function useLiveLight(light: RunningLight): LiveLight {
  const view = useObserved(light.shown);
  const { sample } = view;
  return {
    ...view,
    ...light,
    reading: sample && { lux: sample.value, saturated: sample.saturated, source: light.source },
  };
}
