import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import {
  button,
  doubleTap,
  downloadFrom,
  field,
  reading,
  shoot,
  stat,
  text,
} from './support/actions';
import { cameraFeed, pictureFeed } from './support/cameraFeed';
import { pickImage } from './support/pictures';
import { emulateSensors } from './support/sensors';
import { expect, test } from './support/test';

const LINES = 'The quick brown fox jumps over the lazy dog. Invoice 4821 is due on Friday.';
const SLOW = { timeout: 60_000 };

const picture = (page: Page) => page.getByRole('img', { name: 'Camera picture' });
const patches = (x: number, y: number) => 40 + (((x >> 4) * 73 + (y >> 4) * 151) % 170);
const grey = (level: number) => [level, level, level] as const;

/** Black print on a clear ground, or under a shadow. */
async function printed(page: Page, style = '', slant = 0) {
  await page.setContent(
    `<div style="width:300px;padding:30px;font:28px/1.4 sans-serif;${style}"><p style="rotate:${slant}deg">${LINES}</p></div>`,
  );
  return page.locator('div').screenshot({ omitBackground: true });
}

/** The size of a JPEG, and the mean and spread of its green, as the browser decodes it. */
const inspect = (page: Page, bytes: Buffer) =>
  page.evaluate(async (base64) => {
    const image = await createImageBitmap(await (await fetch(`data:;base64,${base64}`)).blob());
    const { width, height } = image;
    const canvas = new OffscreenCanvas(width, height).getContext('2d');
    canvas.drawImage(image, 0, 0);
    const green = canvas.getImageData(0, 0, width, height).data.filter((_, at) => at % 4 === 1);
    const mean = green.reduce((sum, level) => sum + level, 0) / green.length;
    const squares = green.reduce((sum, level) => sum + (level - mean) ** 2, 0);
    return { width, height, mean, spread: Math.sqrt(squares / green.length) };
  }, bytes.toString('base64'));

const shot = async (page: Page) =>
  inspect(page, (await downloadFrom(page, () => button(page, 'Take photo').click())).bytes);

test('acceptance 9: with the camera denied, Color detector explains and offers Settings', async ({
  newDevice,
}) => {
  const page = await newDevice({
    camera: true,
    permissions: [],
    args: ['--deny-permission-prompts'],
  });
  await page.goto('/');
  await button(page, 'Color detector').click();
  await expect(text(page, 'This tool works from what the camera sees.')).toBeVisible();
  await expect(button(page, 'Open Settings')).toBeVisible();
});

test('acceptance 12: text from a picked image is saved as a note', async ({ page }) => {
  const sideways = await printed(page, 'transform:rotate(90deg);margin-top:100px');
  await page.goto('/tool/text-recognition');
  await pickImage(page, Buffer.from('not a picture'));
  await expect(text(page, /“picture.png” could not be read as an image/)).toBeVisible();
  const huge = PNG.sync.write(new PNG({ width: 1, height: 1 }));
  for (const at of [16, 20]) huge.writeUInt32BE(20_000, at);
  await pickImage(page, huge);
  await expect(text(page, /400 megapixels, and the limit is 120/)).toBeVisible();
  await pickImage(page, sideways);
  await expect(page.getByTestId('recognised-text')).toHaveText(LINES, SLOW);
  await shoot(page, 'text-picked');
  await button(page, 'Save as note').click();
  await expect(text(page, 'Saved to Notes')).toBeVisible();
  await page.goto('/tool/notes');
  await expect(button(page, /The quick brown/).first()).toBeVisible();
});

test('text is read live, at a slant and through a shadow', async ({ page: paper, newDevice }) => {
  const shaded = await printed(paper, 'background:linear-gradient(90deg,#fff,#555)', 9);
  const page = await newDevice({ camera: pictureFeed(shaded, 0) });
  await page.goto('/tool/text-recognition');
  await expect(page.getByTestId('recognised-text')).toHaveText(LINES, SLOW);
  await shoot(page, 'text-live');
  await doubleTap(button(page, 'Hold'));
  await expect(button(page, 'Use camera')).toBeVisible();
  await expect(page.getByTestId('recognised-text')).toHaveText(LINES);
  await expect(picture(page)).toBeHidden();
});

test('the color is the one under the crosshair, and the magnifier zooms and freezes', async ({
  newDevice,
}) => {
  const inMiddle = (x: number, y: number) => Math.hypot(x - 320, y - 240) < 30;
  const camera = cameraFeed((x, y) => (inMiddle(x, y) ? [200, 100, 50] : grey(patches(x, y))));
  const page = await newDevice({
    camera,
    permissions: ['camera', 'clipboard-read', 'clipboard-write'],
  });
  await page.goto('/tool/color-detector');
  await button(page, 'Copy RGB').click();
  await expect(text(page, 'Copied')).toBeVisible();
  const copied = (await page.evaluate(() => navigator.clipboard.readText())).split(', ');
  [200, 100, 50].forEach((level, at) => expect(Math.abs(+copied[at] - level)).toBeLessThan(4));
  await shoot(page, 'color');

  await page.goto('/tool/magnifier');
  const width = async () => (await picture(page).boundingBox()).width;
  const before = await width();
  await page.getByRole('slider', { name: 'Zoom' }).click();
  await expect.poll(width).toBeGreaterThan(2 * before);
  await shoot(page, 'magnifier');
  await button(page, 'Freeze').click();
  const frozen = page.getByRole('img', { name: 'Frozen picture' });
  await expect(picture(page)).toBeHidden();
  await expect.poll(async () => (await frozen.boundingBox()).x).toBeLessThan(-100);
  const { x, y } = await frozen.boundingBox();
  await page.mouse.move(150, 300);
  await page.mouse.down();
  await page.mouse.move(210, 260, { steps: 3 });
  await page.mouse.up();
  await expect
    .poll(() => frozen.boundingBox())
    .toMatchObject({ x: expect.closeTo(x + 60, 0), y: expect.closeTo(y - 40, 0) });
  await shoot(page, 'magnifier-frozen');
});

