import { useState, type ReactElement } from 'react';
import { deleteWithUndo } from '@/runtime/deleteWithUndo';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { Across } from '@/ui/layout';
import { NumberField, useNumberInput } from '@/ui/fields/NumberField';
import { TextField } from '@/ui/fields/TextField';
import { FormScreen } from '../kit/FormScreen';
import { useNextField } from '../kit/useNextField';
import { WithRecord } from '../kit/WithRecord';
import { products, type Product } from './billing.records';
import { PRICE, storedDecimal, TAX_RATE } from './money';

const MAX_NAME_LENGTH = 500;

function Form({ id, stored }: { id: string; stored?: Product }): ReactElement {
  const [name, setName] = useState(stored?.name ?? '');
  const [checked, setChecked] = useState(false);
  const price = useNumberInput(PRICE, stored?.price);
  const rate = useNumberInput(TAX_RATE, stored?.taxRatePct);
  const priceNext = useNextField();
  const rateNext = useNextField();
  const typed = [name, price.text, rate.text].join('\n');
  const [opening] = useState(typed);

  async function save(): Promise<boolean> {
    setChecked(true);
    price.check();
    if (!name.trim() || price.decimal === null || rate.error) return false;
    await products.put({
      id,
      name: name.trim(),
      price: storedDecimal(price.decimal),
      taxRatePct: storedDecimal(rate.decimal ?? '0'),
    });
    return true;
  }

  return (
    <FormScreen
      title={stored ? 'Product' : 'New product'}
      changed={typed !== opening}
      onSave={save}
      onDelete={stored && (() => deleteWithUndo(products, stored, 'Product'))}
    >
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        maxLength={MAX_NAME_LENGTH}
        {...priceNext.from}
        autoFocus={!stored}
        error={checked && !name.trim() ? 'Enter a name' : undefined}
      />
      <Across style={{ alignItems: 'flex-start' }}>
        <NumberField
          grow
          label="Price before tax"
          input={price}
          {...priceNext.to}
          {...rateNext.from}
        />
        <NumberField grow label="Tax rate" placeholder="0" input={rate} {...rateNext.to} />
      </Across>
    </FormScreen>
  );
}

export default function ProductForm({ item }: ToolScreenProps): ReactElement {
  return (
    <WithRecord set={products} id={item}>
      {(id, stored) => <Form id={id} stored={stored} />}
    </WithRecord>
  );
}
