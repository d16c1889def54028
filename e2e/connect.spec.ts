import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import type { Page } from '@playwright/test';
import { ROOT } from '../scripts/lib/run';
import { button, field, pickWith, shoot, text } from './support/actions';
import { pictureFeed } from './support/cameraFeed';
import { joinByCode, pair, startHosting } from './support/pairing';
import { expect, test } from './support/test';
import { saveReceived, send, sha256, smallFile, TRANSFER, writeFile } from './support/transfers';

const COMMAND = path.join(ROOT, 'apps/desktop/bin/phone-toolkit.js');

test.describe('a 200 MB file', () => {
  test.setTimeout(240_000);

  async function sendLargeFile(host: Page, guest: Page, meanwhile: () => Promise<void>) {
    const content = randomBytes(200_000_000);
    await pair(TRANSFER, host, guest);
    await send(host, writeFile('Wedding.mov', content));
    await Promise.all([meanwhile(), button(guest, 'Accept').click()]);
    for (const page of [host, guest])
      await expect(text(page, /^Verified · 200 MB/)).toBeVisible({ timeout: 180_000 });
    expect(sha256((await saveReceived(guest, /^Wedding\.mov/)).bytes)).toBe(sha256(content));
  }

  test('acceptance 3: the guest types the code, both show connected, and it arrives with a matching checksum', async ({
    page,
    newDevice,
  }) => {
    await sendLargeFile(page, await newDevice({ second: true }), () =>
      expect(page.getByRole('progressbar').first()).toBeVisible(),
    );
  });

  test('acceptance 4: it resumes from its offset after Wi-Fi is off for 5 s', async ({
    page,
    newDevice,
    wifi,
  }) => {
    const before = wifi.bytesCarried();
    await sendLargeFile(page, await newDevice({ second: true }), async () => {
      await wifi.switchOffAfter(120_000_000);
      await shoot(page, 'transfer');
      await new Promise((resolve) => setTimeout(resolve, 5000));
      wifi.switchOn();
    });
    expect(wifi.bytesCarried() - before).toBeLessThan(240_000_000);
  });
});

test('a wrong code and an unreachable host get different messages', async ({ page, newDevice }) => {
  const guest = await newDevice({ second: true });
  const code = await startHosting(page);
  await shoot(page, 'host');
  await joinByCode(guest, code === '000000' ? '000001' : '000000');
  await expect(text(guest, 'Code not recognised')).toBeVisible();
  await shoot(guest, 'join');
  await field(guest, 'Code').press('End');
  await guest.keyboard.type('123 456');
  await expect(field(guest, 'Code')).toHaveValue('123456');

  const address = await page.getByTestId('pairing-address').innerText();
  await button(page, 'Stop hosting').click();
  await button(guest, /address too/).click();
  await field(guest, /address/).fill(address);
  await button(guest, 'Connect').click();
  await expect(text(guest, /same Wi-Fi, turn off any VPN/)).toBeVisible();
});

test('a guest pairs by scanning the QR', async ({ page, newDevice }) => {
  await startHosting(page);
  const camera = pictureFeed(
    await page.getByRole('img', { name: 'Invitation QR code' }).screenshot(),
  );
  const guest = await newDevice({ second: true, camera });
  await guest.goto('/');
  await button(guest, 'Join').click();
  await guest.getByRole('radio', { name: 'Scan the QR' }).click();
  for (const device of [page, guest]) await expect(text(device, /^Connected to/)).toBeVisible();
});

test('joining from a link takes a tap, and the host can remove that guest', async ({
  page,
  newDevice,
}) => {
  const guest = await newDevice({ second: true });
  const code = await startHosting(page);
  const [address, port] = (await page.getByTestId('pairing-address').innerText()).split(':');
  await guest.goto(`/join?code=${code}&port=${port}&at=${address}`);
  await expect(text(page, 'Waiting for a guest')).toBeVisible();
  await button(guest, 'Join this host').click();
  await expect(text(guest, 'Encrypted · you are a guest')).toBeVisible();
  await shoot(page, 'hub');

  await button(page, /^Remove Browser/).click();
  await button(page, 'Remove').click();
  await expect(text(guest, 'The host removed this device.')).toBeVisible();
  await expect(page.getByTestId('pairing-code')).not.toHaveText(
    `${code.slice(0, 3)} ${code.slice(3)}`,
  );
});

