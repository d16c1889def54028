import type { Observable } from '../observable';

export interface RememberedDevice {
  readonly id: string;
  readonly name: string;
  /** Its files are taken without asking. */
  readonly acceptsFiles: boolean;
  /** It is listening on this network. Known only during `standBy`. */
  readonly isNear: boolean;
}

/** Devices that connect with no code, since both owners agreed. */
export interface Devices {
  readonly list: Observable<readonly RememberedDevice[]>;
  /** The ids of peers that ask to be remembered, and wait for this owner's answer. */
  readonly requests: Observable<readonly string[]>;
  /** The ids of peers that this owner has asked, and that have not answered. */
  readonly asked: Observable<readonly string[]>;
  /**
   * Asks a peer, or agrees to its request. Resolves to whether both owners agreed. Rejects with
   * `too-many-devices`.
   */
  remember(peerId: string): Promise<boolean>;
  /** Forgets a device, declines its request, or takes one's own back. */
  forget(peerId: string): void;
  setAcceptsFiles(peerId: string, acceptsFiles: boolean): void;
}
