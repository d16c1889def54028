const G = 9.80665;
const RATE_HZ = 100;
const METRES_A_DEGREE = 111_195;

/** A phone that leans back in a windscreen mount. */
export const LEANING = { up: { x: 0, y: 0.8, z: 0.6 }, forward: { x: 0, y: 0.6, z: -0.8 } };

/**
 * Drives from rest, heading north, with the acceleration in m/s² that `push(t, speed)` gives, and
 * on a circle if there is a radius. Gives the accelerometer's rows, 1 Hz fixes, and the truth.
 */
export function simulateDrive(seconds, push, { radius = Infinity, delayS = 0, slope = 0 } = {}) {
  const [rows, track, truth] = [[], [], []];
  let [speed, distance, east, north] = [0, 0, 0, 0];
  for (let step = 0; step <= seconds * RATE_HZ; step++) {
    const t = step / RATE_HZ;
    const course = distance / radius;
    const gained = Math.max(-speed, push(t, speed) / RATE_HZ);
    const [ahead, up] = [(gained * RATE_HZ) / G + slope, Math.sqrt(1 - slope ** 2)];
    rows.push(t, speed ** 2 / radius / G, 0.8 * up + 0.6 * ahead, 0.6 * up - 0.8 * ahead);
    truth.push({ t, speed, distance });
    if (step % RATE_HZ === 30) {
      const place = { latitude: north / METRES_A_DEGREE + 0.01, longitude: east / METRES_A_DEGREE };
      const bearing = ((course * 180) / Math.PI) % 360;
      track.push({ t: t + delayS, ...place, speed, bearing, accuracy: 4, altitude: NaN });
    }
    const moved = (speed + gained / 2) / RATE_HZ;
    [speed, distance] = [speed + gained, distance + moved];
    [east, north] = [east + moved * Math.sin(course), north + moved * Math.cos(course)];
  }
  return { rows, track, truth };
}
