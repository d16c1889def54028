import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useActive } from '@/ui/hooks/useActive';
import { useObserved } from '@/ui/hooks/useObserved';
import { toScreen, type Camera } from '../editor/camera';
import type { DrawingEditor } from '../editor/DrawingEditor';
import { byDepth } from '../ink/batches';
import type { Mark } from '../ink/mark';
import { Surface } from '../input/Surface';
import { folderOf } from '../sketch/drawings.records';
import { paperColor } from '../sketch/paper';
import { applied } from '../sketch/Sketch';
import { EraserCursor, Loop, Selection, SymmetryGuide } from './Guides';
import { DryInk, Wet } from './InkLayers';
import { Photo, Ruled } from './PaperLayers';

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

interface Props {
  editor: DrawingEditor;
  /** Shown faintly beneath the ink. */
  ghost?: readonly Mark[];
  style?: StyleProp<ViewStyle>;
}

function Picture({ editor, ghost }: Props): ReactElement {
  const camera = useObserved(editor.restingCamera);
  const content = useObserved(editor.sketch.content);
  const draft = useObserved(editor.draft);
  const frame = useObserved(editor.frame);
  const playing = useObserved(editor.playing);
  const { paper, photo } = content.setup;
  const { marks } = draft ? applied(content, draft) : content;
  const [highlights, ink] = byDepth(playing ?? marks.filter((mark) => mark.frame === frame));
  const folder = folderOf(editor.drawing.record().id);
  const around = { camera, paper };
  return (
    <>
      <Ruled {...around} />
      {photo && (
        <Photo key={photo.file} camera={camera} path={`${folder}/${photo.file}`} box={photo.box} />
      )}
      {ghost && !playing && (
        <View testID="onion-skin" style={styles.ghost}>
          <DryInk marks={ghost} {...around} />
        </View>
      )}
      {!playing && <SymmetryGuide editorState={editor} {...around} />}
      <DryInk marks={highlights} {...around} />
      <Wet wet={editor.wet} highlight {...around} />
      <DryInk marks={ink} {...around} />
      <Wet wet={editor.wet} highlight={false} {...around} />
      <Selection editorState={editor} {...around} />
      <Loop editorState={editor} {...around} />
      <EraserCursor editorState={editor} {...around} />
    </>
  );
}

export function Canvas({ editor, ghost, style }: Props): ReactElement {
  const active = useActive();
  const { width } = useObserved(editor.restingCamera);
  const backgroundColor = paperColor(useObserved(editor.sketch.content).setup.paper);
  const saving = useObserved(editor.drawing.saving);
  useEffect(() => (active ? () => editor.putDown() : undefined), [editor, active]);
  return (
    <View
      testID="canvas"
      aria-busy={saving}
      style={[styles.canvas, { backgroundColor }, style]}
      onLayout={({ nativeEvent }) => editor.resize(nativeEvent.layout)}
    >
      {width > 0 && (
        <Moving editor={editor}>
          <Picture editor={editor} ghost={ghost} />
        </Moving>
      )}
      <Surface
        active={active}
        onContact={(phase, contact) => editor.touches.handle(phase, contact)}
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
  ghost: { position: 'absolute', opacity: 0.22 },
});
