import { useMemo, useState, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { Line, Path } from 'react-native-svg';
import type { ObservableValue } from '@toolkit/link/observable';
import { clamp } from '@/core/numbers/format';
import type { Unit } from '@/core/units';
import { IconButton } from '@/ui/controls/IconButton';
import { Text } from '@/ui/display/Text';
import { Across, Card } from '@/ui/layout';
import { useColors } from '@/ui/theme';
import type { Envelope } from '../store/envelope';
import type { Recording } from '../store/recording.records';
import type { TimeSpan } from '../store/rows';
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
import { Legend, lineTone } from './Legend';
import { ownSpan, type DrawnLine } from './lines';
import { Plot, plotY, TICK_LABEL_WIDTH } from './Plot';
import { Shading } from './Shading';

interface Props {
  recording: Recording;
  lines: DrawnLine[];
  /** For each line, the sharpest outline of the span that there is. */
  envelopes: Envelope[];
  span: TimeSpan;
  onSpan: Dispatch<SetStateAction<TimeSpan>>;
  unit: Unit;
  /** A value in the stored unit from within a span, as the user reads it, with its unit. */
  format: (value: number, within: TimeSpan) => string;
  /** Shaded, such as an event. */
  marked: ObservableValue<TimeSpan | undefined>;
  /** Makes a drag change what is shaded, instead of moving the chart. */
  selecting: boolean;
  logarithmic: boolean;
}

export const MOST_SLICES = 480;
const TALLEST = 200;
/** What must share a screen on its side with the chart. */
const AROUND_CHART = 210;
const ZOOM_STEP = 3;
const HANDLE_REACH = 24;

/** Pinch to zoom, drag to move, tap to read a value. Each has a button too. */
export function RecordingChart(props: Props): ReactElement {
  const {
    recording,
    lines,
    envelopes,
    span,
    onSpan,
    unit,
    format,
    marked,
    selecting,
    logarithmic,
  } = props;
  const height = clamp(useWindowDimensions().height - AROUND_CHART, 120, TALLEST);
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [cursorS, setCursorS] = useState(NaN);
  /** The end of the range that stays put during a drag. */
  const [anchorS, setAnchorS] = useState(0);
  const { drawn, scale, paths } = useMemo(() => {
    const slices = clamp(Math.round(width), 1, MOST_SLICES);
    const drawn = lines.map((line, index) =>
      (envelopes[index] ?? line.overview).resliced(ownSpan(line, span), slices),
    );
    const extents = drawn.flatMap((each) => extentOf(each) ?? []).map(unit.fromBase);
    const ends = extents.length > 0 ? extents : [0, 1];
    const scale = (logarithmic ? logarithmicScale : linearScale)(
      Math.min(...ends),
      Math.max(...ends),
    );
    const y = (base: number): number => plotY(scale, height, unit.fromBase(base));
    return { drawn, scale, paths: drawn.map((each) => bandPath(each, width, y)) };
  }, [lines, envelopes, span, unit, logarithmic, width, height]);
  const whole = {
    from: 0,
    to: Math.max(...lines.map(({ overview, shiftS }) => overview.span.to + shiftS)),
  };
  const spanS = span.to - span.from;
  const x = (seconds: number): number => ((seconds - span.from) / spanS) * width;
  const timeAt = (at: number): number => span.from + clamp(at / width, 0, 1) * spanS;

  const zoom = (factor: number, anchor = 0.5): void =>
    onSpan(({ from, to }) =>
      spanAround(whole, from + (to - from) * anchor, (to - from) / factor, anchor),
    );
  const move = (share: number): void =>
    onSpan(({ from, to }) => spanAround(whole, from + (to - from) * share, to - from, 0));

  /** Near an end of the range, a drag moves that end. Anywhere else it draws a new range. */
  function takeHold(at: number): void {
    const range = marked.get();
    if (!range || !selecting) return;
    const { from, to } = range;
    const [near, far] = timeAt(at) * 2 < from + to ? [from, to] : [to, from];
    setAnchorS(Math.abs(x(near) - at) < HANDLE_REACH ? far : timeAt(at));
  }

  function drag(at: number, change: number): void {
    const [from, to] = [Math.min(anchorS, timeAt(at)), Math.max(anchorS, timeAt(at))];
    if (!selecting) move(-change / width);
    else if (to > from) marked.set({ from, to });
  }

  const gesture = Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange, focalX }) => zoom(scaleChange, focalX / width)),
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-8, 8])
        .maxPointers(selecting ? 1 : 2)
        .onBegin((touch) => takeHold(touch.x))
        .onChange((touch) => drag(touch.x, touch.changeX)),
    ),
    Gesture.Tap()
      .runOnJS(true)
      .onEnd((tap) => setCursorS(timeAt(tap.x))),
  );

  const hasCursor = cursorS >= span.from && cursorS < span.to;
  const stepS = spanS / 100;

  function valuesOf(envelope: Envelope): string {
    const { low, high, sliceS } = envelope;
    const slice = Math.floor((cursorS - span.from) / sliceS);
    const [least = 1, most = 0] = hasCursor
      ? [low[slice], high[slice]]
      : (extentOf(envelope) ?? []);
    if (least > most) return lines.length > 1 ? 'Gap' : 'Gap: nothing was recorded';
    const within = hasCursor ? { from: cursorS - sliceS, to: cursorS + sliceS } : span;
    return [...new Set([format(least, within), format(most, within)])].join(' to ');
  }
  const values = drawn.map(valuesOf);

  return (
    <Card>
      <View accessible aria-live="polite">
        {lines.length > 1 ? (
          <Legend
            lines={lines.map(({ label }, index) => ({ label, value: values[index] ?? '' }))}
          />
        ) : (
          <Text testID="chart-values" variant="strong" tabular>
            {values[0]}
          </Text>
        )}
        <Text testID="chart-times" variant="helper" tone="faint" tabular>
          {hasCursor
            ? `At ${formatPlace(recording, cursorS, stepS)}`
            : formatBetween(recording, span, stepS)}
        </Text>
      </View>
      <Plot
        testID="recording-chart"
        width={width}
        height={height}
        onWidth={setWidth}
        scale={scale}
        ticks={timeTicks(recording, span, Math.max(2, width / TICK_LABEL_WIDTH))}
        x={x}
        gesture={gesture}
        cover={<Shading marked={marked} x={x} width={width} hasHandles={selecting} />}
      >
        {paths
          .map((path, index) => (
            <Path
              key={index}
              d={path}
              fill={colors[lineTone(index)]}
              stroke={colors[lineTone(index)]}
              opacity={paths.length > 1 ? 0.75 : 1}
              strokeWidth={1.25}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
          ))
          .reverse()}
        {hasCursor && (
          <Line x1={x(cursorS)} x2={x(cursorS)} y1={0} y2={height} stroke={colors.main} />
        )}
      </Plot>
      <Across style={styles.buttons}>
        <IconButton
          look="bare"
          repeats
          icon="chevron-back"
          label="Earlier"
          disabled={span.from <= 0}
          onPress={() => move(-0.5)}
        />
        <IconButton
          look="bare"
          repeats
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
          repeats
          icon="add"
          label="Zoom in"
          onPress={() => zoom(ZOOM_STEP, hasCursor ? x(cursorS) / width : 0.5)}
        />
        <IconButton
          look="bare"
          repeats
          icon="chevron-forward"
          label="Later"
          disabled={span.to >= whole.to - 1e-9}
          onPress={() => move(0.5)}
        />
      </Across>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { justifyContent: 'space-between', gap: 0, marginVertical: -6 },
});
