import {
  APERTURES,
  choosing,
  clickAlong,
  formatStops,
  markAt,
  meterExposure,
  nearestPairs,
  SHUTTERS,
} from './photo';

const BASE = {
  priority: 'aperture',
  clicks: 3,
  iso: 100,
  aperture: 6,
  shutter: 7,
  filter: 0,
  compensation: 0,
};
const pairAt = (lux, changes = {}) => {
  const { pair, trouble } = meterExposure(lux, { ...BASE, ...changes } as any);
  return pair ? `${pair.aperture} ${pair.shutter}` : trouble;
};

test.each([1, 2, 3])('the two checks hold at %i clicks a stop', (clicks) => {
  expect(pairAt(160, { clicks })).toBe('f/8 1 s');
  const metering = meterExposure(2.5 * 2 ** 9, { ...BASE, clicks, iso: 400, aperture: 2 } as any);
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
  const { equivalents } = meterExposure(160, BASE as any);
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
  const near = nearestPairs(meterExposure(lux, settings).equivalents, 5);
  expect(near).toHaveLength(5);
  for (const pair of near) {
    expect(pairAt(lux, choosing(pair, settings))).toBe(`${pair.aperture} ${pair.shutter}`);
  }
});

test.each([2, 3] as const)(
  'at %i clicks, each mark is near the exact value of its place',
  (clicks) => {
    const scales = [
      [APERTURES, (mark) => 2 * Math.log2(Number(mark.slice(2)))],
      [
        SHUTTERS,
        (mark) =>
          mark.startsWith('1/')
            ? Math.log2(parseFloat(mark.slice(2)))
            : -Math.log2(parseFloat(mark)),
      ],
    ] as const;
    for (const [scale, stopsOf] of scales) {
      for (let click = scale.first * clicks; click <= scale.last * clicks; click++) {
        expect(
          Math.abs(stopsOf(markAt(scale, click / clicks, clicks)) - click / clicks),
        ).toBeLessThan(0.19);
      }
      expect(clickAlong(scale, scale.last, clicks, 1)).toBe(scale.last);
      expect(markAt(scale, scale.last + 1 / clicks, clicks)).toBeUndefined();
    }
  },
);

test('stops are written as cameras write them', () => {
  expect([4 / 3, -0.5, 0, 2].map(formatStops)).toEqual(['+1⅓', '−½', '0', '+2']);
});
