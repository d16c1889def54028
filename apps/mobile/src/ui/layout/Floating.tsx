import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import { use, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { SchemeContext, useColors } from '../theme';

const hasGlass = isLiquidGlassAvailable() && isGlassEffectAPIAvailable();

/** The ground of bars and floating controls: glass where iOS has it, solid elsewhere. */
export function Floating({ style, ...rest }: ViewProps): ReactElement {
  const scheme = use(SchemeContext);
  const { card } = useColors();
  return hasGlass ? (
    <GlassView colorScheme={scheme} style={style} {...rest} />
  ) : (
    <View style={[{ backgroundColor: card }, style]} {...rest} />
  );
}
