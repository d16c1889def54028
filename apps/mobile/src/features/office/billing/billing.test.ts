import fc from 'fast-check';
import {
  billCounter,
  bills,
  draftDiscount,
  draftLines,
  products,
  sellerDetails,
} from './billing.records';
import { changeQuantity, issueBill } from './draft';
import { formatMoney, storedDecimal } from './money';
import { labelledTotals, totalsOf } from './totals';

const line = (qty, unitPrice, taxRatePct) => ({
  productId: 'p',
  name: 'p',
  qty,
  unitPrice,
  taxRatePct,
});
const tea = { id: 'tea', name: 'Tea', price: '10', taxRatePct: '5' };

async function billTea() {
  await changeQuantity('tea', () => 3);
  return issueBill();
}

beforeEach(() => products.put(tea));
afterEach(() => jest.restoreAllMocks());

test.each([
  [[line(3, '10', '5')], '30.00', '1.50', '31.50'],
  [[line(1, '1.005', '0')], '1.01', '0.00', '1.01'],
  [[line(1, '2.9', '5')], '2.90', '0.15', '3.05'],
  [[line(1, '0.1', '5'), line(1, '0.1', '5'), line(1, '0.1', '5')], '0.30', '0.02', '0.32'],
  [
    [line(999_999, '999999999', '100')],
    '999998999000001.00',
    '999998999000001.00',
    '1999997998000002.00',
  ],
])('totals of %j', (lines, subtotal, tax, total) => {
  expect(totalsOf(lines)).toEqual({ subtotal, tax, total });
});

test('totals agree with whole-number arithmetic, and always add up', () => {
  const anyLine = fc.tuple(fc.integer({ min: 1, max: 999 }), fc.nat(1e8), fc.nat(1e6));
  const cents = (text) => BigInt(text.replace('.', ''));
  const halfUp = (amount: bigint, unit: bigint) => (2n * amount + unit) / (2n * unit);
  fc.assert(
    fc.property(fc.array(anyLine, { minLength: 1 }), (rows) => {
      const totals = totalsOf(
        rows.map(([qty, price, rate]) => line(qty, `${price}e-4`, `${rate}e-4`)),
      );
      const net = rows.reduce((sum, [qty, price]) => sum + BigInt(qty * price), 0n);
      const tax = rows.reduce(
        (sum, [qty, price, rate]) => sum + BigInt(qty * price) * BigInt(rate),
        0n,
      );
      expect(cents(totals.subtotal)).toBe(halfUp(net, 100n));
      expect(cents(totals.tax)).toBe(halfUp(tax, 10n ** 8n));
      expect(cents(totals.total)).toBe(cents(totals.subtotal) + cents(totals.tax));
    }),
    { seed: 1 },
  );
});

const withTax = (...fields: [number, string, string]) => ({
  ...line(...fields),
  includesTax: true,
});

test.each([
  [[withTax(3, '10', '18')], null, 'Subtotal 30.00, Total 30.00, Tax in the prices 4.58'],
  [[line(0.75, '3.99', '0'), line(0.75, '3.99', '0')], null, 'Subtotal 5.98, Tax 0.00, Total 5.98'],
  [
    [line(3, '10', '5')],
    { isPercent: true, value: '10' },
    'Subtotal 30.00, Discount 10% −3.00, Tax 1.35, Total 28.35',
  ],
  [
    [line(1, '10', '10'), withTax(1, '10', '25')],
    { isPercent: false, value: '10' },
    'Subtotal 20.00, Discount −10.00, Tax 0.50, Total 10.50, Tax in the prices 1.00',
  ],
  [
    [line(1, '4', '5')],
    { isPercent: false, value: '9' },
    'Subtotal 4.00, Discount −4.00, Tax 0.00, Total 0.00',
  ],
])('%j less %j', (lines, discount, rows) => {
  const shown = labelledTotals(totalsOf(lines, discount), '');
  expect(shown.map(({ label, value }) => `${label} ${value}`).join(', ')).toBe(rows);
});

test('amounts are stored plainly and shown in full', () => {
  expect(['1e3', '010.50', '-0'].map(storedDecimal)).toEqual(['1000', '10.5', '0']);
  expect([formatMoney('10', '₹'), formatMoney('1.459'), formatMoney('2.5', 'USD')]).toEqual([
    '₹10.00',
    '1.459',
    'USD\u00a02.50',
  ]);
});

test('a bill needs a line, and two taps make one bill', async () => {
  await expect(issueBill()).rejects.toThrow('at least one line');
  await Promise.all([1, 2, 3].map(() => changeQuantity('tea', (qty) => qty + 1)));
  const [first, second] = await Promise.allSettled([issueBill(), issueBill()]);
  expect(first).toMatchObject({ value: { number: 1, total: '31.50' } });
  expect(second.status).toBe('rejected');
});

test('changing a product or the seller leaves an old bill as it was', async () => {
  await sellerDetails.set({ seller: 'Stall', currency: '₹' });
  const { id } = await billTea();
  await products.put({ ...tea, name: 'Coffee', price: '99' });
  await sellerDetails.set({ seller: 'Shop', currency: '$' });
  expect(await bills.get(id)).toMatchObject({
    seller: 'Stall',
    currency: '₹',
    lines: [{ name: 'Tea', unitPrice: '10' }],
  });
});

test('numbers never repeat: not after a lost bill or a lost counter', async () => {
  const lost = await billTea();
  await bills.remove(lost.id);
  expect((await billTea()).number).toBe(lost.number + 1);
  await billCounter.remove('bills');
  expect((await billTea()).number).toBe(lost.number + 2);
});

test('weights add exactly, and a discount stays with its own bill', async () => {
  for (const more of [0.1, 0.2]) await changeQuantity('tea', (qty) => qty + more);
  await draftDiscount.set({ isPercent: true, value: '50' });
  expect(await issueBill()).toMatchObject({ lines: [{ qty: 0.3 }], discount: '1.50' });
  expect((await billTea()).total).toBe('31.50');
});

test('a bill that cannot be stored keeps its draft', async () => {
  jest.spyOn(bills, 'put').mockRejectedValueOnce(new Error('No space left'));
  await expect(billTea()).rejects.toThrow('No space');
  expect(await draftLines.all()).toMatchObject([{ id: 'tea', qty: 3 }]);
});
