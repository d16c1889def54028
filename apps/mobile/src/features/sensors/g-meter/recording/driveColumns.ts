import { speed } from '@/core/units';
import { rounded, type ExtraColumns } from '../../kit/recordings/store/exportCsv';
import type { Recording } from '../../kit/recordings/store/recording.records';
import type { TrackFix } from '../gps/track';
import { circumstancesOf, withCircumstances } from './circumstances';
import { SETUP_HEADING, setupCell } from './setupCell';
import { isDrive, roadTraces } from './traces';

type FixColumns = Record<string, (fix: TrackFix, rowS: number) => number>;

const SPEED: FixColumns = {
  'Speed (km/h)': (fix) => rounded(speed.kmh.fromBase(fix.speed)),
  'Accuracy (m)': (fix) => rounded(fix.accuracy),
  'Fix age (s)': (fix, rowS) => rounded(rowS - fix.t),
};
const POSITION: FixColumns = {
  'Latitude (deg)': (fix) => Number(fix.latitude.toFixed(8)),
  'Longitude (deg)': (fix) => Number(fix.longitude.toFixed(8)),
  'Bearing (deg)': (fix) => rounded(fix.bearing),
  'Altitude (m)': (fix) => rounded(fix.altitude),
};

const cell = (value: number): string => (value === value ? `,${value}` : ',');

/** The car's axes, each fix on the first row after it, and what an import needs for the same figures. */
export function driveColumns(
  notes: Recording['notes'],
  track: readonly TrackFix[],
  withPositions: boolean,
): ExtraColumns {
  const { mounts } = circumstancesOf(notes);
  const loads = isDrive(mounts) ? roadTraces(mounts) : [];
  const ofFix = Object.entries({ ...(track.length > 0 && SPEED), ...(withPositions && POSITION) });
  const noFix = ','.repeat(ofFix.length);
  const setup = setupCell(withCircumstances(notes, withPositions ? {} : { line: null }));
  let next = 0;
  return {
    headings: [
      ...(loads.length > 0 ? ['Forward (g)', 'Sideways (g)'] : []),
      ...ofFix.map(([heading]) => heading),
      ...(setup ? [SETUP_HEADING] : []),
    ],
    cells(rows, row, isFirst) {
      if (isFirst) next = 0;
      const rowS = rows[row] as number;
      let cells = '';
      for (const { value } of loads) cells += cell(rounded(value(rows, row)));
      const before = next;
      while ((track[next]?.t ?? Infinity) <= rowS) next++;
      const fix = next > before && track[next - 1];
      cells += fix ? ofFix.map(([, valueOf]) => cell(valueOf(fix, rowS))).join('') : noFix;
      return setup ? `${cells},${isFirst ? setup : ''}` : cells;
    },
  };
}
