import { useEffect, useState, type ReactElement } from 'react';
import { repeat } from '@/core/repeat';
import { bluetoothMicrophone } from '@/device/audio/passthrough';
import type { BluetoothMicrophone } from '@/device/audio/passthrough/types';
import { LOSS_MESSAGES } from '@/device/audio/session';
import { PermissionGate } from '@/widgets/PermissionGate';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Across } from '@/ui/layout';
import { notifyError } from '@/ui/notices';
import { EmptyState } from '@/ui/display/states';
import { useActive } from '@/ui/hooks/useActive';
import { RunButton } from '../kit/RunButton';
import { useRun } from '../kit/useRun';
import { VolumeCard } from '../kit/VolumeCard';

/** At this setting the microphone is passed on unchanged; at 100% it is four times as strong. */
const UNITY_PERCENT = 50;

function Controls({ microphone }: { microphone: BluetoothMicrophone }): ReactElement {
  const [output, setOutput] = useState<string | null>(null);
  const [percent, setPercent] = useState(UNITY_PERCENT);
  const run = useRun((end) => microphone.open((loss) => end(LOSS_MESSAGES[loss])));
  const { handle } = run;
  const active = useActive();

  useEffect(() => handle?.setGain((percent / UNITY_PERCENT) ** 2), [handle, percent]);
  useEffect(
    () =>
      active ? repeat(1, () => microphone.outputName().then(setOutput), notifyError) : undefined,
    [active, microphone],
  );

  return (
    <ToolScreen
      footer={
        <Across>
          <RunButton run={run} label="Start" icon="mic" disabled={output === null} />
        </Across>
      }
    >
      {output === null ? (
        <EmptyState
          icon="bluetooth-outline"
          title="No Bluetooth speaker"
          message="Connect one in the phone’s settings, then come back."
        />
      ) : (
        <EmptyState
          icon={run.on ? 'mic' : 'bluetooth-outline'}
          title={`${run.on ? 'Live on' : 'Connected to'} ${output}`}
          message="Keep the phone away from the speaker, or it will howl."
        />
      )}
      <VolumeCard percent={percent} onChange={setPercent} />
    </ToolScreen>
  );
}

export default function MicModeScreen(): ReactElement {
  return bluetoothMicrophone ? (
    <PermissionGate kinds={['microphone']} around={(message) => <ToolScreen>{message}</ToolScreen>}>
      <Controls microphone={bluetoothMicrophone} />
    </PermissionGate>
  ) : (
    <ToolScreen>
      <EmptyState
        icon="bluetooth-outline"
        title="Mic mode needs the phone app"
        message="A browser cannot tell whether sound goes to a Bluetooth speaker, and this device’s own speaker would howl."
      />
    </ToolScreen>
  );
}
