import type { Size } from '@/core/images/pixels';
import { clamp } from '@/core/numbers/format';
import { boxAround, middleOf, overlap, sizeOf, UNIT, type Box } from '../ink/geometry';
import { marksOn, type Content, type Page } from '../sketch/content';
import { layoutOf } from '../sketch/layout';
import { fitted, inView, type Camera } from './camera';

// In points of the screen.
/** What the floating controls take from the canvas. */
const CONTROLS = { width: 48, height: 300, top: 112, bottom: 170 };
/** A notebook scrolls this much further at each end, to clear a notch or a second bar. */
const OVERSCROLL = 64;
const PAGE_MARGIN = 6;
const FIT_ZOOM = 3;
/** Zoomed out further, a notebook would draw too many pages at once. */
const NARROWEST_SHARE = 0.4;

function thingsIn(content: Content): readonly { box: Box }[] {
  const [{ photo }, marks] = [content.setup, marksOn(content, 0)];
  return photo ? [photo, ...marks] : marks;
}

/** Whether there is a drawing on unbounded paper, and none of it in view. */
export function isOutOfSight(content: Content, camera: Camera): boolean {
  if (content.pages.length > 0 || camera.width === 0) return false;
  const [things, view] = [thingsIn(content), inView(camera)];
  return things.length > 0 && !things.some(({ box }) => overlap(view, box));
}

/** Shows the whole of unbounded paper's drawing. A photo may fill the width. */
export function showingAll(camera: Camera, content: Content): Camera {
  const things = thingsIn(content);
  if (things.length === 0) return { ...camera, x: 0, y: 0, zoom: 1 };
  const room = {
    width: camera.width - (content.setup.photo ? 0 : CONTROLS.width),
    height: Math.max(camera.height - CONTROLS.height, camera.height / 2),
  };
  return fitted(camera, boxAround(things), room, FIT_ZOOM);
}

/** The zoom at which a page fills the canvas's width. */
export function widthZoom({ width }: Size, page: Box): number {
  return ((width - 2 * PAGE_MARGIN) * UNIT) / sizeOf(page).width;
}

/** Puts a page's top under the bar. One too short to reach the middle from there is centred. */
function heightAtTop({ height, zoom }: Camera, page: Box): number {
  const y = page.top + ((height / 2 - CONTROLS.top) * UNIT) / zoom;
  return y < page.bottom ? y : middleOf(page).y;
}

export function showingPage(camera: Camera, page: Box): Camera {
  const zoomed = { ...camera, x: 0, zoom: widthZoom(camera, page) };
  return { ...zoomed, y: heightAtTop(zoomed, page) };
}

export function leastZoom(canvas: Size, pages: readonly Page[]): number | undefined {
  return pages.length > 0 ? NARROWEST_SHARE * widthZoom(canvas, layoutOf(pages).box) : undefined;
}

/** The nearest view that has not left a notebook's pages. */
export function onPages(camera: Camera, pages: readonly Page[]): Camera {
  const { places, box } = layoutOf(pages);
  const [first, last] = [places[0]?.box, places[places.length - 1]?.box];
  if (!first || !last) return camera;
  const pixel = UNIT / camera.zoom;
  const spare = Math.max(0, box.right + (PAGE_MARGIN - camera.width / 2) * pixel);
  const top = heightAtTop(camera, first) - OVERSCROLL * pixel;
  const end = last.bottom - (camera.height / 2 - CONTROLS.bottom - OVERSCROLL) * pixel;
  const bottom = Math.max(top, end, middleOf(last).y, heightAtTop(camera, last));
  return { ...camera, x: clamp(camera.x, -spare, spare), y: clamp(camera.y, top, bottom) };
}
