import { turnedSize, type Size } from '@/core/images/pixels';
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

/** A picture that is turned grows to keep its corners, on a ground of the given colour. */
export async function decodePixels(
  bytes: Bytes,
  scale = 1,
  { degrees = 0, ground = 'white' } = {},
): Promise<ImageData> {
  const bitmap = await createImageBitmap(new Blob([bytes]));
  const [across, down] = [bitmap.width * scale, bitmap.height * scale];
  const radians = (degrees * Math.PI) / 180;
  const { width, height } = turnedSize({ width: across, height: down }, radians);
  const context = blankCanvas({ width, height });
  context.fillStyle = ground;
  context.fillRect(0, 0, width, height);
  // Shrunk far by the quick method, a picture keeps all its grain.
  if (scale < 0.5) context.imageSmoothingQuality = 'high';
  context.translate(width / 2, height / 2);
  context.rotate(radians);
  context.drawImage(bitmap, -across / 2, -down / 2, across, down);
  bitmap.close();
  return context.getImageData(0, 0, width, height);
}
