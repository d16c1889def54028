import type { Page } from '@playwright/test';
import { getDocumentProxy } from 'unpdf';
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
import { pdfPages, pdfText } from './support/pdf';
import { seedRecords } from './support/storage';
import { expect, test } from './support/test';

const tab = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

/** `goBack` would wait for a navigation that the page may refuse. */
async function pressBrowserBack(page: Page) {
  const session = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test('acceptance 5: three at 10.00 with 5% tax make 31.50, and the PDF says so', async ({
  page,
}) => {
  const name = '<b>Tea & "cake" Чай';
  await page.goto('/tool/billing');
  await button(page, 'Share PDF').click();
  await expect(text(page, 'A bill needs at least one line.')).toBeVisible();
  await button(page, 'Seller and currency').click();
  await field(page, 'Seller’s name').fill('Corner stall');
  await field(page, 'Currency').fill('₹');
  await button(page, 'Save').click();

  await button(page, 'Add line').click();
  await button(page, 'Create product').click();
  await field(page, 'Name').fill(name);
  await field(page, 'Price before tax').fill('10,00');
  await field(page, 'Tax rate').fill('5');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(button(page, 'Keep editing')).toBeHidden();
  await pressBrowserBack(page);
  await button(page, 'Keep editing').click();
  await shoot(page, 'product');
  await button(page, 'Save').click();
  await button(page, /^<b>Tea/).click();
  await button(page, /^Quantity of/).click();
  await field(page, 'Quantity').fill('2');
  await button(page, 'Set').click();
  await button(page, /^More/).click();
  await expect(stat(page, 'Subtotal')).toHaveText('₹30.00');
  await expect(stat(page, 'Tax')).toHaveText('₹1.50');
  await expect(stat(page, 'Total')).toHaveText('₹31.50');
  await shoot(page, 'new-bill');

  const file = await downloadFrom(page, () => button(page, 'Share PDF').click());
  expect(file.name).toBe('Bill 1.pdf');
  const printed = await pdfText(file.bytes);
  expect(printed).toMatch(/^Bill 1 .* Corner stall/);
  expect(printed).toContain(`${name} 3 10.00 5% 30.00 Subtotal ₹30.00 Tax ₹1.50 Total ₹31.50`);
  await shoot(page, 'bill');
  await button(page, 'Back').click();
  await tab(page, 'History').click();
  await expect(button(page, /^Bill 1.*₹31\.50/)).toBeVisible();
  await shoot(page, 'bills');
});

test('a bill of 200 lines runs over pages, and loses none', async ({ page }) => {
  const ids = Array.from({ length: 200 }, (_, n) => `p${n}`);
  await page.goto('/');
  await button(page, 'Billing').waitFor();
  await seedRecords(
    page,
    'product',
    ids.map((id) => ({ id, name: `Part ${id}`, price: '0.35', taxRatePct: '7.5' })),
  );
  await seedRecords(
    page,
    'billDraftLine',
    ids.map((id, addedAt) => ({ id, qty: 1, addedAt })),
  );
  await button(page, 'Billing').click();
  await expect(stat(page, 'Total')).toHaveText('75.25');
  const pages = await pdfPages(
    (await downloadFrom(page, () => button(page, 'Share PDF').click())).bytes,
  );
  expect(pages.length).toBeGreaterThan(4);
  expect(pages.join(' ').match(/p\d+/g)).toEqual(ids);
  expect(pages.at(-1)).toContain('Subtotal 70.00 Tax 5.25 Total 75.25');
});

test('a seller weighs, discounts, gives change, prints a receipt, voids and counts the day', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Billing').waitFor();
  await seedRecords(page, 'product', [
    { id: 'tea', name: 'चाय', price: '10', taxRatePct: '18', includesTax: true },
  ]);
  await button(page, 'Billing').click();
  await button(page, 'Seller and currency').click();
  await button(page, /^Paper/).click();
  await button(page, '58 mm receipt').click();
  await button(page, 'Save').click();
  await tab(page, 'Products').click();
  await button(page, 'Create product').click();
  await field(page, 'Name').fill('Apples');
  await field(page, 'Price with tax').fill('4');
  await button(page, /^Sold by/).click();
  await button(page, 'kg').click();
  await shoot(page, 'product-weighed');
  await button(page, 'Save').click();

  await tab(page, 'New bill').click();
  await button(page, 'Add चाय').click();
  await doubleTap(button(page, 'Add चाय'));
  await expect(stat(page, 'Total')).toHaveText('30.00');
  await button(page, 'Add Apples').click();
  await field(page, 'Quantity in kg').pressSequentially('0,75');
  await button(page, 'Add').click();
  await button(page, 'Discount').click();
  await field(page, 'Off the subtotal').fill('10');
  await shoot(page, 'discount');
  await button(page, 'Apply').click();
  await expect(stat(page, 'Total')).toHaveText('29.70');
  await shoot(page, 'till');
  await doubleTap(button(page, 'Save'));
  await field(page, 'Cash given').fill('50');
  await expect(stat(page, 'Change')).toHaveText('20.30');
  await shoot(page, 'change');

  const { bytes } = await downloadFrom(page, () => button(page, 'Share PDF').click());
  const receipt = await (await getDocumentProxy(Uint8Array.from(bytes))).getPage(1);
  expect(receipt.view[2]).toBe(164);
  expect(await pdfText(bytes)).toMatch(/Apples 0.75 kg × 4.00.*Total 29.70/);
  // Devanagari is drawn as a picture, which no font in the file could shape.
  expect(bytes.toString('latin1')).toContain('/Subtype /Image');

  await button(page, 'Next customer').click();
  await button(page, 'Add चाय').click();
  await expect(stat(page, 'Total')).toHaveText('10.00');
  await button(page, 'Save').click();
  await button(page, 'Void bill').click();
  await button(page, 'Void it').click();
  await expect(text(page, /^Voided/)).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'History').click();
  await expect(button(page, /^Bill 2.*Void/)).toBeVisible();
  await shoot(page, 'history');
  await button(page, /^Today’s takings/).click();
  await expect(reading(page)).toHaveText('29.70');
  await expect(stat(page, 'Tax')).toHaveText('4.12');
  await shoot(page, 'takings');
  const csv = await downloadFrom(page, () => button(page, 'Export CSV').click());
  expect(csv.bytes.toString()).toMatch(/no,,33.00,3.30,4.12,4.12,29.70\r\n2,.*,yes,/);
});
