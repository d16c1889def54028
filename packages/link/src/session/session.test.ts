import { randomBytes } from 'node:crypto';
import { otherCode } from '../testing/contract';
import { faultyGuest, openWire } from '../testing/faultyGuest';
import { fileOf, MIB } from '../testing/files';
import { World, type Device } from '../testing/world';
import { frameHeader } from '../wire/frames';
import { upgradeRequest } from '../wire/upgrade';

let world: World;
beforeEach(() => {
  world = new World();
});

const outcomeOfJoining = (guest: Device, invitation) =>
  world.clock.settle(guest.link.join(invitation)).then(
    () => 'joined',
    (error) => error.code,
  );

describe('guessing the code', () => {
  test('five failures replace it, guests stay, and three replacements stop pairing', async () => {
    const { host, guest } = await world.pair();
    const stranger = world.device('Stranger');
    const codes: string[] = [];
    for (let guess = 0; guess < 15; guess++) {
      const invitation = host.session().invitation!;
      codes.push(invitation.code);
      const wrong = { ...invitation, code: otherCode(invitation.code) };
      expect(await outcomeOfJoining(stranger, wrong)).toBe('wrong-code');
    }
    expect(codes).toEqual([0, 5, 10].flatMap((first) => Array(5).fill(codes[first])));
    expect(new Set(codes).size).toBe(3);
    expect(host.session().pairingPaused).toBe(true);
    expect(guest.session().state).toBe('connected');
    expect(await outcomeOfJoining(stranger, host.session().invitation)).toBe('paused');

    host.link.resumePairing();
    expect(await outcomeOfJoining(stranger, host.session().invitation)).toBe('joined');
  });

  test('a pairing that is dropped before its proof is no guess', async () => {
    const host = world.device('Host');
    const invitation = await world.clock.settle(host.link.host());
    for (let attempt = 0; attempt < 15; attempt++) {
      const wire = await openWire(world, invitation);
      wire.line.emit('hello', { version: 2, nonce: '0'.repeat(32), share: '1'.repeat(64) });
      expect((await world.clock.settle(wire.next()))?.event).toBe('challenge');
      wire.close();
    }
    expect(await outcomeOfJoining(world.device('Guest'), invitation)).toBe('joined');
  });

  test('with no owner at hand, one guess an hour comes back', async () => {
    const [host, guest] = [world.device('Host'), world.device('Guest')];
    await world.clock.settle(host.link.host());
    const right = () => host.session().invitation!;
    const guess = () => outcomeOfJoining(guest, { ...right(), code: otherCode(right().code) });
    for (let count = 0; count < 15; count++) await guess();
    await world.clock.pass(3_600_000);
    expect([await guess(), await guess()]).toEqual(['wrong-code', 'paused']);
    await world.clock.pass(3_600_000);
    expect(await outcomeOfJoining(guest, right())).toBe('joined');
  });
});

test('one code admits eight guests, also all at once, and no ninth', async () => {
  const host = world.device('Host');
  const invitation = await world.clock.settle(host.link.host());
  const guests = Array.from({ length: 8 }, (_, index) => world.device(`Guest ${index}`));
  await world.clock.settle(Promise.all(guests.map(({ link }) => link.join(invitation))));
  expect(host.session().peers).toHaveLength(8);
  const ninth = world.device('Ninth');
  expect(await outcomeOfJoining(ninth, invitation)).toBe('full');
  await world.clock.settle(guests[0]!.link.leave());
  expect(await outcomeOfJoining(ninth, invitation)).toBe('joined');
});

test('version 1 is refused as such', async () => {
  const invitation = await world.clock.settle(world.device('Host').link.host());
  const wire = await openWire(world, invitation);
  wire.line.emit('hello', { version: 1, shape: 'unknown' });
  expect(await world.clock.settle(wire.next())).toMatchObject({
    event: 'refused',
    payload: { reason: 'version' },
  });
});

test('a guest dials every address, but never a public one', async () => {
  const [host, guest] = [world.device('Host'), world.device('Guest')];
  const invitation = await world.clock.settle(host.link.host());
  const dial = jest.spyOn(guest.network, 'dial');
  const addresses = ['203.0.113.5', '10.0.0.9', ...invitation.addresses];
  expect(await outcomeOfJoining(guest, { ...invitation, addresses })).toBe('joined');
  expect(dial.mock.calls.map(([{ address }]) => address)).toEqual(addresses.slice(1));
  expect(await outcomeOfJoining(guest, { ...invitation, addresses: ['203.0.113.5'] })).toBe(
    'not-local',
  );
});

test('something that hangs up before it is greeted is unreachable at once', async () => {
  const { network } = world.wifi.addDevice();
  const { port } = await network.listen(
    0,
    (socket) => socket.close(),
    () => {},
  );
  const invitation = { code: '123456', port, addresses: await network.addresses() };
  expect(await outcomeOfJoining(world.device('Guest'), invitation)).toBe('unreachable');
  expect(world.clock.now()).toBeLessThan(100);
});

