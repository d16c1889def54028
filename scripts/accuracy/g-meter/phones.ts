import { add, cross, direction, scale, ZERO, type Vector } from '@/core/signal/vector';
import { AccelerationLog } from '@/features/sensors/g-meter/gps/accelerationLog';
import { RADIANS, type TrackFix } from '@/features/sensors/g-meter/gps/track';
import { METRES_A_DEGREE, STEPS_A_SECOND, type Moment } from '@/testing/drives';
import { between, driftingNoise, normal } from './chance';

const anyVector = (spread: number): Vector =>
  scale({ x: normal(), y: normal(), z: normal() }, spread);

/** An uncalibrated phone at any angle, in a car that vibrates, and pitches and rolls by 1 to 5° a g. */
export function anyAccelerometer(truth: Moment[]): AccelerationLog {
  const upward = direction(anyVector(1)) ?? ZERO;
  const forward = direction(cross(upward, anyVector(1))) ?? ZERO;
  const rightward = cross(forward, upward);
  const [gain, bias, shake] = [between(0.95, 1.05), anyVector(0.02), between(0.02, 0.15)];
  const lean = between(1, 5) * RADIANS;
  const log = new AccelerationLog();
  let [pitch, roll] = [0, 0];
  for (const { t, speed, ahead, right, up } of truth) {
    pitch += (lean * ahead - pitch) / (0.2 * STEPS_A_SECOND);
    roll += (lean * right - roll) / (0.2 * STEPS_A_SECOND);
    const felt = [
      scale(forward, ahead + pitch * up),
      scale(rightward, right + roll * up),
      scale(upward, up - pitch * ahead - roll * right),
      anyVector(shake * Math.min(1, 0.25 + speed / 20)),
    ].reduce(add, bias);
    log.add(t, gain * felt.x, gain * felt.y, gain * felt.z);
  }
  return log;
}

/** In seconds, metres and m/s. */
export interface Receiver {
  delayS: number;
  speedNoise: number;
  /** The share of a speed's error that is kept from one fix to the next. */
  keptNoise: number;
  /** The time constant with which it smooths its speeds. */
  smoothingS: number;
  /** It reports anything slower as rest. */
  leastSpeed: number;
  placeNoise: number;
  /** The share of fixes that is lost. */
  lost: number;
}

const openSky = (): Receiver => ({
  delayS: between(0, 1.2),
  speedNoise: between(0.05, 0.2),
  keptNoise: between(0, 0.3),
  smoothingS: 0,
  leastSpeed: 0,
  placeNoise: between(0.5, 2.5),
  lost: between(-0.05, 0.05),
});

export const RECEIVERS = {
  openSky,
  smoothing: (): Receiver => ({
    ...openSky(),
    delayS: between(0, 0.7),
    keptNoise: between(0.3, 0.7),
    smoothingS: between(0.2, 0.8),
    leastSpeed: between(0, 1.4),
  }),
  /** Among buildings or trees. It still claims to be within 4 m. */
  poor: (): Receiver => ({
    ...openSky(),
    speedNoise: between(0.7, 2),
    keptNoise: between(0.3, 0.9),
    smoothingS: between(0, 0.8),
    placeNoise: between(8, 25),
    lost: between(0, 0.1),
  }),
};

/** A fix each second. */
export function fixesOf(truth: Moment[], receiver: Receiver): TrackFix[] {
  const { delayS, speedNoise, keptNoise, smoothingS, leastSpeed, placeNoise, lost } = receiver;
  const [along, across] = [
    driftingNoise(speedNoise, keptNoise),
    driftingNoise(speedNoise, keptNoise),
  ];
  const [east, north, high] = [
    driftingNoise(placeNoise, 0.99),
    driftingNoise(placeNoise, 0.99),
    driftingNoise(1.5 * placeNoise, 0.99),
  ];
  const offset = Math.floor(between(0, STEPS_A_SECOND));
  let smoothed = 0;
  return truth.flatMap((now, step) => {
    smoothed += (now.speed - smoothed) / Math.max(1, smoothingS * STEPS_A_SECOND);
    if (step % STEPS_A_SECOND !== offset) return [];
    const [ahead, aside] = [smoothed + along(), across()];
    const speed = Math.hypot(ahead, aside);
    const fix = {
      t: now.t + delayS,
      speed: speed < leastSpeed ? 0 : speed,
      bearing: (now.bearing + Math.atan2(aside, ahead) / RADIANS + 360) % 360,
      latitude: now.latitude + north() / METRES_A_DEGREE,
      longitude: now.longitude + east() / METRES_A_DEGREE,
      altitude: now.altitude + high(),
      accuracy: now.accuracy,
    };
    return between(0, 1) < lost ? [] : fix;
  });
}
