import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openTool } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { useObserved } from '@/ui/hooks/useObserved';
import type { DrawingEditor } from '../kit/editor/DrawingEditor';
import { isOutOfSight } from '../kit/editor/framing';
import { placeOf } from '../kit/sketch/layout';
import { addPageAfter } from './pages/pageEdits';

/** The page in use, which opens the overview; or on unbounded paper the zoom, unless it is 100%. */
export function PlaceChip({ editor }: { editor: DrawingEditor }): ReactElement | null {
  const percent = Math.round(useObserved(editor.restingCamera).zoom * 100);
  const { pages } = useObserved(editor.sketch.content);
  const place = placeOf(pages, useObserved(editor.frame));
  if (place) {
    return (
      <Button
        small
        icon="grid-outline"
        label={`${place.index + 1} / ${pages.length}`}
        aria-label={`Page ${place.index + 1} of ${pages.length}, show all`}
        style={styles.end}
        onPress={() => openTool('scribbler', { view: 'pages' })}
      />
    );
  }
  if (percent === 100) return null;
  return (
    <Button
      small
      label={`${percent}%`}
      aria-label={`Zoom ${percent}%, back to 100%`}
      style={styles.end}
      onPress={() => editor.actualSize()}
    />
  );
}

/** Leads back to a drawing that is out of sight, or on from a notebook's last page once it is written on. */
export function NextChip({ editor }: { editor: DrawingEditor }): ReactElement | null {
  const content = useObserved(editor.sketch.content);
  const camera = useObserved(editor.restingCamera);
  const last = content.pages[content.pages.length - 1];
  const isAtEnd = useObserved(editor.frame) === last?.id;
  if (useObserved(editor.selection).length > 0) return null;
  if (last && isAtEnd && last.source === undefined && content.marks.has(last.id)) {
    const add = (): void => editor.turnTo(addPageAfter(editor.sketch, last));
    return <Button small icon="add" label="Add page" style={styles.middle} onPress={add} />;
  }
  if (!isOutOfSight(content, camera)) return null;
  return (
    <Button
      small
      icon="scan-outline"
      label="Back to the drawing"
      style={styles.middle}
      onPress={() => editor.fit()}
    />
  );
}

const styles = StyleSheet.create({
  middle: { alignSelf: 'center' },
  end: { alignSelf: 'flex-end' },
});
