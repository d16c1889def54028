import type { Session } from './types';

export const IDLE: Session = {
  role: null,
  state: 'idle',
  invitation: null,
  pairingPaused: false,
  peers: [],
  redialling: false,
  error: null,
};
