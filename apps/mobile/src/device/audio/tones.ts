import { UserError } from '@/core/errors';
import { report } from '@/device/report';
import { openOutput, type AudioOutput } from './output';
import type { AudioLoss } from './session';

export const WAVE_SHAPES = ['sine', 'square', 'triangle', 'sawtooth'] as const;

export interface ToneSettings {
  hz: number;
  shape: (typeof WAVE_SHAPES)[number];
  /** Amplitude, 0 to 1. */
  volume: number;
}

export interface Tone {
  change: (settings: ToneSettings) => void;
  /** Fades out, then lets go of the output. */
  stop: () => void;
}

/** Seconds. A ramp that began before the audio thread heard of it would start with a step. */
export const SCHEDULING_LEAD = 0.06;
const GLIDE = 0.015;
const FADED = GLIDE * 10;
const BEEP_EDGE = 0.005;
const LINGER_MS = 2000;

type Voice = ReturnType<typeof startVoice>;

function startVoice({ context, destination }: AudioOutput, tone: ToneSettings, at: number) {
  const [oscillator, level] = [context.createOscillator(), context.createGain()];
  oscillator.type = tone.shape;
  oscillator.frequency.value = tone.hz;
  level.gain.value = 0;
  oscillator.connect(level);
  level.connect(destination);
  oscillator.start(at);
  return { oscillator, gain: level.gain, shape: tone.shape };
}

/** A steady tone. Every start, change and stop is a glide, so that none clicks. */
export async function startTone(
  settings: ToneSettings,
  onLost: (reason: AudioLoss) => void,
): Promise<Tone> {
  let voice: Voice | undefined;
  const output = await openOutput('playback', (reason) => {
    fadeOut();
    onLost(reason);
  });
  const soon = (): number => output.context.currentTime + SCHEDULING_LEAD;

  function fadeOut(): void {
    voice?.gain.setTargetAtTime(0, soon(), GLIDE);
    voice?.oscillator.stop(soon() + FADED);
    voice = undefined;
  }
  function sound(next: ToneSettings): void {
    // An oscillator jumps when its shape changes, so a second one fades in instead.
    if (voice?.shape !== next.shape) fadeOut();
    voice ??= startVoice(output, next, soon());
    voice.oscillator.frequency.setValueAtTime(next.hz, soon());
    voice.gain.setTargetAtTime(next.volume, soon(), GLIDE);
  }

  sound(settings);
  return {
    change: (next) => voice && sound(next),
    stop() {
      fadeOut();
      setTimeout(() => void output.close(), (SCHEDULING_LEAD + FADED) * 2000);
    },
  };
}

export interface Beep {
  hz?: number;
  ms?: number;
  volume?: number;
}

/** A sine with soft edges, `ms` long at half its height, from `at` on the output's clock. */
export function scheduleBeep(
  output: AudioOutput,
  at: number,
  { hz = 880, ms = 150, volume = 0.5 }: Beep,
): void {
  const { oscillator, gain } = startVoice(output, { hz, shape: 'sine', volume }, at);
  const end = at + Math.max(ms / 1000, BEEP_EDGE * 2);
  gain.setValueAtTime(0, at);
  gain.linearRampToValueAtTime(volume, at + BEEP_EDGE);
  gain.setValueAtTime(volume, end);
  gain.linearRampToValueAtTime(0, end + BEEP_EDGE);
  oscillator.stop(end + BEEP_EDGE * 2);
}

let alerts: Promise<AudioOutput> | undefined;
let lingering: ReturnType<typeof setTimeout> | undefined;

function closeAlerts(): void {
  alerts?.then((output) => output.close()).catch(() => undefined);
  alerts = undefined;
}

/** Beeps over whatever is playing. It never throws, and is silent during a phone call. */
export function beep(sound: Beep = {}): void {
  alerts ??= openOutput('alert', closeAlerts);
  // The output stays open between the beeps of a series.
  clearTimeout(lingering);
  lingering = setTimeout(closeAlerts, (sound.ms ?? 0) + LINGER_MS);
  alerts
    .then((output) => scheduleBeep(output, output.context.currentTime + SCHEDULING_LEAD, sound))
    .catch((error: unknown) => {
      closeAlerts();
      if (!(error instanceof UserError)) report(error);
    });
}
