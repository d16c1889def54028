/** How an advert is written as an mDNS service, and read back. */
import * as v from 'valibot';
import { dialableAddresses } from './invitation';
import type { Advert, FoundHost } from './ports';

// A TXT entry holds 255 bytes, and a character takes at most four.
const MAX_NAME_CHARACTERS = 60;

const record = v.object({
  port: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(65535)),
  addresses: v.array(v.string()),
  txt: v.object({ id: v.pipe(v.string(), v.maxLength(64)), name: v.string() }),
});

const shortened = (name: string): string => [...name].slice(0, MAX_NAME_CHARACTERS).join('');

/** The service's own name is plain and unique, since responders rename or reject others. */
export const advertRecord = ({
  id,
  name,
  port,
}: Advert): {
  name: string;
  port: number;
  txt: Record<string, string>;
} => ({ name: `toolkit-${id.slice(0, 12)}-${port}`, port, txt: { id, name: shortened(name) } });

/** Skips what is not a host of ours at an address that may be dialled. */
export function hostsIn(services: Iterable<unknown>): FoundHost[] {
  const hosts = new Map<string, FoundHost>();
  for (const service of services) {
    const parsed = v.safeParse(record, service);
    if (!parsed.success) continue;
    const { port, txt } = parsed.output;
    const addresses = dialableAddresses(parsed.output.addresses);
    if (addresses.length)
      hosts.set(txt.id, { id: txt.id, name: shortened(txt.name), port, addresses });
  }
  return [...hosts.values()];
}
