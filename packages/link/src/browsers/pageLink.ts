/** The link as a served page runs it: a guest only, over the browser's own WebSocket. */
import { systemClock } from '../clock';
import type { Cipher, Discovery, Network } from '../ports';
import { assembleLink } from '../session/assemble';
import type { Link, LinkOptions } from '../session/types';
import { connectOver, type ClientSocket } from '../wire/client';
import { SOCKET_TARGET } from '../wire/upgrade';

export type { ClientSocket };

interface PageOptions extends Pick<LinkOptions, 'inbox' | 'deviceName' | 'acceptAll' | 'clock'> {
  cipher: Cipher;
  /** To this path and query, at the address that the page came from. */
  openSocket: (target: string) => Promise<ClientSocket>;
}

const unavailable = (): Promise<never> => Promise.reject(new Error('A page has no ports'));
const network: Network = { listen: unavailable, dial: unavailable, addresses: async () => [] };
const discovery: Discovery = { advertise: () => () => {}, browse: () => () => {} };

export function createPageLink({ cipher, openSocket, ...options }: PageOptions): Link {
  const { clock = systemClock } = options;
  return assembleLink(
    { ...options, platform: { network, discovery, cipher } },
    {
      listen: unavailable,
      dial: async (_endpoint, timeoutMs) =>
        connectOver(await openSocket(SOCKET_TARGET), clock, timeoutMs),
    },
  );
}
