import { useEffect, useEffectEvent, useState } from 'react';
import { unlessCancelled } from '@/core/async';
import { messageOf } from '@/core/errors';
import { report } from '@/device/report';
import { chartRecording, type Charted, type ChartRequest } from '../chart/lines';
import type { RecordingKind } from '../kind';

/** Reads again whenever the request changes, and keeps the last result meanwhile. */
export function useCharted<Result>(
  kind: RecordingKind<Result>,
  { recording, shown, overlay, settings }: ChartRequest,
): { charted?: Charted<Result>; fraction?: number; failure?: string } {
  const [charted, setCharted] = useState<Charted<Result>>();
  const [fraction, setFraction] = useState<number>();
  const [failure, setFailure] = useState<string>();
  const scan = useEffectEvent((signal: AbortSignal, onProgress: (share: number) => void) =>
    unlessCancelled(
      signal,
      chartRecording(kind, { recording, shown, overlay, settings }, { signal, onProgress }),
    ),
  );
  const notes = JSON.stringify(recording.notes);
  useEffect(() => {
    const scanning = new AbortController();
    scan(scanning.signal, setFraction).then(
      (fresh) => {
        if (!fresh) return;
        setCharted(fresh);
        setFraction(undefined);
        setFailure(undefined);
      },
      (error: unknown) => {
        report(error);
        setFraction(undefined);
        setFailure(messageOf(error));
      },
    );
    return () => scanning.abort();
  }, [shown, overlay, notes, settings]);
  return { charted, fraction, failure };
}
