import { degreesBetween, magnitude, ZERO, type Vector } from '@/core/signal/vector';
import type { Recording } from '../../kit/recordings/store/recording.records';
import type { StartLine } from '../laps/startLine';
import type { Levelled } from '../mount/mount';

type Notes = Recording['notes'];

export type TimedMount = Levelled & { fromS: number };

/** What a recording's notes say. */
export interface Circumstances {
  /** Each holds until the next. With a forward they are a car's, and without, an aircraft's or a ride's. */
  mounts: TimedMount[];
  /** The sensor's range in g, where it is known. */
  range: number | null;
  /** False for an imported file that reads 0 at rest. */
  hasGravity: boolean;
  line: StartLine | null;
}

/** The note `mounts` has this many numbers for each: `fromS`, up, forward and `restG`, with zeros for none. */
export const MOUNT_NUMBERS = 8;

const listed = ({ x, y, z }: Vector): number[] => [x, y, z];
const listIn = (note: Notes[string] | undefined): number[] => (Array.isArray(note) ? note : []);

function mountOf([fromS = 0, ...numbers]: number[]): TimedMount {
  const vector = ([x = 0, y = 0, z = 0]: number[]): Vector => ({ x, y, z });
  const [forward, restG] = [vector(numbers.slice(3)), numbers[6]];
  return {
    fromS,
    up: vector(numbers),
    ...(magnitude(forward) > 0 && { forward }),
    ...(restG ? { restG } : null),
  };
}

export function circumstancesOf(notes: Notes): Circumstances {
  // Format 1 kept one mount, as `up` and `forward`.
  const numbers = notes.up
    ? [0, ...listIn(notes.up), ...listIn(notes.forward)]
    : listIn(notes.mounts);
  const [latitude, longitude = 0, heading] = listIn(notes.line);
  return {
    mounts: numbers.flatMap((_, at) =>
      at % MOUNT_NUMBERS ? [] : mountOf(numbers.slice(at, at + MOUNT_NUMBERS)),
    ),
    range: typeof notes.range === 'number' ? notes.range : null,
    hasGravity: notes.gravity !== 'removed',
    line: latitude === undefined ? null : { latitude, longitude, heading },
  };
}

/** Notes that are not the G-meter's own are kept. */
export function withCircumstances(notes: Notes, changes: Partial<Circumstances>): Notes {
  const { mounts, range, hasGravity, line } = { ...circumstancesOf(notes), ...changes };
  const own = {
    up: null,
    forward: null,
    mounts:
      mounts.length > 0 &&
      mounts.flatMap(({ fromS, up, forward = ZERO, restG = 0 }) => [
        fromS,
        ...listed(up),
        ...listed(forward),
        restG,
      ]),
    range,
    gravity: !hasGravity && 'removed',
    line: line && [line.latitude, line.longitude, line.heading ?? []].flat(),
  };
  const kept = Object.entries({ ...notes, ...own }).filter(
    ([, note]) => note !== null && note !== false,
  );
  return Object.fromEntries(kept) as Notes;
}

/** For a mount set during a recording. A new forward on the same level corrects the one before it. */
export function withMount(notes: Notes, mount: Levelled, atS: number): Notes {
  const { mounts } = circumstancesOf(notes);
  const last = mounts.at(-1);
  if (last && !last.forward !== !mount.forward) return notes;
  const corrected = last && degreesBetween(last.up, mount.up) === 0 ? mounts.pop() : undefined;
  return withCircumstances(notes, {
    mounts: [...mounts, { ...mount, fromS: corrected?.fromS ?? atS }],
  });
}

export function notesFrom(notes: Notes, fromS: number): Notes {
  const mounts = circumstancesOf(notes)
    .mounts.filter((_, index, all) => (all[index + 1]?.fromS ?? Infinity) > fromS)
    .map((mount) => ({ ...mount, fromS: Math.max(0, mount.fromS - fromS) }));
  return withCircumstances(notes, { mounts });
}
