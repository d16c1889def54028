import type { Page } from '@playwright/test';
import { button, downloadFrom, shoot } from './support/actions';
import {
  canvas,
  decodeGif,
  decodePng,
  draw,
  expectInk,
  isDark,
  open,
  pixelAt,
  radio,
  saved,
  sheetClosed,
  type Spot,
} from './support/drawing';
import { expect, test } from './support/test';

/** A spot given as shares of the page. */
async function spotter(page: Page) {
  const { width, height } = await canvas(page).boundingBox();
  return (x: number, y: number): Spot => [x * width, y * height];
}

test('Paint keeps a painting, and exports its page', async ({ page }) => {
  await open(page, 'paint');
  const at = await spotter(page);
  await radio(page, 'Red').click();
  await radio(page, 'Filled rectangle').click();
  await draw(page, [at(0.1, 0.1), at(0.5, 0.4)]);
  await radio(page, 'Indigo').click();
  await radio(page, 'Filled ellipse').click();
  await draw(page, [at(0.9, 0.8), at(0.5, 0.5)]);
  await radio(page, 'Black').click();
  await radio(page, 'Line').click();
  await draw(page, [at(0.1, 0.9), at(0.5, 0.1), at(0.9, 0.9)]);
  await radio(page, 'Eraser').click();
  await draw(page, [at(0.3, 0.25)]);
  await saved(page);
  await page.reload();
  const { name, bytes } = await downloadFrom(page, () => button(page, 'Export PNG').click());
  await shoot(page, 'paint');
  const png = decodePng(bytes);
  const color = (x: number, y: number) => pixelAt(png, x * png.width, y * png.height).slice(0, 3);
  expect([name, png.width, png.height]).toEqual(['Painting 1.png', 1080, 1620]);
  expect([color(0.15, 0.15), color(0.7, 0.65), color(0.5, 0.9)]).toEqual([
    [228, 86, 74],
    [76, 63, 203],
    [22, 23, 27],
  ]);
  for (const bare of [color(0.3, 0.25), color(0.52, 0.52)]) expect(bare).toEqual([255, 255, 255]);
});

test('Stop motion exports a GIF of the drawn frames, in order and to length', async ({ page }) => {
  await open(page, 'stop-motion');
  const at = await spotter(page);
  const columns = [0.2, 0.5, 0.8];
  for (const x of columns) {
    if (x > 0.2) await button(page, 'Add frame').click();
    await draw(page, [at(x, 0.3), at(x, 0.7)]);
  }
  await expect(page.getByTestId('onion-skin').locator('path')).toHaveCount(1);
  await shoot(page, 'stop-motion');
  await radio(page, 'Frame 3').click();
  await button(page, 'Move earlier').click();
  await sheetClosed(page);
  await button(page, 'Duplicate frame').click();
  await button(page, 'Play').click();
  await expectInk(page, [at(0.5, 0.5)], [true]);
  await button(page, 'Stop').click();
  await saved(page);
  await page.reload();

  const { bytes } = await downloadFrom(page, () => button(page, 'Export GIF').click());
  const frames = await decodeGif(page, bytes);
  const inked = frames.map(({ picture }) => {
    const frame = picture();
    return columns.filter((x) => isDark(frame, x * frame.width, frame.height / 2));
  });
  expect(inked).toEqual([[0.2], [0.8], [0.8], [0.5]]);
  expect(frames.reduce((sum, { ms }) => sum + ms, 0)).toBe(500);
});
