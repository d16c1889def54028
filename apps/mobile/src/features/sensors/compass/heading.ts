import { cross, direction, type Vector } from '@/core/signal/vector';
import { DEGREES_PER_RADIAN } from '@/core/units';
import { EARTH_FIELD } from '../kit/magnetic/hardIron';
import { wrapped } from '../kit/meter';

/** Past this sine of its pitch, the top of the phone points at the sky and gives no bearing. */
const UPRIGHT = 0.95;
const POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** Degrees clockwise from magnetic north. NaN in free fall, or where the field is vertical. */
export function headingOf(gravity: Vector, field: Vector): number {
  const up = direction(gravity);
  const east = up && direction(cross(field, up));
  if (!up || !east) return NaN;
  const north = cross(up, east);
  const back = -Math.sign(up.y);
  const radians =
    Math.abs(up.y) > UPRIGHT
      ? Math.atan2(back * east.z, back * north.z)
      : Math.atan2(east.y, north.y);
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
