import { clamp } from '@/core/numbers/format';
import { peakOf, spectrumOf, type SpectralPeak, type Spectrum } from '@/core/signal/spectrum';
import { median } from '@/core/signal/stats';
import type { Envelope } from '../store/envelope';
import type { TimeSpan } from '../store/rows';

export interface Frequencies {
  spectrum: Spectrum;
  /** The lines that stand out, strongest first. */
  lines: SpectralPeak[];
  /** Of the strongest line. Null where nothing repeats. */
  periodS: number | null;
  /** Set where the spectrum is of only this part of a long range. */
  part?: TimeSpan;
}

/** More would hold a phone's screen too long. A longer range is averaged down to this many. */
const MOST_POINTS = 2 ** 14;
const FEWEST_POINTS = 8;
const MOST_LINES = 6;
const FEWEST_CYCLES = 1.8;
/** A line is this many times the level around it and what a drift would leave there, and this share of the strongest. */
const STANDS_OUT = { overFloor: 5, overDrift: 4, ofStrongest: 0.05 };
/** In cycles over the whole range: half a line's width under a Hann window, and the reach of its floor. */
const REACH = { line: 3, floor: 24 };
/** In cycles a slice. Averaging weakens a faster line, and from 0.5 shows it as a slower one. */
const FASTEST_AVERAGED = 0.25;

/** How many slices the envelope of a range should have, given its count of samples. */
export const pointsFor = (samples: number): number =>
  clamp(Math.round(samples), FEWEST_POINTS, MOST_POINTS);

/** The spectrum of an envelope's means. A gap counts as the mean of the rest. */
function linesOf(envelope: Envelope): Pick<Frequencies, 'spectrum' | 'lines'> {
  const { span, sums, weights, sliceS } = envelope;
  const { mean, min, max } = envelope.figuresOf(span);
  const values = sums.map((sum, slice) => (weights[slice] ? sum / weights[slice] - mean : 0));
  const spectrum = spectrumOf(max > min ? values : values.fill(0), 1 / sliceS);
  const { hzPerBin } = spectrum;
  const cycleHz = 1 / (span.to - span.from);
  const around = (of: Float64Array, hz: number, cycles: number): Float64Array =>
    of.subarray(
      Math.max(0, (hz - cycles * cycleHz) / hzPerBin),
      (hz + cycles * cycleHz) / hzPerBin + 1,
    );

  const amplitudes = spectrum.amplitudes.slice();
  const lines: SpectralPeak[] = [];
  // One push or a drift is strongest near 0 Hz, and its ripples are no lines.
  const slowest = Math.max(...around(amplitudes, 0, 1));
  let strongest = 0;
  for (let tried = 0; tried < 2 * MOST_LINES && lines.length < MOST_LINES; tried++) {
    const peak = peakOf({ amplitudes, hzPerBin });
    if (!peak || peak.amplitude < STANDS_OUT.ofStrongest * strongest) break;
    strongest ||= peak.amplitude;
    const floor = median(around(spectrum.amplitudes, peak.hz, REACH.floor));
    const repeats =
      peak.hz >= FEWEST_CYCLES * cycleHz && peak.amplitude > STANDS_OUT.overFloor * floor;
    // The flank of a wide hump, such as one push makes, is no line.
    const tops =
      Math.max(...around(spectrum.amplitudes, peak.hz, REACH.line)) <= peak.amplitude * 1.001;
    const outweighsDrift = peak.amplitude * peak.hz > STANDS_OUT.overDrift * slowest * cycleHz;
    if (repeats && tops && (peak.amplitude > slowest || outweighsDrift)) lines.push(peak);
    // Zeros would leave a false summit on each side.
    around(amplitudes, peak.hz, REACH.line).fill(NaN);
  }
  return { spectrum, lines };
}

/** For an envelope that averages its samples: the part that vibrates most, with a slice for each sample. */
export function detailFor(
  { span, weights, low, high, sliceS }: Envelope,
  samples: number,
): { span: TimeSpan; slices: number } | undefined {
  const perSlice = samples / weights.reduce((sum, weight) => sum + weight);
  if (!(perSlice > 1.1 && perSlice < Infinity)) return undefined;
  const count = clamp(Math.floor(MOST_POINTS / perSlice), 1, weights.length);
  const swingAt = (slice: number): number => Math.max(0, (high[slice] ?? 0) - (low[slice] ?? 0));
  let [swing, most, first] = [0, 0, 0];
  for (let slice = 0; slice < weights.length; slice++) {
    swing += swingAt(slice) - swingAt(slice - count);
    if (swing > most) [most, first] = [swing, Math.max(0, slice + 1 - count)];
  }
  const from = span.from + first * sliceS;
  return { span: { from, to: from + count * sliceS }, slices: pointsFor(count * perSlice) };
}

/** Slow lines come from the whole range, and fast ones from the envelope that `detailFor` asks for. */
export function frequenciesOf(envelope: Envelope, detail?: Envelope): Frequencies {
  const { sliceS } = envelope;
  const [whole, part] = [linesOf(envelope), detail && linesOf(detail)];
  const fast = part?.lines.filter(({ hz }) => hz * sliceS > FASTEST_AVERAGED) ?? [];
  // Averaging leaves up to 1/(π · cycles a slice) of a line, and a little more with few samples.
  const leftOver = Math.max(
    0,
    ...fast.map(({ hz, amplitude }) => amplitude / Math.max(1, 2 * hz * sliceS)),
  );
  const lines = [...fast, ...whole.lines.filter(({ amplitude }) => amplitude > leftOver)]
    .sort((a, b) => b.amplitude - a.amplitude)
    .slice(0, MOST_LINES);
  const [strongest] = lines;
  const periodS = strongest ? 1 / strongest.hz : null;
  return part && strongest && fast.includes(strongest)
    ? { spectrum: part.spectrum, lines, periodS, part: detail?.span }
    : { spectrum: whole.spectrum, lines, periodS };
}
