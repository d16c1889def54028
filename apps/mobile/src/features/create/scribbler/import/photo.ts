import type { Size } from '@/core/images/pixels';
import { files } from '@/device/files';
import type { Bytes, LocalFile } from '@/device/files/types';
import { newId } from '@/device/ids';
import { images } from '@/device/images';
import { cutOutPng } from '@/device/raster';
import { UNIT, type Box, type Point } from '../../kit/ink/geometry';

/** A 12 megapixel photo keeps every pixel. */
const PHOTO = { side: 4032, quality: 0.9 };
/** A photo's longer side on the paper, in points. */
const PHOTO_POINTS = 600;
/** A PDF's export unpacks a PNG in JavaScript, so it is kept smaller than a photo. */
const CUT_OUT_SIDE = 1200;

interface Placing {
  /** What its box must fit. */
  room?: Size;
  /** A stamp or signature with no background stays so. Otherwise it is laid on white. */
  keepClear?: boolean;
}

async function cutOutOf(source: LocalFile): Promise<Bytes | null> {
  if (!/^image\/(png|webp|gif)$/.test(source.mimeType)) return null;
  return cutOutPng({ picture: await source.read(0, source.size), side: CUT_OUT_SIDE });
}

/** Keeps a picture in a drawing's folder, and gives it a box about `middle`, in whole points. */
export async function storePhoto(
  source: LocalFile,
  folder: string,
  middle: Point,
  { room = { width: PHOTO_POINTS * UNIT, height: PHOTO_POINTS * UNIT }, keepClear }: Placing = {},
): Promise<{ file: string; box: Box }> {
  const { bytes, ...pixels } = await images.uprightJpeg(source, PHOTO);
  const cutOut = keepClear ? await cutOutOf(source) : null;
  const file = `photo-${newId()}.${cutOut ? 'png' : 'jpg'}`;
  await files.write(`${folder}/${file}`, cutOut ?? bytes);
  const scale = Math.min(room.width / pixels.width, room.height / pixels.height);
  const rounded = (length: number): number => Math.round(length / UNIT) * UNIT;
  const [width, height] = [
    rounded(pixels.width * scale) || UNIT,
    rounded(pixels.height * scale) || UNIT,
  ];
  const [left, top] = [rounded(middle.x - width / 2), rounded(middle.y - height / 2)];
  return { file, box: { left, top, right: left + width, bottom: top + height } };
}
