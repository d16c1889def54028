import type { Page } from '@playwright/test';
import { button, downloadFrom, pickWith, shoot, text } from './support/actions';
import { cameraFeed } from './support/cameraFeed';
import { touch } from './support/drawing';
import { joinByCode, pair } from './support/pairing';
import { amplitudeAt, listenTo, makeSound, rms, sine, wavBytes, wavFeed } from './support/sound';
import { expect, test } from './support/test';

const TRANSFER = '/tool/file-transfer';
const PATIENT = { timeout: 30_000 };

/** Noise suppression removes a steady tone, so this one comes in syllables. */
const syllables = (hz) => wavFeed((t) => (t % 0.25 < 0.17 ? sine(hz, 0.5)(t) : 0));

const TRACKS = `window.tracks = [];
  const ask = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (wish) => {
    const stream = await ask(wish);
    tracks.push(...stream.getTracks());
    return stream;
  };`;
const liveTracks = (page: Page) =>
  page.evaluate(`tracks.filter((track) => track.readyState === 'live').length`);

async function openFromHub(page: Page, title: string) {
  await button(page, /^Connected to/).click();
  await button(page, title).click();
}

const leftAndRight = (page: Page) =>
  page
    .getByRole('img', { name: 'Live picture' })
    .locator('canvas')
    .evaluate((canvas: HTMLCanvasElement) =>
      [0.25, 0.75].map((across) => {
        const [r, g, b] = canvas
          .getContext('2d')
          .getImageData(canvas.width * across, canvas.height / 2, 1, 1).data;
        return r > 180 && g + b < 120 ? 'red' : b > 180 && r + g < 120 ? 'blue' : 'other';
      }),
    );

const redAndBlue = () =>
  cameraFeed((x) => (x < 640 ? [220, 20, 20] : [20, 20, 220]), { width: 1280, height: 960 });

async function expectFullSizePhoto(viewer: Page, label: string) {
  const { bytes } = await downloadFrom(viewer, () => button(viewer, label).click());
  const size = await viewer.evaluate(async (data) => {
    const { width, height } = await createImageBitmap(
      new Blob([Uint8Array.from(atob(data), (c) => c.charCodeAt(0))]),
    );
    return [width, height];
  }, bytes.toString('base64'));
  expect(size).toEqual([1280, 960]);
}

const flip = (page: Page, name: string) => page.getByRole('switch', { name }).click();

test('CCTV: nothing until accepted; then picture, sound, alerts and a snapshot; an alarm when it is lost', async ({
  newDevice,
}) => {
  const page = await newDevice({ microphone: syllables(1240), hasTouch: true });
  const camera = await newDevice({
    second: true,
    camera: redAndBlue(),
    microphone: syllables(440),
  });
  const [ear, nursery] = await Promise.all([page, camera].map(listenTo));
  await camera.addInitScript(TRACKS);
  await pair(TRANSFER, page, camera);
  await openFromHub(page, 'CCTV');
  await shoot(page, 'cctv-lobby');
  await button(page, 'Watch').click();
  await button(camera, 'Decline').click();
  await expect(text(page, /declined\./)).toBeVisible();

  await button(page, 'Watch').click();
  await expect(text(camera, /asks to watch your camera/)).toBeVisible();
  expect(await camera.evaluate('tracks.length')).toBe(0);
  await button(camera, 'Accept').click();
  await expect.poll(() => leftAndRight(page), PATIENT).toEqual(['red', 'blue']);
  await expect(text(page, /^No sound · battery \d+%/)).toBeVisible();

  await flip(camera, 'Sound');
  await flip(camera, 'Let them come and go');
  await expect.poll(async () => amplitudeAt(await ear.next(1), 440), PATIENT).toBeGreaterThan(0.01);
  await flip(page, 'Noise');
  await expect(button(page, /^Noise \d/)).toBeVisible(PATIENT);
  await shoot(page, 'cctv-viewer');
  await shoot(camera, 'cctv-camera');
  await button(page, 'Hold to talk').hover();
  await page.mouse.down();
  await expect
    .poll(async () => amplitudeAt(await nursery.next(1), 1240), PATIENT)
    .toBeGreaterThan(0.01);
  await page.mouse.up();
  await button(camera, 'Dim screen').click();
  await expect(
    button(camera, /camera and microphone are on Browser \d+ is watching/),
  ).toBeVisible();

  const picture = () => page.getByRole('img', { name: 'Live picture' }).boundingBox();
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(picture).toMatchObject({ width: 844, height: 390 });
  await button(page, 'Zoom in').click();
  await expect.poll(picture).toMatchObject({ height: 975 });
  await shoot(page, 'cctv-sideways');
  // Far more than undoes the zoom, since a pinch counts only from where it is recognised.
  const closing = Array.from({ length: 14 }, (_, step) => 300 - 20 * step);
  await touch(
    page,
    closing.map((reach) => [
      [422 - reach, 195],
      [422 + reach, 195],
    ]),
  );
  await expect.poll(picture).toMatchObject({ width: 844, height: 390 });
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(button(page, 'Full screen')).toBeVisible();
  await expectFullSizePhoto(page, 'Snapshot');

  await button(page, 'Stop watching').click();
  await expect(button(camera, /camera and microphone are on Nobody is watching/)).toBeVisible();
  await shoot(page, 'cctv-after');
  await button(page, 'Watch').click();
  await expect(text(page, /^Live from/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'Watching CCTV')).toBeVisible();

  await button(camera, /Tap to wake/).click();
  await button(camera, 'Back').click();
  await button(camera, 'Leave').click();
  await expect(text(page, 'The camera is lost')).toBeVisible();
  await shoot(page, 'cctv-alarm');
  await expect.poll(async () => rms(await ear.next(1)), PATIENT).toBeGreaterThan(0.2);
  await button(page, 'Silence').click();
  await expect.poll(() => liveTracks(camera)).toBe(0);
});

