import { useState, type ReactElement } from 'react';
import type { Size } from '@/core/images/pixels';
import { images } from '@/device/images';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { CameraView } from '@/ui/camera/CameraView';
import { Across } from '@/ui/layout';
import { Slider } from '@/ui/controls/Slider';
import { TorchButton } from '@/ui/camera/TorchButton';
import { useAwake } from '@/ui/hooks/useActive';
import { useCamera } from '@/ui/camera/useCamera';
import { FrozenPicture } from './FrozenPicture';

const MOST_ZOOM = 10;
const STILL = { side: 1920, quality: 0.92 };

export default function MagnifierScreen(): ReactElement {
  const [zoom, setZoom] = useState(2);
  const [torch, setTorch] = useState(false);
  const [frozen, setFrozen] = useState<(Size & { uri: string; cameraZoom: number }) | null>(null);
  const state = useCamera({ frameSide: STILL.side, zoom, torch, enabled: !frozen });
  const { camera } = state;
  // The screen makes up whatever the camera's own zoom falls short by.
  const cameraZoom = frozen?.cameraZoom ?? Math.min(zoom, camera?.abilities.maxZoom ?? 1);
  const scale = zoom / cameraZoom;
  useAwake();

  async function freeze(): Promise<void> {
    if (!camera) return;
    const { bytes, width, height } = await camera.grabJpeg(STILL);
    setFrozen({ uri: images.jpegUri(bytes), width, height, cameraZoom });
  }

  return (
    <ToolScreen
      scroll={false}
      footer={
        <>
          <Slider
            label="Zoom"
            valueText={`${zoom.toFixed(1)}×`}
            value={zoom}
            min={frozen?.cameraZoom ?? 1}
            max={MOST_ZOOM}
            step={0.1}
            onChange={setZoom}
          />
          <Across>
            <TorchButton camera={camera} on={torch} onChange={setTorch} />
            <Button
              grow
              kind="primary"
              icon={frozen ? 'play' : 'pause'}
              label={frozen ? 'Resume' : 'Freeze'}
              disabled={!frozen && !camera}
              onPress={frozen ? () => setFrozen(null) : freeze}
            />
          </Across>
        </>
      }
    >
      {frozen ? (
        <FrozenPicture {...frozen} scale={scale} />
      ) : (
        <CameraView {...state} scale={scale} />
      )}
    </ToolScreen>
  );
}
