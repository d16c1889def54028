import { applyPalette, GIFEncoder, quantize } from 'gifenc';
import type { Bytes } from '../../files/types';
import type { JobTools } from '../../hiddenPage/types';
import { blankCanvas } from '../../images/dom/canvas';
import { gifDelays } from '../limits';
import type { GifOrder, PngOrder } from '../types';

type Surface = OffscreenCanvasRenderingContext2D;

const INNER_IMAGE_MS = 250;

async function draw(svg: string, surface: Surface): Promise<void> {
  const image = new Image();
  image.src = URL.createObjectURL(new Blob([svg], { type: 'image/svg+xml' }));
  try {
    await image.decode();
    if (svg.includes('<image')) {
      // WebKit starts to decode a picture inside an SVG only when that is first drawn.
      blankCanvas({ width: 1, height: 1 }).drawImage(image, 0, 0, 1, 1);
      await new Promise((resolve) => setTimeout(resolve, INNER_IMAGE_MS));
    }
    surface.drawImage(image, 0, 0, surface.canvas.width, surface.canvas.height);
  } finally {
    URL.revokeObjectURL(image.src);
  }
}

export const jobs = {
  async png(order: PngOrder): Promise<Bytes> {
    const surface = blankCanvas(order);
    await draw(order.svg, surface);
    return new Uint8Array(await (await surface.canvas.convertToBlob()).arrayBuffer());
  },

  async gif(order: GifOrder, { progress }: JobTools): Promise<Bytes> {
    const { width, height, frames } = order;
    const delays = gifDelays(frames.map(({ durationMs }) => durationMs));
    const encoder = GIFEncoder();
    const surface = blankCanvas(order);
    const kept: (Surface | undefined)[] = [];
    surface.fillStyle = 'white';
    for (const [index, { layers }] of frames.entries()) {
      surface.fillRect(0, 0, width, height);
      for (const [level, { keep, show }] of layers.entries()) {
        if (keep) await draw(keep, (kept[level] ??= blankCanvas(order)));
        if (kept[level]) surface.drawImage(kept[level].canvas, 0, 0);
        if (show) await draw(show, surface);
      }
      const { data } = surface.getImageData(0, 0, width, height);
      const palette = quantize(data, 256);
      const delay = delays[index] ?? 0;
      encoder.writeFrame(applyPalette(data, palette), width, height, { palette, delay });
      progress((index + 1) / frames.length);
    }
    encoder.finish();
    return encoder.bytes();
  },
};
