import { clamp } from '../numbers/format';
import { derivedSource, secondsNow, type SensorSource, type Timed } from './source';

/** A microphone keeps its own time, which may run this much slower. */
const MOST_DRIFT = 200e-6;
/** A correction stretches or shrinks the spacing of samples by this much at most. */
const MOST_SLEW = 0.05;
const JUMP_S = 0.5;
const TICK_S = 1e-6;

/**
 * Puts a sensor's timestamps on another clock, keeping their spacing. A sample can be delivered late
 * but never early, so the promptest one tells how the two clocks stand.
 */
export class Retimer {
  private promptest = { t: 0, offset: Infinity };
  private last?: { t: number; offset: number };

  arrived(t: number, now: number): void {
    const { t: since, offset } = this.promptest;
    if (now - t < offset + (t - since) * MOST_DRIFT) this.promptest = { t, offset: now - t };
  }

  /** Always later than the last. The wanted clock is `aheadS` ahead of the one given to `arrived`. */
  retime(t: number, aheadS = 0): number {
    const { last } = this;
    let offset = this.promptest.offset + aheadS;
    if (last) {
      const slew = Math.abs(offset - last.offset) < JUMP_S ? (t - last.t) * MOST_SLEW : Infinity;
      offset = clamp(offset, last.offset - slew, last.offset + slew);
      offset = Math.max(offset, last.t + last.offset + TICK_S - t);
    }
    this.last = { t, offset };
    return t + offset;
  }
}

/** The same samples, timed by `secondsNow` to within their shortest delivery. */
export function onOwnClock<S extends Timed>(source: SensorSource<S>): SensorSource<S> {
  return derivedSource(source, () => {
    const retimer = new Retimer();
    return (sample) => {
      retimer.arrived(sample.t, secondsNow());
      return { ...sample, t: retimer.retime(sample.t) };
    };
  });
}
