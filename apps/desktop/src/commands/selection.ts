import { selectFiles, type Selection } from '../files/sources';
import { printable } from './terminal';

/** The files at these paths. It prints what it leaves out. */
export function select(paths: string[]): Selection {
  const selection = selectFiles(paths);
  const { sources, skipped, unreadable } = selection;
  for (const path of skipped) console.error(`Skipped, as not a plain file: ${printable(path)}`);
  for (const { path, reason } of unreadable) console.error(`Failed: ${printable(path)}. ${reason}`);
  if (paths.length > 0 && sources.length === 0) throw new Error('There are no files to send.');
  return selection;
}
