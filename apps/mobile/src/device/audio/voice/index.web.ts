import { encodePcm } from '@/core/sound/wav';
import { holdAudio } from '../session';
import { captureInto, openGraph } from '../web/graph';
import { VOICE_FRAME, VOICE_RATE, type OpenVoice } from './types';

export const openVoice: OpenVoice = ({ onFrame, maxQueuedMs, onLost }) =>
  holdAudio('voice', onLost, async (defer, lose) => {
    const context = await openGraph(VOICE_RATE, defer);
    const limit = Math.round((maxQueuedMs * VOICE_RATE) / 1000);
    const queue = new AudioWorkletNode(context, 'queue', {
      numberOfInputs: 0,
      outputChannelCount: [1],
      processorOptions: { length: limit },
    });
    let [sent, played] = [0, 0];
    queue.port.onmessage = ({ data }: MessageEvent<number>) => (played = data);
    queue.connect(context.destination);

    let capture: Promise<() => void> | undefined;
    let open = true;
    async function setMicrophone(on: boolean): Promise<void> {
      if (!on) {
        const stopping = capture;
        capture = undefined;
        return (await stopping?.catch(() => undefined))?.();
      }
      if (!open) return;
      const starting: Promise<() => void> = (capture ??= captureInto(context, {
        processed: true,
        blockLength: VOICE_FRAME,
        onBlock: (samples) => onFrame(new Int16Array(encodePcm(samples, 16).buffer)),
        onEnded: () => lose('failed'),
      }));
      await starting.catch((error: unknown) => {
        if (capture === starting) capture = undefined;
        throw error;
      });
    }
    defer(() => {
      open = false;
      queue.port.onmessage = null;
      return setMicrophone(false);
    });

    return {
      setMicrophone,
      play(samples) {
        sent += samples.length;
        queue.port.postMessage(samples.slice());
      },
      queuedMs: () => (Math.min(limit, sent - played) * 1000) / VOICE_RATE,
      setRoute: null,
    };
  });
