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
  /** What came through the system's share sheet, once. */
  takeShared: () => Promise<Handed>;
  /** A browser only. */
  onDropped: (listener: (dropped: Promise<Handed>) => void) => Unsubscribe;
}

export const KEPT_FOLDER = 'outgoing';

export const isLocalFile = (source: FileSource): source is LocalFile => 'uri' in source;
