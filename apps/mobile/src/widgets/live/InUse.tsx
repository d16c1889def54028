import type { ReactElement } from 'react';
import type { Meeting, MeetingState } from '@/runtime/connection/meetings/meeting';
import { useSession } from '@/runtime/connection/state';
import type { IconName } from '@/ui/display/Icon';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { useObserved } from '@/ui/hooks/useObserved';

/** The members whose connection is down. A host's session stays connected while any guest is. */
export function useAway(meeting: Meeting): MeetingState['members'] {
  const { members } = useObserved(meeting.state);
  const { peers } = useSession();
  return members.filter(({ id }) => peers.find((peer) => peer.id === id)?.state !== 'connected');
}

interface Props {
  meeting: Meeting;
  icon: IconName;
  title: string;
  /** A camera or microphone of this phone is on. */
  warning: boolean;
  detail?: string;
}

/** The line at the top of a live mode: what is in use, and by whom. */
export function InUse({ meeting, icon, title, warning, detail }: Props): ReactElement {
  const away = useAway(meeting).map(({ name }) => name);
  return (
    <Section>
      <Row
        icon={icon}
        iconTone={warning ? 'danger' : 'accent'}
        title={title}
        subtitle={away.length > 0 ? `Reconnecting to ${away.join(', ')}…` : detail}
      />
    </Section>
  );
}
