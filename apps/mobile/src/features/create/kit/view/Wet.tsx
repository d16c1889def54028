import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { boxAround } from '../ink/geometry';
import { HIGHLIGHT_OPACITY } from '../ink/mark';
import { inkOn } from '../sketch/paper';
import type { Surroundings } from './InkLayers';
import { Layer } from './Layer';
import { Tip, type StrokeProps } from './Tip';

/** A component of its own, so that a piece already laid is not rendered again. */
function Piece({ d, color }: { d: string; color: string }): ReactElement {
  return <Path d={d} fill={color} />;
}

/** Each list has a layer to itself, so that laying a piece does not redraw a long stroke. */
function Pieces({
  wet,
  camera,
  color,
  list,
}: StrokeProps & { list: 'settled' | 'laid' }): ReactElement {
  const pieces = useSyncExternalStore(wet.subscribe, () => wet.get()?.[list]) ?? [];
  return (
    <Layer camera={camera} box={boxAround(pieces)}>
      {pieces.map(({ d }, index) => (
        <Piece key={index} d={d} color={color} />
      ))}
    </Layer>
  );
}

interface Props extends Surroundings, Pick<StrokeProps, 'wet'> {
  highlight: boolean;
}

/** A highlight's pieces are drawn solid and faded together, so that it does not darken itself. */
export function Wet({ wet, highlight, camera, paper }: Props): ReactElement | null {
  const color = useSyncExternalStore(wet.subscribe, () => {
    const ink = wet.get();
    return ink?.highlight === highlight ? inkOn(paper, ink.color) : null;
  });
  if (!color) return null;
  return (
    <View
      needsOffscreenAlphaCompositing={highlight}
      style={[
        styles.wet,
        { width: camera.width, height: camera.height },
        highlight && styles.faded,
      ]}
    >
      <Pieces list="settled" wet={wet} camera={camera} color={color} />
      <Pieces list="laid" wet={wet} camera={camera} color={color} />
      <Tip wet={wet} camera={camera} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  wet: { position: 'absolute' },
  faded: { opacity: HIGHLIGHT_OPACITY },
});
