import { expect, type Page } from '@playwright/test';
import { button, field, text } from './actions';

/** Opens `path`, which shows a Host button, and hosts. Returns the code. */
export async function startHosting(host: Page, path = '/'): Promise<string> {
  await host.goto(path);
  await button(host, 'Host').click();
  return (await host.getByTestId('pairing-code').innerText()).replace(/\D/g, '');
}

export async function joinByCode(guest: Page, code: string, path = '/') {
  await guest.goto(path);
  await button(guest, 'Join').click();
  await field(guest, 'Code').fill(code);
  await button(guest, 'Connect').click();
}

/** Pairs the devices from the screen at `path`, and leaves them all on it. */
export async function pair(path: string, host: Page, ...guests: Page[]) {
  const code = await startHosting(host, path);
  for (const guest of guests) {
    await joinByCode(guest, code, path);
    await expect(text(guest, /^Connected to/)).toBeVisible();
  }
  await expect(text(host, /^Connected to/)).toBeVisible();
  return code;
}
