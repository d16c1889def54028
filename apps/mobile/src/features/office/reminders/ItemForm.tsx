import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useState, type ReactElement } from 'react';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { ToolScreen } from '@/widgets/ToolScreen';
import { DateRow } from '@/ui/dates/DateRow';
import { Section } from '@/ui/layout';
import { SwitchRow } from '@/ui/layout/Row';
import { EmptyState, Hint } from '@/ui/display/states';
import { TextField } from '@/ui/fields/TextField';
import { FormScreen } from '../kit/FormScreen';
import { WithRecord } from '../kit/WithRecord';
import { AlertStatus, askForAlerts } from './AlertStatus';
import { deleteItem, saveItem, type ItemEdits } from './changes';
import { reminderItems, type ReminderItem } from './reminders.records';

const nextHour = (): number => startOfHour(addHours(Date.now(), 1)).getTime();
const hasPassed = (moment: number | null): boolean => moment !== null && moment <= Date.now();

function Form({ stored, timed }: { stored: ReminderItem; timed?: boolean }): ReactElement {
  const [edits, setEdits] = useState<ItemEdits | undefined>(() =>
    timed && stored.dueAt === null ? { dueAt: nextHour() } : undefined,
  );
  const [problem, setProblem] = useState<'blank' | 'past'>();
  const { text, done, dueAt } = { ...stored, ...edits };

  function change(fields: ItemEdits): void {
    setEdits({ ...edits, ...fields });
    setProblem(undefined);
  }

  async function save(): Promise<boolean> {
    const newAlert = !done && dueAt !== null && dueAt !== stored.dueAt;
    const found = !text.trim() ? 'blank' : newAlert && hasPassed(dueAt) ? 'past' : undefined;
    setProblem(found);
    if (found) return false;
    await saveItem(stored, { text: text.trim(), done, dueAt });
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
          title="Done"
          icon="checkbox-outline"
          value={done}
          onChange={(next) => change({ done: next })}
        />
        <SwitchRow
          title="Alert at a due time"
          icon="alarm-outline"
          value={dueAt !== null}
          onChange={(on) => change({ dueAt: on ? nextHour() : null })}
        />
        {dueAt !== null && (
          <DateRow title="Date" part="day" value={new Date(dueAt)} onChange={setDue} />
        )}
        {dueAt !== null && (
          <DateRow title="Time" part="time" value={new Date(dueAt)} onChange={setDue} />
        )}
      </Section>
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
