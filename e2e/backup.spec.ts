import { randomBytes } from 'node:crypto';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { button, downloadFrom, field, pickWith, shoot, text } from './support/actions';
import { pair } from './support/pairing';
import { expect, test } from './support/test';

const SAMPLE = path.join(__dirname, '../contracts/stored/v2/backups/plain.tar');
const VAULT_PASSWORD = 'format one';

async function press(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await button(page, name).click();
}

const choose = (page: Page, file) => pickWith(page, () => press(page, /^Choose a/), file);

async function restoreSample(page: Page) {
  await page.goto('/');
  await press(page, 'Settings', 'Restore');
  await choose(page, SAMPLE);
  await expect(text(page, /^From Old phone/)).toBeVisible();
  await press(page, 'Restore', 'Done');
}

async function unlockVault(page: Page) {
  await page.goto('/tool/vault');
  await field(page, 'Password').fill(VAULT_PASSWORD);
  await press(page, 'Unlock');
  await expect(button(page, 'Чай.jpg')).toBeVisible({ timeout: 30_000 });
}

test('an encrypted backup restores on another device, and ends the reminder', async ({
  page,
  newDevice,
}) => {
  await restoreSample(page);
  await shoot(page, 'settings');
  await page.goto('/');
  await expect(text(page, 'This browser may clear your data')).toBeVisible();
  await shoot(page, 'home-reminder');
  await press(page, 'Back up');
  await field(page, /^Vault password/).fill(VAULT_PASSWORD);
  for (const name of ['Backup password', 'Repeat password'])
    await field(page, name).fill('for the drawer');
  await shoot(page, 'backup');
  const { name, bytes } = await downloadFrom(page, () => press(page, 'Back up'));
  await shoot(page, 'backup-done');
  await press(page, 'Done');
  await expect(text(page, /may clear/)).toBeHidden();
  await press(page, 'Settings');
  await expect(text(page, /^Last backup: /)).toBeVisible();

  const other = await newDevice();
  await other.goto('/settings/restore');
  await choose(other, { name, mimeType: 'text/plain', buffer: Buffer.from('a letter') });
  await expect(text(other, 'This file is not a Toolkit backup.')).toBeVisible();
  await choose(other, { name, mimeType: 'application/octet-stream', buffer: bytes });
  await field(other, 'Backup password').fill('a guess');
  await press(other, 'Open');
  await expect(text(other, 'Wrong password')).toBeVisible();
  await shoot(other, 'restore-password');
  await field(other, 'Backup password').fill('for the drawer');
  await expect(text(other, 'Wrong password')).toBeHidden();
  await press(other, 'Open');
  await other.getByRole('switch', { name: 'Music' }).click();
  await shoot(other, 'restore');
  await press(other, 'Restore');
  await expect(text(other, /^\d+ items added/)).toBeVisible();
  await expect(text(other, 'Music')).toBeHidden();
  await shoot(other, 'restore-done');
  await unlockVault(other);
});

test('a move to a new phone carries on after an outage', async ({ page, newDevice, wifi }) => {
  await restoreSample(page);
  const fresh = await newDevice({ second: true });
  await pair('/settings/move', page, fresh);
  await shoot(page, 'move');
  await press(page, 'The old one');
  await press(fresh, 'Accept');
  await field(page, /^Vault password/).fill(VAULT_PASSWORD);
  await shoot(page, 'move-choose');
  await press(page, 'Send');
  await button(fresh, 'Copy to this phone').waitFor();
  const cut = wifi.switchOffAfter(2000);
  await press(fresh, 'Copy to this phone');
  await cut;
  await expect(text(fresh, /^Reconnecting to/).first())
    .toBeVisible({ timeout: 20_000 })
    .finally(wifi.switchOn);
  await shoot(page, 'move-copying');
  for (const phone of [page, fresh])
    await expect(text(phone, /^\d\d items added/)).toBeVisible({ timeout: 30_000 });
  await shoot(page, 'move-done');
  await fresh.goto('/tool/notes');
  await expect(button(fresh, /^todo/)).toBeVisible();
});

test('what is deleted comes back after a relaunch, or goes for good', async ({ page }) => {
  await restoreSample(page);
  await page.goto('/tool/music-player');
  await press(page, /^Remove /);
  await expect(text(page, 'Track deleted')).toBeVisible();
  await page.goto('/tool/notes');
  await press(page, /^todo/, 'Delete');
  await expect(text(page, 'Note deleted')).toBeVisible();
  await page.goto('/settings');
  await press(page, /^Recently deleted/);
  await shoot(page, 'deleted');
  await press(page, /^todo/);
  await page.getByRole('dialog').getByRole('button', { name: 'Restore' }).click();
  await press(page, 'Delete all now', 'Delete for good');
  await expect(text(page, 'Nothing was deleted lately')).toBeVisible();
  await page.goto('/tool/notes');
  await expect(button(page, /^todo/)).toBeVisible();
});

test('with storage full, the vault opens, and exporting and deleting work', async ({
  page,
  baseURL,
}) => {
  await restoreSample(page);
  await unlockVault(page);
  const film = { name: 'film.mp4', mimeType: 'video/mp4', buffer: randomBytes(3e6) };
  await press(page, 'Import');
  await pickWith(page, () => press(page, 'Photos and videos'), film);
  await expect(button(page, film.name)).toBeVisible();
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', {
    origin: new URL(baseURL).origin,
    quotaSize: 1,
  });
  // Chromium goes on trusting the quota that it last read for IndexedDB.
  await page.addInitScript(
    `IDBObjectStore.prototype.put = () => { throw new DOMException('', 'QuotaExceededError'); }`,
  );

  await unlockVault(page);
  await press(page, film.name);
  expect((await downloadFrom(page, () => press(page, 'Export'))).bytes.equals(film.buffer)).toBe(
    true,
  );
  await page.goto('/tool/notes');
  await press(page, /^todo/);
  expect(String((await downloadFrom(page, () => press(page, 'Export'))).bytes)).toBe('Чай\n- milk');
  await press(page, 'Delete', 'Delete for good');
  await expect(text(page, 'No notes yet')).toBeVisible();
});
