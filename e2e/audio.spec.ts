import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { silentMp3 } from '../apps/mobile/src/testing/mp3';
import {
  button,
  doubleTap,
  downloadFrom,
  field,
  pickWith,
  reading,
  shoot,
  text,
} from './support/actions';
import {
  amplitudeAt,
  decodeWav,
  frequencyOf,
  listenTo,
  rms,
  sine,
  slice,
  wavFeed,
} from './support/sound';
import { expect, test } from './support/test';

const radio = (page: Page, name: string) => page.getByRole('radio', { name });
const position = (page: Page) => page.getByTestId('position');

/** Rows are recycled, so their order in the page is not their order on the screen. */
async function act(page: Page, kind: string, action: string) {
  const row = button(page, new RegExp(`· ${kind} ·`)).locator('..');
  await row.getByRole('button', { name: /^Actions for/ }).click();
  await button(page, action).click();
}

async function slide(page: Page, name: string, fraction: number) {
  const slider = page.getByRole('slider', { name });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width * fraction, y: height / 2 } });
}

test('each recorder mode keeps the tones that it has room for', async ({ newDevice }) => {
  const tones = [1000, 12_000, 19_000];
  const microphone = wavFeed((t) => tones.reduce((sum, hz) => sum + sine(hz, 0.2)(t), 0));
  const page = await newDevice({ microphone });
  const speaker = await listenTo(page);
  await page.goto('/tool/recorder');
  for (const [mode, sampleRate, bits, kept] of [
    ['Voice', 16_000, 16, [true]],
    ['Standard', 32_000, 16, [true, true]],
    ['High quality', 48_000, 24, [true, true, true]],
  ] as const) {
    await radio(page, mode).click();
    await button(page, 'Record').click();
    await expect(reading(page)).not.toHaveText('0:00');
    await expect(page.getByTestId('waveform')).toHaveAttribute('d', /v[3-7]\d/);
    if (mode === 'Standard') await shoot(page, 'recorder');
    await button(page, 'Stop').click();
    const sound = decodeWav((await downloadFrom(page, () => act(page, mode, 'Share'))).bytes);
    expect(sound).toMatchObject({ sampleRate, bits });
    expect(amplitudeAt(sound, 1000)).toBeCloseTo(0.2, 2);
    const audible = tones.filter((hz) => hz < sampleRate / 2);
    expect(audible.map((hz) => amplitudeAt(sound, hz) > 0.1)).toEqual(kept);
    // What a mode has no room for is left out, and not folded down to a lower pitch.
    if (mode === 'Voice') expect(amplitudeAt(sound, 4000)).toBeLessThan(0.005);
  }

  await act(page, 'Voice', 'Rename');
  await field(page, 'Name').fill('Choir');
  await field(page, 'Name').press('Enter');
  await speaker.take();
  await button(page, /^Choir/).click();
  await expect.poll(async () => amplitudeAt(await speaker.gather(0.3), 1000)).toBeCloseTo(0.2, 1);
  await shoot(page, 'recordings');
  await act(page, 'Voice', 'Delete');
  await expect(text(page, /· Voice ·/)).toBeHidden();
});

test('a recording goes on after a pause and on other screens, and outlives its tab', async ({
  newDevice,
}) => {
  const page = await newDevice({ microphone: wavFeed(sine(440)) });
  await page.goto('/tool/recorder');
  await button(page, 'Record').click();
  await button(page, 'Pause').click();
  await button(page, 'Resume').click();
  await button(page, 'Back').click();
  await button(page, 'Recording sound').click();
  await expect(reading(page)).not.toHaveText(/^0:0[012]$/);
  await page.reload();
  const sound = decodeWav((await downloadFrom(page, () => act(page, 'Standard', 'Share'))).bytes);
  expect(sound.samples.length / sound.sampleRate).toBeGreaterThan(0.9);
  expect(amplitudeAt(sound, 440)).toBeCloseTo(0.5, 1);
});

