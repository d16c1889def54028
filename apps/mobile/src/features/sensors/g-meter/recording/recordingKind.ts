import type { Vector } from '@/core/signal/vector';
import type { TraceValue } from '../../kit/recordings/store/envelope';
import type { Recording } from '../../kit/recordings/store/recording.records';
import { ACCELERATION_IN_ZIP, readAcceleration } from '../../kit/acceleration/readAcceleration';
import type { RecordingKind, Trace } from '../../kit/recordings/kind';
import { Analyser, AnalysisSchema, type Analysis, type Circumstances } from '../events/events';
import { roadAxesOf } from '../mount/mount';

type Notes = Recording['notes'];

export function notesOf({ mount, range, hasGravity = true }: Circumstances): Notes {
  const listed = ({ x, y, z }: Vector): number[] => [x, y, z];
  return {
    ...(range ? { range } : null),
    ...(!hasGravity && { gravity: 'removed' }),
    ...(mount && { up: listed(mount.up) }),
    ...(mount?.forward && { forward: listed(mount.forward) }),
  };
}

export function circumstancesOf({ range, up, forward, gravity }: Notes): Circumstances {
  const vector = ([x = 0, y = 0, z = 0]: number[]): Vector => ({ x, y, z });
  return {
    range: typeof range === 'number' ? range : null,
    ...(gravity === 'removed' && { hasGravity: false }),
    mount: Array.isArray(up)
      ? { up: vector(up), ...(Array.isArray(forward) && { forward: vector(forward) }) }
      : null,
  };
}

export const totalAt: TraceValue = (rows, row) => {
  const x = rows[row + 1] as number;
  const y = rows[row + 2] as number;
  const z = rows[row + 3] as number;
  return Math.sqrt(x * x + y * y + z * z);
};

function along(label: string, { x, y, z }: Vector): Trace {
  return {
    label,
    isAxis: true,
    value: (rows, row) =>
      (rows[row + 1] as number) * x + (rows[row + 2] as number) * y + (rows[row + 3] as number) * z,
  };
}

/** A drive is charted along the car's axes, and anything else along the phone's. */
export function tracesOf(notes: Notes = {}): [Trace, ...Trace[]] {
  const { mount } = circumstancesOf(notes);
  const road = roadAxesOf(mount);
  const axes = road
    ? [along('Forward', road.forward), along('Right', road.right)]
    : [
        along('X', { x: 1, y: 0, z: 0 }),
        along('Y', { x: 0, y: 1, z: 0 }),
        along('Z', { x: 0, y: 0, z: 1 }),
      ];
  return [{ label: 'Total', value: totalAt }, ...axes, ...(mount ? [along('Up', mount.up)] : [])];
}

export const gRecordings: RecordingKind<Analysis> = {
  tool: 'g-meter',
  channels: ['x', 'y', 'z'].map((axis) => ({ name: `Acceleration ${axis}`, unit: 'g' })),
  holds: false,
  traces: ({ notes }) => tracesOf(notes),
  async importer(table, sink) {
    const facts = await readAcceleration(table, sink);
    return { ...facts, notes: notesOf(facts) };
  },
  zipped: ACCELERATION_IN_ZIP,
  analyser: ({ notes }) => new Analyser(circumstancesOf(notes)),
  resultSchema: AnalysisSchema,
};
