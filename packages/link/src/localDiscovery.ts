import { Signal } from './observable';
import type { Advert, Discovery, FoundHost } from './ports';

/** Discovery within one process: a list, with no multicast. */
export function createLocalDiscovery(addressesOf: (advert: Advert) => string[]): Discovery {
  const hosts = new Set<FoundHost>();
  const changes = new Signal<[FoundHost[]]>();
  return {
    advertise(advert) {
      const host = { ...advert, addresses: addressesOf(advert) };
      hosts.add(host);
      changes.emit([...hosts]);
      return () => {
        if (hosts.delete(host)) changes.emit([...hosts]);
      };
    },
    browse(onHosts) {
      onHosts([...hosts]);
      return changes.subscribe(onHosts);
    },
  };
}
