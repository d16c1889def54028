import { Meter } from './meter';
import { Trace } from './trace';

function fed(meter, samples) {
  for (const [t, value] of samples) meter.add({ t, value }, t);
  return meter;
}

test('an on-change mean is weighted by time, however many events came', () => {
  const repeats = Array.from({ length: 500 }, (_, index) => [59 + index / 1000, 10_000]);
  for (const burst of [[[59, 10_000]], repeats]) {
    const view = fed(new Meter({}, true), [[0, 100], ...burst]).view(60);
    expect([view.min, view.max, view.sample.value]).toEqual([100, 10_000, 10_000]);
    expect(view.mean).toBeCloseTo(265);
  }
});

test('it waits before a first value, and while the last is stale or not a number', () => {
  const meter = new Meter({ staleAfterS: 5 });
  expect(meter.view(0)).toMatchObject({ sample: null, mean: NaN, points: [] });
  fed(meter, [[0, 4]]);
  expect([meter.view(4).sample.value, meter.view(6).sample]).toEqual([4, null]);
  expect(fed(meter, [[7, NaN]]).view(7)).toMatchObject({ sample: null, min: 4, max: 4 });
});

test('pauses, silences and a clock that jumps back count in no mean', () => {
  const meter = fed(new Meter(), [
    [10, 2],
    [11, 2],
    [500, 4],
    [501, 4],
    [3, 6],
    [4, 6],
  ]);
  expect(meter.view(4).mean).toBeCloseTo(4);

  const light = fed(new Meter({}, true), [[0, 10]]);
  light.pause(1);
  expect(light.view(50).sample).toBeNull();
  expect(fed(light, [[100, 30]]).view(101).mean).toBeCloseTo(20);
});

test('a reset starts from the standing value', () => {
  const meter = fed(new Meter({}, true), [
    [0, 900],
    [1, 10],
  ]);
  meter.resetStats(9);
  expect(fed(meter, [[10, 30]]).view(11)).toMatchObject({ min: 10, mean: 20, max: 30 });
});

test('the mean of decibels is that of their energy', () => {
  const meter = fed(new Meter({ decibels: true }), [
    [0, 40],
    [0.9, 90],
    [1, 40],
  ]);
  expect(meter.view(1).mean).toBeCloseTo(80);
  meter.resetStats(1);
  expect(fed(meter, [[2, 40]]).view(2).mean).toBeCloseTo(40);
});

test('angles pass through north without a jump', () => {
  const view = fed(new Meter({ wrap: 360 }), [
    [0, 356],
    [1, 8],
    [2, 8],
  ]).view(2);
  expect([view.min, view.max]).toEqual([356, 8]);
  expect(view.mean).toBeCloseTo(2);
  expect(new Set(view.points)).toEqual(new Set([356, 368]));
});

test('the chart keeps a one-sample spike, and only its window', () => {
  const samples = Array.from({ length: 8000 }, (_, index) => [index / 400, index === 6007 ? 9 : 1]);
  const view = fed(new Meter(), samples).view(20);
  expect(view.points).toHaveLength(Trace.STEPS);
  expect(view.points.indexOf(9)).toBe(50);
  expect(view.rateHz).toBeCloseTo(400);
});
