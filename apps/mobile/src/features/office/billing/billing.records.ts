import * as v from 'valibot';
import { definePreference } from '@/records/preferences';
import { defineRecords } from '@/records/recordSet';

/** Amounts are text, such as "10.5", since binary fractions cannot hold them. */
const Decimal = v.pipe(v.string(), v.decimal());
const Count = v.pipe(v.number(), v.integer(), v.minValue(1));
const Quantity = v.pipe(v.number(), v.gtValue(0));

/** `unit`, such as kg, is for what is weighed or measured. The price is then of one of it. */
const pricing = {
  taxRatePct: Decimal,
  includesTax: v.optional(v.boolean()),
  unit: v.optional(v.string()),
};
/** Version 2 only adds fields that may be absent. */
const VERSION_2 = { version: 2, migrations: { 1: (data: unknown) => data } };

const ProductSchema = v.object({
  id: v.string(),
  name: v.string(),
  price: Decimal,
  ...pricing,
});

const LineSchema = v.object({
  productId: v.string(),
  name: v.string(),
  qty: Quantity,
  unitPrice: Decimal,
  ...pricing,
});

const BillSchema = v.object({
  id: v.string(),
  number: Count,
  createdAt: v.number(),
  seller: v.string(),
  currency: v.string(),
  lines: v.pipe(v.array(LineSchema), v.minLength(1)),
  subtotal: Decimal,
  discount: v.optional(Decimal),
  discountPct: v.optional(Decimal),
  /** All of it: what was added, and `includedTax`. */
  tax: Decimal,
  includedTax: v.optional(Decimal),
  total: Decimal,
});

/** A line of the bill being written. Its id is its product's. */
const DraftLineSchema = v.object({ id: v.string(), qty: Quantity, addedAt: v.number() });

const DiscountSchema = v.object({ isPercent: v.boolean(), value: Decimal });

export type Discount = v.InferOutput<typeof DiscountSchema>;
export type Product = v.InferOutput<typeof ProductSchema>;
export type BillLine = v.InferOutput<typeof LineSchema>;
export type Bill = v.InferOutput<typeof BillSchema>;
export type DraftLine = v.InferOutput<typeof DraftLineSchema>;

const alphabet = new Intl.Collator(undefined, { numeric: true });

export const products = defineRecords<Product>({
  kind: 'product',
  ...VERSION_2,
  schema: ProductSchema,
  order: (a, b) => alphabet.compare(a.name, b.name),
});

export const bills = defineRecords<Bill>({
  kind: 'bill',
  ...VERSION_2,
  schema: BillSchema,
  order: (a, b) => b.number - a.number,
});

export const draftLines = defineRecords<DraftLine>({
  kind: 'billDraftLine',
  ...VERSION_2,
  schema: DraftLineSchema,
  order: (a, b) => a.addedAt - b.addedAt,
});

/** Kept under its bill's id, so that the bill itself never changes. */
export const billVoids = defineRecords({
  kind: 'billVoid',
  version: 1,
  schema: v.object({ id: v.string(), at: v.number() }),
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

export const billPaper = definePreference('billPaper', v.picklist(['A4', '80 mm', '58 mm']), 'A4');

/** On the bill being written. */
export const draftDiscount = definePreference('billDiscount', v.nullable(DiscountSchema), null);
