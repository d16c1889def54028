import type { ReactElement } from 'react';
import type { Camera } from '@/device/camera/types';
import { hasCapability } from '@/runtime/capabilities';
import type { Live } from '@/runtime/connection/meetings/liveMode';
import { ensurePermission } from '@/runtime/permissions';
import { useCameraLoop } from '@/ui/camera/useCamera';
import { useObserved } from '@/ui/hooks/useObserved';
import { Section } from '@/ui/layout';
import { SwitchRow } from '@/ui/layout/Row';
import { memberNames } from '@/widgets/live/Lobby';
import { CameraEnd } from '../kit/camera/CameraEnd';
import type { Monitor } from './monitor';

const LOOKS_A_SECOND = 4;

function Options({
  monitor,
  camera,
  watcher,
}: {
  monitor: Monitor;
  camera: Camera | null;
  watcher: string;
}): ReactElement {
  const { sound, mayReturn } = useObserved(monitor.status);
  const fault = useObserved(monitor.intercom.fault);
  useCameraLoop(camera, LOOKS_A_SECOND, (open) => monitor.lookForMovement(open));

  async function shareSound(on: boolean): Promise<void> {
    if (!on || (await ensurePermission('microphone'))) await monitor.shareSound(on);
  }

  return (
    <Section>
      {hasCapability('microphone') && (
        <SwitchRow
          icon="mic-outline"
          title="Sound"
          subtitle={fault ?? `Lets ${watcher} listen and talk back`}
          value={sound !== 'off'}
          onChange={shareSound}
        />
      )}
      <SwitchRow
        icon="repeat"
        title="Let them come and go"
        subtitle={`${watcher} can return unasked, until you stop`}
        value={mayReturn}
        onChange={(on) => monitor.letWatcherReturn(on)}
      />
    </Section>
  );
}

export function MonitorView({
  live,
  monitor,
}: {
  live: Live<unknown>;
  monitor: Monitor;
}): ReactElement {
  const hasSound = useObserved(monitor.status).sound !== 'off';
  const present = memberNames(live);
  const watcher = present || (live.state.returning ?? '');
  return (
    <CameraEnd meeting={live.meeting} shared={monitor.shared} viewer={present} hasSound={hasSound}>
      {(camera) => <Options monitor={monitor} camera={camera} watcher={watcher} />}
    </CameraEnd>
  );
}
