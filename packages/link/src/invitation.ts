/** Builds and reads the link in the host's QR, and holds the rules on what may be dialled. */
import { LinkError } from './errors';
import type { Endpoint } from './ports';

export interface Invitation {
  /** Six digits. */
  code: string;
  port: number;
  /** Every address the host may be reached at, likeliest first. */
  addresses: string[];
}

/** The mDNS service is `_phonetoolkit._tcp`, and the app link's scheme is the same word. */
export const SERVICE_TYPE = 'phonetoolkit';
const MAX_ADDRESSES = 8;

// No leading zeros: some resolvers read those as octal, which would dodge the checks below.
const OCTET = '(?:25[0-5]|2[0-4]\\d|1\\d\\d|[1-9]?\\d)';
const IPV4 = new RegExp(`^${OCTET}(?:\\.${OCTET}){3}$`);
const LOCAL = /^(?:10|127|192\.168|169\.254|172\.(?:1[6-9]|2\d|3[01]))\./;
const LINK = new RegExp(`^${SERVICE_TYPE}:///?join/?\\?([^#]{1,1000})`, 'i');

/** Whether this is a private, link-local or loopback IPv4 address. Nothing else is dialled. */
export const isLocalAddress = (address: string): boolean =>
  IPV4.test(address) && LOCAL.test(address);

export const isLoopback = (address: string): boolean =>
  IPV4.test(address) && address.startsWith('127.');

export const dialableAddresses = (addresses: readonly string[]): string[] =>
  [...new Set(addresses)].filter(isLocalAddress).slice(0, MAX_ADDRESSES);

export const endpointsOf = ({ addresses, port }: Omit<Invitation, 'code'>): Endpoint[] =>
  dialableAddresses(addresses).map((address) => ({ address, port }));

/** Reads a code as people type it, with spaces or hyphens. Null unless it has six digits. */
export function parseCode(text: string): string | null {
  const digits = text.normalize('NFKC').replace(/[\s-]/g, '');
  return /^\d{6}$/.test(digits) ? digits : null;
}

function parsePort(text: string): number | null {
  const port = /^\d{1,5}$/.test(text) ? Number(text) : 0;
  return port >= 1 && port <= 65535 ? port : null;
}

/** Reads a typed `ADDRESS:PORT`. Throws a LinkError: `bad-address` or `not-local`. */
export function parseEndpoint(text: string): Endpoint {
  const [host = '', portText = '', ...rest] = text.split(':').map((part) => part.trim());
  const address = host.toLowerCase() === 'localhost' ? '127.0.0.1' : host;
  const port = parsePort(portText);
  if (port === null || rest.length > 0 || !IPV4.test(address)) throw new LinkError('bad-address');
  if (!isLocalAddress(address)) throw new LinkError('not-local');
  return { address, port };
}

export const invitationLink = ({ code, port, addresses }: Invitation): string =>
  `${SERVICE_TYPE}://join?code=${code}&port=${port}&at=${addresses.join(',')}`;

/** For a browser. A fragment is never sent, so the code stays off the network. */
export const pageUrl = ({ code, port, addresses }: Invitation): string =>
  `http://${addresses[0]}:${port}/#${code}`;

/** Reads the link's query, as a router hands it over. Throws `bad-link` or `not-local`. */
export function parseInvitationQuery(query: Readonly<Record<string, unknown>>): Invitation {
  const text = (name: string): string => (typeof query[name] === 'string' ? query[name] : '');
  const code = parseCode(text('code'));
  const port = parsePort(text('port'));
  if (code === null || port === null) throw new LinkError('bad-link');
  const addresses = dialableAddresses(text('at').split(','));
  if (addresses.length === 0) throw new LinkError(text('at') ? 'not-local' : 'unreachable');
  return { code, port, addresses };
}

/** Reads a scanned QR. Throws a LinkError that says what is wrong with it. */
export function parseInvitationLink(text: string): Invitation {
  const query = LINK.exec(text.trim())?.[1];
  if (query === undefined) throw new LinkError('bad-link');
  return parseInvitationQuery(Object.fromEntries(new URLSearchParams(query)));
}
