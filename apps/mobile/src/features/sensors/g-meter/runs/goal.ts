import * as v from 'valibot';
import { length, speed, type Unit } from '@/core/units';

/** From one speed to another, or from rest over a distance. Speeds are in m/s. */
export const GoalSchema = v.union([
  v.object({ name: v.string(), from: v.number(), to: v.number() }),
  v.object({ name: v.string(), from: v.literal(0), distanceM: v.number() }),
]);

export type Goal = v.InferOutput<typeof GoalSchema>;

export function speedGoal(from: number, to: number, unit: Unit): Goal {
  return { name: `${from}–${to} ${unit.symbol}`, from: unit.toBase(from), to: unit.toBase(to) };
}

export const isBraking = (goal: Goal): boolean => 'to' in goal && goal.to < goal.from;

export const GOALS: readonly [metric: Goal, imperial: Goal, ...Goal[]] = [
  speedGoal(0, 100, speed.kmh),
  speedGoal(0, 60, speed.mph),
  { name: 'Eighth mile', from: 0, distanceM: length.mi.toBase(1 / 8) },
  { name: 'Quarter mile', from: 0, distanceM: length.mi.toBase(1 / 4) },
  speedGoal(100, 0, speed.kmh),
  speedGoal(60, 0, speed.mph),
];
