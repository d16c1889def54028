import { UserError } from '@/core/errors';
import type { AudioSystem, SoundContext } from './types';

const TAP_WAIT_MS = 5000;
const NEEDS_TAP = 'The browser plays sound only after you tap the page.';

/** A browser has no session to set, and tells a page of neither calls nor lost outputs. */
export const audioSystem: AudioSystem = {
  configure: async () => undefined,
  watch: () => undefined,
  createContext: () => new AudioContext({ sampleRate: 48_000 }) as unknown as SoundContext,
  setRunning: (context, running) =>
    new Promise((resolve, reject) => {
      // Before the page's first tap, a browser leaves `resume` waiting for good.
      const refusal = setTimeout(() => {
        if (!navigator.userActivation.hasBeenActive) reject(new UserError(NEEDS_TAP));
      }, TAP_WAIT_MS);
      (running ? context.resume() : context.suspend())
        .then(resolve, reject)
        .finally(() => clearTimeout(refusal));
    }),
  outputLatency(context) {
    // Safari lacks `outputLatency` before 18.4.
    const { baseLatency = 0, outputLatency } = context as unknown as Partial<AudioContext>;
    return outputLatency === undefined ? null : baseLatency + outputLatency;
  },
};
