import type { Clock } from '@toolkit/link';
import type { Meeting } from '@/runtime/connection/meetings/meeting';

/** Ten seconds of probes: enough to catch a quick trip each way, too few for clocks to drift apart. */
const PROBES_KEPT = 60;
const PROBE_EVERY_MS = 160;
const FIRST_PROBES = 16;
const FIRST_PROBES_EVERY_MS = 20;

interface Probe {
  sentAt: number;
  hostAt: number;
  backAt: number;
}

/**
 * How far the host's clock is ahead. A trip can be delayed but never early, so the shortest trip
 * out bounds the offset from above, the shortest trip back from below, and it lies midway.
 */
export function offsetFrom(probes: readonly Probe[]): number {
  const atMost = Math.min(...probes.map(({ sentAt, hostAt }) => hostAt - sentAt));
  const atLeast = Math.max(...probes.map(({ backAt, hostAt }) => hostAt - backAt));
  return (atMost + atLeast) / 2;
}

/** Returns a reading of the host's clock, which is null on a guest until enough probes are back. */
export function shareHostClock(meeting: Meeting, clock: Clock): () => number | null {
  if (meeting.isHost) {
    meeting.on('clock-probe', ({ sentAt }, _, peer) =>
      peer.send('clock-reply', { sentAt, hostAt: clock.now() }),
    );
    return () => clock.now();
  }
  let probes: Probe[] = [];
  let offset: number | null = null;
  let cancel: () => void;

  function probe(): void {
    meeting.send('clock-probe', { sentAt: clock.now() });
    cancel = clock.after(
      offset === null && meeting.members().length > 0 ? FIRST_PROBES_EVERY_MS : PROBE_EVERY_MS,
      probe,
    );
  }

  meeting.on('clock-reply', (reply) => {
    probes = [...probes, { ...reply, backAt: clock.now() }].slice(-PROBES_KEPT);
    if (probes.length >= FIRST_PROBES) offset = offsetFrom(probes);
  });
  probe();
  meeting.onEnd(() => cancel());
  return () => (offset === null ? null : clock.now() + offset);
}
