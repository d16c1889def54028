import { useState, type ReactElement } from 'react';
import { deleteWithUndo } from '@/runtime/deleteWithUndo';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { Across, Section } from '@/ui/layout';
import { ChoiceRow } from '@/ui/layout/ChoiceRow';
import { SwitchRow } from '@/ui/layout/Row';
import { NumberField, useNumberInput } from '@/ui/fields/NumberField';
import { TextField } from '@/ui/fields/TextField';
import { FormScreen } from '../kit/FormScreen';
import { useNextField } from '../kit/useNextField';
import { WithRecord } from '../kit/WithRecord';
import { products, type Product } from './billing.records';
import { PRICE, storedDecimal, TAX_RATE } from './money';

const MAX_NAME_LENGTH = 500;
const UNITS = [
  { value: '', label: 'The piece' },
  ...['kg', 'g', 'lb', 'oz', 'L', 'm', 'ft', 'h'].map((value) => ({ value, label: value })),
];

/** A new product's price includes tax if every other's does. */
function includesTaxAtFirst(stored?: Product): boolean {
  const others = stored ? [stored] : products.view().records;
  return others.length > 0 && others.every(({ includesTax }) => includesTax);
}

function Form({ id, stored }: { id: string; stored?: Product }): ReactElement {
  const [name, setName] = useState(stored?.name ?? '');
  const [checked, setChecked] = useState(false);
  const price = useNumberInput(PRICE, stored?.price);
  const rate = useNumberInput(TAX_RATE, stored?.taxRatePct);
  const [unit, setUnit] = useState(stored?.unit ?? '');
  const [includesTax, setIncludesTax] = useState(() => includesTaxAtFirst(stored));
  const priceNext = useNextField();
  const rateNext = useNextField();
  const typed = [name, price.text, rate.text, unit, includesTax].join('\n');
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
      includesTax,
      unit: unit || undefined,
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
          label={includesTax ? 'Price with tax' : 'Price before tax'}
          suffix={unit && `/${unit}`}
          input={price}
          {...priceNext.to}
          {...rateNext.from}
        />
        <NumberField grow label="Tax rate" placeholder="0" input={rate} {...rateNext.to} />
      </Across>
      <Section>
        <SwitchRow title="Price includes tax" value={includesTax} onChange={setIncludesTax} />
        <ChoiceRow title="Sold by" options={UNITS} value={unit} onChange={setUnit} />
      </Section>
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
