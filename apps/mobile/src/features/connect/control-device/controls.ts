import type { Clock } from '@toolkit/link';
import { reliableEvent } from '@toolkit/link/events';
import * as v from 'valibot';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import { SharedCamera } from '../kit/camera/sharedCamera';

export const control = reliableEvent(
  'control',
  v.object({ action: v.picklist(['shutter', 'switch', 'torch']) }),
);

export function controlledCamera(meeting: Meeting, clock: Clock): SharedCamera {
  const camera = new SharedCamera(meeting, clock);
  meeting.on(control, ({ action }) => {
    if (action === 'shutter') camera.queuePhoto();
    else if (action === 'switch') camera.switchFacing();
    else void camera.toggleTorch();
  });
  return camera;
}
