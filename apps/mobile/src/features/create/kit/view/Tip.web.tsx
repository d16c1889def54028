import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { mapBox, toScreen, type Camera } from '../editor/camera';
import type { WetPiece } from '../editor/wetInk';
import { common, contains, grown, middleOf, sizeOf, UNIT, type Box } from '../ink/geometry';
import { OWN_LAYER } from './Layer';
import type { StrokeProps } from './Tip';

/** The canvas grows and shrinks in steps of this many points, since each new size needs new memory. */
const STEP = 192;
/** The least that it has to spare when it is placed, in points. */
const ROOM = 32;

/** Lays a canvas over part of the screen, on whole pixels, to be painted in paper units. */
function cover(context: CanvasRenderingContext2D, camera: Camera, area: Box): void {
  const { canvas } = context;
  const ratio = window.devicePixelRatio;
  const pixels = (points: number): number => Math.round(points * ratio);
  const [left, top] = [pixels(area.left), pixels(area.top)];
  const [width, height] = [pixels(sizeOf(area).width), pixels(sizeOf(area).height)];
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
  Object.assign(canvas.style, {
    width: `${width / ratio}px`,
    height: `${height / ratio}px`,
    transform: `translate(${left / ratio}px, ${top / ratio}px)`,
  });
  const { x, y } = toScreen(camera, { x: 0, y: 0 });
  const scale = (camera.zoom * ratio) / UNIT;
  context.setTransform(scale, 0, 0, scale, x * ratio - left, y * ratio - top);
}

function clear(context: CanvasRenderingContext2D): void {
  context.save();
  context.resetTransform();
  context.clearRect(0, 0, context.canvas.width, context.canvas.height);
  context.restore();
}

/** A browser may copy the whole of a canvas in every frame, so this one is small and follows the tip. */
function painterOf(
  context: CanvasRenderingContext2D,
  camera: Camera,
  color: string,
): (tip?: WetPiece) => void {
  const screen = { left: 0, top: 0, right: camera.width, bottom: camera.height };
  const stepped = (side: number): number => Math.ceil((Math.max(0, side) + ROOM) / STEP) * STEP;
  let area: Box | undefined;
  let size = 0;
  return (tip) => {
    if (!tip) return;
    const onScreen = mapBox(tip.box, (point) => toScreen(camera, point));
    const needed = common(grown(onScreen, 1), screen);
    const [width, height] = [stepped(sizeOf(needed).width), stepped(sizeOf(needed).height)];
    if (!area || !contains(area, needed) || width * height < size) {
      size = width * height;
      const [left, top] = [middleOf(needed).x - width / 2, middleOf(needed).y - height / 2];
      area = { left, top, right: left + width, bottom: top + height };
      cover(context, camera, area);
      context.fillStyle = color;
    }
    clear(context);
    context.fill(new Path2D(tip.d));
  };
}

/** On a canvas, since a browser lays out and paints the page again whenever a path in an Svg changes. */
export function Tip({ wet, camera, color }: StrokeProps): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  useLayoutEffect(() => {
    const context = canvas.current?.getContext('2d');
    if (!context) return undefined;
    const paint = painterOf(context, camera, color);
    const follow = (): void => paint(wet.get()?.tip);
    follow();
    return wet.subscribe(follow);
  }, [wet, camera, color]);
  return <canvas ref={canvas} style={OWN_LAYER} />;
}
