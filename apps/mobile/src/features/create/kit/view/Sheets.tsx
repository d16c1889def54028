import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useObserved } from '@/ui/hooks/useObserved';
import { inView, OVERSCAN, seenFrom } from '../editor/camera';
import type { DrawingEditor } from '../editor/DrawingEditor';
import type { Mark } from '../ink/mark';
import { applied, marksOn } from '../sketch/content';
import { pageBox, pagesIn, placeOf, type PlacedPage } from '../sketch/layout';
import { paperColor, paperOf } from '../sketch/paper';
import { EraserCursors, Loop, Selection, SymmetryGuide } from './Guides';
import { DryInk, type Surroundings } from './InkLayers';
import { Clipped } from './Layer';
import { Marks } from './Marks';
import { Ground } from './PaperLayers';

interface Props {
  editor: DrawingEditor;
  /** Shown faintly beneath the ink. */
  ghost?: readonly Mark[];
}

/** One page of a notebook, one frame of an animation, or unbounded paper. */
function Sheet({
  editor,
  ghost,
  frame,
  place,
}: Props & { frame: number; place?: PlacedPage }): ReactElement {
  const { drawing } = editor;
  const camera = seenFrom(place?.box, useObserved(editor.restingCamera));
  const content = useObserved(editor.sketch.content);
  const draft = useObserved(editor.draft);
  const playing = useObserved(editor.playing);
  const inUse = useObserved(editor.frame) === frame;
  const others = useObserved(editor.othersWet).flatMap((each) =>
    each.frame === frame ? each.wet : [],
  );
  const { setup } = content;
  const saved = marksOn(content, frame);
  const marks = inUse ? (playing ?? (draft ? applied(saved, draft) : saved)) : saved;
  const paper = paperOf(setup, place?.page);
  const around = { camera, paper };
  const layers = (
    <>
      <Ground drawing={drawing} camera={camera} setup={setup} page={place?.page} />
      {inUse && !playing && <Aids editor={editor} ghost={ghost} {...around} />}
      <Marks
        drawing={drawing}
        marks={marks}
        wet={inUse ? [editor.wet, ...others] : others}
        photo={setup.photo}
        {...around}
      />
    </>
  );
  if (!place) return layers;
  return (
    <Clipped camera={camera} box={pageBox(place.page)} color={paperColor(paper)}>
      {layers}
    </Clipped>
  );
}

function Aids({ editor, ghost, ...around }: Props & Surroundings): ReactElement {
  return (
    <>
      {ghost && (
        <View testID="onion-skin" style={styles.ghost}>
          <DryInk marks={ghost} {...around} />
        </View>
      )}
      <SymmetryGuide editorState={editor} {...around} />
    </>
  );
}

/** The sheets in view, and above them the guides of the tool in use. */
export function Sheets({ editor, ghost }: Props): ReactElement {
  const camera = useObserved(editor.restingCamera);
  const { pages, setup } = useObserved(editor.sketch.content);
  const frame = useObserved(editor.frame);
  const inUse = placeOf(pages, frame);
  const around = { camera: seenFrom(inUse?.box, camera), paper: paperOf(setup, inUse?.page) };
  return (
    <>
      {pages.length === 0 && <Sheet editor={editor} ghost={ghost} frame={frame} />}
      {pagesIn(pages, inView(camera, 2 * OVERSCAN)).map((place) => (
        <Sheet key={place.page.id} editor={editor} frame={place.page.id} place={place} />
      ))}
      <Selection editorState={editor} drawing={editor.drawing} {...around} />
      <Loop editorState={editor} {...around} />
      <EraserCursors editorState={editor} {...around} />
    </>
  );
}

const styles = StyleSheet.create({ ghost: { position: 'absolute', opacity: 0.22 } });