test('a double tap on Stop saves once, and the playback bar leaves its row in view', async ({
  newDevice,
}) => {
  const page = await newDevice({
    microphone: wavFeed(sine(440)),
    viewport: { width: 390, height: 700 },
  });
  const rows = button(page, /^Recording \d/);
  await page.goto('/tool/recorder');
  for (const count of [1, 2]) {
    await button(page, 'Record').click();
    await expect(reading(page)).not.toHaveText(count === 1 ? /^0:0[0-2]$/ : '0:00');
    await doubleTap(button(page, 'Stop'));
    await expect(rows).toHaveCount(count);
    await expect(button(page, 'Record')).toBeVisible();
  }
  const names = (await rows.allInnerTexts()).map((row) => /Recording .*/.exec(row)[0]).sort();
  expect(names[0]).not.toBe(names[1]);
  const last = rows.filter({ hasText: names[0] });
  await last.click();
  await button(page, 'Pause playback').press('Enter');
  await expect(button(page, 'Resume playback')).toBeVisible();
  await expect(page.getByTestId('now-playing')).toHaveText(names[0]);
  await expect(last).toBeInViewport({ ratio: 0.95 });
  await shoot(page, 'recorder-playback');
});

test('the generator plays the asked frequency and shape, quietly and with no click', async ({
  page,
}) => {
  const speaker = await listenTo(page);
  await page.goto('/tool/tone-generator');
  async function settlesAt(hz: number) {
    await expect
      .poll(async () => Math.abs(frequencyOf(await speaker.next(0.5)) / hz - 1), { intervals: [0] })
      .toBeLessThan(0.001);
  }

  await field(page, 'Frequency').fill('100');
  await button(page, 'Play').click();
  const heard = [await speaker.gather(0.5)];
  expect(Math.max(...heard[0].samples.subarray(0, 48_000))).toBeLessThan(0.06);
  await slide(page, 'Volume', 0.9);
  await field(page, 'Frequency').fill('150');
  heard.push(await speaker.gather(0.6));
  await radio(page, 'Triangle').click();
  heard.push(await speaker.gather(0.4));
  await button(page, 'Stop').click();
  await expect(async () => {
    heard.push(await speaker.take());
    const last = heard.findLast(({ samples }) => samples.length > 0);
    expect(rms({ ...last, samples: last.samples.slice(-100) })).toBe(0);
  }).toPass();
  const all = heard.flatMap(({ samples }) => [...samples]);
  const steepest = all.reduce((most, x, i) => Math.max(most, Math.abs(x - (all[i - 1] ?? 0))), 0);
  // A 150 Hz sine at full volume moves 0.016 between samples.
  expect(steepest).toBeGreaterThan(0.005);
  expect(steepest).toBeLessThan(0.02);

  await radio(page, 'Sine').click();
  await button(page, 'Play').click();
  for (const hz of [20, 20_000, 1234.5]) {
    await field(page, 'Frequency').fill(String(hz));
    await settlesAt(hz);
  }
  await field(page, 'Frequency').fill('1000');
  for (const [shape, second, third] of [
    ['Square', 0, 1 / 3],
    ['Triangle', 0, 1 / 9],
    ['Sawtooth', 1 / 2, 1 / 3],
  ] as const) {
    await radio(page, shape).click();
    await expect(async () => {
      const sound = slice(await speaker.next(0.3), 0.15);
      const share = (hz: number) => amplitudeAt(sound, hz) / amplitudeAt(sound, 1000);
      expect([share(2000), share(3000)]).toEqual([expect.closeTo(second), expect.closeTo(third)]);
    }).toPass({ intervals: [0], timeout: 10_000 });
  }
  await slide(page, 'Pitch', 0.5);
  await expect(reading(page)).toHaveText(/^6\d\d$/);
  await shoot(page, 'tone');
  await field(page, 'Frequency').fill('25000');
  await expect(page.getByRole('alert')).toContainText(/20,?000/);
});

test('Morse translates both ways, and sounds at ITU timing', async ({ page }) => {
  const speaker = await listenTo(page);
  await page.goto('/tool/morse');
  await field(page, 'Morse').fill('… —- …');
  await expect(field(page, 'Text')).toHaveValue('SOS');
  await field(page, 'Text').fill('ae #t');
  await expect(field(page, 'Morse')).toHaveValue('.- . / ? -');
  await shoot(page, 'morse');
  await button(page, 'Play').click();
  await expect(button(page, 'Stop')).toBeVisible();
  await expect(button(page, 'Play')).toBeVisible();
  const sound = await speaker.take();
  const edges: number[] = [];
  for (let at = 0; at < sound.samples.length / sound.sampleRate; at += 0.005) {
    if (Number(rms(slice(sound, at, at + 0.005)) > 0.17) !== edges.length % 2) edges.push(at);
  }
  // At 12 words a minute a unit is 0.1 s.
  expect(edges.slice(1).map((at, i) => (at - edges[i]) / 0.1)).toEqual(
    [1, 1, 3, 3, 1, 7, 3].map((units) => expect.closeTo(units, 0.6)),
  );
});

