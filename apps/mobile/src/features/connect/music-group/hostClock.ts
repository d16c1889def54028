import type { Clock } from '@toolkit/link';
import { clamp } from '@/core/numbers/format';
import type { Meeting } from '@/runtime/connection/meetings/meeting';

/** About 100 s of probes tell the drift, and the latest 30 s the offset. */
const PROBES_KEPT = 600;
const PROBES_FOR_OFFSET = 200;
const PROBES_FOR_DRIFT = 100;
const MOST_DRIFT = 200e-6;
const JUMP_MS = 20;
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
export function offsetFrom(probes: readonly Probe[], drift = 0): number {
  let [atMost, atLeast] = [Infinity, -Infinity];
  for (const { sentAt, hostAt, backAt } of probes) {
    atMost = Math.min(atMost, hostAt - sentAt * (1 + drift));
    atLeast = Math.max(atLeast, hostAt - backAt * (1 + drift));
  }
  return (atMost + atLeast) / 2;
}

/** The host's clock as a straight line against ours. */
export class ClockFit {
  private probes: Probe[] = [];
  private offset: number | null = null;
  private drift = 0;

  hostAt(now: number): number | null {
    return this.offset === null ? null : now * (1 + this.drift) + this.offset;
  }

  add(probe: Probe): void {
    const kept = this.isRefutedBy(probe) ? [] : this.probes.slice(1 - PROBES_KEPT);
    const probes = (this.probes = [...kept, probe]);
    if (kept[0] && probes.length >= PROBES_FOR_DRIFT) {
      const half = probes.length >> 1;
      const gained =
        offsetFrom(probes.slice(half), this.drift) - offsetFrom(probes.slice(0, half), this.drift);
      const drift = this.drift + gained / (probe.backAt - kept[0].sentAt);
      this.drift = clamp(drift, -MOST_DRIFT, MOST_DRIFT);
    }
    if (this.offset !== null || probes.length >= FIRST_PROBES)
      this.offset = offsetFrom(probes.slice(-PROBES_FOR_OFFSET), this.drift);
  }

  /** A phone's clock stands still while it sleeps. */
  private isRefutedBy({ sentAt, hostAt, backAt }: Probe): boolean {
    const earliest = this.hostAt(sentAt - JUMP_MS) ?? -Infinity;
    return hostAt < earliest || hostAt > (this.hostAt(backAt + JUMP_MS) ?? Infinity);
  }
}

/** Returns a reading of the host's clock, which is null on a guest until enough probes are back. */
export function shareHostClock(meeting: Meeting, clock: Clock): () => number | null {
  if (meeting.isHost) {
    meeting.on('clock-probe', ({ sentAt }, _, peer) =>
      peer.send('clock-reply', { sentAt, hostAt: clock.now() }),
    );
    return () => clock.now();
  }
  const fit = new ClockFit();
  const hostNow = (): number | null => fit.hostAt(clock.now());
  let cancel: () => void;

  function probe(): void {
    meeting.send('clock-probe', { sentAt: clock.now() });
    cancel = clock.after(
      hostNow() === null && meeting.members().length > 0 ? FIRST_PROBES_EVERY_MS : PROBE_EVERY_MS,
      probe,
    );
  }

  meeting.on('clock-reply', (reply) => fit.add({ ...reply, backAt: clock.now() }));
  probe();
  meeting.onEnd(() => cancel());
  return hostNow;
}
