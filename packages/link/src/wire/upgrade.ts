/** The HTTP exchange that opens a WebSocket (RFC 6455, section 4). */
import { sha1 } from '@noble/hashes/legacy.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

const LINK_PATH = '/phone-toolkit/';
export const SOCKET_TARGET = `${LINK_PATH}?EIO=4&transport=websocket`;
const KEY_SUFFIX = '258EAFA5-E914-47DA-95CA-C5AB0DC85B11';
const UPGRADE = 'Upgrade: websocket\r\nConnection: Upgrade\r\n';

const toBase64 = (bytes: Uint8Array): string => btoa(String.fromCharCode(...bytes));
const keyIn = (head: string): string | undefined =>
  /^Sec-WebSocket-Key: *([\w+/]{22}==)\r$/im.exec(head)?.[1];

const requestWith = (key: string): string =>
  `GET ${SOCKET_TARGET} HTTP/1.1\r\nHost: phone-toolkit\r\n${UPGRADE}` +
  `Sec-WebSocket-Version: 13\r\nSec-WebSocket-Key: ${key}\r\n\r\n`;

export const upgradeRequest = (random16: Uint8Array): string => requestWith(toBase64(random16));

/** Whether this is exactly what a guest of ours opens with. */
export function isOwnUpgradeRequest(head: string): boolean {
  const key = keyIn(head);
  return key !== undefined && head === requestWith(key);
}

function acceptLine(request: string): string | null {
  const key = keyIn(request);
  return key ? `Sec-WebSocket-Accept: ${toBase64(sha1(utf8ToBytes(key + KEY_SUFFIX)))}\r\n` : null;
}

/** Null for any request but one for the link's WebSocket. */
export function upgradeResponse(request: string): string | null {
  const accept = acceptLine(request);
  const isOurs = request.startsWith(`GET ${LINK_PATH}?`);
  return accept && isOurs ? `HTTP/1.1 101 Switching Protocols\r\n${UPGRADE}${accept}\r\n` : null;
}

export const acceptsUpgrade = (request: string, response: string): boolean =>
  response === upgradeResponse(request);
