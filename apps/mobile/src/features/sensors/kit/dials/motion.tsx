import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { shorterTurn } from '../angles';
import { NEEDLE_HZ, READING_HZ } from '../paces';
import { useTick } from '../useSamples';

// These layers glide between readings, and are not drawn again.

/** A function is followed at `NEEDLE_HZ`, with no commit. While it gives NaN, the layer stays put. */
type Position = number | (() => number);

/** In degrees, points or percent. */
const UNSEEN_STEP = 0.05;

const valueOf = (position: Position): number =>
  typeof position === 'function' ? position() : position;

function useGliding(position: Position, endless = false): SharedValue<number> {
  const followed = typeof position === 'function';
  // A glide outlasts its period a little, so that a late reading does not make it stutter.
  const duration = 30 + 1000 / (followed ? NEEDLE_HZ : READING_HZ);
  const first = valueOf(position) || 0;
  const gliding = useSharedValue(first);
  const target = useRef(first);
  function glide(): void {
    const value = valueOf(position);
    const step = endless ? shorterTurn(target.current, value) : value - target.current;
    if (!(Math.abs(step) > UNSEEN_STEP)) return;
    target.current += step;
    gliding.set(withTiming(target.current, { duration, easing: Easing.linear }));
  }
  useEffect(glide);
  useTick(followed ? NEEDLE_HZ : 0, glide);
  return gliding;
}

interface TurningProps {
  /** Clockwise. */
  degrees: Position;
  /** For a full circle: goes from 359 to 0 by the shorter way. */
  endless?: boolean;
  children: ReactNode;
}

export function Turning({ degrees, endless, children }: TurningProps): ReactElement {
  const angle = useGliding(degrees, endless);
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
  return <Animated.View style={[StyleSheet.absoluteFill, turned]}>{children}</Animated.View>;
}

interface SlidingProps {
  x: Position;
  y: Position;
  children: ReactNode;
}

export function Sliding({ x, y, children }: SlidingProps): ReactElement {
  const across = useGliding(x);
  const down = useGliding(y);
  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: across.get() }, { translateY: down.get() }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, moved]}>{children}</Animated.View>;
}

interface StretchingProps {
  /** Of its width, about its middle. Below 0 it is mirrored. */
  percent: Position;
  children: ReactNode;
}

export function Stretching({ percent, children }: StretchingProps): ReactElement {
  const width = useGliding(percent);
  // Android ignores a scale of 0.
  const sized = useAnimatedStyle(() => ({ transform: [{ scaleX: width.get() / 100 || 0.001 }] }));
  return <Animated.View style={[StyleSheet.absoluteFill, sized]}>{children}</Animated.View>;
}
