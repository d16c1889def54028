import type { RecordingKind } from '../../kit/recordings/kind';
import { doseAnalyser, DoseSchema, type Dose } from './dose';
import { importLux, LIGHT_FORMAT } from './importLux';
import { chosenLamp, recordingLevelLux } from '../preferences';

export const lightRecordings: RecordingKind<Dose> = {
  ...LIGHT_FORMAT,
  traces: () => [{ label: 'Illuminance', value: (rows, row) => rows[row + 1] as number }],
  logarithmic: true,
  importer: async (table, sink) => ({
    ...(await importLux(table, sink)),
    notes: { lamp: chosenLamp.get() },
  }),
  analyser: ({ start }) => doseAnalyser(start, recordingLevelLux.get()),
  resultSchema: DoseSchema,
};
