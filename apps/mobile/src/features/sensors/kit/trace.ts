import { clamp } from '@/core/numbers/format';

const STEPS = 100;

/** The last few seconds of a signal as evenly spaced points, each the extreme of its time step. */
export class Trace {
  static readonly STEPS = STEPS;
  private points: number[] = [];
  private step = NaN;
  private latest = NaN;

  constructor(readonly windowS: number) {}

  add(t: number, value: number): void {
    const { points } = this;
    const step = this.stepAt(t);
    if (step > this.step || points.length === 0) {
      this.points = [...this.filledTo(step - 1), value].slice(-STEPS);
      this.step = step;
    } else {
      const last = points.length - 1;
      const before = points[last - 1] ?? points[last] ?? value;
      if (Math.abs(value - before) >= Math.abs((points[last] ?? value) - before)) {
        points[last] = value;
      }
    }
    this.latest = value;
  }

  pointsUntil(t: number): number[] {
    return this.filledTo(this.stepAt(t));
  }

  clear(): void {
    this.points = [];
  }

  /** The latest value stands through the steps that had no sample. */
  private filledTo(step: number): number[] {
    if (this.points.length === 0) return [];
    const idle = clamp(step - this.step, 0, STEPS);
    return this.points.concat(Array<number>(idle).fill(this.latest)).slice(-STEPS);
  }

  private stepAt(t: number): number {
    return Math.floor((t * STEPS) / this.windowS);
  }
}
