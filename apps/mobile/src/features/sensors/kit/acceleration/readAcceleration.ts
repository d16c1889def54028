import { UserError } from '@/core/errors';
import { readSeries, statesTimeUnit, type SeriesFacts } from '@/core/tables/series';
import { numberField, type Column, type RowSink, type Table } from '@/core/tables/table';
import { axisColumns, GRAVITY_REMOVED, statedSize } from './axisColumns';
import { GravityEvidence } from './gravityEvidence';

const STRIDE = 4;
/** Loggers that share a table between sensors leave blank rows. Only a longer blank is a gap. */
const SHORTEST_GAP_S = 0.25;
/** No accelerometer is logged this slowly, so bare times this far apart are not seconds. */
const SLOWEST_STEP = 0.9;
const ENOUGH_BLOCKS = 20;

class Decided extends Error {}

/** Reads only as far as it takes to be sure. */
async function sizeFromGravity(table: Table, columns: Column[]): Promise<number> {
  const evidence = new GravityEvidence();
  const fields = columns.map((column) => numberField(column));
  await readSeries(table, fields, (rows) => {
    evidence.add(rows);
    if (evidence.blocks >= ENOUGH_BLOCKS && evidence.unitSize(0.8)) throw new Decided();
  }).catch((error: unknown) => {
    if (!(error instanceof Decided)) throw error;
  });
  evidence.endBlock();
  const size = evidence.unitSize(0.2);
  if (size) return size;
  const advice = 'add it to the headings, as in "x (g)" or "x (m/s^2)".';
  throw new UserError(
    evidence.seemsToLackGravity
      ? `${GRAVITY_REMOVED} If it does hold gravity, its unit cannot be told: ${advice}`
      : `The unit cannot be told from the size of gravity in this file: ${advice}`,
  );
}

/** Counts time from the first sample, and keeps only the blank rows that are real gaps. */
class RowTidier {
  private origin = NaN;
  private gapAt = NaN;
  lastS = NaN;

  tidy(rows: Float64Array): Float64Array<ArrayBuffer> {
    const kept = new Float64Array(rows.length + STRIDE);
    let filled = 0;
    for (let at = 0; at < rows.length; at += STRIDE) {
      const isBlank = Number.isNaN(rows[at + 1]);
      if (!isBlank && this.origin !== this.origin) this.origin = rows[at] as number;
      const t = (rows[at] as number) - this.origin;
      if (isBlank) {
        if (Number.isNaN(this.gapAt)) this.gapAt = t;
        continue;
      }
      if (this.gapAt === this.gapAt && t - this.lastS > SHORTEST_GAP_S) {
        kept.set([this.gapAt, NaN, NaN, NaN], filled);
        filled += STRIDE;
      }
      this.gapAt = NaN;
      kept[filled++] = this.lastS = t;
      for (let axis = 1; axis < STRIDE; axis++) kept[filled++] = rows[at + axis] as number;
    }
    return kept.subarray(0, filled);
  }
}

/**
 * Streams an accelerometer's table as rows of seconds, x, y and z in g, with gravity. NaN values
 * mark a gap. A refusal can come after the last row, so keep nothing until this resolves.
 */
export async function readAcceleration(table: Table, sink: RowSink): Promise<SeriesFacts> {
  const columns = axisColumns(table);
  const stated = columns.map(statedSize);
  const usual = stated.find(Boolean) ?? (await sizeFromGravity(table, columns));
  const fields = columns.map((column, axis) => numberField(column, stated[axis] ?? usual));

  const evidence = new GravityEvidence();
  const tidier = new RowTidier();
  const facts = await readSeries(table, fields, (rows, fraction) => {
    const kept = tidier.tidy(rows);
    evidence.add(kept);
    return kept.length > 0 ? sink(kept, fraction) : undefined;
  });
  evidence.endBlock();

  const step = tidier.lastS / (facts.samples - 1);
  if (step > SLOWEST_STEP && !statesTimeUnit(table)) {
    throw new UserError(
      `The times have no unit and are about ${Number(step.toPrecision(2))} apart, which is too far for seconds. Head their column "Time (ms)", "Time (us)", "Time (ns)" or "Time (s)".`,
    );
  }
  if (evidence.lacksGravity) throw new UserError(GRAVITY_REMOVED);
  return { ...facts, durationS: tidier.lastS };
}
