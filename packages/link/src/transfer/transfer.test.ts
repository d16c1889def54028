import { createHash } from 'node:crypto';
import { faultyGuest } from '../testing/faultyGuest';
import { fileOf, MemoryInbox, MIB } from '../testing/files';
import { World } from '../testing/world';

let world: World;
beforeEach(() => {
  world = new World();
});

const sha256 = (data) => createHash('sha256').update(data).digest('hex');

describe('offers', () => {
  const asked = (device) => world.clock.until(() => device.transfers.offers.get().length);

  test('nothing is sent until the receiver accepts, and a declined file says so', async () => {
    const { host, guest } = await world.pair({ acceptAll: false });
    const [id] = guest.send(fileOf('a.txt', 5), fileOf('b.txt', 7));
    await asked(host);
    expect(host.transfers.offers.get()).toMatchObject([{ peerName: 'Guest', bytes: 12 }]);
    await world.clock.pass(20_000);
    expect([host.outcomes(), host.inbox.parts.size]).toEqual([['offered', 'offered'], 0]);

    host.transfers.decline(host.transfers.offers.get()[0]!.id);
    await world.settled(host, guest);
    expect(guest.outcomes()).toEqual(['declined', 'declined']);
    expect(guest.transfers.summary.get()).toMatchObject({ failed: 2, retryable: 0 });

    guest.transfers.retry([id!]);
    await asked(host);
    host.transfers.accept(host.transfers.offers.get()[0]!.id);
    await world.settled(host, guest);
    expect([host.outcomes(), guest.outcomes()]).toEqual(Array(2).fill(['done', 'declined']));
  });

  test('accepting all from one phone covers its later offers, and no other phone’s', async () => {
    const { host, guest } = await world.pair({ acceptAll: false });
    const other = world.device('Other');
    await world.connect(host, other);
    guest.send(fileOf('a', 1));
    await asked(host);
    host.transfers.accept(host.transfers.offers.get()[0]!.id, { always: true });
    guest.send(fileOf('b', 1));
    other.send(fileOf('c', 1));
    await world.clock.pass(1000);
    expect([guest.outcomes(), other.outcomes()]).toEqual([['done', 'done'], ['offered']]);
  });

  test('an offer that its sender cancels is withdrawn', async () => {
    const { host, guest } = await world.pair({ acceptAll: false });
    const ids = guest.send(fileOf('a', 1));
    await asked(host);
    guest.transfers.cancel(ids);
    await world.settled(host);
    expect(host.transfers.offers.get()).toEqual([]);
    expect(host.list()[0]!.canRetry).toBe(false);
  });

  test('no more than 100 wait for an answer', async () => {
    const { host, guest } = await world.pair({ acceptAll: false });
    for (let count = 0; count < 101; count++) guest.send(fileOf('a', 1));
    await world.clock.pass(100);
    expect([host.transfers.offers.get().length, guest.outcomes().at(-1)]).toEqual([
      100,
      'too-many',
    ]);
  });

  test('free space is checked before the user is asked', async () => {
    const { host, guest } = await world.pair({ acceptAll: false });
    host.inbox.room = 1000;
    guest.send(fileOf('a', 600), fileOf('b', 600));
    await world.settled(host, guest);
    expect([...host.outcomes(), ...guest.outcomes()]).toEqual(Array(4).fill('no-space'));
    expect(host.transfers.offers.get()).toEqual([]);
  });

  test('a purpose goes to its own inbox, and is declined where it has none', async () => {
    const { host, guest } = await world.pair();
    const send = () =>
      host.transfers.send(host.peer().id, [fileOf('song.mp3', 9)], { purpose: 'track' });
    send();
    await world.settled(host);
    const inbox = new MemoryInbox();
    guest.transfers.route('track', { inbox, accepts: () => true });
    send();
    await world.settled(host);
    expect(host.outcomes()).toEqual(['declined', 'done']);
    expect([inbox.files.size, guest.inbox.files.size]).toEqual([1, 0]);
  });

  test('a file with a purpose is no part of the summary, nor of Retry all', async () => {
    const { host } = await world.pair();
    const before = host.transfers.summary.get();
    host.transfers.send(host.peer().id, [fileOf('song.mp3', 9)], { purpose: 'track' });
    expect(host.transfers.summary.get()).toEqual(before);
    await world.clock.pass(1000);
    host.transfers.retryAll();
    expect([host.outcomes(), host.transfers.summary.get()]).toEqual([['declined'], before]);
  });
});

