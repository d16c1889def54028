/** What a host answers to the HTTP request that opens each connection. */
import type { GuestPage } from '../browsers/types';
import { isLocalAddress } from '../invitation';
import { upgradeResponse } from './upgrade';

/** An upgrade for an app or for the served page, or else a whole response. */
export type Answer =
  { head: string; isFromPage: boolean; body?: undefined } | { head: string; body: Uint8Array };

const headerIn = (request: string, name: 'Host' | 'Origin'): string | undefined =>
  new RegExp(`^${name}: *(.*)\\r$`, 'im').exec(request)?.[1];

/** A name in Host would mean that a stranger's domain has been pointed at this device. */
function isOwnHost(host: string, port: number): boolean {
  const [, address = '', given = '80'] = /^([^:]+)(?::(\d+))?$/.exec(host) ?? [];
  return (address === 'localhost' || isLocalAddress(address)) && given === String(port);
}

function response(status: string, headers: string[], body: Uint8Array = new Uint8Array(0)): Answer {
  const lines = [
    `HTTP/1.1 ${status}`,
    ...headers,
    `Content-Length: ${body.length}`,
    'Connection: close',
  ];
  return { head: `${lines.join('\r\n')}\r\n\r\n`, body };
}

const pageResponse = ({ gzippedHtml, policy }: GuestPage, host: string): Answer =>
  response(
    '200 OK',
    [
      'Content-Type: text/html; charset=utf-8',
      'Content-Encoding: gzip',
      `Content-Security-Policy: ${policy}; connect-src ws://${host}`,
      'X-Content-Type-Options: nosniff',
      'Referrer-Policy: same-origin',
      'Cache-Control: no-store',
    ],
    gzippedHtml,
  );

/** Null closes the connection unanswered. A web page always names its origin, and an app never. */
export function answerRequest(request: string, port: number, page?: GuestPage): Answer | null {
  const [host = '', origin] = [headerIn(request, 'Host'), headerIn(request, 'Origin')];
  const upgrade = upgradeResponse(request);
  if (upgrade && origin === undefined) return { head: upgrade, isFromPage: false };
  if (!page || !isOwnHost(host, port)) return null;
  if (origin !== undefined && origin !== `http://${host}`) return null;
  if (upgrade) return { head: upgrade, isFromPage: true };
  return request.startsWith('GET / ') ? pageResponse(page, host) : response('404 Not Found', []);
}
