import { gzipSync } from 'node:zlib';
import { createPageLink } from '../browsers/pageLink';
import type { Invitation } from '../invitation';
import { upgradeRequest } from '../wire/upgrade';
import { RawWebSocket } from '../wire/webSocket';
import { testCipher } from './cipher';
import { MemoryInbox } from './files';
import type { World } from './world';

export const TEST_PAGE = { gzippedHtml: gzipSync('<p>Hello'), policy: "default-src 'none'" };

/** The served page's link, whose requests name their host and origin as a browser's do. */
export function visitorOf({ wifi, clock }: World, { addresses: [address], port }: Invitation) {
  const { network } = wifi.addDevice();
  const inbox = new MemoryInbox();
  const headers = `Host: ${address}:${port}\r\nOrigin: http://${address}:${port}`;
  const request = upgradeRequest(testCipher.randomBytes(16)).replace(
    'Host: phone-toolkit',
    headers,
  );
  const link = createPageLink({
    cipher: testCipher,
    clock,
    inbox,
    acceptAll: true,
    deviceName: () => 'Firefox',
    openSocket: async () => new RawWebSocket(await network.dial({ address, port }, 2000), request),
  });
  return { link, inbox };
}
