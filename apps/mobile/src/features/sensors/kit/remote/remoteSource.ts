import type { Clock } from '@toolkit/link';
import { ObservableValue, Signal } from '@toolkit/link/observable';
import type { SensorSource, Subscribe, Timed } from '@/core/signal/source';
import { noReading } from './batches';

/** An update older than this is not live. */
const STALE_S = 1.5;
const RECONNECTING = 'Reconnecting…';

/** Another phone's sensor, as a source like any other. Its times are those of `secondsNow`. */
export class RemoteSource implements SensorSource<Timed> {
  /** Why its latest reading is not live, or null while it is. */
  readonly staleBecause = new ObservableValue<string | null>('Starting…');
  readonly remote: NonNullable<SensorSource['remote']>;
  private readonly subscribers = new Set<Parameters<Subscribe<Timed>>>();
  private readonly progress = new Signal();
  /** The value that stands, for a source that reports only changes. */
  private standing?: Timed;
  private lastT = -Infinity;
  private knownUntil = -Infinity;
  private failure?: Error;
  private cancelAgeing?: () => void;

  constructor(
    private readonly clock: Clock,
    phone: string,
    readonly onChange: boolean,
    readonly range: () => number | null,
  ) {
    this.remote = {
      phone,
      isLive: () => this.staleBecause.get() === null,
      caughtUp: () => this.caughtUp(),
    };
  }

  get hasFailed(): boolean {
    return this.failure !== undefined;
  }

  readonly subscribe: Subscribe<Timed> = (...subscriber) => {
    const [onSample, onError] = subscriber;
    if (this.failure) onError?.(this.failure);
    if (this.standing) onSample({ ...this.standing, t: this.knownUntil });
    this.subscribers.add(subscriber);
    return () => {
      // Otherwise a recording would hold the last value through a silence that it never saw end.
      if (this.subscribers.delete(subscriber) && this.standing && !this.remote.isLive())
        onSample(noReading(this.standing, this.knownUntil));
    };
  };

  add(samples: readonly Timed[]): void {
    for (const sample of samples) {
      if (!(sample.t > this.lastT && sample.t < Infinity)) continue;
      this.lastT = sample.t;
      // A heartbeat may have overtaken a change that the sensor delivered late.
      if (this.onChange) this.standing = { ...sample, t: Math.max(sample.t, this.knownUntil) };
      this.emit(this.standing ?? sample);
    }
    this.advance(this.lastT, null);
  }

  /** All its samples until `at` are here. */
  advance(at: number, fault: string | null): void {
    this.knownUntil = Math.max(this.knownUntil, at);
    if (fault) this.dropStanding();
    const freshMs = (this.knownUntil + STALE_S) * 1000 - this.clock.now();
    this.staleBecause.set(fault ?? (freshMs > 0 ? null : RECONNECTING));
    this.cancelAgeing?.();
    this.cancelAgeing = this.clock.after(Math.max(0, freshMs), () =>
      this.staleBecause.set(fault ?? RECONNECTING),
    );
    this.progress.emit();
  }

  /** No more will come. */
  fail(failure: Error): void {
    if (this.failure) return;
    this.failure = failure;
    this.advance(this.knownUntil, failure.message);
    this.cancelAgeing?.();
    for (const [, onError] of this.subscribers) onError?.(failure);
  }

  private emit(sample: Timed): void {
    for (const [onSample] of this.subscribers) onSample(sample);
  }

  private dropStanding(): void {
    if (this.standing) this.emit(noReading(this.standing, this.knownUntil));
    this.standing = undefined;
  }

  private caughtUp(): Promise<void> {
    const now = this.clock.now() / 1000;
    if (this.failure) return Promise.resolve();
    return new Promise((resolve) => {
      const stop = this.progress.subscribe(() => {
        if (this.failure || this.knownUntil >= now) resolve(stop());
      });
    });
  }
}
