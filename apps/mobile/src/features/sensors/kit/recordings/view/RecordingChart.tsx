import { useState, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Path } from 'react-native-svg';
import { clamp } from '@/core/numbers/format';
import type { Unit } from '@/core/units';
import type { Envelope, TraceValue } from '../store/envelope';
import type { Recording } from '../store/recording.records';
import type { TimeSpan } from '../store/rows';
import { IconButton } from '@/ui/controls/IconButton';
import { Across, Card } from '@/ui/layout';
import { Text } from '@/ui/display/Text';
import { space, useColors } from '@/ui/theme';
import {
  bandPath,
  extentOf,
  formatBetween,
  formatPlace,
  linearScale,
  logarithmicScale,
  spanAround,
  timeTicks,
} from './chartScale';
import { useDetailEnvelope } from './useDetailEnvelope';

interface Props {
  recording: Recording;
  value: TraceValue;
  overview: Envelope;
  span: TimeSpan;
  onSpan: Dispatch<SetStateAction<TimeSpan>>;
  unit: Unit;
  /** A value in the stored unit from within a span, as the user reads it, with its unit. */
  format: (value: number, within: TimeSpan) => string;
  /** Shaded, such as an event. */
  marked?: TimeSpan;
  logarithmic: boolean;
}

const TALLEST = 200;
/** What must share a screen on its side with the chart. */
const AROUND_CHART = 210;
const INSET = 7;
const AXIS_WIDTH = 36;
const TIME_LABEL_WIDTH = 68;
const ZOOM_STEP = 3;

