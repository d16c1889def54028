import type { BrowserInvitation, Link } from '@toolkit/link';
import { pageUrl } from '@toolkit/link/invitation';
import { useEffect, useState, type ReactElement } from 'react';
import { useLink } from '@/runtime/connection/state';
import { openTool } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { askToConfirm } from '@/ui/dialogs';
import { EmptyState, Hint, Loading } from '@/ui/display/states';
import { useObserved } from '@/ui/hooks/useObserved';
import { Across } from '@/ui/layout';
import { attempt } from '@/ui/notices';
import { PairingCodeCard } from '@/widgets/connection/PairingCodeCard';
import { ToolScreen } from '@/widgets/ToolScreen';
import { GuestList } from '../../kit/GuestList';
import { inviteBrowser } from './inviteBrowser';

const TITLE = 'Invite a browser';

function NotInviting({ isPaused = false }): ReactElement {
  return (
    <EmptyState
      icon={isPaused ? 'shield-outline' : 'globe-outline'}
      title={isPaused ? 'Many wrong codes were tried' : 'No browser is invited'}
      message="Anyone on this Wi-Fi can swap files and text with you, with nothing to install. An invitation ends after 10 idle minutes."
    >
      <Button kind="primary" label="Invite" onPress={inviteBrowser} />
    </EmptyState>
  );
}

function Inviting({ invitation }: { invitation: BrowserInvitation }): ReactElement {
  if (invitation.isPaused) return <NotInviting isPaused />;
  return (
    <>
      <PairingCodeCard
        invitation={invitation}
        qrText={pageUrl(invitation)}
        instruction="On the same Wi-Fi, scan this with any camera, or type the address in a browser and then the code."
      />
      <Hint>Use a Wi-Fi that you trust, or your own hotspot.</Hint>
    </>
  );
}

async function stop({ browsers, transfers }: Link, hasVisitors: boolean): Promise<void> {
  const isBusy = hasVisitors && transfers.summary.get().active > 0;
  const question = {
    title: 'Stop now?',
    message: 'Files on their way to or from a browser will not finish.',
    confirm: 'Stop',
    danger: true,
  };
  if (!isBusy || (await askToConfirm(question))) browsers.stop();
}

function Hosted({ link }: { link: Link }): ReactElement {
  const invitation = useObserved(link.browsers.invitation);
  const visitors = useObserved(link.session).peers.filter(({ id }) => link.peer(id)?.isLimited);
  // A host that comes here has chosen to invite. Anyone else is asked, as after a reload.
  const [isStarting, setIsStarting] = useState(
    () => link.session.get().role === 'host' && !invitation,
  );
  useEffect(() => {
    if (isStarting) attempt(() => inviteBrowser().finally(() => setIsStarting(false)));
  }, [isStarting]);

  if (!invitation)
    return <ToolScreen title={TITLE}>{isStarting ? <Loading /> : <NotInviting />}</ToolScreen>;
  return (
    <ToolScreen
      title={TITLE}
      footer={
        <Across>
          <Button grow kind="danger" label="Stop" onPress={() => stop(link, visitors.length > 0)} />
          {visitors.length > 0 && (
            <Button
              grow
              kind="primary"
              label="Send and receive"
              onPress={() => openTool('file-transfer')}
            />
          )}
        </Across>
      }
    >
      {visitors.length > 0 && <GuestList guests={visitors} />}
      <Inviting invitation={invitation} />
    </ToolScreen>
  );
}

export default function BrowserScreen(): ReactElement {
  const link = useLink();
  if (link) return <Hosted link={link} />;
  return (
    <ToolScreen title={TITLE}>
      <NotInviting />
    </ToolScreen>
  );
}
