import { clamp } from '@/core/numbers/format';

const RECENT_LOOKS = 7;
/** The noisier the looks, the more of them are averaged. */
const FEWEST_LOOKS = 30;
const MOST_LOOKS = 200;
const NOISE_LOOKS = 100;
const TOLERANCE_MS = 0.3;
const MOST_PAST_MS = 0.2;
const SMALLEST_SKIP_MS = 1;
/** Past this, a correction's own error outweighs what was known before it. */
const SMALL_CORRECTION_MS = 2;

/**
 * How far a player is ahead, from regular looks at its position. A phone reports that in steps of
 * 10 ms, and chasing each look would change its rate several times a second, which can be heard.
 */
export class LeadEstimate {
  private aheadMs = 0;
  private gainPerLook = 0;
  private looks = 0;
  private recent: number[] = [];
  /** The usual change from one look to the next. */
  private noiseMs = 0;
  private changes = 0;

  /** The lead to make up, or null while it is small or may be only noise. */
  add(seenMs: number): number | null {
    const change = Math.abs(seenMs - (this.recent.at(-1) ?? NaN));
    if (change >= 0)
      this.noiseMs += (change - this.noiseMs) / Math.min(++this.changes, NOISE_LOOKS);
    this.recent = [...this.recent.slice(1 - RECENT_LOOKS), seenMs];

    const memory = clamp(((2 * this.noiseMs) / TOLERANCE_MS) ** 2, FEWEST_LOOKS, MOST_LOOKS);
    const surprise = seenMs - this.aheadMs;
    this.aheadMs += surprise / Math.min(++this.looks, memory) + this.gainPerLook;
    if (this.looks > memory) this.gainPerLook += surprise / memory ** 2 / 2;
    if (this.recent.length < RECENT_LOOKS) return null;

    const lately = [...this.recent].sort((a, b) => a - b)[RECENT_LOOKS >> 1]!;
    if (Math.abs(lately - this.aheadMs) > 2 * this.noiseMs + SMALLEST_SKIP_MS) {
      this.restart();
      return null;
    }
    const doubtMs = (3 * this.noiseMs) / Math.sqrt(this.looks);
    if (Math.abs(this.aheadMs) <= Math.max(doubtMs, TOLERANCE_MS)) return null;
    // Going a little past halves the corrections that a steady drift needs.
    return this.aheadMs + clamp((this.gainPerLook * MOST_LOOKS) / 2, -MOST_PAST_MS, MOST_PAST_MS);
  }

  subtract(ms: number): void {
    this.aheadMs -= ms;
    this.recent = [];
    if (Math.abs(ms) > SMALL_CORRECTION_MS) this.looks = 0;
  }

  /** The player's noise and drift stay known. */
  restart(): void {
    this.recent = [];
    this.looks = 0;
  }
}
