import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { fromByteArray } from 'react-native-quick-base64';
import { fitWithin } from '@/core/images/pixels';
import type { Bytes, LocalFile } from '../files/types';
import { checkImageSize } from './limits';
import { pixelsOf } from './nativeImage';
import { isOpaque, unreadableImage, type Images, type JpegOrder, type PhotoOrder } from './types';

const nitroImages = (): (typeof import('react-native-nitro-image'))['Images'] =>
  (require('react-native-nitro-image') as typeof import('react-native-nitro-image')).Images;

/** The library applies the EXIF rotation as it loads. */
async function shrink(
  photo: LocalFile,
  { side, quality }: JpegOrder,
  format: SaveFormat,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(photo.uri());
  const held: { release: () => void }[] = [context];
  try {
    const whole = await context.renderAsync().catch(() => {
      throw unreadableImage(photo);
    });
    held.push(whole);
    const fitted = await context.resize(fitWithin(whole, side)).renderAsync();
    held.push(fitted);
    return await fitted.saveAsync({ format, compress: quality });
  } finally {
    for (const each of held) each.release();
  }
}

/** Android's JPEG encoder turns clear pixels black, which would hide black print. */
async function onGround(
  { uri, width, height }: ImageResult,
  { quality, ground = 1 }: PhotoOrder,
): Promise<Bytes> {
  const nitro = nitroImages();
  const paper = nitro.createBlankImage(width, height, true, {
    r: ground,
    g: ground,
    b: ground,
    a: 1,
  });
  const print = await nitro.loadFromFileAsync(decodeURIComponent(uri.replace('file://', '')));
  const page = await paper.renderIntoAsync(print, 0, 0, width, height);
  const { buffer } = await page.toEncodedImageDataAsync('jpg', quality * 100);
  for (const image of [paper, print, page]) image.dispose();
  return new Uint8Array(buffer);
}

export const images: Images = {
  async uprightJpeg(photo, order) {
    await checkImageSize(photo);
    const opaque = isOpaque(photo);
    const saved = await shrink(photo, order, opaque ? SaveFormat.JPEG : SaveFormat.PNG);
    const file = new File(saved.uri);
    try {
      const bytes = await (opaque ? file.bytes() : onGround(saved, order));
      return { bytes, width: saved.width, height: saved.height };
    } finally {
      file.delete();
    }
  },
  async decodeJpeg({ bytes, width, height }) {
    const encoded = { buffer: bytes.slice().buffer, width, height, imageFormat: 'jpg' } as const;
    const image = await nitroImages().loadFromEncodedImageDataAsync(encoded);
    return pixelsOf(image).finally(() => image.dispose());
  },
  jpegUri: (bytes) => `data:image/jpeg;base64,${fromByteArray(bytes)}`,
};
