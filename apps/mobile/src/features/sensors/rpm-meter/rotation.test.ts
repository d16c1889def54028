import { clamp } from '@/core/numbers/format';
import { passingMagnet, sampled } from '@/testing/physics';
import { gyroTachometer, magnetTachometer } from './rotation';

const lastOf = (next, samples) => samples.map(next).findLast(Boolean);
const spin = (rpm) => (rpm * Math.PI) / 30;
const sampling = { rateHz: 100, seconds: 10, jitter: 0.3 };

const magnet = (rpm, sharpness) => (t) => passingMagnet((rpm * t) / 60, sharpness);
const readingsOf = (field, more) =>
  sampled(field, { rateHz: 100, noise: 1, ...more })
    .map(magnetTachometer())
    .filter((reading) => reading?.value);

test('the gyroscope reads 33⅓ rpm at any angle, and nothing once it saturates', () => {
  const at = (rpm) =>
    sampled(() => ({ x: 0.6 * spin(rpm), y: 0, z: -0.8 * spin(rpm) }), {
      ...sampling,
      noise: 0.02,
    });
  expect(lastOf(gyroTachometer(null), at(100 / 3))).toMatchObject({
    value: expect.closeTo(33.33, 1),
    highest: expect.closeTo(333.3, 1),
  });
  expect(lastOf(gyroTachometer(spin(80)), at(100)).value).toBeNaN();
});

test.each([
  [20.5, 8],
  [100 / 3, 8],
  [300, 3],
  [1150, 1],
])('a magnet at %f rpm counts once a turn', (rpm, sharpness) => {
  const samples = sampled(magnet(rpm, sharpness), { ...sampling, noise: 1 });
  const { value, highest } = lastOf(magnetTachometer(), samples);
  expect(Math.abs(value / rpm - 1)).toBeLessThan(0.003);
  expect(highest).toBeCloseTo(1200, -1);
});

test.each([
  [135, 25],
  [197, 16],
  [364, 8.5],
  [480, 20],
  [950, 20],
  [2000, 1],
  [2400, 1],
  [4000, 1.3],
])('at %f rpm, pulses of sharpness %f give the speed or no reading', (rpm, sharpness) => {
  for (const lateS of [0, 0.003, 0.006]) {
    const field = (t) => magnet(rpm, sharpness)(t + lateS);
    const readings = sampled(field, { rateHz: 100, seconds: 6, noise: 1 })
      .map(magnetTachometer())
      .filter(Boolean);
    expect(readings.filter(({ value }) => Math.abs(value / rpm - 1) > 0.02)).toEqual([]);
    expect(readings.some(({ beyond }) => beyond)).toBe(true);
  }
});

test.each([5200, 5900, 6040, 6300, 7000, 11_500, 18_200, 30_600])(
  'at %f rpm, samples 0.2 ms out of step show that the slow pulses are not real',
  (rpm) => expect(readingsOf(magnet(rpm, 1), { jitter: 0.02 })).toEqual([]),
);

test.each([1, 4])('after a sweep past the range, sharpness %f reads only after a stop', (sharp) => {
  // Up to 6,300 rpm in 4 s, steady until 10 s, still until 20 s, and then at 120 rpm.
  const turns = (t) =>
    (105 * Math.min(t, 4) ** 2) / 8 + 105 * clamp(t - 4, 0, 6) + 2 * Math.max(0, t - 20);
  const readings = readingsOf((t) => passingMagnet(turns(t) + 0.5, sharp), { seconds: 24 });
  expect(new Set(readings.map(({ value }) => Math.round(value)))).toEqual(new Set([120]));
});

test.each([
  ['no magnet', () => ({ x: 20, y: 0, z: -30 })],
  ['a magnet that has stopped', (t) => magnet(120, 4)(Math.min(t, 7.2))],
])('%s gives no reading', (_name, field) => {
  expect(lastOf(magnetTachometer(), sampled(field, { ...sampling, noise: 1.5 })).value).toBeNaN();
});
