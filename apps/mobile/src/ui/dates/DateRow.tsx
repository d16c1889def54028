import { useState, type ComponentType, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { formatDay, formatTimeOfDay } from '@/core/dates';
import { Row } from '../layout/Row';
import type { DateSheetProps } from './DateSheet';

interface Props {
  title: string;
  part: DateSheetProps['part'];
  value: Date;
  onChange: (value: Date) => void;
}

/** A row that shows the day or the time of a moment, and opens a picker to change that part. */
export function DateRow({ title, part, value, onChange }: Props): ReactElement {
  const [open, setOpen] = useState<{ Picker: ComponentType<DateSheetProps>; initial: Date }>();

  async function openPicker(): Promise<void> {
    Keyboard.dismiss();
    setOpen({ Picker: await loadPicker(), initial: value });
  }

  return (
    <>
      <Row
        title={title}
        icon={part === 'day' ? 'calendar-outline' : 'time-outline'}
        value={part === 'day' ? formatDay(value) : formatTimeOfDay(value)}
        mark="chevron-expand"
        onPress={openPicker}
      />
      {open && (
        <open.Picker
          part={part}
          title={title}
          initial={open.initial}
          onClose={() => setOpen(undefined)}
          onPick={(picked) => {
            setOpen(undefined);
            onChange(picked);
          }}
        />
      )}
    </>
  );
}

/** The picker brings all of react-native-paper, so it has a chunk of its own. */
async function loadPicker(): Promise<ComponentType<DateSheetProps>> {
  return (await import('./DateSheet')).DateSheet;
}
