import { UserError } from '@/core/errors';
import { SPEECH_FAILED, type Synthesizer } from './types';

const VOICES_WAIT_MS = 1500;

const localVoices = (): SpeechSynthesisVoice[] =>
  speechSynthesis.getVoices().filter((voice) => voice.localService);

/** The list fills in after the first look, and a browser with no voices never says so. */
function voicesLoaded(): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(done, VOICES_WAIT_MS);
    function done(): void {
      clearTimeout(timer);
      speechSynthesis.removeEventListener('voiceschanged', done);
      resolve();
    }
    speechSynthesis.addEventListener('voiceschanged', done);
  });
}

let firstLook: Promise<void> | undefined;

export const synthesizer: Synthesizer = {
  async voices() {
    if (localVoices().length === 0) await (firstLook ??= voicesLoaded());
    return localVoices().map(({ voiceURI, name, lang }) => ({
      id: voiceURI,
      name,
      language: lang,
    }));
  },
  speak: ({ text, voice, rate }) =>
    new Promise((resolve, reject) => {
      // With no voice set, the browser would choose one, perhaps online.
      const local = localVoices().find(({ voiceURI }) => voiceURI === voice.id);
      if (!local) throw new UserError(SPEECH_FAILED);
      const utterance = new SpeechSynthesisUtterance(text);
      Object.assign(utterance, { voice: local, lang: local.lang, rate });
      utterance.onend = () => resolve();
      utterance.onerror = ({ error }) =>
        error === 'canceled' || error === 'interrupted'
          ? resolve()
          : reject(new UserError(SPEECH_FAILED, { cause: error }));
      speechSynthesis.speak(utterance);
    }),
  stop: () => speechSynthesis.cancel(),
  writeWav: null,
};