describe('names', () => {
  test('unsafe names are mended, namesakes are numbered, and both ends show the result', async () => {
    const { host, guest } = await world.pair();
    host.inbox.files.set('notes', { bytes: Buffer.from('mine'), modifiedAt: null });
    const cases = [
      ['Act1:Scene2.txt', 'Act1_Scene2.txt'],
      ['a|b\u0007/<draft>.txt', 'a_b_/_draft_.txt'],
      ['Wait for it... (final).zip', 'Wait for it... (final).zip'],
      ['Cafe\u0301.txt', 'Caf\u00e9.txt'],
      [`${'漢'.repeat(86)}.txt`, `${'漢'.repeat(83)}.txt`],
      ['ABC-606.pdf', 'ABC-606.pdf'],
      ['ABC-606.pdf', 'ABC-606 (1).pdf'],
      ['abc-606.PDF', 'abc-606 (2).PDF'],
      ['Notes/1.txt', 'Notes (1)/1.txt'],
      ['notes/2.txt', 'Notes (1)/2.txt'],
    ];
    const files = cases.map(([path]) => fileOf(path!, 20));
    guest.send(...files);
    await world.settled(host, guest);
    const saved = cases.map(([, name]) => name!);
    expect(host.list().map(({ fileName }) => fileName)).toEqual(saved);
    expect(guest.list().map(({ fileName }) => fileName)).toEqual(saved);
    expect(saved.filter((name, index) => !host.inbox.holds(name, files[index]!))).toEqual([]);
    expect(host.inbox.files.get('notes')!.bytes.toString()).toBe('mine');
  });

  test('a path that leads outside the inbox fails alone', async () => {
    const { host, guest } = await world.pair();
    const paths = ['../x', '/etc/x', 'D:\\x', '', 'a/../../x', 'x'.repeat(5000)];
    guest.send(...paths.map((path) => fileOf(path, 3)), fileOf('fine', 3));
    await world.settled(host, guest);
    expect(guest.outcomes()).toEqual([...paths.map(() => 'bad-name'), 'done']);
    expect([...host.inbox.files.keys(), ...host.inbox.parts.keys()]).toEqual(['fine']);
  });

  test('large namesakes of one size from two guests at once are not mixed', async () => {
    const { host, guest } = await world.pair();
    const other = world.device('Other');
    await world.connect(host, other);
    const files = [fileOf('a.bin', 3 * MIB), fileOf('a.bin', 3 * MIB)];
    guest.send(files[0]!);
    other.send(files[1]!);
    await world.settled(guest, other);
    expect(host.inbox.holds(guest.list()[0]!.fileName, files[0]!)).toBe(true);
    expect(host.inbox.holds(other.list()[0]!.fileName, files[1]!)).toBe(true);
  });
});

test('an old photo keeps its bytes and its time, and reports progress on the way', async () => {
  const { host, guest } = await world.pair();
  const photo = fileOf('old.jpg', 20 * MIB + 1, Date.UTC(2004, 5, 1));
  const [id] = guest.send(photo);
  const seen = [];
  guest.transfers.watch(id!, () => seen.push(guest.transfers.get(id!)));
  await world.settled(host, guest);
  expect(host.inbox.holds('old.jpg', photo)).toBe(true);
  expect(host.inbox.files.get('old.jpg')!.modifiedAt).toBe(photo.modifiedAt);
  expect([...new Set(seen.map(({ state }) => state))]).toEqual(['queued', 'sending', 'done']);
  expect(seen.at(-1).bytesPerSecond / 30e6).toBeCloseTo(1, 0);
  const chunks = Array.from({ length: 21 }, (_, n) =>
    photo.content!.subarray(n * MIB, (n + 1) * MIB),
  );
  expect(host.list()[0]).toMatchObject({
    checksum: sha256(chunks.map(sha256).join('')),
    location: 'memory:old.jpg',
  });
});

