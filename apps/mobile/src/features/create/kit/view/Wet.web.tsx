import { useLayoutEffect, useRef, useSyncExternalStore, type ReactElement } from 'react';
import { toScreen, type Camera } from '../editor/camera';
import type { WetPiece } from '../editor/wetInk';
import { UNIT } from '../ink/geometry';
import { HIGHLIGHT_OPACITY } from '../ink/mark';
import { inkOn } from '../sketch/paper';
import type { WetProps } from './Wet';

/** Gives what makes a canvas show a list of pieces. It paints only those added since, if that is all that changed. */
function painterOf(
  canvas: HTMLCanvasElement,
  camera: Camera,
  color: string,
): (pieces: readonly WetPiece[]) => void {
  const ratio = window.devicePixelRatio;
  [canvas.width, canvas.height] = [camera.width * ratio, camera.height * ratio];
  const context = canvas.getContext('2d');
  const { x, y } = toScreen(camera, { x: 0, y: 0 });
  const scale = (camera.zoom * ratio) / UNIT;
  let painted: readonly WetPiece[] = [];
  return (pieces) => {
    if (!context || pieces === painted) return;
    const last = painted.length - 1;
    if (pieces[last] !== painted[last]) {
      context.resetTransform();
      context.clearRect(0, 0, canvas.width, canvas.height);
      painted = [];
    }
    context.setTransform(scale, 0, 0, scale, x * ratio, y * ratio);
    context.fillStyle = color;
    for (const { d } of pieces.slice(painted.length)) context.fill(new Path2D(d));
    painted = pieces;
  };
}

/** On canvases, since a browser lays out and paints the page again whenever a path in an Svg changes. */
export function Wet({ wet, highlight, camera, paper }: WetProps): ReactElement | null {
  const color = useSyncExternalStore(wet.subscribe, () => {
    const ink = wet.get();
    return ink?.highlight === highlight ? inkOn(paper, ink.color) : null;
  });
  const laid = useRef<HTMLCanvasElement>(null);
  const tip = useRef<HTMLCanvasElement>(null);

  useLayoutEffect(() => {
    if (!color || !laid.current || !tip.current) return undefined;
    const paintLaid = painterOf(laid.current, camera, color);
    const paintTip = painterOf(tip.current, camera, color);
    function paint(): void {
      const ink = wet.get();
      if (!ink) return;
      paintLaid(ink.laid);
      paintTip([ink.tip]);
    }
    paint();
    return wet.subscribe(paint);
  }, [wet, camera, color]);

  if (!color) return null;
  const fill = { position: 'absolute', width: camera.width, height: camera.height } as const;
  return (
    <div style={{ ...fill, opacity: highlight ? HIGHLIGHT_OPACITY : 1 }}>
      <canvas ref={laid} style={fill} />
      <canvas ref={tip} style={fill} />
    </div>
  );
}
