import { button, field, reading, shoot, text } from './support/actions';
import { pair } from './support/pairing';
import { emulateSensors } from './support/sensors';
import { expect, test } from './support/test';

const leaning = (degrees: number): [number, number, number] => [
  Math.sin((degrees * Math.PI) / 180),
  Math.cos((degrees * Math.PI) / 180),
  0,
];

test('a device with no sensor reads another’s, with that one’s calibration, and is alerted', async ({
  page,
  newDevice,
  wifi,
}) => {
  const phone = await newDevice({ second: true });
  const sensors = await emulateSensors(phone, { accelerometer: leaning(3) });
  await pair('/tool/file-transfer', page, phone);
  await button(page, 'Back').click();
  await button(page, /^Pendulum bob/).click();
  await shoot(page, 'meter-absent');
  await button(page, 'Use another phone’s sensor').click();
  await expect(text(phone, /asks to read your tilt sensor/)).toBeVisible();
  await button(phone, 'Accept').click();
  await expect(text(phone, /reads this tilt sensor/)).toBeVisible();
  await expect(text(page, /^Live from Browser/)).toBeVisible();
  await expect(reading(page)).toHaveText(/^-(2\.9|3\.0)$/);

  await button(phone, 'Calibrate').click();
  await button(phone, 'Set to zero').click();
  await expect(reading(page)).toHaveText('0.0');
  await shoot(page, 'meter-reader');
  await shoot(phone, 'meter-sensor');

  await button(page, /^Alert/).click();
  await button(page, 'Below a level').click();
  await field(page, /^Level in/).fill('-10');
  await button(page, 'Save').click();
  wifi.switchOff();
  await expect(text(page, /^Not live/))
    .toBeVisible()
    .finally(wifi.switchOn);
  await button(page, 'Back').click();
  await sensors.set({ accelerometer: leaning(40) });
  await expect(page.getByRole('alertdialog', { name: /^Below -10/ })).toBeVisible({
    timeout: 30_000,
  });
  await button(page, 'Silence').click();

  await button(page, 'Reading another tilt sensor').click();
  await button(phone, 'Stop sharing').click();
  await button(page, 'Silence').click();
  await expect(text(page, /^Not live/)).toBeVisible();
  await shoot(page, 'meter-ended');
  await button(page, 'Stop reading').click();
  await expect(text(page, 'Not available on this device')).toBeVisible();
});