test('leaving while joining abandons the join', async () => {
  const [host, guest] = [world.device('Host'), world.device('Guest')];
  const outcome = guest.link
    .join(await world.clock.settle(host.link.host()))
    .catch(({ code }) => code);
  void guest.link.leave();
  expect(await world.clock.settle(outcome)).toBe('abandoned');
  expect([guest.session().state, host.session().state]).toEqual(['idle', 'advertising']);
});

test('a phone whose timers are paused stays connected by answering heartbeats', async () => {
  const { clock } = world;
  let isPaused = false;
  const after = (ms, run) => clock.after(ms, () => isPaused || run());
  const { host, guest } = await world.pair({ clock: { now: clock.now, after } });
  isPaused = true;
  const onChange = jest.fn();
  guest.link.session.subscribe(onChange);
  await clock.pass(60_000);
  expect(onChange).not.toHaveBeenCalled();
  expect(host.session().state).toBe('connected');
});

test('a guest removed while away learns so when it returns', async () => {
  const { host, guest } = await world.pair();
  world.wifi.switchOff();
  host.link.removeGuest(host.peer().id);
  await world.clock.pass(5000);
  world.wifi.switchOn();
  await world.clock.until(() => guest.session().error?.code === 'removed');
  expect(guest.session().redialling).toBe(false);
});

describe('bad input drops only its own connection', () => {
  let host: Device;
  let guest: Device;
  beforeEach(async () => {
    ({ host, guest } = await world.pair());
  });
  afterEach(async () => {
    guest.transfers.send(guest.peer().id, [fileOf('still works', 10)]);
    await world.settled(guest);
    expect(guest.outcomes()).toEqual(['done']);
  });

  async function openSocket() {
    const { addresses, port } = host.session().invitation!;
    const dialling = world.wifi.addDevice().network.dial({ address: addresses[0]!, port }, 1000);
    const socket = Object.assign(await world.clock.settle(dialling), { isClosed: false });
    socket.read(
      () => {},
      () => (socket.isClosed = true),
    );
    return socket;
  }

  const upgrade = Buffer.from(upgradeRequest(new Uint8Array(16)));
  const text = (data: string) =>
    Buffer.concat([frameHeader(1, data.length, true), Buffer.from(data)]);

  test.each([
    ['noise', [randomBytes(5000)]],
    ['a plain web request', [Buffer.from('GET / HTTP/1.1\r\nHost: x\r\n\r\n')]],
    ['a web page', [Buffer.from(upgrade.toString().replace('Host:', 'Origin: http://x\r\nHost:'))]],
    ['a large frame before pairing', [upgrade, frameHeader(2, 5000, true)]],
    ['many frames before pairing', [upgrade, text('40'), ...Array(40).fill(text('3'))]],
    ['a broken packet', [upgrade, text('40'), text('42[')]],
    ['an event out of turn', [upgrade, text('40'), text('42["chunk",{}]')]],
    ['an event named error', [upgrade, text('40'), text('42["error",{}]')]],
    ['a hello of the wrong shape', [upgrade, text('40'), text('42["hello",{"version":2}]')]],
  ])('%s', async (_, pieces) => {
    const socket = await openSocket();
    for (const piece of pieces) {
      socket.write([piece]);
      await world.clock.pass(5);
    }
    expect(socket.isClosed).toBe(true);
  });

  test('connections that do not pair are capped in number and lifetime, and shut nobody out', async () => {
    const sockets = [];
    while (sockets.length < 30) sockets.push(await openSocket());
    await world.clock.pass(10);
    expect(sockets.filter(({ isClosed }) => !isClosed)).toEqual(sockets.slice(6));
    await world.connect(host, world.device('Latecomer'));
    await world.clock.pass(10_000);
    expect(sockets.filter(({ isClosed }) => !isClosed)).toHaveLength(0);
  });

  const slice = { transferId: 0, index: 0, at: 0, serial: 0 };
  test.each([
    ['a payload against its schema', ({ send }) => send('chunk', { ...slice, index: -1 })],
    ['an unsealed event', ({ wire }) => wire.line.emit('hangup', {})],
    [
      'an oversized frame',
      ({ send }) => send('frame', { sequence: 0, width: 1, height: 1 }, new Uint8Array(3 * MIB)),
    ],
    ['a flood', ({ send }) => Array.from({ length: 6000 }, () => send('snapshot', {}))],
  ])('from a paired guest: %s', async (_, misbehave) => {
    const faulty = await faultyGuest(world, host.session().invitation!);
    misbehave(faulty);
    await world.clock.until(() => faulty.isClosed, 3000);
    expect(host.session().peers[0]).toMatchObject({ name: 'Guest', state: 'connected' });
  });
});
