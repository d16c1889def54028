import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useState, type ReactElement } from 'react';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { Button } from '@/ui/controls/Button';
import { DateRow } from '@/ui/dates/DateRow';
import { EmptyState, Hint } from '@/ui/display/states';
import { TextField } from '@/ui/fields/TextField';
import { useNow } from '@/ui/hooks/useNow';
import { Section } from '@/ui/layout';
import { ChoiceRow } from '@/ui/layout/ChoiceRow';
import { SwitchRow } from '@/ui/layout/Row';
import { ToolScreen } from '@/widgets/ToolScreen';
import { FormScreen } from '../kit/FormScreen';
import { WithRecord } from '../kit/WithRecord';
import { snoozeItem } from './alertSchedule';
import { AlertStatus, askForAlerts } from './AlertStatus';
import { deleteItem, fieldsOf, saveItem, type ItemFields } from './changes';
import { EVERY, reminderItems, type ReminderItem } from './reminders.records';
import { dueTime, isOverdue, PERIODS } from './repeat';

const REPEATS = [
  { value: null, label: 'Never' },
  ...EVERY.map((value) => ({ value, label: PERIODS[value].label })),
];

const nextHour = (): number => startOfHour(addHours(Date.now(), 1)).getTime();
const hasPassed = (moment: number | null): boolean => moment !== null && moment <= Date.now();

function Form({ stored, timed }: { stored: ReminderItem; timed?: boolean }): ReactElement {
  const [edits, setEdits] = useState<Partial<ItemFields> | undefined>(() =>
    timed && stored.dueAt === null ? { dueAt: nextHour() } : undefined,
  );
  const [problem, setProblem] = useState<'blank' | 'past'>();
  const now = useNow(60_000);
  const { text, done, dueAt, every } = { ...fieldsOf(stored), ...edits };

  function change(fields: Partial<ItemFields>): void {
    setEdits({ ...edits, ...fields });
    setProblem(undefined);
  }

  async function save(): Promise<boolean> {
    const newAlert = !done && dueAt !== null && dueAt !== dueTime(stored);
    const found = !text.trim() ? 'blank' : newAlert && hasPassed(dueAt) ? 'past' : undefined;
    setProblem(found);
    if (found) return false;
    await saveItem(stored, { ...edits, text: text.trim() });
    if (newAlert) await askForAlerts();
    return true;
  }

  const setDue = (date: Date): void => change({ dueAt: date.getTime() });

  return (
    <FormScreen
      title="Reminder"
      changed={edits !== undefined}
      onSave={save}
      onDelete={() => deleteItem(stored)}
    >
      <TextField
        label="Item"
        value={text}
        onChangeText={(next) => change({ text: next })}
        error={problem === 'blank' ? 'Enter what to remember' : undefined}
      />
      <Section>
        <SwitchRow
          title={every ? 'Done this time' : 'Done'}
          icon="checkbox-outline"
          value={done}
          onChange={(next) => change({ done: next })}
        />
        <SwitchRow
          title="Alert at a due time"
          icon="alarm-outline"
          value={dueAt !== null}
          onChange={(on) => change({ dueAt: on ? nextHour() : null, every: null })}
        />
        {dueAt !== null && [
          <DateRow key="day" title="Date" part="day" value={new Date(dueAt)} onChange={setDue} />,
          <DateRow key="time" title="Time" part="time" value={new Date(dueAt)} onChange={setDue} />,
          <ChoiceRow
            key="repeat"
            title="Repeat"
            icon="repeat"
            options={REPEATS}
            value={every}
            onChange={(next) => change({ every: next })}
          />,
        ]}
      </Section>
      {isOverdue(stored, now) && (
        <Button icon="alarm-outline" label="Snooze" onPress={() => snoozeItem(stored.id)} />
      )}
      {problem === 'past' && <Hint tone="danger">That time has passed. Choose a later one.</Hint>}
      {dueAt !== null && <AlertStatus waiting={false} />}
    </FormScreen>
  );
}

/** `timed` opens it with the alert switched on. */
export default function ItemForm({
  item,
  timed,
}: ToolScreenProps & { timed?: boolean }): ReactElement {
  return (
    <WithRecord set={reminderItems} id={item}>
      {(_id, stored) =>
        stored ? (
          <Form stored={stored} timed={timed} />
        ) : (
          <ToolScreen>
            <EmptyState icon="alarm-outline" title="This item was deleted" />
          </ToolScreen>
        )
      }
    </WithRecord>
  );
}
