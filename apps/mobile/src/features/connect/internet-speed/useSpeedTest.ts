import { useEffect, useRef, useState } from 'react';
import { messageOf } from '@/core/errors';
import { isOffline, watchOffline } from '@/device/connectivity';
import { newId } from '@/device/ids';
import { report } from '@/device/report';
import { attempt } from '@/ui/notices';
import { useActive, useAwake } from '@/ui/hooks/useActive';
import { speedClient } from './client';
import { measureSpeed, type SpeedProgress, type Speeds } from './measureSpeed';
import { speedTestResults } from './speedTest.records';

type Attempt =
  | { state: 'idle' }
  | ({ state: 'running' } & SpeedProgress)
  | ({ state: 'done' } & Speeds)
  | { state: 'failed'; message: string };

const OFFLINE: Attempt = { state: 'failed', message: 'No internet connection' };

async function runTest(
  server: string | null,
  stop: AbortSignal,
  show: (attempt: Attempt) => void,
): Promise<Attempt> {
  try {
    if (await isOffline()) return OFFLINE;
    if (!server) return { state: 'idle' };
    const speeds = await measureSpeed(speedClient(server, stop), (progress) =>
      show({ state: 'running', ...progress }),
    );
    attempt(() => speedTestResults.put({ id: newId(), ...speeds, server, at: Date.now() }));
    return { state: 'done', ...speeds };
  } catch (error) {
    report(error);
    return (await isOffline()) ? OFFLINE : { state: 'failed', message: messageOf(error) };
  }
}

/** One test at a time. Leaving the screen or the app cancels it, as does a change of server. */
export function useSpeedTest(server: string | null): [Attempt, () => Promise<void>, () => void] {
  const [current, setCurrent] = useState<Attempt>({ state: 'idle' });
  const running = useRef<AbortController>(undefined);
  const active = useActive();
  useAwake(current.state === 'running');

  const [shownServer, setShownServer] = useState(server);
  if (shownServer !== server) {
    setShownServer(server);
    setCurrent({ state: 'idle' });
  }

  useEffect(() => {
    if (!active) return;
    const say = (offline: boolean): void =>
      setCurrent((shown) => {
        if (shown !== OFFLINE && shown.state !== 'idle') return shown;
        return offline ? OFFLINE : { state: 'idle' };
      });
    isOffline().then(say, report);
    const stopWatching = watchOffline(say);
    return () => {
      stopWatching();
      running.current?.abort();
    };
  }, [active, server]);

  async function start(): Promise<void> {
    running.current?.abort();
    const run = new AbortController();
    running.current = run;
    setCurrent({ state: 'running', stage: 'Ping', fraction: 0 });
    const outcome = await runTest(server, run.signal, setCurrent);
    if (running.current === run) setCurrent(run.signal.aborted ? { state: 'idle' } : outcome);
    // When one lane fails, the others would run on.
    run.abort();
  }

  return [current, start, () => running.current?.abort()];
}
