import type { PeerState, Session } from '@toolkit/link';

export const PEER_STATES: Record<PeerState, string> = {
  connected: 'Connected',
  connecting: 'Reconnecting…',
  closed: 'Not answering',
};

export function sessionWords({ role, state, peers, redialling, error }: Session): {
  title: string;
  detail: string;
} {
  const who = peers.length > 1 ? `${peers.length} phones` : peers[0]?.name;
  switch (state) {
    case 'idle':
      return { title: 'Connect two phones', detail: 'Same Wi-Fi, no internet' };
    case 'advertising':
      return { title: 'Waiting for a guest', detail: 'Show them your code' };
    case 'connecting':
      return who
        ? { title: `Reconnecting to ${who}…`, detail: 'Transfers carry on by themselves' }
        : { title: 'Connecting…', detail: 'Looking for the host' };
    case 'connected':
      return {
        title: `Connected to ${who ?? ''}`,
        detail: `Encrypted · you are ${role === 'host' ? 'the host' : 'a guest'}`,
      };
    case 'closed':
      return {
        title: 'Connection closed',
        detail: redialling ? `Still looking for ${who ?? 'the host'}` : (error?.message ?? ''),
      };
  }
}
