import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Size } from '@/core/images/pixels';
import { clamp } from '@/core/numbers/format';
import { radius } from '@/ui/theme';
import { useDrag } from '../kit/useDrag';

interface Props extends Size {
  uri: string;
  /** At 1, it just covers the view. */
  scale: number;
}

/** A still that is dragged to bring any part of it into view. */
export function FrozenPicture({ uri, width, height, scale }: Props): ReactElement {
  const [view, setView] = useState({ width: 1, height: 1 });
  /** In the picture's pixels, so that zooming keeps the same part in the middle. */
  const [moved, setMoved] = useState({ x: 0, y: 0 });

  const pointsAPixel = scale * Math.max(view.width / width, view.height / height);
  const size = { width: width * pointsAPixel, height: height * pointsAPixel };
  const [spareX, spareY] = [(size.width - view.width) / 2, (size.height - view.height) / 2];
  const x = clamp(moved.x * pointsAPixel, -spareX, spareX);
  const y = clamp(moved.y * pointsAPixel, -spareY, spareY);
  const drag = useDrag({ x, y }, (to) =>
    setMoved({ x: to.x / pointsAPixel, y: to.y / pointsAPixel }),
  );

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) => setView(nativeEvent.layout)}
      {...drag}
    >
      <View
        style={[
          styles.picture,
          { transform: [{ translateX: x - spareX }, { translateY: y - spareY }] },
        ]}
      >
        <Image accessibilityLabel="Frozen picture" source={{ uri }} style={size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: radius.sheet, overflow: 'hidden', userSelect: 'none' },
  picture: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
