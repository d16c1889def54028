import { applyPalette, GIFEncoder, quantize } from 'gifenc';
import { sleep } from '@/core/async';
import { fitWithin } from '@/core/images/pixels';
import type { Bytes } from '../../files/types';
import type { JobTools } from '../../hiddenPage/types';
import { blankCanvas } from '../../images/dom/canvas';
import { gifDelays } from '../limits';
import type {
  BlackOutOrder,
  CutOutOrder,
  GifOrder,
  PngOrder,
  TextLines,
  TextOrder,
} from '../types';
import { wrap } from '../../pdf/pages';
import { paintBlack } from './paintBlack';

type Surface = OffscreenCanvasRenderingContext2D;

const INNER_IMAGE_MS = 250;
const LEAVE_IN_PLACE = 1;
const JPEG_QUALITY = 0.92;
/** A screenshot's round corners and shadow come to less. */
const CUT_OUT_CLEAR_SHARE = 1 / 3;

async function decoded(picture: Bytes, side = Infinity): Promise<Surface> {
  const bitmap = await createImageBitmap(new Blob([picture]));
  const { width, height } = fitWithin(bitmap, side);
  const surface = blankCanvas({ width, height });
  surface.imageSmoothingQuality = 'high';
  surface.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return surface;
}

async function encoded({ canvas }: Surface, type = 'image/png'): Promise<Bytes> {
  const blob = await canvas.convertToBlob({ type, quality: JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

async function draw(svg: string, surface: Surface): Promise<void> {
  const image = new Image();
  image.src = URL.createObjectURL(new Blob([svg], { type: 'image/svg+xml' }));
  try {
    await image.decode();
    if (svg.includes('<image')) {
      // WebKit starts to decode a picture inside an SVG only when that is first drawn.
      blankCanvas({ width: 1, height: 1 }).drawImage(image, 0, 0, 1, 1);
      await sleep(INNER_IMAGE_MS);
    }
    surface.drawImage(image, 0, 0, surface.canvas.width, surface.canvas.height);
  } finally {
    URL.revokeObjectURL(image.src);
  }
}

/** Only the pixels that changed get a colour; the rest get the palette's last entry, which is clear. */
function changesFrom(
  previous: Uint32Array,
  pixels: Uint32Array,
): { indexed: Uint8Array; palette: number[][] } {
  const places: number[] = [];
  for (let at = 0; at < pixels.length; at++) if (pixels[at] !== previous[at]) places.push(at);
  const changed = new Uint32Array(places.length);
  places.forEach((at, index) => (changed[index] = pixels[at]!));
  const rgba = new Uint8ClampedArray(changed.buffer);
  const colors = places.length > 0 ? quantize(rgba, 255) : [[0, 0, 0]];
  const indexed = new Uint8Array(pixels.length).fill(colors.length);
  applyPalette(rgba, colors).forEach((color, index) => (indexed[places[index]!] = color));
  return { indexed, palette: [...colors, [0, 0, 0]] };
}

export const jobs = {
  async png(order: PngOrder): Promise<Bytes> {
    const surface = blankCanvas(order);
    await draw(order.svg, surface);
    return encoded(surface);
  },

  async blackOut({ picture, type, area, boxes }: BlackOutOrder): Promise<Bytes> {
    const surface = await decoded(picture);
    paintBlack(surface, area, boxes);
    return encoded(surface, type);
  },

  async cutOut({ picture, side }: CutOutOrder): Promise<Bytes | null> {
    const surface = await decoded(picture, side);
    const { width, height } = surface.canvas;
    const { data } = surface.getImageData(0, 0, width, height);
    let clear = 0;
    for (let at = 3; at < data.length; at += 4) if (data[at]! < 128) clear++;
    return clear > CUT_OUT_CLEAR_SHARE * width * height ? encoded(surface) : null;
  },

  async wrap({ text, font, width }: TextOrder): Promise<TextLines> {
    const surface = blankCanvas({ width: 1, height: 1 });
    surface.font = font;
    const widthOf = (line: string): number => surface.measureText(line).width;
    const lines = wrap(text, (line) => widthOf(line) <= width);
    return { lines, width: Math.max(...lines.map(widthOf)) };
  },

  async gif(order: GifOrder, { progress }: JobTools): Promise<Bytes> {
    const { width, height, frames } = order;
    const delays = gifDelays(frames.map(({ durationMs }) => durationMs));
    const encoder = GIFEncoder();
    const surface = blankCanvas(order);
    const kept: (Surface | undefined)[] = [];
    let previous = new Uint32Array(width * height);
    surface.fillStyle = 'white';
    for (const [index, { layers }] of frames.entries()) {
      surface.fillRect(0, 0, width, height);
      for (const [level, { keep, show }] of layers.entries()) {
        if (keep) await draw(keep, (kept[level] ??= blankCanvas(order)));
        if (kept[level]) surface.drawImage(kept[level].canvas, 0, 0);
        if (show) await draw(show, surface);
      }
      const pixels = new Uint32Array(surface.getImageData(0, 0, width, height).data.buffer);
      const { indexed, palette } = changesFrom(previous, pixels);
      previous = pixels;
      encoder.writeFrame(indexed, width, height, {
        palette,
        delay: delays[index] ?? 0,
        transparent: index > 0,
        transparentIndex: palette.length - 1,
        dispose: LEAVE_IN_PLACE,
      });
      progress((index + 1) / frames.length);
    }
    encoder.finish();
    return encoder.bytes();
  },
};