test('10,000 small files cost a few list updates and folder listings in all', async () => {
  const { host, guest } = await world.pair();
  const [onIds, onSummary] = [jest.fn(), jest.fn()];
  host.transfers.ids.subscribe(onIds);
  host.transfers.summary.subscribe(onSummary);
  const listing = jest.spyOn(host.inbox, 'list');
  const content = Buffer.from('x');
  guest.send(...Array.from({ length: 10_000 }, (_, n) => fileOf(`Many/${n}.txt`, content)));
  await world.settled(host, guest);
  expect(guest.transfers.summary.get()).toMatchObject({
    done: 10_000,
    sent: 10_000,
    bytes: 10_000,
  });
  expect(host.inbox.files.has('Many/9999.txt')).toBe(true);
  expect([onIds.mock.calls.length, listing.mock.calls.length]).toEqual([1, 2]);
  expect(onSummary.mock.calls.length).toBeLessThan(30);
});

describe('a faulty sender', () => {
  const bytes = Buffer.from('abc');
  const good = { checksum: sha256(bytes), fileChecksum: sha256(bytes) };

  async function offering(size: number, options = {}) {
    const host = world.device('Host', options);
    const faulty = await faultyGuest(world, await world.clock.settle(host.link.host()));
    const files = [{ transferId: 0, path: 'a', bytes: size, modifiedAt: null }];
    faulty.send('file-meta', { offerId: 1, purpose: null, more: false, files });
    await world.clock.pass(100);
    const sendChunk = (head, data = bytes) =>
      faulty.send('chunk', { transferId: 0, index: 0, at: 0, serial: 0, ...head }, data);
    return { host, faulty, sendChunk };
  }

  test.each([
    ['the right checksums', good, bytes, 'done'],
    ['a wrong chunk checksum', { ...good, checksum: sha256('') }, bytes, 'damaged'],
    ['a wrong file checksum', { ...good, fileChecksum: sha256('') }, bytes, 'damaged'],
    ['no checksum', {}, bytes, 'damaged'],
    ['more bytes than it offered', good, Buffer.from('abcd'), 'damaged'],
    ['a chunk out of order', { ...good, index: 7 }, bytes, 'damaged'],
  ])('with %s', async (_, head, data, outcome) => {
    const { host, sendChunk } = await offering(3);
    sendChunk(head, data);
    await world.settled(host);
    expect(host.outcomes()).toEqual([outcome]);
    expect([host.inbox.files.size, host.inbox.parts.size]).toEqual([outcome === 'done' ? 1 : 0, 0]);
  });

  test('writes nothing that was not accepted', async () => {
    const { host, sendChunk } = await offering(3, { acceptAll: false });
    sendChunk(good);
    await world.clock.pass(100);
    expect([host.outcomes(), host.inbox.files.size, host.inbox.parts.size]).toEqual([
      ['offered'],
      0,
      0,
    ]);
  });

  test('that ignores the window is dropped before memory runs out', async () => {
    const { host, faulty, sendChunk } = await offering(100 * MIB);
    host.inbox.beforeWrite = () => new Promise(() => {});
    const chunk = Buffer.alloc(MIB);
    const checksum = sha256(chunk);
    for (let index = 0; index < 45; index++) sendChunk({ index, checksum }, chunk);
    await world.clock.until(() => faulty.isClosed);
    expect(host.session().peers).toEqual([]);
  });
});
