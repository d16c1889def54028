import type { ReactElement } from 'react';
import { usePreferenceValue } from '@/records/preferences';
import type { RecordsView } from '@/records/recordSet';
import { useRecords } from '@/records/useRecords';
import { openTool } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { Across } from '@/ui/layout';
import { List } from '@/ui/layout/List';
import { EmptyState } from '@/ui/display/states';
import { shownNumber } from '../kit/shownNumber';
import { BillActions } from './BillActions';
import {
  bills,
  draftDiscount,
  draftLines,
  products,
  sellerDetails,
  type Bill,
  type BillLine,
} from './billing.records';
import { DiscountButton } from './DiscountButton';
import { changeQuantity, issueBill, pricedLines } from './draft';
import { LineRow } from './LineRow';
import { ProductButtons } from './ProductButtons';
import { askForQuantity } from './quantity';
import { totalsOf } from './totals';

function useDraft(): RecordsView<BillLine & { id: string }> {
  const draft = useRecords(draftLines);
  const catalogue = useRecords(products);
  return {
    damaged: draft.damaged,
    status: draft.status === 'ready' ? catalogue.status : draft.status,
    records: pricedLines(draft.records, catalogue.records).map((line) => ({
      ...line,
      id: line.productId,
    })),
  };
}

function Stepper({ line }: { line: BillLine }): ReactElement {
  const { productId, name, qty } = line;
  return (
    <Across style={{ gap: 0 }}>
      <IconButton
        look="bare"
        repeats={qty > 1}
        icon={qty <= 1 ? 'trash-outline' : 'remove'}
        label={qty <= 1 ? `Remove ${name}` : `Fewer ${name}`}
        onPress={() => changeQuantity(productId, (now) => now - 1)}
      />
      <Button
        small
        label={shownNumber(qty)}
        aria-label={`Quantity of ${name}: ${qty}`}
        onPress={() => askForQuantity(line)}
      />
      <IconButton
        look="bare"
        repeats
        icon="add"
        label={`More ${name}`}
        onPress={() => changeQuantity(productId, (now) => now + 1)}
      />
    </Across>
  );
}

export function DraftList(): ReactElement {
  const draft = useDraft();
  const catalogue = useRecords(products).records;
  const sold = useRecords(bills);
  const anyLines = draft.records.length > 0;
  const addLine = (): void => openTool('billing', { view: 'add' });
  return (
    <List
      {...draft}
      header={
        <>
          {catalogue.length > 0 && sold.status !== 'loading' && (
            <ProductButtons catalogue={catalogue} bills={sold.records} />
          )}
          {anyLines && (
            <Across>
              <Button grow icon="add" label="Add line" onPress={addLine} />
              <DiscountButton subtotal={totalsOf(draft.records).subtotal} />
            </Across>
          )}
        </>
      }
      empty={
        <EmptyState
          icon="receipt-outline"
          title="No lines yet"
          message="Add a product to start a bill."
        >
          <Button icon="add" label="Add line" onPress={addLine} />
        </EmptyState>
      }
      row={(line) => <LineRow line={line} trailing={<Stepper line={line} />} />}
    />
  );
}

async function saveAndShow(): Promise<Bill> {
  const bill = await issueBill();
  openTool('billing', { view: 'bill', item: bill.id });
  return bill;
}

export function DraftFooter(): ReactElement {
  const { currency } = usePreferenceValue(sellerDetails);
  const totals = totalsOf(useDraft().records, usePreferenceValue(draftDiscount));
  return (
    <BillActions totals={totals} currency={currency} obtainBill={saveAndShow}>
      <Button grow label="Save" onPress={saveAndShow} />
    </BillActions>
  );
}
