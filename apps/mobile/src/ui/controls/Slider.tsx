import NativeSlider from '@react-native-community/slider';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Across } from '../layout';
import { Text } from '../display/Text';
import { space, TARGET, useColors } from '../theme';

const OWN_TRACK = 10;
/** Android's thumb stops short of the slider's ends. */
const THUMB_INSET = Platform.OS === 'android' ? 12 : 2;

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
  /** Drawn in place of the plain track, such as the colours to choose among. */
  track?: ReactNode;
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
  track,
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
      {track && (
        <View aria-hidden style={styles.ownTrack}>
          {track}
        </View>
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
        minimumTrackTintColor={track ? 'transparent' : colors.accent}
        maximumTrackTintColor={track ? 'transparent' : colors.hairline}
        thumbTintColor={track ? colors.main : colors.accent}
        style={styles.track}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { justifyContent: 'space-between', paddingHorizontal: space.xs },
  track: { height: TARGET, flexGrow: 0, flexBasis: 'auto' },
  ownTrack: {
    position: 'absolute',
    left: THUMB_INSET,
    right: THUMB_INSET,
    bottom: (TARGET - OWN_TRACK) / 2,
    height: OWN_TRACK,
    borderRadius: OWN_TRACK / 2,
    overflow: 'hidden',
  },
});