test('Control device: the preview and the photo come back, and a missing torch is explained on both', async ({
  page,
  newDevice,
}) => {
  const camera = await newDevice({ second: true, camera: redAndBlue() });
  await pair(TRANSFER, camera, page);
  await openFromHub(page, 'Control device');
  await button(camera, 'Accept').click();
  await expect.poll(() => leftAndRight(page), PATIENT).toEqual(['red', 'blue']);
  await button(page, 'Torch on').click();
  await expect(text(page, 'That camera has no torch.')).toBeVisible();
  await expect(text(camera, /asked for the torch/)).toBeVisible();
  await shoot(page, 'control');
  await expectFullSizePhoto(page, 'Shutter');
});

test('Internet speed measures the Wi-Fi to the other phone, with no server', async ({
  page,
  newDevice,
}) => {
  await pair(TRANSFER, page, await newDevice({ second: true }));
  await button(page, 'Back').click();
  await button(page, 'Internet speed').last().click();
  await page.getByRole('radio', { name: 'Wi-Fi to a phone' }).click();
  await button(page, 'Start').click();
  await expect(text(page, /\d down · .*\d up/)).toBeVisible({ timeout: 45_000 });
  await expect(text(page, /\d ms\s+Wi-Fi to /)).toBeVisible();
});

async function twoVoices(newDevice) {
  const pages = [
    await newDevice({ microphone: syllables(440) }),
    await newDevice({ second: true, microphone: syllables(1240) }),
  ];
  const [first, second] = await Promise.all(
    pages.map(async (page) => {
      await page.addInitScript(TRACKS);
      const ear = await listenTo(page);
      return {
        page,
        hears: async (hz) => amplitudeAt(await ear.next(1), hz),
        level: async () => rms(await ear.next(0.5)),
      };
    }),
  );
  await pair(TRANSFER, first.page, second.page);
  return [first, second];
}

