import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { getDocumentProxy } from 'unpdf';
import { button, doubleTap, downloadFrom, pickWith, shoot, text } from './support/actions';
import { cameraFeed } from './support/cameraFeed';
import { pdfText } from './support/pdf';
import { pictureFile } from './support/pictures';
import { expect, test } from './support/test';

const CLAUSE =
  'The tenant (Ada) shall pay £950 on the first day of each month, and keep the garden tidy.';

test('pages are captured, imported, arranged, kept and exported', async ({ newDevice }) => {
  const page = await newDevice({ camera: cameraFeed(() => [180, 170, 160]) });
  const blank = (width: number, height: number) => PNG.sync.write(new PNG({ width, height }));
  await page.goto('/tool/document-scanner');
  await button(page, 'Create scan').click();
  await button(page, 'Capture').click();
  await button(page, 'Capture page').click();
  await expect(text(page, '1 page so far')).toBeVisible();
  await shoot(page, 'scan-capture');
  await button(page, 'Done').click();

  // A 640×480 photo that EXIF says was taken with the phone upright.
  const exif = Buffer.from(
    'ffe1002245786966000049492a0008000000010012010300010000000600000000000000',
    'hex',
  );
  const flat = await page.screenshot({
    type: 'jpeg',
    scale: 'css',
    clip: { x: 0, y: 0, width: 300, height: 150 },
  });
  const turned = Buffer.concat([flat.subarray(0, 2), exif, flat.subarray(2)]);
  await pickWith(page, () => button(page, 'Import').click(), [
    pictureFile(blank(100, 100)),
    pictureFile(Buffer.from('damaged'), 'torn.png'),
    pictureFile(turned, 'turned.jpg'),
  ]);
  await expect(text(page, /“torn.png” could not be read/)).toBeVisible();
  await button(page, 'Rotate page 1').click();
  await button(page, /^Page 3/).click();
  await shoot(page, 'scan-page');
  await button(page, 'Move up').click();
  await expect(text(page, 'Page 2 of 3')).toBeVisible();
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await shoot(page, 'scan');
  await button(page, /^Page 3/).click();
  await button(page, 'Delete page').click();
  await expect(button(page, /^Page 3/)).toBeHidden();

  await page.goto('/tool/document-scanner');
  await shoot(page, 'scans');
  await button(page, /^Scan .*2 pages/).click();
  await page.getByRole('switch', { name: 'Searchable text' }).uncheck();
  const { name, bytes } = await downloadFrom(page, () => button(page, 'Export PDF').click());
  expect(name).toMatch(/^Scan .*\.pdf$/);
  const pdf = await getDocumentProxy(Uint8Array.from(bytes));
  const pages = await Promise.all([1, 2].map((number) => pdf.getPage(number)));
  expect([pdf.numPages, ...pages.map(({ view, rotate }) => [view[2], view[3], rotate])]).toEqual([
    2,
    [842, 631.5, 90],
    [421, 842, 0],
  ]);
});

async function exported(page: Page) {
  const { bytes } = await downloadFrom(page, () => doubleTap(button(page, 'Export PDF')));
  const first = await (await getDocumentProxy(Uint8Array.from(bytes))).getPage(1);
  const [, , width, height] = first.view;
  return { bytes, width, height, items: (await first.getTextContent()).items };
}

test('a contract on a table comes out straight, searchable, and with its photo kept', async ({
  page,
}) => {
  page.setDefaultTimeout(60_000);
  await page.setViewportSize({ width: 900, height: 1200 });
  await page.setContent(`<body style="margin:0;height:1200px;background:#96643c;perspective:960px;display:grid;place-items:center">
    <div style="width:560px;height:792px;padding:56px;box-sizing:border-box;font:30px/1.4 sans-serif;
      background:linear-gradient(70deg,#999,#eee);transform:rotateX(25deg) rotateZ(9deg)">${CLAUSE}</div>`);
  const photo = await page.screenshot({ scale: 'css' });
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto('/tool/document-scanner');
  await button(page, 'Create scan').click();
  await pickWith(page, () => button(page, 'Import').click(), pictureFile(photo));
  await expect(button(page, /^Page 1.*Straightened/)).toBeVisible();
  const look = page.getByRole('radio', { name: 'Black and white' });
  await look.click();
  await expect(look).toBeChecked();
  await shoot(page, 'scan-contract');

  const { bytes, width, height, items } = await exported(page);
  expect(width / height).toBeCloseTo(210 / 297, 2);
  expect(await pdfText(bytes)).toBe(CLAUSE);
  const [, , , , left, baseline] = items[0]['transform'];
  expect([left / width, baseline / height]).toEqual([
    expect.closeTo(0.1, 1),
    expect.closeTo(0.89, 1),
  ]);

  await page.reload();
  await button(page, /^Page 1/).click();
  await shoot(page, 'scan-contract-page');
  await button(page, 'Adjust corners').click();
  const corner = (name: string) => page.getByRole('slider', { name: `${name} corner` });
  await expect(corner('Top left')).toBeVisible();
  await shoot(page, 'scan-corners');
  await button(page, 'Whole photo').click();
  for (const name of ['Top right', 'Bottom right']) {
    await corner(name).hover();
    const box = await corner(name).boundingBox();
    await page.mouse.down();
    await page.mouse.move(195, box.y + box.height / 2, { steps: 3 });
    await page.mouse.up();
  }
  await button(page, 'Save').click();
  await page.getByRole('switch', { name: 'Searchable text' }).uncheck();
  const half = await exported(page);
  expect([half.width / half.height, half.items]).toEqual([expect.closeTo(450 / 1200, 2), []]);
});
