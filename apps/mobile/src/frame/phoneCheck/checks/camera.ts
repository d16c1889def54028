import { holdCamera } from '@/device/camera/hold';
import type { Camera } from '@/device/camera/types';
import { images } from '@/device/images';
import { expectSame, type Defer } from '../runChecks';

const SIDE = 640;
const FRAMES = 15;

export async function checkCamera(defer: Defer): Promise<string> {
  const camera = await new Promise<Camera>((onOpen, onFault) => {
    const setup = { facing: 'back', preview: false, photos: false, frameSide: SIDE } as const;
    defer(holdCamera(setup, { onOpen, onFault }));
  });
  const first = await camera.grabPixels({ side: 32 });
  let last = first;
  for (let frame = 0; frame < FRAMES; frame++) last = await camera.grabPixels({ side: 32 });
  const jpeg = await camera.grabJpeg({ side: SIDE, quality: 0.7 });
  expectSame('Decoding a frame', (await images.decodeJpeg(jpeg)).width, jpeg.width);
  const perSecond = Math.round(FRAMES / (last.time - first.time));
  return `${jpeg.width} × ${jpeg.height}, ${perSecond} frames a second`;
}
