import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { networkInterfaces } from 'node:os';
import type { Endpoint, Network, RawSocket } from '@toolkit/link';
import { isLocalAddress, isLoopback } from '@toolkit/link/invitation';

export const LOOPBACK = '127.0.0.1';
// The link's window keeps far below this, so a peer that lets it build up is not reading.
const MAX_UNSENT_BYTES = 64 * 2 ** 20;
const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vbox|vEthernet|u?tun|tap|wg)/i;

function rawSocket(socket: Socket): RawSocket {
  // A close follows every error.
  socket.setNoDelay().on('error', () => {});
  return {
    write(pieces) {
      if (socket.writableLength > MAX_UNSENT_BYTES) socket.destroy();
      if (socket.destroyed) return;
      socket.cork();
      for (const piece of pieces) socket.write(piece);
      socket.uncork();
    },
    read(onData, onClose) {
      socket.on('data', onData).on('close', onClose);
    },
    close: () => socket.destroy(),
  };
}

function lanAddresses(): string[] {
  const isVirtual = (name: string): number => Number(VIRTUAL_INTERFACE.test(name));
  return Object.entries(networkInterfaces())
    .sort(([a], [b]) => isVirtual(a) - isVirtual(b))
    .flatMap(([, entries = []]) => entries.map(({ address }) => address))
    .filter((address) => isLocalAddress(address) && !isLoopback(address));
}

export const mayDial = ({ address }: Endpoint, lan: boolean): boolean =>
  lan ? isLocalAddress(address) : isLoopback(address);

/** Without `lan`, it listens on and dials loopback only. */
export function nodeNetwork(lan: boolean): Network {
  return {
    async listen(port, onSocket) {
      const server = createServer((socket) => {
        // A computer may have a public address too, and guests are local.
        if (isLocalAddress(socket.remoteAddress ?? '')) onSocket(rawSocket(socket));
        else socket.destroy();
      });
      await once(server.listen(port, lan ? '0.0.0.0' : LOOPBACK), 'listening');
      // Failing to accept one connection does not end the listener.
      server.on('error', () => {});
      return { port: (server.address() as AddressInfo).port, close: () => server.close() };
    },
    async dial(endpoint, timeoutMs) {
      if (!mayDial(endpoint, lan)) throw new Error(`${endpoint.address} may not be dialled`);
      const socket = connect(endpoint.port, endpoint.address);
      const expiry = setTimeout(() => socket.destroy(new Error('Timed out')), timeoutMs);
      await once(socket, 'connect').finally(() => clearTimeout(expiry));
      return rawSocket(socket);
    },
    async addresses() {
      const addresses = lan ? lanAddresses() : [];
      return addresses.length > 0 ? addresses : [LOOPBACK];
    },
  };
}
