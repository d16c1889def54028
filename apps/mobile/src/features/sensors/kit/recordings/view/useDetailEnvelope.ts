import { useEffect, useState } from 'react';
import { unlessCancelled } from '@/core/async';
import type { Envelope, TraceValue } from '../store/envelope';
import { traceRecording } from '../store/open';
import type { Recording } from '../store/recording.records';
import type { TimeSpan } from '../store/rows';
import { attempt } from '@/ui/notices';

const SETTLE_MS = 60;

/** The overview while it has a slice for each one drawn; past that, the span read afresh. */
export function useDetailEnvelope(
  recording: Recording,
  value: TraceValue,
  overview: Envelope,
  { from, to }: TimeSpan,
  slices: number,
): Envelope {
  const [detail, setDetail] = useState<{ of: Envelope; envelope: Envelope }>();
  const covering = [overview, ...(detail?.of === overview ? [detail.envelope] : [])].filter(
    ({ span }) => span.from <= from && span.to >= to - 1e-9,
  );
  const sharp = covering.find(({ sliceS }) => sliceS * slices <= to - from);

  useEffect(() => {
    if (sharp) return undefined;
    const reading = new AbortController();
    // A screen's width to spare each side, so that a drag stays sharp.
    const span = { from: 2 * from - to, to: 2 * to - from };
    const read = async (): Promise<void> => {
      const envelope = await unlessCancelled(
        reading.signal,
        traceRecording(recording, value, { span, job: { signal: reading.signal } }),
      );
      if (envelope) setDetail({ of: overview, envelope });
    };
    const timer = setTimeout(() => attempt(read), SETTLE_MS);
    return () => {
      clearTimeout(timer);
      reading.abort();
    };
  }, [sharp, recording, value, overview, from, to]);

  return sharp ?? covering.at(-1) ?? overview;
}
