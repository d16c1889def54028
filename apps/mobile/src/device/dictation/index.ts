import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { sleep } from '@/core/async';
import { UserError } from '@/core/errors';
import { languageMatch } from '@/core/languages';
import { waitForMicrophone } from '../audio/microphone/capture';
import { MICROPHONE_BUSY } from '../audio/microphone/types';
import { holdAudio, LOSS_MESSAGES } from '../audio/session';
import { languageTag } from '../locale';
import type { Dictation } from './types';

const NO_MODEL =
  'This phone has no offline speech model for your language. Add one in its settings, under speech or dictation.';
const LAST_WORDS_MS = 1500;
const NOTHING_HEARD = 'No speech was heard.';
const PROBLEMS: Partial<Record<string, string>> = {
  'no-speech': NOTHING_HEARD,
  'speech-timeout': NOTHING_HEARD,
  'audio-capture': MICROPHONE_BUSY,
  busy: MICROPHONE_BUSY,
  interrupted: LOSS_MESSAGES.interrupted,
  'language-not-supported': NO_MODEL,
  'service-not-allowed': NO_MODEL,
  network: NO_MODEL,
};

/** In both cases the library would drop its on-device flag without a word. */
function obstacle(): string | null {
  if (Platform.OS === 'android' && Platform.Version < 33) {
    return 'Before Android 13, speech cannot be kept on the phone, so dictation is off.';
  }
  return recognizer.supportsOnDeviceRecognition()
    ? null
    : 'This phone cannot recognise speech without sending it away, so dictation is off.';
}

async function installedLanguage(): Promise<string> {
  const { installedLocales } = await recognizer.getSupportedLocales({});
  const closeness = (tag: string): number => languageMatch(tag, languageTag());
  const [closest] = installedLocales.filter(closeness).sort((a, b) => closeness(b) - closeness(a));
  if (!closest) throw new UserError(NO_MODEL);
  return closest;
}

export const dictation: Dictation = {
  obstacle,
  async start({ onText, onEnd }) {
    const refusal = obstacle();
    if (refusal) throw new UserError(refusal);
    const lang = await installedLanguage();
    let isLost = false;
    const held = await holdAudio(
      'dictation',
      (loss) => {
        isLost = true;
        onEnd(LOSS_MESSAGES[loss]);
      },
      async (defer) => {
        await waitForMicrophone(defer);
        let [settled, heard, started] = ['', '', false];
        let onEnded = (): void => undefined;
        const ended = new Promise<void>((resolve) => (onEnded = resolve));
        const subscriptions = [
          recognizer.addListener('start', () => (started = true)),
          recognizer.addListener('result', ({ isFinal, results }) => {
            const words = results[0]?.transcript.trim();
            if (words) heard = `${settled} ${words}`.trimStart();
            if (isFinal) settled = heard;
            onText(heard);
          }),
          // An abort, and an end before our start, are the tail of the dictation before.
          recognizer.addListener('error', ({ error, message }) => {
            if (error !== 'aborted') onEnd(PROBLEMS[error] ?? `Dictation stopped. ${message}`);
          }),
          recognizer.addListener('end', () => {
            if (!started) return;
            onEnded();
            onEnd();
          }),
        ];
        defer(() => {
          for (const subscription of subscriptions) subscription.remove();
          recognizer.abort();
        });
        recognizer.start({
          lang,
          requiresOnDeviceRecognition: true,
          continuous: true,
          interimResults: true,
          addsPunctuation: true,
          maxAlternatives: 1,
        });
        return { ended };
      },
    );
    return {
      // The text trails the voice, so the last words come only after the stop.
      async close() {
        if (!isLost) {
          recognizer.stop();
          await Promise.race([held.ended, sleep(LAST_WORDS_MS)]);
        }
        await held.close();
      },
    };
  },
};
