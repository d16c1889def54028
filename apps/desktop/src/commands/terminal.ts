const UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];

export function formatBytes(bytes: number): string {
  const power = Math.min(UNITS.length - 1, Math.floor(Math.log10(Math.max(bytes, 1)) / 3));
  return `${(bytes / 1000 ** power).toFixed(power === 0 ? 0 : 1)} ${UNITS[power]}`;
}

/** A file's name must not be able to steer the terminal, or reorder the line. */
export const printable = (text: string): string =>
  text.replace(/[\p{Cc}\u2028-\u202e\u2066-\u2069]/gu, '?');

export const quoted = ({ peerName, text }: { peerName: string; text: string }): string =>
  [`${peerName} wrote:`, ...text.replaceAll('\t', ' ').split(/\r?\n/).map(printable)].join('\n  ');

/** Resolves on Ctrl+C or a request to terminate. A second one ends the process at once. */
export const interruption = (): Promise<void> =>
  new Promise((resolve) => {
    process.once('SIGINT', resolve).once('SIGTERM', resolve);
  });

let unprinted = '';

/** Lines are gathered for a turn of the event loop: thousands of files would each cost a write. */
export function printLine(line: string): void {
  if (unprinted === '') setImmediate(flushLines);
  unprinted += `${line}\n`;
}

export function flushLines(): void {
  if (unprinted !== '') process.stdout.write(unprinted);
  unprinted = '';
}
