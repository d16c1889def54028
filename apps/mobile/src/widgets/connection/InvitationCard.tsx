import type { Invitation } from '@toolkit/link';
import { invitationLink } from '@toolkit/link/invitation';
import type { ReactElement } from 'react';
import { useLink, useSession } from '@/runtime/connection/state';
import { Button } from '@/ui/controls/Button';
import { EmptyState } from '@/ui/display/states';
import { PairingCodeCard } from './PairingCodeCard';

export function InvitationCard({ invitation }: { invitation: Invitation }): ReactElement {
  const link = useLink();
  const { pairingPaused } = useSession();

  if (pairingPaused) {
    return (
      <EmptyState
        icon="shield-outline"
        title="Pairing is paused"
        message="Many wrong codes were tried on this network. Guests who are already in stay connected. One more try is allowed each hour."
      >
        <Button kind="primary" label="Allow pairing again" onPress={() => link?.resumePairing()} />
      </EmptyState>
    );
  }
  return (
    <PairingCodeCard
      invitation={invitation}
      qrText={invitationLink(invitation)}
      instruction="On the other phone choose Join, then scan this or type the code."
    />
  );
}
