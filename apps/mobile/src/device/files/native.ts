import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { hardware } from '../hardware';
import { mimeTypeOf } from './names';
import type { Bytes, LocalFile } from './types';

let root: Directory | undefined;

/** iOS shows all of Documents in the Files app, so private files live in Application Support. */
export function privateRoot(): Directory {
  if (root) return root;
  const folder =
    Platform.OS === 'ios'
      ? new Directory(Paths.document.parentDirectory, 'Library', 'Application Support', 'toolkit')
      : new Directory(Paths.document, 'toolkit');
  folder.create({ intermediates: true, idempotent: true });
  hardware().excludeFromBackup(folder.uri);
  return (root = folder);
}

/** Where MMKV keeps the records. */
export const recordsFolder = (): Directory =>
  Platform.OS === 'ios'
    ? new Directory(Paths.document.parentDirectory, 'Library', 'mmkv')
    : new Directory(Paths.document, 'mmkv');

/** With any of `!'*~` left in a URI, Android's gallery cannot tell the file's type. */
const escaped = (name: string): string =>
  encodeURIComponent(name).replace(
    /[!'*~]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
  );

/** The library reads each part as a URI, so "%", "#" and "?" in a name must be escaped. */
export function uriUnder(folder: Directory, path: string): string {
  const base = folder.uri.endsWith('/') ? folder.uri : `${folder.uri}/`;
  return base + path.split('/').map(escaped).join('/');
}

/** The file at a path under a folder, with the folders above it made. */
export function fileUnder(folder: Directory, path: string): File {
  const uri = uriUnder(folder, path);
  // The library's `parentDirectory` unescapes "[", "]" and "|", which Android then refuses.
  const parent = new Directory(uri.slice(0, uri.lastIndexOf('/')));
  parent.create({ intermediates: true, idempotent: true });
  return new File(uri);
}

/** The phone's file at a store path, with its folder made, for native modules that write to it. */
export const nativeFile = (path: string): File => fileUnder(privateRoot(), path);

let scratchFiles = 0;

/** A fresh file under `tmp/`, not yet made. */
export const scratchFile = (extension = ''): File =>
  nativeFile(`tmp/scratch-${Date.now()}-${scratchFiles++}${extension}`);

function withHandle<T>(
  file: File,
  mode: FileMode,
  work: (handle: ReturnType<File['open']>) => T,
): T {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

export function readRange(file: File, offset: number, length: number): Bytes {
  return withHandle(file, FileMode.ReadOnly, (handle) => {
    handle.offset = offset;
    return handle.readBytes(length);
  });
}

export function writeRange(file: File, offset: number | 'end', bytes: Uint8Array): void {
  if (!file.exists) file.create();
  withHandle(file, offset === 'end' ? FileMode.Append : FileMode.ReadWrite, (handle) => {
    if (offset !== 'end') handle.offset = offset;
    if (bytes.length > 0) handle.writeBytes(bytes);
  });
}

// An Android provider, such as a cloud drive, gives 0 for a size or a date that it does not know.
const dateOf = (file: File): number | null => file.lastModified || null;
const sizeOf = (file: File): number =>
  file.size || (file.exists ? withHandle(file, FileMode.ReadOnly, ({ size }) => size ?? 0) : 0);

/** A source for a file that a picker or a native module gave as a URI. */
export function sourceAt(uri: string, known: Partial<LocalFile> = {}): LocalFile {
  const file = new File(uri);
  const name = known.name ?? file.name;
  return {
    name,
    size: known.size || sizeOf(file),
    mimeType: known.mimeType ?? mimeTypeOf(name),
    systemType: known.systemType,
    modifiedAt: known.modifiedAt || (dateOf(file) ?? undefined),
    folders: known.folders,
    read: async (offset, length) => readRange(file, offset, length),
    stamp: async () => (file.exists ? { size: sizeOf(file), modifiedAt: dateOf(file) } : null),
    uri: () => uri,
  };
}
