import type { Link, Session } from '@toolkit/link';
import { AppState, Platform } from 'react-native';
import { keepRunning } from '@/device/background';
import { keepAwake } from '@/device/keepAwake';

/** After this long unused, the link lets the phone sleep. It reconnects when the app is opened. */
const IDLE_MS = 10 * 60_000;

const isInUse = ({ state, invitation, peers }: Session): boolean =>
  invitation !== null || state === 'connecting' || peers.some((peer) => peer.state !== 'closed');

/** Turns a hold into a switch. */
function switchFor(hold: () => () => void): (on: boolean) => void {
  let release: (() => void) | undefined;
  return (on) => {
    if (on === Boolean(release)) return;
    release?.();
    release = on ? hold() : undefined;
  };
}

/**
 * While hosting or paired. Android 15 cuts an app's network about 5 s after another covers it, as a
 * file picker does, and iOS's Auto-Lock suspends it.
 */
export function stayReachable({ session, transfers }: Link): void {
  const [setRunning, setAwake] = [switchFor(keepRunning), switchFor(keepAwake)];
  let lapse: ReturnType<typeof setTimeout> | undefined;
  let lapsed = false;

  function renew(): void {
    // Losing the network after a lapse changes the session, which is no use of it.
    lapsed &&= AppState.currentState !== 'active';
    const inUse = !lapsed && isInUse(session.get());
    setRunning(inUse);
    setAwake(inUse && Platform.OS === 'ios');
    clearTimeout(lapse);
    if (!inUse) return;
    lapse = setTimeout(() => {
      setAwake(false);
      // Android starts no service from the background, so in view it is kept.
      lapsed = AppState.currentState !== 'active';
      setRunning(!lapsed);
    }, IDLE_MS);
  }

  session.subscribe(renew);
  transfers.summary.subscribe(renew);
  AppState.addEventListener('change', renew);
}
