import { execFileSync } from 'node:child_process';
import { createHash, randomBytes } from 'node:crypto';
import { appendFileSync, createReadStream, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { guestPage } from '@toolkit/browser-guest';
import { pageUrl } from '@toolkit/link/invitation';
import { createLocalDiscovery } from '@toolkit/link/localDiscovery';
import { testCipher } from '@toolkit/link/testing/cipher';
import { fileOf, MemoryInbox } from '@toolkit/link/testing/files';
import { PNG } from 'pngjs';
import { nodeNetwork } from '../apps/desktop/src/platform/network';
import { buildCommand } from '../apps/desktop/src/testing/command';
import {
  buildPhoneBundle,
  linkFactoryFor,
} from '../apps/mobile/src/device/link/testing/bareContext';
import { button, field, pickWith, shoot, text } from './support/actions';
import { everythingStored } from './support/storage';
import { expect, test as base } from './support/test';
import { openLan } from './support/visitor';

/** LARGE=1 takes 200 photos and a 1 GB video. */
const [PHOTOS, VIDEO_MB] = process.env.LARGE ? [200, 1000] : [12, 24];
const SLOW = { timeout: 60_000 + 200 * VIDEO_MB };
const SECRET = 'the shed key is under the pot';

type Lan = Awaited<ReturnType<typeof openLan>>;

const test = base.extend<{ lan: Lan; visitor: Page }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures from this pattern
  lan: async ({}, provide) => {
    const lan = await openLan({ records: !process.env.LARGE });
    await provide(lan);
    lan.close();
  },
  visitor: async ({ browser, lan, faults }, provide) => {
    const page = await (await browser.newContext({ proxy: lan.proxy })).newPage();
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (line) => /Content Security/.test(line.text()) && faults.push(line.text()));
    await provide(page);
    await page.context().close();
  },
});

test.describe.configure({ timeout: 2 * SLOW.timeout });

function makeTrip(folder: string) {
  mkdirSync(folder, { recursive: true });
  for (let n = 1; n <= PHOTOS; n++) {
    const photo = new PNG({ width: 160, height: 120 });
    photo.data.fill(Uint8Array.of(n * 20, 120, 255 - n * 15, 255));
    writeFileSync(path.join(folder, `Beach ${n}.png`), PNG.sync.write(photo));
  }
  const video = path.join(folder, 'Wedding.mp4');
  for (let mb = 0; mb < VIDEO_MB; mb++)
    appendFileSync(video, Buffer.concat([Buffer.from(SECRET), randomBytes(1e6)]));
  return { folder, video };
}

function makeReply(folder: string) {
  mkdirSync(path.join(folder, 'Day 2'), { recursive: true });
  writeFileSync(path.join(folder, 'Day 2/plan.txt'), 'Meet at the pier');
  return folder;
}

async function sha256(file: string) {
  const hash = createHash('sha256');
  for await (const bytes of createReadStream(file)) hash.update(bytes);
  return hash.digest('hex');
}

async function downloaded(page: Page, name: string | RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent('download', SLOW),
    button(page, name).click(SLOW),
  ]);
  return download.path();
}

async function rideOutAndTake(visitor: Page, lan: Lan, video: string) {
  expect(await visitor.evaluate('isSecureContext')).toBe(false);
  await text(visitor, /^[1-9]\d?%$/).waitFor(SLOW);
  await lan.cutFor(5000);
  const zip = await downloaded(visitor, 'Download all');
  const out = test.info().outputPath('unzipped');
  execFileSync('unzip', ['-q', zip, '-d', out]);
  expect(await sha256(path.join(out, 'Trip/Wedding.mp4'))).toBe(await sha256(video));
  execFileSync('diff', ['-r', path.dirname(video), path.join(out, 'Trip')]);
  await expect(visitor.locator('img').first()).toHaveJSProperty('naturalWidth', 160);
}

