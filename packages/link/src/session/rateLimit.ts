import type { Clock } from '../ports';

// A call sends 50 messages a second. The burst covers the backlog that follows a stall.
const LIVE_PER_SECOND = 1000;
const BURST = 5000;
// Small files on loopback reach a quarter of this many messages, and do little work each.
const OWN_PER_LIVE = 100;

/** A token bucket that tells a flood from any real use. */
export class RateLimit {
  private tokens = BURST;
  private filledAt = 0;

  constructor(private readonly clock: Clock) {}

  admits(isLive: boolean): boolean {
    const now = this.clock.now();
    this.tokens = Math.min(BURST, this.tokens + ((now - this.filledAt) * LIVE_PER_SECOND) / 1000);
    this.filledAt = now;
    this.tokens -= isLive ? 1 : 1 / OWN_PER_LIVE;
    return this.tokens >= 0;
  }
}
