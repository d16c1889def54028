import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { messageOf } from '@/core/errors';
import { counted } from '@/core/numbers/format';
import type { Camera, Facing } from '@/device/camera/types';
import { haptic } from '@/device/haptics';
import { report } from '@/device/report';
import { definePreference } from '@/records/preferences';
import { ensurePermission } from '@/runtime/permissions';
import { ToolScreen } from '@/widgets/ToolScreen';
import { usePreference } from '@/runtime/usePreference';
import { Button } from '@/ui/controls/Button';
import { CameraView } from '@/ui/camera/CameraView';
import { Across } from '@/ui/layout';
import { Slider } from '@/ui/controls/Slider';
import { Hint } from '@/ui/display/states';
import { useAwake } from '@/ui/hooks/useActive';
import { useCamera, useCameraLoop } from '@/ui/camera/useCamera';
import { ActiveIndicator, SwitchCameraButton } from '../kit/controls';
import { keepPhoto, SAVED } from '../kit/useShutter';
import { checkStorage, createWatcher } from './watcher';

const motionSensitivity = definePreference('motionSensitivity', v.number(), 60);

export default function MotionScreen(): ReactElement {
  const [facing, setFacing] = useState<Facing>('back');
  const [stored, store] = usePreference(motionSensitivity);
  const [percent, setPercent] = useState(stored);
  const [watch, setWatch] = useState<{ look: ReturnType<typeof createWatcher> } | null>(null);
  const [saved, setSaved] = useState(0);
  const [failure, setFailure] = useState<string | null>(null);
  const state = useCamera({ facing, photos: true, frameSide: 640 });
  useAwake(watch !== null);

  // The reason stays on screen, since nobody may be there to see a passing notice.
  function stopBecause(error: unknown): void {
    report(error);
    haptic('fail');
    setWatch(null);
    setFailure(messageOf(error));
  }

  async function lookOnce(camera: Camera): Promise<void> {
    const photo = await watch?.look(camera, percent / 100);
    if (!photo) return;
    await keepPhoto(photo);
    setSaved((count) => count + 1);
  }

  useCameraLoop(watch && state.camera, 5, (camera, signal) =>
    lookOnce(camera).catch((error: unknown) => signal.aborted || stopBecause(error)),
  );

  async function start(): Promise<void> {
    if (!(await ensurePermission('addPhotos'))) return;
    setFailure(null);
    await checkStorage().then(() => setWatch({ look: createWatcher() }), stopBecause);
  }

  return (
    <ToolScreen
      scroll={false}
      footer={
        <>
          <Slider
            label="Sensitivity"
            valueText={`${percent}%`}
            value={percent}
            min={0}
            max={100}
            step={5}
            onChange={setPercent}
            onDone={store}
          />
          <Across>
            <SwitchCameraButton camera={state.camera} onChange={setFacing} />
            <Button
              grow
              kind={watch ? 'danger' : 'primary'}
              icon={watch ? 'stop' : 'play'}
              label={watch ? 'Stop' : 'Start'}
              disabled={!watch && !state.camera}
              onPress={watch ? () => setWatch(null) : start}
            />
          </Across>
        </>
      }
    >
      <CameraView {...state} fit="contain">
        {watch && <ActiveIndicator label="Watching for motion" />}
      </CameraView>
      {failure ? <Hint tone="danger">{failure}</Hint> : null}
      <Hint>
        {saved > 0
          ? `${SAVED}: ${counted(saved, 'photo')}`
          : watch
            ? 'Nothing has moved yet'
            : 'Stand the phone still, then tap Start'}
      </Hint>
    </ToolScreen>
  );
}
