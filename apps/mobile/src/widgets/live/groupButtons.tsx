import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import { invitablePeers } from '@/runtime/connection/meetings/modes';
import { coordinatorAtom } from '@/runtime/connection/meetings/state';
import { useSession } from '@/runtime/connection/state';
import { Button } from '@/ui/controls/Button';
import { useObserved } from '@/ui/hooks/useObserved';

/** Starts a group mode from its lobby. */
export function StartGroupButton({ onPress }: { onPress: () => unknown }): ReactElement {
  const label = useSession().role === 'host' ? 'Invite everyone' : 'Join the host';
  return <Button grow kind="primary" label={label} onPress={onPress} />;
}

/** For a host whose guests declined, left or did not answer. */
export function InviteTheRest({ meeting }: { meeting: Meeting }): ReactElement | null {
  const coordinator = useAtomValue(coordinatorAtom);
  const { members, awaited } = useObserved(meeting.state);
  const guests = invitablePeers(useSession().peers);
  if (guests.length <= members.length + awaited.length) return null;
  return (
    <Button
      grow
      icon="person-add-outline"
      label="Invite the others"
      onPress={() => guests.forEach(({ id }) => coordinator?.invite(meeting, id))}
    />
  );
}
