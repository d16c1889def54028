import { clamp } from '@/core/numbers/format';
import type { ScalarSample } from '@/core/signal/source';
import { illuminance } from '@/core/units';
import { formatIn, type ShownUnit, type UnitTable } from '../kit/shownUnit';

export const SOURCE_NAMES = {
  sensor: 'Light sensor',
  back: 'Back camera estimate',
  front: 'Front camera estimate',
  typed: 'Typed value',
} as const;

export type SourceId = keyof typeof SOURCE_NAMES;
export type LiveSourceId = Exclude<SourceId, 'typed'>;

export interface LightSample extends ScalarSample {
  /** Before any calibration. */
  raw: number;
  /** The source is at the top of its range, so there may be more light than this. */
  saturated: boolean;
}

export interface LightReading {
  lux: number;
  saturated: boolean;
  source: SourceId;
}

/** What may be typed as a level of light, in lux. Direct sun is about a tenth of the most. */
export const MOST_TYPED_LUX = 1_000_000;

const digits = (value: number): number => {
  if (value === 0 || value >= 99.95) return 0;
  return value >= 0.995 ? 1 : 2;
};

export const LIGHT_UNITS: UnitTable = [
  { ...illuminance.lux, digits },
  { ...illuminance.footCandle, digits, imperial: true },
];

export const atLeast = (text: string, saturated: boolean): string =>
  saturated ? `≥${text}` : text;

export function formatLight(unit: ShownUnit, lux: number, saturated = false): string {
  return `${atLeast(formatIn(unit, lux), saturated)} ${unit.symbol}`;
}

/** Judged on the digits shown, so that "500" is never said to be below 500. */
export function reaches(unit: ShownUnit, lux: number, targetLux: number): boolean {
  return Number(formatIn(unit, lux)) >= Number(formatIn(unit, targetLux));
}

const SCENES: [belowLux: number, words: string][] = [
  [0.05, 'Too dark to measure'],
  [1, 'Like moonlight'],
  [10, 'Like deep twilight'],
  [50, 'Like a lit street at night'],
  [150, 'Like a dim room'],
  [300, 'Like a living room'],
  [750, 'Like an office'],
  [2000, 'Like a bright shop'],
  [10_000, 'Like an overcast day'],
  [32_000, 'Like daylight in the shade'],
];

export function comparison(lux: number): string {
  return SCENES.find(([below]) => lux < below)?.[1] ?? 'Like direct sun';
}

const GAUGE_DECADES = 6;
const MOONLIGHT_LUX = 0.1;

/** The powers of ten from moonlight to direct sun, in this unit. */
export function gaugeMarks(unit: ShownUnit): number[] {
  const first = Math.round(Math.log10(unit.fromBase(MOONLIGHT_LUX)));
  return Array.from({ length: GAUGE_DECADES + 1 }, (_, step) => Number(`1e${first + step}`));
}

/** From 0 to 1 along `gaugeMarks`. */
export function gaugePlace(unit: ShownUnit, lux: number): number {
  const [first = 1] = gaugeMarks(unit);
  return lux > 0 ? clamp(Math.log10(unit.fromBase(lux) / first) / GAUGE_DECADES, 0, 1) : 0;
}

const STEADY_POINTS = 4;

/** Whether the last two seconds or so of a minute's chart stay within 3%, or 1 lx. */
export function isSteady(points: readonly number[]): boolean {
  const recent = points.slice(-STEADY_POINTS);
  const high = Math.max(...recent);
  return recent.length === STEADY_POINTS && high - Math.min(...recent) <= Math.max(1, 0.03 * high);
}
