import { useState, type ReactElement } from 'react';
import type { Facing } from '@/device/camera/types';
import { ToolScreen } from '@/widgets/ToolScreen';
import { CameraView } from '@/ui/camera/CameraView';
import { Icon } from '@/ui/display/Icon';
import { palettes } from '@/ui/theme/palette';
import { useCamera } from '@/ui/camera/useCamera';
import { ActiveIndicator, ShutterBar, SwitchCameraButton } from '../kit/controls';
import { useShutter } from '../kit/useShutter';

export default function BlankScreen(): ReactElement {
  const [facing, setFacing] = useState<Facing>('back');
  // A stream of frames that nobody sees keeps focus and exposure ready, as a preview would.
  const state = useCamera({ facing, preview: false, photos: true, frameSide: 640 });
  const shutter = useShutter(state.camera, (camera) => camera.takePhoto());
  return (
    <ToolScreen
      scroll={false}
      footer={
        <ShutterBar
          {...shutter}
          right={
            <SwitchCameraButton
              camera={state.camera}
              disabled={shutter.disabled}
              onChange={setFacing}
            />
          }
        />
      }
    >
      <CameraView {...state} blank>
        <Icon name="eye-off-outline" size={48} color={palettes.dark.faint} />
        <ActiveIndicator
          label={state.camera?.facing === 'front' ? 'Front camera is on' : 'Camera is on'}
        />
      </CameraView>
    </ToolScreen>
  );
}
