import type { Discovery, FoundHost } from '@toolkit/link';
import { advertRecord, hostsIn } from '@toolkit/link/advertRecord';
import { SERVICE_TYPE } from '@toolkit/link/invitation';
import Zeroconf from 'react-native-zeroconf';
import { onReturnFromSuspension } from './suspension';

const SERVICE = [SERVICE_TYPE, 'tcp', 'local.'] as const;

// The native module runs one search at a time, so every browser shares it.
const zeroconf = new Zeroconf();
const browsers = new Set<(hosts: FoundHost[]) => void>();
const withdrawn = new Set<string>();

const hosts = (): FoundHost[] => hostsIn(Object.values(zeroconf.getServices()));

zeroconf.on('update', () => browsers.forEach((onHosts) => onHosts(hosts())));
// Android ignores a withdrawal that comes before the service is registered.
zeroconf.on('published', ({ name }) => {
  if (withdrawn.delete(name)) zeroconf.unpublishService(name);
});

onReturnFromSuspension(() => browsers.size > 0 && zeroconf.scan(...SERVICE));

function publish(host: FoundHost): () => void {
  const { name, port, txt } = advertRecord(host);
  zeroconf.publishService(...SERVICE, name, port, txt);
  return () => {
    withdrawn.add(name);
    zeroconf.unpublishService(name);
  };
}

export const discovery: Discovery = {
  advertise(host) {
    let withdraw = publish(host);
    const suspension = onReturnFromSuspension(() => {
      withdraw();
      withdraw = publish(host);
    });
    return () => {
      suspension.remove();
      withdraw();
    };
  },
  browse(onHosts) {
    const own = (found: FoundHost[]): void => onHosts(found);
    browsers.add(own);
    if (browsers.size === 1) zeroconf.scan(...SERVICE);
    else own(hosts());
    return () => {
      if (browsers.delete(own) && browsers.size === 0) zeroconf.stop();
    };
  },
};
