import { useState } from 'react';
import type { Camera, Photo } from '@/device/camera/types';
import { haptic } from '@/device/haptics';
import { sharing } from '@/device/sharing';
import { ensurePermission } from '@/runtime/permissions';
import { notify } from '@/ui/notices';

export const SAVED = sharing.hasShareSheet ? 'Saved to photos' : 'Saved to downloads';

/** Moves a photo to the gallery. The caller has the `addPhotos` permission. */
export async function keepPhoto(photo: Photo): Promise<void> {
  await sharing.saveToGallery(photo);
  await photo.discard();
}

export interface Shutter {
  disabled: boolean;
  onPress: () => Promise<void>;
}

/** The props of a `ShutterBar` that runs one shot at a time. */
export function useShot(camera: Camera | null, shot: (camera: Camera) => Promise<void>): Shutter {
  const [busy, setBusy] = useState(false);
  return {
    disabled: busy || !camera,
    async onPress() {
      if (!camera) return;
      setBusy(true);
      await shot(camera).finally(() => setBusy(false));
    },
  };
}

/** A shot that goes to the gallery. Permission is asked first, so that none is taken and then lost. */
export function useShutter(
  camera: Camera | null,
  take: (camera: Camera) => Promise<Photo>,
): Shutter {
  return useShot(camera, async (open) => {
    if (!(await ensurePermission('addPhotos'))) return;
    await keepPhoto(await take(open));
    haptic('succeed');
    notify(SAVED);
  });
}
