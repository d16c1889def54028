import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import { Card } from '@/ui/layout';
import { Text } from '@/ui/display/Text';
import { space, useColors } from '@/ui/theme';
import { Trace } from './trace';

interface Props {
  /** Such as "Last 10 s". */
  caption: string;
  /** From a `Trace`. */
  points: readonly number[];
  /** The least span of the axis, so that noise in a steady reading does not fill it. */
  leastSpan?: number;
  /** If given, the values at the top and the foot of the axis are printed beside it. */
  format?: (value: number) => string;
}

const HEIGHT = 44;
const NO_LINE: never[] = [];

export function LiveChart({ caption, points, leastSpan = 0, format }: Props): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [low, high] = [Math.min(...points), Math.max(...points)];
  const span = 1.1 * Math.max(high - low, leastSpan, 1e-9);
  const middle = (low + high) / 2;
  const line = points.map((value) => ({ value: 0.5 + (value - middle) / span }));
  return (
    <Card style={styles.card}>
      <Text variant="helper" tone="faint" tabular>
        {caption}
      </Text>
      <View aria-hidden style={styles.row}>
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <View style={[styles.rule, { backgroundColor: colors.hairline }]} />
          {width > 0 && line.length > 1 && (
            <View style={styles.chart}>
              <LineChart
                // It builds elements for each point of its first line and its last, even hidden ones.
                data2={line}
                data3={NO_LINE}
                color2={colors.accent}
                thickness2={1.5}
                width={width}
                height={HEIGHT}
                maxValue={1}
                spacing={width / (Trace.STEPS - 1)}
                initialSpacing={0}
                endSpacing={0}
                yAxisLabelWidth={0}
                yAxisThickness={0}
                yAxisExtraHeight={0}
                xAxisThickness={0}
                // Even with no animation asked for, it runs five unseen ones in turn, for 4 s in all.
                animateTogether
                animationDuration={1}
                hideAxesAndRules
                hideDataPoints
                disableScroll
              />
            </View>
          )}
        </View>
        {format && (
          <View style={styles.scale}>
            {[middle + span / 2, middle - span / 2].map((value, index) => (
              <Text key={index} variant="fine" tone="faint" tabular allowFontScaling={false}>
                {line.length > 1 && format(value)}
              </Text>
            ))}
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.sm },
  row: { flexDirection: 'row', gap: space.xs },
  scale: { minWidth: 32, alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1, height: HEIGHT, overflow: 'hidden', pointerEvents: 'none' },
  rule: { position: 'absolute', top: HEIGHT / 2, left: 0, right: 0, height: 1 },
  chart: { position: 'absolute', top: 1, left: 0, right: 0 },
});
