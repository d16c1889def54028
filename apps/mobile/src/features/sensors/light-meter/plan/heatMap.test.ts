import fc from 'fast-check';
import { palettes } from '@/ui/theme/palette';
import { LIGHT_UNITS } from '../reading/lux';
import { cutAtLevel, hatching, patchesBetween } from './heatMap';
import { planFigure } from './planFigure';

const areaOf = (patches) =>
  patches.reduce((sum, patch) => {
    const twice = patch.reduce((total, { x, y }, at) => {
      const next = patch[(at + 1) % patch.length];
      return total + x * next.y - y * next.x;
    }, 0);
    return sum + Math.abs(twice) / 2;
  }, 0);

/** Three by two points, brighter to the right. */
const CORNERS = [10, 60, 110].flatMap((x) => [10, 60].map((y) => ({ x, y, lux: 10 * x })));

test('the map lies between the points, and falls short just where the light does', () => {
  const patches = patchesBetween(CORNERS, []);
  const { below, above, contour } = cutAtLevel(patches, 500);
  expect([patches, below, above].map(areaOf)).toEqual([5000, 2000, 3000]);
  expect(new Set(contour.flat().map(({ x }) => x))).toEqual(new Set([50]));
  const ends = hatching(below, 10, 1).flat();
  expect(Math.max(...ends.map(({ x }) => x))).toBe(50);
});

test('it does not reach through a wall', () => {
  const wall: any = [
    { x: 80, y: 0 },
    { x: 80, y: 100 },
  ];
  expect(areaOf(patchesBetween(CORNERS, [wall]))).toBe(2500);
});

test('any points can be drawn: none, few, in line or on top of each other', () => {
  const share = fc.constantFrom(0, 0.25, 0.5, 1);
  const point = fc.record({
    name: fc.constant('Point 1'),
    lux: fc.constantFrom(0, 250, 500, 1e6),
    saturated: fc.boolean(),
    place: fc.record({ x: share, y: share }),
  });
  const style = { unit: LIGHT_UNITS[0], colors: palettes.light, named: true };
  fc.assert(
    fc.property(fc.array(point), fc.constantFrom(0, 500), (points: any, lux) => {
      const figure = planFigure(
        { plan: { shape: 1, walls: [] }, points, task: { label: '', lux } },
        style,
      );
      expect(JSON.stringify(figure)).not.toMatch(/NaN|null|Infinity/);
    }),
    { seed: 1, numRuns: 100 },
  );
});
