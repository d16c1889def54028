import { UserError } from '@/core/errors';
import { TIME_UNIT } from '@/core/tables/clocks';
import { DAY_S } from '@/core/tables/dateCells';
import { CellError } from '@/core/tables/numberCells';
import { ask, columnQuestion } from '@/core/tables/questions';
import { readSeries, statesTimeUnit, valueColumns } from '@/core/tables/series';
import { listColumns, numberField, type Column, type Field, type Table } from '@/core/tables/table';
import { illuminance } from '@/core/units';
import type { TableImporter } from '../../kit/recordings/store/library';
import type { RecordingFormat } from '../../kit/recordings/store/recording.records';
import { gapMarker } from './gaps';

export const LIGHT_FORMAT: RecordingFormat = {
  tool: 'light-meter',
  channels: [{ name: 'Illuminance', unit: 'lx' }],
  holds: true,
};

const LUX_IN: [RegExp, number][] = [
  [
    /\b(ft?[ .·-]*cd?|(foot|ft)[ .-]*candles?)\b|\b(lm|lum|lumens?)\/(sq ?)?ft/i,
    illuminance.footCandle.toBase(1),
  ],
  [/\b(k|kilo) ?lu?x\b/i, 1000],
  [/\b(lx|lux|lm\/m)/i, 1],
];
/** The surest first. */
const LIGHT_NAMES = [
  /^(lux|lx|illuminance|photopic.*)$/,
  /ill?umin|beleuchtung|clairement/,
  /\b(lux|lx|klx|fc|foot ?candles?)\b/,
  /light|\bals\b/,
  /bright|intensity|luminosit|helligkeit/,
];
const PLAIN_NAME = /^(value|state|reading|level|measurement|data|e|i|y)$/;
/** Often headed as light or lux, yet weighted for the body clock or plants, summed, or rescaled. */
const NOT_LUX = [
  /melanopic|\b(m?edi|uv|ir|par|ppfd)\b/,
  /\b(dose|cumulative|k?lu?x[ ·*.-]?(h|hrs?|hours?))\b/,
  /\b(percent|pct|adc|counts?|volts?|voltage|mv|log ?10)\b|%|(\bx|[×*]) ?10/,
];
/** What a logger writes beside each interval's mean. */
const BESIDE_MEAN = /\b(min|max|minimum|maximum|peak|sd|std|stdev|raw)\b/;
/** A logger's dark offset can dip below zero; further down is a code for "no reading". */
const LEAST_LUX = -5;
const LONGEST_YEARS = 10;

const luxIn = (text = ''): number | undefined => LUX_IN.find(([unit]) => unit.test(text))?.[1];
const heading = ({ name, unit }: Column): string => `${name} ${unit}`;
const headedLux = ({ name, unit }: Column): number | undefined => luxIn(unit) ?? luxIn(name);

/** Only where the title calls it a unit, since a meter's name may hold "FC" too. */
function titledLux({ title }: Table): number | undefined {
  const phrases = title.match(/(\bunits?\b\W*|\bin |[([])(f(oo)?t\W)?[\w/²]+/gi);
  return phrases?.map((phrase) => luxIn(phrase)).find(Boolean);
}

/** Handheld meters write each row's unit in the cell after its value. */
function unitColumn(table: Table, value: Column): Column | undefined {
  return table.columns.find(
    ({ index, name, sample: [first] }) =>
      index === value.index + 1 && (name ? /\bunits?$/.test(name) && first : luxIn(first)),
  );
}

/** Others write it in the same cell, as "412 lx". */
function suffixedColumns(table: Table): Column[] {
  return table.columns.flatMap((column) => {
    const unit = /^[\d.,]+\s*([a-z]+)$/i.exec(column.sample[0] ?? '')?.[1]?.toLowerCase();
    return unit && luxIn(unit) && column.numbers.length === 0 ? { ...column, unit } : [];
  });
}

function lightColumn(table: Table): Column {
  const columns = [...valueColumns(table), ...suffixedColumns(table)].filter(
    (column) => !NOT_LUX.some((other) => other.test(heading(column))),
  );
  const unitOf = (column: Column): string => unitColumn(table, column)?.sample[0] ?? column.unit;
  const scaleOf = (column: Column): number | undefined =>
    luxIn(unitOf(column)) ?? headedLux(column);
  const possible = columns.filter((column) => !unitOf(column) || scaleOf(column));
  const stated = possible.filter(scaleOf);
  const named = (among: Column[]): Column[][] =>
    LIGHT_NAMES.map((pattern) => among.filter(({ name }) => pattern.test(name)));
  const plain = possible.filter(({ name }) =>
    name ? PLAIN_NAME.test(name) : columns.length === 1,
  );
  const best =
    [...named(stated), stated, ...named(possible), plain].find(({ length }) => length) ?? [];
  const means = best.filter((column) => !BESIDE_MEAN.test(heading(column)));
  const [found, ...others] = means.length > 0 ? means : best;
  const choose = (among: Column[], cause: string): Column =>
    ask(table, columnQuestion('Which column is the light?', among), cause).column;
  if (!found) {
    return choose(
      possible,
      `No column of light was found, such as one headed "Illuminance (lx)" or "Illuminance (fc)". ${listColumns(table)}`,
    );
  }
  // The same light in a second unit is no rival.
  const rival = others.find((column) => scaleOf(column) === scaleOf(found));
  if (!rival) return found;
  return choose(
    [found, ...others],
    `Both "${found.label}" and "${rival.label}" could be the light.`,
  );
}

function lightField(table: Table): Field {
  const column = lightColumn(table);
  const units = unitColumn(table, column);
  const { read } = numberField(column);
  const usual = headedLux(column) ?? titledLux(table) ?? 1;
  return {
    column,
    read(cell, cells) {
      const value = read(cell, cells);
      const scale = units && value === value ? luxIn(cells[units.index]) : usual;
      if (!scale) throw new CellError('has no unit of light beside it');
      if (value * scale < LEAST_LUX)
        throw new CellError('is below zero. Leave the cell empty to mark a gap');
      return value * scale;
    },
  };
}

/** The app's own exports mark their gaps, and every other silence in them is a steady light. */
const marksItsGaps = ({ columns }: Table): boolean => columns.some(({ label }) => label === 'Mark');

/** Lux, unless the file says foot-candles or kilolux. */
export const importLux: TableImporter = async (table, sink) => {
  const marker = marksItsGaps(table) ? undefined : gapMarker(sink);
  const facts = await readSeries(table, [lightField(table)], (rows, fraction) => {
    if ((rows[rows.length - 2] ?? 0) > LONGEST_YEARS * 366 * DAY_S) {
      const cause = `Its times span over ${LONGEST_YEARS} years.`;
      if (!statesTimeUnit(table)) ask(table, TIME_UNIT, `${cause} They may not be seconds.`);
      throw new UserError(cause);
    }
    return (marker?.add ?? sink)(rows, fraction);
  });
  await marker?.finish();
  return facts;
};
