import type { Clock, LinkPlatform } from '../ports';
import type { Payload } from '../wire/messages';
import type { Carrier } from '../wire/wire';
import type { PairedPeer } from './pairedPeer';
import type { Session } from './types';

export interface SessionRoleContext extends LinkPlatform {
  carrier: Carrier;
  clock: Clock;
  profile: () => Payload<'profile'>;
  /** Called with a new peer before its first message is read. */
  onPeer: (peer: PairedPeer) => void;
  onChange: () => void;
}

/** This device's side of one session. */
export interface SessionRole {
  describe(): Session;
  stop(): Promise<void>;
}

export const IDLE: Session = {
  role: null,
  state: 'idle',
  invitation: null,
  pairingPaused: false,
  peers: [],
  redialling: false,
  error: null,
};
