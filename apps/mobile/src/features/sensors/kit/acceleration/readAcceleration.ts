import { UserError } from '@/core/errors';
import { formatSignificant } from '@/core/numbers/format';
import { bareTimes, TIME_UNIT } from '@/core/tables/clocks';
import { StopReading } from '@/core/tables/lines';
import { answerTo, ask, type Choice, type Question } from '@/core/tables/questions';
import { readSeries, type SeriesFacts } from '@/core/tables/series';
import {
  numberField,
  type Column,
  type Field,
  type RowSink,
  type Table,
} from '@/core/tables/table';
import { axisColumns, FILE_UNITS, GRAVITY, GRAVITY_REMOVED, statedSize } from './axisColumns';
import { GravityEvidence } from './gravityEvidence';
import { RowTidier } from './rowTidier';

/** No accelerometer is logged this slowly, so bare times this far apart are not seconds. */
const SLOWEST_STEP = 0.9;
/** Android's nanoseconds since boot can pass for an epoch in ms or µs, but for steps this large. */
const NANOSECOND_STEP = 9e5;
/** Events cannot be timed by a clock that ticks slower than this while samples keep coming. */
const COARSEST_TICK_S = 0.25;
const ENOUGH_BLOCKS = 120;
const HARDEST_SHOCK_G = 1e5;
const NO_UNIT = 'The headings give no unit for the acceleration.';

/** The accelerometer's table in a zip from Sensor Logger or phyphox, best first. */
export const ACCELERATION_IN_ZIP = [
  /^TotalAcceleration$/,
  /^AccelerometerUncalibrated$/,
  /^(Accelerometer|Acceleration( with g)?|Raw Data)$/i,
];

const UNIT: Question<Choice & { size: number }> = {
  key: 'unit',
  title: 'What unit is the acceleration in?',
  choices: FILE_UNITS,
};

export interface AccelerationFacts extends SeriesFacts {
  hasGravity: boolean;
  /** From the table's first row to its first sample. */
  originS: number;
}

interface Options {
  needsGravity?: boolean;
  /** The size in g of the unit, where neither the headings nor gravity show it. */
  usualSize?: number;
  /** Other columns to read in the same pass. Their values start at `rows[at]`, timed from the first row. */
  beside?: { fields: Field[]; take: (t: number, rows: Float64Array, at: number) => void };
}

/** A single axis is read as z, with nothing on x and y. */
function axisFields(axes: Column[], sizeOf: (column: Column) => number): Field[] {
  const fields = axes.map((column) => numberField(column, sizeOf(column)));
  const unused = axes.length === 1 ? [...axes, ...axes] : [];
  return [...unused.map((column) => ({ column, read: () => 0 })), ...fields];
}

/** Reads only as far as it takes to be sure, and asks if the whole file leaves it open. */
async function sizeFromGravity(
  table: Table,
  axes: Column[],
  { needsGravity = true, usualSize }: Options,
): Promise<number> {
  const evidence = new GravityEvidence();
  await readSeries(
    table,
    axisFields(axes, () => 1),
    (rows) => {
      evidence.add(rows);
      if (evidence.blocks >= ENOUGH_BLOCKS && evidence.unitReadingOne(0.8)) throw new StopReading();
    },
  );
  evidence.endBlock();
  const { unitSize = usualSize, meanSize, seemsToLackGravity } = evidence;
  if (unitSize) return unitSize;
  if (seemsToLackGravity) {
    return ask(table, UNIT, needsGravity ? `${GRAVITY_REMOVED} ${NO_UNIT}` : NO_UNIT).size;
  }
  const usual = formatSignificant(meanSize, 3);
  const counts = {
    value: 'counts',
    label: 'Raw counts',
    detail: `Scaled so that their mean, ${usual}, reads 1 g`,
    size: 1 / meanSize,
  };
  return ask(
    table,
    { ...UNIT, choices: [counts, ...UNIT.choices] },
    `The unit cannot be told: the headings give no scale, and gravity reads about ${usual}.`,
  ).size;
}

