import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { launchBrowser, openPhone, serveApp, type Feeds } from '../../e2e/support/browser';
import { APP, run } from './run';

/** Drives the exported web app, which is built first if there is none. */
export async function withApp(work: (page: Page) => Promise<void>, feeds?: Feeds): Promise<void> {
  if (!existsSync(path.join(APP, 'dist/index.html'))) run('npm', ['run', 'build:web']);
  const [server, browser] = await Promise.all([serveApp(), launchBrowser(feeds)]);
  try {
    await work(
      await openPhone(browser, server.addresses[0], {
        permissions: ['camera', 'clipboard-read', 'clipboard-write'],
      }),
    );
  } finally {
    await browser.close();
    await server.close();
  }
}

/** Presses a button that opens the picker, chooses files, and waits until the button is free. */
export async function pickFiles(page: Page, label: string, files: string[]): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: label }).click(),
  ]);
  await chooser.setFiles(files);
  await page.locator('[aria-busy=true]').waitFor({ state: 'detached' });
}

/** What Code scanner, which must be showing, reads in an image. */
export async function scanImage(page: Page, file: string): Promise<string[]> {
  await pickFiles(page, 'Pick image', [file]);
  // The result before stays when there is no code.
  if (await page.getByText(/^No code was found/).isVisible()) await page.reload();
  if (!(await page.getByText(/^(Contact|Wi-Fi) · /).isVisible())) {
    return page.getByTestId('code-text').allTextContents();
  }
  await page.getByRole('button', { name: 'Copy', exact: true }).click();
  await page.locator('[aria-busy=true]').waitFor({ state: 'detached' });
  return [await page.evaluate(() => navigator.clipboard.readText())];
}

/** What Text recognition, which must be showing, reads in an image. */
export async function recogniseImage(page: Page, file: string): Promise<string> {
  await pickFiles(page, 'Pick image', [file]);
  await page.getByRole('progressbar').waitFor({ state: 'detached', timeout: 120_000 });
  return (await page.getByTestId('recognised-text').allTextContents()).join('');
}

/** Starts a scan in Document scanner with these photos, and waits until they are all in. */
export async function importPages(page: Page, files: string[]): Promise<void> {
  await page.goto(`/tool/document-scanner/scan?item=${randomUUID()}`);
  await pickFiles(page, 'Import', files);
  await page
    .getByRole('button', { name: 'Export PDF', disabled: false })
    .waitFor({ timeout: 180_000 });
}
