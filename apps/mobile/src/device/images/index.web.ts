import { fromByteArray } from 'base64-js';
import { fitWithin } from '@/core/images/pixels';
import { blankCanvas, decodePixels, encodeJpeg } from './dom/canvas';
import { checkImageSize } from './limits';
import { unreadableImage, type Images } from './types';

export const images: Images = {
  async uprightJpeg(photo, { side, quality, ground = 1 }) {
    await checkImageSize(photo);
    const blob = await (await fetch(photo.uri())).blob();
    const bitmap = await createImageBitmap(blob).catch(() => {
      throw unreadableImage(photo);
    });
    const size = fitWithin(bitmap, side);
    const context = blankCanvas(size);
    context.fillStyle = `hsl(0 0% ${ground * 100}%)`;
    context.fillRect(0, 0, size.width, size.height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, size.width, size.height);
    bitmap.close();
    return encodeJpeg(context, quality);
  },
  decodeJpeg: ({ bytes }) => decodePixels(bytes),
  jpegUri: (bytes) => `data:image/jpeg;base64,${fromByteArray(bytes)}`,
};