test('Wi-Fi call: it rings, both are heard, mute is silent, and hanging up frees the microphones', async ({
  newDevice,
}) => {
  const [caller, callee] = await twoVoices(newDevice);
  await openFromHub(caller.page, 'Wi-Fi call');
  await button(caller.page, 'Call').click();
  await button(caller.page, 'Cancel').click();
  await expect(text(callee.page, /^Missed call from/)).toBeVisible();
  await shoot(callee.page, 'missed');

  await button(callee.page, 'About File transfer').click();
  await button(caller.page, 'Call').click();
  await expect(text(callee.page, /is calling/)).toBeVisible();
  await callee.page.mouse.click(20, 60);
  await callee.page.keyboard.press('Escape');
  await shoot(callee.page, 'ringing');
  await button(callee.page, 'Accept').click();
  await expect.poll(() => callee.hears(440), PATIENT).toBeGreaterThan(0.01);
  await expect.poll(() => caller.hears(1240), PATIENT).toBeGreaterThan(0.01);

  await button(caller.page, 'Mute').click();
  await expect(text(callee.page, /is muted/)).toBeVisible();
  await expect.poll(callee.level).toBe(0);
  await shoot(callee.page, 'call');

  await button(callee.page, 'Back').click();
  await expect(text(callee.page, 'Wi-Fi call in progress')).toBeVisible();
  await shoot(callee.page, 'call-bar');
  await openFromHub(callee.page, 'Walkie-talkie');
  await expect(text(callee.page, /only one live mode/)).toBeVisible();
  await button(callee.page, 'Cancel').click();
  await button(callee.page, 'Back').click();
  await button(callee.page, 'Disconnect').click();
  await expect(text(callee.page, /Wi-Fi call will end/)).toBeVisible();
  await button(callee.page, 'Cancel').click();
  await button(callee.page, 'Stop').click();
  await expect(text(caller.page, /hung up\./)).toBeVisible();
  for (const { page } of [caller, callee]) await expect.poll(() => liveTracks(page)).toBe(0);
});

test('Walkie-talkie: a voice is heard, with its name, only while the button is held', async ({
  newDevice,
}) => {
  const [host, guest] = await twoVoices(newDevice);
  await openFromHub(guest.page, 'Walkie-talkie');
  await button(host.page, 'Accept').click();
  for (const { page } of [host, guest]) await expect(text(page, 'Nobody is talking')).toBeVisible();
  expect(await host.level()).toBe(0);

  await button(guest.page, 'Hold to talk').hover();
  await guest.page.mouse.down();
  await expect(text(host.page, /^Browser \d+ is talking/)).toBeVisible();
  await expect.poll(() => host.hears(1240), PATIENT).toBeGreaterThan(0.01);
  await shoot(host.page, 'walkie');
  await guest.page.mouse.up();
  await expect(text(host.page, 'Nobody is talking')).toBeVisible();
  await expect.poll(host.level).toBe(0);
});

test('Music group: three devices play, seek and pause together, one of them joining late', async ({
  page,
  newDevice,
}) => {
  const [early, late] = [await newDevice({ second: true }), await newDevice({ second: true })];
  const ears = await Promise.all([page, early, late].map(listenTo));
  const choose = async (name, buffer) => {
    await pickWith(page, () => button(page, 'Choose track').click(), {
      name,
      buffer,
      mimeType: 'audio/wav',
    });
  };
  const expectPitch = (hz, listeners) =>
    Promise.all(
      listeners.map((ear) =>
        expect.poll(async () => amplitudeAt(await ear.next(0.5), hz), PATIENT).toBeGreaterThan(0.1),
      ),
    );

  const code = await pair(TRANSFER, page, early);
  await openFromHub(page, 'Music group');
  await button(early, 'Accept').click();
  await expect(text(page, 'Joined')).toBeVisible();
  await choose('broken.mp3', Buffer.from('not music'));
  for (const device of [page, early])
    await expect(text(device, /cannot be played/).first()).toBeVisible();

  await choose(
    'Two notes.wav',
    wavBytes(makeSound((t) => sine(t < 100 ? 400 : 1000, 0.4)(t), 240, 8000)),
  );
  await expect(text(page, 'In step')).toBeVisible();
  await button(page, 'Play').click();
  await expectPitch(400, ears.slice(0, 2));
  await page.getByRole('slider', { name: 'Position' }).click();
  await joinByCode(late, code, TRANSFER);
  await button(late, 'Accept').click();
  await expectPitch(1000, ears);
  const delay = late.getByRole('slider', { name: 'Speaker delay' });
  const [track, thumb] = [
    await delay.boundingBox(),
    await delay.locator('> div').nth(1).boundingBox(),
  ];
  expect((thumb.x - track.x) / track.width).toBeCloseTo(2 / 7, 1);
  await shoot(page, 'music-host');
  await shoot(late, 'music-guest');

  await button(page, 'Pause').click();
  for (const ear of ears) await expect.poll(async () => rms(await ear.next(0.3))).toBe(0);
});
