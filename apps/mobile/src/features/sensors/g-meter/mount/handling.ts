import { degreesBetween, dot, magnitude, type Vector } from '@/core/signal/vector';
import { Steadiness, type SteadyRule } from '../calibration/steadiness';
import { couldBeRest, isTiltOf, isUpright, type Levelled } from './mount';

/** Stiller than a car that is moving. */
const PARKED: SteadyRule = { seconds: 2, tolerance: 0.02, cornerHz: 2 };
const LEVEL_DEGREES = 4;

/** Tells when the phone has come to rest at another angle than it was levelled at. */
export class MountWatch {
  moved = false;
  /** Learnt at the first level rest, for a mount that was stored without it. */
  restG: number | undefined;
  stillAt = -Infinity;
  private readonly steadiness = new Steadiness(PARKED);

  constructor(
    private readonly mount: Levelled,
    private readonly leastDegrees: number,
  ) {
    this.restG = mount.restG;
  }

  add(t: number, { x, y, z }: Vector): void {
    const mean = this.steadiness.add({ t, x, y, z });
    if (!mean) return;
    this.stillAt = t;
    const { up } = this.mount;
    const degrees = degreesBetween(mean, up);
    if (degrees < LEVEL_DEGREES && couldBeRest(mean)) this.restG ??= magnitude(mean);
    if (degrees < this.leastDegrees) this.moved = false;
    else this.moved ||= couldBeRest(mean) && isTiltOf({ up, restG: this.restG }, mean);
  }
}

/** Roads steeper than this are rare. */
const STEEPEST_DEGREES = 10;
const WATCH_STEP_S = 0.1;
const CALM = { levelSquare: 0.12 ** 2, vertical: 0.04, seconds: 0.4 };
/** About 1 g from over 30° off, for this long, is a hand, and no crest or kerb. */
const LIFTED = { vertical: 0.85, squareOffOne: 0.25, seconds: 0.4, settlesS: 3 };
/** Enough for the phone to be moved and then found still. */
const LONGEST_UNDO_S = 6;
/** A load begins up to this long before it is large enough to notice. */
const ONSET_S = 0.8;

/**
 * Tells a car's loads from a phone that is picked up or knocked askew. A tilt reads as a level load
 * too, but loses weight by it, as no car does. That shows only once it is under way, so `undo` is
 * given the time from which nothing should have counted.
 */
export class HandlingWatch {
  private readonly watch: MountWatch;
  private isLifted = false;
  /** The last moments at which each was so. */
  private watchedAt = -Infinity;
  private calmAt = -Infinity;
  private stirredAt = -Infinity;
  private uprightAt = NaN;
  private liftedAt = -Infinity;
  /** The level loads since the phone was last still, and how much more weight they lost than a car's could. */
  private loads?: { fromS: number; excessLoss: number };

  constructor(
    private readonly mount: Levelled,
    private readonly undo: (sinceS: number) => void,
  ) {
    this.watch = new MountWatch(mount, STEEPEST_DEGREES);
  }

  get moved(): boolean {
    return this.watch.moved;
  }

  /** Whether this filtered sample counts as driving. */
  add(t: number, g: Vector): boolean {
    const { watch } = this;
    const wasHandled = this.isLifted || watch.moved;
    const restG = watch.restG ?? 1;
    const vertical = dot(g, this.mount.up) / restG;
    const square = dot(g, g) / (restG * restG);
    const levelSquare = square - vertical * vertical;
    const losesWeight = levelSquare > 0.1 && vertical < 1 - levelSquare / 3;
    const isTilted = losesWeight && vertical < 0.93;
    if (levelSquare > CALM.levelSquare) {
      this.loads ??= { fromS: t - ONSET_S, excessLoss: 0 };
      this.loads.excessLoss += 1 - levelSquare / 3 - vertical;
    }
    if (t - this.watchedAt >= WATCH_STEP_S) this.followRest(t, g);
    this.followLift(t, vertical, square, losesWeight);
    this.followCalm(t, levelSquare < CALM.levelSquare && Math.abs(vertical - 1) < CALM.vertical);
    if (!this.isLifted && !watch.moved) return !isTilted && isUpright(vertical);
    if (!wasHandled) this.undo(Math.max(this.calmAt - CALM.seconds, t - LONGEST_UNDO_S));
    return false;
  }

  /** A slighter tilt is told from a push only when the phone stands still just before and after it. */
  private followRest(t: number, g: Vector): void {
    const { stillAt } = this.watch;
    this.watch.add((this.watchedAt = t), g);
    if (this.watch.stillAt === stillAt || !this.loads) return;
    const { fromS, excessLoss } = this.loads;
    const isBetweenRests = fromS - stillAt < PARKED.seconds && t - fromS < LONGEST_UNDO_S;
    if (isBetweenRests && excessLoss > 0) this.undo(fromS);
    this.loads = undefined;
  }

  private followLift(t: number, vertical: number, square: number, losesWeight: boolean): void {
    // A car that has only just moved off is too slow for a crest, so there 18° is enough.
    const wasParked = t - this.watch.stillAt < LONGEST_UNDO_S;
    const isSteep = vertical < LIFTED.vertical || (wasParked && losesWeight);
    if (isSteep && Math.abs(square - 1) < LIFTED.squareOffOne) this.liftedAt = t;
    else this.uprightAt = t;
    if (!(t - this.uprightAt < LIFTED.seconds)) this.isLifted = true;
    else if (t - this.liftedAt > LIFTED.settlesS) this.isLifted = false;
  }

  private followCalm(t: number, isCalm: boolean): void {
    if (!isCalm) this.stirredAt = t;
    if (t - this.stirredAt < CALM.seconds) return;
    this.calmAt = t;
    this.isLifted = this.watch.moved = false;
  }
}
