export type Bytes = Uint8Array<ArrayBuffer>;

/** A file to read from: picked by the user, or kept by the app. */
export interface FileSource {
  name: string;
  size: number;
  mimeType: string;
  /** The type that a picker gave. It knows endings that `mimeType` does not, such as `.dng`. */
  systemType?: string;
  /** Epoch milliseconds, where known. */
  modifiedAt?: number;
  /** For a file inside a picked folder, the folders above it, outermost first. */
  folders?: string[];
  /** Fewer bytes than asked come back only at the end of the file. */
  read: (offset: number, length: number) => Promise<Bytes>;
  /** The file as it is now, to catch a change since it was picked. Null if it is gone. */
  stamp?: () => Promise<{ size: number; modifiedAt: number | null } | null>;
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
  open: (path: string, name?: string) => Promise<FileSource>;
  /** Copies in flat memory; the file appears at `path` only when whole. */
  copyIn: (source: FileSource, path: string) => Promise<void>;
  /** Moves a file, replacing what is there. */
  move: (from: string, to: string) => Promise<void>;
  /** Resolves once the file would outlast a power cut. For before its only other copy is deleted. */
  flush: (path: string) => Promise<void>;
  /** Removes a file or a whole folder; nothing there is no error. */
  remove: (path: string) => Promise<void>;
  /** Empty when there is no such folder. */
  list: (folder: string) => Promise<FileEntry[]>;
  freeBytes: () => Promise<number>;
  usedBytes: () => Promise<number>;
}
