import { cross, ZERO, type Vector } from '@/core/signal/vector';
import type { Trace } from '../../kit/recordings/kind';
import type { TraceValue } from '../../kit/recordings/store/envelope';
import type { TimedMount } from './circumstances';

export const totalAt: TraceValue = (rows, row) => {
  const x = rows[row + 1] as number;
  const y = rows[row + 2] as number;
  const z = rows[row + 3] as number;
  return Math.sqrt(x * x + y * y + z * z);
};

const TOTAL: Trace = { label: 'Total', value: totalAt };
export const PHONE_AXES = ['X', 'Y', 'Z'].map((label, axis): Trace => ({
  label,
  isAxis: true,
  value: (rows, row) => rows[row + 1 + axis] as number,
}));

/** The load along one direction of whichever mount held at the time. */
function along(
  label: string,
  mounts: TimedMount[],
  directionOf: (mount: TimedMount) => Vector,
): Trace {
  const directions = mounts.map((mount) => ({ fromS: mount.fromS, ...directionOf(mount) }));
  const value: TraceValue = (rows, row) => {
    let at = directions.length - 1;
    while (at > 0 && (rows[row] as number) < (directions[at]?.fromS ?? 0)) at--;
    const { x, y, z } = directions[at] as Vector;
    return (
      (rows[row + 1] as number) * x + (rows[row + 2] as number) * y + (rows[row + 3] as number) * z
    );
  };
  return { label, value, isAxis: true };
}

export const isDrive = (mounts: TimedMount[]): boolean => mounts.at(-1)?.forward !== undefined;

export const roadTraces = (mounts: TimedMount[]): [forward: Trace, right: Trace] => [
  along('Forward', mounts, ({ forward = ZERO }) => forward),
  along('Right', mounts, ({ forward = ZERO, up }) => cross(forward, up)),
];

/** A drive is charted along the car's axes, and anything else along the phone's. */
export function loadTraces(mounts: TimedMount[]): [Trace, ...Trace[]] {
  const vertical = mounts.length > 0 ? [along('Up', mounts, ({ up }) => up)] : [];
  return isDrive(mounts)
    ? [...roadTraces(mounts), ...vertical, TOTAL]
    : [{ ...TOTAL, axes: PHONE_AXES }, ...PHONE_AXES, ...vertical];
}
