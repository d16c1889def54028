import type { Image } from 'react-native-nitro-image';
import type { CameraController, CameraPhotoOutput } from 'react-native-vision-camera';
import { readExposureTags } from '@/core/images/exposureTags';
import type { Reading } from './readings';
import type { Exposure, Metered } from './types';

const NEAR_LIMIT = 1.05;

/** Only iOS tells it. Android's controller gives 0 for each. */
export function liveExposure(controller: CameraController): Exposure | null {
  const { iso, exposureDuration: seconds } = controller;
  if (!(iso > 0 && seconds > 0)) return null;
  const atLimit =
    iso * NEAR_LIMIT >= controller.maxISO ||
    (iso <= controller.minISO * NEAR_LIMIT &&
      seconds <= controller.minExposureDuration * NEAR_LIMIT);
  return { iso, seconds, aperture: controller.device.lensAperture, onTarget: !atLimit };
}

/** A silent still that never leaves memory, with the exposure in its EXIF. */
export async function meterStill<T>(
  output: CameraPhotoOutput,
  read: Reading<T>,
): Promise<Metered<T>> {
  const still = await output.capturePhoto({ flashMode: 'off', enableShutterSound: false }, {});
  const made: Image[] = [];
  try {
    // These bytes are the still's own buffer, which is gone once it is disposed of.
    const tags = await readExposureTags(new Uint8Array(await still.getFileDataAsync()));
    const image = await still.toImageAsync();
    made.push(image);
    const exposure = tags && { ...tags, onTarget: false };
    return { ...(await read(image, made)), time: still.timestamp, exposure };
  } finally {
    for (const each of [...made, still]) each.dispose();
  }
}
