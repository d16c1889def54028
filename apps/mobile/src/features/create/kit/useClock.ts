import { useEffect, useEffectEvent } from 'react';
import { useActive } from '@/ui/hooks/useActive';

/** Calls `onTick` for each frame while running and in view, with the milliseconds since the last. */
export function useClock(running: boolean, onTick: (elapsedMs: number) => void): void {
  const tick = useEffectEvent(onTick);
  const ticking = useActive() && running;
  useEffect(() => {
    if (!ticking) return undefined;
    let last: number | undefined;
    const onFrame = (now: number): void => {
      request = requestAnimationFrame(onFrame);
      tick(now - (last ?? now));
      last = now;
    };
    let request = requestAnimationFrame(onFrame);
    return () => cancelAnimationFrame(request);
  }, [ticking]);
}
