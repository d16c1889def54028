import { randomBytes } from 'node:crypto';
import { createLink } from '../createLink';
import { testCipher } from '../testing/cipher';
import { fileOf, MemoryInbox, MIB } from '../testing/files';
import { World, type Device } from '../testing/world';

let world: World;
let host: Device;
let guest: Device;
let file: ReturnType<typeof fileOf>;

beforeEach(() => {
  // Slow enough that the window holds less than a chunk.
  world = new World({ bytesPerSecond: 5e6 });
});

async function sendHalf() {
  ({ host, guest } = await world.pair());
  file = fileOf('film.mp4', 12 * MIB);
  guest.send(file);
  await world.received(host, 6 * MIB);
}

async function expectBothEnds(outcome: string) {
  await world.settled(host, guest);
  expect([host.outcomes().at(-1), guest.outcomes().at(-1)]).toEqual([outcome, outcome]);
  if (outcome !== 'done') expect(host.inbox.files.size).toBe(0);
}

async function expectOnlyTheRestToBeSent() {
  const before = world.wifi.bytesCarried;
  await world.clock.until(() => host.outcomes().at(-1) === 'done');
  await expectBothEnds('done');
  expect(host.inbox.holds('film.mp4', file)).toBe(true);
  expect(world.wifi.bytesCarried - before).toBeLessThan(7.1 * MIB);
  expect(host.inbox.parts.size).toBe(0);
}

test('the host comes back at a new address', async () => {
  await sendHalf();
  world.wifi.switchOff();
  host.moveTo('192.168.7.7');
  await world.clock.pass(30_000);
  world.wifi.switchOn();
  await expectOnlyTheRestToBeSent();
});

test.each(['sender', 'receiver', 'both'])(
  'after two minutes it fails, and Retry at the %s needs no new code',
  async (end) => {
    await sendHalf();
    world.wifi.switchOff();
    await world.clock.pass(115_000);
    expect([guest.outcomes(), guest.session().redialling]).toEqual([['sending'], true]);
    await expectBothEnds('link-lost');
    await world.clock.pass(5000);
    expect(guest.session().redialling).toBe(false);
    world.wifi.switchOn();
    if (end !== 'receiver') guest.transfers.retryAll();
    if (end !== 'sender') host.transfers.retryAll();
    guest.link.reconnect();
    await expectOnlyTheRestToBeSent();
  },
);

describe('an app is killed half-way, and the file is sent again', () => {
  async function restartSender() {
    guest.kill();
    await world.clock.pass(1000);
    guest = world.device('Guest again');
    await world.connect(host, guest);
  }

  test('the sender', async () => {
    await sendHalf();
    await restartSender();
    guest.send(file);
    await expectOnlyTheRestToBeSent();
  });

  test('the receiver', async () => {
    await sendHalf();
    host.kill();
    expect([host.inbox.files.size, host.inbox.parts.size]).toEqual([0, 1]);
    host = world.device('Host again', { inbox: host.inbox });
    await world.connect(host, guest);
    guest.send(file);
    await expectOnlyTheRestToBeSent();
  });

  test('but it is another file of the same name and size, which is not spliced', async () => {
    await sendHalf();
    await restartSender();
    const edited = fileOf('film.mp4', Buffer.concat([randomBytes(4), file.content!.subarray(4)]));
    guest.send(edited);
    await expectBothEnds('done');
    expect(host.inbox.holds('film.mp4', edited)).toBe(true);
  });
});

test('a picker that gave another modified time than the file’s own is not taken for a change', async () => {
  ({ host, guest } = await world.pair());
  guest.send(...[10, 2 * MIB].map((size) => Object.assign(fileOf('a', size), { changedAt: 5 })));
  await world.settled(guest);
  expect(guest.outcomes()).toEqual(['done', 'done']);
});

test('abandoned parts are swept, and recent ones kept', async () => {
  const inbox = new MemoryInbox();
  inbox.parts.set('old', { chunks: [], modifiedAt: Date.now() - 4 * 86_400_000 });
  inbox.parts.set('recent', { chunks: [], modifiedAt: Date.now() - 86_400_000 });
  world.device('Host', { inbox });
  await world.clock.pass(1);
  expect([...inbox.parts.keys()]).toEqual(['recent']);
});

