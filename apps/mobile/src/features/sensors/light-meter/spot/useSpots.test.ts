import { withScene } from './useSpots';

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
