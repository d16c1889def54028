import type { ReactElement, ReactNode } from 'react';
import { useSession } from '@/runtime/connection/state';
import { openConnect } from '@/runtime/navigation';
import { ToolScreen, useTool } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { Across } from '@/ui/layout';
import { EmptyState, Hint } from '@/ui/display/states';
import { PairingButtons, PairingPrompt } from '@/widgets/connection/Pairing';
import { SessionRow } from '@/widgets/connection/SessionRow';
import type { Live } from './liveMode';

/** Whether the mode itself should show, rather than its lobby. */
export function isUnderWay<Engine>(live: Live<Engine> | null): live is Live<Engine> {
  return live !== null && live.state.members.length > 0;
}

interface Props {
  live: Live<unknown> | null;
  title: string;
  message: string;
  /** What it says while the other phone has not answered. */
  waiting?: string;
  /** The buttons that start the mode. */
  children: ReactNode;
}

/** A live mode before it is under way: pairing, then inviting, then waiting for the answer. */
export function Lobby({
  live,
  title,
  message,
  waiting = 'Waiting for',
  children,
}: Props): ReactElement {
  const { icon } = useTool();
  const { state, peers } = useSession();
  const note = live?.state.note ? <Hint tone="caution">{live.state.note}</Hint> : null;

  if (peers.length === 0 || state === 'closed') {
    return (
      <ToolScreen footer={<PairingButtons />}>
        {note}
        <PairingPrompt />
      </ToolScreen>
    );
  }
  const awaited = live?.state.awaited ?? [];
  return (
    <ToolScreen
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
    </ToolScreen>
  );
}

export function memberNames({ state }: Live<unknown>): string {
  return state.members.map(({ name }) => name).join(', ');
}
