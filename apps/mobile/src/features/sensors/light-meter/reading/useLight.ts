import { useRef, useState } from 'react';
import { beep } from '@/device/audio/tones';
import { haptic } from '@/device/haptics';
import { usePreferenceValue } from '@/records/preferences';
import { useMeter, type LiveMeter } from '../../kit/useMeter';
import { useTick } from '../../kit/useSamples';
import { calibrated } from '../calibration/calibration';
import { isAlerting } from './levelAlert';
import type { LightReading, LightSample, LiveSourceId } from './lux';
import { alertLevel } from '../preferences';
import type { Profile } from '../calibration/profile.records';
import { lightSources } from './sources';

export interface LiveLight extends LiveMeter<LightSample> {
  reading: LightReading | null;
  /** What to say until there is one. */
  waiting: string;
  /** The lowest value at which the source was saturated since the statistics began. */
  ceilingLux: number;
  alerting: boolean;
}

const WINDOW_S = 60;
const ALERT_HZ = 4;

/** The calibrated reading, with its alert. Nothing is measured until `ready`. */
export function useLight(
  source: LiveSourceId,
  profile: Profile | undefined,
  ready: boolean,
): LiveLight {
  const level = usePreferenceValue(alertLevel);
  const restartOn = profile && `${profile.id} ${profile.darkLux}`;
  const [ceiling, setCeiling] = useState<{ restartOn?: string; lux: number }>({ lux: Infinity });
  const ceilingLux = ceiling.restartOn === restartOn ? ceiling.lux : Infinity;
  const [alerting, setAlerting] = useState(false);
  const crossed = useRef(false);

  const meter = useMeter(ready ? lightSources[source] : null, {
    windowS: WINDOW_S,
    restartOn,
    adjust: (sample) => ({ ...sample, value: calibrated(profile, sample.raw) }),
    onSample({ value, saturated }) {
      if (saturated && value < ceilingLux) setCeiling({ restartOn, lux: value });
      if (isAlerting(level, value, false)) crossed.current = true;
    },
  });

  // By the clock, since a new level must be judged against a sensor that has nothing new to say.
  useTick(level.when === 'off' && !alerting ? 0 : ALERT_HZ, () => {
    const raw = meter.rawNow()?.raw;
    const standing = raw !== undefined && isAlerting(level, calibrated(profile, raw), alerting);
    const on = standing || crossed.current;
    crossed.current = false;
    if (on && !alerting) {
      haptic('warn');
      beep({ hz: level.when === 'above' ? 1320 : 660, ms: 400 });
    }
    setAlerting(on);
  });

  const { sample } = meter;
  return {
    ...meter,
    reading: sample && { lux: sample.value, saturated: sample.saturated, source },
    waiting: `Waiting for the ${source === 'sensor' ? 'sensor' : 'camera'}`,
    ceilingLux,
    alerting,
    resetStats() {
      meter.resetStats();
      const now = meter.rawNow();
      setCeiling({ restartOn, lux: now?.saturated ? calibrated(profile, now.raw) : Infinity });
    },
  };
}
