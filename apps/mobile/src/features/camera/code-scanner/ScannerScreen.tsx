import { useState, type ReactElement } from 'react';
import { UserError } from '@/core/errors';
import { readCodes } from '@/device/codes';
import type { Code } from '@/device/codes/types';
import type { LocalFile } from '@/device/files/types';
import { haptic } from '@/device/haptics';
import { images } from '@/device/images';
import { isOpaque } from '@/device/images/types';
import { pick } from '@/device/pickers';
import { rememberCode } from '@/runtime/codes/codes.records';
import { openTool } from '@/runtime/navigation';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { CodeReaderView } from '@/ui/camera/CodeReaderView';
import { IconButton } from '@/ui/controls/IconButton';
import { Across } from '@/ui/layout';
import { attempt } from '@/ui/notices';
import { Hint } from '@/ui/display/states';
import { CameraGate } from '../kit/CameraGate';
import { CodeCard } from './CodeCard';

const PICKED = { side: 3000, quality: 0.95 };

/** Clear parts are tried as white, for a dark code, and then as black, for a light one. */
async function codesInImage(photo: LocalFile): Promise<Code[]> {
  for (const ground of isOpaque(photo) ? [1] : [1, 0]) {
    const { bytes } = await images.uprightJpeg(photo, { ...PICKED, ground });
    const found = await readCodes(bytes, { anyTilt: true });
    if (found.length > 0) return found;
  }
  throw new UserError('No code was found in this image. Try a sharper or closer one.');
}

export default function ScannerScreen(): ReactElement {
  const [live, setLive] = useState(true);
  const [codes, setCodes] = useState<Code[]>([]);

  async function show(found: Code[]): Promise<void> {
    setCodes(found);
    haptic('succeed');
    for (const { text, format } of found) {
      await rememberCode({ content: text, format, source: 'scan' });
    }
  }

  async function readPicked(): Promise<void> {
    const [photo] = await pick.photos();
    if (!photo) return;
    const found = await codesInImage(photo);
    setLive(false);
    await show(found);
  }

  return (
    <ToolScreen
      actions={
        <IconButton
          icon="time-outline"
          label="History"
          onPress={() => openTool('code-scanner', { view: 'history' })}
        />
      }
      footer={
        <Across>
          <Button grow icon="image-outline" label="Pick image" onPress={readPicked} />
          {!live && (
            <Button grow icon="camera-outline" label="Use camera" onPress={() => setLive(true)} />
          )}
        </Across>
      }
    >
      {live && (
        <CameraGate>
          <CodeReaderView onCode={(text, format) => attempt(() => show([{ text, format }]))} />
          {codes.length === 0 && <Hint>Point the camera at a QR code or barcode</Hint>}
        </CameraGate>
      )}
      {codes.map((code, place) => (
        <CodeCard key={place} {...code} />
      ))}
    </ToolScreen>
  );
}
