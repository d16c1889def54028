import * as v from 'valibot';
import { statsOf } from '@/core/signal/stats';
import { DAY_S } from '@/core/tables/dateCells';
import type { SeriesStart } from '@/core/tables/series';
import type { RowAnalyser } from '../../kit/recordings/store/open';
import type { Rows } from '../../kit/recordings/store/rows';

const DayDoseSchema = v.object({
  /** The day's bounds, in seconds from the recording's start. The first day's begins before 0. */
  fromS: v.number(),
  toS: v.number(),
  luxHours: v.number(),
  coveredS: v.number(),
});

export const DoseSchema = v.object({
  samples: v.number(),
  durationS: v.number(),
  /** The duration less its gaps. */
  coveredS: v.number(),
  /** These three are NaN with no samples. The mean is weighted by time. */
  minLux: v.number(),
  maxLux: v.number(),
  meanLux: v.number(),
  luxHours: v.number(),
  aboveS: v.number(),
  days: v.array(DayDoseSchema),
});

export type DayDose = v.InferOutput<typeof DayDoseSchema>;
export type Dose = v.InferOutput<typeof DoseSchema>;

/** The midnight that opens a day. Days of a recording with no date count from its start. */
function midnightS(start: SeriesStart | null, day: number): number {
  if (!start) return day * DAY_S;
  const date = new Date(start.epochMs);
  const hours = 24 * day;
  const epochMs = start.written ? date.setUTCHours(hours, 0, 0, 0) : date.setHours(hours, 0, 0, 0);
  return (epochMs - start.epochMs) / 1000;
}

/** Each value holds until the next row, but never across a gap. */
export function doseAnalyser(start: SeriesStart | null, levelLux = Infinity): RowAnalyser<Dose> {
  const days: DayDose[] = [];
  const sums = { samples: 0, plain: 0, minLux: Infinity, maxLux: -Infinity, aboveS: 0 };
  let day = openDay();
  let [sinceS, standing] = [0, NaN];

  function openDay(): DayDose {
    const [fromS, toS] = [midnightS(start, days.length), midnightS(start, days.length + 1)];
    const opened = { fromS, toS, luxHours: 0, coveredS: 0 };
    days.push(opened);
    return opened;
  }

  function holdUntil(seconds: number): void {
    if (standing === standing) {
      day.luxHours += (standing * (seconds - sinceS)) / 3600;
      day.coveredS += seconds - sinceS;
      if (standing > levelLux) sums.aboveS += seconds - sinceS;
    }
    sinceS = seconds;
  }

  function add(rows: Rows): void {
    for (let row = 0; row < rows.length; row += 2) {
      const seconds = rows[row] as number;
      while (seconds > day.toS) {
        holdUntil(day.toS);
        day = openDay();
      }
      holdUntil(seconds);
      standing = rows[row + 1] as number;
      if (standing !== standing) continue;
      sums.samples++;
      sums.plain += standing;
      if (standing < sums.minLux) sums.minLux = standing;
      if (standing > sums.maxLux) sums.maxLux = standing;
    }
  }

  function result(): Dose {
    const { samples, plain, minLux, maxLux, aboveS } = sums;
    const luxHours = days.reduce((sum, each) => sum + each.luxHours, 0);
    const coveredS = days.reduce((sum, each) => sum + each.coveredS, 0);
    return {
      samples,
      durationS: sinceS,
      coveredS,
      minLux: samples ? minLux : NaN,
      maxLux: samples ? maxLux : NaN,
      meanLux: coveredS > 0 ? (luxHours * 3600) / coveredS : plain / samples,
      luxHours,
      aboveS,
      days,
    };
  }

  return { add, result };
}

/** In whole percent, and 100 only when under a second is missing. */
export function percentCovered(coveredS: number, wholeS: number): number {
  return wholeS - coveredS < 1 ? 100 : Math.min(99, Math.round((100 * coveredS) / wholeS));
}

const WHOLE_ENOUGH = 0.95;
/** A short winter's daylight. */
const LEAST_PART_S = 6 * 3600;
const LIKE_THE_FULLEST = 0.9;

export interface DailyDose {
  luxHours: number;
  /** Set when it is only the total of this much of a day. */
  partS?: number;
}

const meanOf = (days: DayDose[], figure: keyof DayDose): number =>
  statsOf(days.map((day) => day[figure])).mean;

/** The mean of the whole days, or a day's span over midnight, or else of the days most fully covered. */
export function dailyDose({ days, coveredS, durationS, meanLux }: Dose): DailyDose | null {
  const whole = days.filter((day) => day.coveredS >= WHOLE_ENOUGH * (day.toS - day.fromS));
  if (whole.length > 0) return { luxHours: meanOf(whole, 'luxHours') };
  if (coveredS >= WHOLE_ENOUGH * DAY_S && WHOLE_ENOUGH * durationS <= DAY_S) {
    return { luxHours: meanLux * 24 };
  }
  const fullestS = days.reduce((most, day) => Math.max(most, day.coveredS), 0);
  if (fullestS < LEAST_PART_S) return null;
  const parts = days.filter((day) => day.coveredS >= LIKE_THE_FULLEST * fullestS);
  return { luxHours: meanOf(parts, 'luxHours'), partS: meanOf(parts, 'coveredS') };
}
