import type { FileSource } from '@toolkit/link';

export type Bytes = Uint8Array<ArrayBuffer>;

/** A file on this device: picked by the user, or kept by the app. */
export interface LocalFile extends FileSource {
  mimeType: string;
  /** The type that a picker gave. It knows endings that `mimeType` does not, such as `.dng`. */
  systemType?: string;
  read: (offset: number, length: number) => Promise<Bytes>;
  /** For images, players and native modules: `file:` or `content:` on phones, `blob:` in a browser. */
  uri: () => string;
}

export interface FileEntry {
  name: string;
  isFolder: boolean;
  size: number;
  modifiedAt: number;
}

/**
 * The app's private files. Paths are relative, with "/" between folders, which are made as needed.
 * Calls take effect in the order made. Whatever is under `tmp/` is swept at the next launch.
 */
export interface FileStore {
  /** Replaces the file whole or not at all. */
  write: (path: string, content: Uint8Array | string) => Promise<void>;
  /** Writes in place, making the file if need be. The cost does not grow with the file. */
  writeAt: (path: string, offset: number, bytes: Uint8Array) => Promise<void>;
  append: (path: string, content: Uint8Array | string) => Promise<void>;
  read: (path: string, offset?: number, length?: number) => Promise<Bytes>;
  readText: (path: string) => Promise<string>;
  /** Null when there is no such file. */
  size: (path: string) => Promise<number | null>;
  /** The file as it is now, under `name` (by default its own). */
  open: (path: string, name?: string) => Promise<LocalFile>;
  /** Copies in flat memory; the file appears at `path` only when whole. */
  copyIn: (source: LocalFile, path: string) => Promise<void>;
  /** Moves a file, replacing what is there. */
  move: (from: string, to: string) => Promise<void>;
  /** Resolves once the files would outlast a power cut. For before their other copies are deleted. */
  flush: (...paths: string[]) => Promise<void>;
  /** Removes a file or a whole folder; nothing there is no error. */
  remove: (path: string) => Promise<void>;
  /** Empty when there is no such folder. */
  list: (folder: string) => Promise<FileEntry[]>;
  freeBytes: () => Promise<number>;
  /**
   * Gives up the room that is held back, if a temporary file of this size needs it and then fits.
   * Resolves to the size of the largest one that fits now.
   */
  makeRoom: (bytes: number) => Promise<number>;
  usedBytes: () => Promise<number>;
}
