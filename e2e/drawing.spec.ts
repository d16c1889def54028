import { button, downloadFrom, field, pickWith, shoot, text } from './support/actions';
import {
  choose,
  decodeGif,
  decodePng,
  difference,
  draw,
  expectInk,
  exported,
  isDark,
  line,
  onScreen,
  open,
  pixelAt,
  radio,
  saved,
  sheetClosed,
  skyPhoto,
  touch,
  type Picture,
  type Spot,
} from './support/drawing';
import { expect, test } from './support/test';

const darkIn = (picture: Picture, x: number) =>
  Array.from({ length: picture.height }, (_, y) => isDark(picture, x, y)).filter(Boolean).length;

test('pressure, a partial erase and a reload reach the PNG and the SVG alike', async ({
  page,
  context,
}) => {
  await open(page);
  await draw(page, line([40, 300, 0.05], [340, 300, 1], 20));
  await radio(page, 'Highlighter').click();
  await draw(page, [
    ...line([80, 360], [160, 440]),
    ...line([160, 440], [160, 360]),
    ...line([160, 360], [80, 440]),
  ]);
  await draw(page, line([260, 280], [260, 330]));
  await radio(page, 'Eraser').click();
  await draw(page, line([190, 270], [190, 330]));
  await shoot(page, 'eraser');
  await saved(page);
  await page.reload();
  await expectInk(
    page,
    [
      [100, 300],
      [190, 300],
      [260, 300],
    ],
    [true, false, true],
  );
  const screen = await onScreen(page);
  expect(pixelAt(screen, 120, 400)).toEqual(pixelAt(screen, 100, 380));

  const { name, bytes } = await exported(page, 'PNG', '4×');
  expect(name).toBe('Drawing 1.png');
  const png = decodePng(bytes);
  const column = (x: number) => darkIn(png, (x - 23) * 4);
  expect(column(320)).toBeGreaterThan(column(60) * 2);
  expect(column(190)).toBe(0);

  await page.mouse.move(100, 500);
  await page.mouse.wheel(0, -400);
  await expect(button(page, /^Zoom [12]\d\d%/)).toBeVisible();
  const svg = (await exported(page, 'SVG')).bytes.toString();
  const viewer = await context.newPage();
  await viewer.setViewportSize({ width: png.width, height: png.height });
  await viewer.setContent(
    `<style>body{margin:0}svg{display:block;width:100vw;height:100vh}</style>${svg}`,
  );
  expect(difference(png, decodePng(await viewer.screenshot({ scale: 'css' })))).toBeLessThan(
    0.0005,
  );
  await viewer.close();

  expect((await exported(page, 'PDF')).bytes.subarray(0, 5).toString()).toBe('%PDF-');
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Export').click();
  await radio(page, 'PNG').click();
  await page.getByRole('switch', { name: 'Transparent' }).click();
  await shoot(page, 'export');
  await button(page, 'Copy').click();
  await expect(text(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(async () => (await navigator.clipboard.read())[0].types)).toEqual([
    'image/png',
  ]);
  const clear = decodePng((await exported(page, 'PNG', '1×')).bytes);
  expect([clear.width * 4, pixelAt(clear, 1, 1)[3]]).toEqual([png.width, 0]);
});

test('fingers draw from the edge, pinch and tap to undo; so do keys', async ({ newDevice }) => {
  const page = await newDevice({ hasTouch: true });
  await open(page);
  await radio(page, 'Marker').click();
  await touch(
    page,
    line([1, 300], [200, 300]).map((spot) => [spot]),
  );
  await expectInk(
    page,
    [
      [4, 300],
      [150, 300],
    ],
    [true, true],
  );
  await touch(page, [
    [[100, 500]],
    [
      [100, 500],
      [200, 500],
    ],
  ]);
  await expectInk(
    page,
    [
      [150, 300],
      [100, 500],
    ],
    [false, false],
  );
  await touch(page, [
    [
      [100, 500],
      [200, 500],
      [300, 500],
    ],
  ]);
  await expectInk(page, [[150, 300]], [true]);
  await page.keyboard.press('Control+z');
  await expect(button(page, 'Undo')).toBeDisabled();
  await page.keyboard.press('Control+Shift+z');
  await expect(button(page, 'Redo')).toBeDisabled();

  await touch(
    page,
    line([150, 400], [100, 400]).map(([x, y]): Spot[] => [
      [x, y],
      [400 - x, y],
    ]),
  );
  await expect(button(page, /^Zoom 200%/)).toBeVisible();
  await expectInk(
    page,
    [
      [100, 200],
      [100, 300],
      [120, 400],
    ],
    [true, false, false],
  );

  await choose(page, 'More', /^Clear/);
  await sheetClosed(page);
  await expectInk(page, [[100, 200]], [false]);
  await button(page, 'Undo').click();
  await expect(button(page, 'Undo')).toBeEnabled();
  await expect(button(page, 'Redo')).toBeEnabled();
  await page.setViewportSize({ width: 844, height: 390 });
  await choose(page, 'More', 'Fit to drawing');
  await sheetClosed(page);
  await expectInk(page, [[422, 195]], [true]);
  await page.setViewportSize({ width: 390, height: 844 });
  await expectInk(page, [[195, 422]], [true]);
});

test('a long stroke shows whole before the pen lifts, on a dense screen', async ({ newDevice }) => {
  const page = await newDevice({ deviceScaleFactor: 2.625 });
  await open(page);
  await radio(page, 'Marker').click();
  const spots = line([40, 120], [340, 660], 30);
  await draw(page, spots, () =>
    expectInk(
      page,
      spots,
      spots.map(() => true),
    ),
  );
});

test('symmetry, shapes, the lasso and replay', async ({ page }) => {
  await open(page);
  await button(page, 'Symmetry').click();
  await radio(page, 'Radial').click();
  await shoot(page, 'symmetry');
  await button(page, 'Close').click();
  await sheetClosed(page);
  await radio(page, 'Indigo').click();
  const petal = Array.from({ length: 41 }, (_, step): Spot => {
    const angle = (step / 40) * 2 * Math.PI;
    return [195 + 26 * Math.sin(angle) + (step % 2), 330 + 66 * Math.cos(angle)];
  });
  // The hand stops short, and the shape closes the gap.
  await draw(page, petal.slice(2, -1), () =>
    expect
      .poll(async () => {
        const screen = await onScreen(page);
        return [394, 395, 396, 397].some((y) => pixelAt(screen, 197, y)[0] < 150);
      })
      .toBe(true),
  );
  await radio(page, 'Highlighter').click();
  await draw(page, line([195, 360], [195, 300]));
  await radio(page, 'Pen').click();
  await shoot(page, 'scribbler');
  await button(page, 'Colour and size').click();
  await shoot(page, 'brush');
  await radio(page, 'Any colour').click();
  await field(page, 'Hex code').fill('102A3C');
  await shoot(page, 'mixer');
  await button(page, 'Close').click();
  await sheetClosed(page);
  await expect(radio(page, '#102a3c')).toBeChecked();

  await choose(page, 'More', 'Replay');
  await expect(button(page, 'Play')).toBeVisible();
  await shoot(page, 'replay');
  const frames = await decodeGif(
    page,
    (await downloadFrom(page, () => button(page, 'Export GIF').click())).bytes,
  );
  const [first, last] = [frames[0].picture(), frames.at(-1).picture()];
  expect(frames.length).toBeGreaterThan(3);
  expect(difference(first, last)).toBeGreaterThan(0.02);
  await sheetClosed(page);
  await button(page, 'Done').click();

  await choose(page, 'More', 'New drawing');
  await sheetClosed(page);
  await draw(page, line([100, 300], [160, 300]));
  await radio(page, 'Lasso').click();
  await draw(page, [
    [70, 270],
    [190, 270],
    [190, 330],
    [70, 330],
    [70, 275],
  ]);
  await expect(text(page, '1 selected')).toBeVisible();
  await draw(page, line([130, 300], [130, 400]), () =>
    expectInk(
      page,
      [
        [130, 300],
        [130, 400],
      ],
      [false, true],
    ),
  );
  await button(page, 'Duplicate').click();
  await radio(page, 'Red').click();
  await shoot(page, 'lasso');
  await expect
    .poll(async () => pixelAt(await onScreen(page), 150, 420))
    .toEqual([228, 86, 74, 255]);
  await button(page, 'Delete').click();
  await expectInk(
    page,
    [
      [130, 400],
      [150, 420],
    ],
    [true, false],
  );
});

test('a photo to draw on, and the gallery', async ({ page }) => {
  await open(page);
  await pickWith(page, () => choose(page, 'More', 'Paper', 'Draw on a photo'), skyPhoto());
  await expect(page.getByTestId('photo')).toBeVisible();
  await sheetClosed(page);
  await draw(page, line([100, 422], [290, 422]));
  const png = decodePng((await exported(page, 'PNG', '2×')).bytes);
  expect([png.width, png.height, isDark(png, 600, 450)]).toEqual([1200, 900, true]);
  expect(pixelAt(png, 20, 20)[2]).toBeCloseTo(220, -1);
  await choose(page, 'More', 'Paper', 'Dark');
  await sheetClosed(page);
  await shoot(page, 'photo');

  await choose(page, 'More', 'Gallery');
  await choose(page, 'More for Drawing 1', 'Rename');
  await field(page, 'Name').fill('Sky');
  await button(page, 'Save').click();
  await choose(page, 'More for Sky', 'Duplicate');
  await expect(page.getByTestId('thumbnail')).toHaveCount(2);
  await shoot(page, 'gallery');
  await choose(page, 'More for Sky', 'Delete');
  await expect(button(page, 'Open Sky')).toBeHidden();
  await button(page, 'Undo').filter({ visible: true }).click();
  await expect(button(page, 'Open Sky')).toBeVisible();
  await button(page, 'Open Sky copy').click();
  await expect(page.getByTestId('photo')).toBeVisible();
  await button(page, 'More').click();
  await expect(page.getByRole('heading', { name: 'Sky copy' })).toBeVisible();
  await shoot(page, 'menu');
});

test('a failed save is shown, and Retry keeps the stroke', async ({ page }) => {
  await open(page);
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    Object.assign(window, { freeSpace: () => (IDBObjectStore.prototype.put = put) });
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('full', 'QuotaExceededError');
    };
  });
  await draw(page, line([100, 400], [300, 400]));
  await expect(text(page, 'Not saved. Storage is full.')).toBeVisible();
  await shoot(page, 'unsaved');
  await page.evaluate('freeSpace(); 0');
  await button(page, 'Retry').click();
  await expect(text(page, 'Not saved')).toBeHidden();
  await page.reload();
  await expectInk(page, [[200, 400]], [true]);
});
