import * as v from 'valibot';
import { distanceBetween, hasPlace, offsetOf, pairsOf, RADIANS, type TrackFix } from '../gps/track';
import { GateSchema, type Gate } from './lapTimer';

/** A line set while standing has no heading until the car drives by. */
export const StartLineSchema = v.partial(GateSchema, ['heading']);

export type StartLine = v.InferOutput<typeof StartLineSchema>;

const NEAR_M = 25;
/** Slower than this, in m/s, a course is mostly noise. */
const LEAST_SPEED = 2;

/** The line through a fix, across the way that the car was going. */
export function lineAt(fix: TrackFix, before: TrackFix | undefined): StartLine {
  const { latitude, longitude, speed, bearing } = fix;
  const { east, north } = offsetOf(before ?? fix, fix);
  const pace = speed >= 0 ? speed : Math.hypot(east, north) / (fix.t - (before?.t ?? NaN));
  const heading = bearing >= 0 ? bearing : Math.atan2(east, north) / RADIANS;
  return { latitude, longitude, ...(pace > LEAST_SPEED && { heading }) };
}

/** The line with its heading, taken if need be from the first pass. Null until there has been one. */
export function gateOf(line: StartLine, track: readonly TrackFix[]): Gate | null {
  const heading =
    line.heading ??
    pairsOf(track.filter(hasPlace))
      .filter(
        ([before, fix]) =>
          distanceBetween(line, before) < Math.min(NEAR_M, distanceBetween(line, fix)),
      )
      .map(([before, fix]) => lineAt(fix, before).heading)
      .find((each) => each !== undefined);
  return heading === undefined ? null : { ...line, heading };
}
