import { checkpoint, type Job } from '@/core/async';
import type { DrawnLine } from '../chart/lines';
import type { Envelope } from '../store/envelope';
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

const strengthOf = ({ lines }: Frequencies): number => lines[0]?.amplitude ?? 0;

/** Reads a range's own rows, for its exact figures and its spectrum. */
export async function measureRange(line: Line, span: TimeSpan, job?: Job): Promise<Measured> {
  const { source, trace } = line;
  const samples = await countRowsIn(source, span);
  const whole = { span, slices: pointsFor(samples), job };
  const envelope = await traceRecording(source, trace.value, whole);
  const found: Measured[] = [];
  for (const { value, label } of trace.axes ?? [trace]) {
    const outline = trace.axes ? await traceRecording(source, value, whole) : envelope;
    const part = detailFor(outline, samples);
    const detail = part && (await traceRecording(source, value, { ...part, job }));
    found.push({
      line,
      envelope,
      frequencies: frequenciesOf(outline, detail),
      axis: trace.axes && label,
    });
    await checkpoint(job, 1);
  }
  return found.reduce((a, b) => (strengthOf(b.frequencies) > strengthOf(a.frequencies) ? b : a));
}
