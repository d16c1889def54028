import type { LocalFile } from '../../files/types';

export interface StreamEvents {
  /** A few times a second while playing. Unlike a timer, it goes on with the screen off. */
  onProgress: () => void;
  /** The system paused or resumed it, as for a headset's button. */
  onToggled: (playing: boolean) => void;
  onEnd: () => void;
  onError: () => void;
}

/** One file, read from disk as it plays. Times are in seconds. */
export interface Stream {
  play: () => Promise<void>;
  pause: () => void;
  seek: (seconds: number) => Promise<void>;
  position: () => number;
  duration: () => number;
  /** The pitch follows the rate: for small corrections that is cleaner than stretching. */
  setRate: (rate: number) => void;
  setVolume: (volume: number) => void;
  close: () => void;
}

/** Resolves once the file can play, and rejects if it cannot. */
export type OpenStream = (file: LocalFile, events: StreamEvents) => Promise<Stream>;
