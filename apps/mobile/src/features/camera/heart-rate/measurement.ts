import { cellMeans, greyLevels, greyOf, meanColor, type Pixels } from '@/core/images/pixels';
import { MEASURE_S, pulseRate } from './pulse';
import { pulseWave, type Trace } from './wave';

const DARKEST = 4;
const BRIGHTEST = 252;
/** Pixels along the edge of the cells that are compared, which averages their noise away. */
const CELL = 4;
/** How much cells may differ from their neighbours, as a share of the mean level. */
const MOST_DETAIL = 0.08;
/** For the exposure to adjust to the finger. */
const SETTLE_S = 1;
const LONGEST_GAP_S = 1;
const PATIENCE_S = 15;
const TRACE_S = 5;

/**
 * Whether the lens may be covered: light gets through, with gradients but no detail. Colour says
 * nothing, since white balance can turn a finger green. A bare wall passes too, but has no pulse.
 */
function looksCovered(frame: Pixels, level: number): boolean {
  if (level < DARKEST || level > BRIGHTEST) return false;
  const { means: cells, across, down } = cellMeans(greyLevels(frame), frame, CELL);
  let detail = 0;
  for (let y = 1; y < down - 1; y++) {
    for (let at = y * across + 1; at < (y + 1) * across - 1; at++) {
      detail +=
        Math.abs(cells[at - 1]! + cells[at + 1]! - 2 * cells[at]!) +
        Math.abs(cells[at - across]! + cells[at + across]! - 2 * cells[at]!);
    }
  }
  return detail / (2 * (across - 2) * (down - 2)) < MOST_DETAIL * level;
}

export type Progress =
  | { phase: 'waiting' | 'noFinger' | 'noPulse' }
  | { phase: 'measuring'; fraction: number }
  | { phase: 'done'; bpm: number };

/** One measurement, fed frame by frame. It begins again whenever the finger lifts. */
export class Measurement {
  private trace: Trace = { times: [], levels: [] };
  private coveredSince?: number;
  private lastCovered = NaN;
  private lastFrame = -Infinity;

  add(frame: Pixels & { time: number }): Progress {
    const { time } = frame;
    const { red, green, blue } = meanColor(frame);
    const level = greyOf(red, green, blue);
    const covered = looksCovered(frame, level);
    const resumed = Math.abs(time - this.lastFrame) > LONGEST_GAP_S;
    this.lastFrame = time;
    if (covered || resumed) this.lastCovered = time;
    if (!covered || resumed) {
      this.trace = { times: [], levels: [] };
      this.coveredSince = undefined;
    }
    if (!covered) return { phase: time - this.lastCovered > PATIENCE_S ? 'noFinger' : 'waiting' };

    const elapsed = time - (this.coveredSince ??= time) - SETTLE_S;
    if (elapsed >= 0) {
      this.trace.times.push(time);
      this.trace.levels.push(level);
    }
    if (elapsed < MEASURE_S)
      return { phase: 'measuring', fraction: Math.max(0, elapsed) / MEASURE_S };
    const bpm = pulseRate(this.trace);
    return bpm === null ? { phase: 'noPulse' } : { phase: 'done', bpm };
  }

  /** The last few seconds, from -1 to 1. Each beat darkens the finger, and is drawn upward. */
  recentWave(): number[] {
    const { times, levels } = this.trace;
    const from = times.findIndex((time) => time > this.lastFrame - TRACE_S);
    const wave = pulseWave({ times: times.slice(from), levels: levels.slice(from) });
    const height = Math.max(1e-6, ...wave.map(Math.abs));
    return Array.from(wave, (value) => -value / height);
  }
}
