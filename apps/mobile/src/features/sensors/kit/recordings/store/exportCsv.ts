import { checkpoint, type Job } from '@/core/async';
import { csvFile } from '@/core/tables/writeCsv';
import { files } from '@/device/files';
import type { LocalFile } from '@/device/files/types';
import { newId } from '@/device/ids';
import type { Recording } from './recording.records';
import { scanRows, strideOf, type Rows } from './rows';
import { isoMoment } from './wallClock';

/** A tool's own columns, after those that every recording has. */
export interface ExtraColumns {
  headings: string[];
  /** The cells for the row that starts at `rows[row]`, each after a comma. Rows come in order. */
  cells: (rows: Rows, row: number) => string;
}

export const rounded = (value: number): number => Math.round(value * 1e6) / 1e6;

/** Only numbers and fixed words go in these lines, so they need no quoting. */
function linesOf(
  recording: Recording,
  rows: Rows,
  opensFile: boolean,
  extra?: ExtraColumns,
): string {
  const { start, holds, durationS } = recording;
  const stride = strideOf(recording);
  const lines: string[] = [];
  for (let row = 0; row < rows.length; row += stride) {
    const seconds = rows[row] as number;
    const isGap = Number.isNaN(rows[row + 1]);
    let line = String(rounded(seconds));
    for (let at = row + 1; at < row + stride; at++) {
      line += isGap ? ',' : `,${rounded(rows[at] as number)}`;
    }
    // A date on each of hundreds of rows a second would double the file.
    if (start) line += holds || (opensFile && row === 0) ? `,${isoMoment(start, seconds)}` : ',';
    line += isGap ? `,${seconds < durationS ? 'gap' : 'end'}` : ',';
    lines.push(`${line}${extra?.cells(rows, row) ?? ''}\r\n`);
  }
  return lines.join('');
}

/** The recording as a temporary CSV file, built in flat memory. */
export async function recordingCsv(
  recording: Recording,
  job?: Job,
  extra?: ExtraColumns,
): Promise<LocalFile> {
  const { channels, start, name } = recording;
  const path = `tmp/${newId()}.csv`;
  const headings = channels.map((channel) => `${channel.name} (${channel.unit})`);
  let opensFile = true;
  try {
    await files.write(
      path,
      csvFile([
        ['Time (s)', ...headings, ...(start ? ['Date'] : []), 'Mark', ...(extra?.headings ?? [])],
      ]),
    );
    await scanRows(recording, async (rows, fraction) => {
      await files.append(path, linesOf(recording, rows, opensFile, extra));
      opensFile = false;
      await checkpoint(job, fraction);
    });
  } catch (error) {
    await files.remove(path);
    throw error;
  }
  return files.open(path, `${name}.csv`);
}
