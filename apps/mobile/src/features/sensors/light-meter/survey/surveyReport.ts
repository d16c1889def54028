import { fileStamp, formatMoment } from '@/core/dates';
import type { Figure } from '@/core/images/figure';
import { csvFile } from '@/core/tables/writeCsv';
import type { TextDocument } from '@/device/pdf/types';
import type { ShownUnit } from '../../kit/shownUnit';
import { figureAgainst } from '../reading/lux';
import { describeTask, GUIDANCE } from '../room/tasks';
import { describeCalibration, describeSource, formatLevel, resultOf, summarise } from './summary';
import type { Survey } from './survey.records';

const ABOUT_PLAN =
  'On the plan a dot passes and a triangle fails. Between points the light is interpolated, not measured.';
const NOT_CERTIFIED = 'A phone’s readings are estimates. This is not a certified measurement.';

export function surveyDocument(unit: ShownUnit, survey: Survey, plan?: Figure): TextDocument {
  const { points, task } = survey;
  const { mean, minimum, below, uniformity, verdict } = summarise(unit, survey);
  return {
    title: `Light survey: ${survey.name}`,
    lines: [
      formatMoment(survey.createdAt),
      `Task: ${task.label} (${describeTask(unit, task)})`,
      `Verdict: ${verdict.words}`,
    ],
    figure: plan,
    table: {
      columns: [
        { heading: 'Point', width: 1.3 },
        { heading: 'Source', width: 2 },
        { heading: 'Calibration', width: 1.4 },
        { heading: 'Result', width: 0.8 },
        { heading: 'Illuminance', align: 'right', width: 1.2 },
      ],
      rows: points.map((point) => [
        point.name,
        describeSource(point),
        describeCalibration(point),
        resultOf(point, task),
        formatLevel(unit, point, task),
      ]),
    },
    totals: [
      { label: 'Mean', value: formatLevel(unit, mean, task), strong: true },
      { label: 'Minimum', value: formatLevel(unit, minimum, task) },
      { label: 'Uniformity (minimum ÷ mean)', value: uniformity },
      { label: 'Points below the target', value: `${below} of ${points.length}` },
    ],
    notes: [...(plan ? [ABOUT_PLAN] : []), GUIDANCE, NOT_CERTIFIED],
  };
}

export function surveyCsv(unit: ShownUnit, survey: Survey): string {
  const { points, task } = survey;
  const { mean, minimum, below, uniformity, verdict } = summarise(unit, survey);
  const cells = ({ lux, saturated }: typeof mean): [number, string] => [
    Number(figureAgainst(unit, lux, task.lux)),
    saturated ? 'yes' : 'no',
  ];
  const percent = (share?: number): number | '' =>
    share === undefined ? '' : Math.round(1000 * share) / 10;
  return csvFile([
    [
      ...['Point', `Illuminance (${unit.symbol})`, 'At the sensor’s limit', 'Source', 'Time'],
      ...['Result', 'Calibration', 'Across the plan (%)', 'Down the plan (%)'],
    ],
    ...points.map((point) => [
      point.name,
      ...cells(point),
      describeSource(point),
      fileStamp(point.at).replaceAll('.', ':'),
      resultOf(point, task),
      describeCalibration(point),
      percent(point.place?.x),
      percent(point.place?.y),
    ]),
    [],
    ['Room', survey.name],
    ['Task', task.label],
    ['Target', cells({ lux: task.lux, saturated: false })[0]],
    ['Mean', ...cells(mean)],
    ['Minimum', ...cells(minimum)],
    ['Uniformity', uniformity],
    ['Points below the target', below],
    ['Verdict', verdict.words],
  ]);
}
