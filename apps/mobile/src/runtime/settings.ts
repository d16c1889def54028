import * as v from 'valibot';
import { prefersImperial } from '@/device/locale';
import { definePreference } from '@/records/preferences';

export const unitSystem = definePreference(
  'units',
  v.picklist(['metric', 'imperial']),
  prefersImperial() ? 'imperial' : 'metric',
);
export const appearance = definePreference(
  'appearance',
  v.picklist(['system', 'light', 'dark']),
  'system',
);
/** Empty until the user names the device. */
export const chosenDeviceName = definePreference('deviceName', v.string(), '');
export const lastTool = definePreference('lastTool', v.string(), '');
export const pinnedTools = definePreference('pinnedTools', v.array(v.string()), [
  'scribbler',
  'light-meter',
  'g-meter',
]);
/** Empty for the address that the build was given. */
export const speedTestServer = definePreference('speedTestServer', v.string(), '');
