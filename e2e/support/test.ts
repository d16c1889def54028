import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { createSwitchableNetwork } from '../../apps/desktop/src/testing/outage';
import { launchBrowser, openPhone, serveApp, type Feeds } from './browser';
import { undeclaredFolders } from './declaredFolders';

export { expect };

type DeviceOptions = Feeds & BrowserContextOptions & { second?: boolean };

/** Collects uncaught errors, and requests for anything but this computer. */
function watch(page: Page, faults: string[]) {
  page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
  return page.context().route(
    (url) => /^https?:$/.test(url.protocol) && !['127.0.0.1', 'localhost'].includes(url.hostname),
    (route) => {
      faults.push(`A request tried to leave the device: ${route.request().url()}`);
      return route.abort();
    },
  );
}

export const test = base.extend<
  { faults: string[]; newDevice: (options?: DeviceOptions) => Promise<Page> },
  { wifi: ReturnType<typeof createSwitchableNetwork>; server: Awaited<ReturnType<typeof serveApp>> }
>({
  /** The network between the devices, which a test can cut. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures from this pattern
  wifi: [({}, provide) => provide(createSwitchableNetwork()), { scope: 'worker' }],
  server: [
    async ({ wifi }, provide) => {
      const server = await serveApp(wifi.network);
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.addresses[0]),
  // eslint-disable-next-line no-empty-pattern -- as above
  faults: async ({}, provide) => {
    const faults: string[] = [];
    await provide(faults);
    expect(faults).toEqual([]);
  },
  page: async ({ page, faults }, provide) => {
    await watch(page, faults);
    await provide(page);
    faults.push(...(await undeclaredFolders(page)));
  },
  /** Another device. One with a camera or microphone gets a browser of its own, and is granted both. */
  newDevice: async ({ browser, server, faults }, provide) => {
    const opened: { close: () => Promise<void> }[] = [];
    const pages: Page[] = [];
    await provide(async ({ camera, microphone, args, second, ...options } = {}) => {
      const own =
        camera || microphone || args
          ? await launchBrowser({ camera, microphone, args })
          : undefined;
      const permissions = own ? ['camera', 'microphone'] : [];
      const page = await openPhone(own ?? browser, server.addresses[second ? 1 : 0], {
        permissions,
        ...options,
      });
      opened.push(own ?? page.context());
      pages.push(page);
      await watch(page, faults);
      return page;
    });
    for (const page of pages) faults.push(...(await undeclaredFolders(page)));
    await Promise.all(opened.map((each) => each.close()));
  },
});
