import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '@/ui/display/Text';
import { useColors } from '@/ui/theme';

export const MARKER_SIZE = 24;

export function SpotMarker({
  number,
  style,
}: {
  number: number;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { accent, onAccent } = useColors();
  return (
    <View
      aria-hidden
      style={[styles.disc, { backgroundColor: accent, borderColor: onAccent }, style]}
    >
      <Text variant="label" tone="onAccent" allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
