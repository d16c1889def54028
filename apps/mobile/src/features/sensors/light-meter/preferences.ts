import * as v from 'valibot';
import { definePreference } from '@/records/preferences';
import { AlertRuleSchema, NO_ALERT, type AlertRule } from '../kit/alert/alertRule';
import { LAMP_IDS } from './plants/plants';
import { DESK_WORK, TaskSchema } from './room/tasks';

export const chosenView = definePreference(
  'lightView',
  v.picklist(['meter', 'room', 'photo', 'plants']),
  'meter',
);
export const chosenCamera = definePreference('lightCamera', v.picklist(['back', 'front']), 'back');
/** Whether to estimate from the camera on a phone that has a light sensor. */
export const prefersCamera = definePreference('lightPrefersCamera', v.boolean(), false);
/** What a mains lamp has shown of each camera. */
export const cameraTimings = definePreference(
  'lightCameraTimings',
  v.record(v.string(), v.object({ readoutS: v.number(), mainsHz: v.number() })),
  {},
);
/** The id of the calibration profile in use, for each source. */
export const chosenProfiles = definePreference(
  'lightProfiles',
  v.record(v.string(), v.string()),
  {},
);
export const holdDelayS = definePreference('lightHoldDelay', v.number(), 0);
/** Format 1 called the level `lux`. */
const FirstAlertSchema = v.pipe(
  v.object({ when: AlertRuleSchema.entries.when, lux: v.number() }),
  v.transform(({ when, lux }) => ({ ...NO_ALERT, when, level: lux })),
);
export const lightAlert = definePreference<AlertRule>(
  'lightAlert',
  v.union([FirstAlertSchema, AlertRuleSchema]),
  { ...NO_ALERT, level: 500 },
);
export const chosenTask = definePreference('lightTask', TaskSchema, DESK_WORK);
/** The survey under way. Every other is finished. */
export const openSurveyId = definePreference('lightSurvey', v.string(), '');
export const photoSettings = definePreference(
  'lightPhoto',
  v.object({
    priority: v.picklist(['aperture', 'shutter']),
    clicks: v.picklist([1, 2, 3]),
    iso: v.number(),
    aperture: v.number(),
    shutter: v.number(),
    filter: v.number(),
    compensation: v.number(),
    film: v.optional(v.string(), ''),
    camera: v.optional(v.string(), ''),
  }),
  {
    priority: 'aperture',
    clicks: 1,
    iso: 100,
    aperture: 6,
    shutter: 7,
    filter: 0,
    compensation: 0,
    film: '',
    camera: '',
  },
);
/** The roll that frames are logged on. Empty for none. */
export const loadedRollId = definePreference('lightRoll', v.string(), '');
export const chosenLamp = definePreference('lightLamp', v.picklist(LAMP_IDS), 'sun');
export const lightHours = definePreference('lightHours', v.number(), 12);
/** A recording shows how long the light was above this. */
export const recordingLevelLux = definePreference('lightRecordingLevel', v.number(), 1000);
