import type { LocalFile } from '../files/types';

/** A file that is being written. */
export interface Draft {
  append: (bytes: Uint8Array) => Promise<void>;
  /** Given where it is quicker than the finished file's own. */
  read?: LocalFile['read'];
  /** Only now does it have its name. */
  finish: () => Promise<LocalFile>;
  /** Removes it, finished or not. */
  discard: () => Promise<void>;
}

/** A folder that the user chose, such as on a memory card, a USB drive or a cloud drive. */
export interface OutsideFolder {
  name: string;
  /** Writes straight into the folder. Null where a provider may take only whole files. */
  create: (name: string) => Draft | null;
  /** Copies a file there, under its name only once it is whole. */
  save: (file: LocalFile) => Promise<{ file: LocalFile; remove: () => void }>;
}

/** Resolves to null if the user cancels. It is null itself in a browser, which downloads instead. */
export type ChooseFolder = (() => Promise<OutsideFolder | null>) | null;
