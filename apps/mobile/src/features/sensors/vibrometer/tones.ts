import { leakageAt, peakOf, type SpectralPeak, type Spectrum } from '@/core/signal/spectrum';
import { median } from '@/core/signal/stats';
import type { Tone, UnevenSignal } from './unevenSignal';

const MOST_TONES = 4;
/** A tone stands this many times above the spectrum's median. Noise does not. */
const PROMINENCE = 5;
/** Leakage under this share of the median changes no result. */
const HARMLESS = 0.5;

/**
 * The peaks to take from one spectrum, strongest first. They end at one that a stronger peak
 * disturbs, since only the next spectrum can place it.
 */
function* clearPeaks(
  { amplitudes, hzPerBin }: Spectrum,
  { span, highestHz }: UnevenSignal,
): Generator<SpectralPeak> {
  const floor = median(amplitudes.subarray(0, highestHz / hzPerBin));
  const disturbs = (peak: SpectralPeak, hz: number): boolean =>
    peak.amplitude * leakageAt(Math.abs(hz - peak.hz) * span) > HARMLESS * floor;
  const left = { amplitudes: amplitudes.slice(), hzPerBin };
  const given: SpectralPeak[] = [];
  for (;;) {
    const peak = peakOf(left, 1 / span, highestHz - 1 / span);
    if (!peak || peak.amplitude <= PROMINENCE * floor) return;
    if (given.some((stronger) => disturbs(stronger, peak.hz))) return;
    left.amplitudes[Math.round(peak.hz / hzPerBin)] = NaN;
    given.push(peak);
    yield peak;
  }
}

/** Takes the strongest tones out of a signal. Spectra cost the most, so each gives all that it can. */
export function removeTones(
  signal: UnevenSignal,
  whole: Spectrum,
): { tones: Tone[]; rest: Spectrum } {
  const tones: Tone[] = [];
  let rest = whole;
  while (tones.length < MOST_TONES) {
    const before = tones.length;
    for (const { hz, amplitude } of clearPeaks(rest, signal)) {
      const tone = signal.toneAt(hz);
      // Uneven sampling gives a tone false peaks, which have gone with it.
      if (tones.length > before && tone.power < amplitude ** 2 / 4) break;
      tone.remove();
      tones.push(tone);
      if (tones.length === MOST_TONES) break;
    }
    if (tones.length === before) break;
    rest = signal.spectrum();
  }
  return { tones, rest };
}
