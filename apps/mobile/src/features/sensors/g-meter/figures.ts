import type { ChannelView } from './channel';
import type { DriveView } from './driveGauge';

/** A figure in g, and whether clipping makes it only a bound. */
export type Figure = [label: string, g: number, isBound: boolean];

export function totalFigures({ min, mean, rms, max, clipped }: ChannelView): Figure[] {
  return [
    ['Min', min, false],
    ['Mean', mean, false],
    ['RMS', rms, false],
    ['Peak', max, clipped],
  ];
}

export function driveFigures({ peaks, clipped, max }: DriveView): Figure[] {
  const figure = (label: string, g: number): Figure => [label, max >= 0 ? g : NaN, clipped];
  return [
    figure('Brake', peaks.braking),
    figure('Accel.', peaks.accelerating),
    figure('Left', peaks.left),
    figure('Right', peaks.right),
  ];
}

export function flightFigures({ min, mean, max, clipped }: ChannelView): Figure[] {
  return [
    ['Min', min, clipped && min < 0],
    ['Mean', mean, false],
    ['Max', max, clipped && max > 0],
  ];
}
