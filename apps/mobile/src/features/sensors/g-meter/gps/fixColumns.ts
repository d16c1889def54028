import { checkpoint } from '@/core/async';
import { median } from '@/core/signal/stats';
import { answerTo, ask } from '@/core/tables/questions';
import { numberField, type Column, type Field, type Table } from '@/core/tables/table';
import { length, speed } from '@/core/units';
import { FIX_STRIDE } from '../../kit/recordings/store/fixRows';
import {
  distanceBetween,
  hasPlace,
  LONGEST_STEP_S,
  pairsOf,
  rowsOf,
  travelBetween,
  type TrackFix,
} from './track';

const NAMES = {
  speed: /^(ground )?speed( (kmh|kph|mph|mps|ms|knots))?$|^(kmh|kph|mph|velocity)$/,
  accuracy: /^(horizontal |h ?)?accuracy( m)?$/,
  latitude: /^lat(itude)?( deg)?$/,
  longitude: /^(lon|lng|long|longitude)( deg)?$/,
  bearing: /^(bearing|course|heading)( deg)?$/,
  altitude: /^(alt|altitude|elevation)( m)?$/,
  age: /^fix age$/,
};
const SPEED_UNIT = {
  key: 'speed-unit',
  title: 'What unit is the speed in?',
  choices: [
    { value: 'm/s', label: 'm/s', size: 1, spelling: /\bm[/p]?s$/ },
    { value: 'km/h', label: 'km/h', size: speed.kmh.toBase(1), spelling: /\bk(m\/?|p)h$/ },
    { value: 'mph', label: 'mph', size: speed.mph.toBase(1), spelling: /\bmph$/ },
    { value: 'knots', label: 'Knots', size: speed.knots.toBase(1), spelling: /\b(kn|kts?|knots)$/ },
  ],
} as const;
/** Miles and knots are 15% apart. */
const UNIT_TOLERANCE = 0.07;
/** A fix that is written on row after row is taken again after this long, as when parked. */
const REPEATED_S = 1.5;
/** As many fixes as a phone converts in a few milliseconds. */
const SLICE = 1024;

function columnNamed({ columns }: Table, pattern: RegExp): Column | undefined {
  return columns.find(
    ({ name, unit, numbers, sample }) =>
      pattern.test(name.replace(/^(gps|gnss|location) ?/, '')) &&
      // "Lat" and "Long" also name a car's loads.
      !/^g$|s.?[2²]$/.test(unit) &&
      (numbers.length > 0 || !sample.some(Boolean)),
  );
}

/** Gathers the GPS fixes that share an accelerometer's table. An empty cell means no reading. */
export class FixReader {
  /** Empty if the table has neither speed nor position. */
  readonly fields: Field[];
  private readonly speedColumn: Column | undefined;
  private readonly fixes: TrackFix[] = [];
  /** About one fix a second, which is enough to find a unit or a mount. */
  readonly sparse: TrackFix[] = [];
  private above = NaN;

  constructor(private readonly table: Table) {
    const columns = Object.values(NAMES).map((pattern) => columnNamed(table, pattern));
    this.speedColumn = columnNamed(table, NAMES.speed);
    const any = this.speedColumn ?? columnNamed(table, NAMES.latitude);
    const fieldOf = (column: Column): Field =>
      numberField(column, column.unit === 'ft' ? length.ft.toBase(1) : 1);
    this.fields = any
      ? columns.map((column) => (column ? fieldOf(column) : { column: any, read: () => NaN }))
      : [];
  }

  /** Takes the values of `fields`, which start at `rows[at]`. */
  readonly take = (t: number, rows: Float64Array, at: number): void => {
    const speed = rows[at] as number;
    const latitude = rows[at + 2] as number;
    const longitude = rows[at + 3] as number;
    const { above, fixes } = this;
    this.above =
      speed === speed || latitude === latitude ? (speed || 0) + (latitude + longitude || 0) : NaN;
    if (
      this.above !== this.above ||
      (this.above === above && t - (fixes.at(-1)?.t ?? 0) < REPEATED_S)
    )
      return;
    this.add(t, rows.subarray(at, at + this.fields.length));
  };

  private add(t: number, values: Float64Array): void {
    const [speed, accuracy, latitude = NaN, longitude = NaN, bearing, altitude = NaN, age] = values;
    const known = (value = NaN): number => (value >= 0 ? value : NaN);
    // Loggers write zeros or -1 until the receiver has a fix.
    const isPlace = Math.abs(latitude) <= 90 && (latitude !== 0 || longitude !== 0);
    const fix = {
      t: t - (age || 0),
      speed: known(speed),
      accuracy: known(accuracy),
      latitude: isPlace ? latitude : NaN,
      longitude,
      bearing: known(bearing),
      altitude,
    };
    const stepFrom = (list: TrackFix[]): number => fix.t - (list.at(-1)?.t ?? -Infinity);
    if (stepFrom(this.fixes) <= 0) return;
    this.fixes.push(fix);
    if (stepFrom(this.sparse) > 0.9) this.sparse.push(fix);
  }

  /** Puts the fixes in m/s, timed from `originS`, and gives their rows. `usualSize` is the layout's unit of speed. */
  async finish(originS: number, usualSize?: number): Promise<Float64Array> {
    const { fixes, table } = this;
    const size = this.speedSize(usualSize);
    const rows = new Float64Array(fixes.length * FIX_STRIDE);
    for (let first = 0; first < fixes.length; first += SLICE) {
      const some = fixes.slice(first, first + SLICE);
      for (const fix of some) {
        fix.t -= originS;
        fix.speed *= size;
      }
      rows.set(rowsOf(some), first * FIX_STRIDE);
      await checkpoint(table.job, 1);
    }
    return rows;
  }

  /** From the heading, or else from how fast the positions move. */
  private speedSize(usualSize: number | undefined): number {
    const { table, speedColumn, sparse } = this;
    if (!speedColumn || !sparse.some((fix) => fix.speed > 0)) return 1;
    const { choices } = SPEED_UNIT;
    const ratio = median(
      pairsOf(sparse.filter((fix) => fix.speed > 3 && hasPlace(fix)).slice(0, SLICE))
        .filter(([from, to]) => to.t - from.t < LONGEST_STEP_S)
        .map(([from, to]) => distanceBetween(from, to) / travelBetween(from, to)),
    );
    const found =
      answerTo(table, SPEED_UNIT) ??
      choices.find(({ spelling }) => spelling.test(speedColumn.unit || speedColumn.name)) ??
      choices.find(({ size }) => Math.abs(ratio / size - 1) < UNIT_TOLERANCE);
    return (
      found?.size ??
      usualSize ??
      ask(table, SPEED_UNIT, 'The headings give no unit for the speed.').size
    );
  }
}
