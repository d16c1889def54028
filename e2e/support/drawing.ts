import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { button, downloadFrom } from './actions';

export type Spot = [x: number, y: number, pressure?: number];

export const radio = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).filter({ visible: true });
export const canvas = (page: Page) => page.getByTestId('canvas').filter({ visible: true }).last();
export const saved = (page: Page) => expect(canvas(page)).not.toHaveAttribute('aria-busy', 'true');
export const sheetClosed = (page: Page) => expect(page.getByRole('dialog')).toHaveCount(0);

export function line([x, y, from = 0.5]: Spot, [toX, toY, to = from]: Spot, steps = 8): Spot[] {
  return Array.from({ length: steps + 1 }, (_, step) => {
    const share = step / steps;
    return [x + (toX - x) * share, y + (toY - y) * share, from + (to - from) * share];
  });
}

/** Draws with a stylus, in points from the canvas's corner. `beforeLift` runs with the pen still down. */
export async function draw(page: Page, spots: Spot[], beforeLift?: () => Promise<unknown>) {
  const corner = await canvas(page).boundingBox();
  const cdp = await page.context().newCDPSession(page);
  const send = (type, [x, y, force = 0.5]: Spot) =>
    cdp.send('Input.dispatchMouseEvent', {
      type,
      x: corner.x + x,
      y: corner.y + y,
      force,
      pointerType: 'pen',
      button: 'left',
      buttons: type === 'mouseReleased' ? 0 : 1,
      clickCount: 1,
    });
  await send('mousePressed', spots[0]);
  await Promise.all(spots.slice(1).map((spot) => send('mouseMoved', spot)));
  await beforeLift?.();
  await send('mouseReleased', spots.at(-1));
  await cdp.detach();
}

/** Each step lists every finger that is down. */
export async function touch(page: Page, steps: Spot[][]) {
  const cdp = await page.context().newCDPSession(page);
  const began = Date.now() / 1000;
  for (const [index, fingers] of [...steps, []].entries()) {
    const lands = fingers.length > (steps[index - 1]?.length ?? 0);
    await cdp.send('Input.dispatchTouchEvent', {
      type: fingers.length === 0 ? 'touchEnd' : lands ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([x, y], id) => ({ x, y, id })),
      timestamp: began + index / 1000,
    });
  }
  await cdp.detach();
}

export interface Picture {
  width: number;
  height: number;
  data: ArrayLike<number>;
}

export const decodePng = (bytes: Buffer): Picture => PNG.sync.read(bytes);
export const onScreen = async (page: Page) =>
  decodePng(await canvas(page).screenshot({ scale: 'css' }));

export function pixelAt({ width, data }: Picture, x: number, y: number): number[] {
  const at = (Math.round(y) * width + Math.round(x)) * 4;
  return [data[at], data[at + 1], data[at + 2], data[at + 3]];
}

export function isDark(picture: Picture, x: number, y: number): boolean {
  const [red, green, blue, alpha] = pixelAt(picture, x, y);
  return alpha > 128 && red + green + blue < 250;
}

/** The share of pixels that differ by more than smoothing explains. */
export function difference(a: Picture, b: Picture): number {
  let differing = 0;
  for (let at = 0; at < a.data.length; at += 4) {
    if ([0, 1, 2, 3].some((part) => Math.abs(a.data[at + part] - b.data[at + part]) > 96))
      differing++;
  }
  return differing / (a.width * a.height);
}

/** Each frame as the browser's own decoder gives it. */
export async function decodeGif(page: Page, bytes: Buffer) {
  const frames = await page.evaluate(async (base64) => {
    const data = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
    const decoder = new ImageDecoder({ data, type: 'image/gif' });
    await Promise.all([decoder.tracks.ready, decoder.completed]);
    const decoded = [];
    for (let frameIndex = 0; frameIndex < decoder.tracks.selectedTrack.frameCount; frameIndex++) {
      const { image } = await decoder.decode({ frameIndex });
      const sheet = document.createElement('canvas');
      Object.assign(sheet, { width: image.displayWidth, height: image.displayHeight });
      sheet.getContext('2d').drawImage(image, 0, 0);
      decoded.push({ ms: image.duration / 1000, png: sheet.toDataURL().split(',')[1] });
      image.close();
    }
    return decoded;
  }, bytes.toString('base64'));
  return frames.map(({ ms, png }) => ({
    ms,
    picture: () => decodePng(Buffer.from(png, 'base64')),
  }));
}

export async function open(page: Page, tool = 'scribbler') {
  await page.goto(`/tool/${tool}`);
  await expect(canvas(page)).toBeVisible();
}

export async function choose(page: Page, opener: string | RegExp, ...items: (string | RegExp)[]) {
  await button(page, opener).click();
  for (const item of items)
    await page.getByRole('dialog').getByRole('button', { name: item }).click();
}

/** Waits until each spot is dark or not, as given. */
export const expectInk = (page: Page, spots: Spot[], wanted: boolean[]) =>
  expect
    .poll(async () => {
      const screen = await onScreen(page);
      return spots.map(([x, y]) => isDark(screen, x, y));
    })
    .toEqual(wanted);

export async function exported(page: Page, format: string, ...choices: string[]) {
  await button(page, 'Export').click();
  for (const choice of [format, ...choices]) await radio(page, choice).click();
  const file = await downloadFrom(page, () => button(page, `Export ${format}`).click());
  await sheetClosed(page);
  return file;
}

export const SKY = [40, 160, 220];

export function skyPhoto() {
  const photo = new PNG({ width: 80, height: 60 });
  photo.data.fill(Buffer.from([...SKY, 255]));
  return { name: 'sky.png', mimeType: 'image/png', buffer: PNG.sync.write(photo) };
}
