import * as v from 'valibot';
import { definePreference } from '@/records/preferences';

/** Still true at a launch, it means that a kill left a picker's plain copies behind. */
export const importUnderWay = definePreference('vaultImportUnderWay', v.boolean(), false);
