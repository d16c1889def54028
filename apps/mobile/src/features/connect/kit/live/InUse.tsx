import type { ReactElement } from 'react';
import { useSession } from '@/runtime/connection/state';
import type { IconName } from '@/ui/Icon';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/Row';

interface Props {
  icon: IconName;
  title: string;
  /** A camera or microphone of this phone is on. */
  warning: boolean;
  detail?: string;
}

/** The line at the top of a live mode: what is in use, and by whom. */
export function InUse({ icon, title, warning, detail }: Props): ReactElement {
  const { state } = useSession();
  return (
    <Section>
      <Row
        icon={icon}
        iconTone={warning ? 'danger' : 'accent'}
        title={title}
        subtitle={state === 'connected' ? detail : 'Reconnecting…'}
      />
    </Section>
  );
}
