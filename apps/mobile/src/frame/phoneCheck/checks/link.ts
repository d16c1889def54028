import type { Transfer } from '@toolkit/link';
import { formatBytes } from '@/core/numbers/format';
import { files } from '@/device/files';
import { newId } from '@/device/ids';
import type { SaveTarget } from '@/device/received/types';
import { createInbox } from '@/runtime/connection/inbox';
import { loadLinkCode } from '@/runtime/connection/loadLink';
import { expectSame, Skipped, type Defer } from '../runChecks';

const FOLDER = 'tmp/link-check';
const RECEIVED = `${FOLDER}/received`;
const FILE_BYTES = 4_000_000;

const target: SaveTarget = {
  list: async () => [],
  place: (path) => files.move(path, RECEIVED).then(() => RECEIVED),
};

/** Two links of its own, which announce nothing and leave the app's connection alone. */
export async function checkTransfer(defer: Defer): Promise<string> {
  const { createLink, linkPlatform } = await loadLinkCode();
  const { network, cipher } = linkPlatform;
  const silent = () => (): void => undefined;
  const options = {
    platform: {
      cipher,
      network: { ...network, addresses: async () => ['127.0.0.1'] },
      discovery: { advertise: silent, browse: silent },
    },
    deviceName: () => 'Phone check',
  };
  defer(() => files.remove(FOLDER));
  const content = new TextEncoder().encode(newId().repeat(FILE_BYTES / 36));
  await files.write(`${FOLDER}/sample`, content);

  const inbox = createInbox(`${FOLDER}/parts`, () => target);
  const [host, guest] = [createLink({ ...options, inbox, acceptAll: true }), createLink(options)];
  defer(() => Promise.all([guest.leave(), host.leave()]));
  const peer = await guest.join(await host.host({ port: 0 }));

  const source = await files.open(`${FOLDER}/sample`);
  const startedAt = performance.now();
  const { state, error } = await new Promise<Transfer>((resolve) => {
    guest.transfers.onSettled(resolve);
    guest.transfers.send(peer.id, [source]);
  });
  const seconds = (performance.now() - startedAt) / 1000;
  expectSame('The transfer', error ?? state, 'done');
  const arrived = await files.read(RECEIVED);
  expectSame('The checksum', await cipher.sha256(arrived), await cipher.sha256(content));
  return `${formatBytes(source.size)} to itself at ${formatBytes(source.size / seconds)}/s`;
}

/** An advert with no name shows in nobody's list of hosts. */
export async function checkDiscovery(defer: Defer): Promise<string> {
  const { network, discovery } = (await loadLinkCode()).linkPlatform;
  const addresses = await network.addresses();
  if (addresses.length === 0) throw new Skipped('It needs Wi-Fi.');
  const id = newId();
  defer(discovery.advertise({ id, name: '', tags: '', port: 9, addresses }));
  await new Promise<void>((resolve) =>
    defer(discovery.browse((hosts) => hosts.some((host) => host.id === id) && resolve())),
  );
  return 'Found its own advert';
}
