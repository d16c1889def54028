const SPAN_S = 1;
const PAUSE_S = 2;

/** Samples a second, measured over each second or so. NaN until it can tell. */
export class RateGauge {
  hz = NaN;
  private since = NaN;
  private last = NaN;
  private count = 0;

  add(t: number): void {
    if (t > this.last && t - this.last < PAUSE_S) this.count++;
    else [this.since, this.count] = [t, 0];
    this.last = t;
    if (t - this.since < SPAN_S) return;
    this.hz = this.count / (t - this.since);
    [this.since, this.count] = [t, 0];
  }
}
