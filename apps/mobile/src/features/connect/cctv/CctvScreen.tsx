import type { ReactElement } from 'react';
import { Button } from '@/ui/controls/Button';
import { cameraEngine, CameraMeeting } from '../kit/camera/CameraMeeting';
import { defineLiveMode, isUnderWay, useLiveMode } from '@/runtime/connection/meetings/liveMode';
import { Lobby } from '@/widgets/live/Lobby';
import { cctv } from './mode';

const liveMode = defineLiveMode(cctv, cameraEngine);

export default function CctvScreen(): ReactElement {
  const { live, start } = useLiveMode(liveMode);
  if (isUnderWay(live)) return <CameraMeeting live={live} />;
  return (
    <Lobby
      mode={cctv}
      live={live}
      title="Which phone is the camera?"
      message="Either way, the other phone’s owner is asked first."
    >
      <Button grow icon="videocam-outline" label="Be the camera" onPress={() => start('camera')} />
      <Button
        grow
        kind="primary"
        icon="eye-outline"
        label="Watch"
        onPress={() => start('viewer')}
      />
    </Lobby>
  );
}
