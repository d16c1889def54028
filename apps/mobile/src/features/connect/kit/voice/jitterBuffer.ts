import { VOICE_RATE, type VoiceLine } from '@/device/audio/voice/types';
import { isQuiet, shorten } from './shorten';

/** The line drops its oldest sound past this, as after a stall. */
export const MOST_QUEUED_MS = 200;
const CUSHION_MS = 10;
const SLACK_MS = 4;
const REVIEW_FRAMES = 25;
/** Unevenness is allowed for once it has shown in three of the last eight seconds' reviews. */
const REVIEWS_KEPT = 16;
const RECURRENCES = 3;
const MOST_UNEVEN_MS = 100;
const SAMPLES_PER_MS = VOICE_RATE / 1000;

/**
 * Keeps just enough sound waiting to ride out uneven arrival. Each underrun leaves the queue longer;
 * what proves to be spare is then worked off, with no loss of speech.
 */
export class JitterBuffer {
  private queuesMs: number[] = [];
  private spreadsMs: number[] = [];
  private excessMs = 0;

  constructor(private readonly line: Pick<VoiceLine, 'play' | 'queuedMs'>) {}

  /** Each turn on a walkie-talkie opens with a burst, which says nothing of the link. */
  forget(): void {
    this.spreadsMs = [];
  }

  push(samples: Int16Array<ArrayBuffer>): void {
    const queuedMs = this.line.queuedMs();
    if (queuedMs <= 0) this.refill();
    else if (this.excessMs > SLACK_MS) return this.catchUp(samples);
    else if (this.queuesMs.push(queuedMs) >= REVIEW_FRAMES) this.review();
    this.line.play(samples);
  }

  private refill(): void {
    this.queuesMs = [CUSHION_MS];
    this.excessMs = 0;
    this.line.play(new Int16Array(CUSHION_MS * SAMPLES_PER_MS));
  }

  private review(): void {
    const queues = this.queuesMs.splice(0);
    const least = Math.min(...queues);
    const spread = Math.max(...queues) - least;
    this.spreadsMs = [...this.spreadsMs.slice(1 - REVIEWS_KEPT), spread];
    const recurring = [...this.spreadsMs].sort((a, b) => b - a)[RECURRENCES - 1] ?? 0;
    const reserveMs = Math.min(recurring, MOST_UNEVEN_MS) - spread + SLACK_MS;
    this.excessMs = least - Math.max(CUSHION_MS, reserveMs);
  }

  private catchUp(samples: Int16Array<ArrayBuffer>): void {
    const kept = isQuiet(samples)
      ? samples.slice(this.excessMs * SAMPLES_PER_MS)
      : shorten(samples);
    this.excessMs -= (samples.length - kept.length) / SAMPLES_PER_MS;
    if (kept.length > 0) this.line.play(kept);
  }
}
