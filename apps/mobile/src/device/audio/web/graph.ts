import { UserError } from '@/core/errors';
import { MICROPHONE_BUSY } from '../microphone/types';
import type { Defer } from '../session';

// Worklets load as modules of their own, which Metro cannot emit, so they are kept as text.
const WORKLETS = `
registerProcessor('capture', class extends AudioWorkletProcessor {
  constructor({ processorOptions }) {
    super();
    this.length = processorOptions.length;
    this.block = new Float32Array(this.length);
    this.filled = 0;
  }
  process([[input]]) {
    for (const sample of input ?? []) {
      this.block[this.filled++] = sample;
      if (this.filled < this.length) continue;
      this.port.postMessage(this.block, [this.block.buffer]);
      this.block = new Float32Array(this.length);
      this.filled = 0;
    }
    return true;
  }
});
registerProcessor('queue', class extends AudioWorkletProcessor {
  constructor({ processorOptions }) {
    super();
    const ring = (this.ring = new Int16Array(processorOptions.length));
    this.written = this.read = 0;
    this.port.onmessage = ({ data }) => {
      for (const sample of data) ring[this.written++ % ring.length] = sample;
      this.read = Math.max(this.read, this.written - ring.length);
    };
  }
  process(_inputs, [[output]]) {
    const count = Math.min(output.length, this.written - this.read);
    for (let i = 0; i < count; i++) output[i] = this.ring[this.read++ % this.ring.length] / 32768;
    if (count > 0) this.port.postMessage(this.read);
    return true;
  }
});`;

let workletsUrl: string | undefined;

/** A context at the given rate, with the `capture` and `queue` worklets loaded. */
export async function openGraph(sampleRate: number, defer: Defer): Promise<AudioContext> {
  const context = new AudioContext({ sampleRate, latencyHint: 'interactive' });
  defer(() => context.close());
  workletsUrl ??= URL.createObjectURL(new Blob([WORKLETS], { type: 'text/javascript' }));
  await context.audioWorklet.addModule(workletsUrl);
  return context;
}

interface Capture {
  /** Whether the browser cancels echo and noise, and levels the sound. */
  processed: boolean;
  blockLength: number;
  onBlock: (samples: Float32Array) => void;
  onEnded: () => void;
}

/** Feeds the microphone to `onBlock` until the returned function is called. */
export async function captureInto(
  context: AudioContext,
  { processed, blockLength, onBlock, onEnded }: Capture,
): Promise<() => void> {
  const stream = await navigator.mediaDevices
    .getUserMedia({
      audio: {
        echoCancellation: processed,
        noiseSuppression: processed,
        autoGainControl: processed,
      },
    })
    .catch((cause: unknown) => {
      throw new UserError(MICROPHONE_BUSY, { cause });
    });
  const source = context.createMediaStreamSource(stream);
  const capture = new AudioWorkletNode(context, 'capture', {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
    processorOptions: { length: blockLength },
  });
  capture.port.onmessage = ({ data }: MessageEvent<Float32Array>) => onBlock(data);
  for (const track of stream.getTracks()) track.onended = onEnded;
  source.connect(capture);
  // A page that has had no tap may start its context only once it is capturing.
  void context.resume().catch(() => undefined);
  return () => {
    capture.port.onmessage = null;
    source.disconnect();
    for (const track of stream.getTracks()) {
      track.onended = null;
      track.stop();
    }
  };
}
