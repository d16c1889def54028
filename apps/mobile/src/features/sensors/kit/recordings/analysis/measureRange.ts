import { checkpoint, type Job } from '@/core/async';
import type { DrawnLine } from '../chart/lines';
import type { Envelope, TraceValue } from '../store/envelope';
import { traceRecording } from '../store/open';
import { countRowsIn, type TimeSpan } from '../store/rows';
import { detailFor, frequenciesOf, pointsFor, type Frequencies } from './frequencies';

type Line = Pick<DrawnLine, 'source' | 'trace'>;

export interface Measured {
  line: Line;
  envelope: Envelope;
  frequencies: Frequencies;
  /** The axis that the frequencies are of, if not of the line itself. */
  axis?: string;
}

const strengthOf = (frequencies?: Frequencies): number => frequencies?.lines[0]?.amplitude ?? 0;

/** Reads a range's own rows, for its exact figures and its spectrum. */
export async function measureRange(line: Line, span: TimeSpan, job?: Job): Promise<Measured> {
  const { source, trace } = line;
  const samples = await countRowsIn(source, span);
  const whole = { span, slices: pointsFor(samples), job };
  const envelope = await traceRecording(source, trace.value, whole);

  async function frequenciesAlong(value: TraceValue, outline: Envelope): Promise<Frequencies> {
    const part = detailFor(outline, samples);
    const detail = part && (await traceRecording(source, value, { ...part, job }));
    await checkpoint(job, 1);
    return frequenciesOf(outline, detail);
  }
  let strongest: Pick<Measured, 'frequencies' | 'axis'> | undefined;
  for (const { value, label } of trace.axes ?? []) {
    const frequencies = await frequenciesAlong(value, await traceRecording(source, value, whole));
    if (strengthOf(frequencies) > strengthOf(strongest?.frequencies))
      strongest = { frequencies, axis: label };
  }
  strongest ??= { frequencies: await frequenciesAlong(trace.value, envelope) };
  return { line, envelope, ...strongest };
}
