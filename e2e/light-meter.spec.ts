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
import { answer, choose, expectSound, openMeter, option, view } from './support/lightMeter';
import { expect, test } from './support/test';

const csv = (name: string, content: string) => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(content),
});

test('the meter waits, reads, warns, alerts, holds and calibrates', async ({ page }) => {
  const { set, shine } = await openMeter(page, null);
  await expect(text(page, 'Waiting for the sensor')).toBeVisible();
  await shine(400);
  await expect(text(page, 'Like an office · steady')).toBeVisible();
  await expectSound(page, 'meter');
  await button(page, 'Unit: lx').click();
  await expect(reading(page)).toHaveText('37.2');
  await button(page, 'Unit: fc').click();

  await set({ accelerometer: [0, 0.7, 0.7] });
  await expect(text(page, /Tilted/)).toBeVisible();
  await set({ accelerometer: [0, 0, 1] });
  await expect(text(page, /Tilted/)).toBeHidden();

  await choose(page, /^Alert/, /Above a level/);
  await answer(page, 'Level in lx', '1000');
  await expect(page.getByRole('alert')).toBeHidden();
  await shine(2000);
  await expect(page.getByRole('alert')).toContainText('Above 1000 lx');
  await expect(stat(page, 'Max')).toHaveText('2000');

  await shine(600);
  await button(page, 'Hold').click();
  await expect(button(page, 'Resume')).toBeVisible();
  await set({ light: 2000 });
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(reading(page)).toHaveText('600');

  await button(page, 'Calibrate').click();
  await option(page, /New profile/);
  await field(page, 'Profile name').fill('Daylight');
  await shoot(page, 'new-profile');
  await answer(page, 'Reference reading', '750', 'Save profile');
  await expect(reading(page)).toHaveText('2500');
  await page.reload();
  await expect(reading(page)).toHaveText('2500');
  await button(page, 'Calibrate').click();
  await shoot(page, 'profiles');
  await option(page, /Uncalibrated/);
  await expect(reading(page)).toHaveText('2000');
});

test('photo and plants follow the sensor, and no view breaks in the dark', async ({ page }) => {
  const { set } = await openMeter(page, 5400);
  await view(page, 'Photo');
  await expect(page.getByTestId('metered')).toHaveText('EV100 11.1 · 5400 lx');
  await expect(page.getByTestId('exposure')).toHaveText('f/8 at 1/30 s');
  await choose(page, /^ISO/, /^400(?!0)/);
  await button(page, 'Decrease f-number').click();
  await expect(page.getByTestId('exposure')).toHaveText('f/5.6 at 1/250 s');
  await expectSound(page, 'photo');
  await view(page, 'Shutter priority');
  await choose(page, /^ND filter/, /^ND4\D*2 stops/);
  await expect(page.getByTestId('exposure')).toHaveText('f/4 at 1/125 s');
  await expect(page.getByTestId('equivalent').first()).toHaveText('f/11/2000 s');
  await button(page, 'Use f/2 at 1/500 s').click();
  await expect(page.getByTestId('exposure')).toHaveText('f/2 at 1/500 s');

  await button(page, 'Take the key light').click();
  await set({ light: 1350 });
  await expect(page.getByTestId('metered')).toContainText('1350 lx');
  await button(page, 'Take the fill light').click();
  await expect(text(page, '4:1 · 2 stops')).toBeVisible();
  await shoot(page, 'ratio');

  await set({ light: 5400 });
  await view(page, 'Plants');
  await expect(reading(page)).toHaveText('100');
  await expect(page.getByTestId('daily-light')).toContainText('4.3 mol/m² a day');
  await expect(text(page, 'Suits plants that like low light')).toBeVisible();
  await expect(text(page, 'Needs 17 h')).toBeVisible();
  await expectSound(page, 'plants');

  await set({ light: 0 });
  await expect(reading(page)).toHaveText('0.0');
  for (const name of ['Meter', 'Room', 'Photo', 'Plants']) {
    await view(page, name);
    await expect(page.locator('body')).not.toContainText(/NaN|Infinity/);
  }
  await choose(page, /^Light source/, /Red-blue/);
  await expect(text(page, /Lux cannot tell/)).toBeVisible();
  await expect(reading(page)).toHaveText('–');
});