test('offers are declined, retried and accepted, names are made safe, and the history outlasts a reload', async ({
  page,
  newDevice,
}) => {
  const guest = await newDevice({ second: true });
  await pair(TRANSFER, page, guest);
  await send(guest, [smallFile('Act1:Scene2.txt')]);
  await expect(text(page, /offers 1 file/).first()).toBeVisible();
  await shoot(page, 'offer');
  await page.keyboard.press('Escape');
  await button(page, 'Decline these files').click();
  await expect(text(guest, /The receiver declined this file/)).toBeVisible();

  await button(guest, /^Retry Act1/).click();
  await button(page, /^Accept all from this phone/).click();
  await send(guest, [
    smallFile('ABC-606.pdf', 'first'),
    smallFile('abc-606.pdf', 'second'),
    smallFile('empty', ''),
  ]);
  await pickWith(
    guest,
    () => button(guest, 'Folder').click(),
    path.dirname(path.dirname(writeFile('Trip/Day 1/plan.txt', 'beach'))),
  );
  for (const device of [page, guest]) await expect(text(device, '5 files verified')).toBeVisible();
  await shoot(page, 'received');
  expect(String((await saveReceived(page, /^abc-606 \(1\)\.pdf/)).bytes)).toBe('second');

  // The two reconnect by themselves, and a file's menu differs once they have.
  await page.reload();
  await expect(text(page, /^Connected to/)).toBeVisible();
  await button(page, 'More').click();
  await button(page, 'History').click();
  await expect(button(page, /^Act1.Scene2\.txt/)).not.toContainText('Act1:');
  expect(String((await saveReceived(page, /^Trip\/Day 1\/plan\.txt/)).bytes)).toBe('beach');
});

test('with several guests the sender picks who gets a file', async ({ page, newDevice }) => {
  const [first, second] = [await newDevice({ second: true }), await newDevice({ second: true })];
  await second.goto('/settings');
  await button(second, /^Device name/).click();
  await field(second, 'Name').fill('Kitchen');
  await button(second, 'Save').click();
  await expect(button(second, /Kitchen/)).toBeVisible();
  await shoot(second, 'settings');
  await pair(TRANSFER, page, first, second);

  await send(page, [smallFile('menu.txt')]);
  await button(page, 'Kitchen').click();
  await button(second, 'Accept').click();
  await expect(text(second, /^Verified/)).toBeVisible();
  await expect(text(first, 'Nothing sent yet')).toBeVisible();
});

test('the command sends to the app', async ({ page }) => {
  const code = await startHosting(page, TRANSFER);
  const address = await page.getByTestId('pairing-address').innerText();
  const sending = promisify(execFile)('node', [
    COMMAND,
    'send',
    '--to',
    address,
    '--code',
    code,
    writeFile('from-terminal.txt', 'hello'),
  ]);
  await button(page, 'Accept').click();
  await sending;
  await expect(button(page, /^from-terminal\.txt Verified/)).toBeVisible();
});

test('the app sends to the command', async ({ page }) => {
  const inbox = test.info().outputPath('inbox');
  const command = spawn('node', [COMMAND, 'host', '--inbox', inbox, '--json']);
  try {
    const { code, address, port } = JSON.parse(
      (await once(createInterface(command.stdout), 'line'))[0],
    );
    await page.goto(`/join?code=${code}&port=${port}&at=${address}`);
    await button(page, 'Join this host').click();
    await button(page, 'File transfer').click();
    await send(page, [smallFile('from-app.txt', 'hello')]);
    await expect(text(page, /^Verified/)).toBeVisible();
    expect(readFileSync(path.join(inbox, 'from-app.txt'), 'utf8')).toBe('hello');
  } finally {
    command.kill();
  }
});