test('5 GB resumes past 2³²', async () => {
  const size = 5e9;
  const stored = 4766 * MIB;
  // Each chunk is its offset and then zeros, so a hash of its start stands in for one of all of it.
  const chunk = Buffer.alloc(MIB);
  const read = async (offset: number, length: number) => {
    const bytes = offset < stored ? chunk : Buffer.alloc(length);
    bytes.writeDoubleBE(offset);
    return bytes;
  };
  const sha256 = (bytes) => testCipher.sha256(bytes.length === MIB ? bytes.subarray(0, 8) : bytes);
  world = new World({}, (options) =>
    createLink({
      ...options,
      platform: { ...options.platform, cipher: { ...testCipher, sha256 } },
    }),
  );
  const key = (await testCipher.sha256(Buffer.from(`${size}/big.iso`))).slice(0, 32);
  const writes: number[][] = [];
  const inbox = Object.assign(new MemoryInbox(), {
    listParts: async () => [{ key, size: stored + 1234, modifiedAt: Date.now() }],
    readPart: (_key, offset, length) => read(offset, length),
    writePart: async (_key, offset, bytes) =>
      void writes.push([offset, Buffer.from(bytes).readDoubleBE(), bytes.length]),
    finish: async () => 'saved',
  });
  ({ host, guest } = await world.pair({ inbox }));
  guest.send({ name: 'big.iso', size, read });
  await expectBothEnds('done');
  expect(writes).toEqual([
    [stored, stored, MIB],
    [stored + MIB, stored + MIB, MIB],
    [stored + 2 * MIB, stored + 2 * MIB, size - stored - 2 * MIB],
  ]);
});

describe('both ends show the same cause', () => {
  test('when the disk fills; with room again, Retry carries on', async () => {
    await sendHalf();
    host.inbox.room = 100;
    await expectBothEnds('no-space');
    host.inbox.room = 7 * MIB;
    host.transfers.retryAll();
    await expectOnlyTheRestToBeSent();
  });

  test('when the file cannot be given its name', async () => {
    await sendHalf();
    host.inbox.finish = () => Promise.reject(new Error('Permission denied'));
    await expectBothEnds('write-failed');
  });

  test('when the source changes; Retry sends it as it is now', async () => {
    await sendHalf();
    Object.assign(file, { content: randomBytes(12 * MIB), changedAt: 2e12 });
    await expectBothEnds('source-changed');
    guest.transfers.retryAll();
    await expectBothEnds('done');
    expect(host.inbox.holds('film.mp4', file)).toBe(true);
  });

  test.each([
    ['shrinks', Buffer.alloc(5), 'source-changed'],
    ['vanishes', null, 'source-gone'],
  ])('when the source %s', async (_, content, cause) => {
    await sendHalf();
    file.content = content;
    await expectBothEnds(cause);
  });

  test.each(['sender', 'receiver'])('when the %s cancels, which removes the part', async (end) => {
    await sendHalf();
    const { transfers } = end === 'sender' ? guest : host;
    transfers.cancel(transfers.ids.get());
    await expectBothEnds('cancelled');
    expect(host.inbox.parts.size).toBe(0);
    transfers.retryAll();
    await expectBothEnds('cancelled');
    transfers.retry(transfers.ids.get());
    await expectBothEnds('done');
  });

  test('when one leaves', async () => {
    await sendHalf();
    await world.clock.settle(guest.link.leave());
    await expectBothEnds('peer-left');
    expect(guest.list()[0]!.canRetry).toBe(false);
  });
});

describe('a chunk that is not acknowledged', () => {
  async function stallFor(ms: number) {
    ({ host, guest } = await world.pair());
    host.inbox.beforeWrite = () => new Promise<void>((resolve) => world.clock.after(ms, resolve));
    guest.send(fileOf('a.bin', 100_000));
    await world.clock.until(() => guest.transfers.summary.get().active === 1);
    await world.settled(guest);
    return Math.floor(world.wifi.bytesCarried / 100_000);
  }

  test('is sent once more', async () => {
    expect(await stallFor(20_000)).toBe(2);
    await expectBothEnds('done');
  });

  test('and then fails', async () => {
    expect(await stallFor(1e6)).toBe(2);
    await expectBothEnds('no-answer');
  });
});
