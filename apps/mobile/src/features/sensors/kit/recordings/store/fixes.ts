import { files } from '@/device/files';
import type { Channel, Recording } from './recording.records';
import { countRows, fixesId, readRowsAt, rowsPath, type Rows } from './rows';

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

/** The fixes as a recording, to scan or to chart. */
export const fixesOf = (recording: Recording): Recording => ({
  ...recording,
  id: fixesId(recording.id),
  channels: FIX_CHANNELS,
});

export async function readFixRows(recording: Recording): Promise<Rows> {
  const fixes = fixesOf(recording);
  if (!(await files.size(rowsPath(fixes.id)))) return new Float64Array();
  return readRowsAt(fixes, 0, await countRows(fixes));
}
