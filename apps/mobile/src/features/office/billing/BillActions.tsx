import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { pdf } from '@/device/pdf';
import type { TextDocument } from '@/device/pdf/types';
import { shareFile } from '@/runtime/share';
import { Button } from '@/ui/controls/Button';
import { Across, Card } from '@/ui/layout';
import { Text } from '@/ui/display/Text';
import { space } from '@/ui/theme';
import { billDocument } from './billDocument';
import { billPaper, billVoids, type Bill } from './billing.records';
import { labelledTotals, type Totals } from './totals';

interface Props {
  totals: Totals;
  currency: string;
  /** A draft becomes a bill here. */
  obtainBill: () => Promise<Bill>;
  /** Buttons before these. */
  children?: ReactNode;
}

const PART = { variant: 'helper', tone: 'faint', maxFontSizeMultiplier: 1.4 } as const;
const TOTAL = { ...PART, variant: 'heading', tone: 'main' } as const;

async function documentOf(bill: Bill): Promise<TextDocument> {
  return billDocument(bill, billPaper.get(), (await billVoids.get(bill.id)) !== undefined);
}

/** The foot of a bill, saved or not: its totals, Print and Share PDF. */
export function BillActions({ totals, currency, obtainBill, children }: Props): ReactElement {
  async function share(): Promise<void> {
    const bill = await obtainBill();
    await shareFile(await pdf.make(await documentOf(bill), `Bill ${bill.number}.pdf`));
  }

  return (
    <>
      <Card style={styles.totals}>
        {labelledTotals(totals, currency).map(({ label, value, strong }) => {
          const look = strong ? TOTAL : PART;
          return (
            <Across key={label} accessible style={styles.line}>
              <Text {...look}>{label}</Text>
              <Text {...look} tabular testID={`stat-${label}`} style={styles.amount}>
                {value}
              </Text>
            </Across>
          );
        })}
      </Card>
      <Across>
        {children}
        <Button
          grow
          icon="print-outline"
          label="Print"
          onPress={async () => pdf.print(await documentOf(await obtainBill()))}
        />
        <Button grow kind="primary" icon="share-outline" label="Share PDF" onPress={share} />
      </Across>
    </>
  );
}

const styles = StyleSheet.create({
  totals: { gap: space.hair, paddingHorizontal: space.md, paddingVertical: space.sm },
  line: { justifyContent: 'space-between' },
  amount: { flexShrink: 1 },
});
