import { ObservableValue, type Observable } from '@toolkit/link/observable';
import { useState } from 'react';
import { secondsNow, type ScalarSample, type SensorSource } from '@/core/signal/source';
import { useObserved } from '@/ui/hooks/useObserved';
import { Meter, type MeterRules, type MeterView } from './meter';
import { CHART_HZ, READING_HZ } from './paces';
import { useSamples, useTick } from './useSamples';

export interface MeterOptions<S extends ScalarSample> extends MeterRules {
  /** Changes each sample before the maths, as a calibration does. */
  adjust?: (sample: S) => S;
  /** For samples that hold several readings: each is measured, and the one at `channel` is shown. */
  channels?: readonly ((sample: S) => number)[];
  channel?: number;
  /** When this changes, all that was measured is dropped, as it is for a new source. */
  restartOn?: string | number;
  /** Sees every sample, after `adjust`. */
  onSample?: (sample: S) => void;
}

export interface RunningMeter<S extends ScalarSample> {
  /** What to draw. */
  shown: Observable<MeterView<S>>;
  /** Hold freezes the view. The maths runs on. */
  held: boolean;
  setHeld: (held: boolean) => void;
  resetStats: () => void;
  /** The latest sample as the source gave it, also during Hold. Null while waiting. */
  rawNow: () => S | null;
  /** For a needle: the latest sample, which may be newer than the one shown, unless held. */
  sampleNow: () => S | null;
  error?: string;
}

export interface LiveMeter<S extends ScalarSample = ScalarSample>
  extends MeterView<S>, RunningMeter<S> {}

/** A little short, since a tick may come early. */
const CHART_EVERY_S = 0.9 / CHART_HZ;

const samePoints = (a: readonly number[], b: readonly number[]): boolean =>
  a.length === b.length && a.every((point, index) => point === b[index]);

/** One channel's maths, with its latest sample from before `adjust`. */
class Run<S extends ScalarSample> {
  readonly meter: Meter<S>;
  readonly shown: ObservableValue<MeterView<S>>;
  private raw: S | null = null;
  private chartedAt = -Infinity;

  constructor(
    readonly source: SensorSource<S> | null,
    readonly options: MeterOptions<S>,
    private readonly pick?: (sample: S) => number,
  ) {
    this.meter = new Meter(options, source?.onChange);
    this.shown = new ObservableValue(this.meter.view(0));
  }

  add(given: S, adjust: MeterOptions<S>['adjust']): S {
    this.raw = this.pick ? { ...given, value: this.pick(given) } : given;
    const sample = adjust?.(this.raw) ?? this.raw;
    this.meter.add(sample, secondsNow());
    return sample;
  }

  rawNow(): S | null {
    return this.meter.sampleAt(secondsNow()) && this.raw;
  }

  /** The chart costs more than the rest of the screen, so its points change less often. */
  show(): void {
    const [at, before] = [secondsNow(), this.shown.get()];
    const view = this.meter.view(at);
    if (at - this.chartedAt < CHART_EVERY_S || samePoints(view.points, before.points))
      view.points = before.points;
    else this.chartedAt = at;
    const keys = Object.keys(view) as (keyof MeterView)[];
    if (keys.some((key) => !Object.is(view[key], before[key]))) this.shown.set(view);
  }
}

/** Runs a meter without drawing its caller again for each reading. Keep `source` in a module or in state. */
export function useRunningMeter<S extends ScalarSample>(
  source: SensorSource<S> | null,
  options: MeterOptions<S>,
): RunningMeter<S> {
  const { channels = [undefined], channel = 0 } = options;
  const begin = (): { runs: Run<S>[]; held: boolean } => ({
    runs: channels.map((pick) => new Run(source, options, pick)),
    held: false,
  });
  const [{ runs, held }, setState] = useState(begin);
  const show = (): void => runs.forEach((each) => each.show());
  const run = runs[channel]!;

  // Each run subscribes anew, so that an on-change source repeats its standing value.
  const [feed, setFeed] = useState(source);
  if (run.source !== source || run.options.restartOn !== options.restartOn) {
    setState(begin());
    setFeed(source && { subscribe: (...subscriber) => source.subscribe(...subscriber) });
  }

  const error = useSamples(
    feed,
    (raw) => {
      const samples = runs.map((each) => each.add(raw, options.adjust));
      options.onSample?.(samples[channel]!);
    },
    () => runs.forEach(({ meter }) => meter.pause(secondsNow())),
  );
  useTick(held ? 0 : READING_HZ, show);

  return {
    shown: run.shown,
    held,
    error,
    setHeld(next) {
      show();
      setState({ runs, held: next });
    },
    rawNow: () => run.rawNow(),
    sampleNow: () => (held ? run.shown.get().sample : run.meter.sampleAt(secondsNow())),
    resetStats() {
      for (const { meter } of runs) meter.resetStats(secondsNow());
      show();
    },
  };
}

/** A live reading with its statistics and chart. Its caller is drawn again for each change. */
export function useMeter<S extends ScalarSample>(
  source: SensorSource<S> | null,
  options: MeterOptions<S> = {},
): LiveMeter<S> {
  const meter = useRunningMeter(source, options);
  return { ...useObserved(meter.shown), ...meter };
}
