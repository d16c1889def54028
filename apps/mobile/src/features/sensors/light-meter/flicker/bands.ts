import { median } from '@/core/signal/stats';
import type { Lines } from './frameLines';
import {
  bestOf,
  meanOf,
  meanProfile,
  sizeOf,
  smoothField,
  strongestBands,
  TURN,
  turnsOf,
  waveIn,
  type Complex,
  type Profile,
} from './profiles';

export interface Bands {
  /** Cycles of the light in one frame's readout. */
  count: number;
  /** One cycle of the light, whose mean is about 1. */
  waveform: number[];
  /** (max − min) ÷ (max + min). */
  depth: number;
  /** The share of the lines' variance that the waveform explains. */
  fit: number;
}

const PHASES = 32;
/** A hand that shakes over stripes stays under 0.5. */
const STEADY_ROLL = 0.7;
/** Frames whose phases bunch more than this have not seen a whole cycle. */
const MOST_BUNCHING = 0.6;
const MOST_LEAN_TURNS = 0.005;
const LEAST_ROLLING_BANDS = 0.3;
const LEAST_STANDING_BANDS = 1.8;
const LEAST_FIT = 0.8;

/** Lays every line of every frame on one cycle. `phases` are the frames', in turns. */
function folded(profiles: Profile[], count: number, phases: number[], field: Profile): Bands {
  const [sums, counts] = [new Float64Array(PHASES), new Float64Array(PHASES)];
  let squares = 0;
  profiles.forEach((profile, frame) => {
    for (let line = 0; line < profile.length; line++) {
      const bin = binOf(phases[frame]! + (count * line) / profile.length);
      const level = profile[line]! / field[line]!;
      sums[bin]! += level;
      counts[bin]!++;
      squares += level * level;
    }
  });
  const waveform = [...sums].flatMap((sum, bin) => (counts[bin] ? sum / counts[bin] : []));
  const [least, most] = [Math.min(...waveform), Math.max(...waveform)];
  const ofMean = (PHASES * meanOf(sums) ** 2) / meanOf(counts);
  const ofWaveform = PHASES * meanOf(sums.map((sum, bin) => sum ** 2 / counts[bin]! || 0));
  const fit = (ofWaveform - ofMean) / (squares - ofMean);
  return { count, waveform, depth: (most - least) / (most + least), fit };
}

const binOf = (turns: number): number => Math.floor((turns - Math.floor(turns)) * PHASES) % PHASES;

/** What changes from frame to frame, less each frame's own brightness. */
function changesOf(profiles: Profile[]): Profile[] {
  const field = meanProfile(profiles);
  const level = meanOf(field);
  return profiles.map((profile) => {
    const gain = meanOf(profile) / level;
    return profile.map((value, line) => value - gain * field[line]!);
  });
}

/** The size of the waves' sum, once each is turned back by `hz` times its frame's time. */
function sumAt(waves: Complex[], times: number[], hz: number): number {
  const sum = { real: 0, imaginary: 0 };
  waves.forEach(({ real, imaginary }, frame) => {
    const angle = TURN * hz * times[frame]!;
    sum.real += real * Math.cos(angle) + imaginary * Math.sin(angle);
    sum.imaginary += imaginary * Math.cos(angle) - real * Math.sin(angle);
  });
  return sizeOf(sum);
}

/** Whether frames at these times all catch a light of this frequency at much the same phase. */
export function keepStep(times: number[], hz: number): boolean {
  const units = times.map(() => ({ real: 1, imaginary: 0 }));
  return sumAt(units, times, hz) > MOST_BUNCHING * times.length;
}

/** How many bands pass a line each second, if they do so at one rate and through a whole cycle. */
function rollOf(waves: Complex[], times: number[]): number | null {
  const steps = times.slice(1).map((time, frame) => time - times[frame]!);
  const fastestHz = Math.max(15, 0.5 / median(steps));
  const spanS = times.at(-1) ?? 0;
  if (!(spanS > 0 && fastestHz < Infinity)) return null;
  const hz = bestOf((x) => sumAt(waves, times, x), -fastestHz, fastestHz, 0.25 / spanS);
  const power = waves.reduce((sum, wave) => sum + sizeOf(wave) ** 2, 0);
  const steady = sumAt(waves, times, hz) ** 2 > STEADY_ROLL * waves.length * power;
  return steady && !keepStep(times, hz) ? hz : null;
}

/** A rolling shutter's bands follow the sensor's lines exactly, and stripes in view hardly ever do. */
function leans(waves: Complex[], halves: Complex[]): boolean {
  const offsets = waves.map((wave, frame) => turnsOf(wave) - turnsOf(halves[frame]!));
  return Math.abs(median(offsets.map((turns) => turns - Math.round(turns)))) > MOST_LEAN_TURNS;
}

/** With each frame's phase known, the count is exact even for less than one band. */
function exactCount(profiles: Profile[], phases: number[], rough: number): number {
  const field = meanProfile(profiles);
  const [cosines, sines] = [Math.cos, Math.sin].map((part) =>
    meanProfile(
      profiles.map((profile, frame) => {
        const weight = part(TURN * phases[frame]!);
        return profile.map((level, line) => weight * (level - field[line]!));
      }),
    ),
  ) as [Profile, Profile];
  function strengthAt(count: number): number {
    const [a, b] = [waveIn(cosines, count), waveIn(sines, count)];
    return Math.hypot(a.real + b.imaginary, a.imaginary - b.real);
  }
  return bestOf(strengthAt, rough - 1.5, rough + 1, 0.25);
}

/** Bands that move at one rate from frame to frame. Unless they lean, a flickering light drew them. */
export function rollingBands(frames: Lines[]): (Bands & { leaning: boolean }) | null {
  const profiles = frames.map(({ whole }) => whole);
  const times = frames.map(({ time }) => time - frames[0]!.time);
  const changes = changesOf(profiles);
  const rough = strongestBands(changes);
  const waves = changes.map((change) => waveIn(change, rough));
  const halves = changesOf(frames.map(({ half }) => half)).map((half) => waveIn(half, rough));
  const hz = rollOf(waves, times);
  if (hz === null) return null;
  const phases = times.map((time) => hz * time);
  const count = exactCount(profiles, phases, rough);
  if (count < LEAST_ROLLING_BANDS) return null;
  const field = smoothField(meanProfile(profiles));
  return { ...folded(profiles, count, phases, field), leaning: leans(waves, halves) };
}

/** Regular bands in each frame by itself. They are flicker only if the camera sees a plain field. */
export function standingBands(profiles: Profile[]): Bands | null {
  let field = smoothField(meanProfile(profiles));
  let bands: Bands | undefined;
  // The bands bend the field that is fitted through them, so each is fitted to the other in turn.
  for (let round = 0; round < 3; round++) {
    const ripples = profiles.map((profile) => profile.map((level, at) => level / field[at]! - 1));
    const count = strongestBands(ripples);
    const phases = ripples.map((ripple) => turnsOf(waveIn(ripple, count)));
    const { waveform } = (bands = folded(profiles, count, phases, field));
    const light = meanProfile(
      phases.map((phase) =>
        field.map((_, line) => waveform[binOf(phase + (count * line) / field.length)] ?? 1),
      ),
    );
    const mean = meanProfile(profiles);
    field = smoothField(mean.map((level, line) => level + field[line]! * (1 - light[line]!)));
  }
  return bands && bands.count >= LEAST_STANDING_BANDS && bands.fit >= LEAST_FIT ? bands : null;
}
