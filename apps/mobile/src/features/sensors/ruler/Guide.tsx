import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/ui/display/Text';
import { useColors } from '@/ui/theme';
import { graduations } from './scale';

interface Props {
  unit: 'cm' | 'in';
  pointsPerInch: number;
  span: number;
}

const TICK = 30;
const LABEL_HEIGHT = 20;

/** Centimetres down the left edge, or inches down the right. */
export function Guide({ unit, pointsPerInch, span }: Props): ReactElement {
  const colors = useColors();
  const side = unit === 'cm' ? 'left' : 'right';
  const marks = graduations(unit, pointsPerInch, span);
  const path = marks
    .map(({ at, size }) => `M${side === 'left' ? 0 : TICK * (1 - size)} ${at + 1}h${TICK * size}`)
    .join('');
  return (
    <View aria-hidden style={styles.guide}>
      <View style={[styles.ticks, { [side]: 0 }]}>
        <Svg width={TICK} height={span + 2}>
          <Path d={path} stroke={colors.soft} strokeWidth={1} />
        </Svg>
      </View>
      {marks.map(
        ({ at, label }) =>
          label !== undefined && (
            <Text
              key={label}
              variant="strong"
              tone="soft"
              allowFontScaling={false}
              style={[styles.label, { top: label ? at - LABEL_HEIGHT / 2 : 2, [side]: TICK + 4 }]}
            >
              {label || unit}
            </Text>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  ticks: { position: 'absolute', top: -1 },
  label: { position: 'absolute', lineHeight: LABEL_HEIGHT },
});
