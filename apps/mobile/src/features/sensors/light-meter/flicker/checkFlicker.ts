import { sleep, throwIfCancelled, type Job } from '@/core/async';
import type { Camera } from '@/device/camera/types';
import { cameraTimings } from '../preferences';
import { judgeFlicker, type Flicker } from './flicker';
import { frameLines, type FrameLines } from './frameLines';

/** At 29 frames a second the bands of 100 Hz and of 120 Hz both move. At 30, those of 120 stand. */
export const FLICKER_CAMERA = { metering: true, frameSide: 320, frameRate: 29 };

const FRAMES = 24;
/** Uneven, so that the frames that are taken cannot keep step with the lamp. */
const PAUSES_MS = [20, 90, 55, 20, 125];

/** Watches the light for about three seconds. */
export async function checkFlicker(camera: Camera, { signal, onProgress }: Job): Promise<Flicker> {
  const frames: FrameLines[] = [];
  while (frames.length < FRAMES) {
    const lines = frameLines(await camera.grabPixels({ side: FLICKER_CAMERA.frameSide }));
    throwIfCancelled(signal);
    // The screen has turned, and the frames with it.
    if (lines[0].whole.length !== frames[0]?.[0].whole.length) frames.length = 0;
    frames.push(lines);
    onProgress?.(frames.length / FRAMES);
    await sleep(PAUSES_MS[frames.length % PAUSES_MS.length] ?? 0);
  }
  const { exposure } = await camera.meterPixels({ side: 8 });
  return judgeFlicker(frames, {
    exposureS: exposure?.seconds,
    timing: cameraTimings.get()[camera.facing],
  });
}
