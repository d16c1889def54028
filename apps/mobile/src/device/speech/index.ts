import * as Speech from 'expo-speech';
import { isDiskFull, UserError } from '@/core/errors';
import { nativeFile } from '../files/native';
import { hardware } from '../hardware';
import { SPEECH_FAILED, type Synthesizer } from './types';

export const synthesizer: Synthesizer = {
  // iOS lists only installed voices, and our patch makes Android do the same.
  voices: async () =>
    (await Speech.getAvailableVoicesAsync()).map(({ identifier, name, language }) => ({
      id: identifier,
      name,
      language,
    })),
  speak: ({ text, voice, rate }) =>
    new Promise((resolve, reject) =>
      Speech.speak(text, {
        voice: voice.id,
        rate,
        onDone: resolve,
        onStopped: resolve,
        onError: (cause) => reject(new UserError(SPEECH_FAILED, { cause })),
      }),
    ),
  stop: Speech.stop,
  writeWav: ({ text, voice, rate }, path) =>
    hardware()
      .speakToFile(text, voice.id, rate, nativeFile(path).uri)
      .catch((cause: unknown) => {
        throw isDiskFull(cause) ? cause : new UserError(SPEECH_FAILED, { cause });
      }),
};
