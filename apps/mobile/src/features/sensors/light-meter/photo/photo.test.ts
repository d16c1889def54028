import { nextMark, ownDials, standardDials } from './dials';
import { describeRatio, formatStops, meterExposure, nearestPairs } from './photo';

const BASE = {
  priority: 'aperture',
  clicks: 3,
  iso: 100,
  aperture: 6,
  shutter: 7,
  filter: 0,
  compensation: 0,
};
function metered(lux, changes = {}, dials = undefined) {
  const settings = { ...BASE, ...changes } as any;
  return meterExposure(lux, settings, dials ?? standardDials(settings.clicks));
}
const pairAt = (lux, changes = {}, dials = undefined) => {
  const { pair, trouble } = metered(lux, changes, dials);
  return pair ? `${pair.aperture} ${pair.shutter}` : trouble;
};

test.each([1, 2, 3])('the two checks hold at %i clicks a stop', (clicks) => {
  expect(pairAt(160, { clicks })).toBe('f/8 1 s');
  const metering = metered(2.5 * 2 ** 9, { clicks, iso: 400, aperture: 2 });
  expect(metering).toMatchObject({
    ev100: 9,
    evAtIso: 11,
    pair: { aperture: 'f/2', shutter: '1/500 s' },
  });
});

test.each([
  [81_920, { priority: 'shutter' }, 'f/16 1/125 s'],
  [160, { filter: 3 }, 'f/8 8 s'],
  [160, { compensation: 1 }, 'f/8 2 s'],
  [160 * 2 ** 0.4, { clicks: 1 }, 'f/8 1 s'],
  [160 * 2 ** 0.4, { clicks: 2 }, 'f/8 0.7 s'],
  [160 * 2 ** 0.4, { clicks: 3 }, 'f/8 0.8 s'],
  [1.8, {}, 'f/8 Bulb 1 min 29 s'],
  [160, { filter: 10 }, 'f/8 Bulb 17 min'],
  [100_000, { aperture: 0 }, 'Too bright for this aperture and ISO'],
  [10, { priority: 'shutter' }, 'Too dark for this shutter speed and ISO'],
  [1e6, { priority: 'shutter', shutter: 0 }, 'Too bright for this shutter speed and ISO'],
  [0, {}, 'Too dark to meter'],
])('%d lx with %j gives %s', (lux, changes, expected) => {
  expect(pairAt(lux, changes)).toBe(expected);
});

test('equivalent pairs trade a stop for a stop', () => {
  const { equivalents } = metered(160);
  expect(equivalents.slice(4, 8).map(({ aperture, shutter }) => `${aperture} ${shutter}`)).toEqual([
    'f/4 1/4 s',
    'f/5.6 1/2 s',
    'f/8 1 s',
    'f/11 2 s',
  ]);
});

test.each([
  [5400, {}],
  [5400, { priority: 'shutter', clicks: 2 }],
  [100_000, { aperture: 1 / 3 }],
  [10, { priority: 'shutter' }],
])('at %d lx with %j, each of five pairs is what choosing it gives', (lux, changes) => {
  const settings = { ...BASE, ...changes } as any;
  const near = nearestPairs(metered(lux, changes).equivalents, settings[settings.priority], 5);
  expect(near).toHaveLength(5);
  for (const pair of near) {
    expect(pairAt(lux, { ...changes, [settings.priority]: pair.fixed })).toBe(
      `${pair.aperture} ${pair.shutter}`,
    );
  }
});

test.each([2, 3] as const)(
  'at %i clicks, each mark is near the exact value of its place',
  (clicks) => {
    const { aperture, shutter } = standardDials(clicks);
    const exact = [
      ...aperture.map(({ label }) => 2 * Math.log2(Number(label.slice(2)))),
      ...shutter.map(({ label }) =>
        label.startsWith('1/')
          ? Math.log2(parseFloat(label.slice(2)))
          : -Math.log2(parseFloat(label)),
      ),
    ];
    [...aperture, ...shutter].forEach(({ stops }, at) =>
      expect(Math.abs(exact[at] - stops)).toBeLessThan(0.19),
    );
    expect(nextMark(aperture, 12, 1).label).toBe('f/64');
  },
);

test('a camera of the user’s own is offered only the settings that it has', () => {
  const own = { apertures: [11, 3.5, 5.6, 8], shutters: [1 / 25, 1 / 75, 1 / 200], bulb: true };
  const dials = ownDials(own);
  const { equivalents, pair } = metered(10_240, {}, dials);
  expect(equivalents.map(({ aperture, shutter }) => `${aperture} ${shutter}`)).toEqual([
    'f/5.6 1/200 s',
    'f/8 1/75 s',
    'f/11 1/25 s',
  ]);
  expect(pair.overStops).toBeCloseTo(Math.log2(64 / 75));
  expect(pairAt(10_240, { priority: 'shutter', shutter: 9 }, dials)).toBe('f/5.6 1/200 s');
  expect(pairAt(640, {}, dials)).toBe('Too dark for this aperture and ISO');
  expect(pairAt(40, {}, dials)).toBe('f/8 Bulb 4 s');
  expect(pairAt(40, {}, ownDials({ ...own, bulb: false }))).toMatch(/Too dark/);
});

test('a film’s reciprocity counts under either priority', () => {
  expect(pairAt(16, { film: 'tri-x' })).toBe('f/8 Bulb 50 s');
  expect(pairAt(160, { film: 'tri-x', priority: 'shutter', shutter: -1 })).toBe('f/8 2 s');
});

test('key to fill is a ratio and its stops', () => {
  const ratio = (key, fill, saturated = false) =>
    describeRatio({ lux: key, saturated } as any, { lux: fill } as any);
  expect([ratio(800, 200), ratio(100, 300), ratio(5, 0), ratio(9, 1, true)]).toEqual([
    '4:1 · 2 stops',
    '1:3 · 1⅔ stops',
    'Too dark to compare',
    'Past the sensor’s range',
  ]);
});

test('stops are written as cameras write them', () => {
  expect([4 / 3, -0.5, 0, 2].map(formatStops)).toEqual(['+1⅓', '−½', '0', '+2']);
});

test('a short Bulb time says how far its whole seconds are out', () => {
  const dials = ownDials({ apertures: [8], shutters: [1 / 25], bulb: true });
  expect(metered(160 / 1.4, {}, dials).pair).toMatchObject({
    shutter: 'Bulb 1 s',
    overStops: expect.closeTo(-0.49),
  });
});
