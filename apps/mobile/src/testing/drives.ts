import type { TrackFix } from '@/features/sensors/g-meter/gps/track';

const G = 9.80665;
export const STEPS_A_SECOND = 100;
export const METRES_A_DEGREE = 111_195;

/** A phone that leans back in a windscreen mount. */
export const LEANING = { up: { x: 0, y: 0.8, z: 0.6 }, forward: { x: 0, y: 0.6, z: -0.8 } };

/** A perfect fix, with the distance driven and the load on the car's axes in g. */
export interface Moment extends TrackFix {
  distance: number;
  ahead: number;
  right: number;
  up: number;
}

/** The same all the way, or by the distance driven. */
type AlongRoad = number | ((distance: number) => number);

const valueAt = (along: AlongRoad, distance: number): number =>
  typeof along === 'number' ? along : along(distance);

/**
 * Drives from rest, heading north, with the acceleration in m/s² that `push` gives, and turning right
 * if there is a radius. Gives the accelerometer's rows, 1 Hz fixes, and the truth.
 */
export function simulateDrive(
  seconds: number,
  push: (t: number, speed: number, distance: number) => number,
  road: { radius?: AlongRoad; slope?: AlongRoad; delayS?: number } = {},
): { rows: number[]; track: TrackFix[]; truth: Moment[] } {
  const [rows, track, truth]: [number[], TrackFix[], Moment[]] = [[], [], []];
  let [speed, distance, course, east, north, altitude] = [0, 0, 0, 0, 0, 0];
  for (let step = 0; step <= seconds * STEPS_A_SECOND; step++) {
    const t = step / STEPS_A_SECOND;
    const radius = valueAt(road.radius ?? Infinity, distance);
    const slope = valueAt(road.slope ?? 0, distance);
    const gained = Math.max(-speed, push(t, speed, distance) / STEPS_A_SECOND);
    const ahead = (gained * STEPS_A_SECOND) / G + slope;
    const [right, up] = [speed ** 2 / radius / G, Math.sqrt(1 - slope ** 2)];
    const [latitude, longitude] = [north / METRES_A_DEGREE + 0.01, east / METRES_A_DEGREE];
    const bearing = ((course * 180) / Math.PI + 360) % 360;
    const fix = { t, latitude, longitude, speed, bearing, accuracy: 4, altitude };
    rows.push(t, right, 0.8 * up + 0.6 * ahead, 0.6 * up - 0.8 * ahead);
    if (step % STEPS_A_SECOND === 30)
      track.push({ ...fix, t: t + (road.delayS ?? 0), altitude: NaN });
    truth.push(Object.assign(fix, { distance, ahead, right, up }));
    const moved = (speed + gained / 2) / STEPS_A_SECOND;
    const heading = course + moved / radius / 2;
    [speed, distance, course] = [speed + gained, distance + moved, course + moved / radius];
    [east, north] = [east + moved * Math.sin(heading), north + moved * Math.cos(heading)];
    altitude += moved * slope;
  }
  return { rows, track, truth };
}
