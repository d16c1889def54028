import fc from 'fast-check';
import { storedPreferences } from '@/records/preferences';
import { lightAlert } from './preferences';
import { calibrated, doubtAbout, rawForDark, rawForGain } from './calibration/calibration';
import { estimateLux } from './reading/cameraEstimate';
import {
  figureAgainst,
  formatLight,
  gaugePlace,
  isSteady,
  LIGHT_UNITS,
  reaches,
} from './reading/lux';
import {
  dailyLightIntegral,
  hoursToSuit,
  photonFlux,
  PLANT_GROUPS,
  plantsVerdict,
  suitability,
} from './plants/plants';
import { DESK_WORK, judgeReading } from './room/tasks';

const [LX, FC] = LIGHT_UNITS;

test('readings have sensible digits and are never clamped', () => {
  expect([0, 0.25, 4.26, 99.96, 412.4, 250_000].map((lux) => formatLight(LX, lux))).toEqual([
    '0 lx',
    '0.25 lx',
    '4.3 lx',
    '100 lx',
    '412 lx',
    '250000 lx',
  ]);
  expect(formatLight(FC, 10_763.9, true)).toBe('≥1000 fc');
  expect([0, 100, 1e7].map((lux) => gaugePlace(LX, lux))).toEqual([0, 0.5, 1]);
});

test('a reading is steady once it has stayed close for a while', () => {
  expect(
    [[500], [400, 500, 500, 500], [400, 500, 505, 498, 500], [0, 0, 0, 0]].map(isSteady),
  ).toEqual([false, false, true, true]);
});

test('an alert that format 1 stored keeps its level', async () => {
  await storedPreferences.load();
  await storedPreferences.put({ id: 'lightAlert', value: { when: 'below', lux: 120 } });
  expect(lightAlert.get()).toMatchObject({ when: 'below', level: 120 });
});

test('calibration is a gain, and a dark zero leaves the reference reading true', () => {
  const profile = { referenceLux: 500, rawLux: 400, darkLux: 0 };
  expect([0, 400, 4000].map((raw) => calibrated(profile, raw))).toEqual([0, 500, 5000]);
  const zeroed = { ...profile, darkLux: 4 };
  expect([3, 4, 400].map((raw) => calibrated(zeroed, raw))).toEqual([0, 0, expect.closeTo(500)]);
  const sample = (raw, saturated = false) => ({ t: 0, value: raw, raw, saturated });
  expect(() => rawForGain(sample(0))).toThrow(/more light/);
  expect(() => rawForGain(sample(30_000, true))).toThrow(/top of the range/);
  expect(() => rawForDark(sample(80))).toThrow(/Cover/);
  expect(doubtAbout({ ...profile, referenceLux: 50_000 })).toMatch(/Check the number/);
});

test('the camera’s frame counts, in linear light, only where it may be off its target', () => {
  const frame = (...greys) => ({
    width: greys.length,
    height: 1,
    data: Uint8Array.from(greys.flatMap((g) => [g, g, g, 255])),
  });
  const exposure = { aperture: 8, seconds: 1, iso: 100, onTarget: true };
  const limited = { ...exposure, onTarget: false };
  expect(estimateLux(exposure, frame(10)).lux).toBe(160);
  expect(estimateLux(limited, frame(0, 255)).lux).toBeCloseTo((160 * 0.5) / 0.18);
  expect(estimateLux(limited, frame(0))).toEqual({ lux: 0, saturated: false });
  expect(estimateLux(limited, frame(255)).saturated).toBe(true);
});

test('a reading has one verdict in every unit, which its digits never contradict', () => {
  const reading = { lux: 499.6, saturated: false, source: 'sensor' } as const;
  expect([LX, FC].map((unit) => judgeReading(unit, reading, DESK_WORK).enough)).toEqual([
    true,
    true,
  ]);
  const near = fc.double({ min: 0.99, max: 1.01, noNaN: true });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 5000 }), near, (target, share) => {
      for (const unit of [LX, FC]) {
        const [shown, goal] = [target * share, target].map((lux) =>
          Number(figureAgainst(unit, lux, target)),
        );
        expect(shown >= goal).toBe(reaches(target * share, target));
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('plants: PPFD by lamp, and the daily integral', () => {
  const lamps = ['sun', 'fluorescent', 'sodium', 'metalHalide', 'whiteLed', 'redBlue'] as const;
  expect(lamps.map((lamp) => photonFlux(1, lamp))).toEqual([
    1 / 54,
    1 / 74,
    1 / 82,
    1 / 71,
    1 / 68,
    null,
  ]);
  expect(dailyLightIntegral(594_410.9, 'sun')).toBeCloseTo(39.6, 1);
  expect(dailyLightIntegral(0, 'sun')).toBe(0);
  expect(PLANT_GROUPS.map((group) => suitability(group, 8))).toEqual([
    'Too much',
    'Suits',
    'Too little',
  ]);
});

test.each([
  [0, 'Too little light for most plants'],
  [4.3, 'Suits plants that like low light'],
  [12, 'Suits plants that like high light'],
  [45, 'Too much light for most plants'],
])('%f mol/m² a day: %s', (integral, words) => {
  expect(plantsVerdict(integral).words).toBe(words);
});

test('longer hours are advised only where a day has enough of them', () => {
  expect(PLANT_GROUPS.map((group) => hoursToSuit(group, 0.36))).toEqual([6, 17, undefined]);
});
