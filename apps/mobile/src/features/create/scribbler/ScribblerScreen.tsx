import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToolHelp } from '@/widgets/ToolScreen';
import { goBack } from '@/ui/controls/BackButton';
import { Button } from '@/ui/controls/Button';
import { showMenu } from '@/ui/dialogs';
import { IconButton } from '@/ui/controls/IconButton';
import { useNoticeInset } from '@/ui/notices/noticeInset';
import { GUTTER, space, TARGET } from '@/ui/theme';
import { useActive } from '@/ui/hooks/useActive';
import { useObserved } from '@/ui/hooks/useObserved';
import { defineBrush } from '../kit/controls/brush';
import { Dock, LIFT } from '../kit/controls/Dock';
import { HistoryButton } from '../kit/controls/HistoryButton';
import { clearItem, libraryItems } from '../kit/controls/menu';
import { SaveWarning } from '../kit/controls/SaveWarning';
import { isOutOfSight, type DrawingEditor } from '../kit/editor/DrawingEditor';
import { DrawingLoader } from '../kit/DrawingLoader';
import { Canvas } from '../kit/view/Canvas';
import { choosePaper } from './choosePaper';
import { ExportSheet } from './ExportSheet';
import { ReplayBar } from './ReplayBar';
import { SelectionBar } from './SelectionBar';
import { SymmetryButton } from './SymmetryButton';

const brush = defineBrush('scribbler', 'pen');
const TOOLS = ['pen', 'marker', 'highlighter', 'eraser', 'lasso'] as const;

function ZoomChip({ editor }: { editor: DrawingEditor }): ReactElement | null {
  const percent = Math.round(useObserved(editor.restingCamera).zoom * 100);
  if (percent === 100) return null;
  return (
    <Button
      small
      label={`${percent}%`}
      aria-label={`Zoom ${percent}%, back to 100%`}
      style={styles.zoom}
      onPress={() => editor.actualSize()}
    />
  );
}

function WayBack({ editor }: { editor: DrawingEditor }): ReactElement | null {
  const lost = isOutOfSight(useObserved(editor.sketch.content), useObserved(editor.restingCamera));
  if (!lost) return null;
  return (
    <Button
      small
      icon="scan-outline"
      label="Back to the drawing"
      style={styles.wayBack}
      onPress={() => editor.fit()}
    />
  );
}

function EditorView({ editor }: { editor: DrawingEditor }): ReactElement {
  const insets = useSafeAreaInsets();
  const active = useActive();
  const { marks, setup } = useObserved(editor.sketch.content);
  const keepClear = useNoticeInset();
  const [showing, setShowing] = useState<'export' | 'help' | 'replay'>();
  const close = (): void => setShowing(undefined);
  const inked = marks.length > 0;
  const padding = {
    paddingTop: Math.max(insets.top, 8) + 4,
    paddingLeft: insets.left + GUTTER,
    paddingRight: insets.right + GUTTER,
  };

  function replay(): void {
    editor.selection.set([]);
    editor.fit();
    setShowing('replay');
  }

  const more = (): Promise<void> =>
    showMenu(editor.drawing.record().name, [
      ...libraryItems('scribbler', editor),
      { label: 'Paper', icon: 'grid-outline', run: () => choosePaper(editor) },
      { label: 'Fit to drawing', icon: 'scan-outline', run: () => editor.fit() },
      inked && { label: 'Replay', icon: 'play-outline', run: replay },
      {
        label: 'About Scribbler',
        icon: 'information-circle-outline',
        run: () => setShowing('help'),
      },
      clearItem(editor),
    ]);

  return (
    <View style={styles.fill}>
      {active && <StatusBar style={setup.paper === 'dark' ? 'light' : 'dark'} />}
      <Canvas editor={editor} style={StyleSheet.absoluteFill} />
      <View style={[styles.fill, styles.over, padding]}>
        <View style={[styles.bar, styles.over]}>
          <IconButton
            icon="chevron-back"
            label="Back"
            style={styles.round}
            onPress={showing === 'replay' ? close : goBack}
          />
          <View style={[styles.fill, styles.over]} />
          {showing !== 'replay' && (
            <>
              <HistoryButton editor={editor} step="undo" style={styles.round} />
              <HistoryButton editor={editor} step="redo" style={styles.round} />
              <IconButton
                icon="share-outline"
                label="Export"
                disabled={!inked && !setup.photo}
                style={styles.round}
                onPress={() => setShowing('export')}
              />
              <IconButton
                icon="ellipsis-horizontal"
                label="More"
                style={styles.round}
                onPress={more}
              />
            </>
          )}
        </View>
        <SaveWarning drawing={editor.drawing} />
        <ZoomChip editor={editor} />
        <View style={[styles.fill, styles.over]} />
        <View
          onLayout={keepClear}
          style={[styles.over, { paddingBottom: Math.max(insets.bottom, GUTTER) }]}
        >
          <WayBack editor={editor} />
          <SelectionBar editor={editor} />
          {showing === 'replay' ? (
            <ReplayBar editor={editor} onDone={close} />
          ) : (
            <Dock editor={editor} preference={brush} tools={TOOLS} full>
              <SymmetryButton editor={editor} />
            </Dock>
          )}
        </View>
      </View>
      {showing === 'export' && <ExportSheet drawing={editor.drawing} onClose={close} />}
      <ToolHelp open={showing === 'help'} onClose={close} />
    </View>
  );
}

export default function ScribblerScreen(): ReactElement {
  return <DrawingLoader kind="scribble" EditorView={EditorView} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  over: { pointerEvents: 'box-none', gap: space.sm },
  bar: { flexDirection: 'row' },
  round: { borderRadius: TARGET / 2, boxShadow: LIFT },
  wayBack: { alignSelf: 'center' },
  zoom: { alignSelf: 'flex-end' },
});
