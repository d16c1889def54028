import Checkbox from 'expo-checkbox';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoment } from '@/core/dates';
import { haptic } from '@/device/haptics';
import { openTool } from '@/runtime/navigation';
import { Icon } from '@/ui/display/Icon';
import { Across } from '@/ui/layout';
import { palettes } from '@/ui/theme/palette';
import { Tap } from '@/ui/controls/Tap';
import { Text } from '@/ui/display/Text';
import { space, TARGET, useColors } from '@/ui/theme';
import { inert } from '../kit/inert';
import { saveItem } from './changes';
import type { ReminderItem } from './reminders.records';

const openItem = (item: string): void => openTool('reminders', { view: 'item', item });

export function ItemRow({ item, now }: { item: ReminderItem; now: number }): ReactElement {
  const colors = useColors();
  const { id, text, done, dueAt } = item;
  const overdue = !done && dueAt !== null && dueAt <= now;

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
          {dueAt !== null && (
            <Text variant="helper" tone={overdue ? 'danger' : 'faint'}>
              {done ? 'Was due' : overdue ? 'Overdue' : 'Due'} · {formatMoment(dueAt)}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={17} tone="faint" />
      </Tap>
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
  words: { flex: 1, paddingVertical: 10 },
  done: { textDecorationLine: 'line-through' },
});
