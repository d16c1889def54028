import Constants from 'expo-constants';
import * as v from 'valibot';
import type { Job } from '@/core/async';
import type { RecordingKind, Trace } from '../kind';
import type { Envelope } from '../store/envelope';
import type { Recording } from '../store/recording.records';
import type { TimeSpan } from '../store/rows';
import { summariseRecording, type Summary } from '../store/summary';

/** What is drawn over the chosen trace. */
export interface Overlay {
  axes?: boolean;
  /** Each shows its trace of the same name, from the same zero unless `byPeaks`. */
  recordings?: readonly Recording[];
  byPeaks?: boolean;
}

export interface DrawnLine {
  label: string;
  trace: Trace;
  /** Whose rows the trace reads. */
  source: Recording;
  overview: Envelope;
  /** How much later it is drawn than it was recorded. */
  shiftS: number;
}

export interface Charted<Result> {
  result: Result;
  lines: [DrawnLine, ...DrawnLine[]];
}

export interface ChartRequest {
  recording: Recording;
  /** The label of the trace. By default, the first. */
  shown?: string;
  overlay: Overlay;
  /** Whatever setting the analyser reads. */
  settings?: string | number;
}

const NO_ANALYSIS = { analyser: { add: () => {}, result: () => null }, schema: v.null() };

export const ownSpan = ({ shiftS }: DrawnLine, { from, to }: TimeSpan): TimeSpan => ({
  from: from - shiftS,
  to: to - shiftS,
});

/** When a trace is furthest from its mean. */
function peakTime(overview: Envelope): number {
  const { min, max, mean } = overview.figuresOf(overview.span);
  const slice = max - mean > mean - min ? overview.high.indexOf(max) : overview.low.indexOf(min);
  return slice * overview.sliceS;
}

/** Reads the recording's figures, and an outline for each line to draw. */
export async function chartRecording<Result>(
  kind: RecordingKind<Result>,
  { recording, shown, overlay, settings }: ChartRequest,
  job: Job,
): Promise<Charted<Result>> {
  // A release may sum differently, and days begin at the zone's midnight.
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const inputs = [settings, Constants.expoConfig?.version, timeZone];

  /** The figures are worked out in the same pass as the first trace. */
  function summaryOf(of: Recording): Promise<Summary<Result>> {
    const [trace] = kind.traces(of);
    return summariseRecording(
      of,
      { trace, analyser: kind.analyser(of), schema: kind.resultSchema, inputs },
      job,
    );
  }
  const opened = await summaryOf(recording);

  async function lineOf(of: Recording, wanted: string | undefined): Promise<DrawnLine> {
    const traces = kind.traces(of);
    const trace = traces.find(({ label }) => label === wanted) ?? traces[0];
    const source = trace.source ?? of;
    const { overview } =
      trace !== traces[0]
        ? await summariseRecording(source, { trace, inputs, ...NO_ANALYSIS }, job)
        : of === recording
          ? opened
          : await summaryOf(of);
    return { label: trace.label, trace, source, overview, shiftS: 0 };
  }

  const first = await lineOf(recording, shown);
  const others: DrawnLine[] = [];
  for (const { label, isAxis } of overlay.axes ? kind.traces(recording) : []) {
    if (isAxis && label !== first.label && !first.trace.unit)
      others.push(await lineOf(recording, label));
  }
  for (const other of overlay.recordings ?? []) {
    const line = await lineOf(other, first.trace.label);
    if (line.label !== first.trace.label) continue;
    const shiftS = overlay.byPeaks ? peakTime(first.overview) - peakTime(line.overview) : 0;
    others.push({ ...line, label: other.name, shiftS });
    first.label = recording.name;
  }
  return { result: opened.result, lines: [first, ...others] };
}
