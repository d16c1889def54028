import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from '@/core/numbers/format';
import type { Vector } from '@/core/signal/vector';
import { Across, Card } from '@/ui/layout';
import { Text } from '@/ui/display/Text';
import { space, useColors } from '@/ui/theme';
import { Stretching } from '../../kit/dials/motion';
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

interface TrackProps {
  feed: Feed<TotalView>;
  axis: keyof Vector;
  fullScale: number;
  /** The extremes, in percent of the full scale. */
  low: number;
  high: number;
}

const percentOf = (g: number, fullScale: number): number =>
  Math.round(100 * clamp(g / fullScale, -1, 1)) || 0;

/** Its bars are sized by transforms, which lay out nothing again. */
function Track({ feed, axis, fullScale, low, high }: TrackProps): ReactElement {
  const { field, accent, accentWash, faint } = useColors();
  const transform = [
    { translateX: `${(low + high) / 4}%` as const },
    { scaleX: (high - low) / 200 || 0.001 },
  ];
  function percentNow(): number {
    const { sample, axes } = feed.held ?? feed.read();
    return sample ? percentOf(axes[axis], fullScale) : 0;
  }
  return (
    <View style={[styles.track, { backgroundColor: field }]}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: accentWash, transform }]} />
      <Stretching percent={percentNow}>
        <View testID={`bar-${axis}`} style={[styles.bar, { backgroundColor: accent }]} />
      </Stretching>
      <View style={[styles.zero, { backgroundColor: faint }]} />
    </View>
  );
}

interface BarProps extends TrackProps {
  label: string;
  towards: string;
  value: string;
  range: string;
}

function Bar({
  label,
  towards,
  value,
  range,
  feed,
  axis,
  fullScale,
  low,
  high,
}: BarProps): ReactElement {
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
        <Track feed={feed} axis={axis} fullScale={fullScale} low={low} high={high} />
        <Text variant="label" tone="faint" center tabular maxFontSizeMultiplier={1}>
          {range}
        </Text>
      </View>
      <Text
        testID={`axis-${label}`}
        variant={value.length > 6 ? 'title' : 'display'}
        tabular
        maxFontSizeMultiplier={1}
        style={styles.value}
      >
        {value}
      </Text>
    </Across>
  );
}

export function AxisBars({ feed, unit }: { feed: Feed<TotalView>; unit: ShownUnit }): ReactElement {
  const { axes, lowest, highest, sample, clipping, clipped } = useFeed(feed, READING_HZ);
  const minHeight = useDialSize();
  const furthest = Math.max(largestAxis(lowest), largestAxis(highest));
  const fullScale = FULL_SCALES_G.reduce((least, next) => (furthest > least ? next : least));
  return (
    <Card style={[styles.card, { minHeight }]}>
      {AXES.map(({ axis, label, towards }) => {
        const [now, low, high] = [sample ? axes[axis] : NaN, lowest[axis], highest[axis]];
        const lowText = formatLoad(unit, low, clipped && low < -0.5 * furthest);
        const highText = formatLoad(unit, high, clipped && high > 0.5 * furthest);
        return (
          <Bar
            key={axis}
            label={label}
            towards={towards}
            value={formatLoad(unit, now, clipping && Math.abs(now) > 0.9 * largestAxis(axes))}
            range={`${lowText} to ${highText}`}
            feed={feed}
            axis={axis}
            fullScale={fullScale}
            low={percentOf(low, fullScale)}
            high={percentOf(high, fullScale)}
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', gap: space.xs },
  row: { flexGrow: 1, minHeight: 52 },
  name: { width: 44 },
  gauge: { flex: 1, gap: space.hair },
  track: { height: 20, borderRadius: 6, overflow: 'hidden' },
  bar: { flex: 1, marginLeft: '50%' },
  zero: { position: 'absolute', left: '50%', top: 0, bottom: 0, width: 1 },
  value: { minWidth: 94, textAlign: 'right' },
});
