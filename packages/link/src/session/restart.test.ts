import { newIdentity } from '../pairing/keys';
import { testCipher } from '../testing/cipher';
import { entry } from '../testing/events';
import { faultyGuest } from '../testing/faultyGuest';
import { World, type Device } from '../testing/world';

let world: World;
let ends: { host: Device; guest: Device };

beforeEach(async () => {
  world = new World();
  ends = await world.pair();
});
afterEach(() => jest.restoreAllMocks());

const states = () =>
  [ends.host, ends.guest].flatMap((end) => end.session().peers.map((p) => p.state));
const reconnected = async () => {
  await world.clock.pass(10);
  await world.clock.until(() => states().join() === 'connected,connected');
};
const secretsOf = ({ keychain }: Device) => [...keychain.entries.keys()];

test.each([
  ['host', 'guest'],
  ['guest', 'host'],
] as const)(
  'a %s that restarts is the same peer, and says that it restarted',
  async (who, other) => {
    const peer = ends[other].peer();
    const heard: unknown[] = [];
    peer.onRestart(() => heard.push('restart'));
    peer.on(entry, (number) => heard.push(number));
    ends[who].peer().send(entry, 1);
    await world.clock.pass(10);
    ends[who] = world.restart(ends[who]);
    peer.send(entry, 9);
    ends[who].link.on(entry, (number) => heard.push(number));
    ends[who].peer().send(entry, 2);
    await reconnected();
    await world.clock.pass(10);
    expect(heard).toEqual([1, 'restart', 2]);
    expect([ends[other].peer(), peer.id]).toEqual([peer, ends[who].link.deviceId]);
  },
);

test('a host that comes back an hour later, elsewhere, is found, and shows no code', async () => {
  ends.host.kill();
  await world.clock.pass(3_600_000);
  ends.host.moveTo('192.168.9.9');
  ends.host = world.restart(ends.host);
  await reconnected();
  expect(ends.host.session().invitation).toBeNull();
});

test('guests of the last launch take no place until they are back', async () => {
  const others = Array.from({ length: 7 }, (_, number) => world.device(`Guest ${number}`));
  for (const guest of others) await world.connect(ends.host, guest);
  for (const guest of [ends.guest, ...others]) guest.kill();
  const newcomer = world.device('New');
  await world.connect(world.restart(ends.host), newcomer);
  expect(newcomer.session().state).toBe('connected');
});

test('joining the same host again keeps the peer, and a wrong code keeps the session', async () => {
  const peers = [ends.host.peer(), ends.guest.peer()];
  const onRestart = jest.fn();
  for (const peer of peers) peer.onRestart(onRestart);
  await world.connect(ends.host, ends.guest);
  const wrong = ends.guest.link.join({ ...ends.host.session().invitation!, code: 'x' });
  await expect(wrong).rejects.toMatchObject({ code: 'wrong-code' });
  await reconnected();
  expect([ends.host.peer(), ends.guest.peer()]).toEqual(peers);
  expect(onRestart).not.toHaveBeenCalled();
});

test('secrets go when a user disconnects', async () => {
  await world.clock.settle(ends.guest.link.leave());
  expect([secretsOf(ends.host), secretsOf(ends.guest)]).toEqual([['identity'], ['identity']]);
});

test('secrets go after a day apart, whether the app runs or not', async () => {
  ends.guest.kill();
  await world.clock.pass(200_000);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 86_400_001);
  ends.guest = world.restart(ends.guest);
  await world.clock.pass(61_000);
  expect([secretsOf(ends.host), secretsOf(ends.guest)]).toEqual([['identity'], ['identity']]);
  expect(states()).toEqual([]);
});

test('knowing the code and a guest’s public key does not make a device that guest', async () => {
  const { publicKey } = JSON.parse(ends.guest.keychain.entries.get('identity')!);
  const claimed = { ...newIdentity(testCipher), publicKey };
  await expect(faultyGuest(world, ends.host.session().invitation!, claimed)).rejects.toThrow();
  expect(ends.host.session().peers).toMatchObject([{ name: 'Guest', state: 'connected' }]);
});

test('a second running copy of a device takes its place, and the first is told', async () => {
  await world.connect(ends.host, world.device('Copy', { keychain: ends.guest.keychain.copy() }));
  await world.clock.pass(5000);
  expect(ends.guest.session().error?.code).toBe('replaced');
  expect(ends.host.session().peers).toMatchObject([{ name: 'Copy', state: 'connected' }]);
});

test('a new name reaches the peers and the advert', async () => {
  let name = 'Before';
  const { host, guest } = await world.pair({ deviceName: () => name });
  name = 'After\u202e';
  host.link.announceProfile();
  await world.clock.pass(10);
  let found: string[] = [];
  guest.link.findHosts((hosts) => (found = hosts.map((each) => each.name)));
  expect([guest.session().peers[0]!.name, found]).toEqual(['After', ['Host', 'After']]);
});

test('a text waits for a peer that restarts, and fails once the peer has left', async () => {
  const { texts } = ends.guest.link;
  const hostId = ends.host.link.deviceId;
  ends.host.kill();
  const sending = texts.send(hostId, 'Zoë 手机\nhttps://example.org');
  ends.host = world.restart(ends.host);
  const heard = jest.fn();
  ends.host.link.texts.onReceived(heard);
  await world.clock.settle(sending);
  expect(heard.mock.calls).toMatchObject([
    [{ peerName: 'Guest', text: 'Zoë 手机\nhttps://example.org' }],
  ]);
  await world.clock.settle(texts.send(hostId, '\u0000'.repeat(100_000)));
  await expect(texts.send(hostId, 'x'.repeat(100_001))).rejects.toMatchObject({
    code: 'long-text',
  });
  const late = texts.send(hostId, 'late');
  void ends.guest.link.leave();
  await expect(late).rejects.toMatchObject({ code: 'text-lost' });
});
