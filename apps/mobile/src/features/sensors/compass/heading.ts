import { clamp } from '@/core/numbers/format';
import { cross, direction, dot, type Vector } from '@/core/signal/vector';
import { DEGREES_PER_RADIAN } from '@/core/units';
import { EARTH_FIELD } from '../kit/magnetic/hardIron';
import { wrapped } from '../kit/meter';

/** The cosines of the screen's slope up to which the phone is flat (60°), and from which upright (70°). */
const [FLAT, UPRIGHT] = [0.5, 0.35];
const POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/**
 * Degrees clockwise from magnetic north of a flat phone's top, or an upright phone's back, and a
 * blend between the two poses. NaN in free fall, or where the field is vertical.
 */
export function headingOf(gravity: Vector, field: Vector): number {
  const up = direction(gravity);
  const east = up && direction(cross(field, up));
  if (!up || !east) return NaN;
  const north = cross(up, east);
  const upright = clamp((FLAT - Math.abs(up.z)) / (FLAT - UPRIGHT), 0, 1);
  // Raised past upright until it faces down, the phone has its bottom edge ahead.
  const ahead = { x: 0, y: Math.sign(up.z) * (1 - upright), z: -upright };
  const radians = Math.atan2(dot(east, ahead), dot(north, ahead));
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
