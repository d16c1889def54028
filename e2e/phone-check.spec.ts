import type { Page } from '@playwright/test';
import { button, downloadFrom, shoot, text } from './support/actions';
import { emulateSensors } from './support/sensors';
import { sine, wavFeed } from './support/sound';
import { everythingStored } from './support/storage';
import { expect, test } from './support/test';

const swaying = (t: number): [number, number, number] => [0.1 * Math.sin(40 * t), 0, 1];

async function reportOf(page: Page) {
  await expect(button(page, 'Share report')).toBeVisible({ timeout: 75_000 });
  const stored = await everythingStored(page);
  const { bytes } = await downloadFrom(page, () => button(page, 'Share report').click());
  return { report: String(bytes), stored };
}

const titles = (report: string, outcome: string) =>
  [...report.matchAll(new RegExp(`^${outcome} +([\\w -]+?)(?: \\(|:|$)`, 'gm'))].map(
    ([, title]) => title,
  );

test('Check this phone passes what works, names what is absent, and leaves nothing', async ({
  newDevice,
}) => {
  const page = await newDevice({
    camera: true,
    microphone: wavFeed(sine(440)),
    geolocation: { latitude: 51.4779, longitude: -0.0015, accuracy: 8 },
    permissions: ['camera', 'microphone', 'geolocation', 'accelerometer', 'ambient-light-sensor'],
  });
  await emulateSensors(page, { accelerometer: swaying, light: 300 });
  await page.goto('/settings');
  await button(page, 'Check this phone').click();
  await expect(text(page, 'See what works here')).toBeVisible();
  await shoot(page, 'check-start');
  const before = await everythingStored(page);
  await button(page, 'Start').click();
  await expect(text(page, 'They use: notifications.')).toBeVisible();
  await shoot(page, 'check-permission');
  await text(page, 'Skip those checks').click();
  await expect(text(page, 'Gave the known answer').first()).toBeVisible();
  await shoot(page, 'check-running');

  const { report, stored } = await reportOf(page);
  await shoot(page, 'check-passed');
  expect(report).toContain('17 passed, 1 skipped, 6 absent');
  expect(titles(report, 'SKIPPED')).toEqual(['Alert']);
  expect(titles(report, 'ABSENT')).toContain('Barometer');
  expect(report).toMatch(/PASSED +Accelerometer \(.+\): \d+ Hz/);
  expect(report).not.toMatch(/51\.47|127\.0/);
  expect(stored).toBe(before);
});

test('it can be stopped; a broken adapter is reported as failed, with its error, and the rest still run', async ({
  page,
}) => {
  const sensors = await emulateSensors(page, { accelerometer: null });
  await page.goto('/settings/check');
  await button(page, 'Start').click();
  await text(page, 'Skip those checks').click();
  await button(page, 'Stop').click();
  await expect(text(page, 'Stopped early')).toBeVisible();

  await sensors.set({ accelerometer: swaying });
  await page.evaluate(
    `void (crypto.subtle.decrypt = async () => { throw new Error('No AES here'); })`,
  );
  await button(page, 'Run again').click();
  await text(page, 'Skip those checks').click();
  const { report } = await reportOf(page);
  await expect(text(page, 'Something does not work')).toBeVisible();
  await shoot(page, 'check-failed');
  expect(report).toMatch(/FAILED +AES-GCM \(.+\): No AES here/);
  expect(titles(report, 'FAILED')).toEqual(['AES-GCM', 'Pairing and transfer']);
  expect(titles(report, 'PASSED')).toEqual(expect.arrayContaining(['SHA-256', 'PDF']));
});