test('a recording runs on across screens, marks a pause, and outlives a crash', async ({
  page,
}) => {
  const { set, shine } = await openMeter(page, 100);
  await expect(reading(page)).toHaveText('100');
  await choose(page, /^Record$/, /Start now/);
  await expect(text(page, /Recording (?!0:00)\d/)).toBeVisible();
  await button(page, 'Pause').click();
  await shine(9000);
  await shine(300);
  await shoot(page, 'paused');
  await button(page, 'Resume').click();
  await button(page, 'Lock the screen').click();
  await shoot(page, 'lock');
  await button(page, 'Hold to unlock').hover();
  await page.mouse.down();
  await expect(button(page, 'Hold to unlock')).toBeHidden();
  await page.mouse.up();
  await button(page, 'Back').click();
  await set({ light: 700 });
  await button(page, /Light meter is recording/).click();
  await expect(reading(page)).toHaveText('700');
  await button(page, 'Stop').click();
  await button(page, 'Recordings').click();
  await button(page, /\d (s|min)$/).click();
  await expect(stat(page, 'Max')).toHaveText('700 lx');
  const { bytes } = await downloadFrom(page, () => button(page, 'Export CSV').click());
  expect(bytes.toString()).toMatch(
    /Illuminance \(lx\).*\n0,100,.*,gap\r\n[\d.]+,300,.*,700,.*,end/s,
  );

  await page.goto('/tool/light-meter');
  await expect(reading(page)).toHaveText('700');
  await choose(page, /^Record$/, /Start now/);
  await expect(text(page, /Recording (?!0:0[0-2])\d/)).toBeVisible();
  await page.goto('/tool/light-meter/recordings');
  await button(page, /cut short, and recovered/).click();
  await expect(stat(page, 'Mean')).toHaveText('700 lx');
  await expect(text(page, /1 sample in \d+ s/)).toBeVisible();
});

test('with no sensor it takes a typed value, and imports and explores a log', async ({ page }) => {
  await page.goto('/tool/light-meter');
  await expect(text(page, 'Not available on this device')).toBeVisible();
  await button(page, 'Type a light level').click();
  await field(page, 'Light level').fill('160');
  await expect(text(page, /Typed value/)).toBeVisible();
  await expect(text(page, 'Below the 500 lx advised for desk work')).toBeVisible();
  await shoot(page, 'typed');
  await view(page, 'Photo');
  await expect(page.getByTestId('exposure')).toHaveText('f/8 at 1 s');

  await button(page, 'Recordings').click();
  await expect(text(page, 'No recordings yet')).toBeVisible();
  const importing = () => button(page, 'Import CSV').click();
  await pickWith(page, importing, csv('bad.csv', 't,lux\n0,1\n1,dark\n2,3\n3,4\n'));
  await expect(page.getByRole('alert')).toContainText('Line 3, lux: "dark" is not a number');
  await shoot(page, 'refused');

  // Three days by the minute: a half sine of daylight, a two-hour gap, and one flash at night.
  const rows = Array.from({ length: 3 * 1440 + 1 }, (_, minute) => {
    const sun = Math.max(0, Math.round(-20_000 * Math.cos((minute * Math.PI) / 720)));
    const lux = minute === 1500 ? 99_999 : minute >= 3480 && minute < 3600 ? '' : sun;
    return `${new Date(Date.UTC(2026, 5, 1, 0, minute)).toISOString().slice(0, 19)};${lux}`;
  });
  await pickWith(page, importing, csv('Sill.csv', `Time;Lux\n${rows.join('\n')}`));
  await expect(reading(page)).toHaveText('10.2');
  const values = page.getByTestId('chart-values');
  await expect(values).toHaveText('0 lx to 99999 lx');
  await expect(button(page, /Mon 1 Jun/)).toContainText(
    /10.2 mol\/m² · 100% covered152,7\d\d lx·h/,
  );
  await expect(button(page, /Wed 3 Jun/)).toContainText('92% covered');
  await expectSound(page, 'recording');
  await button(page, /Mon 1 Jun/).click();
  await expect(page.getByTestId('chart-times')).toHaveText('Mon 1 Jun 00:00 to Tue 2 Jun 00:00');
  await view(page, 'Linear');
  for (let step = 0; step < 4; step++) await button(page, 'Zoom in').click();
  await expect(values).toHaveText(/^1998\d lx to 20000 lx/);
  await shoot(page, 'zoomed');
  const before = await page.getByTestId('chart-times').textContent();
  const chart = page.getByTestId('recording-chart');
  await chart.hover({ position: { x: 250, y: 90 } });
  await page.mouse.down();
  await page.mouse.move(100, 300, { steps: 6 });
  await page.mouse.up();
  await expect(page.getByTestId('chart-times')).not.toHaveText(before);
  await chart.click();
  await expect(page.getByTestId('chart-times')).toHaveText(/^At Mon 1 Jun 12:/);

  await text(page, /Ranges are usual guidance/).scrollIntoViewIfNeeded();
  await expect(button(page, /^Time above 1000 lx/)).toContainText('32 h 52 min');
  await shoot(page, 'days');
  await button(page, /^Time above/).click();
  await answer(page, 'Level in lx', '50000');
  await expect(button(page, /^Time above 50000 lx/)).toContainText(/lx1 min/);
  await choose(page, /^More$/, /Rename/);
  await answer(page, 'Name', 'Kitchen sill');
  await choose(page, /^More$/, /Delete/);
  await expect(text(page, 'No recordings yet')).toBeVisible();
});
