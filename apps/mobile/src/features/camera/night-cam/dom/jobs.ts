import type { Bytes } from '@/device/files/types';
import type { JobTools } from '@/device/hiddenPage/types';
import { blankCanvas, decodePixels, encodeJpeg } from '@/device/images/dom/canvas';
import { Stack } from '../stack';

export const jobs = {
  /** JPEG frames in, one brighter JPEG out. */
  async stack([first, ...rest]: [Bytes, ...Bytes[]], { progress }: JobTools): Promise<Bytes> {
    const picture = await decodePixels(first);
    const stack = new Stack(picture);
    for (const [done, frame] of rest.entries()) {
      stack.add(await decodePixels(frame));
      progress((done + 1) / rest.length);
    }
    const canvas = blankCanvas(picture);
    canvas.putImageData(new ImageData(stack.brightened(), picture.width), 0, 0);
    return (await encodeJpeg(canvas, 0.92)).bytes;
  },
};
