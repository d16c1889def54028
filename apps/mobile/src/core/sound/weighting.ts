export type Weighting = 'A' | 'flat';

/** One pole and one zero: y[n] = gain · (x[n] − zero · x[n−1]) + pole · y[n−1]. */
interface Stage {
  gain: number;
  zero: number;
  pole: number;
}

/** The poles of the A curve in IEC 61672, in Hz. */
const A_HIGH_PASS = [20.598997, 20.598997, 107.65265, 737.86223];
const A_LOW_PASS = 12194.217;
/** Flat still drops the microphone's constant offset. */
const FLAT_HIGH_PASS = 3;
const MATCHED_AT_HZ = 10_000;
const REFERENCE_HZ = 1000;

function powerAt({ gain, zero, pole }: Stage, cycles: number): number {
  const cosine = Math.cos(2 * Math.PI * cycles);
  return (gain ** 2 * (1 + zero ** 2 - 2 * zero * cosine)) / (1 + pole ** 2 - 2 * pole * cosine);
}

function highPass(hz: number, rate: number): Stage {
  const k = Math.tan((Math.PI * hz) / rate);
  return { gain: 1 / (1 + k), zero: 1, pole: (1 - k) / (1 + k) };
}

/**
 * The bilinear transform would cost this pole over 0.5 dB by 8 kHz. Instead the pole is mapped
 * exactly, and the zero is placed to meet the analogue curve at one high frequency.
 */
function lowPass(hz: number, rate: number): Stage {
  const pole = Math.exp((-2 * Math.PI * hz) / rate);
  const cycles = MATCHED_AT_HZ / rate;
  const lacking =
    1 / (1 + (MATCHED_AT_HZ / hz) ** 2) / powerAt({ gain: 1 - pole, zero: 0, pole }, cycles);
  const half = (Math.cos(2 * Math.PI * cycles) - lacking) / (1 - lacking);
  const zero = half + Math.sqrt(half ** 2 - 1);
  return { gain: (1 - pole) / (1 - zero), zero, pole };
}

/** Gives the mean square of each block of one continuous sound. 1 kHz passes unchanged. */
export function weightedPower(weighting: Weighting, rate: number): (block: Float32Array) => number {
  const top = lowPass(A_LOW_PASS, rate);
  const stages =
    weighting === 'A'
      ? [...A_HIGH_PASS.map((hz) => highPass(hz, rate)), top, top]
      : [highPass(FLAT_HIGH_PASS, rate)];
  const reference = stages.reduce((all, stage) => all * powerAt(stage, REFERENCE_HZ / rate), 1);
  const filters = stages.map((stage) => ({ ...stage, input: 0, output: 0 }));

  return (block) => {
    const sound = Float64Array.from(block);
    for (const filter of filters) {
      const { gain, zero, pole } = filter;
      let { input, output } = filter;
      for (let at = 0; at < sound.length; at++) {
        const sample = sound[at] ?? 0;
        sound[at] = output = gain * (sample - zero * input) + pole * output;
        input = sample;
      }
      Object.assign(filter, { input, output });
    }
    return sound.reduce((sum, sample) => sum + sample * sample, 0) / sound.length / reference;
  };
}
