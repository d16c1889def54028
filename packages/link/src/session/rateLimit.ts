import type { Clock } from '../ports';

// A call sends 50 messages a second. The burst covers the backlog that follows a stall.
const COSTLY_PER_SECOND = 1000;
const BURST = 5000;
// Chunks, acks and heartbeats come as fast as the link allows, and do little work each.
const CHEAP_PER_COSTLY = 100;

/** A token bucket that tells a flood from any real use. */
export class RateLimit {
  private tokens = BURST;
  private filledAt = 0;

  constructor(private readonly clock: Clock) {}

  admits(isCostly: boolean): boolean {
    const now = this.clock.now();
    this.tokens = Math.min(BURST, this.tokens + ((now - this.filledAt) * COSTLY_PER_SECOND) / 1000);
    this.filledAt = now;
    this.tokens -= isCostly ? 1 : 1 / CHEAP_PER_COSTLY;
    return this.tokens >= 0;
  }
}
