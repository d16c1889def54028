import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClipPath, Defs, Path } from 'react-native-svg';
import { useObserved } from '@/ui/hooks/useObserved';
import type { Observable } from '@toolkit/link/observable';
import { inView, OVERSCAN, type Camera } from '../editor/camera';
import type { WetInk, WetPiece } from '../editor/wetInk';
import { batchesOf, inkPaths, type Batch } from '../ink/batches';
import { boxAround, overlap } from '../ink/geometry';
import { HIGHLIGHT_OPACITY, type Mark } from '../ink/mark';
import { inkOn, type Paper } from '../sketch/paper';
import { Layer } from './Layer';

export interface Surroundings {
  camera: Camera;
  paper: Paper;
}

export function MarkPaths({
  marks,
  paper,
}: {
  marks: readonly Mark[];
  paper: Paper;
}): ReactElement {
  return (
    <>
      {inkPaths(marks).map(({ d, color, highlight, clip }, index) => (
        <Fragment key={clip?.id ?? index}>
          {clip && (
            <Defs>
              <ClipPath id={clip.id}>
                <Path d={clip.d} />
              </ClipPath>
            </Defs>
          )}
          <Path
            d={d}
            fill={inkOn(paper, color)}
            fillOpacity={highlight ? HIGHLIGHT_OPACITY : 1}
            clipPath={clip && `url(#${clip.id})`}
          />
        </Fragment>
      ))}
    </>
  );
}

function Batches({ batches, camera, paper }: Surroundings & { batches: Batch[] }): ReactElement {
  const view = inView(camera, OVERSCAN);
  const seen = batches.filter(({ box }) => overlap(view, box));
  return (
    <Layer camera={camera} box={boxAround(seen)}>
      {seen.map(({ key, marks }) => (
        <MarkPaths key={key} marks={marks} paper={paper} />
      ))}
    </Layer>
  );
}

/** The newest batch has a layer to itself, so that a stroke or an undo redraws only that. */
export function DryInk({
  marks,
  ...rest
}: Surroundings & { marks: readonly Mark[] }): ReactElement {
  const batches = batchesOf(marks);
  return (
    <>
      <Batches batches={batches.slice(0, -1)} {...rest} />
      <Batches batches={batches.slice(-1)} {...rest} />
    </>
  );
}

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
function LaidPieces({ pieces, ...rest }: PiecesProps): ReactElement {
  const settled = pieces.length - (pieces.length % FRESH_PIECES);
  return (
    <>
      <Pieces pieces={pieces.slice(0, settled)} {...rest} />
      <Pieces pieces={pieces.slice(settled)} {...rest} />
    </>
  );
}

interface WetProps extends Surroundings {
  wet: Observable<WetInk | null>;
  highlight: boolean;
}

/** A highlight's pieces are drawn solid and faded together, so that it does not darken itself. */
export function Wet({ wet, highlight, camera, paper }: WetProps): ReactElement | null {
  const ink = useObserved(wet);
  if (ink?.highlight !== highlight) return null;
  const color = inkOn(paper, ink.color);
  return (
    <View
      needsOffscreenAlphaCompositing={highlight}
      style={[
        styles.wet,
        { width: camera.width, height: camera.height },
        highlight && styles.faded,
      ]}
    >
      <LaidPieces camera={camera} pieces={ink.laid} color={color} />
      <Pieces camera={camera} pieces={[ink.tip]} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  wet: { position: 'absolute' },
  faded: { opacity: HIGHLIGHT_OPACITY },
});
