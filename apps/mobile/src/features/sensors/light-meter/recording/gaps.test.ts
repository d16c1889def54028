import { seededNoise } from '@/testing/physics';
import { dailyDose, doseAnalyser } from './dose';
import { gapMarker } from './gaps';

const HOUR = 3600;
const every = (stepS, fromS, toS, lux = (_t) => 1000) =>
  Array.from({ length: Math.round((toS - fromS) / stepS) }, (_, step) => {
    const t = fromS + step * stepS;
    return [t, lux(t)];
  });
const rising = (t) => 1000 + t / 1e6;

function doseOf(log) {
  const analyser = doseAnalyser(null);
  const marker = gapMarker(analyser.add);
  for (const row of log) void marker.add(Float64Array.from(row), 0);
  void marker.finish();
  return analyser.result();
}

function uncoveredS(log) {
  const { durationS, coveredS } = doseOf(log);
  return Math.round(Math.abs(durationS - log[0][0] - coveredS));
}

test.each([120, 8192, 9000])('a regular log’s silence after %d rows is a gap', (rows) => {
  const log = every(30, 0, 200 * HOUR).filter(([t]) => t < 30 * rows || t >= 30 * rows + 43 * HOUR);
  expect(uncoveredS(log)).toBe(43 * HOUR);
});

test.each([
  ['after the first row', [[0, 5], ...every(60, HOUR, 2 * HOUR)], HOUR - 60],
  ['before the last row', [...every(60, 0, HOUR), [2 * HOUR, 5]], HOUR],
  ['where the pace changes', [...every(10, 0, HOUR), ...every(60, 2 * HOUR, 9 * HOUR)], HOUR + 50],
  ['at five rows a second', [...every(0.2, 0, 20), ...every(0.2, 50, 70)], 30],
  ['fast, with no value repeated', [0, 500].flatMap((t) => every(0.1, t, t + 90, rising)), 410],
  ['not for one lost row', [...every(60, 0, HOUR), ...every(60, HOUR + 60, 2 * HOUR)], 0],
])('a gap: %s', (_, log, seconds) => {
  expect(uncoveredS(log)).toBe(seconds);
});

test.each([30, HOUR])('daytime rows every %d s give the mean of their days', (stepS) => {
  const log = [0, 24, 48].flatMap((hour) =>
    every(stepS, hour * HOUR, (hour + 10) * HOUR, (t) => rising(t) * (1 + hour / 24)),
  );
  const { luxHours, partS } = dailyDose(doseOf([...log, [58 * HOUR, 0]]));
  expect([luxHours, partS]).toEqual([expect.closeTo(20_000, -1), 10 * HOUR]);
});

test('a log of changes keeps its holds', () => {
  const random = seededNoise(1);
  let t = 0;
  const atAnyTime = Array.from({ length: 500 }, () => [(t -= 60 * Math.log(random() ** 2)), t]);
  const inBursts = [...every(0.2, 0, 20, rising), ...every(0.2, 600, 620, rising)];
  const polled = [0.3, 0.6, 0.9].map((changing) =>
    every(30, 0, 48 * HOUR, rising).filter(
      ([at]) => at % (24 * HOUR) < 12 * HOUR && Math.abs(random()) < changing,
    ),
  );
  const logs = [atAnyTime, inBursts, ...polled];
  expect(logs.map(uncoveredS)).toEqual([0, 0, 0, 0, 0]);
});
