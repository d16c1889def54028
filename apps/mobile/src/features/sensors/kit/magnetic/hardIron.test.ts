import { readFileSync } from 'node:fs';
import { add, magnitude, scale, subtract } from '@/core/signal/vector';
import { posed, readVectors, sampled } from '@/testing/physics';
import { dataPath, describeWithData } from '@/testing/sharedData';
import { HardIronSweep } from './hardIron';
import { fitSphere } from './sphereFit';

const bias = { x: 60, y: -70, z: 410 };
const tumbling = (t) => posed(97 * t, 211 * t, 139 * t).field;

function sweptBy(field) {
  const sweep = new HardIronSweep();
  const readings = sampled((t) => add(field(t), bias), { rateHz: 50, seconds: 15, noise: 1.5 });
  for (const reading of readings) sweep.add(reading);
  return sweep.state();
}

test('turning every way finds the phone’s own field', () => {
  expect(magnitude(subtract(sweptBy(tumbling).bias, bias))).toBeLessThan(0.5);
});

test.each([
  ['lying still', () => posed(0).field, false],
  ['spun on a table', (t) => posed(300 * t).field, false],
  ['beside a magnet', (t) => scale(tumbling(t), 1.2 + 0.5 * Math.sin(t)), true],
])('%s calibrates nothing', (_name, field, disturbed) => {
  const state = sweptBy(field);
  expect(state.bias).toBeNull();
  if (disturbed) expect(state.disturbed).toBe(true);
});

describeWithData('real figures of eight', () => {
  test.each(['Nexus5_d1', 'Nexus5_d2', 'Nexus5_d3', 'iPhone5_d3'])('%s is within 1 µT', (name) => {
    const computed = JSON.parse(readFileSync(dataPath('mag-hard-iron/computed.json'), 'utf8'));
    const [x, y, z] = computed[name].centre_uT;
    const readings = readVectors(dataPath(`mag-hard-iron/${name}_magnetometer.txt`));
    const sweep = new HardIronSweep();
    readings.some((reading, index) => (sweep.add(reading), index % 10 === 0 && sweep.state().bias));
    for (const centre of [fitSphere(readings).centre, sweep.state().bias]) {
      expect(magnitude(subtract(centre, { x, y, z }))).toBeLessThan(1);
    }
  });
});
