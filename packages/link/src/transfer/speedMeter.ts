import type { Clock } from '../ports';

const SAMPLE_MS = 250;
const SMOOTHING_MS = 2000;

export class SpeedMeter {
  bytesPerSecond = 0;
  private since = -Infinity;
  private bytes = 0;

  constructor(private readonly clock: Clock) {}

  add(bytes: number): void {
    const now = this.clock.now();
    const elapsed = now - this.since;
    this.bytes += bytes;
    if (elapsed < SAMPLE_MS) return;
    const sample = (this.bytes * 1000) / elapsed;
    const weight = this.bytesPerSecond === 0 ? 1 : Math.min(1, elapsed / SMOOTHING_MS);
    // After a pause, what went before says nothing about the speed to come.
    const isStale = elapsed > 2 * SMOOTHING_MS;
    this.bytesPerSecond = isStale ? 0 : this.bytesPerSecond * (1 - weight) + sample * weight;
    this.since = now;
    this.bytes = 0;
  }
}
