import { clamp } from '@/core/numbers/format';
import type { ScalarSample } from '@/core/signal/source';
import { illuminance } from '@/core/units';
import type { IconName } from '@/ui/display/Icon';
import { formatIn, type ShownUnit, type UnitTable } from '../../kit/shownUnit';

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

const shownLux = (lux: number): number => Number(lux.toFixed(digits(lux)));

/** Judged on the digits shown in lux, so that the verdict is the same in every unit. */
export const reaches = (lux: number, targetLux: number): boolean =>
  lux >= targetLux || shownLux(lux) >= shownLux(targetLux);

/** A reading's digits, which never contradict `reaches` beside those of the target. */
export function figureAgainst(unit: ShownUnit, lux: number, targetLux: number): string {
  if (reaches(lux, targetLux)) return formatIn(unit, Math.max(lux, targetLux));
  const [figure, target] = [formatIn(unit, lux), formatIn(unit, targetLux)];
  const places = target.split('.')[1]?.length ?? 0;
  return figure === target ? (Number(target) - 10 ** -places).toFixed(places) : figure;
}

interface Scene {
  words: string;
  icon: IconName;
}

const SCENES: (Scene & { belowLux: number })[] = [
  { belowLux: 0.05, words: 'Too dark to measure', icon: 'eye-off-outline' },
  { belowLux: 1, words: 'Like moonlight', icon: 'moon-outline' },
  { belowLux: 10, words: 'Like deep twilight', icon: 'cloudy-night-outline' },
  { belowLux: 50, words: 'Like a lit street at night', icon: 'business-outline' },
  { belowLux: 150, words: 'Like a dim room', icon: 'bulb-outline' },
  { belowLux: 300, words: 'Like a living room', icon: 'home-outline' },
  { belowLux: 750, words: 'Like an office', icon: 'desktop-outline' },
  { belowLux: 2000, words: 'Like a bright shop', icon: 'storefront-outline' },
  { belowLux: 10_000, words: 'Like an overcast day', icon: 'cloudy-outline' },
  { belowLux: 32_000, words: 'Like daylight in the shade', icon: 'partly-sunny-outline' },
];
const DIRECT_SUN: Scene = { words: 'Like direct sun', icon: 'sunny-outline' };

export const sceneLike = (lux: number): Scene =>
  SCENES.find(({ belowLux }) => lux < belowLux) ?? DIRECT_SUN;

export const GAUGE_DECADES = 6;
const MOONLIGHT_LUX = 0.1;

const firstDecade = (unit: ShownUnit): number =>
  Math.round(Math.log10(unit.fromBase(MOONLIGHT_LUX)));

/** The powers of ten from moonlight to direct sun, in this unit. */
export function gaugeMarks(unit: ShownUnit): string[] {
  return Array.from({ length: GAUGE_DECADES + 1 }, (_, step) => {
    const mark = Number(`1e${firstDecade(unit) + step}`);
    return mark >= 1000 ? `${mark / 1000}k` : String(mark);
  });
}

/** From 0 to 1 along `gaugeMarks`. */
export function gaugePlace(unit: ShownUnit, lux: number): number {
  const decades = Math.log10(unit.fromBase(lux)) - firstDecade(unit);
  return lux > 0 ? clamp(decades / GAUGE_DECADES, 0, 1) : 0;
}

const STEADY_POINTS = 4;

/** Whether the last two seconds or so of a minute's chart stay within 3%, or 1 lx. */
export function isSteady(points: readonly number[]): boolean {
  const recent = points.slice(-STEADY_POINTS);
  const high = Math.max(...recent);
  return recent.length === STEADY_POINTS && high - Math.min(...recent) <= Math.max(1, 0.03 * high);
}
