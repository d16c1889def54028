import { meanRate } from '@/core/signal/resample';
import { median } from '@/core/signal/stats';
import { countedRate } from './countedRate';
import { steadyRate } from './steadyRate';
import { HIGH_HZ, LOW_HZ, pulseSlope, type Trace } from './wave';

export const MEASURE_S = 15;

const SHORTEST_S = 8;
/** Fewer frames a second could not follow the fastest pulse. */
const LEAST_RATE_HZ = 7;
/** A wandering pulse's mean rate and its strongest line differ by up to this share. */
const AGREEMENT = 0.2;

/** A slow drift has a rhythm too: the steps of its rounding. Unlike beats, those never turn back. */
function isRounding(levels: number[], beats: number): boolean {
  const moves = levels
    .slice(1)
    .map((level, at) => Math.sign(level - levels[at]!))
    .filter(Boolean);
  const turns = moves.slice(1).filter((move, at) => move !== moves[at]).length;
  const stepped = 2 * moves.length < levels.length;
  return turns < (stepped ? beats : 1);
}

/** Beats a minute over one measurement, or null when there is no clear pulse. */
export function pulseRate(trace: Trace): number | null {
  const frameHz = meanRate(trace.times);
  const seconds = trace.times.length / frameHz;
  if (!(frameHz >= LEAST_RATE_HZ) || seconds < SHORTEST_S) return null;
  const slope = pulseSlope(trace);
  const [counted, steady] = [countedRate(slope), steadyRate(slope, frameHz)];
  if (counted && steady && Math.abs(steady / counted - 1) > AGREEMENT) return null;
  const hz = counted ?? steady;
  if (!hz || hz < LOW_HZ || hz > HIGH_HZ || isRounding(trace.levels, hz * seconds)) return null;
  return hz * 60;
}

/** A longer trace, cut into measurements. The last one reaches back to be whole. */
function measurementsOf({ times, levels }: Trace): Trace[] {
  const end = times.at(-1) ?? 0;
  const parts: Trace[] = [];
  let from = 0;
  for (let to = 1; to <= times.length; to++) {
    if (to < times.length && times[to]! - times[from]! < MEASURE_S) continue;
    if (to === times.length) while (from > 0 && end - times[from - 1]! < MEASURE_S) from--;
    parts.push({ times: times.slice(from, to), levels: levels.slice(from, to) });
    from = to;
  }
  return parts;
}

/** The median rate of a recording, or null unless most of it has a clear pulse. */
export function recordingRate(trace: Trace): number | null {
  const rates = measurementsOf(trace).map(pulseRate);
  const clear = rates.filter((rate) => rate !== null);
  return clear.length > 0 && clear.length * 2 >= rates.length ? median(clear) : null;
}