test('a browser takes a trip from the command through an outage, replies, and a listener learns nothing', async ({
  visitor,
  lan,
}) => {
  const trip = makeTrip(test.info().outputPath('Trip'));
  writeFileSync(path.join(trip.folder, 'page.html'), '<script>alert(1)</script>');
  const command = buildCommand(test.info().outputPath('command'));
  const inbox = test.info().outputPath('inbox');
  try {
    const host = await command.host(inbox, '--browser', '--text', `<b>${SECRET}</b>`, trip.folder);
    const { url, code } = JSON.parse(await host.line('browser-invited'));
    await visitor.goto(lan.urlOf(url.split('#')[0]));
    await field(visitor, /^Type the code/).pressSequentially(host.code);
    await button(visitor, 'Connect').click();
    await expect(visitor.getByRole('alert')).toHaveText('Code not recognised');
    await shoot(visitor, 'visitor-code');
    await field(visitor, /^Type the code/).fill(code);
    await visitor.keyboard.press('Enter');
    const { peerName } = JSON.parse(await host.line('"visitor"'));
    await expect(text(visitor, peerName)).toBeVisible();
    host.child.stdin.write('y\n');

    await rideOutAndTake(visitor, lan, trip.video);
    await expect(text(visitor, `<b>${SECRET}</b>`)).toBeVisible();
    await pickWith(
      visitor,
      () => button(visitor, 'Send a folder').click(),
      makeReply(test.info().outputPath('Reply')),
    );
    await field(visitor, 'Text or link').fill('Thanks for the photos');
    await button(visitor, 'Send text').click();
    await Promise.all([host.line('Thanks for the photos'), host.line('plan.txt')]);
    expect(readFileSync(path.join(inbox, 'Reply/Day 2/plan.txt'), 'utf8')).toBe('Meet at the pier');
    await shoot(visitor, 'visitor');
    expect((await new AxeBuilder({ page: visitor }).setLegacyMode().analyze()).violations).toEqual(
      [],
    );
    for (const words of [SECRET, 'Wedding', 'Beach 1', 'plan.txt', 'Thanks for', peerName]) {
      expect(lan.traffic().includes(words), words).toBe(false);
    }

    host.child.kill('SIGINT');
    await expect(text(visitor, 'The other device ended the connection.')).toBeVisible();
    expect(readFileSync(await downloaded(visitor, 'Download Trip/Beach 1.png'))).toEqual(
      readFileSync(path.join(trip.folder, 'Beach 1.png')),
    );
  } finally {
    command.killAll();
  }
});

test('the app invites a browser, lets it in, swaps folders with it, and stops', async ({
  page,
  visitor,
  lan,
}) => {
  const trip = makeTrip(test.info().outputPath('Trip'));
  const shown = async (id: string) =>
    (await page.getByTestId(id).filter({ visible: true }).innerText()).replace(' ', '');
  await page.goto('/');
  await button(page, 'Host').click();
  const url = lan.urlOf(`http://${await shown('pairing-address')}/`);
  await expect(visitor.goto(url)).rejects.toThrow(/EMPTY_RESPONSE/);
  await button(page, /^Invite a browser/).click();
  await text(page, /scan this with any camera/).waitFor();
  await shoot(page, 'invite-browser');
  await visitor.goto('about:blank');
  await visitor.goto(`${url}#${await shown('pairing-code')}`);
  await shoot(visitor, 'visitor-waiting');
  await button(page, 'Let in').click();
  await button(page, 'Send and receive').click();
  await pickWith(page, () => button(page, 'Folder').click(), trip.folder);
  await rideOutAndTake(visitor, lan, trip.video);

  await pickWith(
    visitor,
    () => button(visitor, 'Send a folder').click(),
    makeReply(test.info().outputPath('Reply')),
  );
  await expect(text(visitor, /^Waiting for the host to accept/)).toBeVisible();
  await button(page, 'Accept').last().click();
  await expect(text(visitor, /^Sent · /)).toBeVisible();
  expect(await everythingStored(page)).toContain('Meet at the pier');

  await button(page, 'Back').click();
  await button(page, 'Stop').click();
  await expect(text(page, 'No browser is invited')).toBeVisible();
  await expect(field(visitor, /^Type the code/)).toBeVisible();
});

test('the page works against the phone’s bundle of the link, takes a dropped file, and joins again after a Stop that it missed', async ({
  visitor,
  lan,
}) => {
  const inbox = new MemoryInbox();
  const platform = {
    network: nodeNetwork(false),
    discovery: createLocalDiscovery(),
    cipher: testCipher,
  };
  const link = linkFactoryFor(buildPhoneBundle())({
    platform,
    inbox,
    acceptAll: true,
    deviceName: () => 'Pixel',
  });
  async function invite() {
    link.browsers.invite(guestPage());
    await visitor.goto(lan.urlOf(pageUrl(link.browsers.invitation.get())));
    await expect.poll(link.browsers.visitors.get).toHaveLength(1);
    const [{ id }] = link.browsers.visitors.get();
    link.browsers.answer(id, true);
    await text(visitor, 'Connected to Pixel').waitFor();
    return id;
  }
  try {
    await link.host();
    const id = await invite();
    const film = fileOf('film.mp4', 5e6);
    link.transfers.send(id, [film]);
    const saved = await downloaded(visitor, 'Download all');
    expect(readFileSync(saved).equals(film.content)).toBe(true);

    const session = await visitor.context().newCDPSession(visitor);
    const drag = { x: 100, y: 300, data: { items: [], files: [saved], dragOperationsMask: 1 } };
    for (const type of ['dragEnter', 'dragOver', 'drop'] as const)
      await session.send('Input.dispatchDragEvent', { type, ...drag });
    await expect.poll(() => inbox.holds(path.basename(saved), film)).toBe(true);

    await lan.cutFor(0);
    link.browsers.stop();
    await field(visitor, /^Type the code/).waitFor(SLOW);
    await invite();
    await expect(button(visitor, 'Download film.mp4')).toBeVisible();
  } finally {
    await link.leave();
  }
});
