import type { Page } from '@playwright/test';
import { withExposureTags } from '../apps/mobile/src/testing/exif';
import {
  button,
  downloadFrom,
  field,
  pickWith,
  reading,
  shoot,
  stat,
  text,
} from './support/actions';
import { cameraFeed } from './support/cameraFeed';
import { answer, choose, expectSound, openMeter, tapPicture, view } from './support/lightMeter';
import { pdfText } from './support/pdf';
import { expect, test } from './support/test';

const back = (page: Page) => button(page, 'Back').filter({ visible: true }).click();
const exposure = (page: Page) => page.getByTestId('exposure').filter({ visible: true });

/** Five bars: black, two stops under middle grey, middle grey, two stops over, and white. */
async function wedge(page: Page, tagged: boolean) {
  const url = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 500, height: 350 });
    const pen = canvas.getContext('2d');
    [0, 60, 118, 221, 255].forEach((grey, bar) => {
      pen.fillStyle = `rgb(${grey} ${grey} ${grey})`;
      pen.fillRect(100 * bar, 0, 100, 350);
    });
    return canvas.toDataURL('image/jpeg');
  });
  const plain = Buffer.from(url.split(',')[1], 'base64');
  const bytes = tagged
    ? withExposureTags(plain, { iso: 100, seconds: 1 / 1024, aperture: 2 })
    : plain;
  return { name: 'wedge.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(bytes) };
}

test('a survey takes steady points on a plan, keeps its task, and exports', async ({ page }) => {
  const { set } = await openMeter(page, 400);
  await view(page, 'Room');
  await expect(text(page, 'Below the 500 lx advised for desk work')).toBeVisible();
  await button(page, 'Survey').click();
  await answer(page, 'Room', 'Кабинет', 'Create');
  await choose(page, /^Plan/, /Sketch/);
  const sketch = page.getByRole('img', { name: /^Sketch/ });
  await sketch.hover({ position: { x: 14, y: 14 } });
  await page.mouse.down();
  for (const x of [100, 320]) await sketch.hover({ position: { x, y: 16 } });
  await page.mouse.up();
  await expect(sketch).toHaveAccessibleName('Sketch with 1 wall');
  await shoot(page, 'sketch');
  await button(page, 'Done').click();

  const points = [
    [900, 0.2, 0.2],
    [600, 0.85, 0.3],
    [150, 0.4, 0.8],
  ];
  for (const [index, [lux, x, y]] of points.entries()) {
    await set({ light: lux });
    await expect(page.getByTestId('survey-reading')).toHaveText(`${lux} lx`);
    await tapPicture(page, /^Plan with/, x, y);
    await expect(page.getByRole('img', { name: `Plan with ${index + 1} point` })).toBeVisible();
  }
  const verdict = '1 of 3 points is below 500 lx, though the mean reaches it';
  await expect(text(page, verdict)).toBeVisible();
  await expectSound(page, 'survey');

  await back(page);
  await choose(page, /^Task/, /Corridor/);
  await expect(text(page, 'Meets the 100 lx advised for corridor')).toBeVisible();
  await expectSound(page, 'room');
  await button(page, /Кабинет · 3 points.*1 below target/).click();
  await button(page, 'Finish').click();
  await pickWith(page, () => choose(page, /^Plan/, /Import/), await wedge(page, false));
  await button(page, 'Replace').click();
  await expect(button(page, /^Plan/)).toContainText('Picture');
  await tapPicture(page, /^Plan with/, 0.2, 0.19);
  await button(page, /Rename/).click();
  await answer(page, 'Name', '=Окно <b>');
  await shoot(page, 'survey-finished');

  const report = await downloadFrom(page, () => button(page, 'Export PDF').click());
  expect(report.name).toBe('Кабинет.pdf');
  expect(await pdfText(report.bytes)).toMatch(
    /Кабинет.*1 of 3 points.*3: 150.*=Окно <b> Light sensor Uncalibrated Pass 900 lx.*Fail 150 lx/,
  );
  const table = await downloadFrom(page, () => button(page, 'Export CSV').click());
  expect(table.bytes.toString()).toMatch(/"'=Окно <b>",900,no,Light sensor.*,Fail,.*1 of 3/s);
});

