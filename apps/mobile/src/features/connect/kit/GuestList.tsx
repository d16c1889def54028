import type { PeerStatus } from '@toolkit/link';
import type { ReactElement } from 'react';
import { liveModeWarning } from '@/runtime/connection/meetings/state';
import { useLink, useRememberedDevices } from '@/runtime/connection/state';
import { Button } from '@/ui/controls/Button';
import { askToConfirm } from '@/ui/dialogs';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { PEER_STATES } from '@/widgets/connection/sessionWords';

export function GuestList({ guests }: { guests: readonly PeerStatus[] }): ReactElement {
  const link = useLink();
  const remembered = useRememberedDevices();

  async function remove({ id, name }: PeerStatus): Promise<void> {
    const message = [
      liveModeWarning(id),
      remembered.some((device) => device.id === id)
        ? 'Its transfers stop. It is remembered, so it can connect again unless you forget it.'
        : 'Its transfers stop, and the code changes so that it cannot come back.',
    ]
      .join(' ')
      .trim();
    if (await askToConfirm({ title: `Remove ${name}?`, message, confirm: 'Remove', danger: true }))
      link?.removeGuest(id);
  }

  return (
    <Section title="Guests">
      {guests.map((guest) => (
        <Row
          key={guest.id}
          icon="phone-portrait-outline"
          title={guest.name}
          subtitle={PEER_STATES[guest.state]}
          trailing={
            <Button
              small
              label="Remove"
              aria-label={`Remove ${guest.name}`}
              onPress={() => remove(guest)}
            />
          }
        />
      ))}
    </Section>
  );
}
