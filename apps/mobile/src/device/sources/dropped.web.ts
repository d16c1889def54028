import type { FileSource } from '@toolkit/link';
import { emptyFolder } from '@toolkit/link/fileSource';
import { blobSource } from '../files/web/blobSource';
import type { Handed, OnDropped } from './types';

/** A reader gives a hundred at a time. */
async function entriesOf(reader: FileSystemDirectoryReader): Promise<FileSystemEntry[]> {
  const entries: FileSystemEntry[] = [];
  for (;;) {
    const more = await new Promise<FileSystemEntry[]>((...settle) => reader.readEntries(...settle));
    if (more.length === 0) return entries;
    entries.push(...more);
  }
}

async function sourcesIn(entry: FileSystemEntry, folders: string[]): Promise<FileSource[]> {
  if (entry.isFile) {
    const file = await new Promise<File>((...settle) =>
      (entry as FileSystemFileEntry).file(...settle),
    );
    return [blobSource(file, entry.name, folders)];
  }
  const entries = await entriesOf((entry as FileSystemDirectoryEntry).createReader());
  const inside = [...folders, entry.name];
  if (entries.length === 0) return [emptyFolder(inside)];
  return (await Promise.all(entries.map((each) => sourcesIn(each, inside)))).flat();
}

/** The items can be read only while the event is being handled. */
async function droppedIn(data: DataTransfer): Promise<Handed> {
  const reading = [...data.items].map(async (item) => {
    const [entry, file] = [item.webkitGetAsEntry(), item.getAsFile()];
    if (entry?.isDirectory) return sourcesIn(entry, []);
    return file ? [blobSource(file, file.name)] : [];
  });
  return { files: (await Promise.all(reading)).flat(), texts: [] };
}

export const onDropped: OnDropped = (listener) => {
  function take(event: DragEvent): void {
    if (!event.dataTransfer?.types.includes('Files')) return;
    // Otherwise the browser leaves the app to show the file.
    event.preventDefault();
    if (event.type === 'drop') listener(droppedIn(event.dataTransfer));
  }
  const listening = new AbortController();
  for (const type of ['dragover', 'drop'] as const)
    window.addEventListener(type, take, { signal: listening.signal });
  return () => listening.abort();
};
