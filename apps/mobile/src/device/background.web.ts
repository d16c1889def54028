import type { keepRunning as onPhones } from './background';

/** A page runs on by itself. */
export const keepRunning: typeof onPhones = () => () => undefined;
