/** How a host is written as an mDNS service, and read back. */
import * as v from 'valibot';
import { dialableAddresses } from './invitation';
import type { FoundHost } from './ports';
import { shortName } from './wire/messages';

// A TXT entry holds 255 bytes, its key included.
const MAX_VALUE_LENGTH = 240;

const record = v.object({
  port: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(65535)),
  addresses: v.optional(v.array(v.string()), []),
  txt: v.object({
    id: v.pipe(v.string(), v.maxLength(64)),
    name: v.optional(v.string()),
    tags: v.optional(v.pipe(v.string(), v.maxLength(MAX_VALUE_LENGTH)), ''),
    at: v.optional(v.string(), ''),
  }),
});

/** iOS reads TXT values as ASCII. */
function escaped(name: string): string {
  let text = '';
  for (const character of name) {
    const longer = text + encodeURIComponent(character);
    if (longer.length > MAX_VALUE_LENGTH) break;
    text = longer;
  }
  return text;
}

/**
 * The service's own name is plain and unique, since responders rename or reject others. The
 * addresses are written out because Android resolves only one, which may be IPv6.
 */
export function advertRecord({ id, name, tags, port, addresses }: FoundHost): {
  name: string;
  port: number;
  txt: Record<string, string>;
} {
  const txt = { id, tags, at: addresses.join(','), ...(name && { name: escaped(name) }) };
  // Each advert is a new service, so that no cache answers with the one before.
  return { name: `toolkit-${id.slice(0, 12)}-${Date.now().toString(36)}`, port, txt };
}

function hostIn(service: unknown): FoundHost[] {
  try {
    const { port, txt, addresses: resolved } = v.parse(record, service);
    const addresses = dialableAddresses([...txt.at.split(','), ...resolved]);
    const name = txt.name ? shortName(decodeURIComponent(txt.name)) : '';
    return addresses.length > 0 ? [{ id: txt.id, name, tags: txt.tags, port, addresses }] : [];
  } catch {
    return [];
  }
}

/** Skips what is not a host of ours at an address that may be dialled. A later record wins. */
export const hostsIn = (services: readonly unknown[]): FoundHost[] => [
  ...new Map(services.flatMap(hostIn).map((host) => [host.id, host])).values(),
];
