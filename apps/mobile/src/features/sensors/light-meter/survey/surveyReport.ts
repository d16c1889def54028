import { fileStamp, formatMoment } from '@/core/dates';
import { csvFile } from '@/core/tables/writeCsv';
import type { TextDocument } from '@/device/pdf/types';
import { formatIn, type ShownUnit } from '../../kit/shownUnit';
import { formatLight, SOURCE_NAMES } from '../reading/lux';
import { GUIDANCE, summarise } from './room';
import type { Survey, Task } from './survey.records';

export function describeTask(unit: ShownUnit, { lux, uniformity }: Task): string {
  return formatLight(unit, lux) + (uniformity ? `, uniformity ${uniformity.toFixed(2)}` : '');
}

export function surveyDocument(unit: ShownUnit, survey: Survey): TextDocument {
  const { meanLux, minLux, saturated, allSaturated, uniformity, verdict } = summarise(unit, survey);
  return {
    title: `Light survey: ${survey.name}`,
    lines: [
      formatMoment(survey.createdAt),
      `Task: ${survey.task.label} (${describeTask(unit, survey.task)})`,
      `Verdict: ${verdict.words}`,
    ],
    table: {
      columns: [
        { heading: 'Point', width: 2 },
        { heading: 'Source', width: 1.5 },
        { heading: 'Illuminance', align: 'right' },
      ],
      rows: survey.points.map((point) => [
        point.name,
        SOURCE_NAMES[point.source],
        formatLight(unit, point.lux, point.saturated),
      ]),
    },
    totals: [
      { label: 'Mean', value: formatLight(unit, meanLux, saturated), strong: true },
      { label: 'Minimum', value: formatLight(unit, minLux, allSaturated) },
      { label: 'Uniformity (minimum ÷ mean)', value: uniformity },
    ],
    notes: [GUIDANCE, 'These readings are estimates from a phone, not a certified measurement.'],
  };
}

export function surveyCsv(unit: ShownUnit, survey: Survey): string {
  const summary = summarise(unit, survey);
  const yesOrNo = (saturated: boolean): string => (saturated ? 'yes' : 'no');
  const shown = (lux: number): number => Number(formatIn(unit, lux));
  return csvFile([
    ['Point', `Illuminance (${unit.symbol})`, 'At the sensor’s limit', 'Source', 'Time'],
    ...survey.points.map(({ name, lux, saturated, source, at }) => [
      name,
      shown(lux),
      yesOrNo(saturated),
      SOURCE_NAMES[source],
      fileStamp(at).replaceAll('.', ':'),
    ]),
    [],
    ['Room', survey.name],
    ['Task', survey.task.label],
    ['Target', shown(survey.task.lux)],
    ['Mean', shown(summary.meanLux), yesOrNo(summary.saturated)],
    ['Minimum', shown(summary.minLux), yesOrNo(summary.allSaturated)],
    ['Uniformity', summary.uniformity],
    ['Verdict', summary.verdict.words],
  ]);
}
