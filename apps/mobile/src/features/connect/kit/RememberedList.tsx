import type { Link, RememberedDevice } from '@toolkit/link';
import { useState, type ReactElement } from 'react';
import { useRememberedDevices, useSession } from '@/runtime/connection/state';
import { prepareToSave } from '@/runtime/connection/transfers/receiving';
import { askToConfirm } from '@/ui/dialogs';
import { Sheet } from '@/ui/dialogs/Sheet';
import { Section } from '@/ui/layout';
import { Row, SwitchRow } from '@/ui/layout/Row';
import { ConnectButton, useConnectableDevices } from '@/widgets/connection/NearDevices';

interface SheetProps {
  link: Link;
  device: RememberedDevice;
  onClose: () => void;
}

function DeviceSheet({ link: { devices }, device, onClose }: SheetProps): ReactElement {
  async function setAcceptsFiles(accepts: boolean): Promise<void> {
    devices.setAcceptsFiles(device.id, accepts);
    if (accepts) await prepareToSave([], true);
  }
  async function forget(): Promise<void> {
    onClose();
    const title = `Forget ${device.name}?`;
    const message = 'The next connection will need a code.';
    if (await askToConfirm({ title, message, confirm: 'Forget', danger: true }))
      devices.forget(device.id);
  }
  return (
    <Sheet open title={device.name} onClose={onClose}>
      <Section>
        <SwitchRow
          icon="download-outline"
          title="Accept files without asking"
          value={device.acceptsFiles}
          onChange={setAcceptsFiles}
        />
        <Row
          icon="trash-outline"
          tone="danger"
          title="Forget this device"
          mark={null}
          onPress={forget}
        />
      </Section>
    </Sheet>
  );
}

export function RememberedList({ link }: { link: Link }): ReactElement | null {
  const devices = useRememberedDevices();
  const connectable = useConnectableDevices();
  const { peers } = useSession();
  const [openId, setOpenId] = useState<string>();
  const open = devices.find(({ id }) => id === openId);
  if (devices.length === 0) return null;

  function standingOf({ id, isNear, acceptsFiles }: RememberedDevice): string {
    const isConnected = peers.some((peer) => peer.id === id && peer.state === 'connected');
    const where = isConnected ? 'Connected' : isNear ? 'Nearby' : 'Not nearby';
    return acceptsFiles ? `${where} · files accepted without asking` : where;
  }

  return (
    <>
      <Section title="Remembered devices">
        {devices.map((device) => (
          <Row
            key={device.id}
            icon="star"
            title={device.name}
            subtitle={standingOf(device)}
            onPress={() => setOpenId(device.id)}
            trailing={connectable.includes(device) && <ConnectButton device={device} />}
          />
        ))}
      </Section>
      {open && <DeviceSheet link={link} device={open} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
