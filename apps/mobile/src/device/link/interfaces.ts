/** Tells a phone's network interfaces apart by their names. */

export interface NamedAddress {
  name: string;
  address: string;
}

const HOTSPOT = /^(ap|swlan|softap|bridge)/;
const WIFI = /^(wlan|en0)/;
// Carriers hand out private addresses too, but no guest can reach them.
const MOBILE_DATA = /^(v4-)?(rmnet|ccmni|pdp_ip|seth)/;

const rank = ({ name }: NamedAddress): number => (WIFI.test(name) || HOTSPOT.test(name) ? 0 : 1);
const subnetOf = (address: string): string => address.slice(0, address.lastIndexOf('.'));

/** The addresses to offer guests, Wi-Fi and hotspot first. */
export const hostingAddresses = (own: readonly NamedAddress[]): string[] =>
  own
    .filter(({ name }) => !MOBILE_DATA.test(name))
    .sort((a, b) => rank(a) - rank(b))
    .map(({ address }) => address);

/** False for a peer on this phone's own hotspot or cable, which a socket tied to Wi-Fi would miss. */
export function isOverWifi(peer: string, own: readonly NamedAddress[]): boolean {
  const beside = own.find(({ address }) => subnetOf(address) === subnetOf(peer));
  return !peer.startsWith('127.') && (!beside || beside.name === 'wlan0');
}
