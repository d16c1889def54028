import type { ReactElement } from 'react';
import { Button } from '@/ui/controls/Button';
import { cameraEngine, CameraMeeting } from '../kit/live/camera/CameraMeeting';
import { defineLiveMode } from '../kit/live/liveMode';
import { isUnderWay, Lobby } from '../kit/live/Lobby';

const useControl = defineLiveMode({
  mode: 'control-device',
  engine: cameraEngine,
  activity: { label: 'Control device is on', icon: 'videocam' },
  opensAs: 'viewer',
});

export default function ControlScreen(): ReactElement {
  const { live, start } = useControl();
  if (isUnderWay(live)) return <CameraMeeting live={live} />;
  return (
    <Lobby
      live={live}
      title="Work the other camera"
      message="Its owner is asked first, and can stop at any time."
    >
      <Button grow kind="primary" label="Ask for control" onPress={() => start('viewer')} />
    </Lobby>
  );
}
