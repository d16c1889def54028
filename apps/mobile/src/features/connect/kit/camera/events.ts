import { liveEvent, reliableEvent } from '@toolkit/link/events';
import * as v from 'valibot';

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const side = v.pipe(count, v.minValue(1));

/** Its bytes are a JPEG. */
export const frame = liveEvent('frame', v.object({ sequence: count, width: side, height: side }));
/** `seen` is false while the viewer's picture is out of view. */
export const frameAck = liveEvent('frame-ack', v.object({ sequence: count, seen: v.boolean() }));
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
