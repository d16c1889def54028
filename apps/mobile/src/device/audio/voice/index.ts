import { requireNativeModule } from 'expo';
import { UserError } from '@/core/errors';
import { waitForMicrophone } from '../microphone/capture';
import { MICROPHONE_BUSY } from '../microphone/types';
import { holdAudio } from '../session';
import { VOICE_FRAME, VOICE_RATE, type OpenVoice, type VoiceRoute } from './types';

/** expo-two-way-audio's native module, with the three functions that our patch adds last. */
interface TwoWayAudio {
  initialize: () => Promise<boolean>;
  tearDown: () => void;
  toggleRecording: (on: boolean) => boolean;
  playPCMData: (bytes: Uint8Array) => void;
  addListener: {
    (name: 'onMicrophoneData', run: (event: { data: Uint8Array }) => void): { remove: () => void };
    (name: 'onAudioInterruption', run: (event: { data: string }) => void): { remove: () => void };
  };
  setRoute: (route: VoiceRoute) => void;
  setQueueLimit: (samples: number) => void;
  queuedSamples: () => number;
}

/** iOS hands over whatever the hardware buffer held, so the bytes are cut into whole frames here. */
function frameCutter(
  onFrame: (samples: Int16Array<ArrayBuffer>) => void,
): (bytes: Uint8Array) => void {
  let frame = new Uint8Array(VOICE_FRAME * 2);
  let filled = 0;
  return (bytes) => {
    for (let at = 0; at < bytes.length;) {
      const part = bytes.subarray(at, at + frame.length - filled);
      frame.set(part, filled);
      at += part.length;
      filled = (filled + part.length) % frame.length;
      if (filled > 0) return;
      onFrame(new Int16Array(frame.buffer));
      frame = new Uint8Array(frame.length);
    }
  };
}

export const openVoice: OpenVoice = ({ onFrame, maxQueuedMs, route, onLost }) =>
  holdAudio('voice', onLost, async (defer, lose) => {
    const native = requireNativeModule<TwoWayAudio>('ExpoTwoWayAudio');
    await waitForMicrophone(defer);
    if (!(await native.initialize())) throw new UserError(MICROPHONE_BUSY);
    defer(() => native.tearDown());
    native.setQueueLimit(Math.round((maxQueuedMs * VOICE_RATE) / 1000));
    native.setRoute(route);

    let cut: ((bytes: Uint8Array) => void) | undefined;
    let open = true;
    const subscriptions = [
      native.addListener('onMicrophoneData', ({ data }) => cut?.(data)),
      native.addListener('onAudioInterruption', ({ data }) => {
        if (data === 'failed') lose('failed');
      }),
    ];
    defer(() => {
      open = false;
      for (const subscription of subscriptions) subscription.remove();
    });

    return {
      async setMicrophone(on) {
        if (!open || on === Boolean(cut)) return;
        try {
          native.toggleRecording(on);
        } catch (cause) {
          throw new UserError(MICROPHONE_BUSY, { cause });
        }
        cut = on ? frameCutter(onFrame) : undefined;
      },
      play: (samples) => open && native.playPCMData(new Uint8Array(samples.slice().buffer)),
      queuedMs: () => (native.queuedSamples() * 1000) / VOICE_RATE,
      setRoute: (next) => open && native.setRoute(next),
    };
  });
