import { files } from '@/device/files';
import { FIX_CHANNELS, WITH_FIXES } from './fixRows';
import type { Recording } from './recording.records';
import { countRows, fixesId, readRowsAt, rowsPath, type Rows } from './rows';

export const hasFixes = ({ notes }: Recording): boolean => notes.fixes === WITH_FIXES.fixes;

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
