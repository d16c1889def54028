import { oneAtATime } from '@/core/async';
import { UserError } from '@/core/errors';
import { newId } from '@/device/ids';
import {
  billCounter,
  bills,
  draftDiscount,
  draftLines,
  products,
  sellerDetails,
  type Bill,
  type BillLine,
  type DraftLine,
  type Product,
} from './billing.records';
import { QUANTITY } from './money';
import { totalsOf } from './totals';

const COUNTER = 'bills';

/** So that quick taps each count, and two of them cannot make two bills of one draft. */
const inTurn = oneAtATime();

/** The draft at today's prices. A line whose product was deleted drops out. */
export function pricedLines(
  draft: readonly DraftLine[],
  catalogue: readonly Product[],
): BillLine[] {
  const byId = new Map(catalogue.map((product) => [product.id, product]));
  return draft.flatMap(({ id, qty }) => {
    const product = byId.get(id);
    if (!product) return [];
    const { name, price, taxRatePct, includesTax, unit } = product;
    return { productId: id, name, qty, unitPrice: price, taxRatePct, includesTax, unit };
  });
}

/** A quantity of 0 removes the line. */
export function changeQuantity(id: string, change: (qty: number) => number): Promise<void> {
  return inTurn(async () => {
    const line = (await draftLines.get(id)) ?? { id, qty: 0, addedAt: Date.now() };
    const qty = Math.min(Number(change(line.qty).toFixed(QUANTITY.places)), QUANTITY.max);
    // A bill starts with no discount, however the one before it ended.
    const isNewBill = pricedLines(await draftLines.all(), await products.all()).length === 0;
    if (isNewBill && draftDiscount.get()) await draftDiscount.set(null);
    await (qty > 0 ? draftLines.put({ ...line, qty }) : draftLines.remove(id));
  });
}

/** Stored before its bill, so that a kill can skip a number but never repeat one. */
async function takeNumber(): Promise<number> {
  const counter = await billCounter.get(COUNTER);
  const last = (counter?.last ?? (await bills.all())[0]?.number ?? 0) + 1;
  await billCounter.put({ id: COUNTER, last });
  return last;
}

/** Turns the draft into a bill that holds its own copy of every name, price and rate. */
export function issueBill(): Promise<Bill> {
  return inTurn(async () => {
    const draft = await draftLines.all();
    const lines = pricedLines(draft, await products.all());
    if (lines.length === 0) throw new UserError('A bill needs at least one line.');
    const bill = {
      id: newId(),
      number: await takeNumber(),
      createdAt: Date.now(),
      lines,
      ...sellerDetails.get(),
      ...totalsOf(lines, draftDiscount.get()),
    };
    await bills.put(bill);
    await draftLines.remove(...draft.map(({ id }) => id));
    return bill;
  });
}
