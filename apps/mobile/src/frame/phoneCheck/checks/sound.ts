import { openMicrophone } from '@/device/audio/microphone';
import { isCallingOrRecording, LOSS_MESSAGES, type AudioLoss } from '@/device/audio/session';
import { openVoice } from '@/device/audio/voice';
import { VOICE_RATE } from '@/device/audio/voice/types';
import { Skipped, type Defer } from '../runChecks';

const RATE = 48_000;
const LISTEN_S = 2;

type OpenInput = (
  onSamples: (samples: Float32Array | Int16Array) => void,
  onLost: (loss: AudioLoss) => void,
) => Promise<unknown>;

/** Resolves once enough has arrived, to whether any of it was more than digital silence. */
function listen(sampleRate: number, open: OpenInput): Promise<boolean> {
  if (isCallingOrRecording()) throw new Skipped('A call or a recording has the microphone.');
  let [count, heard] = [0, false];
  return new Promise((resolve, reject) => {
    open(
      (samples) => {
        heard ||= samples.some((sample) => sample !== 0);
        count += samples.length;
        if (count >= sampleRate * LISTEN_S) resolve(heard);
      },
      (loss) => reject(new Error(LOSS_MESSAGES[loss])),
    ).catch(reject);
  });
}

export async function checkMicrophone(defer: Defer): Promise<string> {
  const heard = await listen(RATE, async (onSamples, onLost) => {
    const options = { purpose: 'measure', sampleRate: RATE, onSamples, onLost } as const;
    defer((await openMicrophone(options)).close);
  });
  if (!heard) throw new Error('It gives only silence.');
  return `Heard ${LISTEN_S} s of sound`;
}

/** Noise suppression may rightly silence a quiet room, so here it is enough that frames arrive. */
export async function checkCallAudio(defer: Defer): Promise<string> {
  await listen(VOICE_RATE, async (onFrame, onLost) => {
    const line = await openVoice({ onFrame, onLost, maxQueuedMs: 100, route: 'handsFree' });
    defer(line.close);
    await line.setMicrophone(true);
  });
  return `Took ${LISTEN_S} s with echo cancellation on`;
}
