import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from '@/core/numbers/format';
import { Across, Card } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { useDialSize } from '../kit/SensorLayout';
import type { ShownUnit } from '../kit/shownUnit';
import { largestAxis } from './clipping';
import type { TotalView } from './totalGauge';
import { formatLoad } from './units';
import { useFeed, type Feed } from './useGauges';

const AXES = [
  { axis: 'x', label: 'X', towards: 'Right' },
  { axis: 'y', label: 'Y', towards: 'Top' },
  { axis: 'z', label: 'Z', towards: 'Screen' },
] as const;
const FULL_SCALE_G = 2;

interface BarProps {
  label: string;
  towards: string;
  text: string;
  /** From −100 to 100. */
  percent: number;
}

function Bar({ label, towards, text, percent }: BarProps): ReactElement {
  const { field, accent, faint } = useColors();
  const fill = [{ scaleX: percent / 100 || 0.001 }];
  return (
    <Across accessible style={styles.row}>
      <View style={styles.name}>
        <Text variant="heading" maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
        <Text variant="fine" tone="faint" maxFontSizeMultiplier={1.2}>
          {towards}
        </Text>
      </View>
      <View style={[styles.track, { backgroundColor: field }]}>
        <View style={[styles.fill, { backgroundColor: accent, transform: fill }]} />
        <View style={[styles.zero, { backgroundColor: faint }]} />
      </View>
      <Text
        testID={`axis-${label}`}
        variant="title"
        tabular
        maxFontSizeMultiplier={1}
        style={styles.value}
      >
        {text}
      </Text>
    </Across>
  );
}

export function AxisBars({ feed, unit }: { feed: Feed<TotalView>; unit: ShownUnit }): ReactElement {
  const { axes, sample, clipping } = useFeed(feed, 10);
  const minHeight = useDialSize();
  const largest = largestAxis(axes);
  return (
    <Card style={[styles.card, { minHeight }]}>
      {AXES.map(({ axis, ...names }) => (
        <Bar
          key={axis}
          {...names}
          text={formatLoad(
            unit,
            sample ? axes[axis] : undefined,
            clipping && Math.abs(axes[axis]) > 0.9 * largest,
          )}
          percent={sample ? Math.round(100 * clamp(axes[axis] / FULL_SCALE_G, -1, 1)) : 0}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', gap: 4 },
  row: { flexGrow: 1, minHeight: 52 },
  name: { width: 44 },
  track: { flex: 1, height: 16, borderRadius: 8, overflow: 'hidden' },
  fill: { position: 'absolute', left: '50%', right: 0, top: 0, bottom: 0, transformOrigin: 'left' },
  zero: { position: 'absolute', left: '50%', top: 0, bottom: 0, width: 1 },
  value: { minWidth: 84, textAlign: 'right', fontWeight: '600' },
});
