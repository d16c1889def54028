import { Signal, type Observable } from '@toolkit/link/observable';

/** A little under a sixtieth of a second, so that events at 60 Hz are never held back. */
const FRAME_MS = 16;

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
  private dueAt = -Infinity;

  /** A sample that comes early by up to `jitterMs` is not held back, but counts against the next. */
  constructor(
    private value: T,
    private readonly jitterMs = 3,
  ) {}

  readonly get = (): T => {
    if (this.compute) this.value = this.compute();
    this.compute = undefined;
    return this.value;
  };

  /** Announced at once. */
  set(value: T): void {
    this.compute = undefined;
    this.value = value;
    this.dueAt = -Infinity;
    this.announce();
  }

  follow(compute: () => T): void {
    this.compute = compute;
    if (this.waiting) return;
    this.waiting = true;
    const early = this.dueAt - this.jitterMs - performance.now();
    if (early > 0) this.timer = setTimeout(() => this.announce(), early);
    else void Promise.resolve().then(() => this.waiting && this.announce());
  }

  private announce(): void {
    clearTimeout(this.timer);
    this.waiting = false;
    this.dueAt = Math.max(this.dueAt, performance.now()) + FRAME_MS;
    this.signal.emit();
  }
}
