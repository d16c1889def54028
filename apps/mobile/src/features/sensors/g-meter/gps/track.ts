import { STANDARD_GRAVITY } from '@/core/units';
import { FIX_STRIDE } from '../../kit/recordings/store/fixRows';

export interface Place {
  latitude: number;
  longitude: number;
}

/** In seconds, metres and degrees. What the receiver did not know is NaN. */
export interface TrackFix extends Place {
  t: number;
  speed: number;
  accuracy: number;
  /** Clockwise from north. */
  bearing: number;
  altitude: number;
}

/** Metres east and north. */
export interface Offset {
  east: number;
  north: number;
}

export const RADIANS = Math.PI / 180;
/** A receiver at rest reports less than this, in m/s. */
export const STILL_SPEED = 0.5;
/** One lost fix of a phone's is bearable. */
export const LONGEST_STEP_S = 2.5;
const METRES_A_DEGREE = 111_195;
const WORST_ACCURACY_M = 15;

export const isSharp = ({ accuracy }: TrackFix): boolean => !(accuracy > WORST_ACCURACY_M);
export const isStill = ({ speed }: TrackFix): boolean => speed < STILL_SPEED;
export const hasPlace = ({ latitude, longitude }: TrackFix): boolean =>
  !Number.isNaN(latitude + longitude);

/** From -180 to 180. */
export const turnBetween = (from: number, to: number): number =>
  to - from - 360 * Math.round((to - from) / 360);

/** The earth is taken as flat, which is true to centimetres across a circuit. */
export function offsetOf(origin: Place, { latitude, longitude }: Place): Offset {
  return {
    east:
      turnBetween(origin.longitude, longitude) *
      METRES_A_DEGREE *
      Math.cos(origin.latitude * RADIANS),
    north: (latitude - origin.latitude) * METRES_A_DEGREE,
  };
}

export function distanceBetween(from: Place, to: Place): number {
  const { east, north } = offsetOf(from, to);
  return Math.hypot(east, north);
}

/** In g, from the changes of speed and bearing between two fixes. Ahead and right are positive. */
export function loadBetween(from: TrackFix, to: TrackFix): { ahead: number; right: number } {
  const perG = (to.t - from.t) * STANDARD_GRAVITY;
  const turn = turnBetween(from.bearing, to.bearing) * RADIANS || 0;
  return {
    ahead: (to.speed - from.speed) / perG,
    right: (Math.min(from.speed, to.speed) * turn) / perG,
  };
}

/** The distance that two fixes' speeds give. */
export const travelBetween = (from: TrackFix, to: TrackFix): number =>
  ((from.speed + to.speed) / 2) * (to.t - from.t);

/** Each fix with the one after it. */
export const pairsOf = (track: readonly TrackFix[]): [TrackFix, TrackFix][] =>
  track.slice(1).map((fix, before) => [track[before] as TrackFix, fix]);

/** In the order of `FIX_CHANNELS`. */
export const fixValues = (fix: TrackFix): number[] => [
  fix.speed,
  fix.accuracy,
  fix.latitude,
  fix.longitude,
  fix.bearing,
  fix.altitude,
];

export function rowsOf(track: readonly TrackFix[]): Float64Array {
  const rows = new Float64Array(track.length * FIX_STRIDE);
  track.forEach((fix, index) => rows.set([fix.t, ...fixValues(fix)], index * FIX_STRIDE));
  return rows;
}

export function trackOf(rows: ArrayLike<number>): TrackFix[] {
  const track: TrackFix[] = [];
  for (let at = 0; at < rows.length; at += FIX_STRIDE) {
    track.push({
      t: rows[at] as number,
      speed: rows[at + 1] as number,
      accuracy: rows[at + 2] as number,
      latitude: rows[at + 3] as number,
      longitude: rows[at + 4] as number,
      bearing: rows[at + 5] as number,
      altitude: rows[at + 6] as number,
    });
  }
  return track;
}

/** Keeps fixes that are `stepS` apart or more. */
export function thinned(track: readonly TrackFix[], stepS: number): TrackFix[] {
  let keptAt = -Infinity;
  return track.filter(({ t }) => {
    if (t - keptAt < stepS) return false;
    keptAt = t;
    return true;
  });
}
