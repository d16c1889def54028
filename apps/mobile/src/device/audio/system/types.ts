import type { AudioContext } from 'react-native-audio-api';

/**
 * - `alert`: short beeps, over whatever else is playing.
 * - `measure`: the microphone with no processing, leaving music alone.
 * - `monitor`: the microphone passed straight to the output.
 * - `voice`: a call, with echo cancellation.
 */
export type AudioPurpose =
  'alert' | 'playback' | 'measure' | 'record' | 'monitor' | 'dictation' | 'voice';

/** `unplugged` is an output, such as headphones or a Bluetooth speaker, that has gone. */
export type SystemEvent = 'interrupted' | 'resumable' | 'unplugged';

/** The part of Web Audio that phones and browsers share. Their `ended` events differ: use the clock. */
export type SoundContext = Pick<
  AudioContext,
  | 'currentTime'
  | 'sampleRate'
  | 'destination'
  | 'createGain'
  | 'createOscillator'
  | 'createBuffer'
  | 'createBufferSource'
  | 'decodeAudioData'
  | 'resume'
  | 'suspend'
>;

/** The platform's side of the audio session. Only `session.ts` and `output.ts` call it. */
export interface AudioSystem {
  /** Null gives the sound back to other apps. */
  configure: (purpose: AudioPurpose | null) => Promise<void>;
  /** Listens for as long as the app runs. */
  watch: (listener: (event: SystemEvent) => void) => void;
  createContext: () => SoundContext;
  setRunning: (context: SoundContext, running: boolean) => Promise<void>;
  /** Seconds from a moment on the context's clock until it is heard. Null where the OS does not say. */
  outputLatency: (context: SoundContext) => number | null;
}
