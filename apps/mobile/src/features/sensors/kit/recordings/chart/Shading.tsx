import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Observable } from '@toolkit/link/observable';
import { clamp } from '@/core/numbers/format';
import { useObserved } from '@/ui/hooks/useObserved';
import { useColors } from '@/ui/theme';
import type { TimeSpan } from '../store/rows';

interface Props {
  marked: Observable<TimeSpan | undefined>;
  x: (seconds: number) => number;
  width: number;
  hasHandles: boolean;
}

const HANDLE_WIDTH = 8;

/** Views rather than SVG, so that moving an end does not draw the chart beneath again. */
export function Shading({ marked, x, width, hasHandles }: Props): ReactNode {
  const range = useObserved(marked);
  const filled = { backgroundColor: useColors().accent };
  if (!range) return null;
  const ends = [x(range.from), x(range.to)];
  const [left = 0, right = 0] = ends.map((end) => clamp(end, 0, width));
  const handles = hasHandles ? ends.filter((end) => end > -1 && end < width + 1) : [];
  const handle = (
    <>
      <View style={[styles.edge, filled]} />
      <View style={[styles.grip, filled]} />
    </>
  );
  return (
    <View style={styles.cover}>
      <View style={[styles.shade, filled, { left, width: right - left }]} />
      {handles.map((end, index) => (
        <View key={index} style={[styles.handle, { transform: [{ translateX: end }] }]}>
          {handle}
        </View>
      ))}
    </View>
  );
}

const FULL_HEIGHT = { position: 'absolute', top: 0, bottom: 0 } as const;

const styles = StyleSheet.create({
  cover: { ...FULL_HEIGHT, left: 0, right: 0, pointerEvents: 'none' },
  shade: { ...FULL_HEIGHT, opacity: 0.14 },
  handle: {
    ...FULL_HEIGHT,
    left: -HANDLE_WIDTH / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  edge: { ...FULL_HEIGHT, width: 1.5 },
  grip: { width: HANDLE_WIDTH, height: 32, borderRadius: HANDLE_WIDTH / 2 },
});
