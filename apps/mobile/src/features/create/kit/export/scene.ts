import type { Size } from '@/core/images/pixels';
import { byDepth, inkPaths, type InkPath } from '../ink/batches';
import { boxAround, grown, sizeOf, UNIT, type Box } from '../ink/geometry';
import type { Mark } from '../ink/mark';
import { inkOn, paperColor, rulingOf, type Paper, type Ruling } from '../sketch/paper';
import type { Content } from '../sketch/Sketch';

/** What every format draws, bottom first, in paper units. */
export interface Scene {
  frame: Box;
  ground?: string;
  ruling?: Ruling;
  photo?: { jpeg: Uint8Array; box: Box };
  paths: InkPath[];
}

const MARGIN = 16 * UNIT;
/** In points. The ruling of a larger drawing is thinned, as it is on screen. */
const WIDEST_RULED = 4000;

/** The drawing and a margin, or the photo's own edge, in whole points. No camera comes into it. */
export function frameOf({ marks, setup: { photo } }: Content): Box {
  const ink = boxAround(marks);
  const [edge, padded] = [photo?.box, grown(ink, MARGIN)];
  const box = edge
    ? {
        left: ink.left < edge.left ? padded.left : edge.left,
        top: ink.top < edge.top ? padded.top : edge.top,
        right: ink.right > edge.right ? padded.right : edge.right,
        bottom: ink.bottom > edge.bottom ? padded.bottom : edge.bottom,
      }
    : marks.length > 0
      ? padded
      : { left: -MARGIN, top: -MARGIN, right: MARGIN, bottom: MARGIN };
  const down = (value: number): number => Math.floor(value / UNIT) * UNIT;
  return {
    left: down(box.left),
    top: down(box.top),
    right: -down(-box.right),
    bottom: -down(-box.bottom),
  };
}

export function pointsOf(frame: Box): Size {
  const { width, height } = sizeOf(frame);
  return { width: width / UNIT, height: height / UNIT };
}

/** The ink alone. */
export function inkScene(frame: Box, marks: readonly Mark[], paper: Paper): Scene {
  const paths = inkPaths(byDepth(marks).flat());
  return { frame, paths: paths.map((path) => ({ ...path, color: inkOn(paper, path.color) })) };
}

export function onPaper(scene: Scene, paper: Paper, photo?: Scene['photo']): Scene {
  const { width, height } = pointsOf(scene.frame);
  const zoom = Math.min(1, WIDEST_RULED / Math.max(width, height));
  return { ...scene, ground: paperColor(paper), ruling: rulingOf(paper, scene.frame, zoom), photo };
}
