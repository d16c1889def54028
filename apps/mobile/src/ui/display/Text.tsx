import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { Tone } from '../theme/palette';
import { typeScale, useColors } from '../theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  center?: boolean;
  /** Fixed-width digits, for numbers that change. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'main',
  center,
  tabular,
  style,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        variants[variant],
        { color: colors[tone] },
        center && styles.center,
        tabular && styles.tabular,
        style,
      ]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create({ ...typeScale });
const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
