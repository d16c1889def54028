import { clamp } from '@/core/numbers/format';
import { indexAtOrBefore, interpolate } from '@/core/signal/interpolate';
import { hasPlace, offsetOf, type Offset, type TrackFix } from '../gps/track';
import type { Lap } from './lapTimer';

/** Two laps at the same places along the first. */
export interface Comparison {
  distances: number[];
  speeds: [number[], number[]];
  /** How many seconds the second lap is behind. */
  gaps: number[];
}

interface LapPoint extends Offset {
  elapsedS: number;
  speed: number;
  distanceM: number;
}

const STEPS = 240;
/** The same place is sought within this many steps of the same share of the lap. */
const SEARCH_STEPS = 6;

function pointsOf(track: readonly TrackFix[], { atS, timeS }: Lap): LapPoint[] {
  const near = track.filter(({ t }) => t > atS - 5 && t < atS + timeS + 5);
  const offsets = near.map((fix) => offsetOf(track[0] ?? fix, fix));
  const times = near.map(({ t }) => t);
  const columns = [
    offsets.map(({ east }) => east),
    offsets.map(({ north }) => north),
    near.map(({ speed }) => speed),
  ];
  const points: LapPoint[] = [];
  for (let step = 0; step <= STEPS; step++) {
    const elapsedS = (timeS * step) / STEPS;
    const [east = 0, north = 0, speed = 0] = columns.map((values) =>
      interpolate(times, values, atS + elapsedS),
    );
    const before = points.at(-1) ?? { east, north, distanceM: 0 };
    const stepM = Math.hypot(east - before.east, north - before.north);
    points.push({
      east,
      north,
      elapsedS,
      speed: speed >= 0 ? speed : (stepM * STEPS) / timeS,
      distanceM: before.distanceM + stepM,
    });
  }
  return points;
}

/** When a path comes closest to a place. */
function closestTime(path: LapPoint[], place: Offset): number {
  let best = { awayM: Infinity, elapsedS: path[0]?.elapsedS ?? 0 };
  for (const [before, to] of path.slice(1).entries()) {
    const from = path[before] as LapPoint;
    const [east, north] = [to.east - from.east, to.north - from.north];
    const [offEast, offNorth] = [place.east - from.east, place.north - from.north];
    const share = clamp(
      (offEast * east + offNorth * north) / (east * east + north * north) || 0,
      0,
      1,
    );
    const awayM = Math.hypot(offEast - share * east, offNorth - share * north);
    if (awayM < best.awayM)
      best = { awayM, elapsedS: from.elapsedS + share * (to.elapsedS - from.elapsedS) };
  }
  return best.elapsedS;
}

/** Places are matched on the ground, since a wider line through a bend makes a longer lap. */
export function compareLaps(track: readonly TrackFix[], first: Lap, second: Lap): Comparison {
  const placed = track.filter(hasPlace);
  const [reference, other] = [pointsOf(placed, first), pointsOf(placed, second)];
  const column = (points: LapPoint[], key: keyof LapPoint): number[] =>
    points.map((point) => point[key]);
  const [distances, times, speeds] = [
    column(other, 'distanceM'),
    column(other, 'elapsedS'),
    column(other, 'speed'),
  ];
  const stretch = (distances.at(-1) ?? 0) / (reference.at(-1)?.distanceM ?? 1);
  const matched = reference.map((point, step) => {
    const near = indexAtOrBefore(distances, point.distanceM * stretch);
    if (step % STEPS === 0) return times[step] ?? 0;
    return closestTime(other.slice(Math.max(0, near - SEARCH_STEPS), near + SEARCH_STEPS), point);
  });
  return {
    distances: column(reference, 'distanceM'),
    speeds: [column(reference, 'speed'), matched.map((t) => interpolate(times, speeds, t))],
    gaps: matched.map((t, step) => t - (reference[step]?.elapsedS ?? 0)),
  };
}
