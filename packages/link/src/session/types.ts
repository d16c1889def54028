import type { Browsers } from '../browsers/types';
import type { Devices } from '../devices/types';
import type { LinkError, LinkErrorCode } from '../errors';
import type { LinkEvent } from '../events';
import type { Invitation } from '../invitation';
import type { Observable } from '../observable';
import type { Clock, FoundHost, Inbox, Keychain, LinkPlatform, Unsubscribe } from '../ports';
import type { Texts } from '../texts';
import type { Journal, Transfers } from '../transfer/types';

/** `connecting` after 4 s of silence and `closed` after 10 s. A closed peer may still return. */
export type PeerState = 'connected' | 'connecting' | 'closed';

export interface PeerStatus {
  readonly id: string;
  readonly name: string;
  readonly state: PeerState;
  /** What it has declared that it can do. */
  readonly abilities: readonly string[];
}

/** The paired device at the other end. The object lasts through reconnections and restarts. */
export interface Peer {
  /** Its `deviceId`. */
  readonly id: string;
  /** A browser with no app: it exchanges files and text only. */
  readonly isLimited: boolean;
  readonly status: Observable<PeerStatus>;
  /** Bytes of reliable messages that the peer has not confirmed, with 1 KiB more for each. */
  readonly unconfirmed: Observable<number>;
  /**
   * Sends at once, ahead of every chunk that waits for the window, with up to 1 MiB of bytes, which
   * the caller may reuse afterwards. Returns false, and keeps nothing, for a live event while the
   * peer is away, and for a reliable one once the peer has ended or 16 MiB are unconfirmed.
   */
  send<P>(event: LinkEvent<P>, payload: NoInfer<P>, bytes?: Uint8Array): boolean;
  /** `bytes` is empty if none were sent. A payload that does not fit the schema is ignored. */
  on<P>(event: LinkEvent<P>, listener: (payload: P, bytes: Uint8Array) => void): Unsubscribe;
  can(ability: string): boolean;
  /** Its app was started again: it remembers no message, and unconfirmed ones were dropped. */
  onRestart(listener: () => void): Unsubscribe;
  /** It left or was removed, and this object will not connect again. */
  onEnd(listener: (reason: LinkErrorCode) => void): Unsubscribe;
  /** Says that audio or video is live: until released, files to this peer go in small slices. */
  holdLive(): Unsubscribe;
  /** Live bytes sent that the peer has not confirmed. Up to 4 KiB may wait for a heartbeat. */
  backlog(): number;
}

export type SessionState = 'idle' | 'advertising' | 'connecting' | 'connected' | 'closed';

export interface Session {
  readonly role: 'host' | 'guest' | null;
  /** A host is `advertising` while no guest is in, and goes on admitting guests afterwards. */
  readonly state: SessionState;
  /** What a host shows, once `host` has been called. It changes when the code is replaced or the addresses change. */
  readonly invitation: Invitation | null;
  /** Too many wrong codes: nobody new gets in until `resumePairing`. */
  readonly pairingPaused: boolean;
  /** A host's guests, or a guest's one host. Those who left or were removed are not listed. */
  readonly peers: readonly PeerStatus[];
  /** A peer is away, and expected back: for two minutes, also once `closed`. */
  readonly redialling: boolean;
  /** Why the session is `closed`. */
  readonly error: LinkError | null;
}

export interface LinkOptions {
  platform: LinkPlatform;
  /** Without one, every offer is declined. */
  inbox?: Inbox;
  /** Call `announceProfile` when it changes. */
  deviceName: () => string;
  /** Without one, the device is a stranger to all at its next launch. */
  keychain?: Keychain;
  journal?: Journal;
  /**
   * Resolves once the listeners have stored what they heard of received files and texts. Only then
   * is the sender told. It must not reject.
   */
  whenRecorded?: () => Promise<void>;
  /** Accept every offer without asking. */
  acceptAll?: boolean;
  clock?: Clock;
}

/** One for the life of the app. */
export interface Link {
  /** Derived from this device's key, which it proves at pairing. */
  readonly deviceId: string;
  readonly session: Observable<Session>;
  readonly transfers: Transfers;
  readonly texts: Texts;
  readonly devices: Devices;
  readonly browsers: Browsers;
  /** Takes up the last launch's session. Call it once, when everything is listening. */
  restore(): void;
  /**
   * Shows a code. A host keeps its guests, and a guest leaves its host. Rejects with a LinkError,
   * which `session` shows too.
   */
  host(options?: { port?: number }): Promise<Invitation>;
  /**
   * Once it succeeds, every other peer is left. Rejects with a LinkError, which `session` shows too
   * unless it has peers; with `abandoned` after `leave`.
   */
  join(invitation: Invitation): Promise<Peer>;
  /** As `join`, to a remembered device. */
  connect(deviceId: string): Promise<Peer>;
  /** Listens and looks for remembered devices, if there are any, until unsubscribed. */
  standBy(): Unsubscribe;
  /** Tells the peers and the network of a new name. */
  announceProfile(): void;
  /**
   * Tells the peers, stops hosting or joining, and goes back to `idle`. A host that is about to
   * exit may keep some guests, by their ids, for its next launch to restore.
   */
  leave(options?: { except?: readonly string[] }): Promise<void>;
  /** Lists the hosts on the network, for a typed code, until unsubscribed. */
  findHosts(onHosts: (hosts: FoundHost[]) => void): Unsubscribe;
  /** Also replaces the code, which that guest knows. */
  removeGuest(peerId: string): void;
  resumePairing(): void;
  /** Has a guest look for its lost host again, with no new code. */
  reconnect(): void;
  peer(id: string): Peer | undefined;
  /** Hears of each peer, present or future, before its first message. */
  onPeer(listener: (peer: Peer) => void): Unsubscribe;
  /** Hears an event from any peer, present or future. */
  on<P>(
    event: LinkEvent<P>,
    listener: (payload: P, bytes: Uint8Array, peer: Peer) => void,
  ): Unsubscribe;
  /** Tells peers, now and later, that this device can do something, until unsubscribed. */
  declare(ability: string): Unsubscribe;
}
