import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { clamp } from '@/core/numbers/format';
import { useColors } from '@/ui/theme';
import { Turning } from '../../kit/dials/motion';
import { READING_HZ } from '../../kit/paces';
import { useDialSize } from '../../kit/SensorLayout';
import type { ChannelView } from './channel';
import { DialLabel } from './DialLabel';
import { limitsText, type LoadLimits } from './flightGauge';
import { useFeed, type Feed } from './useGauges';

/** Degrees clockwise from 3 o'clock. As on a panel, a pull swings the needle up and over. */
const SWEEP = { from: 30, to: 330 };
const BAND = 8;

interface Face {
  size: number;
  limits: LoadLimits;
}

function endsOf({ positive, negative }: LoadLimits): [number, number] {
  return [Math.floor(negative - 0.4), Math.ceil(positive + 0.4)];
}

function angleOf(load: number, limits: LoadLimits): number {
  const [low, high] = endsOf(limits);
  return SWEEP.from + (SWEEP.to - SWEEP.from) * clamp((load - low) / (high - low), 0, 1);
}

function Scale({ size, limits }: Face): ReactElement {
  const colors = useColors();
  const [low, high] = endsOf(limits);
  const middle = size / 2;
  const rim = middle - BAND - 6;
  const at = (load: number, radius: number): [number, number] => {
    const angle = (angleOf(load, limits) * Math.PI) / 180;
    return [middle + radius * Math.cos(angle), middle + radius * Math.sin(angle)];
  };
  const arc = (from: number, to: number): string => {
    const long = Number(angleOf(to, limits) - angleOf(from, limits) > 180);
    return `M${at(from, rim).join()}A${rim},${rim} 0 ${long} 1 ${at(to, rim).join()}`;
  };
  const ticks = (loads: number[], length: number): string =>
    loads
      .map((load) => `M${at(load, rim - 8).join()}L${at(load, rim - 8 - length).join()}`)
      .join('');
  const wholes = Array.from({ length: high - low + 1 }, (_, index) => low + index);
  const halves = wholes.slice(1).map((load) => load - 0.5);
  const labelEvery = Math.ceil(wholes.length / 13);
  return (
    <>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle
          cx={middle}
          cy={middle}
          r={middle - 1}
          fill={colors.card}
          stroke={colors.hairline}
        />
        <Path d={arc(low, high)} fill="none" stroke={colors.accentWash} strokeWidth={BAND} />
        <Path
          d={arc(low, limits.negative) + arc(limits.positive, high)}
          fill="none"
          stroke={colors.danger}
          strokeWidth={BAND}
        />
        <Path d={ticks(wholes, 10)} stroke={colors.soft} strokeWidth={2} />
        <Path d={ticks(halves, 5)} stroke={colors.faint} />
      </Svg>
      {wholes
        .filter((load) => load % labelEvery === 0)
        .map((load) => {
          const [x, y] = at(load, rim - 22 - size * 0.04);
          return (
            <DialLabel key={load} x={x} y={y} size={size * 0.065} tone="main">
              {String(load).replace('-', '−')}
            </DialLabel>
          );
        })}
      <DialLabel x={size * 0.86} y={middle} size={size * 0.065}>
        g
      </DialLabel>
    </>
  );
}

interface HandProps {
  size: number;
  angle: () => number;
  color: string;
  /** A tell-tale is thin, and has no tail. */
  thin?: boolean;
}

function Hand({ size, angle, color, thin }: HandProps): ReactElement {
  const width = thin ? 2 : 5;
  const tail = thin ? 0 : size * 0.08;
  return (
    <Turning degrees={angle}>
      <View
        style={{
          position: 'absolute',
          left: size / 2 - tail,
          right: thin ? BAND + 2 : 2 * BAND + 8,
          top: (size - width) / 2,
          height: width,
          borderRadius: width / 2,
          backgroundColor: color,
        }}
      />
    </Turning>
  );
}

function Hands({ feed, size, limits }: Face & { feed: Feed<ChannelView> }): ReactElement {
  const { accent, caution } = useColors();
  const shown = useFeed(feed, READING_HZ);
  const hand = (loadOf: (view: ChannelView) => number, thin: boolean): ReactElement | null =>
    Number.isNaN(loadOf(shown)) ? null : (
      <Hand
        thin={thin}
        size={size}
        color={thin ? caution : accent}
        angle={() => angleOf(loadOf(feed.held ?? feed.read()), limits)}
      />
    );
  return (
    <>
      {hand(({ min }) => min, true)}
      {hand(({ max }) => max, true)}
      {hand(({ sample }) => sample?.value ?? NaN, false)}
      <View style={[styles.hub, { backgroundColor: accent }]} />
    </>
  );
}

export function LoadDial({
  feed,
  limits,
}: {
  feed: Feed<ChannelView>;
  limits: LoadLimits;
}): ReactElement {
  const size = useDialSize();
  return (
    <View
      accessible
      role="img"
      aria-label={`Load dial with two tell-tales. Its limits are ${limitsText(limits)} g.`}
      style={[styles.dial, { width: size, height: size }]}
    >
      <Scale size={size} limits={limits} />
      <Hands feed={feed} size={size} limits={limits} />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  hub: { width: 18, height: 18, borderRadius: 9 },
});
