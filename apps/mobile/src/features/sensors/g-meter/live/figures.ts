import type { Stat } from '@/ui/display/Reading';
import type { ShownUnit } from '../../kit/shownUnit';
import type { ChannelView } from './channel';
import type { DriveView } from '../drive/driveGauge';
import { formatLoad } from '../units';

/** A figure in g, and whether clipping makes it only a bound. */
export type Figure = [label: string, g: number, isBound: boolean];

export const asStats = (figures: Figure[], unit: ShownUnit): Stat[] =>
  figures.map(([label, g, isBound]) => ({ label, value: formatLoad(unit, g, isBound) }));

export function totalFigures({ min, mean, rms, max, clipped }: ChannelView): Figure[] {
  return [
    ['Min', min, false],
    ['Mean', mean, false],
    ['RMS', rms, false],
    ['Peak', max, clipped],
  ];
}

export function gripFigures({ peaks, clipped }: Pick<DriveView, 'peaks' | 'clipped'>): Figure[] {
  return [
    ['Brake', peaks.braking, clipped],
    ['Accel.', peaks.accelerating, clipped],
    ['Left', peaks.left, clipped],
    ['Right', peaks.right, clipped],
  ];
}

/** Before the first sample there are no peaks, not peaks of 0. */
export function driveFigures(view: DriveView): Figure[] {
  return gripFigures(view).map(([label, g, isBound]) => [label, view.max >= 0 ? g : NaN, isBound]);
}

export function peakFigures({
  min,
  max,
  clipped,
}: Pick<ChannelView, 'min' | 'max' | 'clipped'>): [Figure, Figure] {
  return [
    ['Min', min, clipped && min < 0],
    ['Max', max, clipped && max > 0],
  ];
}

export function flightFigures(view: ChannelView): Figure[] {
  const [min, max] = peakFigures(view);
  return [min, ['Mean', view.mean, false], max];
}
