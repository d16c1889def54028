import { fileStamp } from '@/core/dates';
import { csvFile } from '@/core/tables/writeCsv';
import type { Frame, Roll } from './film.records';
import { filmById } from './films';

export const describeFilm = ({ film, iso }: Pick<Roll, 'film' | 'iso'>): string =>
  [filmById(film)?.name, `ISO ${iso}`].filter(Boolean).join(' at ');

export const framesInOrder = ({ frames }: Roll): Frame[] =>
  [...frames].sort((a, b) => a.number - b.number || a.at - b.at);

export const nextFrameNumber = (roll: Roll): number =>
  (framesInOrder(roll).at(-1)?.number ?? 0) + 1;

const hundredths = (value: number): number => Number(value.toFixed(2));

export function rollCsv(roll: Roll, cameraName = ''): string {
  return csvFile([
    [
      ...['Frame', 'Time', 'Aperture', 'Shutter', 'ISO', 'EV100', 'ND filter (stops)'],
      ...['Compensation (stops)', 'Note', 'Roll', 'Film', 'Camera'],
    ],
    ...framesInOrder(roll).map((frame) => [
      frame.number,
      fileStamp(frame.at).replaceAll('.', ':'),
      frame.aperture,
      frame.shutter,
      ...[frame.iso, frame.ev100, frame.filter, frame.compensation].map(hundredths),
      frame.note,
      roll.name,
      filmById(roll.film)?.name ?? '',
      cameraName,
    ]),
  ]);
}
