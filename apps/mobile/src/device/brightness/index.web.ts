import type { holdBrightness as onPhones } from './index';

/** A page cannot set the screen's brightness. */
export const holdBrightness: typeof onPhones = () => () => undefined;
