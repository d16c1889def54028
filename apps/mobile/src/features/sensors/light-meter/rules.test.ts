import { calibrated, doubtAbout, rawForDark, rawForGain } from './calibration/calibration';
import { estimateLux } from './reading/cameraEstimate';
import { isAlerting } from './reading/levelAlert';
import { formatLight, gaugePlace, isSteady, LIGHT_UNITS } from './reading/lux';
import {
  dailyLightIntegral,
  hoursToSuit,
  photonFlux,
  PLANT_GROUPS,
  plantsVerdict,
  suitability,
} from './plants/plants';
import { DESK_WORK, judgeReading, summarise } from './survey/room';
import { surveyCsv, surveyDocument } from './survey/surveyReport';

const [LX, FC] = LIGHT_UNITS;
const survey = (...levels) => ({
  id: 'a',
  name: 'Study',
  task: DESK_WORK,
  createdAt: 0,
  points: levels.map((lux, at) => ({
    id: `${at}`,
    name: 'P',
    at,
    lux,
    saturated: lux >= 30_000,
    source: 'sensor' as const,
  })),
});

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

test('an alert does not chatter at its level', () => {
  let on = false;
  const states = [990, 1010, 990, 940].map(
    (lux) => (on = isAlerting({ when: 'above', lux: 1000 }, lux, on)),
  );
  expect(states).toEqual([false, true, true, false]);
  expect(isAlerting({ when: 'below', lux: 50 }, 0, false)).toBe(true);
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

test('the camera’s frame counts, in linear light, only at the exposure’s limit', () => {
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

test.each([
  [[600, 500], true, '0.91', /even enough/],
  [[900, 600, 300], false, '0.50', /uneven/],
  [[400, 400], false, '1.00', /Below the 500 lx advised for desk work/],
  [[600], false, '–', /Add points/],
  [[0, 0], false, '–', /Below/],
  [[30_000, 29_000], false, '≤0.98', /unknown/],
])('a survey of %j', (levels, enough, uniformity, words) => {
  expect(summarise(LX, survey(...levels))).toMatchObject({
    uniformity,
    verdict: { enough, words: expect.stringMatching(words) },
  });
  const exported =
    surveyCsv(LX, survey(...levels)) + JSON.stringify(surveyDocument(FC, survey(...levels)));
  expect(exported).not.toMatch(/NaN|Infinity/);
});

test('both exports mark the figures that are only lower bounds', () => {
  expect(surveyCsv(LX, survey(30_000, 10_000))).toMatch(/Mean,20000,yes\s+Minimum,10000,no/);
  const { totals } = surveyDocument(LX, survey(30_000, 30_000));
  expect(totals.map(({ value }) => value)).toEqual(['≥30000 lx', '≥30000 lx', '≤1.00']);
});

test('a reading that shows as the target meets it', () => {
  expect(
    judgeReading(LX, { lux: 499.7, saturated: false, source: 'sensor' }, DESK_WORK).enough,
  ).toBe(true);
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
