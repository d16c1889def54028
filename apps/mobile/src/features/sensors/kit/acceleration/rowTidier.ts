const STRIDE = 4;
/** Blank rows between samples closer than this are another sensor's turns, not a gap. */
const SHORTEST_GAP_S = 0.25;
/** A silence is a gap too when it is this long, and ten times the step before it. */
const SILENCE_S = 1;

/** Counts time from the first sample, and leaves one blank row at each real gap and no other. */
export class RowTidier {
  lastS = NaN;
  /** How many different times the samples have. */
  ticks = 0;
  /** The time that the first sample had. */
  origin = NaN;
  private gapAt = NaN;
  private step = NaN;

  /** Rows may have `width` numbers, of which the first four are kept. */
  tidy(rows: Float64Array, width: number): Float64Array<ArrayBuffer> {
    let { lastS, ticks, origin, gapAt, step } = this;
    let kept = new Float64Array(rows.length);
    let filled = 0;
    for (let at = 0, end = rows.length; at < end; at += width) {
      const x = rows[at + 1] as number;
      if (origin !== origin && x === x) origin = rows[at] as number;
      const t = (rows[at] as number) - origin;
      if (x !== x) {
        if (gapAt !== gapAt) gapAt = t;
        continue;
      }
      const silence = t - lastS;
      if (gapAt === gapAt ? silence > SHORTEST_GAP_S : silence > SILENCE_S && silence > 10 * step) {
        if (kept.length === end) kept = withRoom(kept);
        kept.set([gapAt === gapAt ? gapAt : lastS, NaN, NaN, NaN], filled);
        filled += STRIDE;
      }
      if (silence !== 0) {
        ticks++;
        step = silence;
      }
      gapAt = NaN;
      kept[filled++] = lastS = t;
      kept[filled++] = x;
      kept[filled++] = rows[at + 2] as number;
      kept[filled++] = rows[at + 3] as number;
    }
    Object.assign(this, { lastS, ticks, origin, gapAt, step });
    return kept.subarray(0, filled);
  }
}

/** Enough for a gap before every row. */
function withRoom(rows: Float64Array): Float64Array<ArrayBuffer> {
  const roomy = new Float64Array(2 * rows.length);
  roomy.set(rows);
  return roomy;
}
