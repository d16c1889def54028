import fc from 'fast-check';
import { dataPath, describeWithData } from '@/testing/sharedData';
import { curve, line, through } from '../testing/testEditor';
import { googleStroke } from '../testing/realStrokes';
import { batchesOf } from './batches';
import { boxOf, distanceToSegment, encloses, sizeOf, turned, UNIT } from './geometry';
import { areaOf, makeMark } from './mark';
import { StrokeBuilder } from './StrokeBuilder';
import { outline } from './outline';
import { recognise } from './shapes';

function spineOf([first, ...rest], smoothing = 0.3) {
  const inUnits = (sample) => ({ ...sample, x: sample.x * UNIT, y: sample.y * UNIT });
  const builder = new StrokeBuilder(inUnits(first), {
    radius: 400,
    varies: true,
    smoothing,
    pixel: UNIT,
  });
  for (const sample of rest) builder.add(inUnits(sample));
  return builder.finish();
}

const gapTo = (path, point) =>
  Math.min(...path.slice(1).map((to, at) => distanceToSegment(point, path[at], to)));

function radiusNear(spine, x) {
  const next = spine.findIndex((point) => point.x >= x * UNIT);
  const [from, to] = [spine[next - 1], spine[next]];
  return from.r + ((to.r - from.r) * (x * UNIT - from.x)) / (to.x - from.x);
}

test('a finger draws the same line at any event rate, and thinner when faster', () => {
  const atRate = (hertz) =>
    spineOf(
      curve(hertz, (t) => ({ x: 50 * t + 650 * t ** 3, y: 40 * Math.sin(t * 7), time: t * 1000 })),
    );
  const fine = atRate(480);
  expect(radiusNear(fine, 30)).toBeGreaterThan(radiusNear(fine, 600) * 1.3);
  for (const coarse of [atRate(60), atRate(120)]) {
    for (const x of [30, 100, 300, 600]) {
      expect(Math.abs(radiusNear(coarse, x) / radiusNear(fine, x) - 1)).toBeLessThan(0.04);
    }
    expect(Math.max(...coarse.map((point) => gapTo(fine, point)))).toBeLessThan(0.4 * UNIT);
  }
});

test('more smoothing steadies a shaky line', () => {
  const shaky = curve(200, (t) => ({ x: 400 * t, y: 2 * Math.sin(t * 200), time: t * 2000 }));
  const shake = (smoothing) =>
    Math.max(
      ...spineOf(shaky, smoothing)
        .filter(({ x }) => x > 15_000 && x < 38_000)
        .map(({ y }) => Math.abs(y)),
    );
  expect(shake(1)).toBeLessThan(shake(0) / 3);
});

test('a quick loop of eight samples is round, with no facets at the greatest zoom', () => {
  const samples = curve(16, (t) => ({
    ...turned({ x: 50, y: 0 }, t * 4 * Math.PI),
    time: t * 267,
    pressure: 0.5,
  }));
  const spine = spineOf(samples);
  for (const { x, y } of spine) expect(Math.abs(Math.hypot(x, y) / UNIT - 50)).toBeLessThan(1.2);
  const [edge] = areaOf({ spine });
  const outerSide = edge.slice(edge.length * 0.15, edge.length * 0.35);
  const headings = outerSide
    .slice(1)
    .map((to, at) => Math.atan2(to.y - outerSide[at].y, to.x - outerSide[at].x));
  const bends = headings.slice(1).map((heading, at) => Math.abs(Math.sin(heading - headings[at])));
  expect(Math.max(...bends)).toBeLessThan(0.07);
});

test('samples that come in bursts, at whole pixels, still give a round line', () => {
  const at = (time) => {
    const { x, y } = turned({ x: 50, y: 0 }, (time / 400) * 2 * Math.PI);
    return { x: Math.round(x), y: Math.round(y), time };
  };
  const spine = spineOf(curve(16, (t) => [at(t * 800), at(t * 800 + 4)]).flat() as never);
  for (const { x, y } of spine) expect(Math.abs(Math.hypot(x, y) / UNIT - 50)).toBeLessThan(2.5);
});

