import fc from 'fast-check';
import { LowPass } from './lowPass';
import { meanRate, resample } from './resample';
import { peakOf, spectrumOf } from './spectrum';
import { median, RunningStats, statsOf } from './stats';

const sine = (hz, t) => Math.sin(2 * Math.PI * hz * t);
const unevenTimes = (count, rateHz) =>
  Array.from({ length: count }, (_, index) => (index + 0.35 * Math.sin(index * index)) / rateHz);

test.each([0.5, 2, 5, 10])('a 5 Hz low-pass has the Butterworth gain at %s Hz', (hz) => {
  for (const rateHz of [100, 400]) {
    const filter = new LowPass(5);
    const output = unevenTimes(12 * rateHz, rateHz).map((t) => filter.next(t, sine(hz, t)));
    const gain = statsOf(output.slice(2 * rateHz)).rms * Math.SQRT2;
    expect(Math.abs(gain - 1 / Math.sqrt(1 + (hz / 5) ** 4))).toBeLessThan(0.02);
  }
});

test('a low-pass starts settled, and again after a pause or a step back in time', () => {
  const filter = new LowPass(2);
  expect([filter.next(5, 1), filter.next(9, 3), filter.next(1, -2)]).toEqual([1, 3, -2]);
  const raw = new LowPass(Infinity);
  expect([raw.next(0, 1), raw.next(0, 2), raw.next(0.001, 3)]).toEqual([1, 2, 3]);
});

test('statistics weigh their values', () => {
  const stats = new RunningStats();
  stats.add(7, 0);
  expect(stats.mean).toBe(7);
  stats.add(100, 59);
  stats.add(10_000, 1);
  expect([stats.min, stats.mean, stats.max]).toEqual([7, 265, 10_000]);
  expect(statsOf([3, -3]).rms).toBe(3);
  expect([median([9, 1, 2]), median([4, 1]), median([])]).toEqual([2, 2.5, NaN]);
});

test('resampling follows straight lines between uneven samples', () => {
  expect([...resample([1, 1.25, 2], [0, 1, 4], 2)]).toEqual([0, 2, 4]);
  expect(resample([], [], 2)).toHaveLength(0);
  expect(meanRate([1, 1.25, 2])).toBe(2);
});

test('a spectrum gives the frequency, amplitude and power of a tone between its bins', () => {
  fc.assert(
    fc.property(fc.integer({ min: 300, max: 9000 }), (centihertz) => {
      const hz = centihertz / 100;
      const tone = Array.from({ length: 700 }, (_, index) => 9 + 3 * sine(hz, index / 200));
      const spectrum = spectrumOf(tone, 200);
      const peak = peakOf(spectrum, 1, 99);
      const power = spectrum.amplitudes.reduce((sum, value) => sum + value ** 2, 0);
      expect(peak.hz).toBeCloseTo(hz, 2);
      expect(peak.amplitude).toBeCloseTo(3, 1);
      expect(power / spectrum.powerScale).toBeCloseTo(4.5, 1);
    }),
    { seed: 1, numRuns: 40 },
  );
  expect(peakOf(spectrumOf([1, 1, 1, 1], 10))).toBeNull();
});
