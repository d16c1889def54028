import { soundLevels } from '@/core/sound/soundLevel';
import { VOICE_RATE } from '@/device/audio/voice/types';

/** The level in dB that counts as noise, at no sensitivity and at full. */
const LOUD_DB = 90;
const FAINT_DB = 50;
/** A click or a creak is shorter than this. */
const LASTS_S = 0.3;

/** Tells a lasting noise from the frames of a voice line. */
export class NoiseDetector {
  private readonly levelOf = soundLevels('flat', VOICE_RATE);
  private lastDb = -Infinity;
  private loudS = 0;

  /** `sensitivity` runs from 0 to 1. */
  hears(samples: Int16Array, sensitivity: number): boolean {
    const seconds = samples.length / VOICE_RATE;
    const db = this.levelOf(Float32Array.from(samples, (sample) => sample / 32_768)).value;
    // The level of a sound that has stopped falls by 35 dB a second, and that tail is no noise.
    const isDyingAway = (this.lastDb - db) / seconds > 30;
    this.lastDb = db;
    if (!(db > LOUD_DB - (LOUD_DB - FAINT_DB) * sensitivity)) this.loudS = 0;
    else if (!isDyingAway) this.loudS += seconds;
    return this.loudS >= LASTS_S;
  }
}
