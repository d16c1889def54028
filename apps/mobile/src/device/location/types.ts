import type { SensorSource, Timed } from '@/core/signal/source';

/** Lengths are in metres. What the receiver does not know is null, never 0. */
export interface Fix extends Timed {
  latitude: number;
  longitude: number;
  accuracy: number | null;
  /** In m/s. */
  speed: number | null;
  /** The course, in degrees clockwise from north. */
  heading: number | null;
  /** The receiver's own time of the fix, in epoch seconds. `t` is when it arrived. */
  measuredAtS: number;
  /** As the platform gives it: `seaLevelAt` tells what to subtract. */
  altitude: number | null;
  altitudeAccuracy: number | null;
}

/** Only fresh fixes. The caller asks for the permission. */
export type Positions = SensorSource<Fix>;

/** A longer silence than this means that the position is no longer known. */
export const FIX_LASTS_S = 10;
