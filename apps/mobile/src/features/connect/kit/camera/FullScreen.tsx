import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { takeBackKey } from '@/device/backKey';
import { IconButton } from '@/ui/controls/IconButton';
import { Text } from '@/ui/display/Text';
import { Across } from '@/ui/layout';
import { Floating } from '@/ui/layout/Floating';
import { radius, SchemeContext, space } from '@/ui/theme';
import { moved, WHOLE, zoomed } from './zoom';

const STEP = 2.5;

interface Props {
  picture: ReactNode;
  aspect: number;
  status: string;
  buttons: ReactNode;
  onClose: () => void;
}

/** The picture from edge to edge, with pinch zoom and its controls over it. */
export function FullScreen({ picture, aspect, status, buttons, onClose }: Props): ReactElement {
  const view = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [{ scale, x, y }, setZoom] = useState(WHOLE);
  const close = useEffectEvent(onClose);
  useEffect(() => takeBackKey(() => close()), []);

  const toggleZoom = (at: { x: number; y: number }): void =>
    setZoom((zoom) => (zoom.scale > 1 ? WHOLE : zoomed(zoom, STEP, at, view, aspect)));
  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) =>
        setZoom((zoom) => zoomed(zoom, scaleChange, { x: focalX, y: focalY }, view, aspect)),
      ),
    Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        setZoom((zoom) => moved(zoom, changeX, changeY, view, aspect)),
      ),
    Gesture.Tap().runOnJS(true).numberOfTaps(2).maxDistance(20).onEnd(toggleZoom),
  );

  return (
    <SchemeContext value="dark">
      <StatusBar hidden />
      <View style={styles.ground}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <View
              style={[
                StyleSheet.absoluteFill,
                { transform: [{ translateX: x }, { translateY: y }, { scale }] },
              ]}
            >
              {picture}
            </View>
          </View>
        </GestureDetector>
        <View style={[styles.controls, insets]}>
          <Across style={styles.through}>
            <Floating style={styles.status}>
              <Text variant="label" numberOfLines={3}>
                {status}
              </Text>
            </Floating>
            <IconButton
              icon={scale > 1 ? 'mc:magnify-minus-outline' : 'mc:magnify-plus-outline'}
              label={scale > 1 ? 'Zoom out' : 'Zoom in'}
              onPress={() => toggleZoom({ x: view.width / 2, y: view.height / 2 })}
            />
            <IconButton icon="contract" label="Leave full screen" onPress={onClose} />
          </Across>
          <Across style={styles.buttons}>{buttons}</Across>
        </View>
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, overflow: 'hidden', backgroundColor: '#000000' },
  controls: {
    position: 'absolute',
    justifyContent: 'space-between',
    padding: space.md,
    pointerEvents: 'box-none',
  },
  through: { pointerEvents: 'box-none' },
  status: {
    flexShrink: 1,
    marginRight: 'auto',
    borderRadius: radius.card,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  buttons: { alignSelf: 'flex-end', maxWidth: '100%' },
});
