import type { Discovery } from '@toolkit/link';
import { advertRecord, hostsIn } from '@toolkit/link/advertRecord';
import { SERVICE_TYPE } from '@toolkit/link/invitation';
import { Bonjour } from 'bonjour-service';

// Discovery is best effort: a typed address works without it.
const openResponder = (): Bonjour => new Bonjour({}, () => {});

export const mdns: Discovery = {
  advertise(advert) {
    const responder = openResponder();
    const record = advertRecord(advert);
    const host = `${record.name}.local`;
    responder.publish({ ...record, type: SERVICE_TYPE, host, disableIPv6: true, probe: false });
    return () => responder.unpublishAll(() => responder.destroy());
  },
  browse(onHosts) {
    const responder = openResponder();
    const browser = responder.find({ type: SERVICE_TYPE });
    const report = (): void => onHosts(hostsIn(browser.services));
    browser.on('up', report).on('down', report);
    // The library asks once, and multicast gets lost.
    const asking = setInterval(() => browser.update(), 2000);
    return () => {
      clearInterval(asking);
      browser.stop();
      responder.destroy();
    };
  },
};
