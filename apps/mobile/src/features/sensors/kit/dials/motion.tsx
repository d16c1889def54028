import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { shorterTurn } from '../angles';

// Readings arrive ten times a second. These layers glide between them, and are not drawn again.
const GLIDE = { duration: 130, easing: Easing.linear };

interface TurningProps {
  /** Clockwise. */
  degrees: number;
  /** For a full circle: goes from 359 to 0 by the shorter way. */
  endless?: boolean;
  children: ReactNode;
}

export function Turning({ degrees, endless, children }: TurningProps): ReactElement {
  const angle = useSharedValue(degrees);
  const target = useRef(degrees);
  useEffect(() => {
    target.current = endless ? target.current + shorterTurn(target.current, degrees) : degrees;
    angle.set(withTiming(target.current, GLIDE));
  }, [angle, degrees, endless]);
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
  return <Animated.View style={[StyleSheet.absoluteFill, turned]}>{children}</Animated.View>;
}

interface SlidingProps {
  x: number;
  y: number;
  children: ReactNode;
}

export function Sliding({ x, y, children }: SlidingProps): ReactElement {
  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(x, GLIDE) }, { translateY: withTiming(y, GLIDE) }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, moved]}>{children}</Animated.View>;
}
