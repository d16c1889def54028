import type { Transfer } from '@toolkit/link';
import { ObservableValue } from '@toolkit/link/observable';
import { fileStamp } from '@/core/dates';
import { inbox, link } from '../link/visit';
import { MOST_ENTRIES, zipOf } from './zip';

/** By then the browser has taken its own hold on the Blob. */
const START_MS = 10_000;

/** The locations of the files that have been handed to the browser. */
export const downloaded = new ObservableValue<ReadonlySet<string>>(new Set());

export const allTransfers = (): Transfer[] =>
  link.transfers.ids.get().flatMap((id) => link.transfers.get(id) ?? []);

export const receivedLocations = (): string[] => [
  ...new Set(allTransfers().flatMap(({ location }) => location ?? [])),
];

function save(blob: Blob, name: string): void {
  // With no type of its own, a browser saves it and never shows it as a page.
  const href = URL.createObjectURL(blob.slice(0, blob.size, 'application/octet-stream'));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), START_MS);
}

/** Several files go as one ZIP, since phones' browsers take only one download for a tap. */
export async function download(
  locations: readonly string[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const files = locations.flatMap((path): [string, File][] => {
    const file = inbox.fileAt(path);
    return file ? [[path, file]] : [];
  });
  const total = files.reduce((sum, [, { size }]) => sum + size, 0);
  const only = files.length === 1 ? files[0]?.[1] : undefined;
  let done = 0;
  if (only?.name) save(only, only.name);
  else {
    for (let from = 0; from < files.length; from += MOST_ENTRIES) {
      const zip = await zipOf(files.slice(from, from + MOST_ENTRIES), (count) =>
        onProgress?.((done += count) / total),
      );
      save(zip, `Files ${fileStamp(Date.now())}.zip`);
    }
  }
  downloaded.set(new Set([...downloaded.get(), ...locations]));
}

/** Makes room for more. */
export function clearDownloaded(): void {
  const locations = downloaded.get();
  const cleared = allTransfers().filter(({ location }) => locations.has(location ?? ''));
  link.transfers.forget(cleared.map(({ id }) => id));
  for (const location of locations) inbox.release(location);
  downloaded.set(new Set());
}
