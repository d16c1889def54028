import { systemClock } from '@toolkit/link/clock';
import type { ReactElement } from 'react';
import { openVoice } from '@/device/audio/voice';
import { Button } from '@/ui/controls/Button';
import { defineLiveMode, isUnderWay, useLiveMode } from '@/runtime/connection/meetings/liveMode';
import { Lobby } from '@/widgets/live/Lobby';
import { AlertList } from './AlertList';
import { cctv } from './mode';
import { Monitor } from './monitor';
import { MonitorView } from './MonitorView';
import { Watcher } from './watcher';
import { WatcherView } from './WatcherView';

const liveMode = defineLiveMode(
  cctv,
  (meeting) => new (meeting.role === 'camera' ? Monitor : Watcher)(meeting, systemClock, openVoice),
);

export default function CctvScreen(): ReactElement {
  const { live, start } = useLiveMode(liveMode);
  if (isUnderWay(live)) {
    const { engine } = live;
    return engine instanceof Monitor ? (
      <MonitorView live={live} monitor={engine} />
    ) : (
      <WatcherView live={live} watcher={engine} />
    );
  }
  return (
    <Lobby
      mode={cctv}
      live={live}
      title="Which phone is the camera?"
      message="Either way, the other phone’s owner is asked first."
      beneath={<AlertList />}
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
