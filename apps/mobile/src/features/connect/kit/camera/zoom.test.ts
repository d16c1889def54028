import { moved, WHOLE, zoomed } from './zoom';

const view = { width: 800, height: 400 };

test('the point under the fingers stays there', () => {
  const { scale, x, y } = zoomed(WHOLE, 4, { x: 500, y: 150 }, view, 4 / 3);
  expect([400 + 100 * scale + x, 200 - 50 * scale + y]).toEqual([500, 150]);
});

test('the picture cannot be dragged off, and zooming out centres it', () => {
  const dragged = moved({ ...WHOLE, scale: 3 }, 9000, 9000, view, 4 / 3);
  expect(dragged.x).toBeCloseTo(400);
  expect(dragged.y).toBeCloseTo(400);
  const { scale, x, y } = zoomed(dragged, 0.1, { x: 0, y: 0 }, view, 4 / 3);
  expect([scale, Math.hypot(x, y)]).toEqual([1, 0]);
});
