import { useState, type ReactElement } from 'react';
import { calendarHabits } from '@/device/locale';
import { Segments } from '../controls/Segments';
import { NumberField, useNumberInput } from '../fields/NumberField';
import { TextField } from '../fields/TextField';
import { Across } from '../layout';
import { pickerLocale } from './locale';
import { atTime, hourOfDay, parseDay, typedDay, type HalfOfDay } from './typedDates';

interface Props {
  initial: Date;
  onPick: (date: Date) => void;
  /** The sheet's buttons. `check` gives the typed moment, or shows what is wrong with it. */
  actions: (check: () => Date | undefined) => ReactElement;
}

const HALVES = (['AM', 'PM'] as const).map((value) => ({ value, label: value }));

export function TypedDay({ initial, onPick, actions }: Props): ReactElement {
  const [text, setText] = useState(() => typedDay(initial, pickerLocale));
  const [problem, setProblem] = useState<string>();

  function check(): Date | undefined {
    const typed = parseDay(text, pickerLocale, initial);
    setProblem(typed.problem);
    return typed.date;
  }

  return (
    <>
      <TextField
        label="Date"
        value={text}
        onChangeText={(next) => {
          setText(next);
          setProblem(undefined);
        }}
        error={problem}
        onSubmitEditing={() => pickIfRight(check(), onPick)}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        selectTextOnFocus
        autoFocus
      />
      {actions(check)}
    </>
  );
}

export function TypedTime({ initial, onPick, actions }: Props): ReactElement {
  const { hours24 } = calendarHabits();
  const hours = initial.getHours();
  const hour = useNumberInput(
    { min: 0, max: 23, integer: true },
    hours24 ? hours : hours % 12 || 12,
  );
  const minute = useNumberInput(
    { min: 0, max: 59, integer: true },
    String(initial.getMinutes()).padStart(2, '0'),
  );
  const [half, setHalf] = useState<HalfOfDay>(hours < 12 ? 'AM' : 'PM');

  function check(): Date | undefined {
    const [typedHour, typedMinute] = [hour.check(), minute.check()];
    if (typedHour === null || typedMinute === null) return undefined;
    return atTime(initial, hourOfDay(typedHour, hours24 ? null : half), typedMinute);
  }

  const each = {
    grow: true,
    selectTextOnFocus: true,
    onSubmitEditing: () => pickIfRight(check(), onPick),
  };
  return (
    <>
      <Across style={{ alignItems: 'flex-start' }}>
        <NumberField label="Hour" input={hour} autoFocus {...each} />
        <NumberField label="Minute" input={minute} {...each} />
      </Across>
      {!hours24 && <Segments label="AM or PM" options={HALVES} value={half} onChange={setHalf} />}
      {actions(check)}
    </>
  );
}

export function pickIfRight(date: Date | undefined, onPick: (date: Date) => void): void {
  if (date) onPick(date);
}
