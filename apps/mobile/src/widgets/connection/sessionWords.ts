import type { PeerState, PeerStatus, Session } from '@toolkit/link';

export const PEER_STATES: Record<PeerState, string> = {
  connected: 'Connected',
  connecting: 'Reconnecting…',
  closed: 'Not answering',
};

interface SessionWords {
  title: string;
  detail: string;
  /** The state that its icon shows. A host's own stays the same while it waits for a guest's return. */
  look: Session['state'];
}

const nameOf = (peers: readonly PeerStatus[]): string =>
  peers.length > 1 ? `${peers.length} phones` : (peers[0]?.name ?? '');

export function sessionWords({ role, state, peers, redialling, error }: Session): SessionWords {
  const connected = peers.filter((peer) => peer.state === 'connected');
  if (connected.length > 0) {
    const detail = `Encrypted · you are ${role === 'host' ? 'the host' : 'a guest'}`;
    return { title: `Connected to ${nameOf(connected)}`, detail, look: 'connected' };
  }
  if (redialling) {
    const isClosed = peers.every((peer) => peer.state === 'closed');
    const detail = isClosed
      ? 'Connection closed. Keep both on the same Wi-Fi'
      : 'Transfers carry on by themselves';
    return { title: `Reconnecting to ${nameOf(peers)}…`, detail, look: 'connecting' };
  }
  switch (state) {
    case 'idle':
      return { title: 'Connect two phones', detail: 'Same Wi-Fi, no internet', look: state };
    case 'advertising':
      return { title: 'Waiting for a guest', detail: 'Show them your code', look: state };
    case 'closed':
      return { title: 'Connection closed', detail: error?.message ?? '', look: state };
    case 'connecting':
    case 'connected':
      return { title: 'Connecting…', detail: 'Looking for the other phone', look: 'connecting' };
  }
}
