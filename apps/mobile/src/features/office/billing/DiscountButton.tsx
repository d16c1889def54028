import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/controls/Button';
import { Segments } from '@/ui/controls/Segments';
import { Sheet } from '@/ui/dialogs/Sheet';
import { Hint } from '@/ui/display/states';
import { NumberField, useNumberInput } from '@/ui/fields/NumberField';
import { Across } from '@/ui/layout';
import { attempt } from '@/ui/notices';
import { draftDiscount } from './billing.records';
import { PAYMENT, storedDecimal, TAX_RATE } from './money';

const KINDS = [
  { value: true, label: 'Percent' },
  { value: false, label: 'Amount' },
];

function Form({ subtotal, onDone }: { subtotal: string; onDone: () => void }): ReactElement {
  const [stored] = useState(draftDiscount.get);
  const [isPercent, setIsPercent] = useState(stored?.isPercent ?? true);
  const off = useNumberInput(
    isPercent ? TAX_RATE : { ...PAYMENT, max: Number(subtotal) },
    stored?.value,
  );

  async function apply(): Promise<void> {
    off.check();
    if (off.decimal === null) return;
    await draftDiscount.set({ isPercent, value: storedDecimal(off.decimal) });
    onDone();
  }

  return (
    <>
      <Segments
        label="Kind of discount"
        options={KINDS}
        value={isPercent}
        onChange={setIsPercent}
      />
      <NumberField
        label="Off the subtotal"
        input={off}
        onSubmitEditing={() => attempt(apply)}
        selectTextOnFocus
        autoFocus
      />
      <Hint>Tax is worked out on what is left.</Hint>
      <Across>
        {stored && (
          <Button grow label="Remove" onPress={() => draftDiscount.set(null).then(onDone)} />
        )}
        <Button grow kind="primary" label="Apply" onPress={apply} />
      </Across>
    </>
  );
}

export function DiscountButton({ subtotal }: { subtotal: string }): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Button grow icon="pricetag-outline" label="Discount" onPress={() => setOpen(true)} />
      <Sheet open={open} title="Discount" onClose={close}>
        <Form subtotal={subtotal} onDone={close} />
      </Sheet>
    </>
  );
}
