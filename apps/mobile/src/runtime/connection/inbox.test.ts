import { fileOf } from '@toolkit/link/testing/files';
import { World } from '@toolkit/link/testing/world';
import { files } from '@/device/files';
import { privateTarget } from '@/device/received/privateTarget';
import { createInbox } from './inbox';

const MIB = 2 ** 20;

test('a part that is deleted half-way fails at both ends, and never arrives with a hole', async () => {
  const world = new World({ bytesPerSecond: 5e6 });
  const { host, guest } = await world.pair({
    inbox: createInbox('parts', () => privateTarget) as any,
  });
  guest.send(fileOf('film.mp4', 6 * MIB));
  await world.received(host, 2 * MIB);
  await files.remove('parts');
  await world.settled(host, guest);
  expect([host.outcomes(), guest.outcomes()]).toEqual([['write-failed'], ['write-failed']]);
  expect(await files.list('received')).toEqual([]);
});
