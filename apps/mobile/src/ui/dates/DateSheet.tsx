import { useState, type ReactElement } from 'react';
import { Button } from '../controls/Button';
import { Sheet } from '../dialogs/Sheet';
import { Across } from '../layout';
import { PaperCalendar, PaperClock } from './PaperPicker';
import { pickIfRight, TypedDay, TypedTime } from './TypedFields';

export interface DateSheetProps {
  part: 'day' | 'time';
  title: string;
  /** The sheet opens here, and the part that it does not pick is kept from this. */
  initial: Date;
  onPick: (date: Date) => void;
  onClose: () => void;
}

const PARTS = {
  day: { Picker: PaperCalendar, Fields: TypedDay, name: 'Calendar', icon: 'calendar-outline' },
  time: { Picker: PaperClock, Fields: TypedTime, name: 'Clock', icon: 'time-outline' },
} as const;

function Choice({ part, initial, onPick }: DateSheetProps): ReactElement {
  const [date, setDate] = useState(initial);
  const [typing, setTyping] = useState(false);
  const { Picker, Fields, name, icon } = PARTS[part];

  if (!typing) {
    return (
      <>
        <Picker value={date} onChange={setDate} />
        <Across>
          <Button grow icon="keypad-outline" label="Type it" onPress={() => setTyping(true)} />
          <Button grow kind="primary" label="OK" onPress={() => onPick(date)} />
        </Across>
      </>
    );
  }

  function stopTyping(typed = date): void {
    setDate(typed);
    setTyping(false);
  }

  return (
    <Fields
      initial={date}
      onPick={onPick}
      actions={(check) => (
        <Across>
          <Button grow icon={icon} label={name} onPress={() => stopTyping(check())} />
          <Button grow kind="primary" label="OK" onPress={() => pickIfRight(check(), onPick)} />
        </Across>
      )}
    />
  );
}

/** A calendar or a clock. Typing is in our own fields, since the library's misread what is typed. */
export function DateSheet(props: DateSheetProps): ReactElement {
  return (
    <Sheet open title={props.title} onClose={props.onClose}>
      <Choice {...props} />
    </Sheet>
  );
}
