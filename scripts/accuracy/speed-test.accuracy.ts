import { existsSync } from 'node:fs';
import path from 'node:path';
import { startSpeedTestServer } from '@toolkit/speed-test';
import { speedClient } from '@/features/connect/internet-speed/client';
import { measureSpeed, type Speeds } from '@/features/connect/internet-speed/measureSpeed';
import { button, field, stat, text } from '../../e2e/support/actions';
import { launchBrowser, openPhone, serveApp } from '../../e2e/support/browser';
import { APP } from '../lib/run';
import { shapedLink } from '../lib/shapedLink';
import { judge } from '../lib/targets';

const ROUND_TRIP_MS = 30;
const WITHIN = 0.1;

const inNode = (url: string): Promise<Speeds> =>
  measureSpeed(speedClient(url, new AbortController().signal));

async function onScreen(url: string): Promise<Speeds> {
  const [app, browser] = [await serveApp(), await launchBrowser()];
  try {
    const page = await openPhone(browser, app.addresses[0]);
    await page.goto('/tool/internet-speed');
    await button(page, /^Server/).click();
    await field(page, 'Server address').fill(url);
    await button(page, 'Save').click();
    await button(page, 'Start').click();
    await text(page, /down · .* up/).waitFor({ timeout: 60_000 });
    const shown = async (name: string): Promise<number> =>
      parseFloat(await stat(page, name).innerText());
    return {
      downMbps: await shown('Download'),
      upMbps: await shown('Upload'),
      pingMs: await shown('Ping'),
    };
  } finally {
    await Promise.all([browser.close(), app.close()]);
  }
}

async function main(): Promise<void> {
  const built = existsSync(path.join(APP, 'dist/index.html'));
  if (!built) console.log('Chromium skipped: run `npm run build:web` first');
  const server = await startSpeedTestServer({ port: 0 });
  for (const [name, measure] of Object.entries({
    Node: inNode,
    ...(built && { Chromium: onScreen }),
  })) {
    for (const mbps of [5, 100]) {
      const link = await shapedLink(Number(new URL(server.url).port), mbps, ROUND_TRIP_MS);
      const { downMbps, upMbps, pingMs } = await measure(link.url).finally(link.close);
      const met = [downMbps, upMbps].every((found) => Math.abs(found / mbps - 1) <= WITHIN);
      judge(
        `${name}, ${mbps} Mbit/s and ${ROUND_TRIP_MS} ms`,
        `${downMbps.toFixed(2)} down, ${upMbps.toFixed(2)} up, ${pingMs} ms`,
        'within 10%',
        met,
      );
    }
  }
  await server.close();
}

void main();
