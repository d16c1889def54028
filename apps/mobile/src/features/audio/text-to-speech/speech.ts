import { throwIfCancelled } from '@/core/async';
import { fileStamp } from '@/core/dates';
import { messageOf, UserError } from '@/core/errors';
import { languageMatch } from '@/core/languages';
import { readWavHeader, WAV_HEADER_BYTES, wavHeader } from '@/core/sound/wav';
import { holdAudio, LOSS_MESSAGES } from '@/device/audio/session';
import { files } from '@/device/files';
import { newId } from '@/device/ids';
import { languageTag } from '@/device/locale';
import { synthesizer } from '@/device/speech';
import { SPEECH_FAILED, type Utterance, type Voice } from '@/device/speech/types';
import type { FileWriter } from '@/runtime/writeFile';
import { splitText } from './splitText';

/** Of slow speech at 24 kHz. */
const BYTES_A_CHARACTER = 8000;

/** Those in the user's own language come first. */
export async function offlineVoices(): Promise<Voice[]> {
  const own = languageTag();
  const closeness = (voice: Voice): number => languageMatch(voice.language, own);
  const label = (voice: Voice): string => `${voice.language} ${voice.name}`;
  return (await synthesizer.voices()).sort(
    (a, b) => closeness(b) - closeness(a) || (label(a) < label(b) ? -1 : 1),
  );
}

export function speakAloud(
  utterance: Utterance,
  end: (message?: string) => void,
): Promise<{ close: () => unknown }> {
  return holdAudio(
    'playback',
    (loss) => end(LOSS_MESSAGES[loss]),
    async (defer) => {
      let stopped = false;
      defer(() => {
        stopped = true;
        return synthesizer.stop();
      });
      async function speakAll(): Promise<void> {
        for (const text of splitText(utterance.text)) {
          if (!stopped) await synthesizer.speak({ ...utterance, text });
        }
      }
      speakAll().then(
        () => end(),
        (error: unknown) => end(messageOf(error)),
      );
      return {};
    },
  );
}

/** Speaks piece by piece into one WAV file. */
export function speechFile(utterance: Utterance): FileWriter {
  return {
    name: `Speech ${fileStamp(Date.now())}.wav`,
    async write(append, { onProgress, signal }) {
      const pieces = splitText(utterance.text);
      let start: Uint8Array = new Uint8Array(WAV_HEADER_BYTES);
      let written = 0;
      await append(start);
      for (const [index, text] of pieces.entries()) {
        onProgress?.(index / pieces.length);
        const piecePath = `tmp/${newId()}.wav`;
        await files.makeRoom(text.length * BYTES_A_CHARACTER);
        await synthesizer.writeWav?.({ ...utterance, text }, piecePath);
        const piece = await files.read(piecePath);
        await files.remove(piecePath);
        throwIfCancelled(signal);
        const header = readWavHeader(piece);
        if (!header) throw new UserError(SPEECH_FAILED);
        const samples = piece.subarray(header.dataOffset);
        await append(samples);
        start = wavHeader(header.format, (written += samples.length));
      }
      return start;
    },
  };
}
