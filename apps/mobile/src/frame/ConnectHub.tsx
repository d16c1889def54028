import type { Link } from '@toolkit/link';
import type { ReactElement } from 'react';
import { counted } from '@/core/numbers/format';
import { GuestList } from '@/features/connect/kit/GuestList';
import { InvitationCard } from '@/widgets/connection/InvitationCard';
import { PairingButtons } from '@/widgets/connection/Pairing';
import { SessionRow } from '@/widgets/connection/SessionRow';
import { liveModeWarning } from '@/runtime/connection/meetings/state';
import { useLink, useSession } from '@/runtime/connection/state';
import { Button } from '@/ui/controls/Button';
import { askToConfirm } from '@/ui/dialogs';
import { Screen } from '@/ui/layout/Screen';
import { tools } from './catalogue';
import { ToolGrid } from './ToolTile';

async function leave(link: Link): Promise<void> {
  const { active } = link.transfers.summary.get();
  const losses = [active > 0 && `${counted(active, 'file')} will not finish.`, liveModeWarning()];
  const message = losses.filter(Boolean).join(' ');
  const sure =
    !message ||
    (await askToConfirm({
      title: 'Disconnect?',
      message,
      confirm: 'Disconnect',
      danger: true,
    }));
  if (sure) await link.leave();
}

export default function ConnectHub(): ReactElement {
  const link = useLink();
  const { role, state, peers, invitation } = useSession();
  const modes = <ToolGrid title="Together" tools={tools.filter((tool) => tool.usesLink)} />;
  const leaving = role === 'host' && invitation ? 'Stop hosting' : 'Disconnect';
  return (
    <Screen
      title="Connect"
      footer={
        <>
          <PairingButtons />
          {link && state !== 'idle' && (
            <Button kind="danger" label={leaving} onPress={() => leave(link)} />
          )}
        </>
      }
    >
      <SessionRow />
      {(peers.length > 0 || !invitation) && modes}
      {role === 'host' && peers.length > 0 && <GuestList guests={peers} />}
      {invitation && <InvitationCard invitation={invitation} />}
    </Screen>
  );
}
