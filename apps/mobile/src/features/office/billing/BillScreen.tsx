import Big from 'big.js';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoment } from '@/core/dates';
import { store } from '@/core/store';
import { useRecord } from '@/records/useRecords';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { backToTool } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { askToConfirm } from '@/ui/dialogs';
import { EmptyState, Hint } from '@/ui/display/states';
import { Text } from '@/ui/display/Text';
import { NumberField, useNumberInput } from '@/ui/fields/NumberField';
import { Across } from '@/ui/layout';
import { List } from '@/ui/layout/List';
import { space } from '@/ui/theme';
import { ToolScreen } from '@/widgets/ToolScreen';
import { BillActions } from './BillActions';
import { bills, billVoids, type Bill } from './billing.records';
import { LineRow } from './LineRow';
import { formatMoney, PAYMENT } from './money';
import { tabAtom } from './tabs';

const MISSING = <EmptyState icon="receipt-outline" title="There is no such bill" />;

async function askAndVoid({ id, number }: Bill): Promise<void> {
  const agreed = await askToConfirm({
    title: `Void bill ${number}?`,
    message:
      'It keeps its number and stays in the history, but no longer counts in the takings. This cannot be undone.',
    confirm: 'Void it',
    danger: true,
  });
  if (agreed) await billVoids.put({ id, at: Date.now() });
}

function nextCustomer(): void {
  store.set(tabAtom, 'New bill');
  backToTool('billing');
}

function ChangeDue({ bill }: { bill: Bill }): ReactElement {
  const cash = useNumberInput(PAYMENT);
  const change = cash.decimal === null ? null : Big(cash.decimal).minus(bill.total);
  const isShort = change?.lt(0);
  return (
    <Across style={styles.payment}>
      <NumberField grow label="Cash given" input={cash} />
      <View accessible style={styles.change}>
        <Text variant="label" tone="faint">
          {isShort ? 'Still to pay' : 'Change due'}
        </Text>
        <Text variant="display" tone={isShort ? 'caution' : 'main'} tabular testID="stat-Change">
          {change ? formatMoney(change.abs(), bill.currency) : '–'}
        </Text>
      </View>
    </Across>
  );
}

export default function BillScreen({ item = '' }: ToolScreenProps): ReactElement {
  const bill = useRecord(bills, item);
  const voided = useRecord(billVoids, item);
  if (!bill || voided === undefined) return <ToolScreen>{bill === null && MISSING}</ToolScreen>;
  return (
    <ToolScreen
      title={`Bill ${bill.number}`}
      scroll={false}
      actions={
        !voided && (
          <IconButton icon="ban-outline" label="Void bill" onPress={() => askAndVoid(bill)} />
        )
      }
      footer={
        <BillActions totals={bill} currency={bill.currency} obtainBill={async () => bill}>
          <Button grow label="Next customer" onPress={nextCustomer} />
        </BillActions>
      }
    >
      <List
        records={bill.lines.map((line) => ({ ...line, id: line.productId }))}
        header={
          <>
            <Text tone="soft" center>
              {[bill.seller, formatMoment(bill.createdAt)].filter(Boolean).join('\n')}
            </Text>
            {voided ? (
              <Hint tone="danger">Voided {formatMoment(voided.at)}</Hint>
            ) : (
              <ChangeDue bill={bill} />
            )}
          </>
        }
        empty={MISSING}
        row={(line) => <LineRow line={line} />}
      />
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  payment: { alignItems: 'flex-start' },
  change: { flex: 1, alignItems: 'flex-end', gap: space.sm, paddingHorizontal: space.xs },
});
