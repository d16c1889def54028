import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';
import type { Figure } from '@/core/images/figure';

const FONT = Platform.select({ web: 'system-ui, sans-serif' });

/** Fills its parent, which has the figure's shape. */
export const FigureView = memo(function FigureView({
  figure: { width, height, paths, labels },
  ink,
}: {
  figure: Figure;
  ink: string;
}): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {paths.map((path, index) => (
          <Path key={index} fill="none" strokeLinecap="round" {...path} />
        ))}
        <G fill={ink} fontFamily={FONT} fontWeight="600" textAnchor="middle">
          {labels.map(({ text, x, y, size }, index) => (
            <Text key={index} x={x} y={y} fontSize={size}>
              {text}
            </Text>
          ))}
        </G>
      </Svg>
    </View>
  );
});
