import type { Destination, InboxEntry } from '@toolkit/link';
import type { LocalFile } from '../files/types';

/**
 * Where a received file is, as kept in the history: `store:` and a private path, `documents:` and a
 * path in the iOS Files app, `gallery:` and an asset's id, or an Android `content:` URI.
 */
export type Location = string;

/** A place where finished files are put. */
export interface SaveTarget {
  list: (folders: readonly string[]) => Promise<InboxEntry[]>;
  /** Takes the file at a private path. Null, with nothing changed, if the name is taken. */
  place: (path: string, destination: Destination) => Promise<Location | null>;
  makeFolder?: (folders: readonly string[]) => Promise<Location>;
  /** Resolves once the names given so far would outlast a power cut. */
  flush?: () => Promise<void>;
}

interface ReceivedEntry {
  fileName: string;
  location: Location | null;
  isFolder?: boolean;
}

export interface ReceivedFiles {
  /** Android only: asks for the folder that received files go to. Null if the user cancels. */
  chooseFolder: (() => Promise<{ uri: string; name: string } | null>) | null;
  /** Whether a folder chosen earlier is still there, and still open to the app. */
  canUseFolder: (uri: string) => boolean;
  target: (folderUri: string | null) => SaveTarget;
  source: (location: Location, name: string) => Promise<LocalFile>;
  /** Null where it is gone, or where reading it would need a permission that is not yet given. */
  sourceIfAllowed: (location: Location, name: string) => Promise<LocalFile | null>;
  /** A browser only: as one ZIP. */
  downloadAll: ((entries: ReceivedEntry[]) => Promise<void>) | null;
  /** Shows the file in the app that the system has for it. */
  view: (location: Location, name: string) => Promise<void>;
}
