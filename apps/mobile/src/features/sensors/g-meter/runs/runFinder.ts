import type { TimeSpan } from '../../kit/recordings/store/rows';
import { STILL_SPEED, travelBetween, type TrackFix } from '../gps/track';
import { isBraking, type Goal } from './goal';

const LONGEST_RUN_S = 120;
/** A change of gear loses less speed than this, in m/s. More means that the run was given up. */
const SETBACK = 2.5;

/** Watches the fixes' speeds for a run, which `timeRun` then times closely. */
export class RunFinder {
  phase: 'waiting' | 'armed' | 'running' = 'waiting';
  /** The last fix before the start. */
  startS = NaN;
  /** Speeds are multiplied by this, so that braking too counts upwards. */
  private readonly sign: number;
  private furthest = 0;
  private distanceM = 0;
  private last: TrackFix | undefined;

  constructor(private readonly goal: Goal) {
    this.sign = isBraking(goal) ? -1 : 1;
  }

  /** Gives the span of the run that this fix completes. */
  add(fix: TrackFix): TimeSpan | null {
    const { goal, sign, last = fix } = this;
    const { t, speed } = fix;
    const isPast = (mark: number): boolean => sign * (speed - Math.max(mark, STILL_SPEED)) > 0;
    this.last = fix;
    if (!isPast(goal.from)) {
      this.phase = 'armed';
      this.startS = t;
      this.furthest = sign * speed;
      this.distanceM = 0;
      return null;
    }
    if (this.phase === 'waiting') return null;
    this.furthest = Math.max(this.furthest, sign * speed);
    this.distanceM += travelBetween(last, fix);
    const isDone = 'to' in goal ? isPast(goal.to) : this.distanceM >= goal.distanceM;
    const givenUp = sign * speed < this.furthest - SETBACK || t - this.startS > LONGEST_RUN_S;
    this.phase = isDone || givenUp ? 'waiting' : 'running';
    return isDone ? { from: this.startS, to: t } : null;
  }
}
