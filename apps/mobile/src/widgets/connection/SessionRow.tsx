import type { ReactElement, ReactNode } from 'react';
import { useSession } from '@/runtime/connection/state';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { sessionWords } from './sessionWords';

const LOOKS = {
  idle: { icon: 'phone-portrait-outline' },
  advertising: { icon: 'radio-outline' },
  connecting: { icon: 'sync', iconTone: 'caution' },
  connected: { icon: 'lock-closed', iconTone: 'good' },
  closed: { icon: 'unlink-outline', iconTone: 'danger' },
} as const;

export function SessionRow({
  onPress,
  children,
}: {
  onPress?: () => void;
  children?: ReactNode;
}): ReactElement {
  const { title, detail, look } = sessionWords(useSession());
  return (
    <Section>
      <Row {...LOOKS[look]} title={title} subtitle={detail} onPress={onPress} />
      {children}
    </Section>
  );
}
