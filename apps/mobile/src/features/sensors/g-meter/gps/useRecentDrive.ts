import { useState } from 'react';
import { secondsNow } from '@/core/signal/source';
import { sensors } from '@/device/sensors';
import { useSamples } from '../../kit/useSamples';
import { corrected, type AxisCorrection } from '../calibration/correction';
import { trackFixes } from './fixSource';
import { RecentDrive } from './recentDrive';
import type { TrackFix } from './track';

/** Follows this phone's accelerometer and GPS while the screen is in view. */
export function useRecentDrive(
  on: boolean,
  correction: AxisCorrection,
  onFix: (fix: TrackFix, drive: RecentDrive) => void,
): { drive: RecentDrive; error?: string } {
  const [drive] = useState(() => new RecentDrive());
  useSamples(on ? sensors.accelerometer : null, (raw) =>
    drive.addSample(raw.t, secondsNow(), corrected(raw, correction)),
  );
  const error = useSamples(on ? trackFixes : null, (fix) => {
    drive.addFix(fix);
    onFix(fix, drive);
  });
  return { drive, error };
}
