import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { clamp } from '@/core/numbers/format';
import type { ScalarSample } from '@/core/signal/source';
import { Text } from '@/ui/display/Text';
import { useColors } from '@/ui/theme';
import { useDialSize } from '../SensorLayout';
import type { Live } from '../SensorScreen';
import { DialBox } from './DialBox';
import { DialFace, DialLayer } from './DialFace';
import { arcPath, roundScale, steps } from './geometry';
import { Turning } from './motion';

const END = 125;
const TRACK = 90;

interface Props {
  /** Null hides the needle. */
  value: number | null;
  low: number;
  high: number;
  /** Beneath the hub. */
  caption: string;
}

function Scale({ size, low, high }: { size: number; low: number; high: number }): ReactElement {
  const marks = roundScale(low, high);
  const apart = (2 * END) / (marks.length - 1);
  return (
    <DialFace
      size={size}
      rim={83}
      minor={steps(marks.length * 5 - 4, apart / 5, -END)}
      major={steps(marks.length, apart, -END)}
      labels={marks.map((mark, index) => ({ degrees: index * apart - END, text: String(mark) }))}
    />
  );
}

/** A needle over a scale of round numbers that covers `low` to `high`. */
export function Gauge({ value, low, high, caption }: Props): ReactElement {
  const colors = useColors();
  const size = useDialSize();
  const marks = roundScale(low, high);
  const [first = low, last = high] = [marks[0], marks.at(-1)];
  const share = clamp(((value ?? first) - first) / (last - first), 0, 1);
  const degrees = Math.round((2 * share - 1) * END);
  const line = { fill: 'none', strokeWidth: 5, strokeLinecap: 'round' } as const;
  return (
    <DialBox size={size}>
      <Scale size={size} low={low} high={high} />
      <DialLayer size={size}>
        <Path d={arcPath(-END, END, TRACK)} stroke={colors.accentWash} {...line} />
        {degrees > -END && (
          <Path d={arcPath(-END, degrees, TRACK)} stroke={colors.accent} {...line} />
        )}
        <Circle r={7} fill={colors.accentWash} />
      </DialLayer>
      {value !== null && (
        <Turning degrees={degrees}>
          <DialLayer size={size}>
            <Path d="M-3 0L-0.8 -54H0.8L3 0Z" fill={colors.accent} />
            <Circle r={5.5} fill={colors.card} stroke={colors.accent} strokeWidth={3} />
          </DialLayer>
        </Turning>
      )}
      <View style={styles.caption}>
        <Text variant="heading" tone="soft" center tabular maxFontSizeMultiplier={1.2}>
          {caption}
        </Text>
      </View>
    </DialBox>
  );
}

interface LiveGaugeProps {
  live: Live<ScalarSample>;
  /** In base units. The scale grows when the reading goes beyond it. */
  low?: number;
  high: number;
}

/** The screen's own reading, in its chosen unit. */
export function LiveGauge({ live, low = 0, high }: LiveGaugeProps): ReactElement {
  const { sample, unit, min, max } = live;
  return (
    <Gauge
      value={sample && unit.fromBase(sample.value)}
      low={unit.fromBase(min < low ? min : low)}
      high={unit.fromBase(max > high ? max : high)}
      caption={unit.symbol}
    />
  );
}

const styles = StyleSheet.create({
  caption: { position: 'absolute', left: 0, right: 0, top: '78%' },
});
