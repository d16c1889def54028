import { useState, type ReactElement } from 'react';
import { beep } from '@/device/audio/tones';
import type { Facing } from '@/device/camera/types';
import { haptic } from '@/device/haptics';
import { useCapabilities } from '@/runtime/capabilities';
import { CameraView } from '@/ui/camera/CameraView';
import { useCamera, useCameraLoop } from '@/ui/camera/useCamera';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { ProgressBar } from '@/ui/display/ProgressBar';
import { EmptyState, EstimateLabel, Hint } from '@/ui/display/states';
import { useAwake } from '@/ui/hooks/useActive';
import { PermissionGate } from '@/widgets/PermissionGate';
import { ToolScreen } from '@/widgets/ToolScreen';
import { checkFlicker, FLICKER_CAMERA } from './checkFlicker';
import type { Flicker } from './flicker';
import { FlickerResult } from './FlickerResult';

const TITLE = 'Flicker check';

function Check(): ReactElement {
  useAwake();
  const [facing, setFacing] = useState<Facing>('back');
  const live = useCamera({ ...FLICKER_CAMERA, facing });
  const [{ progress, result }, setState] = useState<{ progress?: number; result?: Flicker }>({});
  const checking = progress !== undefined;

  useCameraLoop(checking ? live.camera : null, 1, async (camera, signal) => {
    // The loop may begin again before the result is drawn, and must not replace it.
    const onProgress = (fraction: number): void =>
      setState((state) => (state.progress === undefined ? state : { progress: fraction }));
    const found = await checkFlicker(camera, { signal, onProgress });
    if (signal.aborted) return;
    setState({ result: found });
    // The screen may be facing the lamp.
    beep({ hz: 1320 });
    haptic('succeed');
  });

  function flip(): void {
    setFacing(facing === 'back' ? 'front' : 'back');
    setState({});
  }

  return (
    <ToolScreen
      title={TITLE}
      actions={
        live.camera?.abilities.otherFacing && (
          <IconButton icon="camera-reverse-outline" label="Switch camera" onPress={flip} />
        )
      }
      footer={
        <>
          {checking && <ProgressBar label="Checking" fraction={progress} />}
          {checking ? (
            <Button label="Cancel" onPress={() => setState({})} />
          ) : (
            <Button
              kind="primary"
              icon="pulse"
              label={result ? 'Check again' : 'Check'}
              disabled={!live.camera}
              onPress={() => setState({ progress: 0 })}
            />
          )}
          <EstimateLabel />
        </>
      }
    >
      {result && (
        <FlickerResult
          result={result}
          facing={live.camera?.facing ?? facing}
          onChange={(next) => setState({ result: next })}
        />
      )}
      <CameraView {...live} style={result && { flexGrow: 0, minHeight: 120 }} />
      {!result && (
        <Hint icon="bulb-outline">
          Lay plain white paper over the lens, and hold it still a hand’s width from the lamp.
        </Hint>
      )}
    </ToolScreen>
  );
}

export default function FlickerScreen(): ReactElement {
  const around = (message?: ReactElement): ReactElement => (
    <ToolScreen title={TITLE}>{message}</ToolScreen>
  );
  const { camera } = useCapabilities();
  if (camera === undefined) return around();
  if (!camera)
    return around(
      <EmptyState
        icon="camera-outline"
        title="No camera"
        message="The check needs one. Try it on a phone."
      />,
    );
  return (
    <PermissionGate kinds={['camera']} around={around}>
      <Check />
    </PermissionGate>
  );
}
