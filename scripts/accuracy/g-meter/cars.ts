import { STANDARD_GRAVITY as G } from '@/core/units';
import { simulateDrive, STEPS_A_SECOND, type Moment } from '@/testing/drives';
import { between } from './chance';

interface Car {
  /** At full throttle on the level, in m/s². */
  pushAt: (speed: number) => number;
  /** What the tyres give in a stop or a bend, in m/s². */
  grip: number;
  /** Eases a pedal's effect in. */
  eased: (wanted: number) => number;
}

/** From a van to a supercar. */
function anyCar(): Car {
  const wattsAKg = 55 * 7 ** between(0, 1);
  const [traction, easeS] = [G * between(0.3, 1), between(0.05, 0.25)];
  let push = 0;
  return {
    pushAt: (speed) => Math.min(traction, wattsAKg / speed) - 0.1 - 3e-4 * speed ** 2,
    grip: G * between(0.5, 1.1),
    eased: (wanted) => (push += (wanted - push) / (easeS * STEPS_A_SECOND)),
  };
}

/** A slope of up to `steepest`, with rises and dips of up to 1.5% on it. */
function anyHills(steepest: number): (distance: number) => number {
  const [mean, swell, waveM] = [between(-steepest, steepest), between(0, 0.015), between(30, 150)];
  return (distance) => mean + swell * Math.sin(distance / waveM);
}

/** A wait, a launch through the gears past the quarter mile and 125 km/h, a moment's coasting and a full stop. */
export function anyLaunchAndStop(): Moment[] {
  const { pushAt, grip, eased } = anyCar();
  const slope = anyHills(0.06);
  const [launchS, coastS, shiftS] = [between(4, 20), between(1, 5), between(-0.2, 0.6)];
  let [shiftSpeed, shiftedAt, liftedAt] = [between(11, 18), -Infinity, Infinity];
  function push(t: number, speed: number, distance: number): number {
    if (speed > shiftSpeed) [shiftSpeed, shiftedAt] = [shiftSpeed * 1.6, t];
    if (distance > 430 && speed > 35) liftedAt = Math.min(liftedAt, t);
    if (t < launchS) return 0;
    const driven = t > liftedAt || t < shiftedAt + shiftS ? -0.3 : pushAt(speed);
    return eased((t > liftedAt + coastS ? -grip : driven) - G * slope(distance));
  }
  return simulateDrive(90, push, { slope, radius: 800 / between(-1, 1) ** 3 }).truth;
}

/** Five minutes on a circuit of 0.6 to 2.4 km, with bends both ways, at a pace that changes. */
export function anyLaps(): { truth: Moment[]; lengthM: number } {
  const { pushAt, grip, eased } = anyCar();
  const [lengthM, corners] = [between(600, 2400), Math.floor(between(2, 5))];
  const [first, second, phase] = [between(1, 3), between(0, 3), between(0, 6)];
  // A curvature that repeats round the lap, and adds up to one turn, closes the circuit.
  function radius(distance: number): number {
    const angle = (2 * Math.PI * corners * distance) / lengthM;
    const turns = 1 + first * Math.cos(angle) + second * Math.cos(2 * angle + phase);
    return lengthM / (2 * Math.PI * turns);
  }
  function push(t: number, speed: number, distance: number): number {
    const used = grip * (0.85 + 0.1 * Math.sin(t / 23 + phase));
    const mustBrake = [0, 5, 10, 20, 35, 50, 75, 100, 150, 200].some(
      (aheadM) => speed ** 2 > used * (Math.abs(radius(distance + aheadM)) + 1.5 * aheadM),
    );
    return t < 5 ? 0 : eased(mustBrake ? -used : pushAt(speed));
  }
  return { truth: simulateDrive(300, push, { radius, slope: anyHills(0) }).truth, lengthM };
}
