import { clamp, formatClock, formatFixed } from '@/core/numbers/format';
import { roundStep } from '@/core/numbers/roundStep';
import { DAY_S } from '@/core/tables/dateCells';
import type { Envelope } from '../store/envelope';
import type { Recording } from '../store/recording.records';
import type { TimeSpan } from '../store/rows';
import { formatWallDay, wallClock } from '../store/wallClock';

export interface Tick {
  value: number;
  label: string;
}

export interface ValueScale {
  ticks: Tick[];
  /** From 0 at the foot of the chart to 1 at its top. */
  height: (value: number) => number;
}

const NARROWEST_S = 0.05;
const MOST_DECADES = 6;
const TIME_STEPS_S = [
  1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 10_800, 21_600, 43_200,
];

const digitsFor = (step: number): number => clamp(Math.ceil(-Math.log10(step) - 1e-9), 0, 8);

function multiples(step: number, from: number, to: number): number[] {
  const first = Math.ceil(from / step - 1e-9);
  const count = Math.floor(to / step + 1e-9) - first + 1;
  return Array.from({ length: count }, (_, index) => (first + index) * step);
}

function tickOf(value: number, step: number): Tick {
  const thousands = step >= 1000 && value !== 0;
  return { value, label: thousands ? `${value / 1000}k` : formatFixed(value, digitsFor(step)) };
}

export function linearScale(low: number, high: number, steps = 4): ValueScale {
  const least = Math.max((high - low) / steps, Math.abs(high) / 10_000);
  const step = roundStep(least > 1e-6 ? least : 1);
  const foot = Math.floor(low / step) * step;
  const top = Math.max(Math.ceil(high / step) * step, foot + step);
  return {
    ticks: multiples(step, foot, top).map((value) => tickOf(value, step)),
    height: (value) => (value - foot) / (top - foot),
  };
}

/** Zero has no logarithm: it lies on the foot, with whatever else is too small to show. */
export function logarithmicScale(low: number, high: number): ValueScale {
  const decade = high > 0.01 ? Math.floor(Math.log10(high)) : 0;
  const smallest = low > 0.01 ? Math.floor(Math.log10(low)) : -1;
  const foot = clamp(smallest, decade - MOST_DECADES, decade);
  const top = Math.max(foot + 1, high > 0 ? Math.log10(high) + 0.1 : 0, decade);
  return {
    ticks: multiples(1, foot, top).map((power) => tickOf(10 ** power, 10 ** power)),
    height: (value) => (value > 0 ? Math.max(0, (Math.log10(value) - foot) / (top - foot)) : 0),
  };
}

/** The lowest and highest value drawn. Null when all of it lies in a gap. */
export function extentOf({ low, high }: Envelope): [number, number] | null {
  const extent: [number, number] = [Math.min(...low), Math.max(...high)];
  return extent[0] <= extent[1] ? extent : null;
}

/** An outline for each unbroken run: along the highs, and back along the lows. */
export function bandPath(
  { low, high }: Envelope,
  width: number,
  y: (value: number) => number,
): string {
  const point = (slice: number, value: number): string =>
    `${(((slice + 0.5) / low.length) * width).toFixed(1)} ${y(value).toFixed(1)}`;
  let path = '';
  let out: string[] = [];
  let back: string[] = [];
  for (let slice = 0; slice <= low.length; slice++) {
    const [bottom = 1, top = 0] = [low[slice], high[slice]];
    if (bottom <= top) {
      out.push(point(slice, top));
      back.push(point(slice, bottom));
    } else if (out.length > 0) {
      path += `M${[...out, ...back.reverse()].join('L')}Z`;
      [out, back] = [[], []];
    }
  }
  return path;
}

/** Long recordings are read by the clock on the wall, and short ones by the stopwatch. */
const datedStart = ({ start, durationS }: Recording): Recording['start'] =>
  durationS > 3600 ? start : null;

/** A moment in a recording, precise enough to tell it from one `stepS` away. */
function formatOffset(recording: Recording, seconds: number, stepS: number): string {
  const start = datedStart(recording);
  const digits = Math.min(3, digitsFor(stepS));
  if (start) {
    const end = digits > 0 ? 20 + digits : stepS < 60 ? 19 : 16;
    return wallClock(start, seconds).toISOString().slice(11, end);
  }
  const [whole, fraction] = seconds.toFixed(digits).split('.');
  return formatClock(Number(whole)) + (fraction ? `.${fraction}` : '');
}

/** As `formatOffset`, with the day where the recording is read by the clock. */
export function formatPlace(recording: Recording, seconds: number, stepS: number): string {
  const start = datedStart(recording);
  const day = start ? `${formatWallDay(wallClock(start, seconds))} ` : '';
  return day + formatOffset(recording, seconds, stepS);
}

/** The day is said once when both ends share it. */
export function formatBetween(recording: Recording, { from, to }: TimeSpan, stepS: number): string {
  const [first, last] = [formatPlace(recording, from, stepS), formatPlace(recording, to, stepS)];
  const day = first.slice(0, first.lastIndexOf(' ') + 1);
  return `${first} to ${last.startsWith(day) ? last.slice(day.length) : last}`;
}

export function timeTicks(recording: Recording, { from, to }: TimeSpan, most: number): Tick[] {
  const start = datedStart(recording);
  const least = (to - from) / most;
  const step =
    least < 1
      ? roundStep(least)
      : (TIME_STEPS_S.find((each) => each >= least) ?? Math.ceil(least / DAY_S) * DAY_S);
  const shift = start ? wallClock(start, from).getTime() / 1000 - from : 0;
  return multiples(step, from + shift, to + shift).map((wall) => ({
    value: wall - shift,
    label:
      start && wall % DAY_S === 0
        ? formatWallDay(new Date(wall * 1000))
        : formatOffset(recording, wall - shift, step),
  }));
}

/** A span of `width` with `seconds` at the share `anchor` of it, kept inside the whole. */
export function spanAround(
  whole: TimeSpan,
  seconds: number,
  width: number,
  anchor = 0.5,
): TimeSpan {
  const kept = clamp(width, NARROWEST_S, whole.to);
  const from = clamp(seconds - kept * anchor, 0, whole.to - kept);
  return { from, to: from + kept };
}
