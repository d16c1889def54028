import { length, speed } from '@/core/units';
import { unitSystem } from '@/runtime/settings';
import { formatIn, type ShownUnit } from '../../kit/shownUnit';

/** `slow` is for lifts and drops, `distance` for runs and `journey` for whole drives. */
type RoadUnits = Record<'speed' | 'slow' | 'distance' | 'journey', ShownUnit>;

const UNITS: Record<'metric' | 'imperial', RoadUnits> = {
  metric: {
    speed: { ...speed.kmh, digits: 0 },
    slow: { ...speed.ms, digits: 2 },
    distance: { ...length.m, digits: (metres) => (metres < 99.95 ? 1 : 0) },
    journey: { ...length.km, digits: 2 },
  },
  imperial: {
    speed: { ...speed.mph, digits: 0 },
    slow: { ...speed.fts, digits: 1 },
    distance: { ...length.ft, digits: 0 },
    journey: { ...length.mi, digits: 2 },
  },
};

export const roadUnits = (): RoadUnits => UNITS[unitSystem.get()];

/** A value in metres or m/s, in the user's units and with its symbol. */
export function formatRoad(kind: keyof RoadUnits, value: number | undefined): string {
  const unit = roadUnits()[kind];
  return `${formatIn(unit, value)} ${unit.symbol}`;
}

/** Keeps a figure on one line with its unit. */
export const unbroken = (text: string): string => text.replaceAll(' ', '\u00A0');
