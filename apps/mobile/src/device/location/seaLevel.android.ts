import { toByteArray } from 'base64-js';
import { inflateSync } from 'fflate';
import geoid from './geoid.json';

const STEPS_PER_DEGREE = 4;

/**
 * The EGM96 geoid from the north pole down. Each row has its height at longitude 0, then the
 * deflated changes from one point to the next eastwards, in decimetres. Only two rows are unpacked.
 */
const ROWS = geoid as [first: number, changes: string][];

/** `column` may lie between two points. */
function heightAlong(row: number, column: number): number {
  const [first, packed] = ROWS[row] ?? [NaN, ''];
  const changes = new Int8Array(inflateSync(toByteArray(packed)));
  const whole = Math.floor(column);
  const passed = changes.subarray(0, whole).reduce((height, change) => height + change, first);
  return (passed + (column - whole) * (changes[whole] ?? 0)) / 10;
}

/** Android measures from the ellipsoid, up to 100 m from sea level. */
export function seaLevelAt(latitude: number, longitude: number): number {
  const row = (90 - latitude) * STEPS_PER_DEGREE;
  const column = ((longitude + 360) % 360) * STEPS_PER_DEGREE;
  const north = heightAlong(Math.floor(row), column);
  return north + (row % 1) * (heightAlong(Math.ceil(row), column) - north);
}
