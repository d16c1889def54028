import type { FileErrorCode } from '../errors';
import type { Observable } from '../observable';
import type { FileSource, Inbox, Unsubscribe } from '../ports';

/** `offered` waits for the receiver's answer. Cancelled and declined files are `failed`. */
export type TransferState = 'offered' | 'queued' | 'sending' | 'done' | 'failed';

export interface Transfer {
  /** Unique across launches, and kept by a retry. */
  readonly id: string;
  readonly peerId: string;
  readonly peerName: string;
  readonly isPeerAway: boolean;
  readonly direction: 'outgoing' | 'incoming';
  readonly purpose: string | null;
  /** With its folders. Once `done`, it is the name the receiver saved it under, at both ends. */
  readonly fileName: string;
  readonly isFolder: boolean;
  /** What an outgoing file is read from. */
  readonly source: FileSource | null;
  readonly bytes: number;
  readonly sent: number;
  readonly state: TransferState;
  /** 0 until there is enough to go by. */
  readonly bytesPerSecond: number;
  /** `sentenceFor` gives the words to show. */
  readonly error: FileErrorCode | null;
  /** False where Retry at this end could not work, as for a file that its sender cancelled. */
  readonly canRetry: boolean;
  /**
   * What a `done` file was verified by. Up to 1 MiB it is the file's SHA-256; past that, the
   * SHA-256 of its chunks' SHA-256s in hex, joined.
   */
  readonly checksum: string | null;
  /** What the inbox's `finish` returned, for a received file. */
  readonly location: string | null;
}

/** Files that a peer wants to send. */
export interface Offer {
  readonly id: string;
  readonly peerId: string;
  readonly peerName: string;
  readonly purpose: string | null;
  readonly bytes: number;
  readonly transferIds: readonly string[];
}

/** Of the files that users send each other. One with a purpose is its live mode's affair. */
export interface TransferSummary {
  /** Counts of files by state; `active` are queued or sending. */
  readonly offered: number;
  readonly active: number;
  readonly done: number;
  readonly failed: number;
  /** The offered and active files whose peer is away. */
  readonly reconnecting: number;
  /** The failed files that `retryAll` would retry. */
  readonly retryable: number;
  /** Progress over the files accepted since nothing was last active. */
  readonly bytes: number;
  readonly sent: number;
  readonly bytesPerSecond: number;
}

export interface Route {
  inbox: Inbox;
  /** Decides in the user's place. */
  accepts(offer: Offer): boolean;
}

/** An unfinished file: one that this user sent, or agreed to receive. */
export interface JournalFile extends Pick<FileSource, 'modifiedAt' | 'isFolder'> {
  id: string;
  path: string;
  bytes: number;
  batch?: string;
  reference?: string;
}

export interface JournalPage extends Pick<Transfer, 'peerId' | 'direction'> {
  id: string;
  files: JournalFile[];
}

/** Where unfinished transfers are noted, so that they carry on after a restart. */
export interface Journal {
  /** As the last launch left them. */
  pages: Iterable<JournalPage>;
  /** A page with no files is to be removed. */
  write(page: JournalPage): void;
  /** What `reopen` will need, or nothing if this source cannot be opened again. */
  referenceTo: (source: FileSource) => string | undefined;
  reopen: (reference: string, known: Omit<FileSource, 'read'>) => FileSource | undefined;
}

export interface Transfers {
  /** Oldest first. A file that is sent again replaces its earlier row. */
  readonly ids: Observable<readonly string[]>;
  /** Changes ten times a second at most, and at once when work starts or ends. */
  readonly summary: Observable<TransferSummary>;
  /** Offers that wait for this user's answer. */
  readonly offers: Observable<readonly Offer[]>;
  get(id: string): Transfer | undefined;
  /** Follows one file: each change of state, and its progress ten times a second at most. */
  watch(id: string, listener: () => void): Unsubscribe;
  /** Hears of each file as it becomes `done` or `failed`. */
  onSettled(listener: (transfer: Transfer) => void): Unsubscribe;
  /** Offers the files, and returns their ids in order. Throws `peer-left` for an unknown peer. */
  send(peerId: string, files: readonly FileSource[], options?: { purpose?: string }): string[];
  /** With `always`, this peer's other and later offers are accepted too, for this session. */
  accept(offerId: string, options?: { always?: boolean }): void;
  decline(offerId: string): void;
  cancel(ids: readonly string[]): void;
  /** Works at either end, and carries on from what the receiver has stored. */
  retry(ids: readonly string[]): void;
  /** Retries each of the summary's failed files that nobody cancelled or declined. */
  retryAll(): void;
  /** Drops settled files from the list, and unless `keepParts`, what had arrived of failed ones. */
  forget(ids: readonly string[], options?: { keepParts?: boolean }): void;
  /** Sends offers with this purpose to another inbox. A purpose with no route is declined. */
  route(purpose: string, route: Route): Unsubscribe;
}
