import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from './Icon';
import { Card } from '../layout';
import type { Tone } from '../theme/palette';
import { Tap } from '../controls/Tap';
import { Text } from './Text';
import { GUTTER, READABLE_WIDTH, space, TARGET, typeScale, useColors } from '../theme';

interface ReadingProps {
  value: string;
  unit?: string;
  tone?: Tone;
  /** Makes the unit a button. */
  onPressUnit?: () => unknown;
}

const NO_READING = '–';
const DASH_SIZE = 36;
const HALF_DIGIT_HEIGHT = 0.36;
const DIGIT_WIDTH = 0.62;
const UNIT_LETTER_WIDTH = 13;

/** The large number of a screen. It shrinks to fit. Tests find its digits by the id `reading`. */
export function Reading({ value, unit, tone, onPressUnit }: ReadingProps): ReactElement {
  const room = useWindowDimensions().width - 64 - (unit?.length ?? 0) * UNIT_LETTER_WIDTH;
  const none = value === NO_READING;
  const full = typeScale.reading.fontSize;
  const fontSize = none ? DASH_SIZE : Math.min(full, room / (value.length * DIGIT_WIDTH));
  const letterSpacing = typeScale.reading.letterSpacing * (fontSize / full);
  // Smaller digits sink to the unit's baseline.
  const transform = [{ translateY: (full - fontSize) * HALF_DIGIT_HEIGHT }];
  const unitText = (
    <Text
      variant="title"
      tone="accent"
      allowFontScaling={false}
      style={[styles.unitText, unit === '°' && !none && styles.degree]}
    >
      {unit}
    </Text>
  );
  return (
    <View style={styles.reading}>
      <Text
        testID="reading"
        variant="reading"
        tone={none ? 'faint' : tone}
        tabular
        allowFontScaling={false}
        numberOfLines={1}
        style={[{ fontSize, letterSpacing, transform }, none && styles.none]}
      >
        {value}
      </Text>
      {onPressUnit ? (
        <Tap
          aria-label={`Unit: ${unit ?? ''}`}
          onPress={onPressUnit}
          style={[styles.unit, styles.unitButton]}
        >
          {unitText}
          <Icon name="chevron-expand" size={16} tone="accent" />
        </Tap>
      ) : unit ? (
        <View style={styles.unit}>{unitText}</View>
      ) : null}
    </View>
  );
}

export interface Stat {
  label: string;
  value: string;
}

const STAT_PADDING = 10;
const STAT_SCALE = 1.3;

/** A few labelled figures side by side. Tests find each value by the id `stat-<label>`. */
export function StatStrip({ stats }: { stats: readonly Stat[] }): ReactElement {
  const { hairline } = useColors();
  const { width, fontScale } = useWindowDimensions();
  // The figures shrink together, so that none breaks between its digits.
  const room = (Math.min(width, READABLE_WIDTH) - 2 * GUTTER) / stats.length - STAT_PADDING;
  const longest = Math.max(
    ...stats.flatMap(({ value }) => value.split(' ')).map((word) => word.length),
  );
  const { fontSize, lineHeight } = typeScale.heading;
  const scale = Math.min(fontScale, STAT_SCALE, room / (longest * DIGIT_WIDTH * fontSize));
  return (
    <Card style={styles.strip}>
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          style={[styles.stat, index > 0 && { borderLeftWidth: 1, borderLeftColor: hairline }]}
        >
          <Text variant="helper" tone="faint" center maxFontSizeMultiplier={STAT_SCALE}>
            {label}
          </Text>
          <Text
            testID={`stat-${label}`}
            variant="heading"
            center
            tabular
            allowFontScaling={false}
            style={{ fontSize: fontSize * scale, lineHeight: lineHeight * Math.max(1, scale) }}
          >
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  reading: { flexDirection: 'row', justifyContent: 'center', alignItems: 'flex-end', gap: 6 },
  none: { fontWeight: '300', marginRight: space.xs },
  unit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TARGET,
    marginBottom: 1,
  },
  unitButton: { minWidth: TARGET },
  unitText: { fontWeight: '600' },
  degree: { fontSize: 44, lineHeight: 44, marginLeft: -space.xs, transform: [{ translateY: -20 }] },
  strip: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: space.sm },
  stat: { flex: 1, paddingHorizontal: space.hair },
});
