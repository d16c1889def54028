import { concatBytes } from '@noble/hashes/utils.js';
import type { Endpoint, Network, RawSocket } from '@toolkit/link';
import { isLocalAddress } from '@toolkit/link/invitation';
import { Platform } from 'react-native';
import TcpSocket from 'react-native-tcp-socket';
import { hardware } from '../hardware';
import { mayUseLocalNetwork } from '../permissions/localNetwork';
import { hostingAddresses, isOverWifi } from './interfaces';
import { onReturnFromSuspension } from './suspension';

type Socket = InstanceType<typeof TcpSocket.Socket>;

// The link's window keeps far below this, so a peer that lets it build up is not reading.
const MAX_UNSENT_BYTES = 32 * 2 ** 20;

function rawSocket(socket: Socket): RawSocket {
  let unsent = 0;
  socket.setNoDelay(true);
  return {
    write(pieces) {
      if (unsent > MAX_UNSENT_BYTES) socket.destroy();
      if (socket.destroyed) return;
      const bytes = concatBytes(...pieces);
      const { length } = bytes;
      unsent += length;
      socket.write(bytes, undefined, () => (unsent -= length));
    },
    read(onData, onClose) {
      socket.on('data', (bytes) => typeof bytes !== 'string' && onData(bytes));
      // After an error, Android may send no close.
      socket.on('error', onClose).on('close', onClose);
    },
    close: () => socket.destroy(),
    xorWords: (words, key) => hardware().xorWords(words, key),
  };
}

function connect({ address, port }: Endpoint, timeoutMs: number, via?: 'wifi'): Promise<RawSocket> {
  return new Promise((resolve, reject) => {
    const options = {
      host: address,
      port,
      connectTimeout: timeoutMs,
      ...(via && { interface: via }),
    };
    const socket = TcpSocket.createConnection(options, () => resolve(rawSocket(socket)));
    // The library's errors are bare strings.
    socket.on('error', (error) => reject(new Error(String(error))));
    socket.on('close', () => reject(new Error('Closed while connecting')));
  });
}

/** iOS fails a dial at once, for want of a route, while its Local Network question is showing. */
async function connectOnceAllowed(endpoint: Endpoint, timeoutMs: number): Promise<RawSocket> {
  try {
    return await connect(endpoint, timeoutMs);
  } catch (error) {
    if (!String(error).includes('No route to host') || !(await mayUseLocalNetwork(true)))
      throw error;
    return connect(endpoint, timeoutMs);
  }
}

export const network: Network = {
  listen: (port, onSocket, onLost) =>
    new Promise((resolve, reject) => {
      const server = TcpSocket.createServer((socket) => {
        // The listener is on mobile data too, and guests are local.
        if (isLocalAddress(socket.remoteAddress ?? '')) onSocket(rawSocket(socket));
        else socket.destroy();
      });
      server.on('error', (error) => reject(new Error(String(error))));
      server.listen({ port, host: '0.0.0.0', reuseAddress: true }, () => {
        let isOpen = true;
        const close = (): void => {
          // Closing twice throws in Android's native code, and an error has closed it once.
          if (isOpen && server.listening) server.close();
          isOpen = false;
          suspension.remove();
        };
        const lose = (): void => {
          if (!isOpen) return;
          close();
          onLost();
        };
        const suspension = onReturnFromSuspension(lose);
        server.on('error', lose);
        resolve({ port: server.address()?.port ?? port, close });
      });
    }),

  async dial(endpoint, timeoutMs) {
    if (Platform.OS === 'ios') return connectOnceAllowed(endpoint, timeoutMs);
    // Android sends traffic over mobile data when its Wi-Fi has no internet, unless told not to.
    const isTied = isOverWifi(endpoint.address, hardware().networkAddresses());
    if (!isTied) return connect(endpoint, timeoutMs);
    return connect(endpoint, timeoutMs, 'wifi').catch((error: unknown) => {
      // No Wi-Fi to tie it to: on some phones, wlan0 is the hotspot.
      if (String(error).includes('Interface wifi unreachable')) return connect(endpoint, timeoutMs);
      throw error;
    });
  },

  addresses: async () => hostingAddresses(hardware().networkAddresses()),
};
