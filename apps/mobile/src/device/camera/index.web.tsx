import { toByteArray } from 'base64-js';
import { fitWithin, type Size } from '@/core/images/pixels';
import { clamp } from '@/core/numbers/format';
import { blobSource } from '../files/web/blobSource';
import { blankCanvas, encodeJpeg } from '../images/dom/canvas';
import { cameraBusy, cameraClosed, photoName, regionOf } from './common';
import type { Camera, CameraSetup, OpenCamera } from './types';

const PHOTO_SIDE = 4096;
const PHOTO_QUALITY = 0.92;

/** What Chromium on Android adds to a track. */
interface Extras {
  torch?: boolean;
  zoom?: { max: number };
}

async function openStream({ facing, photos, frameSide = 1280 }: CameraSetup): Promise<MediaStream> {
  const width = photos ? PHOTO_SIDE : Math.max(frameSide, 640);
  const facingMode = facing === 'back' ? 'environment' : 'user';
  try {
    return await navigator.mediaDevices.getUserMedia({
      video: { facingMode, width, frameRate: 30 },
    });
  } catch {
    throw cameraBusy();
  }
}

export const openCamera: OpenCamera = async (setup, onFault) => {
  const inputs = await navigator.mediaDevices.enumerateDevices();
  const stream = await openStream(setup);
  const track = stream.getVideoTracks()[0]!;
  const video: HTMLVideoElement = Object.assign(document.createElement('video'), {
    muted: true,
    playsInline: true,
    srcObject: stream,
  });
  const waiters = new Map<number, (error: Error) => void>();

  async function close(): Promise<void> {
    track.onended = video.onpause = null;
    track.stop();
    video.srcObject = null;
    for (const [handle, fail] of waiters) {
      video.cancelVideoFrameCallback(handle);
      fail(cameraClosed());
    }
  }

  await video.play().catch(async () => {
    await close();
    throw cameraBusy();
  });
  track.onended = () => onFault(cameraBusy());
  // A video pauses when it leaves the page, as it does when the preview is hidden.
  video.onpause = () => void video.play().catch(() => undefined);

  const nextFrame = (): Promise<number> =>
    new Promise((resolve, reject) => {
      if (track.readyState === 'ended') return reject(cameraClosed());
      const handle = video.requestVideoFrameCallback((now, { captureTime = now }) => {
        waiters.delete(handle);
        resolve(captureTime / 1000);
      });
      waiters.set(handle, reject);
    });

  function draw(side: number, middle?: number): OffscreenCanvasRenderingContext2D {
    const frame: Size = { width: video.videoWidth, height: video.videoHeight };
    const from = regionOf(frame, middle);
    const to = fitWithin(from, side);
    const context = blankCanvas(to);
    context.drawImage(video, from.x, from.y, from.width, from.height, 0, 0, to.width, to.height);
    return context;
  }

  const grabPixels: Camera['grabPixels'] = async ({ side, middle }) => {
    const time = await nextFrame();
    const context = draw(side, middle);
    const { width, height } = context.canvas;
    return { data: context.getImageData(0, 0, width, height).data, width, height, time };
  };

  // Chromium encodes a Blob only in idle time, for which a busy page waits up to a second a frame.
  const jpegCanvas = document.createElement('canvas');
  const grabJpeg: Camera['grabJpeg'] = async ({ side, quality }) => {
    const time = await nextFrame();
    const size = fitWithin({ width: video.videoWidth, height: video.videoHeight }, side);
    Object.assign(jpegCanvas, size)
      .getContext('2d', { willReadFrequently: true })
      ?.drawImage(video, 0, 0, size.width, size.height);
    const url = jpegCanvas.toDataURL('image/jpeg', quality);
    return { ...size, time, bytes: new Uint8Array(toByteArray(url.slice(url.indexOf(',') + 1))) };
  };

  const extras = track.getCapabilities() as Extras;
  const { facingMode } = track.getSettings();
  const abilities = {
    torch: Boolean(extras.torch),
    maxZoom: extras.zoom?.max ?? 1,
    // Webcams face no known way, so asking for the other would open the same one.
    otherFacing:
      Boolean(facingMode) && inputs.filter(({ kind }) => kind === 'videoinput').length > 1,
    lowLight: false,
  };
  const apply = (setting: object): Promise<void> => track.applyConstraints({ advanced: [setting] });
  const facing = facingMode === 'user' ? 'front' : 'back';

  return {
    facing,
    abilities,
    Preview: ({ fit }) => (
      <div
        style={{ position: 'absolute', inset: 0 }}
        ref={(holder) => {
          Object.assign(video.style, {
            width: '100%',
            height: '100%',
            objectFit: fit,
            transform: facing === 'front' ? 'scaleX(-1)' : '',
          });
          video.ariaHidden = 'true';
          if (holder && video.parentNode !== holder) holder.append(video);
        }}
      />
    ),
    async setTorch(torch) {
      if (abilities.torch) await apply({ torch });
    },
    async setZoom(zoom) {
      if (abilities.maxZoom > 1) await apply({ zoom: clamp(zoom, 1, abilities.maxZoom) });
    },
    setLowLight: async () => undefined,
    async takePhoto() {
      await nextFrame();
      const { bytes } = await encodeJpeg(draw(Infinity), PHOTO_QUALITY);
      return Object.assign(blobSource(new Blob([bytes]), photoName()), {
        discard: async () => undefined,
      });
    },
    grabPixels,
    grabJpeg,
    meterPixels: async (order) => ({ ...(await grabPixels(order)), exposure: null }),
    meterJpeg: async (order) => ({ ...(await grabJpeg(order)), exposure: null }),
    close,
  };
};
