import * as v from 'valibot';
import { cross, dot, type Vector } from '@/core/signal/vector';
import { HandlingWatch } from '../mount/handling';
import type { Mount } from '../mount/mount';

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
const NO_PEAKS = { braking: 0, accelerating: 0, left: 0, right: 0 };
export const CENTRE: RoadPoint = { ahead: 0, right: 0 };

/** How much grip has been used in each direction. */
export class GripTracker {
  private readonly envelope = Array<RoadPoint>(SECTORS).fill(CENTRE);
  private peaks = { ...NO_PEAKS };
  /** Each point that set a record, so that the latest can be taken back. */
  private records: { t: number; point: RoadPoint }[] = [];
  /** The same until a record is set, so that the screen draws nothing again. */
  private given?: Grip;

  add(t: number, point: RoadPoint): void {
    const { peaks, envelope } = this;
    const { ahead, right } = point;
    const sector = Math.round((Math.atan2(right, ahead) / (2 * Math.PI) + 1) * SECTORS) % SECTORS;
    const furthest = envelope[sector] ?? CENTRE;
    const reached = furthest.ahead * furthest.ahead + furthest.right * furthest.right;
    const isPeak =
      -ahead > peaks.braking ||
      ahead > peaks.accelerating ||
      -right > peaks.left ||
      right > peaks.right;
    if (ahead * ahead + right * right > reached) envelope[sector] = point;
    else if (!isPeak) return;
    this.records.push({ t, point });
    this.given = undefined;
    peaks.braking = Math.max(peaks.braking, -ahead);
    peaks.accelerating = Math.max(peaks.accelerating, ahead);
    peaks.left = Math.max(peaks.left, -right);
    peaks.right = Math.max(peaks.right, right);
  }

  undo(sinceS: number): void {
    const kept = this.records.filter(({ t }) => t < sinceS);
    this.envelope.fill(CENTRE);
    this.peaks = { ...NO_PEAKS };
    this.records = [];
    this.given = undefined;
    for (const { t, point } of kept) this.add(t, point);
  }

  get grip(): Grip {
    return (this.given ??= { envelope: [...this.envelope], peaks: { ...this.peaks } });
  }
}

/** Turns filtered samples into a car's loads, the same way live and in a recording. */
export class RoadFrame {
  readonly handling: HandlingWatch;
  /** The last sample, whether it counted or not. */
  point = CENTRE;
  private readonly right: Vector;

  constructor(
    private readonly mount: Mount,
    private readonly used: GripTracker,
    alsoUndo?: (sinceS: number) => void,
  ) {
    this.right = cross(mount.forward, mount.up);
    this.handling = new HandlingWatch(mount, (sinceS) => {
      used.undo(sinceS);
      alsoUndo?.(sinceS);
    });
  }

  /** False if the sample does not count, as while the phone is handled. */
  add(t: number, g: Vector): boolean {
    this.point = { ahead: dot(g, this.mount.forward), right: dot(g, this.right) };
    const counts = this.handling.add(t, g);
    if (counts) this.used.add(t, this.point);
    return counts;
  }
}
