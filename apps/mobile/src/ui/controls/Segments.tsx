import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { haptic } from '@/device/haptics';
import type { Option } from '../dialogs';
import { Tap } from './Tap';
import { Text } from '../display/Text';
import { radius, space, TARGET, useColors } from '../theme';

interface Props<T> {
  /** Spoken as the name of the group. */
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => unknown;
}

export function Segments<T>({ label, options, value, onChange }: Props<T>): ReactElement {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.card }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.label}
            role="radio"
            aria-checked={chosen}
            style={styles.target}
            onPress={() => {
              haptic('choose');
              return onChange(option.value);
            }}
          >
            <View style={[styles.face, chosen && { backgroundColor: colors.accentWash }]}>
              <Text
                variant="strong"
                tone={chosen ? 'accent' : 'faint'}
                center
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.card, paddingHorizontal: space.hair },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TARGET,
    paddingVertical: space.xs,
    paddingHorizontal: space.hair,
  },
  face: { flexGrow: 1, justifyContent: 'center', borderRadius: 9, paddingHorizontal: space.xs },
  label: { fontSize: 14 },
});
