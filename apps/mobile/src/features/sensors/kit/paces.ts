// How often live parts change. Each divides the one above, so that they share commits.

/** Needles move with no commit at all. */
export const NEEDLE_HZ = 10;
/** Digits that change faster cannot be read. */
export const READING_HZ = 5;
/** Also for peaks and other slow figures. */
export const CHART_HZ = 2.5;
