import { film, sineLamp } from '@/testing/rollingShutter';
import { judgeFlicker, timingFrom } from './flicker';
import { frameLines } from './frameLines';

function check(hz, depth, filming = {}, known = {}): any {
  const all = { exposureS: 1 / 4000, ...filming };
  return judgeFlicker(film(sineLamp(hz, depth), all).map(frameLines), { ...all, ...known });
}

test.each([
  [100, 0.3, 'strong', { framesASecond: 30 }],
  [120, 0.06, 'slight', { readoutS: 0.006 }],
])('a lamp of %d Hz and depth %d is %s', (hz, depth, verdict, filming) => {
  const { bands, ...result } = check(hz, depth, filming);
  expect(result.verdict).toBe(verdict);
  expect(Math.abs(bands.depth - depth)).toBeLessThan(0.02);
});

test('a mains lamp calibrates the frequency of others', () => {
  const { readoutS } = timingFrom(check(100, 0.1).bands, 50);
  const { bands } = check(700, 0.5);
  expect(bands.count / readoutS).toBeCloseTo(700, -1);
  expect(timingFrom(bands, 50)).toBeNull();
});

test.each([
  ['dark', 0.3, { level: 0.005 }, {}],
  ['bright', 0.3, { level: 5 }, {}],
  ['longExposure', 0.3, { exposureS: 1 / 30 }, {}],
  ['longExposure', 0, { exposureS: 1 / 500 }, {}],
  ['unknownExposure', 0, {}, { exposureS: undefined }],
  ['uneven', 0, { view: (x, _y, t) => 1 + 0.4 * Math.sin(25 * x + Math.sin(7 * t)) }, {}],
  ['uneven', 0, { view: (x, y, t) => 1 + 0.4 * Math.sin(25 * x + y + 5 * t) }, {}],
  ['inStep', 0, { framesASecond: 30 }, {}],
])('it cannot tell: %s', (doubt, depth, filming, known) => {
  expect(check(120, depth, filming, known)).toMatchObject({ verdict: 'unknown', doubt });
});

test('a steady lamp shows none, also at 30 frames a second once the mains are known', () => {
  const timing = { readoutS: 0.006, mainsHz: 50 };
  expect([check(100, 0), check(100, 0, { framesASecond: 30 }, { timing })]).toEqual([
    { verdict: 'none' },
    { verdict: 'none' },
  ]);
});

test('bands that stand still are measured, but left for the user to confirm', () => {
  expect(check(120, 0.3, { framesASecond: 30, readoutS: 0.03 })).toMatchObject({
    verdict: 'unknown',
    unproven: { depth: expect.closeTo(0.3, 1), count: expect.closeTo(3.6, 1) },
  });
});
