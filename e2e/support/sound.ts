import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { median } from '../../apps/mobile/src/core/signal/stats';
import { encodePcm, readWavHeader, wavHeader } from '../../apps/mobile/src/core/sound/wav';

export interface Sound {
  samples: Float32Array;
  sampleRate: number;
}

/** `wave` gives the sample, −1 to 1, at a time in seconds. */
export function makeSound(wave: (t: number) => number, seconds = 2, sampleRate = 48_000): Sound {
  const length = Math.round(seconds * sampleRate);
  return { sampleRate, samples: Float32Array.from({ length }, (_, i) => wave(i / sampleRate)) };
}

export const sine =
  (hz: number, amplitude = 0.5) =>
  (t: number) =>
    amplitude * Math.sin(2 * Math.PI * hz * t);

export function wavBytes({ samples, sampleRate }: Sound): Buffer {
  const data = encodePcm(samples, 16);
  return Buffer.concat([wavHeader({ sampleRate, channels: 1, bits: 16 }, data.length), data]);
}

/** A WAV file for `newDevice({ microphone })`. It loops, so give it a whole number of cycles. */
export function wavFeed(wave: (t: number) => number, seconds = 2): string {
  const file = path.join(mkdtempSync(path.join(tmpdir(), 'feed-')), 'feed.wav');
  writeFileSync(file, wavBytes(makeSound(wave, seconds)));
  return file;
}

export function decodeWav(bytes: Buffer): Sound & { bits: number } {
  const { format, dataOffset } = readWavHeader(bytes);
  const width = format.bits / 8;
  const step = width * format.channels;
  const samples = Float32Array.from(
    { length: bytes.readUInt32LE(dataOffset - 4) / step },
    (_, i) => bytes.readIntLE(dataOffset + i * step, width) / 2 ** (format.bits - 1),
  );
  return { samples, sampleRate: format.sampleRate, bits: format.bits };
}

export const rms = ({ samples }: Sound) =>
  Math.sqrt(samples.reduce((sum, x) => sum + x * x, 0) / (samples.length || 1));

export const slice = ({ samples, sampleRate }: Sound, from: number, to = Infinity): Sound => ({
  sampleRate,
  samples: samples.subarray(Math.round(from * sampleRate), Math.round(to * sampleRate)),
});

/** The amplitude at one frequency: the median over 50 ms pieces, so that a dropout does not count. */
export function amplitudeAt({ samples, sampleRate }: Sound, hz: number): number {
  const length = Math.round(sampleRate / 20);
  const pieces: number[] = [];
  for (let start = 0; start + length <= samples.length; start += length) {
    let [re, im] = [0, 0];
    for (let i = 0; i < length; i++) {
      const weighted = samples[start + i] * (1 - Math.cos((2 * Math.PI * i) / length));
      re += weighted * Math.cos((2 * Math.PI * hz * i) / sampleRate);
      im += weighted * Math.sin((2 * Math.PI * hz * i) / sampleRate);
    }
    pieces.push((2 * Math.hypot(re, im)) / length);
  }
  return median(pieces);
}

/** The pitch of a single tone, from its rising zero crossings. */
export function frequencyOf({ samples, sampleRate }: Sound): number {
  const crossings: number[] = [];
  for (let i = 1; i < samples.length; i++) {
    const [before, after] = [samples[i - 1], samples[i]];
    if (before < 0 && after >= 0) crossings.push(i - after / (after - before));
  }
  const span = Math.max(1, crossings.length >> 3);
  const lengths = crossings.slice(span).map((at, index) => at - crossings[index]);
  return (span * sampleRate) / median(lengths);
}

// Text, since it runs in the page, beyond the reach of a transpiler's helpers.
const TAP = `(() => {
  const worklet = URL.createObjectURL(new Blob([\`
    registerProcessor('tap', class extends AudioWorkletProcessor {
      process([[input]]) {
        this.port.postMessage([currentTime, input ?? new Float32Array(128)]);
        return true;
      }
    });\`], { type: 'text/javascript' }));
  const connect = AudioNode.prototype.connect;
  const taps = new Map();
  window.heardBlocks = [];
  function tapOf(context) {
    if (taps.has(context)) return taps.get(context);
    const tap = context.createGain();
    taps.set(context, tap);
    connect.call(tap, context.destination);
    context.audioWorklet.addModule(worklet).then(() => {
      const node = new AudioWorkletNode(context, 'tap', {
        numberOfOutputs: 0, channelCount: 1, channelCountMode: 'explicit',
      });
      node.port.onmessage = ({ data: [time, samples] }) => {
        const { contextTime, performanceTime } = context.getOutputTimestamp();
        const at = performance.timeOrigin + performanceTime + (time - contextTime) * 1000;
        window.heardBlocks.push({ context, at, samples });
      };
      connect.call(tap, node);
    }).catch(() => undefined);
    return tap;
  }
  AudioNode.prototype.connect = function (target, ...rest) {
    const heard = target instanceof AudioDestinationNode && this.context instanceof AudioContext;
    return connect.call(this, heard ? tapOf(this.context) : target, ...rest);
  };
  const play = HTMLMediaElement.prototype.play;
  const routed = new WeakSet();
  let elements;
  HTMLAudioElement.prototype.play = function () {
    elements ??= new AudioContext({ sampleRate: 48000 });
    if (!routed.has(this)) elements.createMediaElementSource(this).connect(elements.destination);
    routed.add(this);
    return play.call(this);
  };
  window.takeHeard = () => {
    const blocks = window.heardBlocks.splice(0);
    const loud = blocks.findLast((block) => block.samples.some(Boolean)) ?? blocks.at(-1);
    const own = blocks.filter((block) => block.context === loud.context);
    let text = '';
    for (const { samples } of own) text += String.fromCharCode(...new Uint8Array(samples.buffer));
    return { data: btoa(text), sampleRate: loud?.context.sampleRate ?? 48000, startedAt: own[0]?.at ?? 0 };
  };
})()`;

/**
 * Records what a page puts out, through Web Audio or an audio element. Call it before `goto`.
 * Where several contexts run, the one that last made a sound is taken.
 */
export async function listenTo(page: Page) {
  await page.addInitScript(TAP);

  /** Everything since the last call. `startedAt` is when it began to be heard, in epoch ms. */
  async function take(): Promise<Sound & { startedAt: number }> {
    const { data, ...rest } = await page.evaluate<any>('takeHeard()');
    return {
      ...rest,
      samples: new Float32Array(Uint8Array.from(Buffer.from(data, 'base64')).buffer),
    };
  }

  /** Waits for so many seconds of output, and gives everything since the last call. */
  async function gather(seconds: number) {
    await page.waitForFunction(
      `heardBlocks.filter((block) => block.context === heardBlocks.at(-1).context).length * 128
        >= ${seconds} * heardBlocks.at(-1)?.context.sampleRate`,
      undefined,
      { polling: 50 },
    );
    return take();
  }

  return {
    take,
    gather,
    /** The next so many seconds, from now. */
    async next(seconds: number) {
      await take();
      return gather(seconds);
    },
  };
}
