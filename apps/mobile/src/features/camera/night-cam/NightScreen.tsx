import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { temporaryPhoto } from '@/device/camera/common';
import type { Camera, Facing, Photo } from '@/device/camera/types';
import { files } from '@/device/files';
import type { Bytes } from '@/device/files/types';
import { ToolScreen } from '@/widgets/ToolScreen';
import { CameraView } from '@/ui/camera/CameraView';
import { ProgressBar } from '@/ui/display/ProgressBar';
import { Hint } from '@/ui/display/states';
import { useCamera } from '@/ui/camera/useCamera';
import { ShutterBar, SwitchCameraButton } from '../kit/controls';
import { useShutter } from '../kit/useShutter';
import { runJob } from './page';
import { FRAMES } from './stack';

const FRAME = { side: 1920, quality: 0.92 };

/** Gathering the frames is the first half of the progress, and blending them the second. */
async function takeNightPhoto(camera: Camera, progress: (done: number) => void): Promise<Photo> {
  const frames: [Bytes, ...Bytes[]] = [(await camera.grabJpeg(FRAME)).bytes];
  while (frames.length < FRAMES) {
    progress(frames.length / FRAMES / 2);
    frames.push((await camera.grabJpeg(FRAME)).bytes);
  }
  progress(0.5);
  const bytes = await runJob('stack', frames, { onProgress: (done) => progress(0.5 + done / 2) });
  return temporaryPhoto((path) => files.write(path, bytes));
}

export default function NightScreen(): ReactElement {
  const [facing, setFacing] = useState<Facing>('back');
  const [progress, setProgress] = useState(0);
  const state = useCamera({ facing, frameSide: FRAME.side, lowLight: true });
  const shutter = useShutter(state.camera, (camera) =>
    takeNightPhoto(camera, setProgress).finally(() => setProgress(0)),
  );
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
      <CameraView {...state} />
      <View aria-hidden={progress === 0} style={{ opacity: progress > 0 ? 1 : 0 }}>
        <ProgressBar label="Taking the photo" fraction={progress} />
      </View>
      <Hint>
        {progress === 0
          ? 'The photo will be brighter than this preview'
          : progress < 0.5
            ? 'Hold still…'
            : 'Blending the frames…'}
      </Hint>
    </ToolScreen>
  );
}
