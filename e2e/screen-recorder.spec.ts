import type { Page } from '@playwright/test';
import { button, downloadFrom } from './support/actions';
import { amplitudeAt, sine, wavFeed } from './support/sound';
import { expect, test } from './support/test';

/** With this flag, Chromium answers its own question by choosing the tab of that title. */
const TITLE = 'Recorded tab';
const args = [`--auto-select-tab-capture-source-by-title=${TITLE}`];

async function startRecording(page: Page, format: string, withSound: boolean) {
  const tab = await page.context().newPage();
  await tab.setContent(`<title>${TITLE}</title><body style="background:red"><script>
    setInterval(() => (document.body.innerText = Date.now()), 100)</script>`);
  await page.goto('/tool/screen-recorder');
  await page.bringToFront();
  await page.evaluate(`window.slices = 0;
    const start = MediaRecorder.prototype.start;
    MediaRecorder.prototype.start = function (ms) {
      this.addEventListener('dataavailable', ({ data }) => data.size > 0 && slices++);
      start.call(this, ms);
    };
    undefined`);
  await button(page, /^Format/).click();
  await page.getByRole('dialog').getByText(format).click();
  await page.getByRole('switch', { name: 'Record audio' }).setChecked(withSound);
  await button(page, 'Start recording').click();
  return tab;
}

async function moreSlices(page: Page, count: number) {
  await page.evaluate('slices = 0');
  await expect
    .poll(() => page.evaluate('slices'), { timeout: 30_000 })
    .toBeGreaterThanOrEqual(count);
}

/** The recording's stated length, and whether it is red or blue at its start and near its end. */
async function watch(page: Page) {
  await button(page, /^Screen \d/).click();
  return page.locator('video').evaluate(async (video: HTMLVideoElement) => {
    const next = (event: string) => new Promise((done) => video.addEventListener(event, done));
    if (video.readyState < 2) await next('loadeddata');
    const { duration } = video;
    const colors = [];
    for (const time of [duration - 0.5, 0.2]) {
      video.currentTime = time;
      await next('seeked');
      const pen = new OffscreenCanvas(9, 9).getContext('2d');
      pen.drawImage(video, 0, 0, 9, 9);
      const [red, , blue] = pen.getImageData(4, 4, 1, 1).data;
      colors.unshift(red > 200 ? 'red' : blue > 200 && 'blue');
    }
    return { duration, colors };
  });
}

for (const [format, ending] of [
  ['WebM', 'is stopped'],
  ['MP4', 'loses its tab'],
]) {
  test(`a real tab, recorded as ${format}, has its length and seeks when it ${ending}`, async ({
    newDevice,
  }) => {
    const page = await newDevice({ microphone: wavFeed(sine(440)), args });
    const withSound = format === 'WebM';
    const tab = await startRecording(page, format, withSound);
    await moreSlices(page, 2);
    await tab.evaluate(() => (document.body.style.background = 'blue'));
    await moreSlices(page, 4);
    await (ending === 'is stopped' ? button(page, 'Stop').click() : page.reload());

    const { duration, colors } = await watch(page);
    expect(duration).toBeGreaterThan(3);
    expect(colors).toEqual(['red', 'blue']);

    const { name, bytes } = await downloadFrom(page, () => button(page, 'Share').click());
    expect(name).toMatch(new RegExp(`\\.${format}$`, 'i'));
    expect(bytes.subarray(0, 64).includes(format === 'MP4' ? 'ftyp' : 'webm')).toBe(true);
    const sound = await page.evaluate(async (base64) => {
      const data = await (await fetch(`data:;base64,${base64}`)).arrayBuffer();
      const decoded = await new OfflineAudioContext(1, 1, 8000)
        .decodeAudioData(data)
        .catch(() => null);
      return [...(decoded?.getChannelData(0).subarray(8000, 10_000) ?? [])];
    }, bytes.toString('base64'));
    const samples = Float32Array.from(sound);
    expect(amplitudeAt({ samples, sampleRate: 8000 }, 440) > 0.05).toBe(withSound);
  });
}
