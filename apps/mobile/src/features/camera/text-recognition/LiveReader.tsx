import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CameraView } from '@/ui/camera/CameraView';
import { ProgressBar } from '@/ui/display/ProgressBar';
import { TorchButton } from '@/ui/camera/TorchButton';
import { useAwake } from '@/ui/hooks/useActive';
import { useCamera, useCameraLoop } from '@/ui/camera/useCamera';
import { runJob } from '../kit/text/page';

const FRAME = { side: 1600, quality: 0.9 };

/** Reads one frame after another. A frame with no text leaves the last text standing. */
export function LiveReader({ onText }: { onText: (text: string) => void }): ReactElement {
  const [torch, setTorch] = useState(false);
  const [progress, setProgress] = useState(0);
  const state = useCamera({ frameSide: FRAME.side, torch });
  useAwake();

  useCameraLoop(state.camera, 1, async (camera, signal) => {
    const { bytes } = await camera.grabJpeg(FRAME);
    const { text } = await runJob('read', { image: bytes }, { signal, onProgress: setProgress });
    setProgress(0);
    if (text) onText(text);
  });

  return (
    <>
      <CameraView {...state} fit="contain" style={styles.picture}>
        <TorchButton camera={state.camera} on={torch} onChange={setTorch} style={styles.torch} />
      </CameraView>
      <ProgressBar label="Reading the text" fraction={progress} />
    </>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 0, width: '100%', aspectRatio: 1, maxHeight: 360 },
  torch: { position: 'absolute', right: 12, bottom: 12 },
});
