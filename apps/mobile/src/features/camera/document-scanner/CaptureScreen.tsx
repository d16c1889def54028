import { useState, type ReactElement } from 'react';
import { counted } from '@/core/numbers/format';
import { haptic } from '@/device/haptics';
import { useRecord } from '@/records/useRecords';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { backToTool } from '@/runtime/navigation';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { CameraView } from '@/ui/camera/CameraView';
import { Hint } from '@/ui/display/states';
import { TorchButton } from '@/ui/camera/TorchButton';
import { useCamera } from '@/ui/camera/useCamera';
import { CameraGate } from '../kit/CameraGate';
import { ShutterBar } from '../kit/controls';
import { useShot } from '../kit/useShutter';
import { addPage } from './editScan';
import { scans } from './scans.records';

function PageCamera({ scanId }: { scanId: string }): ReactElement {
  const [torch, setTorch] = useState(false);
  const state = useCamera({ photos: true, torch });
  const count = useRecord(scans, scanId)?.pages.length ?? 0;
  const shutter = useShot(state.camera, async (camera) => {
    const photo = await camera.takePhoto();
    await addPage(scanId, photo).finally(() => void photo.discard());
    haptic('succeed');
  });

  return (
    <>
      <CameraView {...state} fit="contain" />
      <Hint>
        {count ? `${counted(count, 'page')} so far` : 'Keep all four corners of the page in view'}
      </Hint>
      <ShutterBar
        {...shutter}
        label="Capture page"
        left={<TorchButton camera={state.camera} on={torch} onChange={setTorch} />}
        right={
          <Button
            small
            label="Done"
            disabled={shutter.disabled && state.camera !== null}
            onPress={() => backToTool('document-scanner', { view: 'scan', item: scanId })}
          />
        }
      />
    </>
  );
}

export default function CaptureScreen({ item = 'unnamed' }: ToolScreenProps): ReactElement {
  return (
    <ToolScreen title="Capture pages" scroll={false}>
      <CameraGate>
        <PageCamera scanId={item} />
      </CameraGate>
    </ToolScreen>
  );
}
