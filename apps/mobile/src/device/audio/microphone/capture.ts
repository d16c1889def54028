import type { AudioRecorder } from 'react-native-audio-api';
import { UserError } from '@/core/errors';
import type { AudioLoss, Defer } from '../session';
import { MICROPHONE_BUSY } from './types';

let lastCapture: Promise<void> = Promise.resolve();

/** The app has one input: a user of it that stopped late would take it from the next. */
export function waitForMicrophone(defer: Defer): Promise<void> {
  const previous = lastCapture;
  lastCapture = new Promise((stopped) => defer(stopped));
  return previous;
}

/** Starts a phone's recorder whose outputs are already set. */
export async function startCapture(
  recorder: AudioRecorder,
  defer: Defer,
  lose: (reason: AudioLoss) => void,
): Promise<void> {
  await waitForMicrophone(defer);
  recorder.onError(() => lose('failed'));
  defer(() => recorder.clearOnError());
  const started = await recorder.start();
  if (started.status === 'error') throw new UserError(MICROPHONE_BUSY, { cause: started.message });
  defer(() => recorder.stop());
}
