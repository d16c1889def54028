import { existsSync, readFileSync } from 'node:fs';
import * as v from 'valibot';
import { magnitude, subtract, type Vector } from '@/core/signal/vector';
import { headingOf, pointerOf } from '@/features/sensors/compass/heading';
import { shorterTurn } from '@/features/sensors/kit/angles';
import { HardIronSweep } from '@/features/sensors/kit/magnetic/hardIron';
import { fitSphere } from '@/features/sensors/kit/magnetic/sphereFit';
import { gyroTachometer, magnetTachometer } from '@/features/sensors/rpm-meter/rotation';
import { weightedPower } from '@/core/sound/weighting';
import { vibrationOf } from '@/features/sensors/vibrometer/vibration';
import {
  A_CURVE,
  passingMagnet,
  posed,
  readVectors,
  sampled,
  seededNoise,
  sineBlock,
  vibrating,
  type Sampling,
} from '@/testing/physics';
import analyse from '../analyse/vibrometer.analyse';
import { dataPath } from '../lib/fileSource';
import { atMost, judge } from '../lib/targets';

function show(name: string, errors: number[], target: number, unit: string): void {
  const worst = Math.max(...errors.map(Math.abs));
  judge(
    name,
    `worst ${worst.toPrecision(2)} ${unit} of ${errors.length}`,
    `${target}`,
    worst <= target,
  );
}

const random = seededNoise(5);
const cases = (count: number): number[] => Array.from({ length: count }, (_, index) => index);

/** The noise is that of the real phone at rest in the recordings: 0.0023 g RMS on each axis. */
function vibration(name: string, sampling: Sampling, lowestHz = 3, weakestMmS = 3): void {
  const errors = cases(200).map((seed) => {
    const [hz, mmS] = [lowestHz + ((80 - lowestHz) * seed) / 199, weakestMmS * 3 ** (1 + random())];
    const noisy = { rateHz: 200 + 4 * random(), noise: 0.004, seed, ...sampling };
    const found = vibrationOf(sampled(vibrating([hz, mmS]), noisy));
    return { hz: (found?.hz ?? NaN) - hz, percent: 100 * ((found?.velocityMmS ?? NaN) / mmS - 1) };
  });
  show(
    `Vibration, ${name}`,
    errors.map(({ hz }) => hz),
    0.2,
    'Hz',
  );
  show(
    `Vibration, ${name}`,
    errors.map(({ percent }) => percent),
    5,
    '%',
  );
}

function rotation(): void {
  const rpm = 100 / 3;
  const spin = (rpm * Math.PI) / 30;
  const sampling = { seconds: 12, jitter: 0.3, rateHz: 100 };
  const turning = sampled(() => ({ x: 0, y: 0.28 * spin, z: -0.96 * spin }), {
    ...sampling,
    noise: 0.02,
  });
  const passing = sampled(
    (t) => ({ x: 20, y: -5, z: 90 * Math.exp(40 * (Math.cos(spin * t) - 1)) }),
    { ...sampling, noise: 1 },
  );
  for (const [name, samples, next] of [
    ['gyroscope', turning, gyroTachometer(null)],
    ['magnet', passing, magnetTachometer()],
  ] as const) {
    const settled = samples.flatMap((sample) => next(sample) ?? []).filter(({ t }) => t > 6);
    show(
      `33⅓ rpm by ${name}`,
      settled.map(({ value }) => value - rpm),
      0.1,
      'rpm',
    );
  }
}

