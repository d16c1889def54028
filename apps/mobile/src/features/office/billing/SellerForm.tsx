import { useState, type ReactElement } from 'react';
import { Hint } from '@/ui/display/states';
import { TextField } from '@/ui/fields/TextField';
import { Section } from '@/ui/layout';
import { ChoiceRow } from '@/ui/layout/ChoiceRow';
import { FormScreen } from '../kit/FormScreen';
import { billPaper, sellerDetails } from './billing.records';

const MAX_SELLER_LENGTH = 1000;
const MAX_CURRENCY_LENGTH = 8;
const PAPERS = [
  { value: 'A4', label: 'A4' },
  { value: '80 mm', label: '80 mm receipt' },
  { value: '58 mm', label: '58 mm receipt' },
] as const;

export default function SellerForm(): ReactElement {
  const [stored] = useState(sellerDetails.get);
  const [seller, setSeller] = useState(stored.seller);
  const [currency, setCurrency] = useState(stored.currency);
  const [paper, setPaper] = useState(billPaper.get);

  async function save(): Promise<boolean> {
    await sellerDetails.set({ seller: seller.trim(), currency: currency.trim() });
    await billPaper.set(paper);
    return true;
  }

  return (
    <FormScreen
      title="Seller and currency"
      changed={
        seller !== stored.seller || currency !== stored.currency || paper !== billPaper.get()
      }
      onSave={save}
    >
      <TextField
        multiline
        label="Seller’s name"
        placeholder="Your name, and any address or tax number"
        maxLength={MAX_SELLER_LENGTH}
        value={seller}
        onChangeText={setSeller}
      />
      <TextField
        label="Currency"
        placeholder="A sign or code, such as ₹, € or USD"
        maxLength={MAX_CURRENCY_LENGTH}
        autoCorrect={false}
        value={currency}
        onChangeText={setCurrency}
      />
      <Hint>These go on new bills. Saved bills stay as they are.</Hint>
      <Section>
        <ChoiceRow
          title="Paper"
          icon="print-outline"
          options={PAPERS}
          value={paper}
          onChange={setPaper}
        />
      </Section>
    </FormScreen>
  );
}
