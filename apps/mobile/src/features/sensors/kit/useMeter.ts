import { useState } from 'react';
import { secondsNow, type ScalarSample, type SensorSource } from '@/core/signal/source';
import { Meter, type MeterRules, type MeterView } from './meter';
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
  /** How often the screen is drawn: 10 unless given. */
  drawHz?: number;
}

export interface LiveMeter<S extends ScalarSample = ScalarSample> extends MeterView<S> {
  /** Hold freezes the view. The maths runs on. */
  held: boolean;
  setHeld: (held: boolean) => void;
  resetStats: () => void;
  /** The latest sample as the source gave it, also during Hold. Null while waiting. */
  rawNow: () => S | null;
  error?: string;
}

const CHART_EVERY_S = 0.19;

/** One channel's maths, with its latest sample from before `adjust`. */
class Run<S extends ScalarSample> {
  readonly meter: Meter<S>;
  private raw: S | null = null;
  private chart: { at: number; points: readonly number[] } = { at: -Infinity, points: [] };

  constructor(
    readonly source: SensorSource<S> | null,
    readonly options: MeterOptions<S>,
    private readonly pick?: (sample: S) => number,
  ) {
    this.meter = new Meter(options, source?.onChange);
  }

  add(given: S, adjust: MeterOptions<S>['adjust']): S {
    this.raw = this.pick ? { ...given, value: this.pick(given) } : given;
    const sample = adjust?.(this.raw) ?? this.raw;
    this.meter.add(sample, secondsNow());
    return sample;
  }

  rawNow(): S | null {
    return this.meter.view(secondsNow()).sample && this.raw;
  }

  /** The chart costs more than the rest of the screen, so its points change less often. */
  view(): MeterView<S> {
    const at = secondsNow();
    const view = this.meter.view(at);
    if (at - this.chart.at >= CHART_EVERY_S) this.chart = { at, points: view.points };
    return { ...view, points: this.chart.points };
  }
}

/** A live reading with its statistics and chart. Keep `source` in a module or in state. */
export function useMeter<S extends ScalarSample>(
  source: SensorSource<S> | null,
  options: MeterOptions<S> = {},
): LiveMeter<S> {
  const { channels = [undefined], channel = 0 } = options;
  const begin = (): { runs: Run<S>[]; views: MeterView<S>[]; held: boolean } => {
    const runs = channels.map((pick) => new Run(source, options, pick));
    return { runs, views: runs.map(({ meter }) => meter.view(0)), held: false };
  };
  const [{ runs, views, held }, setState] = useState(begin);
  const draw = (change?: { held: boolean }): void =>
    setState((state) => ({ ...state, ...change, views: state.runs.map((each) => each.view()) }));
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
  useTick(held ? 0 : (options.drawHz ?? 10), () => draw());

  return {
    ...views[channel]!,
    held,
    error,
    setHeld: (next) => draw({ held: next }),
    rawNow: () => run.rawNow(),
    resetStats() {
      for (const { meter } of runs) meter.resetStats(secondsNow());
      draw();
    },
  };
}
