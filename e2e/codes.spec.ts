import { readFileSync } from 'node:fs';
import path from 'node:path';
import { toBuffer, toSVG } from 'bwip-js';
import { PNG } from 'pngjs';
import { button, downloadFrom, field, shoot, text } from './support/actions';
import { cameraFeed, pictureFeed } from './support/cameraFeed';
import { pickImage } from './support/pictures';
import { expect, test } from './support/test';

const SLOW = { timeout: 60_000 };
const fixture = (name: string) => readFileSync(path.join(__dirname, `fixtures/codes/${name}.png`));

test('every type of generated code reads back through the scanner', async ({ page }) => {
  const unicode = 'Grüße ^ 漢字 😀\nline two';
  const codes = [
    ...['QR', 'Data Matrix', 'Aztec', 'PDF417'].map((type) => [type, unicode, unicode]),
    ['Code 128', 'Box ^7-a', 'Box ^7-a'],
    ['Code 39', 'A/B+C 39', 'A/B+C 39'],
    ['EAN-13', '590123412345', '5901234123457'],
    ['EAN-8', '96385074', '96385074'],
    ['UPC-A', '03600029145', '036000291452'],
  ];
  await page.goto('/tool/code-generator');
  const saved: Buffer[] = [];
  for (const [type, typed] of codes) {
    await button(page, /^Type/).click();
    await page.getByRole('dialog').getByText(type, { exact: true }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await field(page, 'Text').fill(typed);
    saved.push((await downloadFrom(page, () => button(page, 'Save image').click())).bytes);
    if (type === 'QR' || type === 'EAN-13') await shoot(page, `generator-${type}`);
  }
  await field(page, 'Text').fill('tea');
  await expect(text(page, /takes 11 digits/)).toBeVisible();
  await button(page, 'History').click();
  await button(page, /^96385074/).click();
  await expect(page.getByRole('img', { name: 'EAN-8 code' })).toBeVisible();

  await page.goto('/tool/code-scanner');
  for (const [place, [type, , read]] of codes.entries()) {
    await pickImage(page, saved[place]);
    await expect(page.getByTestId('code-format')).toHaveText(type, SLOW);
    expect(await page.getByTestId('code-text').textContent()).toBe(read);
  }
});

test('slanted bars in an image are read whole, and once', async ({ page }) => {
  const digits = '30712345000010';
  const bars = toSVG({ bcid: 'interleaved2of5', text: digits, height: 8, paddingwidth: 12 });
  await page.setContent(`<div style="margin:120px 0;rotate:24deg">${bars}</div>`);
  const slanted = await page.screenshot({ clip: { x: 0, y: 0, width: 390, height: 320 } });
  await page.goto('/tool/code-scanner');
  await pickImage(page, slanted);
  await expect(page.getByTestId('code-text')).toHaveText([digits], SLOW);
});

test('a live link is shown in full, kept once, and opened only by a tap', async ({
  page: maker,
  newDevice,
}) => {
  const link = 'http://127.0.0.1/menu?table=12&a-long-tail=that-must-not-be-cut-off';
  await maker.goto('/tool/code-generator');
  await field(maker, 'Text').fill(link);
  const camera = pictureFeed(await maker.getByRole('img', { name: 'QR code' }).screenshot());
  const page = await newDevice({ camera });
  const opened: string[] = [];
  await page.exposeFunction('open', (url: string) => void opened.push(url));
  await page.goto('/tool/code-scanner');
  await expect(page.getByTestId('code-text')).toHaveText(link, SLOW);
  await shoot(page, 'scanner');
  expect(opened).toEqual([]);
  await button(page, 'Open link').click();
  await expect.poll(() => opened).toEqual([link]);
  await button(page, 'History').click();
  await expect(button(page, /^http/)).toHaveCount(1);
  await shoot(page, 'scanner-history');
});

test('codes are read as they are really printed, and an image with none wipes nothing', async ({
  page,
}) => {
  const read = page.getByTestId('code-text');
  await page.goto('/tool/code-scanner');
  await pickImage(page, fixture('ean-white-on-black'));
  await expect(read).toHaveText('2001234567893', SLOW);
  await pickImage(page, fixture('qr-www'));
  await expect(text(page, /^Opens https:\/\/www\.example\.org$/)).toBeVisible();
  await pickImage(page, fixture('qr-url-prefix'));
  await expect(text(page, /^Opens https:\/\/example\.org$/)).toBeVisible();
  await pickImage(page, fixture('qr-white-on-clear'));
  await expect(read).toHaveText('hello', SLOW);
  await pickImage(page, PNG.sync.write(new PNG({ width: 40, height: 40 })));
  await expect(text(page, /^No code was found/)).toBeVisible();
  await expect(read).toHaveText('hello');
});

test('Wi-Fi and contact codes show their fields, and the generator makes the first', async ({
  page,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/tool/code-generator');
  await page.getByRole('radio', { name: 'Wi-Fi' }).click();
  await field(page, 'Network name').fill('Café; upstairs');
  await field(page, 'Password').fill('short');
  await button(page, 'Save image').click();
  await expect(page.getByRole('alert')).toHaveText(/8 to 63 characters/);
  await field(page, 'Password').fill('"a:b,c"\\d');
  const { bytes } = await downloadFrom(page, () => button(page, 'Save image').click());
  await button(page, 'History').click();
  await button(page, /^Wi-Fi: Café; upstairs/).click();
  await expect(field(page, 'Password')).toHaveValue('"a:b,c"\\d');
  await shoot(page, 'generator-wifi');

  await page.goto('/tool/code-scanner');
  await pickImage(page, bytes);
  await expect(page.getByTestId('code-Network')).toHaveText('Café; upstairs', SLOW);
  await expect(page.getByTestId('code-Password')).toHaveText('"a:b,c"\\d');
  await pickImage(page, fixture('qr-wifi'));
  await expect(page.getByTestId('code-Network')).toHaveText('Shed');
  await shoot(page, 'scanner-wifi');
  await button(page, 'Copy password').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('red;blue\\42');

  const card = 'MECARD:N:Example,Ada;TEL:+44 20 7946 0000;EMAIL:ada@example.org;;';
  await pickImage(page, await toBuffer({ bcid: 'qrcode', text: card, scale: 3, padding: 10 }));
  await expect(page.getByTestId('code-Name')).toHaveText('Ada Example');
  await expect(button(page, 'Open +44 20 7946 0000')).toBeVisible();
  await shoot(page, 'scanner-contact');
});

test('a second code outside the box does not replace the aimed one', async ({ newDevice }) => {
  const drawn = async (words: string) =>
    PNG.sync.read(await toBuffer({ bcid: 'qrcode', text: words, scale: 2 }));
  const [aimed, stray] = [await drawn('aimed'), await drawn('stray')];
  const isInk = ({ data, width }: PNG, x: number, y: number) =>
    x >= 0 && x < width && data[4 * (y * width + x) + 3] > 0;
  const camera = cameraFeed(
    (x, y, frame) =>
      isInk(aimed, x - 278, y - 198) || (frame > 0 && isInk(stray, x - 278, y - 380))
        ? [0, 0, 0]
        : [255, 255, 255],
    { frames: 3, fps: 5 },
  );
  const page = await newDevice({ camera });
  await page.addInitScript(`window.framesRead = 0;
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (...sent) {
      if (sent[0].job) framesRead++;
      post.apply(this, sent);
    };`);
  await page.goto('/tool/code-scanner');
  await page.waitForFunction('framesRead > 8', undefined, SLOW);
  await expect(page.getByTestId('code-text')).toHaveText('aimed');
  await button(page, 'History').click();
  await expect(button(page, /^(aimed|stray)/)).toHaveCount(1);
});
