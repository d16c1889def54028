import type * as v from 'valibot';
import type { ShownUnit } from '../shownUnit';
import type { TraceValue } from './store/envelope';
import type { TableImporter } from './store/library';
import type { RowAnalyser } from './store/open';
import type { Recording, RecordingFormat } from './store/recording.records';

export interface Trace {
  label: string;
  value: TraceValue;
  /** It is one of those that "All axes" overlays. */
  isAxis?: boolean;
  /** A size peaks twice in each swing, so its period is read from the strongest of these. */
  axes?: Trace[];
  /** For another quantity than the recording's own: the rows that hold it, and its unit. */
  source?: Recording;
  unit?: ShownUnit;
}

/**
 * What a tool says about its recordings. Its descriptor names two views: `recordings`, which shows
 * `RecordingList`, and `recording`, which shows `RecordingDetail`.
 */
export interface RecordingKind<Result> extends RecordingFormat {
  /** What the chart can show. It opens on the first. */
  traces: (recording: Recording) => [Trace, ...Trace[]];
  /** The chart opens on a logarithmic scale, and offers a linear one. */
  logarithmic?: boolean;
  importer: TableImporter;
  /** In a zip of several tables, the name of the one to import, best first. */
  zipped?: readonly RegExp[];
  /** The notes for a copy that starts at `fromS`, where they hold times. */
  notesFrom?: (notes: Recording['notes'], fromS: number) => Recording['notes'];
  analyser: (recording: Recording) => RowAnalyser<Result>;
  /** Reads the analyser's result back from a long recording's kept summary. */
  resultSchema: v.GenericSchema<Result>;
}
