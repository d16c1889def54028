import * as v from 'valibot';
import { definePreference } from '@/records/preferences';
import { defineRecords } from '@/records/recordSet';

/** Amounts are text, such as "10.5", since binary fractions cannot hold them. */
const Decimal = v.pipe(v.string(), v.decimal());
const Count = v.pipe(v.number(), v.integer(), v.minValue(1));

const ProductSchema = v.object({
  id: v.string(),
  name: v.string(),
  price: Decimal,
  taxRatePct: Decimal,
});

const LineSchema = v.object({
  productId: v.string(),
  name: v.string(),
  qty: Count,
  unitPrice: Decimal,
  taxRatePct: Decimal,
});

const BillSchema = v.object({
  id: v.string(),
  number: Count,
  createdAt: v.number(),
  seller: v.string(),
  currency: v.string(),
  lines: v.pipe(v.array(LineSchema), v.minLength(1)),
  subtotal: Decimal,
  tax: Decimal,
  total: Decimal,
});

/** A line of the bill being written. Its id is its product's. */
const DraftLineSchema = v.object({ id: v.string(), qty: Count, addedAt: v.number() });

export type Product = v.InferOutput<typeof ProductSchema>;
export type BillLine = v.InferOutput<typeof LineSchema>;
export type Bill = v.InferOutput<typeof BillSchema>;
export type DraftLine = v.InferOutput<typeof DraftLineSchema>;

const alphabet = new Intl.Collator(undefined, { numeric: true });

export const products = defineRecords<Product>({
  kind: 'product',
  version: 1,
  schema: ProductSchema,
  order: (a, b) => alphabet.compare(a.name, b.name),
});

export const bills = defineRecords<Bill>({
  kind: 'bill',
  version: 1,
  schema: BillSchema,
  order: (a, b) => b.number - a.number,
});

export const draftLines = defineRecords<DraftLine>({
  kind: 'billDraftLine',
  version: 1,
  schema: DraftLineSchema,
  order: (a, b) => a.addedAt - b.addedAt,
});

/** One record: the highest number ever given out. */
export const billCounter = defineRecords({
  kind: 'billCounter',
  version: 1,
  schema: v.object({ id: v.string(), last: Count }),
});

export const sellerDetails = definePreference(
  'seller',
  v.object({ seller: v.string(), currency: v.string() }),
  { seller: '', currency: '' },
);
