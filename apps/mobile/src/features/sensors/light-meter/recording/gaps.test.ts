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

function doseOf(log, blockRows = Infinity) {
  const [mark, analyser] = [gapMarker(), doseAnalyser(null)];
  for (let from = 0; from < log.length; from += blockRows)
    analyser.add(mark(Float64Array.from(log.slice(from, from + blockRows).flat())));
  return analyser.result();
}
const uncoveredS = (log, blockRows = Infinity) => {
  const { durationS, coveredS } = doseOf(log, blockRows);
  return Math.round(durationS - coveredS);
};

test.each([Infinity, 120, 77])('a regular log’s silence is a gap, in blocks of %d', (blockRows) => {
  const log = [...every(30, 0, HOUR), ...every(30, 44 * HOUR, 45 * HOUR)];
  expect(uncoveredS(log, blockRows)).toBe(43 * HOUR);
});

test.each([
  ['after the first row', [[0, 5], ...every(60, HOUR, 2 * HOUR)], HOUR - 60],
  ['before the last row', [...every(60, 0, HOUR), [2 * HOUR, 5]], HOUR],
  ['where the pace changes', [...every(10, 0, HOUR), ...every(60, 2 * HOUR, 9 * HOUR)], HOUR + 50],
  ['at five rows a second', [...every(0.2, 0, 20), ...every(0.2, 50, 70)], 30],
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
  expect(logs.map((log) => Math.abs(uncoveredS(log)))).toEqual([0, 0, 0, 0, 0]);
});
