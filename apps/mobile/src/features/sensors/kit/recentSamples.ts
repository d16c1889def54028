import type { Timed } from '@/core/signal/source';

/** A longer silence is a pause, and what came before it is dropped. */
const PAUSE_S = 1;

/** The last few seconds of a stream, for maths that is too costly to run on every sample. */
export class RecentSamples<S extends Timed> {
  private samples: S[] = [];
  private givenAt = NaN;

  constructor(
    private readonly windowS: number,
    private readonly everyS: number,
  ) {}

  /** All that is held, which between windows is a little more than one. */
  get held(): readonly S[] {
    return this.samples;
  }

  /** The window that this sample ends, if it is time for another. */
  add(sample: S): readonly S[] | null {
    const silence = sample.t - (this.samples.at(-1)?.t ?? NaN);
    if (!(silence >= 0 && silence < PAUSE_S)) [this.samples, this.givenAt] = [[], sample.t];
    this.samples.push(sample);
    if (sample.t - this.givenAt < this.everyS) return null;
    this.givenAt = sample.t;
    this.samples = this.samples.filter(({ t }) => t >= sample.t - this.windowS);
    return this.samples;
  }
}
