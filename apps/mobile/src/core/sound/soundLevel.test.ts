import { A_CURVE, sineBlock } from '@/testing/physics';
import { SAMPLE_RATE, soundLevels } from './soundLevel';

function levelOf(weighting, hz, amplitude, offset = 0) {
  const next = soundLevels(weighting);
  const blocks = Array.from({ length: 30 }, (_, index) =>
    sineBlock(hz, amplitude, index * 2400, 2400),
  );
  return blocks.map((block) => next(block.map((sample) => sample + offset))).at(-1);
}

const AT_90_DB = (Math.SQRT2 * 2500) / 32_768;

test('A-weighting follows the standard’s table, and flat is flat', () => {
  for (const [hz, db] of A_CURVE) {
    expect(Math.abs(levelOf('A', hz, AT_90_DB).value - 90 - db)).toBeLessThan(0.2);
    expect(Math.abs(levelOf('flat', hz, AT_90_DB).value - 90)).toBeLessThan(0.2);
  }
});

test('a tenth of the pressure is 20 dB less, whatever the microphone’s offset', () => {
  expect(levelOf('flat', 1000, AT_90_DB / 10, 0.02).value).toBeCloseTo(70, 1);
});

test('a muted input has no level, and a clipped one says so', () => {
  expect(levelOf('A', 1000, 0).value).toBeNaN();
  expect(levelOf('A', 1000, 0.9).clipped).toBe(false);
  expect(levelOf('A', 1000, 1).clipped).toBe(true);
});

test('the level fades through a gap of pure zeros, and is gone once the gap is long', () => {
  const next = soundLevels('flat');
  const tenth = SAMPLE_RATE / 10;
  const heard = next(Float32Array.from({ length: tenth }, (_, at) => 0.1 * Math.sin(at / 8)));
  const gap = Array.from({ length: 12 }, () => next(new Float32Array(tenth)).value);
  expect(gap[4]).toBeLessThan(heard.value);
  expect(gap.at(-1)).toBeNaN();
});
