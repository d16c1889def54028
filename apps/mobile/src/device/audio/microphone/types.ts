import type { AudioLoss } from '../session';

export interface MicrophoneOptions {
  /** `measure` also turns off iOS's own levelling; `record` goes on with the screen off. */
  purpose: 'measure' | 'record';
  /** 8,000 to 48,000 Hz. The input is resampled to exactly this. */
  sampleRate: number;
  /** About 50 ms of mono samples, −1 to 1, with no gaps. The array is the listener's to keep. */
  onSamples: (samples: Float32Array) => void;
  /** The microphone is already closed by then. */
  onLost: (reason: AudioLoss) => void;
}

export interface Microphone {
  close: () => Promise<void>;
}

/** No echo cancellation, noise suppression or gain control. The caller asks for the permission. */
export type OpenMicrophone = (options: MicrophoneOptions) => Promise<Microphone>;

export interface MicrophoneNotice {
  title: string;
  button: 'Pause' | 'End';
  onPress: () => void;
}

/**
 * Android gives an app in the background only silence, unless a service with a notice was started
 * while the app was in view. Returns what ends it.
 */
export type HoldMicrophoneService = (notice: MicrophoneNotice) => () => void;

export const BLOCK_SECONDS = 0.05;

export const MICROPHONE_BUSY =
  'The microphone could not be opened. Close any other app that is using it, then try again.';
