import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/display/Text';
import { Across } from '@/ui/layout';
import { useColors } from '@/ui/theme';
import type { Tone } from '@/ui/theme/palette';

const TONES = ['accent', 'danger', 'good', 'caution', 'faint'] as const;

/** The colour of a chart's first line, its second and so on. */
export const lineTone = (index: number): Tone => TONES[index % TONES.length] as Tone;

/** Names each line of a chart, with its value. */
export function Legend({ lines }: { lines: { label: string; value: string }[] }): ReactElement {
  const colors = useColors();
  return (
    <View testID="chart-legend">
      {lines.map(({ label, value }, index) => (
        <Across key={index}>
          <View style={[styles.swatch, { backgroundColor: colors[lineTone(index)] }]} />
          <Text variant="strong" tone={lineTone(index)} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
          <Text variant="strong" tabular style={styles.value}>
            {value}
          </Text>
        </Across>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 14, height: 3, borderRadius: 2 },
  label: { flex: 1, minWidth: 48 },
  value: { flexShrink: 1, textAlign: 'right' },
});
