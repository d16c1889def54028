import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import type { Observable } from '@toolkit/link/observable';
import { useObserved } from '@/ui/hooks/useObserved';
import type { Camera } from '../editor/camera';
import type { WetInk, WetPiece } from '../editor/wetInk';
import { boxAround, contains, grown, UNIT } from '../ink/geometry';
import { HIGHLIGHT_OPACITY } from '../ink/mark';
import { inkOn } from '../sketch/paper';
import type { Surroundings } from './InkLayers';
import { Layer } from './Layer';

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

export interface WetProps extends Surroundings {
  wet: Observable<WetInk | null>;
  highlight: boolean;
}

/** The room that a tip's layer has to grow in, in points of the screen. */
const TIP_ROOM = 64;

/** The same wet ink for as long as only its tip changes, and that stays within the room given to it. */
function steadied({ wet, highlight, camera }: Omit<WetProps, 'paper'>): Observable<WetInk | null> {
  let shown: WetInk | null = null;
  return {
    subscribe: wet.subscribe,
    get() {
      const ink = wet.get();
      if (ink?.highlight !== highlight) return null;
      if (shown?.laid !== ink.laid || !contains(shown.tip.box, ink.tip.box)) {
        shown = {
          ...ink,
          tip: { ...ink.tip, box: grown(ink.tip.box, (TIP_ROOM * UNIT) / camera.zoom) },
        };
      }
      return shown;
    },
  };
}

/** A highlight's pieces are drawn solid and faded together, so that it does not darken itself. */
export function Wet({ wet, highlight, camera, paper }: WetProps): ReactElement | null {
  const ink = useObserved(
    useMemo(() => steadied({ wet, highlight, camera }), [wet, highlight, camera]),
  );
  const tip = useRef<Path>(null);
  // Most frames change only this one path, and so need no render.
  useEffect(
    () =>
      wet.subscribe(() => {
        const d = wet.get()?.tip.d;
        if (d) tip.current?.setNativeProps({ d });
      }),
    [wet],
  );
  if (!ink) return null;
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
      <Layer camera={camera} box={ink.tip.box}>
        <Path ref={tip} d={ink.tip.d} fill={color} />
      </Layer>
    </View>
  );
}

const styles = StyleSheet.create({
  wet: { position: 'absolute' },
  faded: { opacity: HIGHLIGHT_OPACITY },
});
