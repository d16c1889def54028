import { use, type ReactElement } from 'react';
import { MD3DarkTheme, MD3LightTheme, ThemeProvider, type MD3Theme } from 'react-native-paper';
import {
  DatePickerModal,
  en,
  registerTranslation,
  TimePickerModal,
} from 'react-native-paper-dates';
import { calendarHabits } from '@/device/locale';
import { palettes } from '../theme/palette';
import { SchemeContext } from '../theme';

// The locale sets the names of months and the order of a typed date; the app's words are English.
// The library's grid and parser are Gregorian, whatever calendar and digits the locale prefers.
const locale = new Intl.DateTimeFormat()
  .resolvedOptions()
  .locale.replace(/(-u-.*)?$/, '-u-ca-gregory-nu-latn');
registerTranslation(locale, en);

/** The years of the library's grid. It would take any year that is typed. */
const DAYS = { startDate: new Date(1800, 0, 1), endDate: new Date(2200, 11, 31) };

function paperTheme(scheme: 'light' | 'dark'): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = palettes[scheme];
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentWash,
      onPrimaryContainer: colors.accent,
      tertiaryContainer: colors.accentWash,
      onTertiaryContainer: colors.accent,
      background: colors.card,
      surface: colors.card,
      surfaceVariant: colors.field,
      onSurface: colors.main,
      onSurfaceVariant: colors.soft,
      outline: colors.faint,
      outlineVariant: colors.hairline,
      error: colors.danger,
      backdrop: '#00000080',
      elevation: { ...base.colors.elevation, level3: colors.card },
    },
  };
}

export interface PickerProps {
  part: 'day' | 'time';
  label: string;
  /** The picker opens here, and the part that it does not pick is kept from this. */
  initial: Date;
  onPick: (date: Date) => void;
  onClose: () => void;
}

export function PaperPicker({ part, label, initial, onPick, onClose }: PickerProps): ReactElement {
  const { hours24, mondayFirst } = calendarHabits();
  const shared = { visible: true, locale, label, onDismiss: onClose };
  const pick = (day: Date, hours: number, minutes: number): void =>
    onPick(new Date(day.getFullYear(), day.getMonth(), day.getDate(), hours, minutes));
  return (
    <ThemeProvider theme={paperTheme(use(SchemeContext))}>
      {part === 'day' ? (
        <DatePickerModal
          {...shared}
          mode="single"
          date={initial}
          validRange={DAYS}
          saveLabel="OK"
          startWeekOnMonday={mondayFirst}
          onConfirm={({ date = initial }) => pick(date, initial.getHours(), initial.getMinutes())}
        />
      ) : (
        <TimePickerModal
          {...shared}
          hours={initial.getHours()}
          minutes={initial.getMinutes()}
          confirmLabel="OK"
          use24HourClock={hours24}
          onConfirm={({ hours, minutes }) => pick(initial, hours, minutes)}
        />
      )}
    </ThemeProvider>
  );
}
