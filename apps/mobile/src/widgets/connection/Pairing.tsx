import type { ReactElement } from 'react';
import { useLink, useSession } from '@/runtime/connection/state';
import { openConnect, openJoin } from '@/runtime/navigation';
import type { ToolDescriptor } from '@/runtime/descriptor';
import { Button } from '@/ui/controls/Button';
import { Across } from '@/ui/layout';
import { EmptyState } from '@/ui/display/states';
import { InvitationCard } from './InvitationCard';
import { NearDevices } from './NearDevices';
import { SessionRow } from './SessionRow';
import { startHosting } from './startHosting';

/** The ways into a session, and for a guest that lost its host, the way back. */
export function PairingButtons(): ReactElement | null {
  const link = useLink();
  const { role, state, peers, redialling } = useSession();
  if (state !== 'idle' && state !== 'closed') return null;
  return (
    <Across>
      {role === 'guest' && peers.length > 0 && !redialling && (
        <Button grow label="Reconnect" onPress={() => link?.reconnect()} />
      )}
      <Button grow icon="scan-outline" label="Join" onPress={() => openJoin({ thenBack: true })} />
      <Button grow kind="primary" icon="qr-code-outline" label="Host" onPress={startHosting} />
    </Across>
  );
}

/** What a tool shows until another phone is there. `PairingButtons` goes in its footer. */
export function PairingPrompt({ icon }: Pick<ToolDescriptor, 'icon'>): ReactElement {
  const { state, invitation } = useSession();
  return (
    <>
      {state !== 'idle' && <SessionRow onPress={() => openConnect()} />}
      <NearDevices />
      {invitation ? (
        <InvitationCard invitation={invitation} />
      ) : (
        <EmptyState
          icon={icon}
          title="Connect another phone"
          message="Put both on the same Wi-Fi or hotspot. One hosts, and the other joins."
        />
      )}
    </>
  );
}
