import { UserError } from '@/core/errors';
import { DAY_S } from '@/core/tables/dateCells';
import { CellError } from '@/core/tables/numberCells';
import { readSeries, valueColumns } from '@/core/tables/series';
import { listColumns, numberField, type Column, type Field, type Table } from '@/core/tables/table';
import { illuminance } from '@/core/units';
import type { TableImporter } from '@/runtime/recordings/library';
import type { RecordingFormat } from '@/runtime/recordings/recording.records';

export const LIGHT_FORMAT: RecordingFormat = {
  tool: 'light-meter',
  channels: [{ name: 'Illuminance', unit: 'lx' }],
  holds: true,
};

const LUX_IN: [RegExp, number][] = [
  [/\b(fc|ftc|ft ?cd|(foot|ft)[ -]?candles?|lm\/ft|lum\/ft)/, illuminance.footCandle.toBase(1)],
  [/\b(klx|klux|kilolux)\b/, 1000],
  [/\b(lx|lux|lm\/m)/, 1],
];
const LIGHT_NAMES = [
  /^(lux|lx|illuminance|photopic.*)$/,
  /illumin|beleuchtung|clairement/,
  /\b(lux|lx|klx|fc|foot ?candles?)\b/,
  /light|bright|intensity/,
];
const PLAIN_NAME = /^(|value|reading|level|measurement|data|e|y)$/;
/** Weighted for the body clock or for plants, though often given in lux. */
const OTHER_WEIGHTING = /melanopic|\b(m?edi|uv|ir|par|ppfd)\b/;
/** A logger's dark offset can dip below zero; further down is a code for "no reading". */
const LEAST_LUX = -5;
const LONGEST_YEARS = 10;

const luxIn = (text: string): number | undefined => LUX_IN.find(([unit]) => unit.test(text))?.[1];

function lightColumn(table: Table): Column {
  const columns = valueColumns(table).filter(({ name }) => !OTHER_WEIGHTING.test(name));
  const possible = columns.filter(({ unit }) => !unit || luxIn(unit));
  const found =
    LIGHT_NAMES.flatMap((pattern) => possible.filter(({ name }) => pattern.test(name)))[0] ??
    possible.find(({ unit }) => unit) ??
    (columns.length === 1 ? possible.find(({ name }) => PLAIN_NAME.test(name)) : undefined);
  if (found) return found;
  throw new UserError(
    `No column of light was found: head one "Illuminance (lx)" or "Illuminance (fc)". ${listColumns(table)}`,
  );
}

function lightField(column: Column): Field {
  const { read } = numberField(column, luxIn(column.unit) ?? luxIn(column.name) ?? 1);
  return {
    column,
    read(cell, cells) {
      const lux = read(cell, cells);
      if (lux < LEAST_LUX) throw new CellError('is below zero. Leave the cell empty to mark a gap');
      return lux;
    },
  };
}

/** Lux, unless the header says foot-candles or kilolux. */
export const importLux: TableImporter = (table, sink) =>
  readSeries(table, [lightField(lightColumn(table))], (rows, fraction) => {
    if ((rows[rows.length - 2] ?? 0) > LONGEST_YEARS * 366 * DAY_S) {
      throw new UserError(
        `Its times span over ${LONGEST_YEARS} years. If they are not seconds, put the unit in the header, as in "Time (ms)".`,
      );
    }
    return sink(rows, fraction);
  });
