import { useState, type ReactElement } from 'react';
import { dayOf } from '@/core/days';
import { deleteWithUndo } from '@/runtime/deleteWithUndo';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { DateRow } from '@/ui/dates/DateRow';
import { Section } from '@/ui/layout';
import { Reading } from '@/ui/display/Reading';
import { SwitchRow } from '@/ui/layout/Row';
import { Text } from '@/ui/display/Text';
import { TextField } from '@/ui/fields/TextField';
import { useNow } from '@/ui/hooks/useNow';
import { FormScreen } from '../kit/FormScreen';
import { WithRecord } from '../kit/WithRecord';
import { countdowns, type Countdown } from './countdowns.records';
import { daysCounted, describeDays, describeSpan, noonOf } from './days';

function Form({ id, stored }: { id: string; stored?: Countdown }): ReactElement {
  const now = useNow(60_000);
  const [edits, setEdits] = useState<Partial<Countdown>>();
  const blank = { id, label: '', fromToday: true, fromDate: dayOf(now), toDate: dayOf(now) };
  const countdown = { ...(stored ?? blank), ...edits };
  const change = (fields: Partial<Countdown>): void => setEdits({ ...edits, ...fields });

  async function save(): Promise<boolean> {
    await countdowns.put({ ...countdown, label: countdown.label.trim() });
    return true;
  }

  return (
    <FormScreen
      title={stored ? 'Countdown' : 'New countdown'}
      changed={edits !== undefined}
      onSave={save}
      onDelete={stored && (() => deleteWithUndo(countdowns, stored, 'Countdown'))}
    >
      <Reading {...describeDays(daysCounted(countdown, now))} />
      <Text tone="soft" center>
        {describeSpan(countdown, now)}
      </Text>
      <TextField
        label="Label"
        value={countdown.label}
        onChangeText={(label) => change({ label })}
      />
      <Section>
        <SwitchRow
          title="Count from today"
          subtitle="The count changes each midnight"
          icon="today-outline"
          value={countdown.fromToday}
          onChange={(fromToday) => change({ fromToday })}
        />
        {!countdown.fromToday && (
          <DateRow
            title="From"
            part="day"
            value={noonOf(countdown.fromDate)}
            onChange={(date) => change({ fromDate: dayOf(date) })}
          />
        )}
        <DateRow
          title="To"
          part="day"
          value={noonOf(countdown.toDate)}
          onChange={(date) => change({ toDate: dayOf(date) })}
        />
      </Section>
    </FormScreen>
  );
}

export default function CountdownForm({ item }: ToolScreenProps): ReactElement {
  return (
    <WithRecord set={countdowns} id={item}>
      {(id, stored) => <Form id={id} stored={stored} />}
    </WithRecord>
  );
}
