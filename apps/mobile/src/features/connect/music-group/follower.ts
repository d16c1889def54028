import type { Clock } from '@toolkit/link';
import { clamp } from '@/core/numbers/format';
import { LeadEstimate } from './leadEstimate';

/** The track is `ms` in when the host's clock reads `at`, and runs on from there if it is playing. */
export interface Timeline {
  ms: number;
  at: number;
  playing: boolean;
}

export function positionAt({ ms, at, playing }: Timeline, hostNow: number): number {
  return playing ? ms + Math.max(0, hostNow - at) : ms;
}

/** A streaming player. Times are in seconds, and its position is of the sound now being heard. */
export interface Player {
  playing: boolean;
  play: () => Promise<void>;
  pause: (how?: { briefly: boolean }) => void;
  seek: (seconds: number) => Promise<void>;
  position: () => number;
  duration: () => number;
  setRate: (rate: number) => void;
}

const LOOK_EVERY_MS = 50;
const SHORTEST_CORRECTION_MS = 500;
/** A player takes up a new rate within this time. */
const RATE_LAG_MS = 500;
/** 4% is two thirds of a semitone, and needed only for a second or so after a start. */
const MOST_RATE_CHANGE = 0.04;
const RESTART_PAST_MS = 250;
/** Time to seek before the moment of starting. */
const CUE_MS = 300;
/** A player's position is unsteady just after it starts. */
const SETTLE_MS = 250;

/** Keeps a streaming player on a timeline: by seeking for a start, and by intervals at another rate. */
export class Follower {
  private cancel = (): void => undefined;
  private turn = 0;
  private lastHeardMs = 0;
  private readonly lead = new LeadEstimate();

  constructor(
    private readonly player: Player,
    private readonly clock: Clock,
    /** Read ahead by the speaker's delay, so that a late speaker starts early. */
    private readonly hostNow: () => number | null,
    private readonly onError: (error: unknown) => void,
    /** How long this player takes from being told to play until it is heard, learnt from each start. */
    private readonly startUpMs: { get: () => number; set: (ms: number) => void },
  ) {}

  follow(timeline: Timeline): void {
    this.stop();
    const now = this.hostNow();
    if (now === null) return this.later(LOOK_EVERY_MS, () => this.follow(timeline));
    // A pause waits for its moment too, so that every phone stops on the same note.
    if (!timeline.playing) return this.later(timeline.at - now, () => this.rest(timeline.ms));
    const startAt = Math.max(timeline.at, now + CUE_MS + this.startUpMs.get());
    const ms = positionAt(timeline, startAt);
    if (ms >= this.player.duration() * 1000) return this.player.pause();
    const { turn } = this;
    this.player.pause({ briefly: true });
    this.player.setRate(1);
    this.player.seek(ms / 1000).then(() => {
      if (turn === this.turn)
        this.later(startAt - (this.hostNow() ?? now) - this.startUpMs.get(), () =>
          this.start(timeline),
        );
    }, this.onError);
  }

  stop(): void {
    this.turn++;
    this.cancel();
  }

  private later(ms: number, run: () => void): void {
    this.cancel = this.clock.after(Math.max(0, ms), run);
  }

  private rest(ms: number): void {
    this.player.pause();
    this.player.seek(ms / 1000).catch(this.onError);
  }

  private start(timeline: Timeline): void {
    const { turn } = this;
    this.lead.restart();
    this.lastHeardMs = this.player.position() * 1000;
    this.player.play().then(() => {
      if (turn === this.turn) this.later(SETTLE_MS, () => this.look(timeline, true));
    }, this.onError);
  }

  private look(timeline: Timeline, hasJustStarted = false): void {
    // Read first, since on Android it waits for the main thread.
    const heardMs = this.player.position() * 1000;
    const target = positionAt(timeline, this.hostNow() ?? 0);
    if (target >= this.player.duration() * 1000) return;
    // Paused from a headset. Once it resumes, it is far enough out to be restarted.
    const { playing } = this.player;
    const isMoving = playing && heardMs !== this.lastHeardMs;
    this.lastHeardMs = heardMs;
    const aheadMs = isMoving ? this.lead.add(heardMs - target) : null;
    if (aheadMs === null)
      return this.later(LOOK_EVERY_MS, () => this.look(timeline, hasJustStarted && playing));
    if (hasJustStarted) this.startUpMs.set(clamp(this.startUpMs.get() - aheadMs, 0, 1000));
    if (Math.abs(aheadMs) > RESTART_PAST_MS) this.follow(timeline);
    else this.makeUp(aheadMs, timeline);
  }

  /** Both changes of rate take hold equally late, so the interval between them is of the right length. */
  private makeUp(aheadMs: number, timeline: Timeline): void {
    const intervalMs = Math.max(SHORTEST_CORRECTION_MS, Math.abs(aheadMs) / MOST_RATE_CHANGE);
    this.player.setRate(1 - aheadMs / intervalMs);
    this.lead.subtract(aheadMs);
    this.later(intervalMs, () => {
      this.player.setRate(1);
      this.later(RATE_LAG_MS, () => this.look(timeline));
    });
  }
}
