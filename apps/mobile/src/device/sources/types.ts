import type { FileSource, Journal, Unsubscribe } from '@toolkit/link';
import type { LocalFile } from '../files/types';

/** What another app or the desktop handed over. */
export interface Handed {
  files: FileSource[];
  texts: string[];
}

export interface Sha256 {
  update: (bytes: Uint8Array) => unknown;
  digest: () => Uint8Array;
}

/** Where things to send come from, beside the pickers, and how they are found after a restart. */
export interface Sources extends Pick<Journal, 'referenceTo' | 'reopen'> {
  /** Has picked files outlast a restart. A picker's temporary copies move to `KEPT_FOLDER`. */
  keep: (files: FileSource[]) => FileSource[];
  /** Whether `keep` made the copy at this path since launch. */
  isKeptNow: (path: string) => boolean;
  /** Keeps the right to read the documents among these references, and gives up any other. */
  keepAccessTo: (references: string[]) => Promise<void>;
  /** What came through the system's share sheet, once. */
  takeShared: () => Promise<Handed>;
}

/** Hears of files dropped on the page, in a browser. */
export type OnDropped = (listener: (dropped: Promise<Handed>) => void) => Unsubscribe;

export const KEPT_FOLDER = 'outgoing';

export const isLocalFile = (source: FileSource): source is LocalFile => 'uri' in source;
