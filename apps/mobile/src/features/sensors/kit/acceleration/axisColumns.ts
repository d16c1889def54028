import { ask, columnChoice, type Question } from '@/core/tables/questions';
import { valueColumns } from '@/core/tables/series';
import { listColumns, type Column, type Table } from '@/core/tables/table';
import { acceleration } from '@/core/units';

export const GRAVITY_REMOVED =
  'Gravity has been removed from this file. Export "Acceleration with g" from phyphox, or "Total Acceleration" or "Accelerometer Uncalibrated" from Sensor Logger.';

export const GRAVITY: Question = {
  key: 'gravity',
  title: 'Import it without gravity?',
  choices: [
    {
      value: 'removed',
      label: 'Import it as it is',
      detail: 'It reads 0 at rest, so free falls and a vehicle’s loads cannot be found',
    },
  ],
};

const perSecondSquared = (length: string): RegExp =>
  new RegExp(`^${length}[/p.·*]?s(ec)?(\\^|\\*\\*)?([-⁻]?[2²]|[/p]?s(ec)?)$`);

/** Each unit's size in g, and how a heading spells it once spaces and brackets are gone. */
export const USUAL_UNITS = [
  { value: 'g', label: 'g', size: 1, spelling: /^(g|gs|gn|g-?force)$/ },
  {
    value: 'm/s2',
    label: 'm/s²',
    size: acceleration.ms2.toBase(1),
    spelling: perSecondSquared('m'),
  },
  {
    value: 'ft/s2',
    label: 'ft/s²',
    size: acceleration.fts2.toBase(1),
    spelling: perSecondSquared('ft?'),
  },
] as const;
/** Gravity's size cannot tell the last two apart, or either from 1024 counts. */
export const FILE_UNITS = [
  ...USUAL_UNITS,
  { value: 'mg', label: 'Thousandths of a g', size: 0.001, spelling: /^(mg|milli-?g)$/ },
  {
    value: 'cm/s2',
    label: 'cm/s²',
    size: acceleration.ms2.toBase(0.01),
    spelling: perSecondSquared('cm'),
  },
];

const OTHER_SENSOR = /gyr|mag|rot|orient|angul|quat|\bpos|vel|bias|drift|^grav(ity)?$|^[wbm]$/;
const OTHER_UNIT = /rad|deg|°|dps|[µμu]t|gauss|^m\/s$|^m$/;
const WITHOUT_GRAVITY = /\blin|user|without|no ?grav|\bohne\b/;
const WITH_GRAVITY = /total|inclu|with g|uncalibrated|\braw\b/;
const ACCELEROMETER = /acc|acel|beschl|force|^a$|^g ?f?$/;
/** How a name may hold each axis, as in "acc x", "accx" and "xacc". */
const AXIS_MARKS = ['x', 'y', 'z'].map((axis) =>
  [`\\b${axis}\\b`, `${axis}\\b`, `^${axis}`].map((pattern) => new RegExp(pattern)),
);
const MOST_OFFERED = 20;

type Triple = [Column, Column, Column];

function unitSize(text: string): number | undefined {
  const bare = text.replace(/[\s()]/g, '');
  return FILE_UNITS.find(({ spelling }) => spelling.test(bare))?.size;
}

/** The size in g of the unit that a heading states, as in "x (m/s²)" or "acc_x_g". */
export function statedSize({ unit, name }: Column): number | undefined {
  const [, afterAxis = ''] = /[xyz] (.+)$/.exec(name) ?? [];
  return unitSize(unit) ?? unitSize(afterAxis);
}

/** Columns whose names differ only in their axis, with what is left of the name. */
function namedTriples(columns: Column[]): { stem: string; triple: Triple }[] {
  const [xs = [], ys, zs] = AXIS_MARKS.map((marks) => {
    const byStem = new Map<string, Column>();
    for (const column of columns) {
      const mark = marks.find((pattern) => pattern.test(column.name));
      const stem = mark && column.name.replace(mark, '').replace(/\s+/g, ' ').trim();
      if (stem !== undefined && !byStem.has(stem)) byStem.set(stem, column);
    }
    return byStem;
  });
  return [...xs].flatMap(([stem, x]) => {
    const [y, z] = [ys?.get(stem), zs?.get(stem)];
    return y && z ? { stem, triple: [x, y, z] as Triple } : [];
  });
}

/** Offers each three neighbours, then each column alone. */
function askForAxes(table: Table, columns: Column[]): Column[] {
  const offered = columns.filter(({ unit }) => !OTHER_UNIT.test(unit)).slice(0, MOST_OFFERED);
  const choices = [
    ...offered.slice(2).map((_, first) => offered.slice(first, first + 3)),
    ...offered.map((column) => [column]),
  ].map((axes) => ({
    ...columnChoice(axes),
    detail: axes.length > 1 ? 'As x, y and z' : 'As the only axis',
    axes,
  }));
  return ask(
    table,
    { key: 'column', title: 'Which columns are the acceleration?', choices },
    `No x, y and z of acceleration were found. ${listColumns(table)}`,
  ).axes;
}

/** The accelerometer's x, y and z, or the one axis that the user chose, among any other sensors. */
export function axisColumns(table: Table): { axes: Column[]; namedLinear: boolean } {
  const columns = valueColumns(table);
  const named = namedTriples(table.columns);
  const usable = named.filter(
    ({ stem, triple }) => !OTHER_SENSOR.test(stem) && !OTHER_UNIT.test(triple[0].unit),
  );
  const withGravity = usable.filter(({ stem }) => !WITHOUT_GRAVITY.test(stem));
  const best =
    withGravity.find(({ stem }) => WITH_GRAVITY.test(stem)) ??
    withGravity.find(({ stem }) => ACCELEROMETER.test(stem)) ??
    withGravity[0] ??
    usable[0];
  if (best) return { axes: best.triple, namedLinear: withGravity.length === 0 };

  const axes = table.hasHeader ? columns : columns.slice(0, 3);
  const isClear =
    named.length === 0 && axes.length === 3 && !axes.some(({ unit }) => OTHER_UNIT.test(unit));
  return { axes: isClear ? axes : askForAxes(table, columns), namedLinear: false };
}
