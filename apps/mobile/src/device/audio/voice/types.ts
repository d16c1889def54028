import type { AudioLoss } from '../session';

export const VOICE_RATE = 16_000;
/** Samples in each frame from the microphone: 20 ms. */
export const VOICE_FRAME = 320;

/** `handsFree` is the loudspeaker too, but like the earpiece it gives way to a headset. */
export type VoiceRoute = 'earpiece' | 'handsFree' | 'speaker';

export interface VoiceOptions {
  /** Mono frames of `VOICE_FRAME` samples, while the microphone is on. The listener may keep them. */
  onFrame: (samples: Int16Array<ArrayBuffer>) => void;
  /** Past this much waiting output, the oldest is dropped. */
  maxQueuedMs: number;
  /** While the earpiece is in use, the screen goes dark at the ear. */
  route: VoiceRoute;
  /** The line is already closed by then. */
  onLost: (reason: AudioLoss) => void;
}

export interface VoiceLine {
  /** It starts off. Once this resolves to off, no frame arrives. The caller asks for the permission. */
  setMicrophone: (on: boolean) => Promise<void>;
  /** Queues samples of any length. The output is silent whenever the queue runs dry. */
  play: (samples: Int16Array<ArrayBuffer>) => void;
  /** How much of what was given to `play` is still waiting. */
  queuedMs: () => number;
  /** Null in a browser, which has one output. */
  setRoute: ((route: VoiceRoute) => void) | null;
  close: () => Promise<void>;
}

/** Full-duplex 16 kHz sound, with the platform's echo cancellation. */
export type OpenVoice = (options: VoiceOptions) => Promise<VoiceLine>;
