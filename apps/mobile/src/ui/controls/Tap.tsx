import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { attempt } from '../notices';
import { acceptTap } from './doubleTap';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress' | 'onLongPress'> {
  /** May be async: a failure is shown to the user. */
  onPress?: () => unknown;
  onLongPress?: () => unknown;
  /** Every quick tap counts, as on a stepper, a keypad or Undo. Elsewhere a double tap acts once. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

function counts(event: GestureResponderEvent | undefined, repeating?: string): boolean {
  // A press by a key or a screen reader has no place.
  if (!event?.nativeEvent?.pageX) return true;
  const { pageX: x, pageY: y, timestamp: atMs = event.timeStamp } = event.nativeEvent;
  return acceptTap({ x, y, atMs, repeating });
}

/** The base of everything that can be tapped. */
export function Tap({
  onPress,
  onLongPress,
  repeats,
  style,
  disabled,
  ...rest
}: TapProps): ReactElement {
  const repeating = repeats ? (rest['aria-label'] ?? '') : undefined;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress && ((event) => counts(event, repeating) && attempt(onPress))}
      onLongPress={onLongPress && (() => attempt(onLongPress))}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
