import { stepWedge } from '@/testing/stepWedge';
import { pictureIn, readSpot, summariseSpots, zoneOf } from './spots';

test('spots on a step wedge give each step, or say that it is black or burnt out', () => {
  const exposure = { aperture: 2, seconds: 1 / 1024, iso: 100 };
  const steps = [6, 9, 10.5, 12, 14, 15];
  const scene = { pixels: stepWedge(steps, exposure), exposure, gain: 1 };
  const [black, ...rest] = steps.map((_, at) =>
    readSpot(scene, { x: (at + 0.5) / steps.length, y: 1 }),
  );
  expect([black, rest.pop()]).toEqual([{ trouble: 'black' }, { trouble: 'burnt out' }]);
  rest.forEach((spot: any, at) => expect(Math.abs(spot.ev100 - steps[at + 1])).toBeLessThan(1 / 3));
});

test('the exposure follows the mean, or the spot that is placed on a zone', () => {
  const spots = [9, 10, 14].map((ev100, at) => ({ number: at + 1, ev100 }));
  expect(summariseSpots(spots)).toEqual({ meanEv: 11, rangeStops: 5, exposeEv: 11 });
  const { exposeEv } = summariseSpots(spots, { number: 1, zone: 2 });
  expect([exposeEv, ...spots.map((spot) => zoneOf(spot, exposeEv))]).toEqual([12, 2, 3, 7]);
});

test('a picture is found in its box, cropped or whole', () => {
  const [box, picture] = [
    { width: 300, height: 200 },
    { width: 600, height: 800 },
  ];
  expect(pictureIn(box, picture, 'cover')).toEqual({ x: 0, y: -100, width: 300, height: 400 });
  expect(pictureIn(box, picture, 'contain')).toEqual({ x: 75, y: 0, width: 150, height: 200 });
});
