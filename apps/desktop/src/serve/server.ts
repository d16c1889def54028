import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import compression from '@polka/compression';
import type { Network } from '@toolkit/link';
import { PROXY_PATH } from '@toolkit/link/socketProxy';
import sirv from 'sirv';
import { nodePlatform } from '../platform';
import { LOOPBACK } from '../platform/network';
import { SocketProxy } from './socketProxy';

/** Answers whatever is not for the socket proxy. */
export interface Pages {
  serve: RequestListener;
  upgrade: (request: IncomingMessage, socket: Duplex) => void;
}

/** The exported web app. */
export function pagesIn(folder: string): Pages {
  const compress = compression();
  // `dev` looks at the disk on each request, so a rebuild needs no restart.
  const files = sirv(folder, { single: true, dev: true, etag: true });
  return {
    serve: (request, response) => compress(request, response, () => files(request, response)),
    upgrade: (_request, socket) => socket.destroy(),
  };
}

export interface ServerOptions {
  pages: Pages;
  /** The first device's port; the second takes the next one. 0 picks free ports. */
  port: number;
  /** Whether the pages may host and join on the local network, not only on loopback. */
  lan: boolean;
  /** The network to use in place of this computer's, such as one that a test can cut. */
  network?: Network;
}

export interface RunningServer {
  /** Two origins, so that a browser keeps separate storage for each, as two devices would. */
  addresses: [string, string];
  close(): Promise<void>;
}

const originOf = (server: Server): string =>
  `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`;

/** Any other name means that a stranger's domain has been pointed at this computer. */
const isAddressedToUs = ({ headers, socket }: IncomingMessage): boolean =>
  [LOOPBACK, 'localhost'].some((name) => headers.host === `${name}:${socket.localPort}`);

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { pages, port, lan, network } = options;
  const platform = await nodePlatform(lan);
  const proxy = new SocketProxy({ ...platform, network: network ?? platform.network });
  const create = (): Server =>
    createServer((request, response) => {
      if (!isAddressedToUs(request)) response.writeHead(403).end();
      else if (request.url === `${PROXY_PATH}info`) void proxy.describe(response);
      else pages.serve(request, response);
    }).on('upgrade', (request, socket, head) => {
      socket.on('error', () => socket.destroy());
      if (!isAddressedToUs(request)) socket.destroy();
      else if (request.url?.startsWith(PROXY_PATH)) proxy.upgrade(request, socket, head);
      else pages.upgrade(request, socket);
    });
  const servers = [create(), create()] as const;
  const close = async (): Promise<void> => {
    proxy.close();
    await Promise.all(
      servers.map((server) => new Promise((done) => server.close(done).closeAllConnections())),
    );
  };
  try {
    for (const [index, server] of servers.entries()) {
      await once(server.listen(port && port + index, LOOPBACK), 'listening');
    }
  } catch (error) {
    await close();
    throw error;
  }
  return { addresses: [originOf(servers[0]), originOf(servers[1])], close };
}
