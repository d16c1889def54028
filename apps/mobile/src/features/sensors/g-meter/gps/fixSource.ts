import { derivedSource, secondsNow, type SensorSource } from '@/core/signal/source';
import { positions } from '@/device/location';
import { lapsOn } from '../settings';
import type { TrackFix } from './track';

/** A fix that seems later than this shows that a clock was set. */
const LATEST_S = 2;

/**
 * Fixes arrive with a delay that varies, which would go straight into a lap's time. Here each keeps
 * the receiver's own spacing, behind `secondsNow` by no more than the shortest delay seen.
 */
export const trackFixes: SensorSource<TrackFix> = derivedSource(positions, () => {
  let [offset, last] = [Infinity, -Infinity];
  return ({ measuredAtS, latitude, longitude, speed, accuracy, heading, altitude }) => {
    const lag = secondsNow() - measuredAtS;
    if (lag < offset || lag > offset + LATEST_S) offset = lag;
    if (measuredAtS + offset <= last) return null;
    return {
      t: (last = measuredAtS + offset),
      latitude,
      longitude,
      speed: speed ?? NaN,
      accuracy: accuracy ?? NaN,
      bearing: heading ?? NaN,
      altitude: altitude ?? NaN,
    };
  };
});

/** The fixes, for as long as Laps is on. */
export const lapFixes: SensorSource<TrackFix> = {
  subscribe(onFix, onError) {
    let stop: (() => void) | undefined;
    function follow(): void {
      stop?.();
      stop = lapsOn.get() ? trackFixes.subscribe(onFix, onError) : undefined;
    }
    const unwatch = lapsOn.subscribe(follow);
    follow();
    return () => {
      unwatch();
      stop?.();
    };
  },
};
