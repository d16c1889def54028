import * as v from 'valibot';
import { definePreference } from '@/records/preferences';
import { VectorSchema } from '../kit/calibration.records';
import { StartLineSchema } from './laps/startLine';
import { CATEGORIES } from './live/flightGauge';
import { GoalSchema } from './runs/goal';

export const TOOL = 'g-meter';

export const VIEWS = [
  { value: 'total', label: 'Total' },
  { value: 'drive', label: 'Drive' },
  { value: 'runs', label: 'Runs' },
  { value: 'flight', label: 'Flight' },
] as const;
/** The views that have a gauge. */
export type ViewName = Exclude<(typeof VIEWS)[number]['value'], 'runs'>;

/** The key of the stored calibration. */
export const SENSOR = 'accelerometer';
/** In Hz, with 0 for raw. */
export const CORNERS = [0, 2, 5, 10] as const;

export const filterName = (corner: number): string =>
  corner ? `${corner} Hz filter` : 'No filter';

const corner = v.picklist(CORNERS);
const level = v.nullable(v.number());

export const shownView = definePreference(
  'gMeter.view',
  v.picklist(VIEWS.map(({ value }) => value)),
  'total',
);
export const corners = definePreference(
  'gMeter.corners',
  v.object({ total: corner, drive: corner, flight: corner }),
  { total: 0, drive: 2, flight: 5 },
);
export const gravityShown = definePreference('gMeter.gravity', v.boolean(), true);
/** In g. Flight's alarm sounds at its limits. */
export const alarms = definePreference(
  'gMeter.alarms',
  v.object({ total: level, drive: level, flight: v.boolean() }),
  { total: null, drive: null, flight: true },
);
export const CarMountSchema = v.nullable(
  v.object({
    up: VectorSchema,
    forward: VectorSchema,
    restG: v.optional(v.number()),
    guessed: v.optional(v.boolean()),
  }),
);
export const carMount = definePreference('gMeter.carMount', CarMountSchema, null);
export const flightUp = definePreference('gMeter.flightUp', v.nullable(VectorSchema), null);
export const flightLimits = definePreference(
  'gMeter.flightLimits',
  v.object({ name: v.string(), positive: v.number(), negative: v.number() }),
  CATEGORIES[0],
);
/** Drive uses GPS, and its recordings hold position and speed. */
export const lapsOn = definePreference('gMeter.laps', v.boolean(), false);
export const startLine = definePreference('gMeter.startLine', v.nullable(StartLineSchema), null);
export const runGoal = definePreference('gMeter.runGoal', v.nullable(GoalSchema), null);
