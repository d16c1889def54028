import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { palettes } from '@/ui/theme/palette';
import { Tap } from '@/ui/controls/Tap';
import { Text } from '@/ui/display/Text';
import { space, useColors } from '@/ui/theme';
import { batchesOf } from '../kit/ink/batches';
import { PAGES } from '../kit/sketch/kinds';
import { paperColor } from '../kit/sketch/paper';
import { MarkPaths } from '../kit/view/InkLayers';
import type { Frame } from './frames';

const SIDE = 48;
const STRIDE = SIDE + 10;
const VIEW_BOX = `0 0 ${PAGES.animation.right} ${PAGES.animation.bottom}`;

interface Props {
  frames: Frame[];
  current: number;
  onPress: (index: number) => unknown;
}

export function FrameStrip({ frames, current, onPress }: Props): ReactElement {
  const list = useRef<FlatList<Frame>>(null);
  const { accent } = useColors();
  useEffect(() => {
    list.current?.scrollToOffset({ offset: Math.max(0, current - 1) * STRIDE, animated: false });
  }, [current]);
  return (
    <FlatList
      ref={list}
      horizontal
      data={frames}
      extraData={current}
      windowSize={3}
      keyExtractor={({ id }) => String(id)}
      getItemLayout={(_, index) => ({ length: STRIDE, offset: STRIDE * index, index })}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      renderItem={({ item, index }) => (
        <Tap
          role="radio"
          aria-checked={index === current}
          aria-label={`Frame ${index + 1}`}
          onPress={() => onPress(index)}
          style={[styles.ring, index === current && { borderColor: accent }]}
        >
          <View aria-hidden style={styles.sheet}>
            <Svg width={SIDE} height={SIDE} viewBox={VIEW_BOX}>
              {batchesOf(item.marks).map(({ key, marks }) => (
                <MarkPaths key={key} marks={marks} paper="white" />
              ))}
            </Svg>
            <Text variant="fine" maxFontSizeMultiplier={1.2} style={styles.number}>
              {index + 1}
            </Text>
          </View>
        </Tap>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  ring: {
    margin: 1,
    padding: space.hair,
    borderWidth: 2,
    borderRadius: 12,
    borderColor: 'transparent',
  },
  sheet: { borderRadius: 8, overflow: 'hidden', backgroundColor: paperColor('white') },
  number: {
    position: 'absolute',
    paddingHorizontal: 3,
    color: palettes.light.faint,
    backgroundColor: paperColor('white'),
    borderBottomRightRadius: 4,
  },
});
