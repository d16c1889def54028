import { formatSignificant, formatSpan } from '@/core/numbers/format';
import { correctedTime, filmById, meteredTime, type Film } from '../film/films';
import type { LightReading } from '../reading/lux';
import { nearestMark, snap, type Clicks, type Dials, type Mark } from './dials';

/** Aperture and shutter are in the stops of their marks. */
export interface PhotoSettings {
  priority: 'aperture' | 'shutter';
  clicks: Clicks;
  iso: number;
  aperture: number;
  shutter: number;
  /** In stops. */
  filter: number;
  /** In stops. More gives a brighter picture. */
  compensation: number;
  /** The ids of a film and of one of the user's cameras. Empty for none. */
  film: string;
  camera: string;
}

export const ISO_SPEEDS = [
  25, 32, 40, 50, 64, 80, 100, 125, 160, 200, 250, 320, 400, 500, 640, 800, 1000, 1250, 1600, 2000,
  2500, 3200, 4000, 5000, 6400, 8000, 10_000, 12_800, 16_000, 20_000, 25_600,
];

export const FILTERS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 15];
export const MOST_COMPENSATION = 5;

/** The lux that give EV 0 at ISO 100, for a meter constant of 250. */
const LUX_AT_EV_0 = 2.5;
/** A bulb exposure past about four and a half hours is no use to anyone. */
export const LONGEST_BULB_S = 2 ** 14;
/** A hand cannot time less. */
const SHORTEST_BULB_S = 1;

export const ev100Of = (lux: number): number => Math.log2(lux / LUX_AT_EV_0);
export const luxOf = (ev100: number): number => LUX_AT_EV_0 * 2 ** ev100;

/** Compensation is finer than whole stops on every camera. */
export const compensationClicks = ({ clicks }: PhotoSettings): Clicks => (clicks === 2 ? 2 : 3);

export interface ExposurePair {
  aperture: string;
  shutter: string;
  /** The stops of its mark on the dial that has priority. */
  fixed: number;
  /** The time to count, when the shutter is set to Bulb. */
  bulbS?: number;
  /** The time before the film's correction. */
  meteredS: number;
  /** How much more light than metered the nearest marks give. */
  overStops: number;
}

export interface Metering {
  /** Both are null in the dark, which has no logarithm. */
  ev100: number | null;
  evAtIso: number | null;
  /** Null when no mark gives this exposure; `trouble` then says what to change. */
  pair: ExposurePair | null;
  trouble?: string;
  /** The same exposure at the other stops of the dial with priority, from the widest aperture. */
  equivalents: ExposurePair[];
}

/** To the second while that matters: a whole minute would be up to half a stop out. */
export function bulbTime(exactS: number): string {
  const whole = Math.round(exactS);
  return whole > 60 && whole < 600 && whole % 60 > 0
    ? `${Math.floor(whole / 60)} min ${whole % 60} s`
    : formatSpan(whole);
}

/** The nearest mark, unless the stops lie more than half a click past the dial's end. */
function markFor(dial: Mark[], stops: number, clicks: Clicks): Mark | undefined {
  const mark = nearestMark(dial, stops);
  const isEnd = mark === (stops < mark.stops ? dial[0] : dial.at(-1));
  return isEnd && Math.abs(stops - mark.stops) > 0.5 / clicks ? undefined : mark;
}

function pairAtAperture(mark: Mark, ev: number, dials: Dials, film?: Film): ExposurePair | null {
  const meteredS = 2 ** (mark.stops - ev);
  const neededS = correctedTime(film, meteredS);
  const stops = -Math.log2(neededS);
  const pair = { aperture: mark.label, fixed: mark.stops, meteredS };
  const overAt = (exposureS: number): number => Math.log2(meteredTime(film, exposureS) / meteredS);
  const shutter = markFor(dials.shutter, stops, dials.clicks);
  if (shutter) return { ...pair, shutter: shutter.label, overStops: overAt(2 ** -shutter.stops) };
  const bulbS = Math.round(neededS);
  const isLong = stops < nearestMark(dials.shutter, stops).stops && neededS >= SHORTEST_BULB_S;
  return dials.bulb && isLong && neededS <= LONGEST_BULB_S
    ? { ...pair, shutter: `Bulb ${bulbTime(neededS)}`, bulbS, overStops: overAt(bulbS) }
    : null;
}

