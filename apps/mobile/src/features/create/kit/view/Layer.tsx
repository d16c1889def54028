import type { ReactElement, ReactNode } from 'react';
import { Image, Platform, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { Size } from '@/core/images/pixels';
import { mapBox, OVERSCAN, toPaper, toScreen, type Camera } from '../editor/camera';
import { sizeOf, type Box } from '../ink/geometry';

/** A layer's edges move in steps, so that a growing stroke seldom resizes it. */
const STEP = 48;

/** A browser then keeps the view's pixels, as a phone does. */
export const OWN_LAYER = {
  position: 'absolute',
  ...Platform.select({ web: { willChange: 'transform' } }),
} as const;

interface Props {
  camera: Camera;
  /** All that the children cover, in paper units. */
  box: Box;
  children: ReactNode;
}

/** Where a box of the paper lies on the canvas, as a style. */
export function placed(
  camera: Camera,
  box: Box,
): Size & { position: 'absolute'; left: number; top: number } {
  const screen = mapBox(box, (point) => toScreen(camera, point));
  return { position: 'absolute', left: screen.left, top: screen.top, ...sizeOf(screen) };
}

export function PlacedImage({
  camera,
  box,
  uri,
  testID,
}: Omit<Props, 'children'> & { uri: string; testID: string }): ReactElement {
  return (
    <Image
      testID={testID}
      source={{ uri }}
      resizeMode="stretch"
      resizeMethod="scale"
      fadeDuration={0}
      style={placed(camera, box)}
    />
  );
}

/** Shows its children only within a box of the paper. They are placed as they would be outside it. */
export function Clipped({
  camera,
  box,
  color,
  children,
}: Props & { color?: string }): ReactElement {
  const place = placed(camera, box);
  return (
    <View style={[place, styles.clip, { backgroundColor: color }]}>
      <View style={[styles.origin, { left: -place.left, top: -place.top }]}>{children}</View>
    </View>
  );
}

/**
 * An Svg in paper units, no larger than what it shows. A phone redraws the whole of an Svg when
 * any path in it changes, so what changes often gets a small layer of its own.
 */
export function Layer({ camera, box, children }: Props): ReactElement | null {
  const wanted = mapBox(box, (point) => toScreen(camera, point));
  const before = (edge: number): number =>
    Math.max(-OVERSCAN, Math.floor((edge - 1) / STEP) * STEP);
  const after = (edge: number, side: number): number =>
    Math.min(Math.ceil(side) + OVERSCAN, Math.ceil((edge + 1) / STEP) * STEP);
  const [left, top] = [before(wanted.left), before(wanted.top)];
  const [right, bottom] = [after(wanted.right, camera.width), after(wanted.bottom, camera.height)];
  if (right <= left || bottom <= top) return null;

  const [width, height] = [right - left, bottom - top];
  const paper = mapBox({ left, top, right, bottom }, (point) => toPaper(camera, point));
  const viewBox = `${paper.left} ${paper.top} ${paper.right - paper.left} ${paper.bottom - paper.top}`;
  return (
    <View style={[styles.layer, { left, top, width, height }]}>
      <Svg width={width} height={height} viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  origin: { position: 'absolute' },
  layer: OWN_LAYER,
});
