import type { Area } from '@/device/raster/types';
import { byDepth, inkPaths, type InkPath } from '../ink/batches';
import { boxAround, cornersOf, grown, overlap, sizeOf, UNIT, type Box } from '../ink/geometry';
import type { Mark } from '../ink/mark';
import { pathOf } from '../ink/paths';
import type { TextLine } from '../ink/text';
import { marksOn, type Content } from '../sketch/content';
import { pageBox, placeOf } from '../sketch/layout';
import { inkOn, paperColor, rulingOf, textOn, type Paper, type Ruling } from '../sketch/paper';

/** A JPEG or PNG. */
export interface Picture {
  bytes: Uint8Array;
  type: string;
  box: Box;
}

/** What every format draws, bottom first, in paper units. */
export interface Scene {
  frame: Box;
  ground?: string;
  ruling?: Ruling;
  pictures?: Picture[];
  paths?: InkPath[];
  lines?: TextLine[];
}

const MARGIN = 16 * UNIT;
/** In points. The ruling of a larger drawing is thinned, as it is on screen. */
const WIDEST_RULED = 4000;

/** A notebook's page; or the drawing and a margin, or the photo's own edge, in whole points. No camera comes into it. */
export function frameOf(content: Content, on = 0): Box {
  const page = placeOf(content.pages, on)?.page;
  if (page) return pageBox(page);
  const [marks, { photo }] = [marksOn(content, on), content.setup];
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

export function pointsOf(box: Box): Area {
  const { width, height } = sizeOf(box);
  return { x: box.left / UNIT, y: box.top / UNIT, width: width / UNIT, height: height / UNIT };
}

/** The ink and text alone. On dark paper, ink is drawn again in its own colour where it lies on a picture. */
export function inkScene(
  frame: Box,
  marks: readonly Mark[],
  paper: Paper,
  pictures: readonly { box: Box }[] = [],
): Scene {
  const { highlight, ink, text, redaction } = byDepth(marks);
  const paths = inkPaths([...highlight, ...ink]).map((path) => ({
    ...path,
    color: inkOn(paper, path.color),
  }));
  const onPictures = (paper === 'dark' ? pictures : []).flatMap(({ box }, picture) =>
    inkPaths(ink.filter((mark) => overlap(box, mark.box) && !mark.within)).map((path, at) => ({
      ...path,
      clip: { id: `picture${picture}-${at}`, d: pathOf([cornersOf(box)]) },
    })),
  );
  return {
    frame,
    paths: [...paths, ...onPictures, ...inkPaths(redaction)],
    lines: textOn(paper, text, pictures),
  };
}

export function onPaper(scene: Scene, paper: Paper): Scene {
  const { width, height } = pointsOf(scene.frame);
  const zoom = Math.min(1, WIDEST_RULED / Math.max(width, height));
  return { ...scene, ground: paperColor(paper), ruling: rulingOf(paper, scene.frame, zoom) };
}
