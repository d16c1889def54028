import { UserError } from '@/core/errors';
import { valueColumns } from '@/core/tables/series';
import { listColumns, type Column, type Table } from '@/core/tables/table';
import { acceleration } from '@/core/units';

export const GRAVITY_REMOVED =
  'Gravity has been removed from this file. Export "Acceleration with g" from phyphox, or "Total Acceleration" or "Accelerometer Uncalibrated" from Sensor Logger.';

const perSecondSquared = (length: string): RegExp =>
  new RegExp(`^${length}[/p.·*]?s(ec)?(\\^|\\*\\*)?([-⁻]?[2²]|[/p]?s(ec)?)$`);

/** Each unit's size in g, and how a heading spells it once spaces and brackets are gone. */
export const USUAL_UNITS = [
  { size: 1, spelling: /^(g|gs|gn|g-?force)$/ },
  { size: acceleration.ms2.toBase(1), spelling: perSecondSquared('m') },
  { size: acceleration.fts2.toBase(1), spelling: perSecondSquared('ft?') },
] as const;
/** Gravity's size cannot tell the last two apart, or either from 1024 counts. */
const FILE_UNITS = [
  ...USUAL_UNITS,
  { size: 0.001, spelling: /^(mg|milli-?g)$/ },
  { size: acceleration.ms2.toBase(0.01), spelling: perSecondSquared('cm') },
];

const OTHER_SENSOR = /gyr|mag|rot|orient|angul|quat|\bpos|vel|bias|drift|^grav(ity)?$|^[wbm]$/;
const OTHER_UNIT = /rad|deg|°|dps|[µμu]t|gauss|^m\/s$|^m$/;
const WITHOUT_GRAVITY = /\blin|user|without|no ?grav|\bohne\b/;
const WITH_GRAVITY = /total|inclu|with g|uncalibrated|\braw\b/;
const ACCELEROMETER = /acc|acel|beschl|force|^a$|^g ?f?$/;
const AXES = ['x', 'y', 'z'] as const;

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

/** What is left of a name without its axis, as in "acc x", "accx" and "xacc". */
function stemOf({ name }: Column, axis: string): string | undefined {
  const mark = [`\\b${axis}\\b`, `${axis}\\b`, `^${axis}`]
    .map((pattern) => new RegExp(pattern))
    .find((pattern) => pattern.test(name));
  return mark && name.replace(mark, '').replace(/\s+/g, ' ').trim();
}

function namedTriples(columns: Column[]): { stem: string; triple: Triple }[] {
  return columns.flatMap((first) => {
    const stem = stemOf(first, 'x');
    const [x, y, z] = AXES.map((axis) => columns.find((each) => stemOf(each, axis) === stem));
    return stem !== undefined && x && y && z ? { stem, triple: [x, y, z] as Triple } : [];
  });
}

/** The x, y and z of the accelerometer, also where other sensors share the table. */
export function axisColumns(table: Table, needsGravity: boolean): Triple {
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
    (needsGravity ? undefined : usable[0]);
  if (best) return best.triple;
  if (usable.length > 0) throw new UserError(GRAVITY_REMOVED);

  const [x, y, z, extra] = columns;
  const unmistakable = named.length === 0 && (!table.hasHeader || !extra);
  if (x && y && z && unmistakable && !OTHER_UNIT.test(x.unit)) return [x, y, z];
  throw new UserError(
    `No x, y and z of acceleration were found: three columns of numbers must be headed "x", "y" and "z". ${listColumns(table)}`,
  );
}
