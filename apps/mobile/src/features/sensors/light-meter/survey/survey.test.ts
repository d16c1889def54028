import { decodeRecord } from '@/records/versionedRecord';
import { restoreRecords } from '@/testing/storedSamples';
import { changeRecord } from '../parts/changeRecord';
import { LIGHT_UNITS } from '../reading/lux';
import { DESK_WORK } from '../room/tasks';
import { summarise } from './summary';
import { surveys } from './survey.records';
import { addPoint, retakePoint } from './surveyActions';
import { surveyCsv, surveyDocument } from './surveyReport';

jest.mock('@/ui/notices', () => require('@/testing/memory/notices'));
jest.mock('@/runtime/navigation', () => ({}));

const [LX, FC] = LIGHT_UNITS;
const measured = (lux) => ({ lux, saturated: lux >= 30_000, source: 'sensor' as const });
const survey = (...levels) => ({
  id: 'a',
  name: 'Study',
  task: DESK_WORK,
  createdAt: 0,
  pointsTaken: 0,
  points: levels.map((lux, at) => ({ ...measured(lux), id: `${at}`, name: 'P', at })),
});

test('a format 1 survey opens with its points and task, and no plan', async () => {
  const [{ data }] = await restoreRecords('lightSurvey');
  expect(await surveys.get(data.id)).toEqual({ ...data, pointsTaken: 0 });
});

test.each([
  [[600, 500], true, '0.91', /even enough/],
  [[2000, 1000, 500], false, '0.43', /uneven/],
  [[400, 400], false, '1.00', /2 of 2 points are below the 500 lx advised for desk work/],
  [[600], false, '–', /Add points/],
  [[], false, '–', /Add points/],
  [[0, 0], false, '–', /below/],
  [[30_000, 29_000], false, '≤0.98', /unknown/],
])('a survey of %j', (levels, enough, uniformity, words) => {
  expect(summarise(LX, survey(...levels))).toMatchObject({
    uniformity,
    verdict: { enough, words: expect.stringMatching(words) },
  });
  expect(JSON.stringify(surveyDocument(FC, survey(...levels)))).not.toMatch(/NaN|Infinity/);
});

test('a good mean hides no dim point, in the verdict or either export', () => {
  const dim = survey(350, 350, 350, 350, 1100);
  Object.assign(dim.points[4], { calibration: { name: 'Daylight', gain: 1.25 } });
  const words = '4 of 5 points are below 500 lx, though the mean reaches it';
  expect(summarise(LX, dim).verdict).toEqual({ enough: false, words });
  const { lines, table } = surveyDocument(LX, dim);
  expect(lines).toContain(`Verdict: ${words}`);
  expect(table.rows.slice(3)).toEqual([
    ['P', 'Light sensor', 'Not recorded', 'Fail', '350 lx'],
    ['P', 'Light sensor', 'Daylight, ×1.25', 'Pass', '1100 lx'],
  ]);
  expect(surveyCsv(LX, dim)).toMatch(/(,Fail,.*){4},Pass,.*below the target,4.*4 of 5/s);
});

test('both exports mark the figures that are only lower bounds', () => {
  expect(surveyCsv(LX, survey(30_000, 10_000))).toMatch(/Mean,20000,yes\s+Minimum,10000,no/);
  const { totals } = surveyDocument(LX, survey(30_000, 30_000));
  expect(totals.map(({ value }) => value)).toEqual(['≥30000 lx', '≥30000 lx', '≤1.00', '0 of 2']);
});

test('both exports name the phone that took a point, until another meter retakes it', async () => {
  await surveys.put(survey());
  const calibration = { name: 'LED', gain: 1.25 };
  await addPoint('a', { ...measured(600), phone: 'Ann', calibration });
  const taken = await surveys.get('a');
  expect(surveyDocument(LX, taken).table.rows).toEqual([
    ['Point 1', 'Light sensor on Ann', 'LED, ×1.25', 'Pass', '600 lx'],
  ]);
  expect(surveyCsv(LX, taken)).toMatch(/Point 1,600,no,Light sensor on Ann,.*,"LED, ×1\.25"/);

  await retakePoint('a', taken.points[0], { lux: 700, saturated: false, source: 'typed' });
  expect(surveyDocument(LX, await surveys.get('a')).table.rows).toEqual([
    ['Point 1', 'Typed value', 'Not recorded', 'Pass', '700 lx'],
  ]);
});

test('points added at once are all kept, and a deleted one’s name is not used again', async () => {
  await surveys.put(survey());
  await Promise.all([1, 2, 3].map((lux) => addPoint('a', measured(lux))));
  await changeRecord(surveys, 'a', ({ points }) => ({ points: [points[1]] }));
  await addPoint('a', measured(4));
  expect((await surveys.get('a')).points.map(({ name }) => name)).toEqual(['Point 2', 'Point 4']);
});

test('a format 1 survey does not use a deleted point’s name again', async () => {
  const data = survey(1, 2);
  data.points.forEach((point, at) => (point.name = `Point ${2 * at + 1}`));
  const opened = decodeRecord(surveys.format, JSON.stringify({ v: 1, data }));
  await surveys.put({ ...opened, points: opened.points.slice(0, 1) });
  await addPoint('a', measured(4));
  expect((await surveys.get('a')).points.map(({ name }) => name)).toEqual(['Point 1', 'Point 4']);
});
