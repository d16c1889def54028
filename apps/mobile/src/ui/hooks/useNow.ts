import { useEffect, useState } from 'react';
import { useActive } from './useActive';

/** The time, renewed at each whole `stepMs` while the screen is seen, and on each return to it. */
export function useNow(stepMs: number): number {
  const [now, setNow] = useState(Date.now);
  const active = useActive();
  useEffect(() => {
    if (!active) return;
    const tick = (): void => {
      setNow(Date.now());
      timer = setTimeout(tick, stepMs - (Date.now() % stepMs));
    };
    let timer = setTimeout(tick, 0);
    return () => clearTimeout(timer);
  }, [active, stepMs]);
  return now;
}
