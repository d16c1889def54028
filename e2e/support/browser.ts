import path from 'node:path';
import { chromium, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import type { Network } from '@toolkit/link';
import { pagesIn, startServer } from '../../apps/desktop/src/serve/server';
import { findBrowser } from '../../scripts/lib/findBrowser';
import { APP } from '../../scripts/lib/run';

export interface Feeds {
  /** A y4m file that the camera shows, in a loop. `true` gives Chromium's own test picture. */
  camera?: string | true;
  /** A WAV file that the microphone hears, in a loop. `true` gives Chromium's own beeps. */
  microphone?: string | true;
  args?: string[];
}

export const serveApp = (network?: Network) =>
  startServer({ pages: pagesIn(path.join(APP, 'dist')), port: 0, lan: false, network });

export function launchOptions({ camera, microphone, args = [] }: Feeds = {}) {
  return {
    executablePath: findBrowser(),
    args: [
      '--disable-quic',
      '--autoplay-policy=no-user-gesture-required',
      ...(camera || microphone ? ['--use-fake-device-for-media-stream'] : []),
      ...(typeof camera === 'string' ? [`--use-file-for-fake-video-capture=${camera}`] : []),
      ...(typeof microphone === 'string'
        ? [`--use-file-for-fake-audio-capture=${microphone}`]
        : []),
      '--enable-features=GenericSensorExtraClasses',
      ...args,
    ],
  };
}

export const launchBrowser = (feeds?: Feeds): Promise<Browser> =>
  chromium.launch(launchOptions(feeds));

export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  reducedMotion: 'reduce',
  deviceScaleFactor: process.env.SHOTS ? 2 : 1,
};

/** A page at phone size with storage of its own. Its `goto` takes paths such as `/tool/bmi`. */
export async function openPhone(
  browser: Browser,
  baseURL: string,
  options: BrowserContextOptions = {},
): Promise<Page> {
  return (await browser.newContext({ ...PHONE, baseURL, ...options })).newPage();
}
