import { askForNumber } from '@/ui/dialogs/askForNumber';
import { typedNumber } from '@/ui/fields/NumberField';
import type { BillLine, Product } from './billing.records';
import { changeQuantity } from './draft';
import { QUANTITY } from './money';

const labelFor = (unit?: string): string => (unit ? `Quantity in ${unit}` : 'Quantity');

/** One more of it, or for what is weighed or measured, as much more as the user says. */
export async function addProduct({ id, name, unit }: Product): Promise<void> {
  const question = { title: name, label: labelFor(unit), confirm: 'Add' };
  const more = unit ? await askForNumber(question, { ...QUANTITY, above: 0, unit }) : 1;
  if (more !== undefined) await changeQuantity(id, (qty) => qty + more);
}

export async function askForQuantity({ productId, name, qty, unit }: BillLine): Promise<void> {
  const question = {
    title: name,
    label: labelFor(unit),
    initial: typedNumber(qty),
    confirm: 'Set',
  };
  const typed = await askForNumber(question, { ...QUANTITY, unit });
  if (typed !== undefined) await changeQuantity(productId, () => typed);
}