const headerOf = ({ columns }: Table): string =>
  columns.map(({ label }) => label.toLowerCase()).join();

/** Sensor Logger and SensorLog write g only on an iPhone, with Apple's signs, the opposite of ours. */
function signOf(table: Table, size: number): number {
  const fromApple = /^time,seconds_elapsed,z,y,x$|accelerometeraccelerationx\(g\)/;
  return size === 1 && fromApple.test(headerOf(table)) ? -1 : 1;
}

/** It holds gravity whatever it reads, so even a recording of nothing but a fall comes back. */
const isOwnExport = (table: Table): boolean =>
  /acceleration z \(g\),(date,)?mark(,|$)/.test(headerOf(table));

function checkLoads(table: Table, { largest, misreadRest }: GravityEvidence): void {
  if (largest > HARDEST_SHOCK_G) {
    throw new UserError('A row reads over 100,000 g, which no sensor does. Mend or remove it.');
  }
  if (!misreadRest) return;
  ask(
    table,
    UNIT,
    `The unit in the headings cannot be right: a phone at rest would read ${misreadRest.toPrecision(2)} g. It looks like ${misreadRest > 1 ? 'm/s^2' : 'g'}.`,
  );
}

function checkTimeUnit(table: Table): void {
  const { step = 0, epochUnitS } = bareTimes(table) ?? {};
  if (epochUnitS === 1e-9 || !(step > (epochUnitS ? NANOSECOND_STEP : SLOWEST_STEP))) return;
  ask(
    table,
    TIME_UNIT,
    `The times have no unit and are about ${Number(step.toPrecision(2))} apart, which is too far for seconds.`,
  );
}

async function scaledFields(
  table: Table,
  axes: Column[],
  namedLinear: boolean,
  options: Options,
): Promise<Field[]> {
  const answered = answerTo(table, UNIT)?.size;
  const usual =
    answered ??
    axes.map(statedSize).find(Boolean) ??
    (namedLinear ? ask(table, UNIT, NO_UNIT).size : await sizeFromGravity(table, axes, options));
  const sign = signOf(table, usual);
  return axisFields(axes, (column) => sign * (answered ?? statedSize(column) ?? usual));
}

/**
 * Streams an accelerometer's table as rows of seconds, x, y and z in g. NaN values mark a gap.
 * A refusal or a question can come after the last row, so keep nothing until this resolves.
 */
export async function readAcceleration(
  table: Table,
  sink: RowSink,
  options: Options = {},
): Promise<AccelerationFacts> {
  const { needsGravity = true, beside } = options;
  const { axes, namedLinear } = axisColumns(table);
  if (namedLinear && needsGravity) ask(table, GRAVITY, GRAVITY_REMOVED);
  checkTimeUnit(table);
  const fields = await scaledFields(table, axes, namedLinear, options);
  const width = 4 + (beside?.fields.length ?? 0);

  const evidence = new GravityEvidence();
  const tidier = new RowTidier();
  const take: RowSink = (rows, fraction) => {
    for (let at = 0; beside && at < rows.length; at += width)
      beside.take(rows[at] as number, rows, at + 4);
    const kept = tidier.tidy(rows, width);
    evidence.add(kept);
    return kept.length > 0 ? sink(kept, fraction) : undefined;
  };
  const facts = await readSeries(table, fields, take, beside?.fields);
  evidence.endBlock();

  const { ticks, lastS } = tidier;
  if (facts.samples > 2 * ticks && lastS >= COARSEST_TICK_S * (ticks - 1)) {
    throw new UserError(
      `The times are too coarse: about ${Math.round(facts.samples / ticks)} rows share each one. A spreadsheet may have rounded them, so import the file as it was first saved.`,
    );
  }
  if (!isOwnExport(table)) checkLoads(table, evidence);
  const hasGravity = !namedLinear && (isOwnExport(table) || evidence.hasGravity);
  if (needsGravity && !hasGravity) ask(table, GRAVITY, GRAVITY_REMOVED);
  return { ...facts, durationS: lastS, hasGravity, originS: tidier.origin };
}
