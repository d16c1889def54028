import { UserError } from '@/core/errors';
import { MOTION_FRAME_SIDE, MotionDetector } from '@/core/images/motion';
import type { Camera, Photo } from '@/device/camera/types';
import { files } from '@/device/files';

const LEAST_FREE_BYTES = 200e6;

export async function checkStorage(): Promise<void> {
  if ((await files.freeBytes()) < LEAST_FREE_BYTES)
    throw new UserError('Stopped, because storage is low. Free some space, then start again.');
}

/** Looks at one frame a call, and returns a photo when one is due. Make one for each watch. */
export function createWatcher(): (camera: Camera, sensitivity: number) => Promise<Photo | null> {
  let watched: Camera | undefined;
  let detector = new MotionDetector();

  return async (camera, sensitivity) => {
    const frame = await camera.grabPixels({ side: MOTION_FRAME_SIDE });
    if (camera !== watched) detector = new MotionDetector();
    watched = camera;
    if (!detector.sees(frame, sensitivity)) return null;
    await checkStorage();
    return camera.takePhoto();
  };
}
