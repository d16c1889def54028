import { ObservableValue } from '@toolkit/link/observable';

/** From one lift of the finger to the next. */
const DOUBLE_TAP_MS = 350;
/** How far the second tap of a pair may stray, each way. Under half of the smallest target. */
export const DOUBLE_TAP_REACH = 20;

export interface TapPlace {
  x: number;
  y: number;
  /** The touch's own time, which a busy thread does not delay. */
  atMs: number;
  /** The control's name, if it is meant to be tapped again and again. */
  repeating?: string;
}

/** Where a second tap would now be a slip. */
export const guardedPlace = new ObservableValue<TapPlace | null>(null);

let last: TapPlace | undefined;
let release: ReturnType<typeof setTimeout> | undefined;

function isSecondTap(tap: TapPlace, first: TapPlace): boolean {
  const distance = Math.max(Math.abs(tap.x - first.x), Math.abs(tap.y - first.y));
  const repeats = tap.repeating !== undefined && tap.repeating === first.repeating;
  return !repeats && distance < DOUBLE_TAP_REACH && Math.abs(tap.atMs - first.atMs) < DOUBLE_TAP_MS;
}

/** False for the second half of a double tap, whichever control now lies under the finger. */
export function acceptTap(tap: TapPlace): boolean {
  if (last && isSecondTap(tap, last)) return false;
  last = tap;
  clearTimeout(release);
  guardedPlace.set(tap.repeating === undefined ? tap : null);
  release = setTimeout(() => guardedPlace.set(null), DOUBLE_TAP_MS);
  return true;
}
