import type { Page } from '@playwright/test';
import {
  button,
  doubleTap,
  downloadFrom,
  field,
  reading,
  shoot,
  stat,
  text,
} from './support/actions';
import { expect, test } from './support/test';

const tab = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

async function pickDay(page: Page, row: RegExp, day: string) {
  await button(page, row).click();
  await page.getByTestId(`react-native-paper-dates-day-${day}`).click();
  await shoot(page, 'date-picker');
  await button(page, 'OK').click();
}

test('acceptance 1: a note named todo with the extension .md exports as todo.md', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Notes').click();
  await expect(text(page, 'No notes yet')).toBeVisible();
  await doubleTap(button(page, 'Create note'));
  await field(page, 'Title').fill('todo');
  await field(page, 'Extension').fill('.md');
  await field(page, 'Extension').press('Enter');
  await page.keyboard.type('- Чай\n- milk');
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(`navigator.clipboard.writeText('too long '.repeat(200_000))`);
  await page.keyboard.press('ControlOrMeta+V');
  await expect(page.getByRole('alert')).toContainText('1,000,000 characters');
  await shoot(page, 'note');
  const file = await downloadFrom(page, () => button(page, 'Export').click());
  expect([file.name, file.bytes.toString()]).toEqual(['todo.md', '- Чай\n- milk']);

  await button(page, 'Back').click();
  await expect(button(page, /^todo.*- Чай - milk/)).toBeVisible();
  await shoot(page, 'notes');
  await page.reload();
  await field(page, 'Search notes').fill('coffee');
  await expect(text(page, 'No note matches')).toBeVisible();
  await field(page, 'Search notes').fill('чай');
  await button(page, /^todo/).click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No notes yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /^todo/)).toBeVisible();
});

test('acceptance 6: 180 cm and 81 kg show 25.0 and are kept, and 400 cm is refused', async ({
  page,
}) => {
  await page.goto('/tool/bmi');
  await field(page, 'Height').fill('18');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await field(page, 'Height').blur();
  await expect(page.getByRole('alert')).toHaveCount(1);
  await field(page, 'Height').fill('180');
  await field(page, 'Weight').fill('81');
  await expect(reading(page)).toHaveText('25.0');
  await shoot(page, 'bmi-empty');
  await doubleTap(button(page, 'Save result'));
  await expect(text(page, '25.0 · Overweight')).toHaveCount(1);
  await field(page, 'Height').fill('400');
  await button(page, 'Save result').click();
  await expect(page.getByRole('alert')).toHaveText('Enter 50 to 250 cm');
  await expect(field(page, 'Height')).toHaveValue('400');

  await field(page, 'Height').fill('180');
  await tab(page, 'Imperial').click();
  await expect(field(page, 'Inches')).toHaveValue('10.9');
  await expect(reading(page)).toHaveText('25.0');
  await shoot(page, 'bmi-imperial');
  await tab(page, 'Metric').click();
  await expect(field(page, 'Height')).toHaveValue('180');
  await tab(page, 'Imperial').click();
  await field(page, 'Height').fill('5.11');
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number');
  await tab(page, 'Metric').click();
  await expect(reading(page)).toHaveText('–');
  await tab(page, 'Imperial').click();
  await expect(field(page, 'Inches')).toHaveValue('');
  await page.reload();
  await expect(text(page, /5 ft 10.9 in, 178.6 lb/)).toHaveCount(1);
});

test('a countdown counts whole days across a change of clocks, and backwards', async ({
  newDevice,
}) => {
  const page = await newDevice({ timezoneId: 'America/New_York' });
  await page.clock.install({ time: new Date('2027-03-13T23:30:00-05:00') });
  await page.goto('/tool/days-counter');
  await button(page, 'Create countdown').click();
  await field(page, 'Label').fill('Trip');
  await pickDay(page, /^To /, '2027-2-15');
  await expect(reading(page)).toHaveText('2');
  await page.getByRole('switch', { name: 'Count from today' }).click();
  await pickDay(page, /^From /, '2027-2-20');
  await shoot(page, 'countdown');
  await button(page, 'Save').click();
  await expect(
    button(page, /^Trip On 20 Mar 2027, 15 Mar 2027 will be 5 days ago −5 days ago/),
  ).toBeVisible();
  await shoot(page, 'countdowns');
});

test('the converter and the speed calculator take numbers as people type them', async ({
  page,
}) => {
  await page.goto('/tool/unit-converter');
  await button(page, /^Category/).click();
  await button(page, 'Temperature').click();
  await field(page, 'Value').fill('36,6');
  await expect(reading(page)).toHaveText('97.88');
  await button(page, 'Swap').click();
  await expect(reading(page)).toHaveText('2.555555556');
  await shoot(page, 'converter');
  await field(page, 'Value').fill('5,432');
  await expect(reading(page)).toHaveText('3,000');
  await field(page, 'Value').fill('1.2.3');
  await expect(page.getByRole('alert')).toContainText('Enter a number');

  await page.goto('/tool/speed-calculator');
  await field(page, 'Distance').fill('1 500');
  await field(page, 'Hours').fill('0');
  await expect(page.getByRole('alert')).toContainText('Time must be greater than 0');
  await field(page, 'Hours').fill('12');
  await field(page, 'Minutes').fill('30');
  await expect(reading(page)).toHaveText('120');
  await expect(stat(page, 'mph')).toHaveText('74.56');
  await shoot(page, 'speed');
});
