import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from '@/core/numbers/format';
import { Across, Card } from '@/ui/layout';
import { Text } from '@/ui/display/Text';
import { space, useColors } from '@/ui/theme';
import { READING_HZ } from '../../kit/paces';
import { useDialSize } from '../../kit/SensorLayout';
import type { ShownUnit } from '../../kit/shownUnit';
import { largestAxis } from '../events/clipping';
import type { TotalView } from './totalGauge';
import { formatLoad } from '../units';
import { useFeed, type Feed } from './useGauges';

const AXES = [
  { axis: 'x', label: 'X', towards: 'Right' },
  { axis: 'y', label: 'Y', towards: 'Top' },
  { axis: 'z', label: 'Z', towards: 'Screen' },
] as const;
/** The smallest that holds every axis's extremes is used. A knock must not shrink 1 g to nothing. */
const FULL_SCALES_G = [1.25, 2.5, 5];

/** Each is a share of the full scale, from −1 to 1. */
interface SpanProps {
  from: number;
  to: number;
  color: string;
}

/** Sized by a transform, which lays out nothing again. */
function Span({ from, to, color }: SpanProps): ReactElement {
  const transform = [
    { translateX: `${25 * (from + to)}%` as const },
    { scaleX: Math.abs(to - from) / 2 || 0.001 },
  ];
  return <View style={[StyleSheet.absoluteFill, { backgroundColor: color, transform }]} />;
}

/** A value as text, and as a share of the full scale. */
interface Mark {
  text: string;
  share: number;
}

interface BarProps {
  label: string;
  towards: string;
  now: Mark;
  low: Mark;
  high: Mark;
}

function Bar({ label, towards, now, low, high }: BarProps): ReactElement {
  const { field, accent, accentWash, faint } = useColors();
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
      <View style={styles.gauge}>
        <View style={[styles.track, { backgroundColor: field }]}>
          <Span from={low.share} to={high.share} color={accentWash} />
          <Span from={0} to={now.share} color={accent} />
          <View style={[styles.zero, { backgroundColor: faint }]} />
        </View>
        <Text variant="label" tone="faint" center tabular maxFontSizeMultiplier={1}>
          {`${low.text} to ${high.text}`}
        </Text>
      </View>
      <Text
        testID={`axis-${label}`}
        variant={now.text.length > 6 ? 'title' : 'display'}
        tabular
        maxFontSizeMultiplier={1}
        style={styles.value}
      >
        {now.text}
      </Text>
    </Across>
  );
}

export function AxisBars({ feed, unit }: { feed: Feed<TotalView>; unit: ShownUnit }): ReactElement {
  const { axes, lowest, highest, sample, clipping, clipped } = useFeed(feed, READING_HZ);
  const minHeight = useDialSize();
  const furthest = Math.max(largestAxis(lowest), largestAxis(highest));
  const fullScale = FULL_SCALES_G.reduce((least, next) => (furthest > least ? next : least));
  const markOf = (g: number, isBound: boolean): Mark => ({
    text: formatLoad(unit, g, isBound),
    share: Math.round(100 * clamp(g / fullScale, -1, 1)) / 100 || 0,
  });
  return (
    <Card style={[styles.card, { minHeight }]}>
      {AXES.map(({ axis, ...names }) => (
        <Bar
          key={axis}
          {...names}
          now={markOf(
            sample ? axes[axis] : NaN,
            clipping && Math.abs(axes[axis]) > 0.9 * largestAxis(axes),
          )}
          low={markOf(lowest[axis], clipped && lowest[axis] < -0.5 * furthest)}
          high={markOf(highest[axis], clipped && highest[axis] > 0.5 * furthest)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', gap: space.xs },
  row: { flexGrow: 1, minHeight: 52 },
  name: { width: 44 },
  gauge: { flex: 1, gap: space.hair },
  track: { height: 20, borderRadius: 6, overflow: 'hidden' },
  zero: { position: 'absolute', left: '50%', top: 0, bottom: 0, width: 1 },
  value: { minWidth: 94, textAlign: 'right' },
});
