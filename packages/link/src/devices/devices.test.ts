import type { FoundHost } from '../ports';
import { World, type Device } from '../testing/world';

let world: World;
let ann: Device;
let ben: Device;
let adverts: FoundHost[];

const known = (device: Device) => device.link.devices.list.get();

async function rememberEachOther() {
  const asking = ben.link.devices.remember(ann.link.deviceId);
  await world.clock.until(() => ann.link.devices.requests.get().length);
  await ann.link.devices.remember(ben.link.deviceId);
  expect(await world.clock.settle(asking)).toBe(true);
}

async function nextDay() {
  await world.clock.settle(ann.link.leave());
  [ann, ben] = [world.restart(ann), world.restart(ben)];
  for (const { link } of [ann, ben]) link.standBy();
  await world.clock.pass(100);
}

beforeEach(async () => {
  world = new World({ roundTripMs: 20 });
  world.wifi.discovery.browse((hosts) => (adverts = hosts));
  ({ host: ann, guest: ben } = await world.pair({ acceptAll: false }));
});

test('one owner alone remembers nothing, and nobody listens', async () => {
  const asking = ben.link.devices.remember(ann.link.deviceId);
  await world.clock.until(() => ann.link.devices.requests.get().length);
  ann.link.devices.forget(ben.link.deviceId);
  expect(await world.clock.settle(asking)).toBe(false);
  await nextDay();
  expect([known(ann), known(ben), adverts]).toEqual([[], [], []]);
});

test('a request taken back as the other owner agrees leaves nothing behind', async () => {
  void ben.link.devices.remember(ann.link.deviceId);
  await world.clock.until(() => ann.link.devices.requests.get().length);
  ben.link.devices.forget(ann.link.deviceId);
  void ann.link.devices.remember(ben.link.deviceId);
  await world.clock.pass(100);
  expect([known(ann), known(ben), ben.link.devices.requests.get()]).toEqual([[], [], []]);
});

describe('once both have agreed', () => {
  beforeEach(async () => {
    await rememberEachOther();
    await nextDay();
  });

  test('each sees the other near, and either connects with no code', async () => {
    expect(known(ann)).toEqual([
      { id: ben.link.deviceId, name: 'Guest', acceptsFiles: false, isNear: true },
    ]);
    expect([ann.session().state, ben.session().state]).toEqual(['idle', 'idle']);
    await world.clock.settle(ann.link.connect(ben.link.deviceId));
    expect(ben.session()).toMatchObject({ role: 'host', state: 'connected', invitation: null });
    await world.clock.settle(ben.link.leave());
    await world.clock.pass(100);
    await world.clock.settle(ben.link.connect(ann.link.deviceId));
    expect(ann.session()).toMatchObject({ role: 'host', peers: [{ name: 'Guest' }] });
  });

  test.each([0, 30, 70, 110])('both tap, %i ms apart, and get one session', async (ms) => {
    const first = ann.link.connect(ben.link.deviceId);
    await world.clock.pass(ms);
    await world.clock.settle(Promise.all([first, ben.link.connect(ann.link.deviceId)]));
    await world.clock.pass(15_000);
    const sessions = [ann.session(), ben.session()];
    expect(sessions.map(({ role, state }) => `${role} ${state}`).sort()).toEqual([
      'guest connected',
      'host connected',
    ]);
  });

  test('a stranger finds no name, nothing that recurs, and no way in', async () => {
    const stranger = world.device('Stranger');
    const listed = jest.fn();
    stranger.link.findHosts(listed);
    expect(listed).toHaveBeenLastCalledWith([]);
    const marks = () => adverts.flatMap(({ id, tags, port }) => [id, port, ...tags.split(',')]);
    const before = marks();
    ann.moveTo('10.0.0.2');
    ben.moveTo('10.0.0.3');
    await world.clock.pass(4000);
    expect(adverts.map(({ name }) => name)).toEqual(['', '']);
    // Two of the short random tags may be equal by chance, but not two pairs of them.
    expect(marks().filter((mark) => before.includes(mark)).length).toBeLessThan(2);
    const joining = stranger.link.join({ ...adverts[0]!, code: '123456' });
    await expect(world.clock.settle(joining)).rejects.toMatchObject({ code: 'wrong-code' });

    let traffic = '';
    world.wifi.tap = (bytes) => void (traffic += Buffer.from(bytes).toString('latin1'));
    await world.clock.settle(ann.link.connect(ben.link.deviceId));
    for (const { link } of [ann, ben]) expect(traffic).not.toContain(link.deviceId);
  });

  test('a forgotten device neither sees nor reaches the other, and learns so at pairing', async () => {
    ann.link.devices.forget(ben.link.deviceId);
    await world.clock.settle(ann.link.host());
    expect(known(ben)).toMatchObject([{ isNear: false }]);
    const connecting = ben.link.connect(ann.link.deviceId);
    await expect(world.clock.settle(connecting)).rejects.toMatchObject({ code: 'not-near' });
    await world.connect(ann, ben);
    await world.clock.pass(100);
    expect(known(ben)).toEqual([]);
    await rememberEachOther();
  });
});
