import type { Size } from '@/core/images/pixels';
import { files } from '@/device/files';
import type { LocalFile } from '@/device/files/types';
import { newId } from '@/device/ids';
import { images } from '@/device/images';
import { UNIT, type Box, type Point } from '../../kit/ink/geometry';

/** A 12 megapixel photo keeps every pixel. */
const PHOTO = { side: 4032, quality: 0.9 };
/** A photo's longer side on the paper, in points. */
const PHOTO_POINTS = 600;

/** Keeps a picture in a drawing's folder, and gives it a box about `middle` that fits `room`, in whole points. */
export async function storePhoto(
  source: LocalFile,
  folder: string,
  middle: Point,
  room: Size = { width: PHOTO_POINTS * UNIT, height: PHOTO_POINTS * UNIT },
): Promise<{ file: string; box: Box }> {
  const { bytes, ...pixels } = await images.uprightJpeg(source, PHOTO);
  const file = `photo-${newId()}.jpg`;
  await files.write(`${folder}/${file}`, bytes);
  const scale = Math.min(room.width / pixels.width, room.height / pixels.height);
  const rounded = (length: number): number => Math.round(length / UNIT) * UNIT;
  const [width, height] = [
    rounded(pixels.width * scale) || UNIT,
    rounded(pixels.height * scale) || UNIT,
  ];
  const [left, top] = [rounded(middle.x - width / 2), rounded(middle.y - height / 2)];
  return { file, box: { left, top, right: left + width, bottom: top + height } };
}
