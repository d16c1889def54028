import { liveEvent, reliableEvent, type PayloadOf } from '@toolkit/link/events';
import * as v from 'valibot';

const percent = v.pipe(v.number(), v.minValue(0), v.maxValue(100));

export const snapshot = reliableEvent('snapshot', v.object({}));
/** Either way. Its bytes are 16 kHz, 16-bit little-endian mono samples. */
export const sound = liveEvent('cctv-audio', v.object({}));

export const status = reliableEvent(
  'cctv-status',
  v.object({
    sound: v.picklist(['off', 'on', 'failed']),
    /** The watcher may leave and come back unasked. */
    mayReturn: v.boolean(),
    battery: v.nullable(v.object({ percent, pluggedIn: v.boolean() })),
  }),
);
export type CameraStatus = PayloadOf<typeof status>;
export const FIRST_STATUS: CameraStatus = { sound: 'off', mayReturn: false, battery: null };

/** What the watcher wants to be alerted to. */
export const alertSettings = reliableEvent(
  'cctv-alert-settings',
  v.object({ noise: v.boolean(), movement: v.boolean(), sensitivity: percent }),
);
export type AlertSettings = PayloadOf<typeof alertSettings>;
export const NO_ALERTS: AlertSettings = { noise: false, movement: false, sensitivity: 60 };

/** `at` is in epoch milliseconds. Its bytes are a JPEG of that moment, if the camera gave one. */
export const alert = reliableEvent(
  'cctv-alert',
  v.object({
    cause: v.picklist(['noise', 'movement']),
    at: v.pipe(v.number(), v.minValue(0), v.maxValue(1e14)),
  }),
);
export type AlertCause = PayloadOf<typeof alert>['cause'];
