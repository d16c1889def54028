import { statsOf } from '@/core/signal/stats';
import type { ShownUnit } from '../../kit/shownUnit';
import { formatLight, reaches, type LightReading } from '../reading/lux';
import type { Survey, Task } from './survey.records';

export const DESK_WORK: Task = { label: 'Desk work', lux: 500, uniformity: 0.6 };
export const OWN_TARGET = 'Own target';

/** Those with a uniformity are the workplace values commonly quoted from EN 12464-1. */
export const TASKS: Task[] = [
  DESK_WORK,
  { label: 'Meetings', lux: 500, uniformity: 0.6 },
  { label: 'Technical drawing', lux: 750, uniformity: 0.7 },
  { label: 'Reception', lux: 300, uniformity: 0.6 },
  { label: 'Filing', lux: 300, uniformity: 0.4 },
  { label: 'Canteen', lux: 200, uniformity: 0.4 },
  { label: 'Archive', lux: 200, uniformity: 0.4 },
  { label: 'Corridor', lux: 100, uniformity: 0.4 },
  { label: 'Bedroom', lux: 100 },
  { label: 'Hall and stairs', lux: 100 },
  { label: 'Living room', lux: 150 },
  { label: 'Dining room', lux: 150 },
  { label: 'Bathroom', lux: 200 },
  { label: 'Reading chair', lux: 300 },
  { label: 'Kitchen worktop', lux: 500 },
  { label: 'Sewing and crafts', lux: 750 },
];

export const GUIDANCE =
  'Workplace values are those commonly quoted from EN 12464-1, and home values are usual advice. Both are guidance only.';

export interface Verdict {
  enough: boolean;
  words: string;
}

function advice(unit: ShownUnit, { label, lux }: Task): string {
  const level = formatLight(unit, lux);
  return label === OWN_TARGET
    ? `your target of ${level}`
    : `the ${level} advised for ${label.toLowerCase()}`;
}

export function judgeReading(
  unit: ShownUnit,
  { lux, saturated }: LightReading,
  task: Task,
): Verdict {
  const enough = reaches(unit, lux, task.lux);
  if (!enough && saturated) return { enough, words: 'The sensor’s range ends below this target' };
  return { enough, words: `${enough ? 'Meets' : 'Below'} ${advice(unit, task)}` };
}

export interface SurveySummary {
  /** Both are NaN with no points. */
  meanLux: number;
  minLux: number;
  /** Some point is past the sensor's range, so the mean is only a lower bound. */
  saturated: boolean;
  /** Every point is, and so the minimum is one too. */
  allSaturated: boolean;
  /** Minimum ÷ mean to two places. A dash where it has no meaning: one point, or no light. */
  uniformity: string;
  verdict: Verdict;
}

export function summarise(unit: ShownUnit, { points, task }: Survey): SurveySummary {
  const { mean, min } = statsOf(points.map(({ lux }) => lux));
  const saturated = points.some((point) => point.saturated);
  const allSaturated = saturated && points.every((point) => point.saturated);
  const evenness = points.length > 1 && mean > 0 ? (min / mean).toFixed(2) : undefined;

  function judge(): Verdict {
    if (points.length === 0) return { enough: false, words: 'Add points to get a verdict' };
    const level = judgeReading(unit, { lux: mean, saturated, source: 'typed' }, task);
    const least = task.uniformity;
    if (!level.enough || least === undefined) return level;
    if (evenness === undefined)
      return { enough: false, words: 'Bright enough here. Add points to judge how even it is' };
    if (Number(evenness) < least) {
      return { enough: false, words: `Bright enough, but uneven: ${least.toFixed(2)} is advised` };
    }
    return saturated
      ? { enough: false, words: 'Bright enough, but past the sensor’s range: evenness is unknown' }
      : { enough: true, words: 'Bright enough, and even enough' };
  }

  const uniformity = evenness === undefined ? '–' : `${saturated ? '≤' : ''}${evenness}`;
  return { meanLux: mean, minLux: min, saturated, allSaturated, uniformity, verdict: judge() };
}
