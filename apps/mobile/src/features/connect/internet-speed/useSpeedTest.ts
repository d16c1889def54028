import { systemClock } from '@toolkit/link/clock';
import { useEffect, useRef, useState } from 'react';
import { messageOf } from '@/core/errors';
import { store } from '@/core/store';
import { isOffline, watchOffline } from '@/device/connectivity';
import { newId } from '@/device/ids';
import { report } from '@/device/report';
import { linkAtom } from '@/runtime/connection/state';
import { attempt } from '@/ui/notices';
import { useActive, useAwake } from '@/ui/hooks/useActive';
import { speedClient, type SpeedClient } from './client';
import { measureSpeed, type SpeedProgress, type Speeds } from './measureSpeed';
import { peerClient } from './peerTest';
import { speedTestResults } from './speedTest.records';

export type Attempt =
  | { state: 'idle' }
  | ({ state: 'running' } & SpeedProgress)
  | ({ state: 'done' } & Speeds)
  | { state: 'failed'; message: string };

const OFFLINE: Attempt = { state: 'failed', message: 'No internet connection' };

interface Target {
  server: string | null;
  /** In the server's place: a connected phone, or null until there is one. */
  peerId?: string | null;
}

function connect(
  { server, peerId }: Target,
  stop: AbortSignal,
): { client: SpeedClient; name: string } | null {
  if (peerId === undefined)
    return server ? { client: speedClient(server, stop), name: server } : null;
  const peer = store.get(linkAtom)?.peer(peerId ?? '');
  return peer
    ? { client: peerClient(peer, systemClock, stop), name: `Wi-Fi to ${peer.status.get().name}` }
    : null;
}

async function runTest(
  target: Target,
  stop: AbortSignal,
  show: (attempt: Attempt) => void,
): Promise<Attempt> {
  const lacksInternet = async (): Promise<boolean> => target.peerId === undefined && isOffline();
  try {
    if (await lacksInternet()) return OFFLINE;
    const other = connect(target, stop);
    if (!other) return { state: 'idle' };
    const speeds = await measureSpeed(other.client, (progress) =>
      show({ state: 'running', ...progress }),
    );
    attempt(() =>
      speedTestResults.put({ id: newId(), ...speeds, server: other.name, at: Date.now() }),
    );
    return { state: 'done', ...speeds };
  } catch (error) {
    report(error);
    return (await lacksInternet()) ? OFFLINE : { state: 'failed', message: messageOf(error) };
  }
}

/** One test at a time. Leaving the screen or the app cancels it, as does a change of target. */
export function useSpeedTest({
  server,
  peerId,
}: Target): [Attempt, () => Promise<void>, () => void] {
  const target = `${server} ${peerId}`;
  const [current, setCurrent] = useState<Attempt>({ state: 'idle' });
  const running = useRef<AbortController>(undefined);
  const active = useActive();
  useAwake(current.state === 'running');

  const [shownTarget, setShownTarget] = useState(target);
  if (shownTarget !== target) {
    setShownTarget(target);
    setCurrent({ state: 'idle' });
  }

  useEffect(() => {
    if (!active) return;
    const say = (offline: boolean): void =>
      setCurrent((shown) => {
        if (shown !== OFFLINE && shown.state !== 'idle') return shown;
        return offline && peerId === undefined ? OFFLINE : { state: 'idle' };
      });
    isOffline().then(say, report);
    const stopWatching = watchOffline(say);
    return () => {
      stopWatching();
      running.current?.abort();
    };
  }, [active, server, peerId]);

  async function start(): Promise<void> {
    running.current?.abort();
    const run = new AbortController();
    running.current = run;
    setCurrent({ state: 'running', stage: 'Ping', fraction: 0 });
    const outcome = await runTest({ server, peerId }, run.signal, setCurrent);
    if (running.current === run) setCurrent(run.signal.aborted ? { state: 'idle' } : outcome);
    // When one lane fails, the others would run on.
    run.abort();
  }

  return [current, start, () => running.current?.abort()];
}
