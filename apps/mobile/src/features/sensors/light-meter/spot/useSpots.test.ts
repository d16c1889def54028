import { withScene, withSpot } from './useSpots';

const [still, photo]: any[] = [{ fit: 'cover' }, { fit: 'contain' }];
const placing = { number: 1, zone: 3 };
const metered = (scene) => ({
  scene,
  placing,
  spots: [{ number: 1, ev100: 9, aim: { x: 0.5, y: 0.5 } }],
});

test('aiming again keeps the camera’s spots, without their markers', () => {
  expect(withScene(metered(still))).toEqual({ placing, spots: [{ number: 1, ev100: 9 }] });
});

test('a picked photo’s spots never mix with the camera’s', () => {
  expect(withScene(metered(photo))).toEqual({ spots: [] });
  expect(withScene(metered(still), photo)).toEqual({ scene: photo, spots: [] });
});

test('a double tap meters one spot', () => {
  const pixels = { data: new Uint8Array(4 * 40 * 40).fill(118), width: 40, height: 40 };
  const scene: any = { pixels, exposure: { iso: 100, seconds: 0.01, aperture: 2 }, gain: 1 };
  const aims = [0.5, 0.51, 0.6].map((x) => ({ x, y: 0.5 }));
  const { spots } = aims.reduce(withSpot, { scene, spots: [] });
  expect(spots.map(({ aim }) => aim.x)).toEqual([0.5, 0.6]);
});
