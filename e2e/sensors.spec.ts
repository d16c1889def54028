import type { Page } from '@playwright/test';
import { startSpeedTestServer } from '@toolkit/speed-test';
import { posed, vibrating } from '../apps/mobile/src/testing/physics';
import { button, field, reading, shoot, stat, text } from './support/actions';
import { emulateSensors } from './support/sensors';
import { sine, wavFeed } from './support/sound';
import { expect, test } from './support/test';

const xyz = ({ x, y, z }): [number, number, number] => [x, y, z];
const nextUnit = (page: Page) => button(page, /^Unit: /).click();
const number = async (page: Page) => parseFloat(await reading(page).innerText());
const expectNear = (page: Page, value: number, within: number) =>
  expect.poll(async () => Math.abs((await number(page)) - value)).toBeLessThanOrEqual(within);

/** Sends a fix every half second, as a receiver does. */
async function emulateFixes(page: Page, fix: object) {
  await page.context().grantPermissions(['geolocation', 'clipboard-read', 'clipboard-write']);
  const cdp = await page.context().newCDPSession(page);
  const place = { latitude: 51.507351, longitude: -0.127758, accuracy: 5, ...fix };
  const send = () => cdp.send('Emulation.setGeolocationOverride', place);
  await send();
  const timer = setInterval(() => send().catch(() => undefined), 500).unref();
  page.once('close', () => clearInterval(timer));
}

test('acceptance 7: 10 m/s shows as 36 km/h, 22.4 mph and 19.4 knots', async ({ page }) => {
  await emulateFixes(page, { speed: 10, altitude: 250, altitudeAccuracy: 8 });
  await page.goto('/tool/speedometer');
  for (const [value, unit] of [
    ['36', 'km/h'],
    ['22.4', 'mph'],
    ['19.4', 'knots'],
  ]) {
    await expect(button(page, `Unit: ${unit}`)).toBeVisible();
    await expect(reading(page)).toHaveText(value);
    await nextUnit(page);
  }
  await shoot(page, 'speedometer');
  await page.goto('/tool/altitude');
  await expect(reading(page)).toHaveText('250');
  await nextUnit(page);
  await expect(reading(page)).toHaveText('820');
  await shoot(page, 'altitude');
});

test('acceptance 8: Humidity says that it is not available without the sensor', async ({
  page,
}) => {
  await page.goto('/tool/humidity');
  await expect(text(page, 'Not available on this device')).toBeVisible();
  await expect(reading(page)).toHaveCount(0);
});

test('acceptance 11: offline, the speed test says so and My location still works', async ({
  page,
}) => {
  await emulateFixes(page, {});
  // A browser fetches each screen as it is first opened; a phone has them all.
  await page.goto('/');
  for (const [tool, ready] of [
    ['Internet speed', 'No results yet'],
    ['My location', 'Latitude'],
  ]) {
    await button(page, tool).last().click();
    await expect(text(page, ready)).toBeVisible();
    await button(page, 'Back').click();
  }
  await page.context().setOffline(true);

  await button(page, 'Internet speed').last().click();
  await expect(text(page, 'No internet connection')).toBeVisible();
  await shoot(page, 'offline');
  await button(page, 'Back').click();
  await button(page, 'My location').last().click();
  await expect(text(page, '51.507351°')).toBeVisible();
  await expect(text(page, '-0.127758°')).toBeVisible();
  await expect(text(page, 'Unavailable')).toBeVisible();
  await shoot(page, 'my-location');
  await button(page, 'Copy').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('51.507351, -0.127758');
});

test('the speed test offers Retry, then measures its own server and keeps the result', async ({
  page,
}) => {
  const absent = await startSpeedTestServer({ port: 0 });
  await absent.close();
  await page.goto('/tool/internet-speed');
  await button(page, /^Server/).click();
  await field(page, 'Server address').fill(absent.url);
  await button(page, 'Save').click();
  await button(page, 'Start').click();
  await expect(text(page, 'could not be reached')).toBeVisible();

  // Interception would copy every upload to this process.
  await page.context().unrouteAll();
  const server = await startSpeedTestServer({ port: Number(new URL(absent.url).port) });
  await button(page, 'Retry').click();
  await expect(text(page, /down · .* up/)).toBeVisible({ timeout: 45_000 });
  await server.close();
  await expect(stat(page, 'Upload')).toHaveText(/\d Mbit\/s/);
  await shoot(page, 'internet-speed');
  await page.reload();
  await expect(text(page, /down · .* up/)).toBeVisible();
  await expect(text(page, server.url)).toHaveCount(2);
});

