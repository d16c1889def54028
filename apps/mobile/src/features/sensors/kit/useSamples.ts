import { useEffect, useEffectEvent, useState } from 'react';
import { messageOf } from '@/core/errors';
import type { SensorSource, Timed } from '@/core/signal/source';
import { report } from '@/device/report';
import { useActive } from '@/ui/hooks/useActive';
import { alignedInterval } from './alignedInterval';

/**
 * Hands over every sample while the screen is in view, and renders nothing for it. Keep `source`
 * in a module or in state: a new one restarts the sensor. Returns why it failed, until it sends again.
 */
export function useSamples<S extends Timed>(
  source: SensorSource<S> | null,
  onSample: (sample: S) => void,
  onStop?: () => void,
): string | undefined {
  const active = useActive();
  const [failure, setFailure] = useState<{ source: unknown; message: string }>();
  const take = useEffectEvent(onSample);
  const stopped = useEffectEvent(() => onStop?.());

  useEffect(() => {
    if (!active || !source) return;
    let failed = false;
    const stop = source.subscribe(
      (sample) => {
        if (failed) setFailure(undefined);
        failed = false;
        take(sample);
      },
      (error) => {
        failed = true;
        report(error);
        setFailure({ source, message: messageOf(error) });
      },
    );
    return () => {
      stop();
      stopped();
      setFailure(undefined);
    };
  }, [active, source]);

  return failure?.source === source ? failure.message : undefined;
}

/** Calls `tick` at a steady pace while the screen is in view. A pace of 0 stops it. */
export function useTick(hz: number, tick: () => void, lateMs = 0): void {
  const active = useActive();
  const run = useEffectEvent(tick);
  useEffect(() => {
    return active && hz > 0 ? alignedInterval(hz, () => run(), lateMs) : undefined;
  }, [active, hz, lateMs]);
}

/** What `read` gives, looked at `hz` times a second: how fast maths reaches a slower screen. */
export function usePolled<T>(hz: number, read: () => T, lateMs = 0): T {
  const [value, setValue] = useState(read);
  useTick(hz, () => setValue(read()), lateMs);
  return value;
}
