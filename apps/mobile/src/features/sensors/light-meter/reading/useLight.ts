import { useState } from 'react';
import { useAlert, type MeterAlert } from '../../kit/alert/useAlert';
import type { ShownUnit } from '../../kit/shownUnit';
import { useMeter, type LiveMeter } from '../../kit/useMeter';
import { calibrated } from '../calibration/calibration';
import { lightAlert } from '../preferences';
import type { LightReading, LightSample } from './lux';
import type { LightSource } from './useLightSource';

export interface LiveLight extends LiveMeter<LightSample> {
  reading: LightReading | null;
  /** What to say until there is one. */
  waiting: string;
  /** The lowest value at which the source was saturated since the statistics began. */
  ceilingLux: number;
  alert: MeterAlert;
}

const WINDOW_S = 60;
const NOISE_SHARE = 0.05;

/** The calibrated reading, with its alert. */
export function useLight(
  { id: source, samples, profile, phone }: LightSource,
  unit: ShownUnit,
): LiveLight {
  const restartOn = `${phone} ${profile?.id} ${profile?.darkLux}`;
  const [ceiling, setCeiling] = useState<{ restartOn?: string; lux: number }>({ lux: Infinity });
  const ceilingLux = ceiling.restartOn === restartOn ? ceiling.lux : Infinity;

  const meter = useMeter(samples, {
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

  const { sample } = meter;
  return {
    ...meter,
    reading: sample && { lux: sample.value, saturated: sample.saturated, source },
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
