import { readFile } from 'node:fs/promises';
import type { FileChooser, Locator, Page } from '@playwright/test';

export { shoot } from './screenshots';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string | RegExp) =>
  page.getByRole('textbox', { name, exact: true });
/** Screens lower in the stack stay in the page, so these look only at what is visible. */
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true });
export const reading = (page: Page) => page.getByTestId('reading').filter({ visible: true });
export const stat = (page: Page, label: string) =>
  page.getByTestId(`stat-${label}`).filter({ visible: true });

export async function downloadFrom(page: Page, action: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export async function pickWith(
  page: Page,
  action: () => Promise<unknown>,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), action()]);
  await chooser.setFiles(files);
}

/** Two taps at one place, whatever lies there by the second. The gap is stamped, so load cannot stretch it. */
export async function doubleTap(target: Locator, gapMs = 180) {
  await target.click({ trial: true });
  const box = (await target.boundingBox())!;
  const session = await target.page().context().newCDPSession(target.page());
  const at = {
    x: box.x + box.width / 2,
    y: box.y + box.height / 2,
    button: 'left',
    clickCount: 1,
  } as const;
  const startS = Date.now() / 1000;
  for (const timestamp of [startS, startS + gapMs / 1000]) {
    await session.send('Input.dispatchMouseEvent', { type: 'mousePressed', ...at, timestamp });
    await session.send('Input.dispatchMouseEvent', { type: 'mouseReleased', ...at, timestamp });
    await target.page().waitForTimeout(gapMs);
  }
  await session.detach();
}
