import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { button, shoot } from './support/actions';
import { addSensors, tilesOf, WELL_EQUIPPED } from './support/everyTool';
import { countResources } from './support/resources';
import { expect, test } from './support/test';

const GROUPS = { Connect: 8, Sensors: 18, Camera: 13, Create: 5, Audio: 7, Office: 8 };
const NOT_IN_A_BROWSER = ['IR remote', 'Room temperature', 'Humidity', 'Pressure', 'Steps'];
/** A leak shows by the second opening. REOPENINGS=20 is the long check. */
const REOPENINGS = Number(process.env.REOPENINGS ?? 2);
/** Words from inside pdf-lib, pdf.js, bwip-js and any loader of WebAssembly. */
const HEAVY_LIBRARIES = /startxref|bwipp\.|WebAssembly\.instantiate/;

async function seriousFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
    );
}

// The fixtures fail the test for any uncaught error, and for any request that would leave the device.
for (const [group, count] of Object.entries(GROUPS)) {
  test(`every ${group} tool opens, passes axe, sends nothing out and leaves nothing behind`, async ({
    newDevice,
  }) => {
    test.setTimeout(120_000 + count * REOPENINGS * 5000);
    const page = await newDevice(WELL_EQUIPPED);
    const held = await countResources(page);
    await addSensors(page);
    await page.goto('/');
    await expect.soft(tilesOf(page, group)).toHaveCount(count);

    for (const tile of await tilesOf(page, group).all()) {
      const [title, missing] = (await tile.getAttribute('aria-label')).split(',');
      expect.soft(Boolean(missing), title).toBe(NOT_IN_A_BROWSER.includes(title));
      const visit = async (meanwhile = async () => {}) => {
        await tile.click();
        await expect(page.getByTestId('loading-screen')).toHaveCount(0);
        await meanwhile();
        await button(page, 'Back').click();
      };
      await visit(async () => {
        await expect(
          page.getByRole('progressbar', { name: /Starting|Loading|permission/ }),
        ).toHaveCount(0);
        await expect(page.getByText('This tool stopped')).toHaveCount(0);
        expect.soft(await seriousFaults(page), title).toEqual([]);
        await shoot(page, `tool-${page.url().split('/tool/')[1].split(/[/?]/)[0]}`);
      });
      // Libraries add a few listeners for good when they first load.
      const { listeners } = await held();
      for (let turn = 0; turn < REOPENINGS; turn++) await visit();
      const idle = {
        timers: 0,
        frames: 0,
        watches: 0,
        sensors: 0,
        tracks: 0,
        wakeLocks: 0,
        runningAudio: 0,
      };
      await expect
        .configure({ soft: true })
        .poll(held, { message: title, intervals: [50, 200] })
        .toMatchObject(idle);
      expect.soft((await held()).listeners, title).toBeLessThanOrEqual(listeners);
    }
  });
}

test('the frame passes axe in the dark', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  for (const path of [
    '/',
    '/connect',
    '/join',
    '/settings',
    '/settings/privacy',
    '/settings/licences',
  ]) {
    await page.goto(path);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.getByTestId('loading-screen')).toHaveCount(0);
    expect.soft(await seriousFaults(page), path).toEqual([]);
    expect(await page.evaluate('document.body.scrollHeight - innerHeight')).toBe(0);
  }
});

test('Home loads no WebAssembly, PDF or barcode library', async ({ page }) => {
  const urls = [];
  page.on('response', (response) => urls.push(response.url()));
  await page.goto('/', { waitUntil: 'networkidle' });
  await expect(button(page, 'BMI')).toBeVisible();
  expect(urls.filter((url) => url.endsWith('.wasm'))).toEqual([]);
  const scripts = urls.filter((url) => url.endsWith('.js'));
  expect(scripts.length).toBeGreaterThan(0);
  for (const url of scripts) {
    const code = await (await page.request.get(url)).text();
    expect(HEAVY_LIBRARIES.exec(code)?.[0], url).toBeUndefined();
  }
});