test('a photo is spot metered for a film camera, and the frame logged', async ({ page }) => {
  await page.goto('/tool/light-meter');
  await button(page, 'Meter a photo').click();
  const picking = () => button(page, 'Pick a photo').click();
  await pickWith(page, picking, await wedge(page, false));
  await expect(page.getByRole('alert')).toContainText('does not say its shutter speed');
  await pickWith(page, picking, await wedge(page, true));
  await expect(exposure(page)).toBeVisible();
  await tapPicture(page, /Viewfinder/, 0.9, 0.5);
  await expect(text(page, /That spot is burnt out/)).toBeVisible();
  for (const x of [0.3, 0.5, 0.7]) await tapPicture(page, /Viewfinder/, x, 0.5);
  await expect(page.getByTestId('spot-range')).toHaveText('Range 4 stops · mean EV 12.0');
  await expect(exposure(page)).toHaveText('f/8 at 1/60 s');
  await expectSound(page, 'spot');
  await choose(page, /^Spot 1/, /^Zone IV/);
  await expect(exposure(page)).toHaveText('f/8 at 1/30 s');
  await expect(button(page, /^Spot 3/)).toContainText('Falls on Zone VIII');
  await shoot(page, 'zones');

  await choose(page, /^Camera/, /Add a camera/);
  await field(page, 'Name').fill('Folder');
  await button(page, 'Close').click();
  await choose(page, /^Camera/, /Add a camera/);
  await expect(field(page, 'Name')).toHaveValue('Folder');
  await shoot(page, 'own-camera');
  await answer(page, 'Shutter speeds, with B for Bulb', 'B 1/25 1/50 1/100', 'Save camera');
  await choose(page, /^Film/, /HP5/);
  await expect(exposure(page)).toHaveText('f/8 at 1/100 s');
  await button(page, 'Log frame').click();
  await answer(page, 'Name', 'Harbour', 'Load');
  await button(page, /^Rolls/).press('Enter');
  await button(page, /Harbour.*Loaded/).click();
  await shoot(page, 'roll');
  const { bytes } = await downloadFrom(page, () => button(page, 'Export CSV').click());
  expect(bytes.toString()).toMatch(/\n1,.*,f\/8,1\/100 s,400,11.*,Harbour,Ilford HP5 Plus,Folder/);
});

test('a long exposure allows for reciprocity, and is timed', async ({ page }) => {
  await page.clock.install();
  await page.goto('/tool/light-meter/typed');
  await view(page, 'Photo');
  await field(page, 'Light level').fill('16');
  await choose(page, /^Film/, /Fomapan 100/);
  await expect(exposure(page)).toHaveText('f/8 at Bulb 1 min 20 s');
  await shoot(page, 'bulb-pair');
  await button(page, 'Bulb timer').click();
  await expect(reading(page)).toHaveText('1:20');
  await button(page, 'Start').click();
  await shoot(page, 'bulb');
  await back(page);
  await page.clock.fastForward(84_000);
  await expect(text(page, 'Close the shutter')).toBeVisible();
});

test('the flicker check measures bands, and gives a frequency once calibrated', async ({
  newDevice,
}) => {
  const camera = cameraFeed((_, y) => {
    const grey = 255 * (1.055 * (0.2 + 0.061 * Math.sin(y * (Math.PI / 80))) ** (1 / 2.4) - 0.055);
    return [grey, grey, grey];
  });
  const page = await newDevice({ camera });
  await page.goto('/tool/light-meter/flicker');
  await shoot(page, 'flicker-start');
  await button(page, 'Check').click();
  await expect(reading(page)).toHaveText('Cannot tell', { timeout: 60_000 });
  await shoot(page, 'flicker-unproven');
  await button(page, 'Plain paper covers the lens').click();
  await expect(reading(page)).toHaveText('Strong');
  await expect(text(page, /^At least (29|30|31)%/)).toBeVisible();
  await expect(stat(page, 'Frequency')).toHaveText('–');
  await choose(page, /^Calibrate/, /^50 Hz/);
  await expect(stat(page, 'Frequency')).toHaveText('100 Hz');
  await expectSound(page, 'flicker');
});
