import { formatSignificant } from '@/core/numbers/format';

/** How many clicks of a dial make one stop. */
export type Clicks = 1 | 2 | 3;

/** In stops from f/1 or from 1 s, so that an aperture and a shutter speed add up to their EV. */
export interface Mark {
  stops: number;
  label: string;
}

/** The settings that a camera has, each from the most light to the least. */
export interface Dials {
  aperture: Mark[];
  shutter: Mark[];
  bulb: boolean;
  clicks: Clicks;
}

/** The numbers that cameras show, which are rounded from the exact powers of two. */
interface Scale {
  first: number;
  last: number;
  halves: string[];
  thirds: string[];
}

const marks = (list: string, write: (mark: string) => string): string[] =>
  list.split(' ').map(write);
const fNumber = (mark: string): string => `f/${mark}`;
const seconds = (mark: string): string => `${mark.replace('/', '1/')} s`;

const APERTURES: Scale = {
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

const SHUTTERS: Scale = {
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

export const snap = (stops: number, clicks: Clicks): number => Math.round(stops * clicks) / clicks;

function marksOf({ first, last, halves, thirds }: Scale, clicks: Clicks): Mark[] {
  return Array.from({ length: (last - first) * clicks + 1 }, (_, click) => ({
    stops: first + click / clicks,
    label: (clicks === 2 ? halves[click] : thirds[(3 * click) / clicks]) ?? '',
  }));
}

export function standardDials(clicks: Clicks): Dials {
  const [aperture, shutter] = [marksOf(APERTURES, clicks), marksOf(SHUTTERS, clicks)];
  return { aperture, shutter, bulb: true, clicks };
}

/** "1/125" or "2". */
export function shutterFigure(exposureS: number): string {
  const parts = Number((1 / exposureS).toFixed(3));
  return exposureS < 1 && Number.isInteger(parts) ? `1/${parts}` : formatSignificant(exposureS, 3);
}

/** 1/60 and f/11 are the names of 1/64 and f/11.3. */
const ROUNDING_STOPS = 0.1;

function ownMark(exact: number, label: string): Mark {
  const whole = Math.round(exact);
  return { stops: Math.abs(exact - whole) < ROUNDING_STOPS ? whole : exact, label };
}

/** From f-numbers, and from times in seconds. */
export function ownDials(own: { apertures: number[]; shutters: number[]; bulb: boolean }): Dials {
  const sorted = (dial: Mark[]): Mark[] => dial.sort((a, b) => a.stops - b.stops);
  return {
    aperture: sorted(own.apertures.map((n) => ownMark(2 * Math.log2(n), `f/${n}`))),
    shutter: sorted(own.shutters.map((s) => ownMark(-Math.log2(s), `${shutterFigure(s)} s`))),
    bulb: own.bulb,
    clicks: 1,
  };
}

export function nearestMark(dial: Mark[], stops: number): Mark {
  return dial.reduce((best, mark) =>
    Math.abs(mark.stops - stops) < Math.abs(best.stops - stops) ? mark : best,
  );
}

/** The next mark either way, stopping at the dial's ends. */
export function nextMark(dial: Mark[], stops: number, by: 1 | -1): Mark {
  const current = nearestMark(dial, stops);
  return dial[dial.indexOf(current) + by] ?? current;
}
