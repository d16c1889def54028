import type { Link } from '@toolkit/link';
import type { ReactElement } from 'react';
import { counted } from '@/core/numbers/format';
import { GuestList } from '@/features/connect/kit/GuestList';
import { RememberedList } from '@/features/connect/kit/RememberedList';
import { RememberRow, useRememberablePeers } from '@/features/connect/kit/RememberRow';
import { InvitationCard } from '@/widgets/connection/InvitationCard';
import { PairingButtons } from '@/widgets/connection/Pairing';
import { SessionRow } from '@/widgets/connection/SessionRow';
import { startHosting } from '@/widgets/connection/startHosting';
import { liveModeWarning } from '@/runtime/connection/meetings/state';
import { useLink, useSession } from '@/runtime/connection/state';
import { openTool } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { askToConfirm } from '@/ui/dialogs';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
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

function Hosting(): ReactElement {
  const { state, peers, invitation } = useSession();
  return (
    <>
      {peers.length > 0 && <GuestList guests={peers} />}
      {invitation && <InvitationCard invitation={invitation} />}
      {!invitation && state === 'connected' && (
        <Button icon="qr-code-outline" label="Invite another phone" onPress={startHosting} />
      )}
    </>
  );
}

export default function ConnectHub(): ReactElement {
  const link = useLink();
  const { role, state, peers, invitation } = useSession();
  const rememberable = useRememberablePeers();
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
      <SessionRow>
        {link && rememberable.map((peer) => <RememberRow key={peer.id} link={link} peer={peer} />)}
      </SessionRow>
      {(peers.length > 0 || !invitation) && modes}
      {role === 'host' && <Hosting />}
      {role !== 'guest' && (
        <Section>
          <Row
            icon="globe-outline"
            title="Invite a browser"
            subtitle="For a phone or laptop with no Toolkit"
            onPress={() => openTool('file-transfer', { view: 'browser' })}
          />
        </Section>
      )}
      {link && <RememberedList link={link} />}
    </Screen>
  );
}
