import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { Icon } from '@/ui/display/Icon';
import { palettes } from '@/ui/theme/palette';
import { useObserved } from '@/ui/hooks/useObserved';
import { inView, mapBox, OVERSCAN, toScreen, type Camera } from '../editor/camera';
import { draggedPoint, SELECTION_MARGIN } from '../editor/selecting';
import type { EditorState } from '../editor/EditorState';
import { boxAround, boxOf, distance, grown, turned, UNIT, type Box } from '../ink/geometry';
import { makesCopies, spokeAngles } from '../ink/symmetry';
import type { OpenDrawing } from '../sketch/OpenDrawing';
import type { Paper } from '../sketch/paper';
import { Layer, placed } from './Layer';
import { Marks } from './Marks';

interface Props {
  editorState: EditorState;
  camera: Camera;
  paper: Paper;
}

/** Guides lie on the paper, so its shade and not the app's theme sets their colours. */
const colorsOn = (paper: Paper): typeof palettes.light =>
  palettes[paper === 'dark' ? 'dark' : 'light'];

interface DashesProps extends Omit<Props, 'editorState'> {
  d: string;
  box: Box;
  opacity?: number;
}

function Dashes({ d, box, camera, paper, opacity }: DashesProps): ReactElement {
  const pixel = UNIT / camera.zoom;
  return (
    <Layer camera={camera} box={grown(box, 2 * pixel)}>
      <Path
        d={d}
        fill="none"
        stroke={colorsOn(paper).accent}
        strokeOpacity={opacity}
        strokeWidth={1.5 * pixel}
        strokeDasharray={[6 * pixel, 5 * pixel]}
      />
    </Layer>
  );
}

export function SymmetryGuide({ editorState, ...rest }: Props): ReactElement | null {
  const symmetry = useObserved(editorState.symmetry);
  if (!symmetry || !makesCopies(symmetry)) return null;
  const { centre, spokes } = symmetry;
  const box = inView(rest.camera, OVERSCAN);
  const reach = distance(centre, rest.camera) + distance(rest.camera, { x: box.left, y: box.top });
  const d = (spokes > 1 ? spokeAngles(symmetry) : [0, Math.PI])
    .map((angle) => turned({ x: centre.x, y: centre.y - reach }, angle, centre))
    .map(({ x, y }) => `M${centre.x} ${centre.y}L${x} ${y}`)
    .join('');
  return <Dashes d={d} box={box} opacity={0.25} {...rest} />;
}

export function Loop({ editorState, ...rest }: Props): ReactElement | null {
  const loop = useObserved(editorState.loop);
  if (!loop) return null;
  return (
    <Dashes d={`M${loop.map(({ x, y }) => `${x} ${y}`).join('L')}`} box={boxOf(loop)} {...rest} />
  );
}

export function EraserCursors({ editorState, camera, paper }: Props): ReactElement[] {
  const borderColor = colorsOn(paper).faint;
  return useObserved(editorState.erasers).map((disc, index) => (
    <View
      key={index}
      testID="eraser"
      style={[placed(camera, boxOf([disc])), styles.cursor, { borderColor }]}
    />
  ));
}

export function Selection({
  editorState,
  drawing,
  camera,
  paper,
}: Props & { drawing: OpenDrawing }): ReactElement | null {
  const marks = useObserved(editorState.selection);
  const drag = useObserved(editorState.selectionDrag);
  if (marks.length === 0) return null;
  const { accent, onAccent } = colorsOn(paper);
  const box = boxAround(marks);
  const moved = drag ? mapBox(box, (point) => draggedPoint(drag, point)) : box;
  const frame = placed(camera, grown(moved, (SELECTION_MARGIN * UNIT) / camera.zoom));
  const from = toScreen(camera, { x: box.left, y: box.top });
  const to = toScreen(camera, { x: moved.left, y: moved.top });
  const scale = drag?.scale ?? 1;
  const transform = [
    { translateX: to.x - from.x * scale },
    { translateY: to.y - from.y * scale },
    { scale },
  ];
  return (
    <>
      {drag && (
        <View style={[styles.origin, { transform }]}>
          <Marks drawing={drawing} marks={marks} camera={camera} paper={paper} />
        </View>
      )}
      <View testID="selection" style={[frame, styles.frame, { borderColor: accent }]}>
        <View style={[styles.handle, { backgroundColor: accent }]}>
          <Icon name="mc:arrow-top-left-bottom-right" size={14} color={onAccent} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute' },
  cursor: { borderWidth: 1, borderRadius: 999, backgroundColor: '#8888882E' },
  frame: { borderWidth: 1.5, borderStyle: 'dashed', borderRadius: 6 },
  handle: {
    position: 'absolute',
    right: -12,
    bottom: -12,
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
