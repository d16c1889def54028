import { use, type ReactElement, type ReactNode } from 'react';
import type { Live } from '@/runtime/connection/meetings/liveMode';
import { invitablePeers, type Mode } from '@/runtime/connection/meetings/modes';
import { useSession } from '@/runtime/connection/state';
import { ToolContext } from '@/runtime/descriptor';
import { openConnect } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { EmptyState, Hint } from '@/ui/display/states';
import { Across } from '@/ui/layout';
import { Screen, type ScreenProps } from '@/ui/layout/Screen';
import { PairingButtons, PairingPrompt } from '../connection/Pairing';
import { SessionRow } from '../connection/SessionRow';
import { ToolScreen } from '../ToolScreen';

/** Inside a tool, the title is the tool's, and opens its help. */
function LobbyScreen({ title, ...rest }: ScreenProps): ReactElement {
  return use(ToolContext) ? <ToolScreen {...rest} /> : <Screen title={title} {...rest} />;
}

interface Props {
  mode: Mode;
  live: Live<unknown> | null;
  title: string;
  message: string;
  /** What it says while the other phone has not answered. */
  waiting?: string;
  /** What is left from earlier meetings. */
  beneath?: ReactNode;
  /** The buttons that start the mode. */
  children: ReactNode;
}

/** A live mode before it is under way: pairing, then inviting, then waiting for the answer. */
export function Lobby({
  mode,
  live,
  title,
  message,
  waiting = 'Waiting for',
  beneath,
  children,
}: Props): ReactElement {
  const { icon } = mode;
  const { peers } = useSession();
  const note = live?.state.note ? <Hint tone="caution">{live.state.note}</Hint> : null;

  if (invitablePeers(peers).length === 0) {
    return (
      <LobbyScreen title={mode.title} footer={<PairingButtons />}>
        {note}
        {peers.some(({ state }) => state === 'connected') && (
          <Hint tone="caution">The connected device can only exchange files and text.</Hint>
        )}
        <PairingPrompt {...mode} />
        {beneath}
      </LobbyScreen>
    );
  }
  const awaited = live?.state.awaited ?? [];
  return (
    <LobbyScreen
      title={mode.title}
      footer={
        awaited.length > 0 ? (
          <Button kind="danger" label="Cancel" onPress={() => live?.meeting.end()} />
        ) : (
          <Across>{children}</Across>
        )
      }
    >
      <SessionRow onPress={() => openConnect()} />
      {note}
      {awaited.length > 0 ? (
        <EmptyState
          icon={icon}
          title={`${waiting} ${awaited.join(', ')}…`}
          message="It starts once they accept."
        />
      ) : (
        <EmptyState icon={icon} title={title} message={message} />
      )}
      {beneath}
    </LobbyScreen>
  );
}

export function memberNames({ state }: Live<unknown>): string {
  return state.members.map(({ name }) => name).join(', ');
}
