import { use, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, ThemeProvider, type MD3Theme } from 'react-native-paper';
import { Calendar, en, registerTranslation, TimePicker } from 'react-native-paper-dates';
import { calendarHabits } from '@/device/locale';
import { SchemeContext } from '../theme';
import { palettes } from '../theme/palette';
import { pickerLocale } from './locale';
import { atTime, YEARS } from './typedDates';

// The app's words are English in every locale.
registerTranslation(pickerLocale, en);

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
      background: colors.page,
      surface: colors.page,
      surfaceVariant: colors.card,
      onSurface: colors.main,
      onSurfaceVariant: colors.soft,
      outline: colors.faint,
      outlineVariant: colors.hairline,
      error: colors.danger,
      backdrop: '#00000080',
      elevation: { ...base.colors.elevation, level3: colors.page },
    },
  };
}

interface Props {
  value: Date;
  onChange: (date: Date) => void;
}

export function PaperCalendar({ value, onChange }: Props): ReactElement {
  return (
    <ThemeProvider theme={paperTheme(use(SchemeContext))}>
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          locale={pickerLocale}
          date={value}
          startYear={YEARS.first}
          endYear={YEARS.last}
          startWeekOnMonday={calendarHabits().mondayFirst}
          onChange={({ date = value }) =>
            onChange(atTime(date, value.getHours(), value.getMinutes()))
          }
        />
      </View>
    </ThemeProvider>
  );
}

export function PaperClock({ value, onChange }: Props): ReactElement {
  const [hand, setHand] = useState<'hours' | 'minutes'>('hours');
  return (
    <ThemeProvider theme={paperTheme(use(SchemeContext))}>
      <View style={styles.clock}>
        <TimePicker
          inputType="picker"
          locale={pickerLocale}
          use24HourClock={calendarHabits().hours24}
          hours={value.getHours()}
          minutes={value.getMinutes()}
          focused={hand}
          onFocusInput={setHand}
          onChange={({ hours, minutes, focused }) => {
            if (focused) setHand(focused);
            onChange(atTime(value, hours, minutes));
          }}
        />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  /** A month of six weeks, under its name and weekdays. */
  calendar: { height: 420 },
  clock: { alignItems: 'center' },
});