/** Pinch to zoom, drag to move, tap to read a value. Each has a button too. */
export function RecordingChart(props: Props): ReactElement {
  const { recording, value, overview, span, onSpan, unit, format, marked, logarithmic } = props;
  const height = clamp(useWindowDimensions().height - AROUND_CHART, 120, TALLEST);
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [cursorS, setCursorS] = useState(NaN);
  const slices = clamp(Math.round(width), 1, 480);
  const envelope = useDetailEnvelope(recording, value, overview, span, slices);
  const drawn = envelope.resliced(span, slices);
  const whole = overview.span;
  const spanS = span.to - span.from;
  const extent = extentOf(drawn);
  const [low, high] = extent ?? [0, 1];
  const scale = (logarithmic ? logarithmicScale : linearScale)(
    unit.fromBase(low),
    unit.fromBase(high),
  );
  const x = (seconds: number): number => ((seconds - span.from) / spanS) * width;
  const onChart = (seconds: number): number => clamp(x(seconds), 0, width);
  const y = (shown: number): number => height - INSET - scale.height(shown) * (height - 2 * INSET);
  const times = timeTicks(recording, span, Math.max(2, width / TIME_LABEL_WIDTH));
  const labelled = times.filter((tick) => x(tick.value) + tick.label.length * 3 < width + 8);

  const zoom = (factor: number, anchor = 0.5): void =>
    onSpan(({ from, to }) =>
      spanAround(whole, from + (to - from) * anchor, (to - from) / factor, anchor),
    );
  const move = (share: number): void =>
    onSpan(({ from, to }) => spanAround(whole, from + (to - from) * share, to - from, 0));
  const gesture = Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange, focalX }) => zoom(scaleChange, focalX / width)),
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-8, 8])
        .onChange(({ changeX }) => move(-changeX / width)),
    ),
    Gesture.Tap()
      .runOnJS(true)
      .onEnd((tap) => setCursorS(span.from + (tap.x / width) * spanS)),
  );

  const hasCursor = cursorS >= span.from && cursorS < span.to;
  const cursorSlice = Math.floor((cursorS - span.from) / drawn.sliceS);
  const [least = 1, most = 0] = hasCursor
    ? [drawn.low[cursorSlice], drawn.high[cursorSlice]]
    : (extent ?? []);
  const within = hasCursor ? { from: cursorS - drawn.sliceS, to: cursorS + drawn.sliceS } : span;
  const range = [...new Set([format(least, within), format(most, within)])].join(' to ');
  const stepS = spanS / 100;

  return (
    <Card>
      <View accessible aria-live="polite">
        <Text testID="chart-values" variant="strong" tabular>
          {least <= most ? range : 'Gap: nothing was recorded'}
        </Text>
        <Text testID="chart-times" variant="helper" tone="faint" tabular>
          {hasCursor
            ? `At ${formatPlace(recording, cursorS, stepS)}`
            : formatBetween(recording, span, stepS)}
        </Text>
      </View>
      <View aria-hidden style={styles.frame}>
        {scale.ticks.map((tick) => (
          <AxisLabel key={tick.value} style={[styles.valueLabel, { top: y(tick.value) - 7 }]}>
            {tick.label}
          </AxisLabel>
        ))}
        {labelled.map((tick) => (
          <AxisLabel
            key={tick.value}
            style={[styles.timeLabel, { left: AXIS_WIDTH + x(tick.value) - TIME_LABEL_WIDTH / 2 }]}
          >
            {tick.label}
          </AxisLabel>
        ))}
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            testID="recording-chart"
            collapsable={false}
            style={{ height }}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
              {marked && (
                <Path
                  d={`M${onChart(marked.from)} ${INSET}H${onChart(marked.to)}V${height}H${onChart(marked.from)}Z`}
                  fill={colors.accentWash}
                />
              )}
              <Path
                d={[
                  ...scale.ticks.map((tick) => `M0 ${y(tick.value)}H${width}`),
                  ...times.map((tick) => `M${x(tick.value)} ${INSET}V${height}`),
                ].join('')}
                stroke={colors.hairline}
                strokeWidth={0.75}
              />
              <Path
                d={bandPath(drawn, width, (base) => y(unit.fromBase(base)))}
                fill={colors.accent}
                stroke={colors.accent}
                strokeWidth={1.25}
                strokeLinejoin="round"
                strokeLinecap="round"
              />
              {hasCursor && (
                <Line x1={x(cursorS)} x2={x(cursorS)} y1={0} y2={height} stroke={colors.main} />
              )}
            </Svg>
          </View>
        </GestureDetector>
      </View>
      <Across style={styles.buttons}>
        <IconButton
          look="bare"
          icon="chevron-back"
          label="Earlier"
          disabled={span.from <= 0}
          onPress={() => move(-0.5)}
        />
        <IconButton
          look="bare"
          icon="remove"
          label="Zoom out"
          disabled={spanS >= whole.to}
          onPress={() => zoom(1 / ZOOM_STEP)}
        />
        <IconButton
          look="bare"
          icon="scan-outline"
          label="Show all"
          onPress={() => {
            setCursorS(NaN);
            onSpan(whole);
          }}
        />
        <IconButton
          look="bare"
          icon="add"
          label="Zoom in"
          onPress={() => zoom(ZOOM_STEP, hasCursor ? x(cursorS) / width : 0.5)}
        />
        <IconButton
          look="bare"
          icon="chevron-forward"
          label="Later"
          disabled={span.to >= whole.to - 1e-9}
          onPress={() => move(0.5)}
        />
      </Across>
    </Card>
  );
}

function AxisLabel(props: Pick<Parameters<typeof Text>[0], 'style' | 'children'>): ReactElement {
  return (
    <Text
      variant="fine"
      tone="faint"
      tabular
      allowFontScaling={false}
      numberOfLines={1}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: AXIS_WIDTH, paddingBottom: space.lg },
  valueLabel: { position: 'absolute', left: -8, width: AXIS_WIDTH + 4, textAlign: 'right' },
  timeLabel: { position: 'absolute', bottom: 0, width: TIME_LABEL_WIDTH, textAlign: 'center' },
  buttons: { justifyContent: 'space-between', gap: 0, marginVertical: -6 },
});
