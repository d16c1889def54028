import * as v from 'valibot';

/** In g: ahead is positive when speeding up, and right in a right turn. */
const RoadPointSchema = v.object({ ahead: v.number(), right: v.number() });

export const GripSchema = v.object({
  /** The furthest point reached in each direction, in order around the circle. */
  envelope: v.array(RoadPointSchema),
  peaks: v.object({
    braking: v.number(),
    accelerating: v.number(),
    left: v.number(),
    right: v.number(),
  }),
});

export type RoadPoint = v.InferOutput<typeof RoadPointSchema>;
export type Grip = v.InferOutput<typeof GripSchema>;

const SECTORS = 24;
export const CENTRE: RoadPoint = { ahead: 0, right: 0 };

/** How much grip has been used in each direction. */
export class GripTracker {
  private readonly envelope = Array<RoadPoint>(SECTORS).fill(CENTRE);
  private readonly peaks = { braking: 0, accelerating: 0, left: 0, right: 0 };

  add(ahead: number, right: number): void {
    const { peaks, envelope } = this;
    if (-ahead > peaks.braking) peaks.braking = -ahead;
    if (ahead > peaks.accelerating) peaks.accelerating = ahead;
    if (-right > peaks.left) peaks.left = -right;
    if (right > peaks.right) peaks.right = right;
    const sector = Math.round((Math.atan2(right, ahead) / (2 * Math.PI) + 1) * SECTORS) % SECTORS;
    const furthest = envelope[sector] ?? CENTRE;
    const reached = furthest.ahead * furthest.ahead + furthest.right * furthest.right;
    if (ahead * ahead + right * right > reached) envelope[sector] = { ahead, right };
  }

  get grip(): Grip {
    return { envelope: [...this.envelope], peaks: { ...this.peaks } };
  }
}
