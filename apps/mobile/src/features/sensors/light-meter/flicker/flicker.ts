import { median } from '@/core/signal/stats';
import { keepStep, rollingBands, standingBands, type Bands } from './bands';
import type { FrameLines, Lines } from './frameLines';
import { meanOf, meanProfile, roughnessOf } from './profiles';

export type Doubt = 'dark' | 'bright' | 'longExposure' | 'unknownExposure' | 'uneven' | 'inStep';

export type Flicker =
  | { verdict: 'strong' | 'slight'; bands: Bands }
  | { verdict: 'none' }
  /** `unproven` bands stand still or lean: they are flicker only if no stripes are in view. */
  | { verdict: 'unknown'; doubt: Doubt; unproven?: Bands | null };

export interface CameraTiming {
  /** Its line time, times the lines of a frame. */
  readoutS: number;
  mainsHz: number;
}

/** What is known of the camera. */
export interface Known {
  exposureS?: number;
  timing?: CameraTiming;
}

const DARKEST = 0.015;
const BRIGHTEST = 0.85;
/** From here on an exposure spans most of a mains lamp's cycle. */
const LONGEST_TO_SEE_S = 1 / 150;
/** Only a shorter one is sure to show a dimmer's pulses at 1,000 Hz. */
const LONGEST_TO_CLEAR_S = 1 / 1500;
const LEAST_DEPTH = 0.01;
const STRONG_DEPTH = 0.2;
const PLAIN_FIELD = 0.01;
const UNEVEN_FIELD = 0.05;
/** Fewer bands than this, standing still, look like a lens's vignetting. */
const BANDS_UNLIKE_VIGNETTING = 1.5;
/** A camera reads a frame out within the time of one frame. */
const LONGEST_READOUT_S = 1 / 15;

export const gradeBands = (bands: Bands): Flicker => ({
  verdict: bands.depth >= STRONG_DEPTH ? 'strong' : 'slight',
  bands,
});

const cannotTell = (doubt: Doubt): Flicker => ({ verdict: 'unknown', doubt });
const profilesOf = (frames: Lines[]): Float64Array[] => frames.map(({ whole }) => whole);
const roughness = (frames: Lines[]): number => median(profilesOf(frames).map(roughnessOf));

function doubtAbout(level: number, exposureS = 0): Doubt | undefined {
  if (level < DARKEST) return 'dark';
  if (level > BRIGHTEST) return 'bright';
  return exposureS > LONGEST_TO_SEE_S ? 'longExposure' : undefined;
}

/** With no bands in the frames, what could still have hidden them. */
function doubtWithoutBands(frames: Lines[], { exposureS, timing }: Known): Doubt | undefined {
  if (exposureS === undefined) return 'unknownExposure';
  if (exposureS > LONGEST_TO_CLEAR_S) return 'longExposure';
  const times = frames.map(({ time }) => time);
  const hides = (hz: number): boolean =>
    keepStep(times, hz) && hz * (timing?.readoutS ?? 0) < BANDS_UNLIKE_VIGNETTING;
  return (timing ? [2 * timing.mainsHz] : [100, 120]).some(hides) ? 'inStep' : undefined;
}

function judgeBands(along: Lines[], across: Lines[], known: Known): Flicker {
  const rolling = [along, across]
    .map(rollingBands)
    .find((bands) => bands && bands.depth >= LEAST_DEPTH);
  if (rolling && !rolling.leaning) return gradeBands(rolling);
  if (rolling || roughness(along) > PLAIN_FIELD) {
    const unproven = rolling ?? standingBands(profilesOf(along));
    return { verdict: 'unknown', doubt: 'uneven', unproven };
  }
  const doubt = doubtWithoutBands(along, known);
  return doubt ? cannotTell(doubt) : { verdict: 'none' };
}

/** The frames are of one size. */
export function judgeFlicker(frames: FrameLines[], known: Known): Flicker {
  const [along = [], across = []] = [
    frames.map(([rows]) => rows),
    frames.map(([, columns]) => columns),
  ].sort((a, b) => roughness(b) - roughness(a));
  const doubt = doubtAbout(meanOf(meanProfile(profilesOf(along))), known.exposureS);
  if (doubt) return cannotTell(doubt);
  return roughness(across) > UNEVEN_FIELD ? cannotTell('uneven') : judgeBands(along, across, known);
}

/** From a lamp that flickers at twice the mains' rate. Null if it cannot be one. */
export function timingFrom({ count }: Bands, mainsHz: number): CameraTiming | null {
  const readoutS = count / (2 * mainsHz);
  return readoutS <= LONGEST_READOUT_S ? { readoutS, mainsHz } : null;
}
