import { fitWithin } from '@/core/images/pixels';
import type { Bytes } from '@/device/files/types';
import { blankCanvas, decodePixels, encodeJpeg } from '@/device/images/dom/canvas';
import type { Jpeg } from '@/device/images/types';
import { makeBlackAndWhite } from '../pixels/blackAndWhite';
import { WHOLE_PHOTO, type Corners } from '../pixels/corners';
import { findPage, SEARCH_SIDE } from '../pixels/findPage';
import { pageSize, straighten } from '../pixels/straighten';
import type { Look } from '../scans.records';
import { PAGE, THUMBNAIL } from '../sizes';

async function findCorners({ bytes, width, height }: Jpeg): Promise<Corners | null> {
  return findPage(await decodePixels(bytes, SEARCH_SIDE / Math.max(width, height)));
}

interface CropOrder {
  photo: Jpeg;
  /** Found in the photo, unless given. */
  corners?: Corners;
  look: Look;
}

async function crop({
  photo,
  look,
  ...order
}: CropOrder): Promise<{ corners: Corners; page: Jpeg; thumbnail: Bytes }> {
  const corners = order.corners ?? (await findCorners(photo)) ?? WHOLE_PHOTO;
  const fullSize = pageSize(corners, photo);
  const size = fitWithin(fullSize, PAGE.side);
  const pixels = new ImageData(size.width, size.height);
  straighten(
    await decodePixels(
      photo.bytes,
      Math.min(1, PAGE.side / Math.max(fullSize.width, fullSize.height)),
    ),
    corners,
    pixels,
  );
  if (look === 'blackAndWhite') makeBlackAndWhite(pixels);

  const [page, small] = [blankCanvas(size), blankCanvas(fitWithin(size, THUMBNAIL.side))];
  page.putImageData(pixels, 0, 0);
  small.imageSmoothingQuality = 'high';
  small.drawImage(page.canvas, 0, 0, small.canvas.width, small.canvas.height);
  const { bytes: thumbnail } = await encodeJpeg(small, THUMBNAIL.quality);
  return { corners, page: await encodeJpeg(page, PAGE.quality), thumbnail };
}

export const jobs = { findCorners, crop };
