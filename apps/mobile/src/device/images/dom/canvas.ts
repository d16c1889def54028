import type { Size } from '@/core/images/pixels';
import type { Bytes } from '../../files/types';
import type { Jpeg } from '../types';

export function blankCanvas({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('There is not enough memory for this image.');
  return context;
}

export async function encodeJpeg(
  { canvas }: OffscreenCanvasRenderingContext2D,
  quality: number,
): Promise<Jpeg> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return { bytes, width: canvas.width, height: canvas.height };
}

export async function decodePixels(bytes: Bytes, enlargement = 1): Promise<ImageData> {
  const bitmap = await createImageBitmap(new Blob([bytes]));
  const [width, height] = [bitmap.width * enlargement, bitmap.height * enlargement];
  const context = blankCanvas({ width, height });
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return context.getImageData(0, 0, width, height);
}
