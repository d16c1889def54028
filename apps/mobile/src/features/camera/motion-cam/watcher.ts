import { UserError } from '@/core/errors';
import type { Camera, Photo, PixelFrame } from '@/device/camera/types';
import { files } from '@/device/files';
import { hasMoved } from './motion';

const FRAME = { side: 64 };
/** For the hand that tapped Start to leave the phone. */
const SETTLE_S = 2;
const PAUSE_S = 3;
/** Against a frame this old, slow movement shows too. */
const MEMORY_S = 1;
const LEAST_FREE_BYTES = 200e6;

export async function checkStorage(): Promise<void> {
  if ((await files.freeBytes()) < LEAST_FREE_BYTES)
    throw new UserError('Stopped, because storage is low. Free some space, then start again.');
}

/** Looks at one frame a call, and returns a photo when one is due. Make one for each watch. */
export function createWatcher(): (camera: Camera, sensitivity: number) => Promise<Photo | null> {
  let watched: Camera | undefined;
  let reference: PixelFrame | undefined;
  let quietUntil = 0;

  return async (camera, sensitivity) => {
    const frame = await camera.grabPixels(FRAME);
    if (camera !== watched) quietUntil = frame.time + SETTLE_S;
    watched = camera;
    const before = frame.time < quietUntil ? undefined : reference;
    if (!before || frame.time - before.time > MEMORY_S) reference = frame;
    if (!before || !hasMoved(before, frame, sensitivity)) return null;
    quietUntil = frame.time + PAUSE_S;
    await checkStorage();
    return camera.takePhoto();
  };
}
