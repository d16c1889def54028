import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import compression from '@polka/compression';
import sirv from 'sirv';

export interface ServerOptions {
  /** The folder of the exported web app. */
  appDir: string;
  /** The first device's port; the second takes the next one. 0 picks free ports. */
  port: number;
  /** Whether the pages may host and join on the local network, not only on loopback. */
  lan: boolean;
}

export interface RunningServer {
  /** Two origins, so that a browser keeps separate storage for each, as two devices would. */
  addresses: [string, string];
  close(): Promise<void>;
}

const originOf = (server: Server): string =>
  `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

export async function startServer({ appDir, port }: ServerOptions): Promise<RunningServer> {
  const compress = compression();
  // `dev` looks at the disk on each request, so a rebuild needs no restart.
  const files = sirv(appDir, { single: true, dev: true, etag: true });
  const create = (): Server =>
    createServer((request, response) => {
      compress(request, response, () => files(request, response));
    });
  const servers = [create(), create()] as const;
  const close = async (): Promise<void> => {
    await Promise.all(
      servers.map((server) => new Promise((done) => server.close(done).closeAllConnections())),
    );
  };
  try {
    for (const [index, server] of servers.entries()) {
      await once(server.listen(port && port + index, '127.0.0.1'), 'listening');
    }
  } catch (error) {
    await close();
    throw error;
  }
  return { addresses: [originOf(servers[0]), originOf(servers[1])], close };
}
