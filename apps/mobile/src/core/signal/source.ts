import type { Vector } from './vector';

export interface Timed {
  /** Seconds, rising. Only differences within one source mean anything. */
  t: number;
}

export interface ScalarSample extends Timed {
  value: number;
}

export type VectorSample = Timed & Vector;

/** Starts a stream of samples, and returns what stops it. */
export type Subscribe<S> = (
  onSample: (sample: S) => void,
  onError?: (error: unknown) => void,
) => () => void;

export interface SensorSource<S extends Timed = ScalarSample> {
  subscribe: Subscribe<S>;
  /** It reports only changes, so silence means "unchanged". */
  onChange?: boolean;
  /** The largest value that it can report on one axis, or null where the platform does not say. */
  range?: () => number | null;
  /** For another phone's sensor. It goes on in the background, and its samples may come late. */
  remote?: {
    phone: string;
    isLive: () => boolean;
    /** Resolves once all that was measured until now has arrived, or never will. */
    caughtUp: () => Promise<void>;
  };
}

export const secondsNow = (): number => performance.now() / 1000;

/** A sample this much older than the last was delivered late; an older one means a reset clock. */
const LATE_S = 0.5;
const TICK_S = 1e-6;

/** Turns a sensor's timestamps into rising times near `secondsNow`, keeping their spacing. */
class SteadyClock {
  private offset = NaN;
  private last = -Infinity;

  constructor(private readonly onChange: boolean) {}

  at(stamp: number): number {
    const now = secondsNow();
    if (!(stamp + this.offset > this.last - LATE_S)) this.offset = Math.max(now, this.last) - stamp;
    // Android opens an on-change sensor with its last event, under that event's old timestamp.
    if (this.onChange && stamp + this.offset > now + LATE_S) this.offset = now - stamp;
    this.last = Math.max(stamp + this.offset, this.last + TICK_S);
    return this.last;
  }

  now(): number {
    this.last = Math.max(this.last, secondsNow());
    return this.last;
  }
}

/**
 * Lets any number of subscribers share one stream, which runs while there is one. Times are made
 * to rise, and a late subscriber to an on-change source is given the standing value at once.
 */
export function sharedSource<S extends Timed>(
  open: Subscribe<S>,
  traits: Omit<SensorSource<S>, 'subscribe'> = {},
): SensorSource<S> {
  const subscribers = new Set<Parameters<Subscribe<S>>>();
  let close: (() => void) | undefined;
  let latest: S | undefined;
  let clock = new SteadyClock(false);

  function start(): () => void {
    clock = new SteadyClock(traits.onChange ?? false);
    return open(
      (sample) => {
        latest = { ...sample, t: clock.at(sample.t) };
        for (const [onSample] of subscribers) onSample(latest);
      },
      (error) => subscribers.forEach(([, onError]) => onError?.(error)),
    );
  }

  return {
    ...traits,
    subscribe(...subscriber) {
      subscribers.add(subscriber);
      if (traits.onChange && latest) subscriber[0]({ ...latest, t: clock.now() });
      try {
        close ??= start();
      } catch (error) {
        subscribers.delete(subscriber);
        throw error;
      }
      return () => {
        if (!subscribers.delete(subscriber) || subscribers.size > 0) return;
        close?.();
        close = latest = undefined;
      };
    },
  };
}

/**
 * A source worked out from another. `begin` runs for each subscription, so its function may keep
 * state such as a filter; that function returns nothing to skip a sample.
 */
export function derivedSource<S extends Timed, D extends Timed = ScalarSample>(
  source: SensorSource<S>,
  begin: () => (sample: S) => D | null | undefined,
): SensorSource<D> {
  return {
    onChange: source.onChange,
    subscribe(onSample, onError) {
      const derive = begin();
      return source.subscribe((sample) => {
        const derived = derive(sample);
        if (derived) onSample(derived);
      }, onError);
    },
  };
}
