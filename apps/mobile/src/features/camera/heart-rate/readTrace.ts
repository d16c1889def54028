import { UserError } from '@/core/errors';
import { greyOf } from '@/core/images/pixels';
import { meanRate } from '@/core/signal/resample';
import { TIME_UNIT } from '@/core/tables/clocks';
import type { TableSource } from '@/core/tables/lines';
import { ask, type Answers } from '@/core/tables/questions';
import { readSeries, statesTimeUnit, valueColumns } from '@/core/tables/series';
import { findColumn, listColumns, numberField, openTable } from '@/core/tables/table';
import type { Trace } from './wave';

const CHANNELS = ['red', 'green', 'blue'];

/** A table of time and each frame's mean red, green and blue, by name or else in that order. */
export async function readTrace(source: TableSource, answers?: Answers): Promise<Trace> {
  const table = await openTable(source, { answers });
  const named = CHANNELS.flatMap(
    (name) =>
      findColumn(table, new RegExp(`(^|[^a-z])(${name}|${name.charAt(0)})($|[^a-z])`, 'i')) ?? [],
  );
  const columns = named.length > 0 ? named : valueColumns(table);
  if (columns.length !== CHANNELS.length)
    throw new UserError(`Columns of time, red, green and blue are needed. ${listColumns(table)}`);
  const trace: Trace = { times: [], levels: [] };
  await readSeries(
    table,
    columns.map((column) => numberField(column)),
    (rows) => {
      for (let at = 0; at < rows.length; at += 4) {
        const level = greyOf(rows[at + 1]!, rows[at + 2]!, rows[at + 3]!);
        // A row with no values is a dropped frame.
        if (Number.isNaN(level)) continue;
        trace.times.push(rows[at]!);
        trace.levels.push(level);
      }
    },
  );
  if (meanRate(trace.times) <= 1 && !statesTimeUnit(table))
    ask(table, TIME_UNIT, 'These times have no unit, and are too far apart to be in seconds.');
  return trace;
}
