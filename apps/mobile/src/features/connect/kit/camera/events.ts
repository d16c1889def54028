import { liveEvent, reliableEvent } from '@toolkit/link/events';
import * as v from 'valibot';

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** Its bytes are a JPEG. */
export const frame = liveEvent('frame', v.object({ sequence: count, width: count, height: count }));
export const frameAck = liveEvent('frame-ack', v.object({ sequence: count }));
export const cameraState = reliableEvent(
  'camera-state',
  v.object({
    ready: v.boolean(),
    facing: v.picklist(['back', 'front']),
    torch: v.boolean(),
    hasTorch: v.boolean(),
    canSwitch: v.boolean(),
  }),
);
export const cameraFault = reliableEvent(
  'camera-fault',
  v.object({ fault: v.picklist(['no-torch', 'photo-failed']) }),
);
export const snapshot = reliableEvent('snapshot', v.object({}));
export const control = reliableEvent(
  'control',
  v.object({ action: v.picklist(['shutter', 'switch', 'torch']) }),
);
