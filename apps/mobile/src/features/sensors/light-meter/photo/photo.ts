import { clamp, formatSpan } from '@/core/numbers/format';

/** How many clicks of a dial make one stop. */
export type Clicks = 1 | 2 | 3;

/** Aperture and shutter are in stops from f/1 and from 1 s, so that their sum is the EV. */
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
}

/** The numbers that cameras show, which are rounded from the exact powers of two. */
export interface Scale {
  first: number;
  last: number;
  halves: string[];
  thirds: string[];
}

const marks = (list: string, write: (mark: string) => string): string[] =>
  list.split(' ').map(write);
const fNumber = (mark: string): string => `f/${mark}`;
const seconds = (mark: string): string => `${mark.replace('/', '1/')} s`;

export const APERTURES: Scale = {
  first: 0,
  last: 12,
  halves: marks(
    '1 1.2 1.4 1.7 2 2.4 2.8 3.3 4 4.8 5.6 6.7 8 9.5 11 13 16 19 22 27 32 38 45 54 64',
    fNumber,
  ),
  thirds: marks(
    '1 1.1 1.2 1.4 1.6 1.8 2 2.2 2.5 2.8 3.2 3.5 4 4.5 5 5.6 6.3 7.1 8 9 10 11 13 14 16 18 20 22 25 29 32 36 40 45 51 57 64',
    fNumber,
  ),
};

export const SHUTTERS: Scale = {
  first: -5,
  last: 13,
  halves: marks(
    '30 20 15 10 8 6 4 3 2 1.5 1 0.7 /2 /3 /4 /6 /8 /10 /15 /20 /30 /45 /60 /90 /125 /180 /250 /350 /500 /750 /1000 /1500 /2000 /3000 /4000 /6000 /8000',
    seconds,
  ),
  thirds: marks(
    '30 25 20 15 13 10 8 6 5 4 3.2 2.5 2 1.6 1.3 1 0.8 0.6 /2 0.4 /3 /4 /5 /6 /8 /10 /13 /15 /20 /25 /30 /40 /50 /60 /80 /100 /125 /160 /200 /250 /320 /400 /500 /640 /800 /1000 /1250 /1600 /2000 /2500 /3200 /4000 /5000 /6400 /8000',
    seconds,
  ),
};

export const ISO_SPEEDS = [
  25, 32, 40, 50, 64, 80, 100, 125, 160, 200, 250, 320, 400, 500, 640, 800, 1000, 1250, 1600, 2000,
  2500, 3200, 4000, 5000, 6400, 8000, 10_000, 12_800, 16_000, 20_000, 25_600,
];

export const FILTERS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 15];
export const MOST_COMPENSATION = 5;

/** The lux that give EV 0 at ISO 100, for a meter constant of 250. */
const LUX_AT_EV_0 = 2.5;
/** A bulb exposure past about four and a half hours is no use to anyone. */
const LONGEST_BULB = -14;

export const snap = (stops: number, clicks: Clicks): number => Math.round(stops * clicks) / clicks;

/** One click along a scale, stopping at its ends. */
export function clickAlong(
  scale: Pick<Scale, 'first' | 'last'>,
  stops: number,
  clicks: Clicks,
  by: number,
): number {
  return clamp(snap(snap(stops, clicks) + by / clicks, clicks), scale.first, scale.last);
}

/** The nearest mark, or undefined off the scale. */
export function markAt(scale: Scale, stops: number, clicks: Clicks): string | undefined {
  const from = snap(stops, clicks) - scale.first;
  return clicks === 2 ? scale.halves[Math.round(from * 2)] : scale.thirds[Math.round(from * 3)];
}

export interface ExposurePair {
  aperture: string;
  shutter: string;
  /** Whole stops narrower than the aperture that the settings ask for. */
  away: number;
}

export interface Metering {
  /** Both are null in the dark, which has no logarithm. */
  ev100: number | null;
  evAtIso: number | null;
  /** Null when no mark gives this exposure; `trouble` then says what to change. */
  pair: ExposurePair | null;
  trouble?: string;
  /** The same exposure at each whole stop from the chosen aperture. */
  equivalents: ExposurePair[];
}

/** To the second while that matters: a whole minute would be up to half a stop out. */
function bulbTime(exactS: number): string {
  const whole = Math.round(exactS);
  return whole > 60 && whole < 600 && whole % 60 > 0
    ? `${Math.floor(whole / 60)} min ${whole % 60} s`
    : formatSpan(whole);
}

function shutterMark(stops: number, clicks: Clicks): string | undefined {
  const isBulb = snap(stops, clicks) < SHUTTERS.first && stops >= LONGEST_BULB;
  return isBulb ? `Bulb ${bulbTime(2 ** -stops)}` : markAt(SHUTTERS, stops, clicks);
}

export function meterExposure(lux: number, settings: PhotoSettings): Metering {
  if (!(lux > 0)) {
    return {
      ev100: null,
      evAtIso: null,
      pair: null,
      equivalents: [],
      trouble: 'Too dark to meter',
    };
  }
  const { priority, clicks, iso, filter } = settings;
  const ev100 = Math.log2(lux / LUX_AT_EV_0);
  const evAtIso = ev100 + Math.log2(iso / 100);
  const ev = evAtIso - filter - snap(settings.compensation, clicks);
  const fixed = snap(settings[priority], clicks);
  const chosenAperture = priority === 'aperture' ? fixed : snap(ev - fixed, clicks);
  // With the shutter fixed, the rounding goes into the aperture alone.
  const sum = priority === 'aperture' ? ev : chosenAperture + fixed;

  const equivalents: ExposurePair[] = [];
  for (let away = -Math.floor(chosenAperture); chosenAperture + away <= APERTURES.last; away++) {
    const aperture = markAt(APERTURES, chosenAperture + away, clicks);
    const shutter = shutterMark(sum - chosenAperture - away, clicks);
    if (aperture && shutter) equivalents.push({ aperture, shutter, away });
  }
  const pair = equivalents.find(({ away }) => away === 0) ?? null;
  const dial = priority === 'aperture' ? 'aperture' : 'shutter speed';
  const trouble = `Too ${ev > fixed ? 'bright' : 'dark'} for this ${dial} and ISO`;
  return { ev100, evAtIso, pair, equivalents, trouble: pair ? undefined : trouble };
}

/** A run of pairs around the chosen one, or the nearest to it that the scales have. */
export function nearestPairs(pairs: ExposurePair[], count: number): ExposurePair[] {
  const wider = pairs.filter(({ away }) => away < 0).length;
  const first = Math.max(0, Math.min(wider - Math.floor(count / 2), pairs.length - count));
  return pairs.slice(first, first + count);
}

/** The settings under which an equivalent pair is the chosen one. */
export function choosing({ away }: ExposurePair, settings: PhotoSettings): PhotoSettings {
  const { priority, clicks } = settings;
  const [scale, stops] = priority === 'aperture' ? [APERTURES, away] : [SHUTTERS, -away];
  return { ...settings, [priority]: clickAlong(scale, settings[priority], clicks, stops * clicks) };
}

const FRACTIONS: Record<number, string> = { 2: '⅓', 3: '½', 4: '⅔' };

/** "+1⅓", "−½" or "0". */
export function formatStops(stops: number): string {
  const sixths = Math.round(Math.abs(stops) * 6);
  if (sixths === 0) return '0';
  return `${stops < 0 ? '−' : '+'}${Math.floor(sixths / 6) || ''}${FRACTIONS[sixths % 6] ?? ''}`;
}
