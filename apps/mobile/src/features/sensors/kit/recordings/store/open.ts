import { checkpoint, type Job } from '@/core/async';
import { Envelope, type TraceValue } from './envelope';
import type { Recording } from './recording.records';
import { scanRows, strideOf, type Rows, type TimeSpan } from './rows';

/** Works out a tool's own figures from a recording's rows, which come a block at a time. */
export interface RowAnalyser<Result> {
  add: (rows: Rows) => void;
  result: () => Result;
}

const SLICES = 2 ** 13;
/** A recording of one sample still needs a width. */
const SHORTEST_S = 0.01;

export const wholeSpan = ({ durationS }: Recording): TimeSpan => ({
  from: 0,
  to: Math.max(durationS, SHORTEST_S),
});

export const emptyOutline = (recording: Recording): Envelope =>
  new Envelope(wholeSpan(recording), SLICES);

interface Pass {
  span?: TimeSpan;
  slices?: number;
  analyser?: RowAnalyser<unknown>;
  job?: Job;
}

/** One pass over the file gives the chart's outline and feeds the analyser. */
export async function traceRecording(
  recording: Recording,
  value: TraceValue,
  { span, slices = SLICES, analyser, job }: Pass = {},
): Promise<Envelope> {
  const envelope = new Envelope(span ?? wholeSpan(recording), slices);
  const shape = { stride: strideOf(recording), holds: recording.holds, value };
  await scanRows(
    recording,
    (rows, fraction) => {
      envelope.add(rows, shape);
      analyser?.add(rows);
      return checkpoint(job, fraction);
    },
    span,
  );
  return envelope;
}
