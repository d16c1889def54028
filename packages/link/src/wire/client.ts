/** The stock Socket.IO client, with a transport over a raw socket. */
import { WebSocket as StockTransport } from 'engine.io-client';
import { Manager } from 'socket.io-client';
import type { Cipher, Clock, Endpoint, Network } from '../ports';
import { upgradeRequest } from './upgrade';
import { RawWebSocket } from './webSocket';
import { Wire } from './wire';

export type ClientSocket = Omit<RawWebSocket, 'isFromPage'>;

const transportOver = (webSocket: ClientSocket, onClose: () => void): typeof StockTransport =>
  class extends StockTransport {
    override createSocket(): ClientSocket {
      webSocket.onOpen = () => this.onOpen();
      webSocket.onClose = () => {
        this.onClose();
        onClose();
      };
      webSocket.onMessage = (data) => {
        // The parser would copy bytes in Node, and lose a view's bounds elsewhere.
        if (typeof data === 'string') this.onData(data);
        else this.onPacket({ type: 'message', data });
      };
      return webSocket;
    }
  };

export async function dialHost(
  { network, cipher, clock }: { network: Network; cipher: Cipher; clock: Clock },
  endpoint: Endpoint,
  timeoutMs: number,
): Promise<Wire> {
  const request = upgradeRequest(cipher.randomBytes(16));
  const webSocket = new RawWebSocket(await network.dial(endpoint, timeoutMs), request);
  return connectOver(webSocket, clock, timeoutMs);
}

export function connectOver(
  webSocket: ClientSocket,
  clock: Clock,
  timeoutMs: number,
): Promise<Wire> {
  return new Promise((resolve, reject) => {
    const cancelExpiry = clock.after(timeoutMs, () => wire.close());
    const transport = transportOver(webSocket, () => {
      cancelExpiry();
      wire.close();
      reject(new Error('No host answered'));
    });
    // Under any other name, the client hangs up when a browser says that the internet is gone.
    const socket = new Manager('ws://localhost', {
      transports: [transport],
      reconnection: false,
      autoConnect: false,
    })
      .timeout(false)
      .socket('/');
    const wire = new Wire({
      // Unconnected, the client would buffer this and keep it.
      emit: (event, ...data) => socket.connected && socket.emit(event, ...data),
      trust: () => webSocket.trust(),
      close: () => webSocket.close(),
    });
    webSocket.onBytes = (count) => wire.onBytes(count);
    socket
      .onAny((event, payload: unknown, bytes: unknown) =>
        wire.receive({ event: String(event), payload, bytes }),
      )
      .on('connect_error', () => wire.close())
      .on('disconnect', () => wire.close())
      .on('connect', () => {
        cancelExpiry();
        resolve(wire);
      })
      .connect();
  });
}
