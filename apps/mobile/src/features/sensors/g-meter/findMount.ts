import { UserError } from '@/core/errors';
import type { Vector } from '@/core/signal/vector';
import { forwardFromEdge, LaunchFinder, Leveller, type Edge, type Mount } from './mount';

/** Sets a mount from rows as the sheet does live: the first rest, then the edge or the next launch. */
export class MountFinder {
  private readonly leveller = new Leveller();
  private launch: LaunchFinder | null = null;
  private forward: Vector | null = null;

  constructor(private readonly edge: Edge | null) {}

  add(rows: Float64Array): void {
    for (let at = 0; at < rows.length && !this.forward && !(this.launch && this.edge); at += 4) {
      const [t = NaN, x = NaN, y = NaN, z = NaN] = rows.subarray(at, at + 4);
      if (Number.isNaN(x)) continue;
      if (this.launch) {
        this.forward = this.launch.add({ t, x, y, z });
      } else {
        const up = this.leveller.add({ t, x, y, z });
        this.launch = up && new LaunchFinder(up);
      }
    }
  }

  result(): Mount {
    const { edge, launch } = this;
    if (!launch)
      throw new UserError(
        'The phone is never still for two seconds in this recording, so it cannot be levelled.',
      );
    const forward = edge ? forwardFromEdge(edge, launch.up) : this.forward;
    if (forward) return { up: launch.up, forward };
    throw new UserError(
      edge
        ? `${edge.label} pointed up or down. Choose another side.`
        : 'No straight launch follows the first rest. Choose the side that faced forward.',
    );
  }
}
