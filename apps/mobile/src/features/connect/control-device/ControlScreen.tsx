import type { ReactElement } from 'react';
import { Button } from '@/ui/controls/Button';
import { cameraEngine, CameraMeeting } from '../kit/camera/CameraMeeting';
import { defineLiveMode, isUnderWay, useLiveMode } from '@/runtime/connection/meetings/liveMode';
import { Lobby } from '@/widgets/live/Lobby';
import { controlDevice } from './mode';

const liveMode = defineLiveMode(controlDevice, cameraEngine);

export default function ControlScreen(): ReactElement {
  const { live, start } = useLiveMode(liveMode, { opensAs: 'viewer' });
  if (isUnderWay(live)) return <CameraMeeting live={live} />;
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
