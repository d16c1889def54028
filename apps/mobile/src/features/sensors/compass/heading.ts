import { cross, direction, dot, type Vector } from '@/core/signal/vector';
import { DEGREES_PER_RADIAN } from '@/core/units';
import { EARTH_FIELD } from '../kit/magnetic/hardIron';
import { wrapped } from '../kit/meter';

const POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** The sides of the phone whose bearing can be shown. */
const POINTERS = {
  top: { x: 0, y: 1, z: 0 },
  back: { x: 0, y: 0, z: -1 },
  bottom: { x: 0, y: -1, z: 0 },
};

export type Pointer = keyof typeof POINTERS;

/** The cosines of the screen's slope under which the phone is flat (60°), and over which upright (65°). */
const [FLAT, UPRIGHT] = [0.5, 0.423];

/**
 * A flat phone points with its top, and an upright one with its back. Between the two it keeps the
 * side that it had, so that a shaking hand does not swap them.
 */
export function pointerOf(gravity: Vector, before: Pointer = 'top'): Pointer {
  const facing = direction(gravity)?.z;
  if (facing === undefined) return before;
  if (Math.abs(facing) < (before === 'back' ? FLAT : UPRIGHT)) return 'back';
  // Raised past upright until it faces down, the phone has its bottom edge ahead.
  return facing > 0 ? 'top' : 'bottom';
}

/** Degrees clockwise from magnetic north. NaN in free fall, or where the field is vertical. */
export function headingOf(gravity: Vector, field: Vector, pointer = pointerOf(gravity)): number {
  const up = direction(gravity);
  const east = up && direction(cross(field, up));
  if (!up || !east) return NaN;
  const ahead = POINTERS[pointer];
  const radians = Math.atan2(dot(east, ahead), dot(cross(up, east), ahead));
  return wrapped(radians * DEGREES_PER_RADIAN, 360);
}

export function compassPoint(heading: number): string {
  return POINTS[Math.round(heading / 45) % POINTS.length] ?? '';
}

const USUAL_OVER_S = 8;
const MOST_CHANGE = 0.2;

/** The Earth's field has one strength however the phone turns, so a change is something else. */
export class DisturbanceWatch {
  private usual = NaN;
  private last = NaN;

  isDisturbed(t: number, microtesla: number): boolean {
    if (microtesla < EARTH_FIELD.least || microtesla > EARTH_FIELD.most) return true;
    // Capped, so that an interval outside the Earth's range teaches it nothing.
    const share = Math.min(0.5, t - this.last) / USUAL_OVER_S;
    this.usual = this.usual + share * (microtesla - this.usual) || microtesla;
    this.last = t;
    return Math.abs(microtesla / this.usual - 1) > MOST_CHANGE;
  }
}
