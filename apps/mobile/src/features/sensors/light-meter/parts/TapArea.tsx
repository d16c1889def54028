import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { attempt } from '@/ui/notices';

interface Props {
  /** Spoken in place of the picture beneath. */
  label: string;
  /** In points from the top left corner. */
  onTap: (x: number, y: number) => unknown;
}

/** A finger that is placed with care rests for longer than the library's half second. */
const LONGEST_PRESS_MS = 10_000;

/** Lies over its parent, and tells where it is tapped. A drag still scrolls the screen. */
export function TapArea({ label, onTap }: Props): ReactElement {
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .maxDuration(LONGEST_PRESS_MS)
    .onEnd(({ x, y }, done) => done && attempt(() => onTap(x, y)));
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