test('motion cam saves a photo of movement, and stops when storage is low', async ({
  newDevice,
}) => {
  const camera = cameraFeed(
    (x, y, frame) => grey(Math.abs(x - frame * 16) < 40 && y > 100 ? 250 : patches(x, y)),
    { width: 320, height: 240, frames: 21, fps: 15 },
  );
  const page = await newDevice({ camera });
  await page.goto('/tool/motion-cam');
  const { bytes } = await downloadFrom(page, () => button(page, 'Start').click());
  expect(await inspect(page, bytes)).toMatchObject({ width: 320, height: 240 });
  await expect(text(page, 'Watching for motion')).toBeVisible();
  await shoot(page, 'motion');
  await page.evaluate(() => void (navigator.storage.estimate = async () => ({ quota: 1e6 })));
  await expect(text(page, /Stopped, because storage is low/)).toBeVisible(SLOW);
  await expect(text(page, 'Watching for motion')).toBeHidden();
});

test('blank, night and front flash cams each save their photo', async ({ newDevice }) => {
  let seed = 1;
  const noise = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647 - 0.5;
  const page = await newDevice({
    camera: cameraFeed(() => grey(30 + 24 * noise()), { width: 320, height: 240, frames: 61 }),
  });
  await page.goto('/tool/blank-cam');
  await expect(text(page, 'Camera is on')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
  const plain = await shot(page);
  await shoot(page, 'blank');

  await page.goto('/tool/night-cam');
  const night = await shot(page);
  expect(night.mean).toBeGreaterThan(2 * plain.mean);
  expect(night.spread).toBeLessThan(plain.spread);
  await shoot(page, 'night');

  await page.goto('/tool/front-flash-cam');
  const flash = page.getByTestId('screen-flash');
  const flashed = flash.evaluate((white) => [white.clientWidth, white.clientHeight]);
  expect(await shot(page)).toMatchObject({ width: 320, height: 240 });
  expect(await flashed).toEqual([390, 844]);
  await expect(flash).toBeHidden();
});

test('heart rate comes from a pulsing picture', async ({ newDevice }) => {
  const BEAT_FRAMES = 8;
  const pulse = (frame: number) => 4 * Math.sin((2 * Math.PI * frame) / BEAT_FRAMES);
  const camera = cameraFeed((x, _y, frame) => [180 + x / 2 + pulse(frame), 40 + pulse(frame), 30], {
    width: 64,
    height: 48,
    // Chromium takes an extra frame's time over each loop, so the file outlasts the measurement.
    frames: 30 * BEAT_FRAMES,
    fps: 10,
  });
  const page = await newDevice({ camera });
  await page.goto('/tool/heart-rate');
  await expect(text(page, /not a medical or certified measurement/)).toBeVisible();
  await shoot(page, 'heart-idle');
  await button(page, 'Start').click();
  // A busy machine plays the file slower than it says, so the true rate is counted as it plays.
  const framesPerSecond = await page.locator('video').evaluate(async (video: any) => {
    const [track] = video.srcObject.getVideoTracks();
    const [frames, start] = [track.stats.totalFrames, performance.now()];
    await new Promise((resolve) => setTimeout(resolve, 14_000));
    return ((track.stats.totalFrames - frames) * 1000) / (performance.now() - start);
  });
  await expect(page.locator('polyline')).toHaveAttribute('points', / 200,/);
  await expect(reading(page)).toHaveText(/\d/, SLOW);
  const bpm = Number(await reading(page).textContent());
  expect(Math.abs(bpm - (60 * framesPerSecond) / BEAT_FRAMES)).toBeLessThan(5);
  await shoot(page, 'heart');
});

test('height and distance come from two sightings', async ({ newDevice }) => {
  const page = await newDevice({
    camera: cameraFeed((x, y) => grey(patches(x, y))),
    permissions: ['camera', 'accelerometer'],
  });
  const sensors = await emulateSensors(page, { accelerometer: [0, 1, 0] });
  const aim = async (degrees: number) => {
    const radians = (degrees * Math.PI) / 180;
    await sensors.set({ accelerometer: [0, Math.cos(radians), -Math.sin(radians)] });
    await expect(stat(page, 'Angle')).toHaveText(`${degrees.toFixed(1)}°`);
  };
  await page.goto('/tool/height');
  await field(page, /height above/).fill('150');
  await aim(0);
  await button(page, 'Mark base').click();
  await expect(text(page, /at or above the horizon/)).toBeVisible();
  await aim(-45);
  await expect(text(page, /^Aim at the base/)).toBeVisible();
  await doubleTap(button(page, 'Mark base'));
  await expect(text(page, 'Now aim at the top')).toBeVisible();
  await aim(45);
  await doubleTap(button(page, 'Mark top'));
  await aim(0);
  await expect(reading(page)).toHaveText(/^(3\.0[01]|2\.99)$/);
  await shoot(page, 'height');

  await page.goto('/tool/distance');
  await aim(-45);
  await button(page, 'Mark base').click();
  await expect(reading(page)).toHaveText(/^1\.(49|5[01])$/);
});
