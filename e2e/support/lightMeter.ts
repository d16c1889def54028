import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { button, field, reading, shoot } from './actions';
import { emulateSensors } from './sensors';
import { expect } from './test';

export const view = (page: Page, name: string) => page.getByRole('radio', { name }).click();
export const option = (page: Page, name: RegExp) =>
  page.getByRole('dialog').getByRole('button', { name }).click();

export async function choose(page: Page, row: RegExp, name: RegExp) {
  await button(page, row).click();
  await option(page, name);
}

export async function answer(page: Page, label: string, value: string, confirm = 'Save') {
  await field(page, label).fill(value);
  await button(page, confirm).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function openMeter(page: Page, light: number | null) {
  const sensors = await emulateSensors(page, { light, accelerometer: [0, 0, 1] });
  await page.goto('/tool/light-meter');
  async function shine(lux: number) {
    await sensors.set({ light: lux });
    await expect(reading(page)).toHaveText(String(lux));
  }
  return { ...sensors, shine };
}

export async function expectSound(page: Page, name: string) {
  await expect(page.locator('body')).not.toContainText(/NaN|Infinity/);
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
  await shoot(page, name);
}

/** Both run from 0 to 1 across the picture that has this name. */
export async function tapPicture(page: Page, name: RegExp, x: number, y: number) {
  const picture = page.getByRole('img', { name });
  const { width, height } = await picture.boundingBox();
  await picture.click({ position: { x: x * width, y: y * height } });
}
