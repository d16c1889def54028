import type { RowSink } from '@/core/tables/table';

type Rows = Float64Array<ArrayBuffer>;

/** Two steps within this ratio are the same pace, which allows for jitter and rounded times. */
const SAME_PACE = 1.5;
/** One lost row is bridged. A silence of more steps than this is a gap. */
const LONGEST_HOLD = 2.5;
/** A log of changes has many silences of up to this many steps, and a regular log hardly any. */
const SHORT_SILENCE = 6;
const LEAST_PACED_STEPS = 3;
const MOSTLY = 0.6;
const RARELY = 0.02;
/** A phone's sensor reports its changes in bursts, faster than this pace and shorter than this. */
const SLOW_PACE_S = 0.9;
const LONGEST_BURST_S = 60;
/** Enough rows to judge a log by, before any of it is passed on. */
const BLOCK_ROWS = 8192;

const isSamePace = (a: number, b: number): boolean => a <= b * SAME_PACE && b <= a * SAME_PACE;

/** Follows a log's steps, to tell a logger that writes by the clock from one that writes changes. */
class Pace {
  /** The latest step that kept the pace, or repeated the step before it. NaN until one has. */
  stepS = NaN;
  firstStepS = NaN;
  private lastStepS = NaN;
  private steps = 0;
  private paced = 0;
  private repeats = 0;
  private shortSilences = 0;
  private runS = 0;
  private longestRunS = 0;

  add(stepS: number, repeated: boolean): void {
    const { stepS: paceS } = this;
    this.steps++;
    if (isSamePace(stepS, paceS) || isSamePace(stepS, this.lastStepS)) {
      if (this.paced++ === 0) this.firstStepS = stepS;
      if (repeated) this.repeats++;
      this.stepS = stepS;
    } else if (stepS <= paceS * SHORT_SILENCE) this.shortSilences++;
    this.runS = isSamePace(stepS, paceS) ? this.runS + stepS : 0;
    if (this.runS > this.longestRunS) this.longestRunS = this.runS;
    this.lastStepS = stepS;
  }

  /** A log of changes never repeats a value, so repeats settle it. */
  get isRegular(): boolean {
    const { steps, paced } = this;
    if (paced < LEAST_PACED_STEPS || paced < MOSTLY * (steps - 1)) return false;
    if (this.repeats > RARELY * paced) return true;
    const inBursts = this.stepS < SLOW_PACE_S && this.longestRunS < LONGEST_BURST_S;
    return !inBursts && this.shortSilences <= RARELY * steps;
  }
}

interface Silence {
  /** Where the row that ends it begins. */
  at: number;
  fromS: number;
  lengthS: number;
  paceS: number;
}

function withGapRows(rows: Rows, gaps: Silence[]): Rows {
  const marked = new Float64Array(rows.length + 2 * gaps.length);
  marked.set(rows);
  gaps.forEach(({ at, fromS, paceS }, index) => {
    marked.set([fromS + paceS, NaN], at + 2 * index);
    marked.set(rows.subarray(at, gaps[index + 1]?.at), at + 2 * index + 2);
  });
  return marked;
}

function blockMarker(): (rows: Rows) => Rows {
  const pace = new Pace();
  let [lastS, lastLux] = [NaN, NaN];
  return (rows) => {
    const silences: Silence[] = [];
    for (let at = 0; at < rows.length; at += 2) {
      const lengthS = rows[at]! - lastS;
      if (lengthS > 0) {
        pace.add(lengthS, rows[at + 1] === lastLux);
        if (lastLux === lastLux && !(lengthS <= LONGEST_HOLD * pace.stepS))
          silences.push({ at, fromS: lastS, lengthS, paceS: pace.stepS });
      }
      lastS = rows[at]!;
      lastLux = rows[at + 1]!;
    }
    if (!pace.isRegular) return rows;
    const gaps = silences
      .map((silence) => ({ ...silence, paceS: silence.paceS || pace.firstStepS }))
      .filter(({ lengthS, paceS }) => lengthS > LONGEST_HOLD * paceS);
    return gaps.length > 0 ? withGapRows(rows, gaps) : rows;
  };
}

/**
 * Passes on a log's rows of seconds and lux. In a regular log a value stands for one step, and the
 * rest of a silence is marked as a gap. A log of changes is left as it is.
 */
export function gapMarker(sink: RowSink): { add: RowSink; finish: () => ReturnType<RowSink> } {
  const mark = blockMarker();
  const held: Rows[] = [];
  let length = 0;

  function passOn(fraction: number): ReturnType<RowSink> {
    const block = new Float64Array(length);
    for (const rows of held.splice(0).reverse()) block.set(rows, (length -= rows.length));
    return sink(mark(block), fraction);
  }

  return {
    add(rows, fraction) {
      held.push(rows);
      length += rows.length;
      // An empty block only tells the progress.
      return length >= 2 * BLOCK_ROWS || length === 0 ? passOn(fraction) : undefined;
    },
    finish: () => passOn(1),
  };
}
