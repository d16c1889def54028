import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useActive } from '@/ui/useActive';
import { useObserved } from '@/ui/useObserved';
import { toScreen, type Camera } from '../easel/camera';
import type { Easel } from '../easel/Easel';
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
function Moving({ easel, children }: { easel: Easel; children: ReactNode }): ReactElement {
  const drawn = placementOf(useObserved(easel.restingCamera));
  const live = useSharedValue(drawn);
  useEffect(() => {
    const follow = (): void => live.set(placementOf(easel.camera.get()));
    follow();
    return easel.camera.subscribe(follow);
  }, [easel, live]);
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
  easel: Easel;
  /** Shown faintly beneath the ink. */
  ghost?: readonly Mark[];
  style?: StyleProp<ViewStyle>;
}

function Picture({ easel, ghost }: Props): ReactElement {
  const camera = useObserved(easel.restingCamera);
  const content = useObserved(easel.sketch.content);
  const draft = useObserved(easel.draft);
  const frame = useObserved(easel.frame);
  const playing = useObserved(easel.playing);
  const { paper, photo } = content.setup;
  const { marks } = draft ? applied(content, draft) : content;
  const [highlights, ink] = byDepth(playing ?? marks.filter((mark) => mark.frame === frame));
  const folder = folderOf(easel.drawing.record().id);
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
      {!playing && <SymmetryGuide stage={easel} {...around} />}
      <DryInk marks={highlights} {...around} />
      <Wet wet={easel.wet} highlight {...around} />
      <DryInk marks={ink} {...around} />
      <Wet wet={easel.wet} highlight={false} {...around} />
      <Selection stage={easel} {...around} />
      <Loop stage={easel} {...around} />
      <EraserCursor stage={easel} {...around} />
    </>
  );
}

export function Canvas({ easel, ghost, style }: Props): ReactElement {
  const active = useActive();
  const { width } = useObserved(easel.restingCamera);
  const backgroundColor = paperColor(useObserved(easel.sketch.content).setup.paper);
  const saving = useObserved(easel.drawing.saving);
  useEffect(() => (active ? () => easel.putDown() : undefined), [easel, active]);
  return (
    <View
      testID="canvas"
      aria-busy={saving}
      style={[styles.canvas, { backgroundColor }, style]}
      onLayout={({ nativeEvent }) => easel.resize(nativeEvent.layout)}
    >
      {width > 0 && (
        <Moving easel={easel}>
          <Picture easel={easel} ghost={ghost} />
        </Moving>
      )}
      <Surface
        active={active}
        onContact={(phase, contact) => easel.touches.handle(phase, contact)}
        onWheel={(wheel) => easel.turnWheel(wheel)}
        onKey={(command) => easel[command]()}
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