/** Speeds from 1,300 to 30,000 rpm, reached from rest in `rampS`, or already there when the meter opens. */
function pastTheRange(name: string, jitter: number, rampS: () => number): void {
  const wrong = cases(150).filter((seed) => {
    const [topRpm, toTopS, sharpness] = [1300 * 23 ** (seed / 149), rampS(), 3 ** (0.4 + random())];
    const turns = (t: number): number =>
      (topRpm / 60) * (t < toTopS ? t ** 2 / toTopS / 2 : t - toTopS / 2);
    const sampling = { rateHz: 100, seconds: toTopS + 5, noise: 1, jitter, seed };
    // A reading is a mean of the last 2 s.
    const pastFromS = toTopS && (toTopS * 1200) / topRpm + 2;
    return sampled((t) => passingMagnet(turns(t), sharpness), sampling)
      .map(magnetTachometer())
      .some((reading) => reading?.value && reading.t > pastFromS);
  });
  atMost(`Magnet past its range, ${name}, of 150 speeds`, wrong.length, 0, 'read');
}

function weighting(): void {
  const errors = A_CURVE.map(([hz, db]) => {
    const powerOf = weightedPower('A', 48_000);
    powerOf(sineBlock(hz, Math.SQRT2, 0, 48_000));
    return 10 * Math.log10(powerOf(sineBlock(hz, Math.SQRT2, 48_000, 48_000))) - db;
  });
  show('A-weighting, 63 Hz to 8 kHz', errors, 0.5, 'dB');
}

/** Either set of angles reaches every pose. The first gives the back's bearing, and the second the top's. */
function heading(): void {
  const errors = cases(10_000).flatMap((index) => {
    const [truth, isOfBack] = [180 + 180 * random(), index % 2 === 0];
    const { up, field } = isOfBack
      ? posed(truth, 90 + 90 * random(), 0, 180 * random())
      : posed(truth, 90 * random(), 180 * random());
    const pointer = pointerOf(up);
    return isOfBack === (pointer === 'back')
      ? shorterTurn(truth + (pointer === 'bottom' ? 180 : 0), headingOf(up, field))
      : [];
  });
  show('Heading at any pose', errors, 1, '°');
}

function hardIron(): void {
  const Centres = v.record(
    v.string(),
    v.object({ centre_uT: v.tuple([v.number(), v.number(), v.number()]) }),
  );
  const computed = v.parse(
    Centres,
    JSON.parse(readFileSync(dataPath('mag-hard-iron/computed.json'), 'utf8')),
  );
  for (const [
    name,
    {
      centre_uT: [x, y, z],
    },
  ] of Object.entries(computed)) {
    const readings = readVectors(dataPath(`mag-hard-iron/${name}_magnetometer.txt`));
    const off = (centre?: Vector | null): number[] => [
      centre ? magnitude(subtract(centre, { x, y, z })) : NaN,
    ];
    show(`Hard iron, ${name}, whole recording`, off(fitSphere(readings)?.centre), 1, 'µT');
    const sweep = new HardIronSweep();
    const last = readings.find((reading) => (sweep.add(reading), sweep.state().bias));
    const seconds = ((last?.t ?? NaN) - (readings[0]?.t ?? NaN)).toFixed(0);
    show(
      `Hard iron, ${name}, as Calibrate ends after ${seconds} s`,
      off(sweep.state().bias),
      1,
      'µT',
    );
  }
}

async function main(): Promise<void> {
  vibration('even steps', {});
  vibration('steps of 1 to 9 ms', { jitter: 0.4 });
  vibration('a tenth of the samples lost', { jitter: 0.2, dropped: 0.1 });
  vibration('times rounded to 1 ms', { jitter: 0.1, tick: 0.001 });
  // Any slower, so weak a vibration is down in the sensor's noise.
  vibration('as weak as 1 mm/s, from 10 Hz', { jitter: 0.2 }, 10, 1);
  rotation();
  pastTheRange('swept up in 1 to 20 s, at even steps', 0, () => 4.5 ** (1 + random()));
  pastTheRange('steady, with samples up to 1 ms out of step', 0.1, () => 0);
  weighting();
  heading();
  if (!existsSync(dataPath())) return console.log('Recordings skipped: ../shared/data is absent');
  hardIron();
  const still = await analyse(dataPath('accel-rest-phones/still_Nexus5_d1_accelerometer.txt'));
  show('Vibration of a real phone at rest', [still.velocityMmS ?? 0], 0, 'mm/s');
}

void main();
