import { checkpoint, type Job } from '@/core/async';
import { UserError } from '@/core/errors';
import type { Recording } from '../../kit/recordings/store/recording.records';
import { countRows, readRowsAt } from '../../kit/recordings/store/rows';
import { forwardFromEdge, LaunchFinder, Leveller, type Edge, type Levelled } from './mount';

/** Where forward comes from. A flight or a ride has none. */
export type Heading = Edge | 'launch' | 'none';

const BLOCK_ROWS = 2 ** 13;

function headed({ up }: LaunchFinder, heading: Edge | 'none'): Levelled {
  if (heading === 'none') return { up };
  const forward = forwardFromEdge(heading, up);
  if (!forward) throw new UserError(`${heading.label} pointed up or down. Choose another side.`);
  return { up, forward };
}

/** Sets a mount as the sheet does live: the first rest, then the edge or the next launch. */
export async function findMount(
  recording: Recording,
  heading: Heading,
  job: Job,
): Promise<Levelled> {
  const count = await countRows(recording);
  const leveller = new Leveller();
  let launch: LaunchFinder | undefined;
  for (let first = 0; first < count; first += BLOCK_ROWS) {
    const rows = await readRowsAt(recording, first, Math.min(BLOCK_ROWS, count - first));
    for (let at = 0; at < rows.length; at += 4) {
      const [t = NaN, x = NaN, y = NaN, z = NaN] = rows.subarray(at, at + 4);
      const found = Number.isNaN(x) ? null : (launch ?? leveller).add({ t, x, y, z });
      if (!found) continue;
      if (launch) return { up: launch.up, forward: found };
      launch = new LaunchFinder(found);
      if (heading !== 'launch') return headed(launch, heading);
    }
    await checkpoint(job, first / count);
  }
  throw new UserError(
    launch
      ? 'No straight launch follows the first rest. Choose the side that faced forward.'
      : 'The phone is never still for two seconds in this recording, so it cannot be levelled.',
  );
}
