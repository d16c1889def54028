import { Envelope } from '../../kit/recordings/store/envelope';
import { changeByGps, isUpward, levelExcess, speedChangeIn } from './speedChange';
import { totalAt } from './traces';

const range = { from: 0, to: 10 };

test.each([
  ['a lift', [0, 0, 1.1], true],
  ['a lift, with the phone tilted', [0, 0.66, 0.88], true],
  ['a fall', [0, 0.01, 0], true],
  ['a launch', [0, 0.5, 1], false],
])('the total of %s, at %j, gives a change of speed: %s', (_, load, gives) => {
  const rows = Array.from({ length: 501 }, (_, at) => [
    at / 50,
    ...(at > 200 && at <= 300 ? load : [0, 0, 1]),
  ]);
  const [total, excess] = [totalAt, levelExcess({ x: 0, y: 0, z: 1 })].map((value) => {
    const envelope = new Envelope(range, 500);
    envelope.add(Float64Array.from(rows.flat()), { stride: 4, holds: false, value });
    return envelope;
  });
  const found = speedChangeIn({ envelope: total, overview: total, range }, 1);
  expect(isUpward(found, excess, range)).toBe(gives);
});

test('GPS gives the change over a long range that its fixes cover', () => {
  const track = [9, 5, 25, NaN, 15].map((speed, at) => ({ t: 10 * at, speed }));
  expect(changeByGps(track, { from: 9, to: 41 })).toEqual({ change: 10, largest: 20 });
  expect(changeByGps(track, { from: 9, to: 50 })).toBeUndefined();
});
