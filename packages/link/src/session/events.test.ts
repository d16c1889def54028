import { entry, tick } from '../testing/events';
import { faultyGuest } from '../testing/faultyGuest';
import { fileOf, MIB } from '../testing/files';
import { World } from '../testing/world';

let world: World;
beforeEach(() => {
  world = new World();
});

describe('live messages', () => {
  test('are refused, not queued, while the peer is away', async () => {
    const { host, guest } = await world.pair();
    const heard = jest.fn();
    host.peer().on(tick, heard);
    world.wifi.switchOff();
    await world.clock.pass(5000);
    expect(guest.peer().send(tick, 1)).toBe(false);
    world.wifi.switchOn();
    await world.clock.until(() => guest.session().state === 'connected');
    guest.peer().send(tick, 2);
    await world.clock.pass(100);
    expect(heard.mock.calls.map(([payload]) => payload)).toEqual([2]);
  });

  test('show as backlog until the peer has them', async () => {
    world = new World({ bytesPerSecond: 200_000 });
    const { guest } = await world.pair();
    for (const sequence of [0, 1, 2]) {
      guest.peer().send(tick, sequence, new Uint8Array(20_000));
      await world.clock.pass(1);
    }
    expect(guest.peer().backlog()).toBe(60_000);
    await world.clock.pass(150);
    expect(guest.peer().backlog()).toBe(40_000);
    await world.clock.pass(200);
    expect(guest.peer().backlog()).toBe(0);
  });

  test('wait little behind a file while a live hold is on', async () => {
    world = new World({ bytesPerSecond: 5e6, roundTripMs: 20 });
    const { host, guest } = await world.pair();
    const { clock } = world;
    const delays: number[] = [];
    host.peer().on(tick, (ms) => delays.push(clock.now() - ms));
    guest.peer().holdLive();
    guest.send(fileOf('film.mp4', 12 * MIB));
    for (let turn = 0; turn < 100; turn++) {
      guest.peer().send(tick, clock.now());
      await clock.pass(20);
    }
    // Virtual time, so these figures depend on the window alone.
    expect(Math.max(...delays)).toBeLessThan(60);
    expect(host.list()[0]!.sent).toBeGreaterThan(8e6);
  });
});

describe('reliable messages', () => {
  test('arrive once and in order through an outage, with the bytes as they were', async () => {
    const { host, guest } = await world.pair();
    const heard: number[][] = [];
    host.link.on(entry, (number, bytes) => heard.push([number, ...bytes]));
    const bytes = new Uint8Array(1);
    for (let number = 0; number < 200; number++) {
      if (number === 20) world.wifi.switchOff();
      if (number === 170) world.wifi.switchOn();
      expect(guest.peer().send(entry, number, bytes.fill(number))).toBe(true);
      await world.clock.pass(number < 20 ? 1 : 100);
    }
    await world.clock.until(() => guest.peer().unconfirmed.get() === 0);
    expect(heard).toEqual(Array.from({ length: 200 }, (_, number) => [number, number]));
  });

  test('are refused past 16 MiB, and taken again once confirmed', async () => {
    const { guest } = await world.pair();
    const send = () => guest.peer().send(entry, 0, new Uint8Array(MIB));
    expect(Array.from({ length: 20 }, send).filter(Boolean)).toHaveLength(15);
    await world.clock.until(() => guest.peer().unconfirmed.get() === 0);
    expect(send()).toBe(true);
  });
});

test('an unknown event, or a payload that does not fit, is ignored', async () => {
  const { host } = await world.pair();
  const heard = jest.fn();
  host.link.on(tick, (number) => heard(number));
  const newer = await faultyGuest(world, host.session().invitation!);
  newer.send('constructor', {});
  newer.send(tick.name, 'one');
  newer.send(tick.name, 1);
  await world.clock.pass(100);
  expect([newer.isClosed, heard.mock.calls]).toEqual([false, [[1]]]);
});

test('peers learn what a device can do, at pairing and when it changes', async () => {
  const [host, guest] = [world.device('Host'), world.device('Guest')];
  const withdraw = host.link.declare('drawing');
  await world.connect(host, guest);
  expect([guest.peer().can('drawing'), host.peer().can('drawing')]).toEqual([true, false]);
  withdraw();
  host.link.declare('light');
  await world.clock.pass(100);
  expect(guest.session().peers[0]!.abilities).toEqual(['remember', 'light']);
});
