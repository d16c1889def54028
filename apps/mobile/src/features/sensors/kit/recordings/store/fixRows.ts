import type { Channel } from './recording.records';

/** A recording may keep GPS fixes in a second file of rows, on its own clock. NaN is "not known". */
export const FIX_CHANNELS: Channel[] = [
  { name: 'Speed', unit: 'm/s' },
  { name: 'Accuracy', unit: 'm' },
  { name: 'Latitude', unit: 'deg' },
  { name: 'Longitude', unit: 'deg' },
  { name: 'Bearing', unit: 'deg' },
  { name: 'Altitude', unit: 'm' },
];
export const FIX_STRIDE = FIX_CHANNELS.length + 1;
/** The note of a recording that has them. */
export const WITH_FIXES = { fixes: 'kept' };
