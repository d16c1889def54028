import { Fragment, useState, type ReactElement } from 'react';
import { dayOf } from '@/core/days';
import { counted } from '@/core/numbers/format';
import { exportFile } from '@/runtime/share';
import { Button } from '@/ui/controls/Button';
import { DateRow } from '@/ui/dates/DateRow';
import { Reading, StatStrip } from '@/ui/display/Reading';
import { Hint } from '@/ui/display/states';
import { Section } from '@/ui/layout';
import { ToolScreen } from '@/widgets/ToolScreen';
import { formatMoney } from '../money';
import { takingsCsv } from './takings';
import { useTakings } from './useTakings';

export default function TakingsScreen(): ReactElement {
  const [day, setDay] = useState(() => new Date());
  const { dayBills, takings } = useTakings(day);
  const voided = dayBills.filter(({ isVoid }) => isVoid).length;
  const exportCsv = (): Promise<void> =>
    exportFile(`Takings ${dayOf(day)}.csv`, takingsCsv(dayBills));

  return (
    <ToolScreen
      title="Takings"
      footer={
        dayBills.length > 0 && (
          <Button kind="primary" icon="share-outline" label="Export CSV" onPress={exportCsv} />
        )
      }
    >
      {takings.map(({ currency, bills, discount, tax, total }) => (
        <Fragment key={currency}>
          <Reading value={formatMoney(total, currency)} />
          <StatStrip
            stats={[
              { label: 'Bills', value: String(bills) },
              { label: 'Tax', value: formatMoney(tax) },
              { label: 'Discounts', value: formatMoney(discount) },
            ]}
          />
        </Fragment>
      ))}
      <Section>
        <DateRow title="Day" part="day" value={day} onChange={setDay} />
      </Section>
      {voided > 0 && <Hint>This leaves out {counted(voided, 'void bill')}.</Hint>}
    </ToolScreen>
  );
}
