import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/ui/display/Text';
import { space, useColors } from '@/ui/theme';
import type { Tick, ValueScale } from './chartScale';

interface Props {
  width: number;
  height: number;
  onWidth: (width: number) => void;
  /** Labelled up the side. */
  scale: ValueScale;
  /** Labelled along the foot, each at `x` of its value. */
  ticks: Tick[];
  x: (value: number) => number;
  gesture?: ComposedGesture;
  testID?: string;
  /** SVG elements. */
  children: ReactNode;
  /** Views, laid over those. */
  cover?: ReactNode;
}

export const TICK_LABEL_WIDTH = 68;
const INSET = 7;
const AXIS_WIDTH = 36;

export const plotY = (scale: ValueScale, height: number, value: number): number =>
  height - INSET - scale.height(value) * (height - 2 * INSET);

/** A chart's grid and labels. Whatever holds it says in words what it shows. */
export function Plot(props: Props): ReactElement {
  const { width, height, onWidth, scale, ticks, x, gesture, testID, children, cover } = props;
  const { hairline } = useColors();
  const y = (value: number): number => plotY(scale, height, value);
  const labelled = ticks.filter((tick) => x(tick.value) + tick.label.length * 3 < width + 8);
  const grid = [
    ...scale.ticks.map((tick) => `M0 ${y(tick.value)}H${width}`),
    ...ticks.map((tick) => `M${x(tick.value)} ${INSET}V${height}`),
  ];
  const area = (
    <View
      testID={testID}
      collapsable={false}
      style={{ height }}
      onLayout={({ nativeEvent }) => onWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path d={grid.join('')} stroke={hairline} strokeWidth={0.75} />
        {children}
      </Svg>
      {cover}
    </View>
  );
  return (
    <View aria-hidden style={styles.frame}>
      {scale.ticks.map((tick) => (
        <AxisLabel key={tick.value} style={[styles.sideLabel, { top: y(tick.value) - 7 }]}>
          {tick.label}
        </AxisLabel>
      ))}
      {labelled.map((tick) => (
        <AxisLabel
          key={tick.value}
          style={[styles.footLabel, { left: AXIS_WIDTH + x(tick.value) - TICK_LABEL_WIDTH / 2 }]}
        >
          {tick.label}
        </AxisLabel>
      ))}
      {gesture ? (
        <GestureDetector gesture={gesture} touchAction="pan-y">
          {area}
        </GestureDetector>
      ) : (
        area
      )}
    </View>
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
  sideLabel: { position: 'absolute', left: -8, width: AXIS_WIDTH + 4, textAlign: 'right' },
  footLabel: { position: 'absolute', bottom: 0, width: TICK_LABEL_WIDTH, textAlign: 'center' },
});
