import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { space, useColors } from '../theme';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={{ marginTop: space.xs }}
    >
      <Bar
        progress={fraction}
        width={null}
        height={4}
        borderWidth={0}
        animated={false}
        color={colors.accent}
        unfilledColor={colors.hairline}
      />
    </View>
  );
}
