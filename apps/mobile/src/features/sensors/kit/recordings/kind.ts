import type * as v from 'valibot';
import type { TraceValue } from './store/envelope';
import type { TableImporter } from './store/library';
import type { RowAnalyser } from './store/open';
import type { Recording, RecordingFormat } from './store/recording.records';

export interface Trace {
  label: string;
  value: TraceValue;
}

/**
 * What a tool says about its recordings. Its descriptor names two views: `recordings`, which shows
 * `RecordingList`, and `recording`, which shows `RecordingDetail`.
 */
export interface RecordingKind<Result> extends RecordingFormat {
  /** What the chart can show. It opens on the first. */
  traces: [Trace, ...Trace[]];
  /** The chart opens on a logarithmic scale, and offers a linear one. */
  logarithmic?: boolean;
  importer: TableImporter;
  /** In a zip of several tables, the name of the one to import, best first. */
  zipped?: readonly RegExp[];
  analyser: (recording: Recording) => RowAnalyser<Result>;
  /** Reads the analyser's result back from a long recording's kept summary. */
  resultSchema: v.GenericSchema<Result>;
}
