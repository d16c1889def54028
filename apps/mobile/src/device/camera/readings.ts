import type { Image } from 'react-native-nitro-image';
import { fitWithin, type Pixels } from '@/core/images/pixels';
import { pixelsOf } from '../images/nativeImage';
import type { Jpeg, JpegOrder } from '../images/types';
import { regionOf } from './common';
import type { PixelsOrder } from './types';

/** `made` collects the images derived from a frame or a still, to be freed with it. */
export type Reading<T> = (image: Image, made: Image[]) => Promise<T>;

async function shrunk(image: Image, side: number, made: Image[]): Promise<Image> {
  const { width, height } = fitWithin(image, side);
  const smaller = await image.resizeAsync(width, height);
  made.push(smaller);
  return smaller;
}

export const asPixels =
  ({ side, middle }: PixelsOrder): Reading<Pixels> =>
  async (image, made) => {
    const { x, y, width, height } = regionOf(image, middle);
    const part = middle ? await image.cropAsync(x, y, x + width, y + height) : image;
    if (middle) made.push(part);
    return pixelsOf(await shrunk(part, side, made));
  };

export const asJpeg =
  ({ side, quality }: JpegOrder): Reading<Jpeg> =>
  async (image, made) => {
    const fitted = await shrunk(image, side, made);
    const { buffer, width, height } = await fitted.toEncodedImageDataAsync(
      'jpg',
      Math.round(quality * 100),
    );
    return { bytes: new Uint8Array(buffer), width, height };
  };
