import type { ReactElement } from 'react';
import { Button } from '@/ui/controls/Button';
import { cameraEngine, CameraMeeting } from '../kit/live/camera/CameraMeeting';
import { defineLiveMode } from '../kit/live/liveMode';
import { isUnderWay, Lobby } from '../kit/live/Lobby';

const useCctv = defineLiveMode({
  mode: 'cctv',
  engine: cameraEngine,
  activity: { label: 'CCTV is on', icon: 'videocam' },
});

export default function CctvScreen(): ReactElement {
  const { live, start } = useCctv();
  if (isUnderWay(live)) return <CameraMeeting live={live} />;
  return (
    <Lobby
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
