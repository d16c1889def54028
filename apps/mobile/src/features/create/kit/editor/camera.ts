import type { Size } from '@/core/images/pixels';
import { clamp } from '@/core/numbers/format';
import { middleOf, sizeOf, UNIT, type Box, type Point } from '../ink/geometry';

/** The canvas's size in points, the place on the paper at its middle, and the magnification. */
export interface Camera extends Point, Size {
  zoom: number;
}

const ZOOM = { least: 0.05, most: 8 };

/** How far beyond the canvas ink is drawn, so that a pan has something to bring in. */
export const OVERSCAN = 96;

export function toPaper({ x, y, zoom, width, height }: Camera, point: Point): Point {
  return {
    x: x + ((point.x - width / 2) * UNIT) / zoom,
    y: y + ((point.y - height / 2) * UNIT) / zoom,
  };
}

export function toScreen({ x, y, zoom, width, height }: Camera, point: Point): Point {
  return {
    x: ((point.x - x) * zoom) / UNIT + width / 2,
    y: ((point.y - y) * zoom) / UNIT + height / 2,
  };
}

export function mapBox(box: Box, map: (point: Point) => Point): Box {
  const { x: left, y: top } = map({ x: box.left, y: box.top });
  const { x: right, y: bottom } = map({ x: box.right, y: box.bottom });
  return { left, top, right, bottom };
}

/** The paper in view, and `beyond` points more on each side. */
export function inView(camera: Camera, beyond = 0): Box {
  const { width, height } = camera;
  const screen = { left: -beyond, top: -beyond, right: width + beyond, bottom: height + beyond };
  return mapBox(screen, (point) => toPaper(camera, point));
}

/** The same view, measured from the corner of a page. */
export function seenFrom(page: Box | undefined, camera: Camera): Camera {
  return page ? { ...camera, x: camera.x - page.left, y: camera.y - page.top } : camera;
}

export function dragged(
  camera: Camera,
  from: Point,
  to: Point,
  factor: number,
  least = ZOOM.least,
): Camera {
  const zoomed = {
    ...camera,
    zoom: clamp(
      camera.zoom * factor,
      Math.min(least, camera.zoom),
      Math.max(ZOOM.most, camera.zoom),
    ),
  };
  const [held, under] = [toPaper(camera, from), toPaper(zoomed, to)];
  return { ...zoomed, x: camera.x + held.x - under.x, y: camera.y + held.y - under.y };
}

/** Shows all of `box` within the middle `room` of the canvas. */
export function fitted(canvas: Size, box: Box, room: Size = canvas, mostZoom = Infinity): Camera {
  const { width, height } = sizeOf(box);
  const zoom = Math.min((room.width * UNIT) / width, (room.height * UNIT) / height, mostZoom);
  return { width: canvas.width, height: canvas.height, ...middleOf(box), zoom };
}
