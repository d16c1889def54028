import { useEffect, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useActive } from '@/ui/hooks/useActive';
import { useObserved } from '@/ui/hooks/useObserved';
import { useColors } from '@/ui/theme';
import { toScreen, type Camera } from '../editor/camera';
import type { DrawingEditor } from '../editor/DrawingEditor';
import { Surface } from '../input/Surface';
import { paperColor } from '../sketch/paper';
import { Sheets } from './Sheets';

function placementOf(camera: Camera): { x: number; y: number; zoom: number } {
  return { ...toScreen(camera, { x: 0, y: 0 }), zoom: camera.zoom };
}

/**
 * Pans and zooms its children without redrawing them. The outer view follows the fingers and the
 * inner one undoes the camera that they were drawn for, so a redraw needs no change outside React.
 */
function Moving({
  editor,
  children,
}: {
  editor: DrawingEditor;
  children: ReactNode;
}): ReactElement {
  const drawn = placementOf(useObserved(editor.restingCamera));
  const live = useSharedValue(drawn);
  useEffect(() => {
    const follow = (): void => live.set(placementOf(editor.camera.get()));
    follow();
    return editor.camera.subscribe(follow);
  }, [editor, live]);
  const following = useAnimatedStyle(() => {
    const { x, y, zoom } = live.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });
  const transform = [{ scale: 1 / drawn.zoom }, { translateX: -drawn.x }, { translateY: -drawn.y }];
  return (
    <Animated.View aria-hidden style={[styles.origin, following]}>
      <View style={[styles.origin, { transform }]}>{children}</View>
    </Animated.View>
  );
}

interface Props extends ComponentProps<typeof Sheets> {
  /** Another canvas is in use in front of it. */
  covered?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Moves with the paper. It is placed for the resting camera. */
  children?: ReactNode;
}

export function Canvas({ editor, ghost, covered, style, children }: Props): ReactElement {
  const active = useActive() && !covered;
  const { width } = useObserved(editor.restingCamera);
  const { pages, setup } = useObserved(editor.sketch.content);
  const colors = useColors();
  const backgroundColor = pages.length > 0 ? colors.page : paperColor(setup.paper);
  const saving = useObserved(editor.drawing.saving);
  useEffect(() => (active ? () => editor.putDown() : undefined), [editor, active]);
  return (
    <View
      testID="canvas"
      aria-busy={saving}
      style={[styles.canvas, { backgroundColor }, covered && styles.covered, style]}
      onLayout={({ nativeEvent }) => editor.resize(nativeEvent.layout)}
    >
      {width > 0 && (
        <Moving editor={editor}>
          <Sheets editor={editor} ghost={ghost} />
          {children}
        </Moving>
      )}
      <Surface
        active={active}
        onContact={(phase, contact) => editor.touch(phase, contact)}
        onWheel={(wheel) => editor.turnWheel(wheel)}
        onKey={(command) => editor[command]()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden', direction: 'ltr' },
  // With no size, it scales about the canvas's corner.
  origin: { position: 'absolute', pointerEvents: 'none' },
  covered: { pointerEvents: 'none' },
});
