import type { Link, PeerStatus } from '@toolkit/link';
import { CAN_REMEMBER } from '@toolkit/link/events';
import type { ReactElement } from 'react';
import { remember } from '@/runtime/connection/remembering';
import { useRememberedDevices, useSession } from '@/runtime/connection/state';
import { Button } from '@/ui/controls/Button';
import { useObserved } from '@/ui/hooks/useObserved';
import { Row } from '@/ui/layout/Row';
import { attempt } from '@/ui/notices';

/** The connected peers that could be remembered, and are not. */
export function useRememberablePeers(): PeerStatus[] {
  const known = new Set(useRememberedDevices().map(({ id }) => id));
  return useSession().peers.filter(
    ({ id, state, abilities }) =>
      state === 'connected' && abilities.includes(CAN_REMEMBER) && !known.has(id),
  );
}

export function RememberRow({ link, peer }: { link: Link; peer: PeerStatus }): ReactElement {
  if (useObserved(link.devices.asked).includes(peer.id)) {
    return (
      <Row
        icon="star-outline"
        title={`Waiting for ${peer.name} to agree`}
        trailing={<Button small label="Cancel" onPress={() => link.devices.forget(peer.id)} />}
      />
    );
  }
  return (
    <Row
      icon="star-outline"
      title={`Remember ${peer.name}`}
      subtitle="Next time, one tap and no code"
      onPress={() => attempt(() => remember(link, peer))}
    />
  );
}
