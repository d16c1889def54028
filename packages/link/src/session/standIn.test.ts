import { fileOf, MIB } from '../testing/files';
import { StandIn } from '../testing/standIn';
import { World } from '../testing/world';
import { assembleLink } from './assemble';

let world: World;
let standIn: StandIn;
beforeEach(() => {
  world = new World({}, (options) => assembleLink(options, standIn));
  standIn = new StandIn(world.clock);
});

test('a refused join says “Code not recognised”', async () => {
  standIn.refusesJoins = true;
  await expect(world.pair()).rejects.toThrow('Code not recognised');
});

test('a dropped link resumes, under the protocol’s event names', async () => {
  const { host, guest } = await world.pair();
  const file = fileOf('a.bin', 6 * MIB);
  guest.send(file);
  await world.received(host, 2 * MIB);
  standIn.drop();
  await world.clock.pass(2000);
  standIn.restore();
  await world.settled(host, guest);
  await world.clock.pass(3000);
  expect(host.inbox.holds('a.bin', file)).toBe(true);
  expect(standIn.events).toEqual(
    expect.arrayContaining([
      'join',
      'joined',
      'heartbeat',
      'file-meta',
      'chunk',
      'chunk-ack',
      'resume',
    ]),
  );
});

test('delayed acks hold the sender to its window', async () => {
  const { host, guest } = await world.pair();
  standIn.ackDelayMs = 500;
  guest.send(fileOf('a.bin', 3 * MIB));
  await world.clock.pass(400);
  expect(host.list()[0]!.sent).toBe(MIB / 2);
  await world.settled(host, guest);
  expect(guest.outcomes()).toEqual(['done']);
});
