import { readFileSync } from 'node:fs';
import { openTable } from '@/core/tables/table';
import { Envelope } from '../../kit/recordings/store/envelope';
import { dataPath, describeWithData } from '@/testing/sharedData';
import { readAcceleration } from '../../kit/acceleration/readAcceleration';
import { Analyser } from './events';
import { summarySvg } from '../recording/summaryPicture';
import { UNITS } from '../units';

const FLAT = { fromS: 0, up: { x: 0, y: 0, z: 1 }, forward: { x: 0, y: 1, z: 0 } };

/** Intervals of [seconds, x, y, z] at 100 Hz. */
function analysed(intervals, circumstances?) {
  const analyser = new Analyser(circumstances);
  let row = 0;
  for (const [seconds, ...g] of intervals) {
    for (let n = 0; n < Math.round(seconds * 100); n++) analyser.add([row++ / 100, ...g]);
  }
  return analyser.result();
}
const REST = [1, 0, 0, 1];
const kinds = ({ events }) => events.map(({ kind }) => kind);

test('a fall has its duration, and only the impact at the limit is clipped', () => {
  const { events, peakG, rateHz } = analysed([
    REST,
    [0.45, 0, 0, 0],
    [0.02, 6, 0, 8],
    REST,
    [0.01, 0, 0, 4],
    REST,
  ]);
  expect(events).toMatchObject([
    { kind: 'free-fall', atS: 1, durationS: expect.closeTo(0.45) },
    { kind: 'impact', atS: 1.45, peakG: 10, clipped: true },
    { kind: 'impact', peakG: 4, clipped: false },
  ]);
  expect([peakG, Math.round(rateHz)]).toEqual([10, 100]);
});

test('a soft catch is an impact, but the same push from rest is none', () => {
  const push = [0.05, 0, 0, 2.4];
  expect(kinds(analysed([REST, [0.4, 0, 0, 0], push, REST]))).toEqual(['free-fall', 'impact']);
  expect(kinds(analysed([REST, push, REST]))).toEqual([]);
});

test('one light sample of a slow log is no fall', () => {
  const analyser = new Analyser();
  analyser.add([0, 0, 0, 1, 0.2, 0, 0, 0.1, 0.4, 0, 0, 1]);
  expect(analyser.result().events).toEqual([]);
});

test('a stated range overrules the usual ones, and a long load is no impact', () => {
  const loop = analysed([REST, [3, 0, 0, 4], REST], { range: 16 });
  expect([loop.clipped, kinds(loop)]).toEqual([false, ['high-g']]);
});

test('no event or rate runs across a gap', () => {
  const result = analysed([REST, [0.2, 0, 0, 0], [5, NaN, NaN, NaN], [0.3, 0, 0, 0], REST]);
  expect(result.events.map(({ durationS }) => durationS.toFixed(1))).toEqual(['0.2', '0.3']);
  expect([result.samples, Math.round(result.rateHz)]).toEqual([250, 100]);
});

test('driving events need a mount, and a jolt or a phone picked up is none', () => {
  const drive = [REST, [2, 0, 0.4, 1], REST, [2, -0.6, 0, 1], REST, [2, 0, -0.7, 1], REST];
  expect(kinds(analysed(drive, { mounts: [FLAT] }))).toEqual([
    'acceleration',
    'cornering',
    'braking',
  ]);
  expect(kinds(analysed(drive))).toEqual([]);
  expect(
    kinds(analysed([REST, [0.05, 0, -1.5, 1], REST, [3, 0, 1, 0], REST], { mounts: [FLAT] })),
  ).toEqual([]);
});

test('a drive has its grip, which a phone tilted in the hand does not swell', () => {
  const tilted = [3, 0, 0.6, 0.8];
  const result = analysed([REST, [2, -0.6, 0, 1], REST, tilted], { mounts: [FLAT] });
  expect(kinds(result)).toEqual(['cornering']);
  expect(result.drive.peaks.left).toBeCloseTo(0.62, 1.5);
  expect(result.drive.peaks.accelerating).toBeLessThan(0.13);
});

test('a flight has its signed extremes', () => {
  const { flight, drive } = analysed([REST, [2, 0, 0, 3], REST, [2, 0, 0, -1]], {
    mounts: [{ fromS: 0, up: FLAT.up }],
  });
  expect([flight, drive]).toEqual([
    { min: expect.closeTo(-1.09, 1), max: expect.closeTo(3.09, 1), clipped: false },
    undefined,
  ]);
});

test('a name stays text in the picture', () => {
  const outline = new Envelope({ from: 0, to: 1 }, 8);
  const { svg } = summarySvg({
    name: '</text><a>&\u0001',
    analysis: analysed([REST]),
    outline,
    unit: UNITS[0],
  });
  expect(svg).toContain('>&#60;/text&#62;&#60;a&#62;&#38; <');
  expect(svg).not.toMatch(/NaN|Infinity/);
});

describeWithData('real drops', () => {
  test('each has its flight, then a clipped impact', async () => {
    const computed = JSON.parse(readFileSync(dataPath('drop-free-fall/computed.json'), 'utf8'));
    for (const [file, { low_g_s: flightS }] of Object.entries<any>(computed)) {
      const bytes = readFileSync(dataPath('drop-free-fall', file));
      const source = {
        size: bytes.length,
        read: async (at, length) => bytes.subarray(at, at + length),
      };
      const analyser = new Analyser();
      await readAcceleration(await openTable(source), (rows) => analyser.add(rows));
      const flight = { kind: 'free-fall', durationS: expect.closeTo(flightS ?? 0, 1.6) };
      expect(analyser.result().events.slice(0, 2)).toMatchObject(
        flightS ? [flight, { kind: 'impact', clipped: true }] : [],
      );
    }
  });
});
