import { ACCELERATION_IN_ZIP } from '../../kit/acceleration/readAcceleration';
import type { RecordingKind, Trace } from '../../kit/recordings/kind';
import { fixesOf, hasFixes } from '../../kit/recordings/store/fixes';
import type { Recording } from '../../kit/recordings/store/recording.records';
import { Analyser, AnalysisSchema, type Analysis } from '../events/events';
import { roadUnits } from '../gps/roadUnits';
import { TOOL } from '../settings';
import { circumstancesOf, notesFrom } from './circumstances';
import { importDrive } from './importDrive';
import { loadTraces } from './traces';

const speedTrace = (recording: Recording): Trace => ({
  label: 'Speed',
  value: (rows, row) => rows[row + 1] as number,
  source: fixesOf(recording),
  unit: roadUnits().speed,
});

export const gRecordings: RecordingKind<Analysis> = {
  tool: TOOL,
  channels: ['x', 'y', 'z'].map((axis) => ({ name: `Acceleration ${axis}`, unit: 'g' })),
  holds: false,
  traces: (recording) => [
    ...loadTraces(circumstancesOf(recording.notes).mounts),
    ...(hasFixes(recording) ? [speedTrace(recording)] : []),
  ],
  importer: importDrive,
  zipped: ACCELERATION_IN_ZIP,
  notesFrom,
  analyser: ({ notes }) => new Analyser(circumstancesOf(notes)),
  resultSchema: AnalysisSchema,
};
