import { useMemo, useState, type ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Line, Path } from 'react-native-svg';
import { clamp, formatSigned } from '@/core/numbers/format';
import { interpolate } from '@/core/signal/interpolate';
import { Text } from '@/ui/display/Text';
import { Card, Section } from '@/ui/layout';
import { ChoiceRow } from '@/ui/layout/ChoiceRow';
import { useColors } from '@/ui/theme';
import { linearScale } from '../../kit/recordings/chart/chartScale';
import { Legend, lineTone } from '../../kit/recordings/chart/Legend';
import { Plot, plotY } from '../../kit/recordings/chart/Plot';
import { formatRoad, roadUnits } from '../gps/roadUnits';
import type { TrackFix } from '../gps/track';
import { compareLaps } from './compareLaps';
import { formatLap } from './lapText';
import { bestOf, type Lap } from './lapTimer';

interface ChartProps {
  distances: number[];
  lines: { values: number[]; tone: number }[];
  height: number;
  /** The share of the lap at which values are read. */
  cursor: number;
  onCursor: (share: number) => void;
}

function DistanceChart({ distances, lines, height, cursor, onCursor }: ChartProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { fromBase } = roadUnits().distance;
  const whole = fromBase(distances.at(-1) ?? 1);
  const all = lines.flatMap(({ values }) => values);
  const scale = linearScale(Math.min(...all), Math.max(...all), height / 40);
  const x = (shown: number): number => (shown / whole) * width;
  const point = (value: number, step: number): string =>
    `${x(fromBase(distances[step] ?? 0)).toFixed(1)} ${plotY(scale, height, value).toFixed(1)}`;
  const read = (touch: { x: number }): void => onCursor(clamp(touch.x / width, 0, 1));
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-8, 8]).onChange(read),
    Gesture.Tap().runOnJS(true).onEnd(read),
  );
  const ticks = linearScale(0, whole, 5).ticks.filter(({ value }) => value <= whole);
  return (
    <Plot
      testID="lap-chart"
      width={width}
      height={height}
      onWidth={setWidth}
      scale={scale}
      ticks={ticks}
      x={x}
      gesture={gesture}
    >
      {lines.map(({ values, tone }) => (
        <Path
          key={tone}
          d={`M${values.map(point).join('L')}`}
          fill="none"
          stroke={colors[lineTone(tone)]}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      ))}
      <Line x1={cursor * width} x2={cursor * width} y1={0} y2={height} stroke={colors.main} />
    </Plot>
  );
}

/** Needs two laps or more. It opens on the best two, since the last is often a slow one to the pits. */
export function LapComparison({ track, laps }: { track: TrackFix[]; laps: Lap[] }): ReactElement {
  const [first, setFirst] = useState(bestOf(laps) as Lap);
  const [second, setSecond] = useState(bestOf(laps.filter((lap) => lap !== first)) as Lap);
  const [cursor, setCursor] = useState(1);
  const { distances, speeds, gaps } = useMemo(
    () => compareLaps(track, first, second),
    [track, first, second],
  );
  const nameOf = (lap: Lap): string => `Lap ${laps.indexOf(lap) + 1}`;
  const options = laps.map((lap) => ({
    value: lap,
    label: nameOf(lap),
    detail: formatLap(lap.timeS),
  }));
  const atM = cursor * (distances.at(-1) ?? 0);
  const shared = { distances, cursor, onCursor: setCursor };
  return (
    <Section title="Compare laps" note="Drag along a chart to read both laps at one place.">
      <ChoiceRow title="Reference" options={options} value={first} onChange={setFirst} />
      <ChoiceRow title="Compared with" options={options} value={second} onChange={setSecond} />
      <Card>
        <Legend
          lines={[first, second].map((lap, index) => ({
            label: nameOf(lap),
            value: formatRoad('speed', interpolate(distances, speeds[index] ?? [], atM)),
          }))}
        />
        <DistanceChart
          {...shared}
          height={150}
          lines={speeds.map((values, tone) => ({
            tone,
            values: values.map(roadUnits().speed.fromBase),
          }))}
        />
        <Text testID="lap-gap" variant="strong" tabular aria-live="polite">
          {`${nameOf(second)} is ${formatSigned(interpolate(distances, gaps, atM), 2)} s at ${formatRoad('distance', atM)}`}
        </Text>
        <DistanceChart {...shared} height={84} lines={[{ tone: 1, values: gaps }]} />
      </Card>
    </Section>
  );
}
