import { fileOf, MemoryInbox, MIB } from '../../testing/files';
import { World } from '../../testing/world';

let world: World;
beforeEach(() => {
  world = new World();
});

const folderOf = (count: number, size: number) =>
  Array.from({ length: count }, (_, number) => fileOf(`Trip/photo-${number}.jpg`, size));

test('a folder sent again moves under 2% of its bytes, and needs no room', async () => {
  const { host, guest } = await world.pair({ acceptAll: false });
  const files = folderOf(300, 10_000);
  const send = async () => {
    guest.send(...files);
    await world.clock.until(() => host.transfers.offers.get().length);
    host.transfers.accept(host.transfers.offers.get()[0]!.id);
    await world.settled(host, guest);
  };
  await send();
  host.inbox.room = 0;
  const before = world.wifi.bytesCarried;
  await send();
  expect(world.wifi.bytesCarried - before).toBeLessThan(0.02 * 3e6);
  expect([host.inbox.files.size, guest.outcomes()]).toEqual([300, Array(300).fill('done')]);
});

test('a folder sent three times among other files of its names gives one copy of each', async () => {
  const { host, guest } = await world.pair();
  const [others, files] = [folderOf(5, 20), folderOf(5, 20)];
  for (const batch of [others, files, files, files]) {
    guest.send(...batch, fileOf('Trip/film.mp4', Buffer.alloc(MIB + 1, batch === files ? 1 : 2)));
    await world.settled(host, guest);
  }
  expect([host.inbox.files.size, host.inbox.parts.size]).toEqual([12, 0]);
  expect(host.inbox.holds('Trip/photo-0.jpg', others[0]!)).toBe(true);
  expect(host.inbox.holds('Trip/photo-0 (1).jpg', files[0]!)).toBe(true);
  expect(guest.list().at(-1)!.fileName).toBe('Trip/film (1).mp4');
});

test('eight guests that send one folder at once leave one copy', async () => {
  const host = world.device('Host');
  const guests = Array.from({ length: 8 }, (_, number) => world.device(`Guest ${number}`));
  for (const guest of guests) await world.connect(host, guest);
  const files = folderOf(20, 30_000);
  for (const guest of guests) guest.send(...files);
  await world.settled(...guests);
  expect([host.inbox.files.size, host.inbox.parts.size]).toEqual([20, 0]);
  expect(host.transfers.summary.get().done).toBe(160);
});

test('two senders’ files of one name and size each resume, in either order', async () => {
  world = new World({ bytesPerSecond: 5e6 });
  const host = world.device('Host');
  const files = [fileOf('a.bin', 5 * MIB), fileOf('a.bin', 5 * MIB)];
  const sendFromNewDevice = async (file) => {
    const guest = world.device('Command');
    await world.connect(host, guest);
    guest.send(file);
    return guest;
  };
  for (const file of files) {
    const guest = await sendFromNewDevice(file);
    await world.received(guest, 3 * MIB);
    guest.kill();
    await world.clock.pass(1000);
  }
  const before = world.wifi.bytesCarried;
  for (const file of files) await world.settled(await sendFromNewDevice(file));
  expect(world.wifi.bytesCarried - before).toBeLessThan(4.1 * MIB);
  expect([host.inbox.holds('a.bin', files[0]!), host.inbox.holds('a (1).bin', files[1]!)]).toEqual([
    true,
    true,
  ]);
  expect(host.inbox.parts.size).toBe(0);
});

test('an empty folder arrives', async () => {
  const { host, guest } = await world.pair();
  guest.send({ ...fileOf('Trip/Empty', 0), isFolder: true }, fileOf('Trip/a', 1));
  await world.settled(host, guest);
  expect([guest.outcomes(), [...host.inbox.folders]]).toEqual([['done', 'done'], ['Trip/Empty']]);
});

test('data is flushed before it is named, and names before the verdict, in groups', async () => {
  const inbox = new MemoryInbox();
  const [flushed, durable] = [new Set<string>(), new Set<string>()];
  const slowly = () => new Promise<void>((resolve) => world.clock.after(20, resolve));
  const finish = inbox.finish.bind(inbox);
  const flushNames = jest.fn(async () => {
    const names = [...inbox.files.keys()];
    await slowly();
    for (const name of names) durable.add(name);
  });
  Object.assign(inbox, {
    flushNames,
    flushParts: (keys) => slowly().then(() => keys.forEach((key) => flushed.add(key))),
    finish: (key, to) => (flushed.has(key) ? finish(key, to) : Promise.reject(new Error('Early'))),
  });
  const { host, guest } = await world.pair({ inbox });
  const wasDurable: boolean[] = [];
  host.transfers.onSettled(({ fileName }) => wasDurable.push(durable.has(fileName)));
  guest.send(...folderOf(200, 10_000));
  await world.settled(host, guest);
  expect(wasDurable).toEqual(Array(200).fill(true));
  expect(flushNames.mock.calls.length).toBeLessThan(10);
});

test('nothing is confirmed until the app has recorded it, and no copy crosses meanwhile', async () => {
  const whenRecorded = () => new Promise<void>((resolve) => world.clock.after(2000, resolve));
  const { host, guest } = await world.pair({ whenRecorded });
  const [file, onSent] = [fileOf('film.mp4', MIB), jest.fn()];
  guest.send(file);
  void guest.link.texts.send(host.link.deviceId, 'Hello').then(onSent);
  await world.clock.pass(1500);
  expect([host.outcomes(), guest.outcomes(), onSent.mock.calls]).toEqual([
    ['done'],
    ['sending'],
    [],
  ]);
  await world.settled(host, guest);
  expect(onSent).toHaveBeenCalled();

  const before = world.wifi.bytesCarried;
  guest.send(file, fileOf('new.txt', 10));
  await world.settled(host, guest);
  expect(world.wifi.bytesCarried - before).toBeLessThan(0.02 * MIB);
});
