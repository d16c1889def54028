import { useEffect, type ReactElement } from 'react';
import { useLiveMode } from '@/runtime/connection/meetings/liveMode';
import { backToTool } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { useActive } from '@/ui/hooks/useActive';
import { useObserved } from '@/ui/hooks/useObserved';
import { Lobby } from '@/widgets/live/Lobby';
import { useTool } from '@/widgets/ToolScreen';
import { meterLinkOf } from './meterLink';

/** Pairs and asks. The meter's own screen takes over once a sensor is shared. */
export default function MeterLobby(): ReactElement {
  const tool = useTool();
  const { liveMode, phones } = meterLinkOf(tool);
  const { live, start } = useLiveMode(liveMode, { opensAs: 'reader' });
  const isReading = useObserved(phones).sharing.length > 0;
  const isDone =
    useActive() && (isReading || (live?.meeting.role === 'sensor' && !live.state.ended));
  useEffect(() => void (isDone && backToTool(tool.id)), [isDone, tool]);
  return (
    <Lobby
      mode={liveMode.mode}
      live={live}
      title="Read another phone’s sensor"
      message="Its owner is asked first, and shares only that one sensor."
    >
      <Button grow kind="primary" label="Ask for its sensor" onPress={() => start('reader')} />
    </Lobby>
  );
}
