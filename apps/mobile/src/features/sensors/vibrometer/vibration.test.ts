import { readVectors, sampled, seededNoise, vibrating } from '@/testing/physics';
import { dataPath, describeWithData } from '@/testing/sharedData';
import { RecordingVibration } from './recordingVibration';
import { UnevenSignal } from './unevenSignal';
import { vibrationOf } from './vibration';

function summaryOf(samples) {
  const recording = new RecordingVibration();
  for (const sample of samples) recording.add(sample);
  return recording.summary();
}

const near = (hz, velocityMmS) => ({
  hz: expect.closeTo(hz, 1),
  velocityMmS: expect.closeTo(velocityMmS, -Math.log10(0.1 * velocityMmS)),
});

describe.each([
  ['even', {}],
  ['uneven', { jitter: 0.45, dropped: 0.1 }],
  ['coarsely timed', { rateHz: 198, tick: 0.001 }],
])('%s samples', (_name, sampling) => {
  test.each([3, 12.3, 50, 80])('at %f Hz read within 5 percent', (hz) => {
    const samples = sampled(vibrating([hz, 4]), { noise: 0.004, ...sampling });
    expect(vibrationOf(samples)).toMatchObject(near(hz, 4));
  });
});

test('tones add as RMS, and the one with most velocity is dominant', () => {
  const found = vibrationOf(sampled(vibrating([10, 4], [60, 3]), { jitter: 0.3 }));
  expect(found).toMatchObject({ ...near(10, 5), highestHz: expect.closeTo(100, -1) });
});

test('four harmonics take two spectra, not five', () => {
  const spectra = jest.spyOn(UnevenSignal.prototype, 'spectrum');
  const harmonics = vibrating([12, 4], [24, 2], [36, 2], [48, 1]);
  expect(vibrationOf(sampled(harmonics, { noise: 0.004 }))).toMatchObject(near(12, 5));
  expect(spectra).toHaveBeenCalledTimes(2);
  spectra.mockRestore();
});

test.each([
  ['rounded to a hundredth', (t) => Math.round(t * 100) / 100],
  ['given in batches', (t) => Math.ceil(t * 25) / 25],
  ['taken on arrival', (t) => t + 0.002 * Math.sin(1e5 * t * t)],
])('even samples whose times are %s read as the sensor took them', (_name, stamp) => {
  const samples = sampled(vibrating([71, 3])).map((each) => ({ ...each, t: stamp(each.t) }));
  expect(vibrationOf(samples)).toMatchObject(near(71, 3));
});

test.each([50, 200])('a noisy sensor at %i Hz adds no vibration of its own', (rateHz) => {
  const noisy = { rateHz, seconds: 20, noise: 0.02 };
  expect(summaryOf(sampled(vibrating(), noisy))).toEqual({ hz: null, velocityMmS: null });
  expect(summaryOf(sampled(vibrating([20, 1.5]), noisy))).toEqual(near(20, 1.5));
});

test('slow handling is left out', () => {
  expect(summaryOf(sampled(vibrating([1.5, 20], [25, 2]), { seconds: 10 }))).toEqual(near(25, 2));
  expect(vibrationOf(sampled(vibrating([0.9, 40], [25, 2])))).toMatchObject(near(25, 2));
});

test.each([25, 70])('vibration around %i Hz with no clear tone is still measured', (hz) => {
  const random = seededNoise(3);
  const tones = Array.from({ length: 100 }, () => [hz + 20 * random(), 0.5] as [number, number]);
  const { velocityMmS } = summaryOf(sampled(vibrating(...tones), { seconds: 30, jitter: 0.2 }));
  expect(velocityMmS / 5).toBeCloseTo(1, 1);
});

test.each([1, 2.5, 20])('a recording of %f s is summed up', (seconds) => {
  expect(summaryOf(sampled(vibrating([30, 2]), { seconds }))).toEqual(near(30, 2));
});

test.each([0, 3, 7])('3 s of vibration from %f s on counts alike in a recording of 10', (from) => {
  const burst = (t) => vibrating([30, t > from && t < from + 3 ? 5 : 0])(t);
  const { hz, velocityMmS } = summaryOf(sampled(burst, { seconds: 10 }));
  expect(hz).toBeCloseTo(30, 1);
  expect(velocityMmS / (5 * Math.sqrt(0.3))).toBeCloseTo(1, 1);
});

test('a pause in a recording changes nothing', () => {
  const part = sampled(vibrating([30, 2]), { seconds: 6 });
  const later = part.map((sample) => ({ ...sample, t: sample.t + 60 }));
  expect(summaryOf([...part, ...later])).toEqual(near(30, 2));
});

test('under 0.3 mm/s there is no figure, and too few samples are refused', () => {
  expect(summaryOf(sampled(vibrating([30, 0.27])))).toEqual({ hz: null, velocityMmS: null });
  expect(summaryOf(sampled(vibrating([30, 0.33])))).toEqual(near(30, 0.33));
  expect(() => summaryOf(sampled(vibrating([30, 2]), { seconds: 0.3 }))).toThrow(
    'a second or more',
  );
});

describeWithData('a real phone', () => {
  test('at rest shows no vibration', () => {
    const file = dataPath('accel-rest-phones/still_Nexus5_d1_accelerometer.txt');
    const inG = readVectors(file).map(({ t, x, y, z }) => ({
      t,
      x: x / 9.8,
      y: y / 9.8,
      z: z / 9.8,
    }));
    expect(summaryOf(inG)).toEqual({ hz: null, velocityMmS: null });
  });
});
