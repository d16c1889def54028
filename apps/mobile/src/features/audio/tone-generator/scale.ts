export const FREQUENCY_HZ = { min: 20, max: 20_000 };
export const SLIDER_STEPS = 1000;
export const QUIET_START_PERCENT = 25;

const RATIO = FREQUENCY_HZ.max / FREQUENCY_HZ.min;
/** Room for the overshoot at a square wave's edges. */
const HEADROOM = 0.8;

/** Each octave takes the same length of the slider. Three figures are as fine as a thumb can set. */
export function frequencyAt(position: number): number {
  return Number((FREQUENCY_HZ.min * RATIO ** (position / SLIDER_STEPS)).toPrecision(3));
}

export function positionOf(hz: number): number {
  return (SLIDER_STEPS * Math.log(hz / FREQUENCY_HZ.min)) / Math.log(RATIO);
}

/** Squared, so that the slider follows loudness more than amplitude. */
export function amplitudeOf(percent: number): number {
  return HEADROOM * (percent / 100) ** 2;
}
