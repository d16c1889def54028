import { baseProblem, distanceTo, elevationOf, heightOf, topProblem } from './sighting';

test('the angle is the back camera’s, however the phone is rolled', () => {
  expect(elevationOf({ x: 0, y: 0, z: 1 })).toBe(-90);
  expect(elevationOf({ x: 0, y: 1, z: 1 })).toBeCloseTo(-45);
  expect(elevationOf({ x: Math.sqrt(3), y: 0, z: -1 })).toBeCloseTo(30);
  expect(elevationOf({ x: 0, y: 0, z: 0 })).toBeNull();
});

test('things taller and shorter than the phone is high', () => {
  const toward = (rise, run) => (Math.atan2(rise, run) * 180) / Math.PI;
  const base = toward(-1.5, 12);
  expect(distanceTo(1.5, base)).toBeCloseTo(12);
  expect(heightOf(1.5, base, toward(18.5, 12))).toBeCloseTo(20);
  expect(heightOf(1.5, base, toward(-0.75, 12))).toBeCloseTo(0.75);
});

test('sightings that cannot give an answer are refused', () => {
  for (const base of [0, -0.1, 20]) expect(baseProblem(base)).toMatch(/horizon/);
  expect(baseProblem(-2)).toBeNull();
  expect(topProblem(-10, -11)).toMatch(/not above/);
  expect(topProblem(-10, 90)).toMatch(/straight up/);
});
