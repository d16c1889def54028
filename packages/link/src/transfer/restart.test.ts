import { fileOf, MIB } from '../testing/files';
import { World, type Device } from '../testing/world';

let world: World;
let ends: { sender: Device; receiver: Device };
const film = fileOf('film.mp4', 8 * MIB);

async function acceptOffer() {
  const { transfers } = ends.receiver;
  await world.clock.until(() => transfers.offers.get().length);
  transfers.accept(transfers.offers.get()[0]!.id);
}

async function sendHalf({ senderHosts = false, canReopen = true } = {}) {
  world = new World({ bytesPerSecond: 5e6 });
  const [sender, receiver] = [world.device('Ann'), world.device('Ben', { acceptAll: false })];
  ends = { sender, receiver };
  sender.journal.canReopen = canReopen;
  await (senderHosts ? world.connect(sender, receiver) : world.connect(receiver, sender));
  sender.send(film);
  await acceptOffer();
  await world.received(receiver, 5 * MIB);
}

async function expectOnePeerOneRowFinished() {
  const before = world.wifi.bytesCarried;
  await world.clock.until(() => ends.sender.outcomes().includes('done'));
  await world.clock.pass(100);
  for (const end of Object.values(ends)) {
    expect([end.session().peers.length, end.outcomes(), end.journal.pages]).toEqual([
      1,
      ['done'],
      [],
    ]);
  }
  expect([ends.receiver.inbox.holds('film.mp4', film), ends.receiver.inbox.parts.size]).toEqual([
    true,
    0,
  ]);
  expect(world.wifi.bytesCarried - before).toBeLessThan(4.1 * MIB);
}

describe.each([true, false])('with the sender as host: %s', (senderHosts) => {
  test.each([['sender'], ['receiver'], ['sender', 'receiver']].map((who) => ({ who })))(
    'after a restart of $who, the transfer carries on unasked',
    async ({ who }) => {
      await sendHalf({ senderHosts });
      for (const end of who) ends[end] = world.restart(ends[end]);
      await expectOnePeerOneRowFinished();
    },
  );
});

test('a source that cannot be reopened says so at once, and picking it again carries on', async () => {
  await sendHalf({ canReopen: false });
  ends.sender = world.restart(ends.sender);
  await world.clock.pass(0);
  expect(ends.sender.list()).toMatchObject([{ error: 'pick-again', canRetry: false }]);
  await world.clock.pass(100);
  expect(ends.receiver.list()).toMatchObject([{ error: 'pick-again', canRetry: false }]);
  ends.sender.send(film);
  await expectOnePeerOneRowFinished();
});

test('a cut link shows no speed, and joining again by code carries on', async () => {
  await sendHalf();
  world.wifi.switchOff();
  await world.clock.pass(4500);
  for (const end of Object.values(ends)) {
    expect(end.list()).toMatchObject([{ isPeerAway: true, bytesPerSecond: 0 }]);
    expect(end.transfers.summary.get()).toMatchObject({ reconnecting: 1, bytesPerSecond: 0 });
  }
  await world.clock.pass(8000);
  world.wifi.switchOn();
  await world.connect(ends.receiver, ends.sender);
  await expectOnePeerOneRowFinished();
});

test('a transfer that failed in a long outage carries on by itself afterwards', async () => {
  await sendHalf();
  world.wifi.switchOff();
  await world.clock.pass(600_000);
  expect(ends.sender.outcomes()).toEqual(['link-lost']);
  world.wifi.switchOn();
  await expectOnePeerOneRowFinished();
});

test('a file sent again after a disconnection replaces its failed row', async () => {
  await sendHalf();
  await world.clock.settle(ends.sender.link.leave());
  await world.connect(ends.receiver, ends.sender);
  ends.sender.send(film);
  await acceptOffer();
  await expectOnePeerOneRowFinished();
});

test('a cancel that the sender missed by restarting still stands', async () => {
  await sendHalf();
  ends.sender.kill();
  ends.receiver.transfers.cancel(ends.receiver.transfers.ids.get());
  ends.sender = world.restart(ends.sender);
  await world.clock.pass(1000);
  expect([ends.sender.outcomes(), ends.receiver.outcomes()]).toEqual([
    ['cancelled'],
    ['cancelled'],
  ]);
});

test.each([12_000, 2000])(
  '200 KB arrives at %i bytes a second, on one connection',
  async (speed) => {
    world = new World({ bytesPerSecond: speed });
    const { host, guest } = await world.pair();
    const onChange = jest.fn();
    for (const { link } of [host, guest]) link.session.subscribe(onChange);
    guest.send(fileOf('a.bin', 200_000));
    await world.settled(host, guest);
    expect([guest.outcomes(), onChange.mock.calls.length]).toEqual([['done'], 0]);
    expect(world.wifi.bytesCarried).toBeLessThan(230_000);
  },
);
