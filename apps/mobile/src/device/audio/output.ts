import { holdAudio, type AudioLoss, type AudioPurpose, type Defer } from './session';
import { audioSystem } from './system';
import type { SoundContext } from './system/types';

export interface AudioOutput {
  /** Running, at 48 kHz. It is shared: disconnect your nodes, and never suspend it. */
  context: SoundContext;
  /** Schedule sources into this. It is cut off when the output is closed or lost. */
  destination: SoundContext['destination'];
  /** Seconds from a moment on the context's clock until it is heard. Null where the OS does not say. */
  latency: () => number | null;
  close: () => Promise<void>;
}

// Kept for good: on phones each new context starts a JavaScript runtime of its own.
let shared: SoundContext | undefined;
let users = 0;

/** For work that already holds the session. */
export async function attachOutput(defer: Defer): Promise<Omit<AudioOutput, 'close'>> {
  const context = (shared ??= audioSystem.createContext());
  defer(() => audioSystem.setRunning(context, --users > 0));
  users++;
  await audioSystem.setRunning(context, true);
  const destination = context.createGain();
  destination.connect(context.destination);
  defer(() => destination.disconnect());
  return { context, destination, latency: () => audioSystem.outputLatency(context) };
}

/** Claims the session for sound that is scheduled on an audio clock. */
export function openOutput(
  purpose: AudioPurpose,
  onLost: (reason: AudioLoss) => void,
): Promise<AudioOutput> {
  return holdAudio(purpose, onLost, attachOutput);
}
