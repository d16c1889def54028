import { randomBytes, timingSafeEqual } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Duplex } from 'node:stream';
import type { LinkPlatform, RawSocket } from '@toolkit/link';
import {
  PROXY_PATH,
  proxyRequest,
  type ProxyNotice,
  type ProxyRequest,
} from '@toolkit/link/socketProxy';
import { acceptsUpgrade, isOwnUpgradeRequest } from '@toolkit/link/upgrade';
import * as v from 'valibot';
import { WebSocketServer, type WebSocket } from 'ws';

const DIAL_TIMEOUT_MS = 8000;
const CLAIM_TIMEOUT_MS = 10_000;
const MAX_UNCLAIMED = 64;
const MAX_HEAD_BYTES = 1024;
const MAX_BUFFERED_BYTES = 64 * 2 ** 20;

const newToken = (): string => randomBytes(24).toString('hex');
const tell = (page: WebSocket, notice: ProxyNotice): void => page.send(JSON.stringify(notice));

/** Decides what may pass between a page and its socket. */
interface Guard {
  fromPage(pieces: Buffer[]): boolean;
  fromSocket(bytes: Uint8Array): boolean;
}

/** Lets a dialled socket carry the link's opening request, and more only once a host accepts it. */
function handshakeGuard(): Guard {
  let request: string | null = null;
  let response = '';
  let isOpen = false;
  return {
    fromPage(pieces) {
      if (request !== null) return isOpen;
      request = Buffer.concat(pieces).toString('latin1', 0, MAX_HEAD_BYTES);
      return isOwnUpgradeRequest(request);
    },
    fromSocket(bytes) {
      if (isOpen || request === null) return isOpen;
      response += Buffer.from(bytes.subarray(0, MAX_HEAD_BYTES)).toString('latin1');
      const end = response.indexOf('\r\n\r\n');
      if (end < 0) return response.length < MAX_HEAD_BYTES;
      return (isOpen = acceptsUpgrade(request, response.slice(0, end + 4)));
    },
  };
}

function splice(page: WebSocket, socket: RawSocket, guard?: Guard): void {
  if (page.readyState !== page.OPEN) return socket.close();
  tell(page, { notice: 'connected' });
  page.on('close', () => socket.close());
  // A browser splits each large message, and joining it again would copy every byte.
  page.binaryType = 'fragments';
  page.on('message', (message: Buffer | Buffer[]) => {
    const pieces = [message].flat();
    if (guard?.fromPage(pieces) === false) socket.close();
    else socket.write(pieces);
  });
  socket.read(
    (bytes) => {
      if (guard?.fromSocket(bytes) === false || page.bufferedAmount > MAX_BUFFERED_BYTES)
        socket.close();
      else page.send(bytes);
    },
    () => page.close(),
  );
}

/** Proxies sockets and discovery for the served pages. The server has checked Host already. */
export class SocketProxy {
  private readonly token = newToken();
  private readonly pages = new WebSocketServer({ noServer: true, maxPayload: MAX_BUFFERED_BYTES });
  private readonly unclaimed = new Map<string, RawSocket>();

  constructor(private readonly platform: LinkPlatform) {}

  /** No CORS header is set, so a page of another origin cannot read the token. */
  async describe(response: ServerResponse): Promise<void> {
    const addresses = await this.platform.network.addresses();
    response
      .writeHead(200, { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' })
      .end(JSON.stringify({ token: this.token, addresses }));
  }

  upgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void {
    const proxied = this.authorise(request);
    if (!proxied) return void socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
    this.pages.handleUpgrade(request, socket, head, (page) => {
      page.on('error', () => page.terminate());
      this.serveRequest(page, proxied).catch(() => page.close());
    });
  }

  close(): void {
    for (const page of this.pages.clients) page.terminate();
    for (const socket of this.unclaimed.values()) socket.close();
  }

  private authorise({ url = '', headers }: IncomingMessage): ProxyRequest | null {
    try {
      const origin = `http://${headers.host}`;
      const { pathname, searchParams } = new URL(url, origin);
      const token = Buffer.from(searchParams.get('token') ?? '');
      const isOurs = pathname === PROXY_PATH && headers.origin === origin;
      if (!isOurs || !timingSafeEqual(token, Buffer.from(this.token))) return null;
      return v.parse(proxyRequest, JSON.parse(searchParams.get('proxied') ?? ''));
    } catch {
      return null;
    }
  }

  private async serveRequest(page: WebSocket, proxied: ProxyRequest): Promise<void> {
    const { network, discovery } = this.platform;
    switch (proxied.service) {
      case 'dial':
        return splice(page, await network.dial(proxied, DIAL_TIMEOUT_MS), handshakeGuard());
      case 'accept': {
        const socket = this.unclaimed.get(proxied.socketId);
        this.unclaimed.delete(proxied.socketId);
        return socket ? splice(page, socket) : page.close();
      }
      case 'listen': {
        const onSocket = (socket: RawSocket): void => this.announce(page, socket);
        const listener = await network.listen(proxied.port, onSocket, () => page.close());
        if (page.readyState !== page.OPEN) return listener.close();
        page.on('close', () => listener.close());
        return tell(page, { notice: 'listening', port: listener.port });
      }
      case 'advertise':
        return void page.on('close', discovery.advertise(proxied.advert));
      case 'browse':
        return void page.on(
          'close',
          discovery.browse((hosts) => tell(page, { notice: 'hosts', hosts })),
        );
    }
  }

  private announce(page: WebSocket, socket: RawSocket): void {
    if (this.unclaimed.size >= MAX_UNCLAIMED) return socket.close();
    const socketId = newToken();
    this.unclaimed.set(socketId, socket);
    // This timer does not keep the process alive.
    AbortSignal.timeout(CLAIM_TIMEOUT_MS).addEventListener('abort', () => {
      if (this.unclaimed.delete(socketId)) socket.close();
    });
    tell(page, { notice: 'incoming', socketId });
  }
}
