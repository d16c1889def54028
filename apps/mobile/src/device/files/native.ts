import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { mimeTypeOf } from './names';
import type { Bytes, FileSource } from './types';

/** iOS shows all of Documents in the Files app, so private files live in Application Support. */
export function privateRoot(): Directory {
  return Platform.OS === 'ios'
    ? new Directory(Paths.document.parentDirectory, 'Library', 'Application Support', 'toolkit')
    : new Directory(Paths.document, 'toolkit');
}

/** The library reads each part as a URI, so "%", "#" and "?" in a name must be escaped. */
export function uriUnder(folder: Directory, path: string): string {
  const base = folder.uri.endsWith('/') ? folder.uri : `${folder.uri}/`;
  return base + path.split('/').map(encodeURIComponent).join('/');
}

/** The phone's file at a store path, with its folder made, for native modules that write to it. */
export function nativeFile(path: string): File {
  const file = new File(uriUnder(privateRoot(), path));
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Opens the file anew each time, since a `content:` handle can lose its descriptor. */
export function readRange(file: File, offset: number, length: number): Bytes {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export function writeRange(file: File, offset: number | 'end', bytes: Uint8Array): void {
  if (!file.exists) file.create();
  const handle = file.open(offset === 'end' ? FileMode.Append : FileMode.ReadWrite);
  try {
    if (offset !== 'end') handle.offset = offset;
    if (bytes.length > 0) handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

/** A source for a file that a picker or a native module gave as a URI. */
export function sourceAt(uri: string, known: Partial<FileSource> = {}): FileSource {
  const file = new File(uri);
  const name = known.name ?? file.name;
  return {
    name,
    size: known.size ?? file.size,
    mimeType: known.mimeType ?? mimeTypeOf(name),
    modifiedAt: known.modifiedAt ?? file.lastModified ?? undefined,
    folders: known.folders,
    read: async (offset, length) => readRange(file, offset, length),
    stamp: async () => (file.exists ? { size: file.size, modifiedAt: file.lastModified } : null),
    uri: () => uri,
  };
}
