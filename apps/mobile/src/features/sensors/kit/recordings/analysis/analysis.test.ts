import fc from 'fast-check';
import { Envelope } from '../store/envelope';
import { hasFixes, readFixRows } from '../store/fixes';
import { createRecording } from '../store/library';
import { countRows, readRowsAt } from '../store/rows';
import { frequenciesOf } from './frequencies';
import { keepRange } from './keepRange';
import { measureRange } from './measureRange';

const shape = { stride: 2, holds: false, value: (rows, row) => rows[row + 1] };

function envelopeOf(seconds, rateHz, valueAt) {
  const envelope = new Envelope({ from: 0, to: seconds }, seconds * rateHz);
  const rows = Array.from({ length: seconds * rateHz + 1 }, (_, at) => [
    at / rateHz,
    valueAt(at / rateHz),
  ]);
  envelope.add(Float64Array.from(rows.flat()), shape);
  return envelope;
}
const wave = (hz, t) => Math.sin(2 * Math.PI * hz * t);
let seed = 1;
const noise = () => ((seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647) * 0.04;

test('figures are weighted by time, however the rows are sliced or handed over', () => {
  const steps = fc.array(
    fc.tuple(fc.integer({ min: 1, max: 50 }), fc.integer({ min: -99, max: 99 })),
    { minLength: 2 },
  );
  fc.assert(
    fc.property(steps, fc.integer({ min: 1, max: 90 }), (held, slices) => {
      let to = 0;
      const rows = Float64Array.from([
        ...held.flatMap(([step, value]) => [(to += step) - step, value]),
        to,
        NaN,
      ]);
      const envelope = new Envelope({ from: 0, to }, slices);
      for (const part of [rows.subarray(0, 4), rows.subarray(4)])
        envelope.add(part, { ...shape, holds: true });
      const meanOf = (power) =>
        held.reduce((sum, [step, value]) => sum + step * value ** power, 0) / to;
      expect(envelope.figuresOf(envelope.span)).toEqual({
        min: Math.min(...held.map(([, value]) => value)),
        max: Math.max(...held.map(([, value]) => value)),
        mean: expect.closeTo(meanOf(1)),
        rms: expect.closeTo(Math.sqrt(meanOf(2))),
      });
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a fading spring gives its period, and a second line is listed after it', () => {
  const spring = (t) => 1 + 0.4 * Math.exp(-t / 8) * wave(1.25, t) + 0.05 * wave(7, t) + noise();
  const { periodS, lines } = frequenciesOf(envelopeOf(12, 100, spring));
  expect(periodS).toBeCloseTo(0.8, 3);
  expect(lines.map(({ hz }) => hz)).toEqual([expect.closeTo(1.25), expect.closeTo(7)]);
});

test.each([
  ['rest', () => 0.98],
  ['noise', () => 1 + noise()],
  ['one push', (t) => (t > 4 && t < 6 ? 0.5 : 0)],
])('%s has no period', (_, valueAt) => {
  expect(frequenciesOf(envelopeOf(10, 100, valueAt)).periodS).toBeNull();
});

async function measured(seconds, valueAt, trace = shape) {
  const format = { tool: 'test', channels: [{ name: 'Load', unit: 'g' }], holds: false };
  const source = await createRecording(format, async (sink) => {
    const rows = Array.from({ length: 200 * seconds }, (_, at) => [at / 200, valueAt(at / 200)]);
    const pauseAt = rows.findIndex(([, value]) => Number.isNaN(value));
    await sink(Float64Array.from(rows.slice(0, pauseAt + 1 || undefined).flat()), 1);
    return { name: 'Swing', state: 'saved', start: null, durationS: seconds, notes: {} };
  });
  return measureRange({ source, trace }, { from: 0, to: seconds });
}

test.each([
  ['a fast vibration', (t) => wave(40, t) + noise(), [40]],
  ['one that starts late', (t) => (t > 230 ? wave(47, t) : 0) + noise(), [47]],
  ['one before a long pause', (t) => (t < 20 ? wave(47, t) : NaN), [47]],
  ['a slow swing beside one', (t) => wave(0.02, t) + 0.5 * wave(40, t), [0.02, 40]],
])('over a long range, %s keeps its frequency', async (_, valueAt, hertz) => {
  const { lines } = (await measured(300, valueAt)).frequencies;
  expect(lines.map(({ hz }) => hz)).toEqual(hertz.map((hz) => expect.closeTo(hz)));
});

test('a size takes its period from its strongest axis', async () => {
  const axes = [
    { label: 'X', value: () => 0 },
    { ...shape, label: 'Y' },
  ];
  const size = { value: (rows, row) => Math.abs(rows[row + 1]), axes };
  expect(await measured(8, (t) => wave(1.25, t), size)).toMatchObject({
    axis: 'Y',
    frequencies: { periodS: expect.closeTo(0.8) },
  });
});

async function kept(holds, range) {
  const format = { tool: 'test', channels: [{ name: 'Level', unit: 'lx' }], holds };
  const whole = await createRecording(format, async (sink) => {
    await sink(Float64Array.of(0, 5, 10, 6, 20, NaN, 30, 8, 40, 9), 1);
    const fixRows = Float64Array.from([2, 12, 38].flatMap((t) => [t, 1, 1, 1, 1, 1, 1]));
    const start = { epochMs: 0, written: false };
    return { name: 'Day', state: 'saved', start, durationS: 40, notes: {}, fixRows };
  });
  const part = await keepRange({}, whole, range);
  const rows = [...(await readRowsAt(part, 0, await countRows(part)))];
  return { ...part, rows, fixes: [...(await readFixRows(part))] };
}

test('a kept range starts at zero, with its fixes and any value that was standing', async () => {
  expect(await kept(false, { from: 5, to: 35 })).toMatchObject({
    name: 'Day, 0:05 to 0:35',
    start: { epochMs: 5000 },
    durationS: 30,
    rows: [5, 6, 15, NaN, 25, 8],
    fixes: [7, 1, 1, 1, 1, 1, 1],
  });
  expect((await kept(true, { from: 2, to: 8 })).rows).toEqual([0, 5, 6, NaN]);
  await expect(kept(true, { from: 22, to: 28 })).rejects.toThrow(/Nothing was recorded/);
});

test('a kept range claims fixes only if some fall within it', async () => {
  expect(hasFixes(await kept(false, { from: 5, to: 15 }))).toBe(true);
  expect(hasFixes(await kept(false, { from: 25, to: 35 }))).toBe(false);
});
