import type { Vector } from '@/core/signal/vector';

const USUAL_RANGES = [2, 4, 8, 16, 32];
const MARGIN = 0.01;
/** Phones that state no range reach this or more. */
const LEAST_UNSTATED = 8;

export const largestAxis = ({ x, y, z }: Vector): number =>
  Math.max(Math.abs(x), Math.abs(y), Math.abs(z));

const isNear = (value: number, range: number): boolean => Math.abs(value - range) <= range * MARGIN;

/**
 * The size from which an axis counts as clipped, given the largest seen: Infinity if none was.
 * With no stated range, or one that the sensor has exceeded, the usual ranges are tried.
 */
export function clipLevel(largest: number, statedRange: number | null = null): number {
  const believed = statedRange !== null && largest <= statedRange * (1 + MARGIN);
  const range = (believed ? [statedRange] : USUAL_RANGES).find((each) => isNear(largest, each));
  return range === undefined ? Infinity : range * (1 - MARGIN);
}

/** Whether one raw axis may be at the sensor's limit. */
export function mayBeClipped(value: number, statedRange: number | null): boolean {
  const size = Math.abs(value);
  return (
    size >= (statedRange ?? LEAST_UNSTATED) * (1 - MARGIN) && size >= clipLevel(size, statedRange)
  );
}

/** A calibration must not carry an axis past a limit, or that limit would no longer be believed. */
export function crossesLimit(raw: number, corrected: number, statedRange: number | null): boolean {
  const least = statedRange ?? LEAST_UNSTATED;
  if (Math.abs(corrected) <= least) return false;
  return [least, ...USUAL_RANGES].some(
    (range) => Math.abs(raw) <= range && Math.abs(corrected) > range,
  );
}
