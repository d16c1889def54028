/** Sockets and discovery, borrowed from the `phone-toolkit serve` that served this page. */
import { concatBytes } from '@noble/hashes/utils.js';
import type { Discovery, Network, RawSocket, Unsubscribe } from '@toolkit/link';
import { LENDER_PATH, lenderInfo, loanNotice } from '@toolkit/link/lender';
import type { LoanNotice, LoanRequest } from '@toolkit/link/lender';
import * as v from 'valibot';

const CLAIM_TIMEOUT_MS = 10_000;

/** Asked for each time, since the token changes when the lender restarts. */
async function askLender(): Promise<v.InferOutput<typeof lenderInfo>> {
  const response = await fetch(`${location.origin}${LENDER_PATH}info`);
  return v.parse(lenderInfo, await response.json());
}

interface Borrower {
  onNotice?(notice: LoanNotice, webSocket: WebSocket): void;
  onEnd?(): void;
}

/** The loan lasts until it is returned, or until the lender ends it. */
function borrow(loan: LoanRequest, borrower: Borrower): Unsubscribe {
  let webSocket: WebSocket | undefined;
  let isReturned = false;
  askLender().then(
    ({ token }) => {
      if (isReturned) return;
      const query = new URLSearchParams({ token, loan: JSON.stringify(loan) });
      const opened = new WebSocket(`ws://${location.host}${LENDER_PATH}?${query.toString()}`);
      webSocket = opened;
      opened.binaryType = 'arraybuffer';
      opened.onclose = () => isReturned || borrower.onEnd?.();
      opened.onmessage = ({ data }) => {
        borrower.onNotice?.(v.parse(loanNotice, JSON.parse(String(data))), opened);
      };
    },
    () => isReturned || borrower.onEnd?.(),
  );
  return () => {
    isReturned = true;
    webSocket?.close();
  };
}

function rawSocket(webSocket: WebSocket): RawSocket {
  return {
    write(pieces) {
      if (webSocket.readyState === webSocket.OPEN) webSocket.send(concatBytes(...pieces));
    },
    read(onData, onClose) {
      webSocket.onmessage = ({ data }: MessageEvent<ArrayBuffer>) => onData(new Uint8Array(data));
      webSocket.onclose = onClose;
    },
    close: () => webSocket.close(),
  };
}

function borrowSocket(loan: LoanRequest, timeoutMs: number): Promise<RawSocket> {
  return new Promise((resolve, reject) => {
    const fail = (): void => {
      clearTimeout(expiry);
      giveBack();
      reject(new Error('The lender could not connect'));
    };
    const expiry = setTimeout(fail, timeoutMs);
    const giveBack = borrow(loan, {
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
      let onEnd = (): void => reject(new Error('The lender could not listen'));
      const close = borrow(
        { service: 'listen', port },
        {
          onNotice(notice) {
            if (notice.notice === 'listening') {
              onEnd = onLost;
              resolve({ port: notice.port, close });
            } else if (notice.notice === 'incoming') {
              const claim = { service: 'accept', socketId: notice.socketId } as const;
              borrowSocket(claim, CLAIM_TIMEOUT_MS).then(onSocket, () => {});
            }
          },
          onEnd: () => onEnd(),
        },
      );
    }),
  dial: ({ address, port }, timeoutMs) =>
    borrowSocket({ service: 'dial', address, port }, timeoutMs),
  addresses: async () => (await askLender()).addresses,
};

export const discovery: Discovery = {
  advertise: (advert) => borrow({ service: 'advertise', advert }, {}),
  browse: (onHosts) =>
    borrow(
      { service: 'browse' },
      { onNotice: (notice) => notice.notice === 'hosts' && onHosts(notice.hosts) },
    ),
};
