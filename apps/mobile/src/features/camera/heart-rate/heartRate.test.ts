import fc from 'fast-check';
import { memorySource } from '@/testing/memory/files';
import { frameOf, randomFrom, room } from '@/testing/scenes';
import { Measurement } from './measurement';
import { pulseRate, recordingRate } from './pulse';
import { readTrace } from './readTrace';

const beat = (bpm, t) => 2 * Math.PI * (bpm / 60) * t;

function traceOf(level, { seconds = 15, fps = 30, dropped = 0, random = randomFrom(1) } = {}) {
  const times = Array.from(
    { length: seconds * fps },
    (_, n) => (n + random.normal() * 0.06) / fps,
  ).filter(() => random.next() >= dropped);
  return { times, levels: times.map(level) };
}

test('pulses from 40 to 200 are found within 3 bpm, with dropped frames and a strong harmonic', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 40, max: 200 }),
      fc.integer({ min: 0, max: 25 }),
      fc.nat(),
      (bpm, tenths, seed) => {
        const random = randomFrom(seed);
        const phase = random.next() * 6;
        const level = (t) =>
          120 +
          Math.sin(beat(bpm, t)) +
          (tenths / 10) * Math.sin(2 * beat(bpm, t) + phase) +
          3 * Math.sin(beat(14, t)) +
          t / 2 +
          0.2 * random.normal();
        const found = pulseRate(traceOf(level, { dropped: 0.2, random }));
        expect(Math.abs((found ?? 0) - bpm)).toBeLessThan(3);
      },
    ),
    {
      seed: 9,
      numRuns: 200,
      examples: [
        [40, 25, 1],
        [200, 25, 1],
        [46, 50, 1],
        [93, 50, 1],
        [40, 0, 1],
        [200, 0, 1],
      ],
    },
  );
});

/** A finger's level after so many beats: a sudden fall, then a slow rise. */
const finger = (beats) => 90 + 2 * Math.max(1 - (beats % 1) / 0.15, ((beats % 1) - 0.15) / 0.85);

test.each([
  ['a pace that swings with each breath', (t) => finger(1.2 * t + 0.25 * Math.sin(beat(8, t)) + 1)],
  ['steps of exposure', (t) => finger(1.2 * t + 1) + (t > 4 ? 15 : 0) - (t > 9 ? 9 : 0)],
  ['a jolt', (t) => finger(1.2 * t + 1) + 8 * Math.exp(-2 * (t - 7) ** 2) * Math.sin(18 * t)],
  ['deep breaths', (t) => finger(1.2 * t + 1) + 5 * Math.sin(beat(20, t))],
])('72 bpm is found through %s', (_name, level) => {
  expect(Math.abs(pulseRate(traceOf(level)) - 72)).toBeLessThan(2);
});

test('neither fast nor slow frames fold another rhythm into a wrong rate', () => {
  const flickering = (t) => finger(1.2 * t + 1) + 2 * Math.sin(2 * Math.PI * 58 * t);
  expect(pulseRate(traceOf(flickering, { fps: 240 }))).toBeCloseTo(72, 0);
  const notched = (t) => 90 + Math.sin(beat(166, t)) + 2 * Math.sin(2 * beat(166, t));
  expect(pulseRate(traceOf(notched, { fps: 7.5 })) ?? 166).toBeCloseTo(166, 0);
});

test('noise, drift, a still picture and too little of a pulse give no number', () => {
  const random = randomFrom(2);
  let walk = 100;
  const levels = [
    () => 90,
    (t) => 90 + t,
    (t) => Math.round(90 + 1.3 * t),
    (t) => Math.round(90 + 1.3 * Math.abs(t - 3)),
    (t) => 90 + 5 * Math.sin(beat(22, t)),
    () => 90 + random.normal(),
    () => (walk += random.normal()),
  ];
  const rates = levels.flatMap((level) =>
    Array.from({ length: 30 }, () => pulseRate(traceOf(level))),
  );
  expect(rates.filter((rate) => rate !== null)).toEqual([]);
  expect(pulseRate(traceOf((t) => Math.sin(beat(70, t)), { seconds: 5 }))).toBeNull();
  expect(recordingRate({ times: [], levels: [] })).toBeNull();
});

function measure(paint) {
  const measurement = new Measurement();
  for (let n = 0; ; n++) {
    const time = 500 + n / 15;
    const progress = measurement.add({ ...frameOf((x, y) => paint(x, y, n / 15), 32, 24), time });
    if (!['waiting', 'measuring'].includes(progress.phase)) return { ...progress, seconds: n / 15 };
  }
}

test('a finger is told by its smoothness and its pulse, not by its colour', () => {
  const green = (x, _y, t) => [40, 80 + x + 2 * Math.sin(beat(66, t)), 50];
  expect(measure(green)).toMatchObject({ phase: 'done', bpm: expect.closeTo(66, 0) });
  expect(measure(() => [220, 20, 20]).phase).toBe('noPulse');
  expect(measure(() => 0).phase).toBe('noFinger');
  const redRoom = (x, y, t) => [room(x, y) + 9 * Math.sin(beat(66, t)), 0, 0];
  expect(measure(redRoom).phase).toBe('noFinger');
  const lifted = (x, y, t) => (t > 6 && t < 7 ? room(x, y) : green(x, y, t));
  expect(measure(lifted).seconds).toBeGreaterThan(22);
});

test('a table is read by its headings or by their order, and refused without three colours or seconds', async () => {
  const { times, levels } = traceOf((t) => 90 + Math.sin(beat(81, t)), { seconds: 40 });
  const rows = times.map((t, n) => `${t.toFixed(4)},50,${levels[n].toFixed(3)},40`).join('\n');
  for (const header of ['Time (s),Red,Green,Blue\n', 't,mean_r,mean_g,mean_b\n', '']) {
    expect(recordingRate(await readTrace(memorySource('a.csv', header + rows)))).toBeCloseTo(81, 0);
  }
  await expect(readTrace(memorySource('a.csv', 'time,red\n0,1\n1,2'))).rejects.toThrow(/green/);
  const inMs = memorySource('a.csv', 'time,r,g,b\n0,1,1,1\n33,2,2,2');
  await expect(readTrace(inMs)).rejects.toThrow(/have no unit/);
});