test('a flick ends in a point, but a finger that stops first does not', () => {
  const flick = curve(6, (t) => ({ x: 200 * t, y: 0, time: 100 * t }));
  const ending = (samples) => spineOf(samples).at(-1).r / radiusNear(spineOf(samples), 100);
  expect(ending(flick)).toBeLessThan(0.4);
  expect(ending([...flick, { ...flick[6], time: 180 }])).toBeGreaterThan(0.9);
  const dash = spineOf(flick.map((at) => ({ ...at, time: at.time / 4 })) as never);
  expect(radiusNear(dash, 150) / radiusNear(dash, 100)).toBeGreaterThan(0.9);
});

test('a thick pen that swells faster than it moves leaves no pinhole', () => {
  const step = fc.integer({ min: 0, max: 300 });
  const disc = fc.record({ x: step, y: step, r: fc.integer({ min: 400, max: 1200 }) });
  fc.assert(
    fc.property(fc.array(disc, { minLength: 3, maxLength: 6 }), (discs) => {
      const ring = outline(discs);
      const rims = discs.flatMap((each) =>
        curve(60, (t) => turned({ x: each.x + each.r - 30, y: each.y }, t * 2 * Math.PI, each)),
      );
      expect(rims.filter((point) => !encloses([ring], point))).toEqual([]);
    }),
    { seed: 3, numRuns: 60 },
  );
});

test('outlines cover what their strokes sweep and no more, alone or sharing a path', () => {
  const place = fc.integer({ min: 0, max: 5000 });
  const point = fc.record({ x: place, y: place });
  const stroke = fc.array(point, { minLength: 2, maxLength: 8 });
  fc.assert(
    fc.property(
      stroke,
      stroke,
      fc.array(point, { minLength: 40, maxLength: 40 }),
      (a, b, probes) => {
        const rings = [a, b].map((path) => outline(path.map((each) => ({ ...each, r: 600 }))));
        for (const probe of probes) {
          const gap = Math.min(gapTo(a, probe), gapTo(b, probe));
          if (Math.abs(gap - 600) > 6) expect(encloses(rings, probe)).toBe(gap < 600);
        }
      },
    ),
    { seed: 2, numRuns: 150 },
  );
});

