import type { ReactElement, ReactNode } from 'react';
import { pdf } from '@/device/pdf';
import { shareFile } from '@/runtime/share';
import { Button } from '@/ui/Button';
import { Across } from '@/ui/layout';
import { StatStrip } from '@/ui/Reading';
import { billDocument } from './billDocument';
import type { Bill } from './billing.records';
import { labelledTotals, type Totals } from './money';

interface Props {
  totals: Totals;
  currency: string;
  /** A draft becomes a bill here. */
  obtainBill: () => Promise<Bill>;
  /** Buttons before these. */
  children?: ReactNode;
}

/** The foot of a bill, saved or not: its totals, Print and Share PDF. */
export function BillActions({ totals, currency, obtainBill, children }: Props): ReactElement {
  async function share(): Promise<void> {
    const bill = await obtainBill();
    await shareFile(await pdf.make(billDocument(bill), `Bill ${bill.number}.pdf`));
  }

  return (
    <>
      <StatStrip stats={labelledTotals(totals, currency)} />
      <Across>
        {children}
        <Button
          grow
          icon="print-outline"
          label="Print"
          onPress={async () => pdf.print(billDocument(await obtainBill()))}
        />
        <Button grow kind="primary" icon="share-outline" label="Share PDF" onPress={share} />
      </Across>
    </>
  );
}
