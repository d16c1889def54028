/** Sockets and discovery, proxied by the `phone-toolkit serve` that served this page. */
import type { Discovery, Network, RawSocket, Unsubscribe } from '@toolkit/link';
import { joinInScratch } from '@toolkit/link/scratchJoin';
import { PROXY_PATH, proxyInfo, proxyNotice } from '@toolkit/link/socketProxy';
import type { ProxyNotice, ProxyRequest } from '@toolkit/link/socketProxy';
import * as v from 'valibot';

const CLAIM_TIMEOUT_MS = 10_000;

/** Asked for each time, since the token changes when the socket proxy restarts. */
async function fetchProxyInfo(): Promise<v.InferOutput<typeof proxyInfo>> {
  const response = await fetch(`${location.origin}${PROXY_PATH}info`);
  return v.parse(proxyInfo, await response.json());
}

interface ProxyHandlers {
  onNotice?(notice: ProxyNotice, webSocket: WebSocket): void;
  onEnd?(): void;
}

/** It lasts until it is closed, or until the socket proxy ends it. */
function openProxy(proxied: ProxyRequest, handlers: ProxyHandlers): Unsubscribe {
  let webSocket: WebSocket | undefined;
  let isClosed = false;
  fetchProxyInfo().then(
    ({ token }) => {
      if (isClosed) return;
      const query = new URLSearchParams({ token, proxied: JSON.stringify(proxied) });
      const opened = new WebSocket(`ws://${location.host}${PROXY_PATH}?${query.toString()}`);
      webSocket = opened;
      opened.binaryType = 'arraybuffer';
      opened.onclose = () => isClosed || handlers.onEnd?.();
      opened.onmessage = ({ data }) => {
        handlers.onNotice?.(v.parse(proxyNotice, JSON.parse(String(data))), opened);
      };
    },
    () => isClosed || handlers.onEnd?.(),
  );
  return () => {
    isClosed = true;
    webSocket?.close();
  };
}

function rawSocket(webSocket: WebSocket): RawSocket {
  return {
    write(pieces) {
      if (webSocket.readyState === webSocket.OPEN) webSocket.send(joinInScratch(pieces));
    },
    read(onData, onClose) {
      webSocket.onmessage = ({ data }: MessageEvent<ArrayBuffer>) => onData(new Uint8Array(data));
      webSocket.onclose = onClose;
    },
    close: () => webSocket.close(),
  };
}

function proxySocket(proxied: ProxyRequest, timeoutMs: number): Promise<RawSocket> {
  return new Promise((resolve, reject) => {
    const fail = (): void => {
      clearTimeout(expiry);
      closeProxy();
      reject(new Error('The socket proxy could not connect'));
    };
    const expiry = setTimeout(fail, timeoutMs);
    const closeProxy = openProxy(proxied, {
      onNotice(_connected, webSocket) {
        clearTimeout(expiry);
        resolve(rawSocket(webSocket));
      },
      onEnd: fail,
    });
  });
}

export const network: Network = {
  listen: (port, onSocket, onLost) =>
    new Promise((resolve, reject) => {
      let onEnd = (): void => reject(new Error('The socket proxy could not listen'));
      const close = openProxy(
        { service: 'listen', port },
        {
          onNotice(notice) {
            if (notice.notice === 'listening') {
              onEnd = onLost;
              resolve({ port: notice.port, close });
            } else if (notice.notice === 'incoming') {
              const claim = { service: 'accept', socketId: notice.socketId } as const;
              proxySocket(claim, CLAIM_TIMEOUT_MS).then(onSocket, () => {});
            }
          },
          onEnd: () => onEnd(),
        },
      );
    }),
  dial: ({ address, port }, timeoutMs) =>
    proxySocket({ service: 'dial', address, port }, timeoutMs),
  addresses: async () => (await fetchProxyInfo()).addresses,
};

export const discovery: Discovery = {
  advertise: (advert) => openProxy({ service: 'advertise', advert }, {}),
  browse: (onHosts) =>
    openProxy(
      { service: 'browse' },
      { onNotice: (notice) => notice.notice === 'hosts' && onHosts(notice.hosts) },
    ),
};