test('the compass, EMF and metal detectors follow the field', async ({ page }) => {
  const tilted = posed(318, 35, -20);
  const sensors = await emulateSensors(page, {
    accelerometer: xyz(tilted.up),
    magnetometer: xyz(tilted.field),
  });
  await page.goto('/tool/compass');
  await expectNear(page, 318, 1);
  await expect(text(page, 'NW · magnetic')).toBeVisible();
  await shoot(page, 'compass');
  await button(page, 'Calibrate').click();
  await expect(text(page, 'Turn the phone every way')).toBeVisible();
  await shoot(page, 'compass-calibrate');
  await button(page, 'Close').click();
  await sensors.set({ magnetometer: [0, 60, -80] });
  await expect(text(page, 'Disturbed field')).toBeVisible();

  await page.goto('/tool/emf-detector');
  await expect(reading(page)).toHaveText('100.0');
  await shoot(page, 'emf');
  await page.goto('/tool/metal-detector');
  await expect(reading(page)).toHaveText('0.0');
  await sensors.set({ magnetometer: [0, 72, -96] });
  await expect(reading(page)).toHaveText('20.0');
  await expect(text(page, 'Metal nearby')).toBeVisible();
  await shoot(page, 'metal');
});

test('the leveler, pendulum, RPM meter and vibrometer follow motion', async ({ page }) => {
  const sensors = await emulateSensors(page, {
    accelerometer: xyz(posed(0, 3, 4).up),
    gyroscope: [0, 0, (-100 * Math.PI) / 90],
  });
  await page.goto('/tool/leveler');
  await expectNear(page, 5, 0.4);
  await shoot(page, 'leveler');
  await sensors.set({ accelerometer: xyz(posed(0, 84).up) });
  await expect(text(page, /^Leans back from plumb/)).toBeVisible();
  await expectNear(page, 6, 0.6);
  await shoot(page, 'leveler-wall');
  await sensors.set({ accelerometer: [-0.5, Math.sqrt(0.75), 0] });
  await expect(text(page, 'On edge · left end is high')).toBeVisible();
  await expectNear(page, 30, 0.4);
  await shoot(page, 'leveler-edge');

  await page.goto('/tool/pendulum');
  await expectNear(page, 30, 0.4);
  await shoot(page, 'pendulum');
  await page.goto('/tool/rpm-meter');
  await expect(reading(page)).toHaveText('33.3');
  await shoot(page, 'rpm');

  await sensors.set({ accelerometer: (t) => xyz(vibrating([3, 60])(t)) });
  await page.goto('/tool/vibrometer');
  await expect(text(page, /^(2\.9|3\.[01]) Hz$/)).toBeVisible();
  await shoot(page, 'vibrometer');
});

test('sound level weighs a 100 Hz hum, or not', async ({ newDevice }) => {
  const page = await newDevice({ microphone: wavFeed(sine(100, (Math.SQRT2 * 2500) / 32_768)) });
  await page.goto('/tool/sound-level');
  await expectNear(page, 90 - 19.1, 0.3);
  await shoot(page, 'sound-level');
  await nextUnit(page);
  await expectNear(page, 90, 0.3);
});

test('the ruler is calibrated against a card, and remembers it', async ({ page }) => {
  async function dragSecondMark(points: number) {
    await page.getByRole('slider', { name: 'Second mark' }).hover();
    const box = await page.getByRole('slider', { name: 'Second mark' }).boundingBox();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    await page.mouse.down();
    await page.mouse.move(x, y + points, { steps: 4 });
    await page.mouse.up();
  }
  await page.goto('/tool/ruler');
  await expect(text(page, 'calibrate for true size')).toBeVisible();
  await dragSecondMark(240);
  await button(page, 'Calibrate').click();
  await button(page, /long side/).click();
  await expect(reading(page)).toHaveText('8.56 cm');
  await page.reload();
  await expect(reading(page)).toHaveText('4.28 cm');
  await expect(text(page, /^1\.69 in$/)).toBeVisible();
  await shoot(page, 'ruler');
});

test('the screen light works without a torch', async ({ page }) => {
  await page.goto('/tool/torch');
  await button(page, 'Screen light').click();
  const light = button(page, 'Turn off the screen light');
  await expect(light).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  expect(await light.boundingBox()).toMatchObject({ x: 0, y: 0, ...page.viewportSize() });
  await light.click();
  await expect(light).toBeHidden();
  await shoot(page, 'torch');
});
