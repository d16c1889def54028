import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import type { Camera } from '../editor/camera';
import type { WetPiece } from '../editor/wetInk';
import { boxAround } from '../ink/geometry';
import { HIGHLIGHT_OPACITY } from '../ink/mark';
import { inkOn } from '../sketch/paper';
import type { Surroundings } from './InkLayers';
import { Layer } from './Layer';
import { Tip, type StrokeProps } from './Tip';

interface PiecesProps {
  camera: Camera;
  pieces: readonly WetPiece[];
  color: string;
}

/** A component of its own, so that a piece already laid is not rendered again. */
function Piece({ d, color }: { d: string; color: string }): ReactElement {
  return <Path d={d} fill={color} />;
}

function Pieces({ camera, pieces, color }: PiecesProps): ReactElement {
  return (
    <Layer camera={camera} box={boxAround(pieces)}>
      {pieces.map(({ d }, index) => (
        <Piece key={index} d={d} color={color} />
      ))}
    </Layer>
  );
}

const FRESH_PIECES = 8;

/** The newest few have a layer to themselves, so that laying one does not redraw a long stroke. */
function LaidPieces({ wet, ...rest }: StrokeProps): ReactElement {
  const pieces = useSyncExternalStore(wet.subscribe, () => wet.get()?.laid) ?? [];
  const settled = pieces.length - (pieces.length % FRESH_PIECES);
  return (
    <>
      <Pieces pieces={pieces.slice(0, settled)} {...rest} />
      <Pieces pieces={pieces.slice(settled)} {...rest} />
    </>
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
      <LaidPieces wet={wet} camera={camera} color={color} />
      <Tip wet={wet} camera={camera} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  wet: { position: 'absolute' },
  faded: { opacity: HIGHLIGHT_OPACITY },
});