function pairAtShutter(mark: Mark, ev: number, dials: Dials, film?: Film): ExposurePair | null {
  const meteredS = meteredTime(film, 2 ** -mark.stops);
  const stops = ev + Math.log2(meteredS);
  const aperture = markFor(dials.aperture, stops, dials.clicks);
  if (!aperture) return null;
  const overStops = stops - aperture.stops;
  return { aperture: aperture.label, shutter: mark.label, fixed: mark.stops, meteredS, overStops };
}

const DARK: Metering = {
  ev100: null,
  evAtIso: null,
  pair: null,
  equivalents: [],
  trouble: 'Too dark to meter',
};

export function meterExposure(lux: number, settings: PhotoSettings, dials: Dials): Metering {
  if (!(lux > 0)) return DARK;
  const { priority, iso, filter } = settings;
  const ev100 = ev100Of(lux);
  const evAtIso = ev100 + Math.log2(iso / 100);
  const ev = evAtIso - filter - snap(settings.compensation, compensationClicks(settings));
  const film = filmById(settings.film);
  const dial = dials[priority];
  const chosen = nearestMark(dial, settings[priority]);
  const pairAt = priority === 'aperture' ? pairAtAperture : pairAtShutter;
  const equivalents = dial
    .filter((_, at) => (at - dial.indexOf(chosen)) % dials.clicks === 0)
    .flatMap((mark) => pairAt(mark, ev, dials, film) ?? []);
  if (priority === 'shutter') equivalents.reverse();
  const pair = equivalents.find(({ fixed }) => fixed === chosen.stops) ?? null;
  const setting = priority === 'aperture' ? 'aperture' : 'shutter speed';
  const other = dials[priority === 'aperture' ? 'shutter' : 'aperture'];
  const tooBright = ev - chosen.stops > (other.at(-1)?.stops ?? 0);
  const trouble = `Too ${tooBright ? 'bright' : 'dark'} for this ${setting} and ISO`;
  return { ev100, evAtIso, pair, equivalents, trouble: pair ? undefined : trouble };
}

/** A run of pairs around the mark at these stops, or the nearest to it that the dials have. */
export function nearestPairs(pairs: ExposurePair[], stops: number, count: number): ExposurePair[] {
  const distances = pairs.map(({ fixed }) => Math.abs(fixed - stops));
  const nearest = distances.indexOf(Math.min(...distances));
  const first = Math.max(0, Math.min(nearest - Math.floor(count / 2), pairs.length - count));
  return pairs.slice(first, first + count);
}

const FRACTIONS: Record<number, string> = { 2: '⅓', 3: '½', 4: '⅔' };

/** "+1⅓", "−½" or "0". */
export function formatStops(stops: number): string {
  const sixths = Math.round(Math.abs(stops) * 6);
  if (sixths === 0) return '0';
  return `${stops < 0 ? '−' : '+'}${Math.floor(sixths / 6) || ''}${FRACTIONS[sixths % 6] ?? ''}`;
}

/** "2⅓ stops", to the nearest third and without a sign. */
export function countStops(stops: number): string {
  const size = snap(Math.abs(stops), 3);
  return `${formatStops(size).replace('+', '')} ${size > 0 && size <= 1 ? 'stop' : 'stops'}`;
}

/** "4:1 · 2 stops". */
export function describeRatio(key: LightReading, fill: LightReading): string {
  if (key.saturated || fill.saturated) return 'Past the sensor’s range';
  if (!(key.lux > 0 && fill.lux > 0)) return 'Too dark to compare';
  const stops = Math.log2(key.lux / fill.lux);
  const times = formatSignificant(2 ** Math.abs(stops), 2);
  return `${stops < 0 ? `1:${times}` : `${times}:1`} · ${countStops(stops)}`;
}