test('music imports past a damaged file, and plays, seeks and moves on', async ({ page }) => {
  const mp3 = (name: string, buffer: Buffer) => ({ name, buffer, mimeType: 'audio/mpeg' });
  const playing = page.getByTestId('now-playing');
  await page.goto('/tool/music-player');
  await shoot(page, 'music-empty');
  await pickWith(page, () => button(page, 'Import MP3s').click(), [
    mp3('01.mp3', silentMp3(200, 'Morning song')),
    mp3('broken.mp3', Buffer.from('<html>Not found</html>')),
    mp3('Short one.mp3', silentMp3(0.5)),
    mp3('03.mp3', silentMp3(90.5, 'Evening song')),
  ]);
  await expect(text(page, /broken\.mp3: damaged/)).toBeVisible();
  await shoot(page, 'music-refused');
  await page.reload();
  await button(page, /^Morning song.*3:(19|20)/).click();
  await expect(position(page)).not.toHaveText('0:00');
  await button(page, 'Pause').click();
  await slide(page, 'Position', 0.5);
  await expect(position(page)).toHaveText(/^1:[34]\d$/);
  await shoot(page, 'music');
  await button(page, 'Previous').click();
  await expect(position(page)).toHaveText('0:00');
  await button(page, 'Next').click();
  await expect(playing).toHaveText('Evening song');
  await expect(button(page, 'Pause')).toBeVisible();
  expect(await page.evaluate(() => navigator.mediaSession.metadata.title)).toBe('Evening song');
  await button(page, 'Back').click();
  await button(page, 'Stop').click();
  expect(await page.evaluate(() => navigator.mediaSession.metadata)).toBeNull();
});

test('the tinytag samples show their titles', async ({ page }) => {
  const folder = path.resolve(__dirname, '../../shared/data/mp3-id3');
  test.skip(!existsSync(path.dirname(folder)), '../shared/data is absent');
  const expected = JSON.parse(readFileSync(path.join(folder, 'expected.json'), 'utf8'));
  const playable = Object.keys(expected).filter((name) => !expected[name]._damaged);
  await page.setViewportSize({ width: 390, height: 2000 });
  await page.goto('/tool/music-player');
  const paths = playable.map((name) => path.join(folder, name));
  await pickWith(page, () => button(page, 'Import').click(), paths);
  await expect(text(page, `${playable.length} tracks added`)).toBeVisible();
  const shown = await button(page, /^Remove /).evaluateAll((all) => all.map((b) => b.ariaLabel));
  expect(shown.sort()).toEqual(
    playable.map((name) => `Remove ${expected[name].title ?? name.slice(0, -4)}`).sort(),
  );
});

test('a browser speaks with local voices only, and says what it cannot do', async ({
  newDevice,
}) => {
  const page = await newDevice({ microphone: true });
  // Chromium has no voices of its own here.
  await page.addInitScript(`window.spoken = [];
    window.SpeechSynthesisUtterance = class { constructor(text) { this.text = text; } };
    speechSynthesis.getVoices = () => [
      { voiceURI: 'cloud', name: 'Cloud', lang: 'en-GB', localService: false },
      { voiceURI: 'de', name: 'Deutsch', lang: 'de-DE', localService: true },
      { voiceURI: 'en', name: 'English', lang: 'en-US', localService: true },
    ];
    speechSynthesis.speak = (said) => { spoken.push([said.voice.name, said.text]); said.onend(); };`);
  await page.goto('/tool/text-to-speech');
  const story = 'It was a dark night. '.repeat(100).trim();
  await field(page, 'Text').fill(story);
  await button(page, 'Speak').click();
  await page.waitForFunction('spoken.length === 3');
  const spoken = await page.evaluate<string[][]>('spoken');
  expect(spoken.map(([, words]) => words).join(' ')).toBe(story);
  expect(spoken[0][0]).toBe('English');
  await expect(text(page, 'A browser cannot save speech to a file')).toBeVisible();
  await shoot(page, 'text-to-speech');
  await page.goto('/tool/speech-to-text');
  await expect(text(page, 'A browser may send your voice')).toBeVisible();
  await page.goto('/tool/mic-mode');
  await expect(text(page, 'Mic mode needs the phone app')).toBeVisible();
  await shoot(page, 'mic-mode');
});
