import { clamp } from '@/core/numbers/format';
import { statsOf } from '@/core/signal/stats';
import {
  hasPlace,
  loadBetween,
  LONGEST_STEP_S,
  offsetOf,
  pairsOf,
  thinned,
  type Place,
  type TrackFix,
} from '../gps/track';

export type Shading = 'speed' | 'load';

export interface Outline {
  /** A path for each band of values, from the lowest to the highest. */
  bands: string[];
  /** The ends of the scale, in m/s or g. */
  low: number;
  high: number;
  /** Where a place is drawn, with north up. */
  pointOf: (place: Place) => [x: number, y: number];
}

const MOST_STEPS = 2400;
const SHORTEST_STEP_S = 0.19;
const MARGIN = 16;
/** One wild fix must not set the scale. */
const OUTLYING_SHARE = 0.01;

function valueOf(shading: Shading, from: TrackFix, to: TrackFix): number {
  if (shading === 'speed') return (from.speed + to.speed) / 2 || 0;
  const { ahead, right } = loadBetween(from, to);
  return Math.hypot(ahead, right) || 0;
}

export function outlineOf(
  track: readonly TrackFix[],
  shading: Shading,
  bandCount: number,
  width: number,
  height: number,
): Outline {
  const placed = track.filter(hasPlace);
  const [origin = { latitude: 0, longitude: 0, t: 0 }] = placed;
  const stepS = Math.max(SHORTEST_STEP_S, ((placed.at(-1)?.t ?? 0) - origin.t) / MOST_STEPS);
  const fixes = thinned(placed, stepS);
  const offsets = fixes.map((fix) => offsetOf(origin, fix));
  const [across, up] = [
    statsOf(offsets.map(({ east }) => east)),
    statsOf(offsets.map(({ north }) => north)),
  ];
  const perMetre = Math.min(
    (width - 2 * MARGIN) / Math.max(10, across.max - across.min),
    (height - 2 * MARGIN) / Math.max(10, up.max - up.min),
  );
  const pointOf: Outline['pointOf'] = (place) => {
    const { east, north } = offsetOf(origin, place);
    return [
      width / 2 + (east - (across.min + across.max) / 2) * perMetre,
      height / 2 - (north - (up.min + up.max) / 2) * perMetre,
    ];
  };

  const steps = pairsOf(fixes).filter(([from, to]) => to.t - from.t <= stepS + LONGEST_STEP_S);
  const values = steps.map(([from, to]) => valueOf(shading, from, to));
  const sorted = Float64Array.from(values).sort();
  const outlying = Math.floor(sorted.length * OUTLYING_SHARE);
  const [low = 0, high = 0] = [sorted[outlying], sorted.at(-1 - outlying)];
  const bands = Array<string>(bandCount).fill('');
  for (const [index, ends] of steps.entries()) {
    const band = clamp(
      Math.floor((((values[index] ?? 0) - low) / (high - low) || 0) * bandCount),
      0,
      bandCount - 1,
    );
    bands[band] += `M${ends
      .map((fix) =>
        pointOf(fix)
          .map((part) => part.toFixed(1))
          .join(' '),
      )
      .join('L')}`;
  }
  return { bands, low, high, pointOf };
}
