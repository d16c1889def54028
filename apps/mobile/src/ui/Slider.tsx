import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Across } from './layout';
import { Text } from './Text';
import { TARGET, useColors } from './theme';

interface Props {
  label: string;
  hideLabel?: boolean;
  /** The value as the user reads it, such as "40%". */
  valueText?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  disabled?: boolean;
  onChange?: (value: number) => void;
  /** When the thumb is let go. */
  onDone?: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function Slider({
  label,
  hideLabel,
  valueText,
  value,
  min,
  max,
  step,
  disabled,
  onChange,
  onDone,
  style,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={style}>
      {!hideLabel && (
        <Across aria-hidden style={styles.caption}>
          <Text variant="label" tone="faint">
            {label}
          </Text>
          <Text variant="label" tone="soft" tabular>
            {valueText}
          </Text>
        </Across>
      )}
      <NativeSlider
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={Math.round(value)}
        aria-valuetext={valueText}
        // A phone's native controls read only these spellings.
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        // The library takes 0 for no value, and then shows the minimum.
        value={value || Number.EPSILON}
        minimumValue={min}
        maximumValue={max}
        step={step}
        disabled={disabled}
        onValueChange={onChange}
        onSlidingComplete={onDone}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.hairline}
        thumbTintColor={colors.accent}
        style={styles.track}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { justifyContent: 'space-between', paddingHorizontal: 4 },
  track: { height: TARGET, flexGrow: 0, flexBasis: 'auto' },
});
