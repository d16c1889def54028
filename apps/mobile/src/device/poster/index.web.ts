import { fitWithin } from '@/core/images/pixels';
import type { Bytes, LocalFile } from '../files/types';
import { blankCanvas, encodeJpeg } from '../images/dom/canvas';
import type { JpegOrder } from '../images/types';

const PATIENCE_MS = 5000;

export async function videoPoster(source: LocalFile, { side, quality }: JpegOrder): Promise<Bytes> {
  const video = Object.assign(document.createElement('video'), { muted: true, preload: 'auto' });
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    await new Promise((resolve, reject) => {
      const fail = (): void => reject(new Error('The video could not be read.'));
      timer = setTimeout(fail, PATIENCE_MS);
      video.onerror = fail;
      // Only a seek is sure to leave a frame that can be drawn.
      video.onloadeddata = () => (video.currentTime = 0.01);
      video.onseeked = resolve;
      video.src = source.uri();
    });
    const size = fitWithin({ width: video.videoWidth, height: video.videoHeight }, side);
    const context = blankCanvas(size);
    context.drawImage(video, 0, 0, size.width, size.height);
    return (await encodeJpeg(context, quality)).bytes;
  } finally {
    clearTimeout(timer);
    video.removeAttribute('src');
    video.load();
  }
}
