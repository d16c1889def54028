import { checkpoint } from '@/core/async';
import { csvFile } from '@/core/tables/writeCsv';
import type { FileWriter } from '@/runtime/writeFile';
import type { Recording } from './recording.records';
import { scanRows, strideOf, type Rows } from './rows';
import { isoMoment } from './wallClock';

/** A tool's own columns, after those that every recording has. */
export interface ExtraColumns {
  headings: string[];
  /** The cells for the row that starts at `rows[row]`, each after a comma. Rows come in order. */
  cells: (rows: Rows, row: number, isFirst: boolean) => string;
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
    const isFirst = opensFile && row === 0;
    let line = String(rounded(seconds));
    for (let at = row + 1; at < row + stride; at++) {
      line += isGap ? ',' : `,${rounded(rows[at] as number)}`;
    }
    // A date on each of hundreds of rows a second would double the file.
    if (start) line += holds || isFirst ? `,${isoMoment(start, seconds)}` : ',';
    line += isGap ? `,${seconds < durationS ? 'gap' : 'end'}` : ',';
    lines.push(`${line}${extra?.cells(rows, row, isFirst) ?? ''}\r\n`);
  }
  return lines.join('');
}

export function recordingCsv(recording: Recording, extra?: ExtraColumns): FileWriter {
  const { channels, start, name } = recording;
  const headings = channels.map((channel) => `${channel.name} (${channel.unit})`);
  return {
    name: `${name}.csv`,
    async write(append, job) {
      let opensFile = true;
      await append(
        csvFile([
          ['Time (s)', ...headings, ...(start ? ['Date'] : []), 'Mark', ...(extra?.headings ?? [])],
        ]),
      );
      await scanRows(recording, async (rows, fraction) => {
        await append(linesOf(recording, rows, opensFile, extra));
        opensFile = false;
        await checkpoint(job, fraction);
      });
    },
  };
}
