import type { LocalFile } from '../files/types';

/** A file that is being written. */
export interface Draft {
  append: (bytes: Uint8Array) => Promise<void>;
  /** Replaces the first bytes. Nothing is appended after it. */
  rewriteStart: (bytes: Uint8Array) => Promise<void>;
  /** Given where it is quicker than the finished file's own. */
  read?: LocalFile['read'];
  /** Only now does it have its name. */
  finish: () => Promise<LocalFile>;
  /** Removes it, finished or not. */
  discard: () => Promise<void>;
}

/** Where the user chose to save one file, such as on a memory card, a USB drive or a cloud drive. */
export interface SavePlace {
  /** A browser does not tell. */
  folderName?: string;
  /** Writes straight there, and takes no room in the app. */
  create: (fileName: string) => Promise<Draft>;
}

/** Resolves to null if the user cancels. It is null itself in a browser with no save picker. */
export type ChooseSavePlace = ((fileName?: string) => Promise<SavePlace | null>) | null;
