import { concatBytes } from '@noble/hashes/utils.js';
import * as v from 'valibot';
import type { Job } from '@/core/async';
import { files } from '@/device/files';
import { toBytes } from '@/device/files/names';
import type { Envelope, TraceValue } from './envelope';
import { emptyOutline, traceRecording, type RowAnalyser } from './open';
import type { Recording } from './recording.records';
import { bytesOf, countRows, summariesPath } from './rows';

/** A shorter recording is read again faster than its summary is written. */
const FEWEST_ROWS = 2 ** 15;

export interface Summary<Result> {
  overview: Envelope;
  result: Result;
}

export interface Summariser<Result> {
  /** Each trace of a recording keeps a summary of its own. */
  trace: { label: string; value: TraceValue };
  analyser: RowAnalyser<Result>;
  schema: v.GenericSchema<Result>;
  /** All that the figures depend on beyond the recording. A change has them worked out again. */
  inputs: unknown;
}

/** The file is the outline as doubles, then JSON. Throws unless it is for `key`. */
async function readSummary<Result>(
  path: string,
  key: string,
  recording: Recording,
  schema: v.GenericSchema<Result>,
): Promise<Summary<Result>> {
  const bytes = await files.read(path);
  const overview = emptyOutline(recording);
  const { byteLength } = overview.data;
  const text = new TextDecoder().decode(bytes.subarray(byteLength));
  const kept = v.parse(v.object({ key: v.literal(key), result: v.unknown() }), JSON.parse(text));
  bytesOf(overview.data).set(bytes.subarray(0, byteLength));
  return { overview, result: v.parse(schema, kept.result) };
}

/** A long recording's rows are walked once, and what they gave is kept for the next opening. */
export async function summariseRecording<Result>(
  recording: Recording,
  { trace, analyser, schema, inputs }: Summariser<Result>,
  job?: Job,
): Promise<Summary<Result>> {
  const rowCount = await countRows(recording);
  const { id, start, durationS, notes } = recording;
  const path = `${summariesPath(id)}/${trace.label}`;
  const key = JSON.stringify([rowCount, start, durationS, notes, inputs]);
  // The rows hold everything, so a summary that cannot be read or written costs only time.
  const kept = await readSummary(path, key, recording, schema).catch(() => null);
  if (kept) return kept;

  const overview = await traceRecording(recording, trace.value, { analyser, job });
  const result = analyser.result();
  if (rowCount >= FEWEST_ROWS) {
    const figures = toBytes(JSON.stringify({ key, result }));
    const content = concatBytes(bytesOf(overview.data), figures);
    await files.write(path, content).catch(() => {});
  }
  return { overview, result };
}
