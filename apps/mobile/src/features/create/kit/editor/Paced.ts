import { Signal, type Observable } from '@toolkit/link/observable';

/** A little under a sixtieth of a second, so that events at 60 Hz are never held back. */
const SOONEST_MS = 13;
const FRAME_MS = 17;

/**
 * A value that follows the pen. However fast samples come, it is worked out and announced at most
 * once a frame, at about 60 Hz, and after the whole batch of samples that an event brings.
 */
export class Paced<T> implements Observable<T> {
  private readonly signal = new Signal();
  readonly subscribe = this.signal.subscribe;
  private compute?: () => T;
  private waiting = false;
  private timer?: ReturnType<typeof setTimeout>;
  private announcedAt = -Infinity;

  constructor(private value: T) {}

  readonly get = (): T => {
    if (this.compute) this.value = this.compute();
    this.compute = undefined;
    return this.value;
  };

  /** Announced at once. */
  set(value: T): void {
    this.compute = undefined;
    this.value = value;
    this.announce();
  }

  follow(compute: () => T): void {
    this.compute = compute;
    if (this.waiting) return;
    this.waiting = true;
    const since = performance.now() - this.announcedAt;
    if (since < SOONEST_MS) this.timer = setTimeout(() => this.announce(), FRAME_MS - since);
    else void Promise.resolve().then(() => this.waiting && this.announce());
  }

  private announce(): void {
    clearTimeout(this.timer);
    this.waiting = false;
    this.announcedAt = performance.now();
    this.signal.emit();
  }
}
