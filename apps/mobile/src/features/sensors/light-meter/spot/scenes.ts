import { readExposureTags, type ExposureSettings } from '@/core/images/exposureTags';
import type { Camera } from '@/device/camera/types';
import type { LocalFile } from '@/device/files/types';
import { images } from '@/device/images';
import type { Jpeg } from '@/device/images/types';
import { noExposure } from '../reading/cameraEstimate';
import { readAverage, type Scene, type SpotReading } from './spots';

/** It is held in memory only. */
export interface ShownScene extends Scene {
  uri: string;
  /** The camera's picture fills the viewfinder as its preview did, and a photo shows whole. */
  fit: 'cover' | 'contain';
  average: SpotReading;
}

export const SCENE_PICTURE = { side: 800, quality: 0.92 };
/** A photo's tags lie at its start. */
const TAGS_WITHIN_BYTES = 4e6;

async function sceneOf(
  jpeg: Jpeg,
  exposure: ExposureSettings,
  gain: number,
  fit: ShownScene['fit'],
): Promise<ShownScene> {
  const scene = { pixels: await images.decodeJpeg(jpeg), exposure, gain };
  return { ...scene, uri: images.jpegUri(jpeg.bytes), fit, average: readAverage(scene) };
}

export async function sceneFromCamera(camera: Camera, gain: number): Promise<ShownScene> {
  const { exposure, ...jpeg } = await camera.meterJpeg(SCENE_PICTURE);
  if (!exposure) throw noExposure();
  return sceneOf(jpeg, exposure, gain, 'cover');
}

/** Null for a photo without exposure tags. */
export async function sceneFromPhoto(photo: LocalFile): Promise<ShownScene | null> {
  const jpeg = await images.uprightJpeg(photo, SCENE_PICTURE);
  const opening = await photo.read(0, Math.min(photo.size, TAGS_WITHIN_BYTES));
  const exposure = await readExposureTags(opening);
  return exposure && sceneOf(jpeg, exposure, 1, 'contain');
}
