import type { Unsubscribe } from './ports';

/** Fits React's `useSyncExternalStore`: `get` returns the same value until something changes. */
export interface Observable<T> {
  readonly get: () => T;
  readonly subscribe: (listener: () => void) => Unsubscribe;
}

/** A listener's own bug must not break the link: it surfaces as an unhandled rejection instead. */
function callApart<Args extends unknown[]>(listener: (...args: Args) => void, args: Args): void {
  try {
    listener(...args);
  } catch (error) {
    void Promise.resolve().then(() => {
      throw error;
    });
  }
}

export class Signal<Args extends unknown[] = []> {
  private listeners: readonly ((...args: Args) => void)[] = [];

  readonly subscribe = (listener: (...args: Args) => void): Unsubscribe => {
    const own = (...args: Args): void => listener(...args);
    this.listeners = [...this.listeners, own];
    return () => {
      this.listeners = this.listeners.filter((other) => other !== own);
    };
  };

  emit(...args: Args): void {
    for (const listener of this.listeners) callApart(listener, args);
  }
}

/** A value that is worked out when it is read, so that a change costs nothing until then. */
export class Derived<T> implements Observable<T> {
  private cached: { value: T } | null = null;
  private readonly signal = new Signal();

  constructor(private readonly compute: () => T) {}

  readonly get = (): T => (this.cached ??= { value: this.compute() }).value;
  readonly subscribe = this.signal.subscribe;

  /** Has the next read work it out again, and tells nobody. */
  invalidate(): void {
    this.cached = null;
  }

  changed(): void {
    this.invalidate();
    this.signal.emit();
  }
}

/** A value that is set from outside. */
export class ObservableValue<T> implements Observable<T> {
  private readonly signal = new Signal();
  readonly subscribe = this.signal.subscribe;

  constructor(private value: T) {}

  readonly get = (): T => this.value;

  set(value: T): void {
    if (value === this.value) return;
    this.value = value;
    this.signal.emit();
  }

  /** Replaces some fields of an object. */
  update(change: Partial<T>): void {
    this.set({ ...this.value, ...change });
  }
}
