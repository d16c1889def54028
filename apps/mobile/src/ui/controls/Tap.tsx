import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { attempt } from '../notices';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress' | 'onLongPress'> {
  /** May be async: a failure is shown to the user. */
  onPress?: () => unknown;
  onLongPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped. */
export function Tap({ onPress, onLongPress, style, disabled, ...rest }: TapProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress && (() => attempt(onPress))}
      onLongPress={onLongPress && (() => attempt(onLongPress))}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
