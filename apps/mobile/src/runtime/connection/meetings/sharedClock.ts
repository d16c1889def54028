import type { Clock } from '@toolkit/link';
import { liveEvent } from '@toolkit/link/events';
import * as v from 'valibot';
import { clamp } from '@/core/numbers/format';
import { finiteNumber } from './events';
import type { Meeting } from './meeting';

const clockProbe = liveEvent('clock-probe', v.object({ sentAt: finiteNumber }));
const clockReply = liveEvent(
  'clock-reply',
  v.object({ sentAt: finiteNumber, leaderAt: finiteNumber }),
);

/** About 100 s of probes tell the drift, and the latest 50 s the offset. */
const PROBES_KEPT = 640;
const PROBES_FOR_OFFSET = 320;
const PROBES_FOR_DRIFT = 100;
const SHORTEST_SHARE = 0.05;
/** A trip this much longer than the shortest has waited in a queue, as behind the track itself. */
const QUEUED_MS = 3;
const PROBES_PER_FIT = 4;
const MOST_DRIFT = 200e-6;
const JUMP_MS = 20;
const PROBE_EVERY_MS = 160;
const FIRST_PROBES = 16;
const FIRST_PROBES_EVERY_MS = 20;
/** An idle phone is slow to hear, which would lengthen only the trip out. So an untimed probe goes first. */
const WAKE_UP = 0;

interface Probe {
  sentAt: number;
  leaderAt: number;
  backAt: number;
}

/** The mean of the shortest few, which is steadier than the very shortest. */
function shortest(trips: number[]): number {
  const sorted = new Float64Array(trips).sort();
  const few = sorted
    .subarray(0, Math.ceil(trips.length * SHORTEST_SHARE))
    .filter((trip) => trip <= sorted[0]! + QUEUED_MS);
  return few.reduce((sum, trip) => sum + trip, 0) / few.length;
}

/**
 * How far the leader's clock is ahead. A trip can be delayed but never early, so the shortest trips
 * out bound the offset from above, the shortest trips back from below, and it lies midway.
 */
export function offsetFrom(probes: readonly Probe[], drift = 0): number {
  const out = probes.map(({ sentAt, leaderAt }) => leaderAt - sentAt * (1 + drift));
  const back = probes.map(({ leaderAt, backAt }) => backAt * (1 + drift) - leaderAt);
  return (shortest(out) - shortest(back)) / 2;
}

/** The leader's clock as a straight line against ours. */
export class ClockFit {
  private probes: Probe[] = [];
  private offset: number | null = null;
  private drift = 0;

  leaderAt(now: number): number | null {
    return this.offset === null ? null : now * (1 + this.drift) + this.offset;
  }

  add(probe: Probe): void {
    if (this.isRefutedBy(probe)) {
      this.probes = [];
      this.offset = offsetFrom([probe], this.drift);
    }
    if (this.probes.push(probe) % PROBES_PER_FIT > 0) return;
    const probes = (this.probes = this.probes.slice(-PROBES_KEPT));
    if (probes[0] && probes.length >= PROBES_FOR_DRIFT) {
      const half = probes.length >> 1;
      const gained =
        offsetFrom(probes.slice(half), this.drift) - offsetFrom(probes.slice(0, half), this.drift);
      const drift = this.drift + gained / (probe.backAt - probes[0].sentAt);
      this.drift = clamp(drift, -MOST_DRIFT, MOST_DRIFT);
    }
    if (this.offset !== null || probes.length >= FIRST_PROBES)
      this.offset = offsetFrom(probes.slice(-PROBES_FOR_OFFSET), this.drift);
  }

  /** A phone's clock stands still while it sleeps. */
  private isRefutedBy({ sentAt, leaderAt, backAt }: Probe): boolean {
    const earliest = this.leaderAt(sentAt - JUMP_MS) ?? -Infinity;
    return leaderAt < earliest || leaderAt > (this.leaderAt(backAt + JUMP_MS) ?? Infinity);
  }
}

/**
 * Returns a reading of the clock of the one phone that `leads`. On the others it is null until
 * enough probes are back.
 */
export function shareClock(meeting: Meeting, clock: Clock, leads: boolean): () => number | null {
  if (leads) {
    meeting.on(clockProbe, ({ sentAt }, _, peer) =>
      peer.send(clockReply, { sentAt, leaderAt: clock.now() }),
    );
    return () => clock.now();
  }
  const fit = new ClockFit();
  const leaderNow = (): number | null => fit.leaderAt(clock.now());
  let cancel: () => void;

  function probe(): void {
    meeting.send(clockProbe, { sentAt: WAKE_UP });
    cancel = clock.after(
      leaderNow() === null && meeting.members().length > 0 ? FIRST_PROBES_EVERY_MS : PROBE_EVERY_MS,
      probe,
    );
  }

  meeting.on(clockReply, (reply) => {
    if (reply.sentAt === WAKE_UP) meeting.send(clockProbe, { sentAt: clock.now() });
    else fit.add({ ...reply, backAt: clock.now() });
  });
  probe();
  meeting.onEnd(() => cancel());
  return leaderNow;
}