test('a new stroke leaves the older batches as they were', () => {
  const marks = Array.from({ length: 100 }, (_, order) =>
    makeMark({
      order,
      frame: 0,
      color: '#000000',
      highlight: false,
      spine: [{ x: 0, y: 0, r: 9, t: 0 }],
    }),
  );
  const before = batchesOf(marks.slice(0, -1));
  expect(batchesOf(marks).map((batch, at) => batch === before[at])).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

const arc = (turns, height = 60) =>
  curve(60, (t) => ({
    x: 100 * Math.cos(t * turns * 2 * Math.PI),
    y: height * Math.sin(t * turns * 2 * Math.PI),
  }));

test.each([
  ['a line', 'line', line(0, 0, 200, 30)],
  [
    'a line that ends in a tremor',
    'line',
    [...line(0, 0, 150, 0), { x: 148, y: 3 }, { x: 150, y: 0 }, { x: 148, y: -3 }],
  ],
  ['an arrow', 'arrow', through([0, 0], [200, 0], [165, -22], [200, 0], [168, 24])],
  [
    'an arrow with a closed head',
    'arrow',
    through([0, 0], [200, 0], [165, -22], [165, 22], [198, 0]),
  ],
  [
    'a long arrow with a small head',
    'arrow',
    through([0, 0], [500, 0], [480, -12], [500, 0], [480, 12]),
  ],
  [
    'a bent arrow with a large head',
    'arrow',
    through([0, 0], [60, 9], [120, 0], [55, -40], [118, 0], [75, 65]),
  ],
  ['an x', undefined, through([0, 0], [100, 110], [100, 0], [0, 110])],
  ['a long ring round a word', 'ellipse', arc(1.08, 22)],
  [
    'a lopsided rectangle',
    'rectangle',
    through([0, 12], [4, 110], [150, 112], [124, 4], [60, -8], [22, 0]),
  ],
  [
    'a heart',
    undefined,
    curve(60, (t) => {
      const wave = (times) => Math.cos(times * t * 2 * Math.PI);
      const y = 13 * wave(1) - 5 * wave(2) - 2 * wave(3) - wave(4);
      return { x: 96 * Math.sin(t * 2 * Math.PI) ** 3, y: 6 * y };
    }),
  ],
  ['an ellipse', 'ellipse', arc(1)],
  ['a circle left a little open', 'ellipse', arc(0.95, 100)],
  ['a circle drawn past its start', 'ellipse', arc(1.15, 100)],
  ['a rectangle', 'rectangle', through([0, 0], [200, 4], [196, 110], [-3, 104], [2, 8])],
  [
    'a square begun in mid-side',
    'rectangle',
    through([50, 0], [100, 0], [100, 100], [0, 100], [0, 0], [60, 2]),
  ],
  ['a triangle', 'triangle', through([0, 0], [200, 6], [90, -150], [4, -5])],
  ['a tall U', undefined, through([0, 0], [0, 200], [60, 200], [60, 0])],
  ['a C', undefined, arc(0.75, 100)],
  ['a bow', undefined, arc(0.25, 100)],
  ['a tick', undefined, through([0, 0], [30, 40], [120, -100])],
  ['a zigzag', undefined, through([0, 0], [50, 60], [100, 0], [150, 60], [200, 0])],
  ['a star', undefined, curve(5, (t) => turned({ x: 0, y: 100 }, t * 4 * Math.PI))],
  [
    'a figure of eight',
    undefined,
    curve(60, (t) => ({ x: 100 * Math.sin(t * 6.28), y: 50 * Math.sin(t * 12.56) })),
  ],
])('%s from a shaky hand, at any angle, snaps to %s', (_name, kind, path) => {
  for (let angle = 0; angle < 6.3; angle += 0.7) {
    const drawn = path.map(({ x, y }, at) =>
      turned({ x: x + 1.5 * Math.sin(at * 1.3), y: y + 1.5 * Math.cos(at * 0.9) }, angle),
    );
    expect(recognise(drawn, 36)?.kind).toBe(kind);
  }
});

test('what is nearly level, round or square is made so, and the rest keeps its form', () => {
  const sizeAfter = (path) => sizeOf(boxOf(recognise(path, 36).path));
  const aspect = (path) => sizeAfter(path).height / sizeAfter(path).width;
  expect(aspect(line(0, 0, 200, 7))).toBeCloseTo(0);
  expect(aspect(line(0, 0, 200, 30))).toBeCloseTo(0.15);
  expect(aspect(arc(1, 92))).toBeCloseTo(1);
  expect(aspect(arc(1, 60))).toBeCloseTo(0.6, 1);
  expect(aspect(through([0, 0], [100, 3], [98, 95], [-2, 92], [0, 4]))).toBeCloseTo(1);
  const corners = recognise(through([0, 0], [140, 8], [70, -110], [3, -5]), 36).path.slice(1);
  const [left, right] = corners.filter(({ y }) => y > -50);
  expect(left.y).toBeCloseTo(right.y);
  expect(Math.abs(left.x - right.x)).toBeGreaterThan(138);
});

describeWithData('recorded stylus strokes', () => {
  test('the straight line snaps and the spring does not', () => {
    const kindOf = (name) =>
      recognise(spineOf(googleStroke(dataPath(), name) as never), 36 * UNIT)?.kind;
    expect([kindOf('straight_line'), kindOf('spring_shape')]).toEqual(['line', undefined]);
  });
});
