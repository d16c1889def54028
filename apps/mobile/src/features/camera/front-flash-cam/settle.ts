import { greyOf, meanColor } from '@/core/images/pixels';
import type { Camera } from '@/device/camera/types';

/** The backlight takes a moment to rise, and until then the picture is steady for the wrong reason. */
const LEAST_S = 0.7;
const MOST_S = 2.5;
const STEADY_S = 0.3;
/** In grey levels. */
const STEADY_WITHIN = 3;

/** Resolves once the picture's brightness has stopped changing, or has had long enough to. */
export async function exposureSettled(camera: Pick<Camera, 'grabPixels'>): Promise<void> {
  let start: number | undefined;
  let steady = { grey: -Infinity, since: 0 };
  for (;;) {
    const frame = await camera.grabPixels({ side: 16 });
    const { red, green, blue } = meanColor(frame);
    const grey = greyOf(red, green, blue);
    const elapsed = frame.time - (start ??= frame.time);
    if (Math.abs(grey - steady.grey) > STEADY_WITHIN) steady = { grey, since: elapsed };
    if (elapsed >= MOST_S || (elapsed >= LEAST_S && elapsed - steady.since >= STEADY_S)) return;
  }
}
