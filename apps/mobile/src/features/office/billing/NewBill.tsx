import type { ReactElement } from 'react';
import { parseNumber } from '@/core/numbers/parseNumber';
import { decimalMark } from '@/device/locale';
import { usePreferenceValue } from '@/records/preferences';
import type { RecordsView } from '@/records/recordSet';
import { useRecords } from '@/records/useRecords';
import { openTool } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { askForText } from '@/ui/dialogs';
import { IconButton } from '@/ui/controls/IconButton';
import { Across } from '@/ui/layout';
import { List } from '@/ui/layout/List';
import { EmptyState } from '@/ui/display/states';
import { BillActions } from './BillActions';
import { draftLines, products, sellerDetails, type Bill, type BillLine } from './billing.records';
import { changeQuantity, issueBill, pricedLines } from './draft';
import { LineRow } from './LineRow';
import { QUANTITY, totalsOf } from './money';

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

async function askForQuantity({ productId, name, qty }: BillLine): Promise<void> {
  const parse = (text: string): ReturnType<typeof parseNumber> =>
    parseNumber(text, decimalMark(), { ...QUANTITY, min: 0 });
  const typed = await askForText({
    title: name,
    label: 'Quantity',
    initial: String(qty),
    confirm: 'Set',
    keyboardType: 'number-pad',
    check(text) {
      const parsed = parse(text);
      return parsed.ok ? undefined : parsed.message;
    },
  });
  const parsed = parse(typed ?? '');
  if (parsed.ok) await changeQuantity(productId, () => parsed.value);
}

function Stepper({ line }: { line: BillLine }): ReactElement {
  const { productId, name, qty } = line;
  return (
    <Across style={{ gap: 0 }}>
      <IconButton
        look="bare"
        icon={qty === 1 ? 'trash-outline' : 'remove'}
        label={qty === 1 ? `Remove ${name}` : `Fewer ${name}`}
        onPress={() => changeQuantity(productId, (now) => now - 1)}
      />
      <Button
        small
        label={String(qty)}
        aria-label={`Quantity of ${name}: ${qty}`}
        onPress={() => askForQuantity(line)}
      />
      <IconButton
        look="bare"
        icon="add"
        label={`More ${name}`}
        onPress={() => changeQuantity(productId, (now) => now + 1)}
      />
    </Across>
  );
}

export function DraftList(): ReactElement {
  const draft = useDraft();
  const add = (
    <Button icon="add" label="Add line" onPress={() => openTool('billing', { view: 'add' })} />
  );
  return (
    <>
      {draft.records.length > 0 && add}
      <List
        {...draft}
        followsAdditions
        empty={
          <EmptyState
            icon="receipt-outline"
            title="No lines yet"
            message="Add a product to start a bill."
          >
            {add}
          </EmptyState>
        }
        row={(line) => <LineRow line={line} trailing={<Stepper line={line} />} />}
      />
    </>
  );
}

async function saveAndShow(): Promise<Bill> {
  const bill = await issueBill();
  openTool('billing', { view: 'bill', item: bill.id });
  return bill;
}

export function DraftFooter(): ReactElement {
  const { currency } = usePreferenceValue(sellerDetails);
  return (
    <BillActions totals={totalsOf(useDraft().records)} currency={currency} obtainBill={saveAndShow}>
      <Button grow label="Save" onPress={saveAndShow} />
    </BillActions>
  );
}
