import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { unlessCancelled } from '@/core/async';
import { attempt } from '@/ui/notices';
import type { Envelope } from '../store/envelope';
import { traceRecording } from '../store/open';
import type { TimeSpan } from '../store/rows';
import { ownSpan, type DrawnLine } from './lines';

const SETTLE_MS = 60;

/** For each line, its overview while that has a slice for each one drawn; past that, the span read afresh. */
export function useDetailEnvelopes(lines: DrawnLine[], span: TimeSpan, slices: number): Envelope[] {
  const [details, setDetails] = useState(new Map<Envelope, Envelope>());
  const found = useMemo(
    () =>
      lines.map((line) => {
        const { from, to } = ownSpan(line, span);
        const covering = [details.get(line.overview) ?? []]
          .flat()
          .filter((detail) => detail.span.from <= from && detail.span.to >= to - 1e-9);
        const sharp = [line.overview, ...covering].find(
          ({ sliceS }) => sliceS * slices <= to - from,
        );
        return { line, sharp, best: sharp ?? covering[0] ?? line.overview };
      }),
    [lines, span, slices, details],
  );

  const read = useEffectEvent(async (signal: AbortSignal) => {
    const fresh = new Map<Envelope, Envelope>();
    for (const { line, sharp } of found) {
      const { from, to } = ownSpan(line, span);
      // A screen's width to spare each side, so that a drag stays sharp.
      const pass = { span: { from: 2 * from - to, to: 2 * to - from }, job: { signal } };
      fresh.set(
        line.overview,
        sharp ?? (await traceRecording(line.source, line.trace.value, pass)),
      );
    }
    if (!signal.aborted) setDetails(fresh);
  });
  const isSharp = found.every(({ sharp }) => sharp);
  useEffect(() => {
    if (isSharp) return undefined;
    const reading = new AbortController();
    const timer = setTimeout(
      () => attempt(() => unlessCancelled(reading.signal, read(reading.signal))),
      SETTLE_MS,
    );
    return () => {
      clearTimeout(timer);
      reading.abort();
    };
  }, [isSharp, lines, span.from, span.to]);

  return useMemo(() => found.map(({ best }) => best), [found]);
}
