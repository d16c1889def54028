export interface Voice {
  id: string;
  name: string;
  /** Such as "en-GB". */
  language: string;
}

export interface Utterance {
  text: string;
  voice: Voice;
  /** 1 is the voice's own pace. */
  rate: number;
}

export interface Synthesizer {
  /** Only the voices that work with no network. */
  voices: () => Promise<Voice[]>;
  /** Resolves when it has been spoken or stopped. The caller holds the audio session. */
  speak: (utterance: Utterance) => Promise<void>;
  stop: () => unknown;
  /** Writes a WAV file at a path in the file store. Null in a browser, which cannot. */
  writeWav: ((utterance: Utterance, path: string) => Promise<void>) | null;
}

export const SPEECH_FAILED = 'This voice could not speak the text. Try another voice.';
