import { VOICE_RATE, type VoiceLine } from '@/device/audio/voice/types';

/** The line drops its oldest sound past this, as after a stall. */
export const MOST_QUEUED_MS = 200;
const CUSHION_MS = 15;
const REVIEW_FRAMES = 25;
const SAMPLES_PER_MS = VOICE_RATE / 1000;

/**
 * Keeps just enough sound waiting to ride out uneven arrival. Each underrun leaves the queue a
 * little longer; what was never needed through half a second is then skipped again.
 */
export class JitterBuffer {
  private leastQueuedMs = Infinity;
  private frames = 0;
  private excessMs = 0;

  constructor(private readonly line: Pick<VoiceLine, 'play' | 'queuedMs'>) {}

  /** Between talkers, so that no first syllable pays for an earlier delay. */
  reset(): void {
    this.leastQueuedMs = Infinity;
    this.frames = this.excessMs = 0;
  }

  push(samples: Int16Array<ArrayBuffer>): void {
    const queuedMs = this.line.queuedMs();
    if (queuedMs <= 0) {
      this.reset();
      this.line.play(new Int16Array(CUSHION_MS * SAMPLES_PER_MS));
    }
    const skipped = Math.min(samples.length, Math.floor(this.excessMs * SAMPLES_PER_MS));
    this.excessMs -= skipped / SAMPLES_PER_MS;
    if (skipped < samples.length) this.line.play(samples.slice(skipped));
    if (skipped > 0 || queuedMs <= 0) return;

    this.leastQueuedMs = Math.min(this.leastQueuedMs, queuedMs);
    if (++this.frames < REVIEW_FRAMES) return;
    const spareMs = this.leastQueuedMs - CUSHION_MS;
    this.reset();
    if (spareMs > CUSHION_MS / 2) this.excessMs = spareMs;
  }
}
