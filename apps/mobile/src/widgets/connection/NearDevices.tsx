import type { RememberedDevice } from '@toolkit/link';
import type { ReactElement } from 'react';
import { haptic } from '@/device/haptics';
import { useLink, useRememberedDevices, useSession } from '@/runtime/connection/state';
import { Button } from '@/ui/controls/Button';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';

interface Props {
  onConnecting?: () => void;
}

export function ConnectButton({
  device,
  onConnecting,
}: Props & { device: RememberedDevice }): ReactElement {
  const link = useLink();
  async function connect(): Promise<void> {
    onConnecting?.();
    await link?.connect(device.id);
    haptic('succeed');
  }
  return (
    <Button
      small
      kind="primary"
      label="Connect"
      aria-label={`Connect to ${device.name}`}
      onPress={connect}
    />
  );
}

/** The remembered devices that one tap would reach. Connecting ends a session, so none show in one. */
export function useConnectableDevices(): RememberedDevice[] {
  const isFree = useSession().peers.every(({ state }) => state !== 'connected');
  return useRememberedDevices().filter(({ isNear }) => isNear && isFree);
}

export function NearDevices({ onConnecting }: Props): ReactElement | null {
  const near = useConnectableDevices();
  if (near.length === 0) return null;
  return (
    <Section>
      {near.map((device) => (
        <Row
          key={device.id}
          icon="phone-portrait-outline"
          iconTone="good"
          title={device.name}
          subtitle="Nearby"
          trailing={<ConnectButton device={device} onConnecting={onConnecting} />}
        />
      ))}
    </Section>
  );
}
