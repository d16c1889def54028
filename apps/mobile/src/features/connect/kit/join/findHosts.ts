import type { FoundHost, Link } from '@toolkit/link';
import { sleep } from '@/core/async';

const GIVE_UP_MS = 5000;
/** Other hosts on the network answer within this time of the first. */
const SETTLE_MS = 400;

/** The hosts on the network, for a typed code. It starts looking while the code is typed. */
export function watchHosts(link: Link): { hosts: () => Promise<FoundHost[]>; stop: () => void } {
  let found: FoundHost[] = [];
  let firstSeenAt = Infinity;
  let wake: (() => void) | undefined;
  const stop = link.findHosts((hosts) => {
    found = hosts;
    if (hosts.length === 0) return;
    firstSeenAt = Math.min(firstSeenAt, Date.now());
    wake?.();
  });

  return {
    stop,
    async hosts() {
      if (found.length === 0)
        await Promise.race([sleep(GIVE_UP_MS), new Promise<void>((resolve) => (wake = resolve))]);
      if (found.length > 0) await sleep(Math.max(0, firstSeenAt + SETTLE_MS - Date.now()));
      return found;
    },
  };
}
