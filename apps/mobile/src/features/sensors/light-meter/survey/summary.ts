import { counted } from '@/core/numbers/format';
import { statsOf } from '@/core/signal/stats';
import { NO_VALUE, type ShownUnit } from '../../kit/shownUnit';
import { atLeast, figureAgainst, formatLight, reaches, SOURCE_NAMES } from '../reading/lux';
import { advice, type Task, type Verdict } from '../room/tasks';
import type { Survey, SurveyPoint } from './survey.records';

type Level = Pick<SurveyPoint, 'lux' | 'saturated'>;

/** Unknown where the source's range ends below the target. */
export function resultOf({ lux, saturated }: Level, task: Task): 'Pass' | 'Fail' | 'Unknown' {
  if (reaches(lux, task.lux)) return 'Pass';
  return saturated ? 'Unknown' : 'Fail';
}

export const figureOf = (unit: ShownUnit, { lux, saturated }: Level, task: Task): string =>
  atLeast(figureAgainst(unit, lux, task.lux), saturated);

export const formatLevel = (unit: ShownUnit, level: Level, task: Task): string =>
  `${figureOf(unit, level, task)} ${unit.symbol}`;

export const describeSource = ({ source, phone }: SurveyPoint): string =>
  phone ? `${SOURCE_NAMES[source]} on ${phone}` : SOURCE_NAMES[source];

export function describeCalibration({ calibration }: SurveyPoint): string {
  if (calibration) return `${calibration.name}, ×${calibration.gain.toFixed(2)}`;
  return calibration === null ? 'Uncalibrated' : 'Not recorded';
}

export interface SurveySummary {
  /** Both are NaN with no points. */
  mean: Level;
  minimum: Level;
  /** How many points fail. */
  below: number;
  /** Minimum ÷ mean to two places. A dash where it has no meaning: one point, or no light. */
  uniformity: string;
  verdict: Verdict;
}

const short = (words: string): Verdict => ({ enough: false, words });

function judgeLevel(
  unit: ShownUnit,
  { points, task }: Survey,
  mean: Level,
  below: number,
): Verdict {
  if (points.length === 0) return short('Add points to get a verdict');
  const some = `${below} of ${counted(points.length, 'point')} ${below === 1 ? 'is' : 'are'} below`;
  if (below > 0 && resultOf(mean, task) !== 'Pass') return short(`${some} ${advice(unit, task)}`);
  if (below > 0) return short(`${some} ${formatLight(unit, task.lux)}, though the mean reaches it`);
  return points.some((point) => resultOf(point, task) === 'Unknown')
    ? short('The sensor’s range ends below this target')
    : { enough: true, words: `Meets ${advice(unit, task)}` };
}

function judgeEvenness(evenness: string | undefined, least: number, mean: Level): Verdict {
  if (evenness === undefined)
    return short('Bright enough here. Add points to judge how even it is');
  if (Number(evenness) < least)
    return short(`Bright enough, but uneven: ${least.toFixed(2)} is advised`);
  return mean.saturated
    ? short('Bright enough, but past the sensor’s range: evenness is unknown')
    : { enough: true, words: 'Bright enough, and even enough' };
}

export function summarise(unit: ShownUnit, survey: Survey): SurveySummary {
  const { points, task } = survey;
  const stats = statsOf(points.map(({ lux }) => lux));
  const saturated = points.filter((point) => point.saturated).length;
  const mean = { lux: stats.mean, saturated: saturated > 0 };
  const below = points.filter((point) => resultOf(point, task) === 'Fail').length;
  const evenness =
    points.length > 1 && mean.lux > 0 ? (stats.min / mean.lux).toFixed(2) : undefined;
  const level = judgeLevel(unit, survey, mean, below);
  return {
    mean,
    minimum: { lux: stats.min, saturated: mean.saturated && saturated === points.length },
    below,
    uniformity: evenness === undefined ? NO_VALUE : `${mean.saturated ? '≤' : ''}${evenness}`,
    verdict:
      level.enough && task.uniformity ? judgeEvenness(evenness, task.uniformity, mean) : level,
  };
}

/** For its row in a list. */
export function describeSurvey(
  unit: ShownUnit,
  survey: Survey,
): { title: string; subtitle: string } {
  const { mean, below, uniformity } = summarise(unit, survey);
  const finding = below > 0 ? `${below} below target` : `uniformity ${uniformity}`;
  return {
    title: `${survey.name} · ${counted(survey.points.length, 'point')}`,
    subtitle:
      survey.points.length === 0
        ? survey.task.label
        : `Mean ${formatLevel(unit, mean, survey.task)} · ${finding}`,
  };
}
