import { AudioManager, AudioRecorder, type AudioContext } from 'react-native-audio-api';
import { UserError } from '@/core/errors';
import { repeat } from '@/core/repeat';
import { startCapture } from '../microphone/capture';
import { attachOutput } from '../output';
import { holdAudio } from '../session';
import { SCHEDULING_LEAD } from '../tones';
import type { BluetoothMicrophone } from './types';

// iOS's port types, then Android's: the library has no name for LE Audio's types 26 and 27.
// Android's SCO is left out, since it carries only calls.
const BLUETOOTH = /^(Bluetooth(A2DPOutput|HFP|LE)|Bluetooth A2DP|Other \(2[67]\))$/;
const CHECKS_PER_SECOND = 4;

async function outputName(): Promise<string | null> {
  const { availableOutputs } = await AudioManager.getDevicesInfo();
  return availableOutputs.find(({ category }) => BLUETOOTH.test(category))?.name ?? null;
}

async function requireOutput(): Promise<void> {
  if ((await outputName()) === null) {
    throw new UserError('Connect a Bluetooth speaker first, and choose it as the sound output.');
  }
}

export const bluetoothMicrophone: BluetoothMicrophone | null = {
  outputName,
  open: (onLost) =>
    holdAudio('monitor', onLost, async (defer, lose) => {
      await requireOutput();
      const { context, destination } = await attachOutput(defer);
      const [source, level] = [
        (context as AudioContext).createRecorderAdapter(),
        context.createGain(),
      ];
      level.gain.value = 0;
      source.connect(level);
      const recorder = new AudioRecorder();
      recorder.connect(source);
      defer(() => recorder.disconnect());
      await startCapture(recorder, defer, lose);
      // Opening the microphone can move the output.
      await requireOutput();
      level.connect(destination);
      defer(() => level.disconnect());
      // The system does not announce every way of losing an output.
      defer(repeat(CHECKS_PER_SECOND, requireOutput, () => lose('unplugged')));
      return {
        setGain: (gain) =>
          void level.gain.setTargetAtTime(gain, context.currentTime + SCHEDULING_LEAD, 0.03),
      };
    }),
};
