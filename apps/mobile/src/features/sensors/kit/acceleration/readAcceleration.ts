import { UserError } from '@/core/errors';
import { bareTimes } from '@/core/tables/clocks';
import { readSeries, type SeriesFacts } from '@/core/tables/series';
import { numberField, type Column, type RowSink, type Table } from '@/core/tables/table';
import { axisColumns, GRAVITY_REMOVED, statedSize } from './axisColumns';
import { GravityEvidence } from './gravityEvidence';
import { RowTidier } from './rowTidier';

/** No accelerometer is logged this slowly, so bare times this far apart are not seconds. */
const SLOWEST_STEP = 0.9;
/** Android's nanoseconds since boot can pass for an epoch in ms or µs, but for steps this large. */
const NANOSECOND_STEP = 9e5;
/** Events cannot be timed by a clock that ticks slower than this while samples keep coming. */
const COARSEST_TICK_S = 0.25;
const ENOUGH_BLOCKS = 20;
const HARDEST_SHOCK_G = 1e5;

/** The accelerometer's table in a zip from Sensor Logger or phyphox, best first. */
export const ACCELERATION_IN_ZIP = [
  /^TotalAcceleration$/,
  /^AccelerometerUncalibrated$/,
  /^(Accelerometer|Acceleration( with g)?|Raw Data)$/i,
];

class Decided extends Error {}

/** Reads only as far as it takes to be sure. */
async function sizeFromGravity(table: Table, columns: Column[]): Promise<number> {
  const evidence = new GravityEvidence();
  const fields = columns.map((column) => numberField(column));
  await readSeries(table, fields, (rows) => {
    evidence.add(rows);
    if (evidence.blocks >= ENOUGH_BLOCKS && evidence.unitReadingOne(0.8)) throw new Decided();
  }).catch((error: unknown) => {
    if (!(error instanceof Decided)) throw error;
  });
  evidence.endBlock();
  const size = evidence.unitSize;
  if (size) return size;
  const advice = 'add it to the headings, as in "x (g)" or "x (m/s^2)".';
  throw new UserError(
    evidence.seemsToLackGravity
      ? `${GRAVITY_REMOVED} If it does hold gravity, its unit cannot be told: ${advice}`
      : `The unit cannot be told from the size of gravity in this file: ${advice}`,
  );
}

const headerOf = ({ columns }: Table): string =>
  columns.map(({ label }) => label.toLowerCase()).join();

/** Sensor Logger writes g only on an iPhone, and then with Apple's signs, the opposite of ours. */
function signOf(table: Table, size: number): number {
  return size === 1 && headerOf(table) === 'time,seconds_elapsed,z,y,x' ? -1 : 1;
}

/** It holds gravity whatever it reads, so even a recording of nothing but a fall comes back. */
const isOwnExport = (table: Table): boolean =>
  /acceleration z \(g\),(date,)?mark$/.test(headerOf(table));

function checkLoads(
  { largest, misreadRest, hasGravity }: GravityEvidence,
  needsGravity: boolean,
): void {
  if (largest > HARDEST_SHOCK_G) {
    throw new UserError('A row reads over 100,000 g, which no sensor does. Mend or remove it.');
  }
  if (misreadRest) {
    throw new UserError(
      `The unit in the headings cannot be right: a phone at rest would read ${misreadRest.toPrecision(2)} g. Head the columns "x (${misreadRest > 1 ? 'm/s^2' : 'g'})" and so on.`,
    );
  }
  if (needsGravity && !hasGravity) throw new UserError(GRAVITY_REMOVED);
}

function checkTimeUnit(table: Table): void {
  const { step = 0, epochUnitS } = bareTimes(table) ?? {};
  if (epochUnitS === 1e-9 || !(step > (epochUnitS ? NANOSECOND_STEP : SLOWEST_STEP))) return;
  throw new UserError(
    `The times have no unit and are about ${Number(step.toPrecision(2))} apart, which is too far for seconds. Head their column "Time (ms)", "Time (us)", "Time (ns)" or "Time (s)".`,
  );
}

/**
 * Streams an accelerometer's table as rows of seconds, x, y and z in g, with gravity. NaN values
 * mark a gap. A refusal can come after the last row, so keep nothing until this resolves.
 */
export async function readAcceleration(
  table: Table,
  sink: RowSink,
  { needsGravity = true } = {},
): Promise<SeriesFacts> {
  const columns = axisColumns(table, needsGravity);
  checkTimeUnit(table);
  const stated = columns.map(statedSize);
  const usual = stated.find(Boolean) ?? (await sizeFromGravity(table, columns));
  const signed = usual * signOf(table, usual);
  const fields = columns.map((column, axis) => numberField(column, stated[axis] ?? signed));

  const evidence = new GravityEvidence();
  const tidier = new RowTidier();
  const facts = await readSeries(table, fields, (rows, fraction) => {
    const kept = tidier.tidy(rows);
    evidence.add(kept);
    return kept.length > 0 ? sink(kept, fraction) : undefined;
  });
  evidence.endBlock();

  const { ticks, lastS } = tidier;
  if (facts.samples > 2 * ticks && lastS >= COARSEST_TICK_S * (ticks - 1)) {
    throw new UserError(
      `The times are too coarse: about ${Math.round(facts.samples / ticks)} rows share each one. A spreadsheet may have rounded them, so import the file as it was first saved.`,
    );
  }
  if (!isOwnExport(table)) checkLoads(evidence, needsGravity || !stated.some(Boolean));
  return { ...facts, durationS: lastS };
}
