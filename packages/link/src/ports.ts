/** What the link needs from the platform it runs on. */

export type Unsubscribe = () => void;

/** One TCP connection. */
export interface RawSocket {
  /** Sends the pieces end to end. Does nothing once closed. */
  write(pieces: readonly Uint8Array[]): void;
  /** Called once, as soon as the socket is handed over. `onData` may keep the bytes it is given. */
  read(onData: (bytes: Uint8Array) => void, onClose: () => void): void;
  /** Closes at once; unsent bytes may be lost. */
  close(): void;
  /** Unmasks a browser's frames in native code, where JavaScript has no JIT. */
  xorWords?: (words: Int32Array, key: number) => void;
}

export interface Endpoint {
  address: string;
  port: number;
}

export interface Listener {
  port: number;
  close(): void;
}

export interface Network {
  /** Port 0 picks a free one. `onLost` is called if the system takes the port away. */
  listen(
    port: number,
    onSocket: (socket: RawSocket) => void,
    onLost: () => void,
  ): Promise<Listener>;
  dial(endpoint: Endpoint, timeoutMs: number): Promise<RawSocket>;
  /** This device's IPv4 addresses, Wi-Fi and hotspot first. */
  addresses(): Promise<string[]>;
}

/** What a host announces to everyone on the network. Nothing in it derives from the code. */
export interface FoundHost {
  /** Random, and new whenever anything else in it changes. */
  id: string;
  /** Empty unless the host shows a code. */
  name: string;
  /** By these, the devices that know the host recognise it. */
  tags: string;
  port: number;
  addresses: string[];
}

/** Best effort: a network may block it, so neither call reports failure. */
export interface Discovery {
  advertise(host: FoundHost): Unsubscribe;
  /** Calls back with the whole list each time it changes. */
  browse(onHosts: (hosts: FoundHost[]) => void): Unsubscribe;
}

export interface Sealed {
  ciphertext: Uint8Array;
  /** 16 bytes. */
  tag: Uint8Array;
}

/** AES-256-GCM under one key. */
export interface CipherKey {
  /** Seals the pieces, joined end to end. It has read them by the time it returns. */
  seal(nonce: Uint8Array, associated: Uint8Array, plain: readonly Uint8Array[]): Promise<Sealed>;
  /** Rejects if anything was altered. */
  open(nonce: Uint8Array, associated: Uint8Array, sealed: Sealed): Promise<Uint8Array>;
}

/** Native code: a JavaScript loop over every byte would cost Hermes 200 ms a MiB. */
export interface Cipher {
  randomBytes(length: number): Uint8Array;
  /** In lower-case hex. */
  sha256(bytes: Uint8Array): Promise<string>;
  importKey(key: Uint8Array): Promise<CipherKey>;
  /** Where there is a native one. In JavaScript it is a fifth of a command's start-up. */
  x25519?: (secretKey: Uint8Array, publicKey: Uint8Array) => Uint8Array;
}

export interface Clock {
  /** Milliseconds that never run backwards. */
  now(): number;
  after(ms: number, run: () => void): Unsubscribe;
}

export interface LinkPlatform {
  network: Network;
  discovery: Discovery;
  cipher: Cipher;
}

/** Short secrets by name, read before the link is made. A name has letters, digits and dots. */
export interface Keychain {
  entries: Iterable<readonly [name: string, text: string]>;
  write(name: string, text: string): void;
  remove(name: string): void;
}

export interface FileStamp {
  size: number;
  /** Milliseconds since 1970, or null where the system does not say. */
  modifiedAt: number | null;
}

/** A file that is read in ranges. */
export interface FileSource {
  name: string;
  /** For a file inside a picked folder, the folders above it, outermost first. */
  folders?: string[];
  size: number;
  /** Milliseconds since 1970, where known. */
  modifiedAt?: number;
  /** Unix permissions, where there are any. */
  mode?: number;
  /** An empty folder, whose size is 0. */
  isFolder?: boolean;
  /** Fewer bytes than asked come back only at the end of the file. */
  read: (offset: number, length: number) => Promise<Uint8Array>;
  /**
   * How the file stands now, to catch a change half-way. Null, or a rejection, if it is gone. A
   * browser's file has none: its reads fail by themselves once it has changed.
   */
  stamp?: () => Promise<FileStamp | null>;
}

/** An unfinished file. Its key is made of lower-case letters, digits and hyphens. */
export interface Part {
  key: string;
  size: number;
  /** When it was last written, in milliseconds since 1970. */
  modifiedAt: number;
}

export interface FinishedFile extends Pick<FileSource, 'size' | 'read'> {
  /** As `Inbox.finish` would give it. */
  location: string;
}

export interface InboxEntry {
  name: string;
  isFolder: boolean;
  /** Lets the link tell whether a file of this name has arrived before. */
  open?(): Promise<FinishedFile>;
}

/** Where a finished file goes. Every name in it is already safe. */
export interface Destination {
  folders: readonly string[];
  name: string;
  modifiedAt: number | null;
  /** The permissions that it had at the sender. */
  mode?: number;
}

/** Where received files are kept. The link picks the names, and may work on many files at once. */
export interface Inbox {
  /** In bytes. */
  freeSpace(): Promise<number>;
  listParts(): Promise<Part[]>;
  readPart(key: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates the part if need be, also for no bytes. */
  writePart(key: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Does nothing if there is no such part. */
  removePart(key: string): Promise<void>;
  /** What a folder of finished files holds; nothing if it does not exist yet. */
  list(folders: readonly string[]): Promise<InboxEntry[]>;
  /**
   * Moves a part to its destination, creating the folders, and returns where the file now is, in
   * any form the caller likes. If the name is taken, it changes nothing and returns null.
   */
  finish(key: string, destination: Destination): Promise<string | null>;
  /** Creates a folder and those above it, and returns where it is. */
  makeFolder?(folders: readonly string[]): Promise<string>;
  /** Resolves once these parts' bytes would outlast a power cut. */
  flushParts?(keys: readonly string[]): Promise<void>;
  /** The same, for every name given since the last call. */
  flushNames?(): Promise<void>;
  /** Files of this path and size that went where `list` cannot see, such as a gallery. */
  findElsewhere?(names: readonly string[], size: number): Promise<FinishedFile[]>;
}
