import { Signal } from './observable';
import type { Discovery, FoundHost } from './ports';

/** Discovery within one process: a list, with no multicast. */
export function createLocalDiscovery(): Discovery {
  const hosts = new Set<FoundHost>();
  const changes = new Signal<[FoundHost[]]>();
  return {
    advertise(host) {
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
