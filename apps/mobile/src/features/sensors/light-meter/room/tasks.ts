import * as v from 'valibot';
import type { ShownUnit } from '../../kit/shownUnit';
import { formatLight, reaches, type LightReading } from '../reading/lux';

export const TaskSchema = v.object({
  label: v.string(),
  lux: v.number(),
  /** The least minimum ÷ mean advised. Only workplaces have one. */
  uniformity: v.optional(v.number()),
});

export type Task = v.InferOutput<typeof TaskSchema>;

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

export function advice(unit: ShownUnit, { label, lux }: Task): string {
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
  const enough = reaches(lux, task.lux);
  if (!enough && saturated) return { enough, words: 'The sensor’s range ends below this target' };
  return { enough, words: `${enough ? 'Meets' : 'Below'} ${advice(unit, task)}` };
}

export function describeTask(unit: ShownUnit, { lux, uniformity }: Task): string {
  return formatLight(unit, lux) + (uniformity ? `, uniformity ${uniformity.toFixed(2)}` : '');
}
