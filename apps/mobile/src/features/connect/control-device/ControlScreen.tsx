import { systemClock } from '@toolkit/link/clock';
import type { ReactElement } from 'react';
import {
  defineLiveMode,
  isUnderWay,
  useLiveMode,
  type Live,
} from '@/runtime/connection/meetings/liveMode';
import { Button } from '@/ui/controls/Button';
import { useObserved } from '@/ui/hooks/useObserved';
import { Lobby, memberNames } from '@/widgets/live/Lobby';
import { CameraEnd } from '../kit/camera/CameraEnd';
import { RemoteCamera } from '../kit/camera/remoteCamera';
import { PhotoButton, ViewerEnd } from '../kit/camera/ViewerEnd';
import { control, controlledCamera } from './controls';
import { controlDevice } from './mode';

const liveMode = defineLiveMode(controlDevice, (meeting) =>
  meeting.role === 'camera'
    ? controlledCamera(meeting, systemClock)
    : new RemoteCamera(meeting, systemClock),
);

function Controller({ live, remote }: { live: Live<unknown>; remote: RemoteCamera }): ReactElement {
  const { ready, facing, torch, hasTorch, canSwitch } = useObserved(remote.state).camera ?? {};
  return (
    <ViewerEnd
      live={live}
      remote={remote}
      details={[
        facing === 'front' ? 'Front camera' : 'Back camera',
        hasTorch ? `torch ${torch ? 'on' : 'off'}` : 'no torch',
      ]}
      buttons={
        <>
          <Button
            grow
            icon="camera-reverse-outline"
            label="Switch"
            disabled={!ready || !canSwitch}
            onPress={() => remote.ask(control, { action: 'switch' })}
          />
          <PhotoButton
            remote={remote}
            label="Shutter"
            ask={() => remote.askForPhoto(control, { action: 'shutter' })}
          />
          <Button
            grow
            kind={torch ? 'primary' : 'plain'}
            icon={torch ? 'flashlight' : 'flashlight-outline'}
            label={torch ? 'Torch off' : 'Torch on'}
            disabled={!ready}
            onPress={() => remote.ask(control, { action: 'torch' })}
          />
        </>
      }
    />
  );
}

export default function ControlScreen(): ReactElement {
  const { live, start } = useLiveMode(liveMode, { opensAs: 'viewer' });
  if (isUnderWay(live)) {
    const { engine, meeting } = live;
    return engine instanceof RemoteCamera ? (
      <Controller live={live} remote={engine} />
    ) : (
      <CameraEnd meeting={meeting} shared={engine} viewer={memberNames(live)} />
    );
  }
  return (
    <Lobby
      mode={controlDevice}
      live={live}
      title="Work the other camera"
      message="Its owner is asked first, and can stop at any time."
    >
      <Button grow kind="primary" label="Ask for control" onPress={() => start('viewer')} />
    </Lobby>
  );
}
