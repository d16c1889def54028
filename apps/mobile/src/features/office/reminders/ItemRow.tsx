import Checkbox from 'expo-checkbox';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoment } from '@/core/dates';
import { haptic } from '@/device/haptics';
import { openTool } from '@/runtime/navigation';
import { Icon } from '@/ui/display/Icon';
import { Across } from '@/ui/layout';
import { palettes } from '@/ui/theme/palette';
import { Button } from '@/ui/controls/Button';
import { Tap } from '@/ui/controls/Tap';
import { Text } from '@/ui/display/Text';
import { space, TARGET, useColors } from '@/ui/theme';
import { inert } from '../kit/inert';
import { snoozeItem } from './alertSchedule';
import { saveItem } from './changes';
import type { ReminderItem } from './reminders.records';
import { dueTime, isOverdue, PERIODS } from './repeat';

const openItem = (item: string): void => openTool('reminders', { view: 'item', item });

function DueLine({ item, now }: { item: ReminderItem; now: number }): ReactElement | null {
  const { done, repeat, snoozedUntil = 0 } = item;
  const dueAt = dueTime(item);
  if (dueAt === null) return null;
  const overdue = isOverdue(item, now);
  const when =
    !done && snoozedUntil > now
      ? `Snoozed until ${formatMoment(snoozedUntil)}`
      : `${done ? 'Was due' : overdue ? 'Overdue' : 'Due'} · ${formatMoment(dueAt)}`;
  return (
    <Text variant="helper" tone={overdue ? 'danger' : 'faint'}>
      {repeat ? `${when} · ${PERIODS[repeat.every].label}` : when}
    </Text>
  );
}

export function ItemRow({ item, now }: { item: ReminderItem; now: number }): ReactElement {
  const colors = useColors();
  const { id, text, done } = item;

  function toggle(): Promise<void> {
    haptic('choose');
    return saveItem(item, { done: !done });
  }

  return (
    <Across style={styles.row}>
      <Tap
        role="checkbox"
        aria-checked={done}
        aria-label={text}
        onPress={toggle}
        style={styles.tick}
      >
        {/* The library's tick is always white, and so is its empty box in a browser. */}
        <View {...inert(true)} style={!done && [styles.ring, { borderColor: colors.faint }]}>
          <Checkbox
            value={done}
            color={palettes.light.accent}
            style={done ? styles.box : styles.unseen}
          />
        </View>
      </Tap>
      <Tap onPress={() => openItem(id)} style={styles.body}>
        <View style={styles.words}>
          <Text tone={done ? 'faint' : 'main'} style={done && styles.done}>
            {text}
          </Text>
          <DueLine item={item} now={now} />
        </View>
        {!isOverdue(item, now) && <Icon name="chevron-forward" size={17} tone="faint" />}
      </Tap>
      {isOverdue(item, now) && (
        <Button
          small
          label="Snooze"
          aria-label={`Snooze ${text}`}
          onPress={() => snoozeItem(id)}
          style={styles.snooze}
        />
      )}
    </Across>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  tick: { width: TARGET + 4, minHeight: 52, alignItems: 'center', justifyContent: 'center' },
  box: { width: 22, height: 22, borderRadius: 4 },
  ring: { borderWidth: 2, borderRadius: 4 },
  unseen: { width: 18, height: 18, opacity: 0 },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingRight: space.md,
  },
  snooze: { paddingRight: space.sm },
  words: { flex: 1, paddingVertical: 10 },
  done: { textDecorationLine: 'line-through' },
});
