import fc from 'fast-check';
import { derivedSource } from '@/core/signal/source';
import { pairDevices } from '@/testing/meetings';
import vibrometer from '../../vibrometer/descriptor';
import { streamOf } from '../streamOf';
import { packSamples, unpackSamples } from './batches';
import { SensorReader } from './sensorReader';
import { SharedSensor } from './sharedSensor';

async function reading({ onChange = false, names = ['Ann'] } = {}) {
  const { world, host, guests, clock } = await pairDevices(...names);
  const reader = host.open(
    vibrometer.liveMode,
    'reader',
    (meeting) => new SensorReader(meeting, clock),
  );
  const ends = guests.map((guest, index) => {
    // Each phone's own clock is seconds out, and its sensor keeps a third.
    const own = { now: () => clock.now() * 1.00005 + 7000 * (index + 1), after: clock.after };
    const [shared, meeting] = guest.open(vibrometer.liveMode, 'sensor', (opened) => [
      new SharedSensor(opened, own),
      opened,
    ]);
    let listener;
    const source = {
      onChange,
      subscribe: (onSample) => ((listener = onSample), () => (listener = null)),
    };
    const give = (value, lateS = 0) =>
      listener?.({ t: 900 * index + clock.now() / 1000 - lateS, value });
    return { shared, meeting, source, give, isOn: () => Boolean(listener) };
  });
  await clock.pass(100);
  for (const { shared, source } of ends) shared.offer(source, { offset: 2 });
  await clock.pass(1500);
  const phones = reader.state.get().phones.map((phone, index) => {
    const [got, errors] = [[], []];
    const stop = phone.source.subscribe(
      (sample) => got.push({ ...sample, ageS: clock.now() / 1000 - sample.t }),
      (error: Error) => errors.push(error.message),
    );
    return { ...ends[index], ...phone, got, errors, stop };
  });
  return { wifi: world.wifi, clock, reader, phones, ...phones[0] };
}

test('any flat samples cross unchanged, NaN included', () => {
  const field = fc.oneof(fc.double(), fc.boolean(), fc.constantFrom(null, 'flat'));
  const sample = fc.record({ t: fc.double(), a: field, b: field }, { requiredKeys: ['t'] });
  fc.assert(
    fc.property(fc.array(sample), (samples) => {
      expect(
        packSamples(samples).flatMap(({ layout, bytes }) => unpackSamples(layout, bytes)),
      ).toEqual(samples);
    }),
    { seed: 4 },
  );
});

test('samples are prompt, stale through an outage, and all there after it', async () => {
  const { wifi, clock, give, got, source, setup } = await reading();
  let count = 0;
  const run = async (seconds) => {
    for (let step = 0; step < seconds * 50; step++) {
      for (let each = 7; each >= 0; each--) give(count++, each / 400);
      await clock.pass(20);
    }
  };
  await run(1);
  expect([setup, source.remote.isLive()]).toEqual([{ offset: 2 }, true]);
  expect(Math.max(...got.map(({ ageS }) => ageS))).toBeLessThan(0.1);
  wifi.switchOff();
  await run(5);
  expect(source.remote.isLive()).toBe(false);
  const caughtUp = source.remote.caughtUp();
  wifi.switchOn();
  await clock.settle(caughtUp);
  expect(got.map(({ value }) => value)).toEqual([...Array(count).keys()]);
});

test('one knock lies at one time for two phones, though each delivers it late', async () => {
  const { clock, phones } = await reading({ names: ['Ann', 'Ben'] });
  for (const lateS of [0.04, 0.001, 0.02, 0.005, 0.03]) {
    for (const { give } of phones) give(0, lateS);
    await clock.pass(500);
  }
  const knockedAt = clock.now() / 1000;
  for (const { give } of phones) {
    await clock.pass(30);
    give(9, clock.now() / 1000 - knockedAt);
  }
  await clock.pass(100);
  expect(phones).toHaveLength(2);
  for (const { got } of phones) expect(Math.abs(got.at(-1).t - knockedAt)).toBeLessThan(0.002);
});

test('an unchanged value stays live, but not once its phone has left the app', async () => {
  const { clock, give, got, source, shared, isOn } = await reading({ onChange: true });
  give(300);
  await clock.pass(60_000);
  const late = jest.fn();
  source.subscribe(late);
  expect([source.remote.isLive(), late.mock.calls[0][0].value]).toEqual([true, 300]);
  shared.setInForeground(false);
  await clock.pass(100);
  expect([isOn(), got.at(-1).value, source.staleBecause.get()]).toEqual([
    false,
    NaN,
    expect.stringContaining('not open'),
  ]);
});

test('a value is not held past the last news of it', async () => {
  const { wifi, clock, give, got, stop } = await reading({ onChange: true });
  give(300);
  await clock.pass(10_000);
  wifi.switchOff();
  await clock.pass(60_000);
  stop();
  expect([got[1].value, Math.round(got[1].t - got[0].t)]).toEqual([NaN, 10]);
});

test('when its owner stops, the sensor is off, and the reader stays on that phone and says why', async () => {
  const { clock, meeting, errors, reader, isOn } = await reading();
  meeting.end();
  await clock.pass(100);
  expect([isOn(), errors, reader.shown.name]).toEqual([false, ['Ann left.'], 'Ann']);
});

test.each([false, true])(
  'a reading goes on through a calibration and a new source of its sensor (onChange: %s)',
  async (onChange) => {
    const { clock, reader, shared, give, got, errors, source } = await reading({ onChange });
    const sensor = shared.offered;
    const calibration = { at: 1, offset: 5 };
    const reopened = derivedSource(sensor, () => ({ t, value }) => ({ t, value: -value }));
    for (const own of [sensor, sensor, reopened]) {
      shared.offer(streamOf(own, calibration), calibration);
      give(got.length + 1);
      await clock.pass(500);
      expect(source.remote.isLive()).toBe(true);
    }
    expect(reader.shown.source).toBe(source);
    expect(reader.shown.setup).toEqual(calibration);
    expect([got.map(({ value }) => value), errors]).toEqual([[1, 2, -3], []]);
  },
);

test('another sensor is another reading, and none is offered after the end', async () => {
  const { clock, reader, shared, meeting, errors } = await reading();
  shared.offer({ subscribe: () => () => undefined }, null, 'front');
  await clock.pass(500);
  expect([errors, reader.shown.source.hasFailed]).toEqual([['Ann changed its sensor.'], false]);
  meeting.end();
  expect(shared.offered).toBeUndefined();
});
